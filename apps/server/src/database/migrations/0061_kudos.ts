import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table received_kudos (
      alliance_id uuid not null,
      member_id uuid not null,
      id uuid not null,
      reason text not null,
      week date not null check (extract(isodow from week) = 1),
      primary key (alliance_id, member_id, id),
      foreign key (alliance_id, member_id) references members deferrable initially deferred
    );

    create table pending_kudos (
      alliance_id uuid not null,
      id uuid not null,
      member_id uuid not null,
      reason text not null,
      week date not null check (extract(isodow from week) = 1),
      is_delivered boolean not null,
      primary key (alliance_id, id),
      foreign key (alliance_id, member_id) references members deferrable initially deferred
    );

    create table kudos_senders (
      alliance_id uuid not null references alliances,
      kudos_id uuid not null,
      week date not null,
      from_hash text not null,
      primary key (alliance_id, kudos_id)
    );
    create index on kudos_senders (alliance_id, from_hash);

    create table kudos_counts (
      alliance_id uuid not null,
      member_id uuid not null,
      week date not null check (extract(isodow from week) = 1),
      count integer not null check (count > 0),
      primary key (alliance_id, member_id, week),
      foreign key (alliance_id, member_id) references members deferrable initially deferred
    );
    create index on kudos_counts (alliance_id, week);
  `.execute(database);
}
