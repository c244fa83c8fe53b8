import pg from 'pg';

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/alliance';

const MIN_POSTGRES_VERSION_NUMBER = 150_000;

/** Returns the address of the database `name` on the server that `DATABASE_URL` names. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
}

/** Runs `text` in the maintenance database, from which other databases are created and dropped. */
export async function queryMaintenanceDatabase(text: string, values: string[] = []): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client({ connectionString: getDatabaseUrl('postgres'), connectionTimeoutMillis: 30_000 });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Ends the process with one line of advice when PostgreSQL is unreachable or too old. */
export async function requirePostgres(): Promise<void> {
  const [row] = await queryMaintenanceDatabase('show server_version_num').catch((error: NodeJS.ErrnoException) =>
    exitWithMessage(
      `Cannot connect to PostgreSQL (${error.message || error.code}). Start it, and set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/alliance.`,
    ),
  );
  if (Number(row?.server_version_num) < MIN_POSTGRES_VERSION_NUMBER) {
    exitWithMessage('This PostgreSQL is too old. Set DATABASE_URL to a server with version 15 or later.');
  }
}

export async function createDatabaseIfMissing(): Promise<void> {
  const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  const rows = await queryMaintenanceDatabase('select 1 from pg_database where datname = $1', [name]);
  if (rows.length === 0) await queryMaintenanceDatabase(`create database ${pg.escapeIdentifier(name)}`);
}
