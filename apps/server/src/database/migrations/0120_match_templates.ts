import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table match_templates (
      alliance_id uuid not null references alliances,
      type text not null check (type in ('desert', 'canyon')),
      team text not null check (team in ('A', 'B')),
      start_time text not null,
      opens_signups boolean not null,
      next_week date not null,
      primary key (alliance_id, type, team)
    );
    create index on match_templates (next_week);
  `.execute(database);
}
