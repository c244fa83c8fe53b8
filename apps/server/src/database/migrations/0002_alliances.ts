import { sql, type Kysely } from 'kysely';

// Constraints between record tables are deferred, because a command's changes are written in table order.
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create domain amount as bigint check (value between 0 and 999999999999);

    create table alliances (
      id uuid primary key,
      epoch uuid not null default gen_random_uuid(),
      version bigint not null default 0
    );

    create table change_log (
      alliance_id uuid not null references alliances,
      version bigint not null,
      changes json not null,
      client_id uuid,
      sequence bigint,
      created_at timestamptz not null,
      primary key (alliance_id, version)
    );

    create table sync_clients (
      alliance_id uuid not null references alliances,
      user_id uuid not null references users,
      client_id uuid not null,
      last_sequence bigint not null,
      last_refusal json,
      primary key (alliance_id, user_id, client_id)
    );

    create table alliance_profiles (
      alliance_id uuid primary key references alliances,
      name text not null,
      tag text not null,
      server integer not null check (server > 0),
      time_zone text not null,
      reset_time text not null,
      is_canyon_enabled boolean not null,
      pro_active boolean not null,
      pro_until timestamptz,
      created_at timestamptz not null
    );

    create table invite_codes (
      alliance_id uuid primary key references alliances,
      code text not null unique
    );

    create table members (
      alliance_id uuid not null references alliances,
      id uuid not null,
      name text not null,
      aliases text[] not null,
      rank text not null check (rank in ('R1', 'R2', 'R3', 'R4', 'R5')),
      status text not null check (status in ('active', 'left')),
      tenures jsonb not null,
      has_account boolean not null,
      total_power amount,
      total_power_date date,
      hero_power amount,
      hero_power_date date,
      primary key (alliance_id, id)
    );

    create table power_snapshots (
      alliance_id uuid not null,
      member_id uuid not null,
      date date not null,
      total_power amount,
      hero_power amount,
      primary key (alliance_id, member_id, date),
      foreign key (alliance_id, member_id) references members deferrable initially deferred
    );
    create index on power_snapshots (alliance_id, date);

    create table join_requests (
      alliance_id uuid not null references alliances,
      id uuid not null,
      name text not null,
      requested_at timestamptz not null,
      primary key (alliance_id, id)
    );

    create table account_links (
      alliance_id uuid not null,
      user_id uuid not null references users,
      join_request_id uuid,
      member_id uuid,
      primary key (alliance_id, user_id),
      constraint one_alliance_per_user unique (user_id),
      unique (alliance_id, member_id),
      check ((join_request_id is null) <> (member_id is null)),
      foreign key (alliance_id, join_request_id) references join_requests deferrable initially deferred,
      foreign key (alliance_id, member_id) references members deferrable initially deferred
    );
  `.execute(database);
}
