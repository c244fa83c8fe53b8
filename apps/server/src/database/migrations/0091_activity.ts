import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table activity_entries (
      alliance_id uuid not null,
      id uuid not null,
      occurred_at timestamptz not null,
      date date not null,
      actor_id uuid not null,
      source text not null check (source in ('manual', 'import', 'scan', 'merge')),
      action text not null,
      subject jsonb,
      member_ids jsonb not null,
      field_changes jsonb not null,
      primary key (alliance_id, id),
      foreign key (alliance_id, actor_id) references members deferrable initially deferred
    );
    create index on activity_entries (alliance_id, date);
  `.execute(database);
}
