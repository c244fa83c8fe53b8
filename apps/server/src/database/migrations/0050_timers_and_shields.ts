import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table theme_corrections (
      alliance_id uuid not null references alliances,
      weekday_index integer not null check (weekday_index between 0 and 6),
      phase_index integer not null check (phase_index between 0 and 5),
      theme text not null check (theme in ('base', 'unit', 'tech', 'drone', 'hero')),
      primary key (alliance_id, weekday_index, phase_index)
    );

    create table phase_alerts (
      alliance_id uuid not null,
      member_id uuid not null,
      phase_indexes integer[] not null,
      themes text[] not null,
      lead_minutes integer not null check (lead_minutes >= 0),
      primary key (alliance_id, member_id),
      foreign key (alliance_id, member_id) references members deferrable initially deferred
    );

    create table shields (
      alliance_id uuid not null,
      member_id uuid not null,
      starts_at timestamptz not null,
      duration_hours integer not null check (duration_hours > 0),
      ended_at timestamptz check (ended_at >= starts_at),
      primary key (alliance_id, member_id),
      foreign key (alliance_id, member_id) references members deferrable initially deferred
    );

    create table shield_reminders (
      alliance_id uuid not null,
      member_id uuid not null,
      reminder_minutes integer not null check (reminder_minutes > 0),
      primary key (alliance_id, member_id),
      foreign key (alliance_id, member_id) references members deferrable initially deferred
    );

    create table buster_day_marks (
      alliance_id uuid not null,
      member_id uuid not null,
      game_day date not null,
      is_marked boolean not null,
      primary key (alliance_id, member_id, game_day),
      foreign key (alliance_id, member_id) references members deferrable initially deferred
    );

    create table muted_categories (
      alliance_id uuid not null,
      member_id uuid not null,
      category text not null,
      primary key (alliance_id, member_id, category),
      foreign key (alliance_id, member_id) references members deferrable initially deferred
    );
  `.execute(database);
}
