import { AccountExportSchema, type AccountExport } from '@alliance/core/personalData/schemas';
import type { RefusalCode } from '@alliance/core/registry/refusalCodes';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { TestServer } from '../support/TestServer.ts';
import type { TestUser } from '../support/TestUser.ts';

export async function requestExport(user: TestUser): Promise<AccountExport> {
  return v.parse(AccountExportSchema, (await user.request('GET', '/export')).body);
}

/** Returns the refusal code, or null when the account was deleted. */
export async function requestDeletion(
  user: TestUser,
  { confirmation = 'DELETE', includesAlliance = false } = {},
): Promise<RefusalCode | null> {
  return (await user.request('POST', `/users/${user.id}/deletion`, { confirmation, includesAlliance })).refusalCode;
}

/** Returns the tables, the job queue's included, in which any column holds `text` as a whole word. */
export async function listTablesContaining({ context }: TestServer, text: string): Promise<string[]> {
  const { rows: tables } = await sql<{ name: string }>`
    select table_schema || '.' || table_name as name from information_schema.tables
    where table_schema in ('public', 'pgboss') and table_type = 'BASE TABLE' order by name
  `.execute(context.database);
  const tableNames: string[] = [];
  for (const { name } of tables) {
    const { rows } = await sql`
      select from ${sql.table(name)} as candidate where to_json(candidate)::text ~ ${String.raw`\m${text}\M`} limit 1
    `.execute(context.database);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}
