import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { DatabaseSchema } from './schema.ts';

/** A connection pool or a transaction. Queries use camelCase names, which a plugin maps to snake_case. */
export type Database = Kysely<DatabaseSchema>;

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MILLISECONDS = 10_000;

export function createPool(databaseUrl: string, onError: (error: Error) => void): pg.Pool {
  const { INT8, DATE, TIMESTAMPTZ } = pg.types.builtins;
  const types = new pg.TypeOverrides();
  types.setTypeParser(INT8, Number);
  types.setTypeParser(DATE, (text) => text);
  types.setTypeParser(TIMESTAMPTZ, (text) => new Date(text).toISOString());
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MILLISECONDS,
    types,
  });
  // An unhandled error event would end the process when PostgreSQL restarts. Each client reports its own.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DatabaseSchema>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Returns whether PostgreSQL rejected the data itself (SQLSTATE class 22 or 23), so that a retry cannot succeed. */
export function isDataError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && /^2[23]/.test(error.code ?? '');
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
