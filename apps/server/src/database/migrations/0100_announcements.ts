import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table announcements (
      alliance_id uuid not null,
      id uuid not null,
      author_id uuid not null,
      text text not null check (char_length(text) between 1 and 500),
      is_pinned boolean not null,
      posted_at timestamptz not null,
      edited_at timestamptz,
      primary key (alliance_id, id),
      foreign key (alliance_id, author_id) references members deferrable initially deferred
    );

    create table announcement_reads (
      alliance_id uuid not null,
      member_id uuid not null,
      announcement_ids text[] not null,
      primary key (alliance_id, member_id),
      foreign key (alliance_id, member_id) references members deferrable initially deferred
    );
  `.execute(database);
}
