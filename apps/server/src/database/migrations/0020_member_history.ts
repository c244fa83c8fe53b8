import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table member_changes (
      alliance_id uuid not null,
      member_id uuid not null,
      changed_at timestamptz not null,
      date date not null,
      field text not null check (field in ('name', 'rank')),
      previous_value text not null,
      new_value text not null,
      primary key (alliance_id, member_id, changed_at, field, new_value),
      foreign key (alliance_id, member_id) references members deferrable initially deferred
    );

    create table member_notes (
      alliance_id uuid not null,
      id uuid not null,
      member_id uuid not null,
      author_id uuid not null,
      text text not null,
      created_at timestamptz not null,
      primary key (alliance_id, id),
      foreign key (alliance_id, member_id) references members deferrable initially deferred,
      foreign key (alliance_id, author_id) references members deferrable initially deferred
    );

    create table member_merges (
      alliance_id uuid not null,
      id uuid not null,
      member_id uuid not null,
      merged_at timestamptz not null,
      conflicts jsonb not null,
      primary key (alliance_id, id),
      foreign key (alliance_id, member_id) references members deferrable initially deferred
    );
  `.execute(database);
}
