import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table exercises (
      alliance_id uuid not null references alliances,
      id uuid not null,
      kind text not null check (kind in ('marshal', 'sandworm', 'plague')),
      date date not null,
      week date not null,
      tier integer not null check (tier > 0),
      notes text not null,
      primary key (alliance_id, id),
      unique (alliance_id, date, kind) deferrable initially deferred
    );
    create index on exercises (alliance_id, week);

    create table attendance_marks (
      alliance_id uuid not null,
      match_id uuid not null,
      member_id uuid not null,
      status text not null check (status in ('played', 'noShow', 'excused')),
      week date not null,
      primary key (alliance_id, match_id, member_id),
      foreign key (alliance_id, match_id) references storm_matches deferrable initially deferred,
      foreign key (alliance_id, member_id) references members deferrable initially deferred
    );
    create index on attendance_marks (alliance_id, week);
    create index on attendance_marks (alliance_id, member_id);

    create table time_off_periods (
      alliance_id uuid not null,
      member_id uuid not null,
      id uuid not null,
      start_date date not null,
      end_date date not null check (end_date >= start_date),
      reason text not null,
      primary key (alliance_id, member_id, id),
      foreign key (alliance_id, member_id) references members deferrable initially deferred
    );
  `.execute(database);
}
