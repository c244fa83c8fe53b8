import type { Change } from '@alliance/core/records/ChangeSet';
import { Refusal } from '@alliance/core/records/refusal';
import { TABLES } from '@alliance/core/registry/tables';
import {
  getDefaultHistoryStart,
  hasSameScope,
  type Cursor,
  type Outcome,
  type PullRequest,
  type Update,
} from '@alliance/core/sync/protocol';
import type { Caller } from '../auth/actors.ts';
import type { Database } from '../database/database.ts';
import { PostgresRecordSource } from '../database/PostgresRecordSource.ts';
import type { ServerContext } from '../serverContext.ts';
import { encodeVisibleChanges, mergeLogEntries, selectLogEntries, type LogEntry } from './changeLog.ts';
import { selectClientState } from './selectClientState.ts';

/** Returns the changes since `request.cursor`, or a snapshot when the log cannot bring that cache up to date. */
export async function readUpdate(server: ServerContext, caller: Caller, request: PullRequest): Promise<Update> {
  if (!request.cursor) return readSnapshot(server, caller, request);
  const fromVersion = request.cursor.version;
  const { cursor, lastOutcome, entries } = await readHead(server.database, caller, request.clientId, fromVersion);
  if (!entries || !hasSameScope(request.cursor, cursor)) return readSnapshot(server, caller, request);
  const changes = encodeVisibleChanges(cursor, mergeLogEntries(entries));
  return { type: 'delta', fromVersion, cursor, changes, lastOutcome, serverTime: server.clock.getCurrentTime() };
}

function readSnapshot({ database, clock }: ServerContext, caller: Caller, request: PullRequest): Promise<Update> {
  const historyStart = request.historyStart ?? getDefaultHistoryStart(clock.getCurrentTime());
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const { cursor, lastOutcome } = await readHead(transaction, caller, request.clientId, Number.MAX_SAFE_INTEGER);
      const source = new PostgresRecordSource(transaction, caller.allianceId);
      const changes: Change[] = [];
      for (const table of TABLES.filter(({ readers }) => readers !== 'server')) {
        // Other members' records would only be read to be filtered out, and they grow with the alliance's age.
        const records = await (table.readers === 'owner'
          ? source.listOwnedSince(table, cursor.memberId, historyStart)
          : source.listSince(table, historyStart));
        for (const fields of records) changes.push({ table, fields, isDeleted: false });
      }
      const serverTime = clock.getCurrentTime();
      return {
        type: 'snapshot',
        historyStart,
        cursor,
        changes: encodeVisibleChanges(cursor, changes),
        lastOutcome,
        serverTime,
      };
    });
}

/** One statement, so that the rank, the version, the outcome and the log entries describe the same moment. */
async function readHead(
  database: Database,
  caller: Caller,
  clientId: string,
  fromVersion: number,
): Promise<{ cursor: Cursor; lastOutcome: Outcome | null; entries: LogEntry[] | null }> {
  const { lastSequence, lastRefusal, entries, ...cursor } = await selectClientState(database, caller, clientId)
    .innerJoin('alliances', 'alliances.id', 'accountLinks.allianceId')
    .select(['alliances.epoch', 'alliances.version', selectLogEntries(fromVersion).as('entries')])
    .executeTakeFirstOrThrow(() => new Refusal('notMember'));
  return {
    cursor,
    entries,
    lastOutcome: lastSequence === null ? null : { sequence: lastSequence, refusal: lastRefusal },
  };
}
