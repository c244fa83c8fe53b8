import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table hive_pins (
      alliance_id uuid not null references alliances,
      id uuid not null,
      is_guard boolean not null,
      member_id uuid,
      label text not null,
      coordinates jsonb,
      image_position jsonb,
      primary key (alliance_id, id),
      unique (alliance_id, member_id) deferrable initially deferred,
      foreign key (alliance_id, member_id) references members deferrable initially deferred
    );

    create table hive_images (
      alliance_id uuid primary key references alliances,
      id uuid not null,
      width integer not null check (width > 0),
      height integer not null check (height > 0)
    );

    create table hive_image_files (
      alliance_id uuid primary key references alliances,
      image_id uuid not null,
      contents bytea not null
    );
  `.execute(database);
}
