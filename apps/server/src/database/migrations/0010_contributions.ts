import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table donations (
      alliance_id uuid not null,
      member_id uuid not null,
      week date not null check (extract(isodow from week) = 1),
      amount amount not null,
      primary key (alliance_id, member_id, week),
      foreign key (alliance_id, member_id) references members deferrable initially deferred
    );
    create index on donations (alliance_id, week);

    create table vs_records (
      alliance_id uuid not null,
      member_id uuid not null,
      week date not null check (extract(isodow from week) = 1),
      daily_points jsonb not null check (jsonb_array_length(daily_points) = 6),
      weekly_points amount,
      primary key (alliance_id, member_id, week),
      foreign key (alliance_id, member_id) references members deferrable initially deferred
    );
    create index on vs_records (alliance_id, week);

    create table minimums (
      alliance_id uuid not null references alliances,
      metric text not null check (metric in ('totalPower', 'heroPower', 'donations', 'vsDaily', 'vsWeekly')),
      week date not null check (extract(isodow from week) = 1),
      value amount,
      primary key (alliance_id, metric, week)
    );
  `.execute(database);
}
