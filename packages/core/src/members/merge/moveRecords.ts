import * as v from 'valibot';
import { attendanceMarks } from '../../attendance/tables.ts';
import { donations, vsRecords } from '../../contributions/tables.ts';
import type { RecordStore } from '../../records/recordStore.ts';
import { getRecordKey, type StoredRecord, type Table } from '../../records/table.ts';
import { TABLES } from '../../registry/tables.ts';
import { scores } from '../../scores/tables.ts';
import { rosterSlots } from '../../storms/tables.ts';
import { members, powerSnapshots } from '../tables.ts';
import { COLLISION_RULES } from './collisionRules.ts';
import type { ConflictLog } from './ConflictLog.ts';

/** Large tables whose only member reference is the indexed `memberId`. Every other table is read whole. */
export const MEMBER_INDEXED_TABLES: readonly Table[] = [
  attendanceMarks,
  donations,
  powerSnapshots,
  rosterSlots,
  scores,
  vsRecords,
];

export interface RecordMove {
  readonly removedId: string;
  readonly survivorId: string;
  readonly isSurvivorPrimary: boolean;
}

/** Ids are UUIDs, so any string that equals `removedId`, at any depth, refers to that member. */
function replaceMemberId(table: Table, record: StoredRecord, { removedId, survivorId }: RecordMove): StoredRecord {
  const replacedRecord: unknown = JSON.parse(JSON.stringify(record), (_field, value: unknown) =>
    value === removedId ? survivorId : value,
  );
  return v.parse(table.schema, replacedRecord);
}

/** Returns the records of `table` that refer to `memberId` in any field. */
export async function listReferringRecords(
  records: RecordStore,
  table: Table,
  memberId: string,
): Promise<readonly StoredRecord[]> {
  if (MEMBER_INDEXED_TABLES.includes(table)) return records.listBy(table, 'memberId', memberId);
  return (await records.list(table)).filter((record) => JSON.stringify(record).includes(`"${memberId}"`));
}

/** Points every record of every table that refers to `removedId` at `survivorId`. */
export async function moveRecords(records: RecordStore, move: RecordMove, log: ConflictLog): Promise<void> {
  for (const table of TABLES) {
    if (table !== members) await moveTableRecords(records, table, move, log);
  }
}

async function moveTableRecords(records: RecordStore, table: Table, move: RecordMove, log: ConflictLog): Promise<void> {
  const referringRecords = await listReferringRecords(records, table, move.removedId);
  if (referringRecords.length === 0) return;
  const survivorRecords = await listReferringRecords(records, table, move.survivorId);
  const survivorRecordsByKey = new Map(survivorRecords.map((record) => [getRecordKey(table, record), record]));

  // A record that keeps its key is written first, so that it cannot overwrite the outcome of a collision.
  const hasMemberKey = (record: StoredRecord): boolean =>
    table.keyFields.some((field) => record[field] === move.removedId);
  for (const record of referringRecords.filter((candidate) => !hasMemberKey(candidate))) {
    records.put(table, replaceMemberId(table, record, move));
  }
  for (const record of referringRecords.filter(hasMemberKey)) {
    const movedRecord = replaceMemberId(table, record, move);
    const collidingRecord = survivorRecordsByKey.get(getRecordKey(table, movedRecord));
    records.delete(table, record);
    if (!collidingRecord) {
      records.put(table, movedRecord);
      continue;
    }
    const rule = COLLISION_RULES.find((candidate) => candidate.table === table);
    if (!rule)
      throw new Error(
        `Table ${table.name} has two records with key ${getRecordKey(table, movedRecord)} and no collision rule`,
      );
    const surviving = replaceMemberId(table, collidingRecord, move);
    const [primary, secondary] = move.isSurvivorPrimary ? [surviving, movedRecord] : [movedRecord, surviving];
    records.put(table, rule.resolve({ primary, secondary, surviving }, log));
  }
}
