import { sql } from 'kysely';
import camelCase from 'lodash/camelCase.js';
import type { TestServer } from './TestServer.ts';

const REFERENCES = {
  member: { tableName: 'members', columnPattern: 'member_id$' },
  user: { tableName: 'users', columnPattern: '(user_id|email|push_token|from_hash)$' },
};

/** Returns every column that is named like a reference to `target` or has a foreign key to its table. */
export async function listReferenceColumns(
  { context }: TestServer,
  target: keyof typeof REFERENCES,
): Promise<{ tableName: string; field: string }[]> {
  const reference = REFERENCES[target];
  const { rows } = await sql<{ tableName: string; field: string }>`
    select table_name::text, column_name::text as field from information_schema.columns
    where table_schema = 'public' and column_name ~ ${reference.columnPattern}
    union
    select conrelid::regclass::text, attname::text from pg_constraint
    join pg_attribute on attrelid = conrelid and attnum = any(conkey)
    where confrelid = ${reference.tableName}::regclass and attname <> 'alliance_id'
  `.execute(context.database);
  return rows.map(({ tableName, field }) => ({ tableName: camelCase(tableName), field: camelCase(field) }));
}
