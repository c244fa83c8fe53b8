import type { DatabaseSync } from 'node:sqlite';
import type { SqlDatabase } from '@alliance/mobile/sync/syncServices';

/** The phone's database interface on Node's SQLite. */
export function createNodeSqlDatabase(sqlite: DatabaseSync): SqlDatabase {
  return {
    query: async ({ sql, parameters = [] }) => sqlite.prepare(sql).all(...parameters),
    async runTransaction(statements) {
      sqlite.exec('begin');
      try {
        for (const { sql, parameters = [] } of statements) sqlite.prepare(sql).run(...parameters);
        sqlite.exec('commit');
      } catch (error) {
        sqlite.exec('rollback');
        throw error;
      }
    },
  };
}
