import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table sessions
      add column id uuid not null unique default gen_random_uuid(),
      add column device_name text not null default '';

    create table former_links (
      alliance_id uuid not null,
      user_id uuid not null references users,
      member_id uuid not null,
      is_own_entry boolean not null,
      primary key (alliance_id, user_id, member_id),
      foreign key (alliance_id, member_id) references members deferrable initially deferred
    );
    create index on former_links (user_id);
    create index on sync_clients (user_id);
  `.execute(database);
}
