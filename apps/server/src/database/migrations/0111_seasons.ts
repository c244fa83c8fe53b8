import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table season_starts (
      alliance_id uuid not null references alliances,
      season integer not null,
      start_date date not null,
      primary key (alliance_id, season)
    );

    create table territory_targets (
      alliance_id uuid not null references alliances,
      id uuid not null,
      name text not null,
      kind text not null check (kind in ('city', 'stronghold')),
      level integer not null,
      notes text not null,
      completed_checks text[] not null,
      created_at timestamptz not null,
      primary key (alliance_id, id)
    );

    create table objectives (
      alliance_id uuid not null references alliances,
      id uuid not null,
      season integer not null,
      title text not null,
      is_done boolean not null,
      sort_index integer not null,
      primary key (alliance_id, id)
    );
  `.execute(database);
}
