import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table storm_matches (
      alliance_id uuid not null references alliances,
      id uuid not null,
      type text not null check (type in ('desert', 'canyon')),
      team text not null check (team in ('A', 'B')),
      starts_at timestamptz not null,
      week date not null,
      signup_closes_at timestamptz not null check (signup_closes_at <= starts_at),
      preparation text not null check (preparation in ('draft', 'signup', 'rostered')),
      is_closed boolean not null,
      assignment_basis text not null check (assignment_basis in ('total', 'hero')),
      briefing text not null,
      result text check (result in ('win', 'loss')),
      opponent text not null,
      own_score amount,
      opponent_score amount,
      auto_created boolean not null,
      primary key (alliance_id, id),
      unique (alliance_id, week, type, team) deferrable initially deferred,
      check (result is not null or not is_closed)
    );

    create table signups (
      alliance_id uuid not null,
      match_id uuid not null,
      member_id uuid not null,
      available boolean not null,
      answered_at timestamptz not null,
      source text not null check (source in ('member', 'officer', 'standing', 'copied')),
      week date not null,
      primary key (alliance_id, match_id, member_id),
      foreign key (alliance_id, match_id) references storm_matches deferrable initially deferred,
      foreign key (alliance_id, member_id) references members deferrable initially deferred
    );
    create index on signups (alliance_id, week);

    create table standing_availabilities (
      alliance_id uuid not null,
      member_id uuid not null,
      storm_type text not null check (storm_type in ('desert', 'canyon')),
      start_time text not null,
      available boolean not null,
      primary key (alliance_id, member_id, storm_type, start_time),
      foreign key (alliance_id, member_id) references members deferrable initially deferred
    );

    create table roster_slots (
      alliance_id uuid not null,
      match_id uuid not null,
      member_id uuid not null,
      role text not null check (role in ('starter', 'sub')),
      has_withdrawn boolean not null,
      week date not null,
      primary key (alliance_id, match_id, member_id),
      foreign key (alliance_id, match_id) references storm_matches deferrable initially deferred,
      foreign key (alliance_id, member_id) references members deferrable initially deferred
    );
    create index on roster_slots (alliance_id, week);
    create index on roster_slots (alliance_id, member_id);

    create table scores (
      alliance_id uuid not null,
      event_id uuid not null,
      member_id uuid not null,
      category text not null check (category in ('total', 'battle', 'assist', 'strategy', 'damage')),
      value amount not null,
      source text not null check (source in ('manual', 'scan')),
      week date not null,
      primary key (alliance_id, event_id, member_id, category),
      foreign key (alliance_id, member_id) references members deferrable initially deferred
    );
    create index on scores (alliance_id, week);
    create index on scores (alliance_id, member_id);
  `.execute(database);
}
