import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table scan_batches (
      alliance_id uuid not null references alliances,
      id uuid not null,
      kind text not null,
      status text not null check (status in ('processing', 'review', 'saved', 'failed')),
      created_by uuid references users on delete set null,
      started_at timestamptz not null,
      image bytea,
      result jsonb,
      save_digest text,
      primary key (alliance_id, id)
    );
    create index on scan_batches (alliance_id, started_at);
    create index on scan_batches (started_at);
    create index on scan_batches (created_by);

    create table scan_corrections (
      alliance_id uuid not null,
      scanned_name text not null,
      member_id uuid not null,
      corrected_at timestamptz not null,
      primary key (alliance_id, scanned_name),
      foreign key (alliance_id, member_id) references members deferrable initially deferred
    );
    create index on scan_corrections (alliance_id, member_id);
  `.execute(database);
}
