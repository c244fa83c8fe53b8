import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table discord_webhooks (
      alliance_id uuid primary key references alliances,
      webhook_id text not null,
      token text not null,
      thread_id text,
      paused_until timestamptz
    );

    create table discord_settings (
      alliance_id uuid primary key references alliances,
      topics text[] not null,
      status text not null check (status in ('connected', 'broken', 'rejected', 'unreachable')),
      last_posted_at timestamptz not null,
      last_train_date date,
      last_recap_week date not null
    );
  `.execute(database);
}
