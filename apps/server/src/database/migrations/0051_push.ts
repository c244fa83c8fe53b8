import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A column of the session, so that whatever ends the session also ends its pushes.
    alter table sessions add column push_token text unique;

    create table push_tickets (
      id text primary key,
      push_token text not null,
      created_at timestamptz not null
    );
    create index on push_tickets (created_at);

    create table signup_reminders (
      alliance_id uuid not null,
      match_id uuid not null,
      signup_closes_at timestamptz not null,
      week date not null,
      primary key (alliance_id, match_id),
      foreign key (alliance_id, match_id) references storm_matches deferrable initially deferred
    );
    create index on storm_matches (signup_closes_at) where preparation = 'signup';
  `.execute(database);
}
