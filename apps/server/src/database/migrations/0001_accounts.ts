import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key,
      email text not null unique,
      password_hash text not null,
      created_at timestamptz not null
    );

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users,
      created_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table email_codes (
      email text not null,
      purpose text not null check (purpose in ('register', 'resetPassword')),
      code_hash text not null,
      attempt_count integer not null,
      expires_at timestamptz not null,
      primary key (email, purpose)
    );

    -- The layout that rate-limiter-flexible requires.
    create table rate_limits (key varchar(255) primary key, points integer not null default 0, expire bigint);
  `.execute(database);
}
