import type { Actor } from '@alliance/core/members/ranks';
import { ChangeSet, type Change } from '@alliance/core/records/ChangeSet';
import { canReadRecord } from '@alliance/core/records/visibility';
import { decodeChanges, encodeChanges, type EncodedChanges } from '@alliance/core/sync/protocol';
import { sql, type RawBuilder } from 'kysely';

/** A cursor that is further behind gets a snapshot. */
const MAX_DELTA_ENTRY_COUNT = 2000;

export interface LogEntry {
  readonly changes: EncodedChanges;
  readonly clientId: string | null;
  readonly sequence: number | null;
}

/**
 * A column for a query over `alliances`: the log entries after `fromVersion`, oldest first.
 * It is null when the log cannot supply all of them.
 */
export function selectLogEntries(fromVersion: number): RawBuilder<LogEntry[] | null> {
  return sql`(
    select coalesce(json_agg(json_build_object('changes', changes, 'clientId', client_id, 'sequence', sequence) order by version), '[]')
    from change_log
    where alliance_id = alliances.id and version > ${fromVersion} and alliances.version - ${fromVersion} <= ${MAX_DELTA_ENTRY_COUNT}
    having count(*) = alliances.version - ${fromVersion}
  )`;
}

/** Returns the last change to each record in `entries`. */
export function mergeLogEntries(entries: readonly LogEntry[]): Change[] {
  return new ChangeSet(entries.flatMap((entry) => decodeChanges(entry.changes))).listChanges();
}

/** Every record that leaves the server, by HTTP or by socket, passes through this function. */
export function encodeVisibleChanges(actor: Actor, changes: readonly Change[]): EncodedChanges {
  return encodeChanges(changes.filter(({ table, fields }) => canReadRecord(actor, table, fields)));
}
