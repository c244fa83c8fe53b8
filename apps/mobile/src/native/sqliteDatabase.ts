import { Mutex } from 'async-mutex';
import { openDatabaseSync } from 'expo-sqlite';
import type { SqlDatabase } from '../sync/syncServices.ts';

export function openSqliteDatabase(): SqlDatabase {
  const database = openDatabaseSync('alliance.db');
  database.execSync('pragma journal_mode = wal');
  // `withTransactionAsync` would take in any statement that runs while it is open.
  const mutex = new Mutex();
  return {
    query: ({ sql, parameters = [] }) => mutex.runExclusive(() => database.getAllAsync(sql, [...parameters])),
    runTransaction: (statements) =>
      mutex.runExclusive(() =>
        database.withTransactionAsync(async () => {
          for (const { sql, parameters = [] } of statements) await database.runAsync(sql, [...parameters]);
        }),
      ),
  };
}
