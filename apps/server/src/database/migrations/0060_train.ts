import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table train_settings (
      alliance_id uuid primary key references alliances,
      departure_time text not null,
      time_zone text not null,
      reminder_minutes integer not null check (reminder_minutes >= 0)
    );

    create table train_days (
      alliance_id uuid not null references alliances,
      date date not null,
      departs_at timestamptz not null,
      conductor_id uuid,
      assigned_vip_id uuid,
      top_candidate_id uuid,
      primary key (alliance_id, date),
      check (conductor_id <> assigned_vip_id),
      foreign key (alliance_id, conductor_id) references members deferrable initially deferred,
      foreign key (alliance_id, assigned_vip_id) references members deferrable initially deferred,
      foreign key (alliance_id, top_candidate_id) references members deferrable initially deferred
    );

    create index on train_days (departs_at);

    create table vip_notices (
      alliance_id uuid not null,
      date date not null,
      member_id uuid not null,
      primary key (alliance_id, date),
      foreign key (alliance_id, member_id) references members deferrable initially deferred
    );

    create table train_votes (
      alliance_id uuid not null,
      date date not null,
      member_id uuid not null,
      candidate_id uuid not null,
      primary key (alliance_id, date, member_id),
      foreign key (alliance_id, member_id) references members deferrable initially deferred,
      foreign key (alliance_id, candidate_id) references members deferrable initially deferred
    );

    create table train_tallies (
      alliance_id uuid not null,
      date date not null,
      candidate_id uuid not null,
      vote_count integer not null check (vote_count > 0),
      first_vote_index integer not null,
      primary key (alliance_id, date, candidate_id),
      foreign key (alliance_id, candidate_id) references members deferrable initially deferred
    );
  `.execute(database);
}
