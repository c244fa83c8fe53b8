import * as v from 'valibot';
import type { SqlDatabase, SqlStatement } from './syncServices.ts';

type SettingKey = 'account' | 'replica' | 'clockOffset' | 'hiveImage';

/** Runs a query that selects a `json` column, and parses each row's value with `schema`. */
export async function queryJson<TValue>(
  database: SqlDatabase,
  statement: SqlStatement,
  schema: v.GenericSchema<unknown, TValue>,
): Promise<TValue[]> {
  const RowsSchema = v.array(v.object({ json: v.pipe(v.string(), v.parseJson(), schema) }));
  return v.parse(RowsSchema, await database.query(statement)).map((row) => row.json);
}

export async function readSetting<TValue>(
  database: SqlDatabase,
  key: SettingKey,
  schema: v.GenericSchema<unknown, TValue>,
): Promise<TValue | undefined> {
  const [value] = await queryJson(
    database,
    { sql: 'select json from settings where key = ?', parameters: [key] },
    schema,
  );
  return value;
}

export function createSettingStatement(key: SettingKey, value: unknown): SqlStatement {
  return { sql: 'insert or replace into settings (key, json) values (?, ?)', parameters: [key, JSON.stringify(value)] };
}
