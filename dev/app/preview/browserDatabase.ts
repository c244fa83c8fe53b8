import type { SqlDatabase } from '@alliance/mobile/sync/syncServices';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';

/** SQLite in WebAssembly. The whole file is saved to IndexedDB under `deviceId` after each transaction. */
export async function openBrowserDatabase(deviceId: string): Promise<SqlDatabase> {
  const { Database } = await initSqlJs({ locateFile: (file) => `/${file}` });
  const database = new Database(await get<Uint8Array>(deviceId));
  return {
    async query({ sql, parameters = [] }) {
      const [result] = database.exec(sql, [...parameters]);
      return (
        result?.values.map((row) => Object.fromEntries(result.columns.map((column, index) => [column, row[index]]))) ??
        []
      );
    },
    async runTransaction(statements) {
      database.run('begin');
      try {
        for (const { sql, parameters = [] } of statements) database.run(sql, [...parameters]);
        database.run('commit');
      } catch (error) {
        database.run('rollback');
        throw error;
      }
      await set(deviceId, database.export());
    },
  };
}
