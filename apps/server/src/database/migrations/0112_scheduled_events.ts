import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table scheduled_events (
      alliance_id uuid not null references alliances,
      id uuid not null,
      kind text not null,
      title text not null,
      notes text not null,
      starts_at timestamptz not null,
      interval_days integer check (interval_days > 0),
      reminder_minutes integer,
      skipped_starts text[] not null,
      primary key (alliance_id, id)
    );
  `.execute(database);
}
