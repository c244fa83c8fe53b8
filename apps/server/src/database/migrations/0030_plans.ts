import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table battle_plans (
      alliance_id uuid not null,
      match_id uuid not null,
      faction text check (faction in ('rulebringers', 'dawnbreakers')),
      strategy_id text,
      labels jsonb not null,
      week date not null,
      primary key (alliance_id, match_id),
      foreign key (alliance_id, match_id) references storm_matches deferrable initially deferred
    );
    create index on battle_plans (alliance_id, week);

    create table plan_assignments (
      alliance_id uuid not null,
      match_id uuid not null,
      member_id uuid not null,
      post_ids jsonb not null,
      is_judicator boolean not null,
      substitute_id uuid,
      week date not null,
      primary key (alliance_id, match_id, member_id),
      unique (alliance_id, match_id, substitute_id) deferrable initially deferred,
      foreign key (alliance_id, match_id, member_id) references roster_slots deferrable initially deferred,
      foreign key (alliance_id, match_id, substitute_id) references roster_slots deferrable initially deferred
    );
    create index on plan_assignments (alliance_id, week);

    create table saved_plans (
      alliance_id uuid not null references alliances,
      id uuid not null,
      name text not null,
      storm_type text not null check (storm_type in ('desert', 'canyon')),
      faction text check (faction in ('rulebringers', 'dawnbreakers')),
      strategy_id text,
      labels jsonb not null,
      assignments jsonb not null,
      briefing text not null,
      saved_at timestamptz not null,
      primary key (alliance_id, id)
    );
  `.execute(database);
}
