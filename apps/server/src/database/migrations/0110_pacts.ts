import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table pacts (
      alliance_id uuid not null references alliances,
      id uuid not null,
      tag text not null,
      name text not null,
      server integer,
      since date not null,
      status text not null check (status in ('active', 'ended')),
      ended_on date,
      terms text not null,
      contact text not null,
      primary key (alliance_id, id),
      check ((status = 'ended') = (ended_on is not null))
    );
  `.execute(database);
}
