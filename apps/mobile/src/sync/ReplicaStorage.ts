import type { Change } from '@alliance/core/records/ChangeSet';
import { RefusalDataSchema } from '@alliance/core/records/refusal';
import { getRecordKey, type StoredRecord } from '@alliance/core/records/table';
import { findTable } from '@alliance/core/registry/tables';
import { CursorSchema } from '@alliance/core/sync/protocol';
import type { CalendarDate } from '@alliance/core/time/calendar';
import * as v from 'valibot';
import { createSettingStatement, queryJson, readSetting } from './localSettings.ts';
import type { SqlDatabase, SqlStatement } from './syncServices.ts';

const ReplicaStateSchema = v.object({
  clientId: v.string(),
  nextSequence: v.number(),
  /** Null until the first snapshot. */
  cursor: v.nullable(CursorSchema),
  /** History is complete from this date on. */
  historyStart: v.string(),
});
export type ReplicaState = v.InferOutput<typeof ReplicaStateSchema>;

const StoredCommandSchema = v.object({
  sequence: v.number(),
  name: v.string(),
  input: v.unknown(),
  createdAt: v.string(),
  /** Null while the command is queued. A refused command stays until the player dismisses it. */
  refusal: v.nullable(RefusalDataSchema),
});
export type StoredCommand = v.InferOutput<typeof StoredCommandSchema>;

const TableRecordsSchema = v.object({ tableName: v.string(), records: v.custom<StoredRecord[]>(Array.isArray) });

export interface ReplicaWrite {
  readonly state: ReplicaState;
  /** Whether `changes` replace every stored record. */
  readonly isSnapshot?: boolean;
  readonly changes?: readonly Change[];
  readonly savedCommands?: readonly StoredCommand[];
  readonly deletedCommands?: readonly StoredCommand[];
}

export const CLEAR_REPLICA_STATEMENTS: readonly SqlStatement[] = [
  { sql: "delete from settings where key in ('replica', 'hiveImage')" },
  { sql: 'delete from records' },
  { sql: 'delete from commands' },
  { sql: 'delete from drafts' },
];

/**
 * Gives the replica the id `clientId`, unless a queued command still needs the stored id to apply only once.
 * A phone restored from a backup shares that id with the original, and the server would skip its sequence numbers.
 */
export function createClientIdStatement(clientId: string): SqlStatement {
  return {
    sql: `update settings set json = json_set(json, '$.clientId', ?)
          where key = 'replica' and not exists (select 1 from commands where commands.json ->> 'refusal' is null)`,
    parameters: [clientId],
  };
}

/** The SQL behind a `Replica`. Records travel as one JSON parameter or row per table, since each native call is slow. */
export class ReplicaStorage {
  private readonly database: SqlDatabase;

  constructor(database: SqlDatabase) {
    this.database = database;
  }

  readState(): Promise<ReplicaState | undefined> {
    return readSetting(this.database, 'replica', ReplicaStateSchema);
  }

  readCommands(): Promise<StoredCommand[]> {
    return queryJson(this.database, { sql: 'select json from commands order by sequence' }, StoredCommandSchema);
  }

  /** Reads the records that have no history date or one from `date` on. */
  readRecordsFrom(date: CalendarDate): Promise<Change[]> {
    return this.readRecords('history_date is null or history_date >= ?', date);
  }

  readRecordsBefore(date: CalendarDate): Promise<Change[]> {
    return this.readRecords('history_date < ?', date);
  }

  /** Saves `state` and deletes the records dated before its `historyStart`. */
  pruneHistory(state: ReplicaState): Promise<void> {
    return this.database.runTransaction([
      createSettingStatement('replica', state),
      { sql: 'delete from records where history_date < ?', parameters: [state.historyStart] },
    ]);
  }

  write({ state, isSnapshot, changes = [], savedCommands = [], deletedCommands = [] }: ReplicaWrite): Promise<void> {
    return this.database.runTransaction([
      createSettingStatement('replica', state),
      ...(isSnapshot ? [{ sql: 'delete from records' }] : []),
      ...createChangeStatements(changes),
      ...savedCommands.map((command) => ({
        sql: 'insert or replace into commands (sequence, json) values (?, ?)',
        parameters: [command.sequence, JSON.stringify(command)],
      })),
      ...deletedCommands.map(({ sequence }) => ({
        sql: 'delete from commands where sequence = ?',
        parameters: [sequence],
      })),
    ]);
  }

  private async readRecords(condition: string, date: CalendarDate): Promise<Change[]> {
    const sql = `
      select '{"tableName":' || json_quote(table_name) || ',"records":[' || group_concat(json) || ']}' as json
      from records where ${condition} group by table_name`;
    const groups = await queryJson(this.database, { sql, parameters: [date] }, TableRecordsSchema);
    return groups.flatMap(({ tableName, records }) => {
      const table = findTable(tableName);
      return table ? records.map((fields) => ({ table, fields, isDeleted: false })) : [];
    });
  }
}

function createChangeStatements(changes: readonly Change[]): SqlStatement[] {
  const writtenRows: unknown[] = [];
  const deletedRows: unknown[] = [];
  for (const { table, fields, isDeleted } of changes) {
    const key = getRecordKey(table, fields);
    if (isDeleted) deletedRows.push([table.name, key]);
    else writtenRows.push([table.name, key, table.historyField ? fields[table.historyField] : null, fields]);
  }
  const statements: SqlStatement[] = [];
  if (writtenRows.length > 0) {
    statements.push({
      sql: `insert or replace into records (table_name, key, history_date, json)
        select value ->> 0, value ->> 1, value ->> 2, value -> 3 from json_each(?)`,
      parameters: [JSON.stringify(writtenRows)],
    });
  }
  if (deletedRows.length > 0) {
    statements.push({
      sql: 'delete from records where (table_name, key) in (select value ->> 0, value ->> 1 from json_each(?))',
      parameters: [JSON.stringify(deletedRows)],
    });
  }
  return statements;
}
