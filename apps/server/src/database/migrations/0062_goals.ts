import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table goals (
      alliance_id uuid not null,
      member_id uuid not null,
      start_week date not null,
      metric text not null check (metric in ('total', 'battle', 'assist', 'strategy', 'damage', 'vs', 'donations')),
      target amount not null check (target > 0),
      primary key (alliance_id, member_id, start_week),
      foreign key (alliance_id, member_id) references members deferrable initially deferred
    );
  `.execute(database);
}
