import * as v from 'valibot';
import type { SqlDatabase } from './syncServices.ts';

/** Entry `n` upgrades format version `n` to `n + 1`. Append entries and never edit a released one. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    'create table settings (key text primary key, json text not null)',
    `create table records (
      table_name text not null, key text not null, history_date text, json text not null, primary key (table_name, key)
    ) without rowid`,
    'create table commands (sequence integer primary key, json text not null)',
    'create table drafts (key text primary key, json text not null)',
  ],
];

const VersionRowsSchema = v.tuple([v.object({ user_version: v.number() })]);

export async function migrateLocalDatabase(database: SqlDatabase): Promise<void> {
  const [{ user_version: version }] = v.parse(VersionRowsSchema, await database.query({ sql: 'pragma user_version' }));
  if (version >= MIGRATIONS.length) return;
  const statements = [...MIGRATIONS.slice(version).flat(), `pragma user_version = ${MIGRATIONS.length}`];
  await database.runTransaction(statements.map((sql) => ({ sql })));
}
