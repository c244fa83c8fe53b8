import * as v from 'valibot';
import { RankSchema } from '../members/ranks.ts';
import type { Change } from '../records/ChangeSet.ts';
import { IdSchema } from '../records/id.ts';
import { RefusalDataSchema } from '../records/refusal.ts';
import type { StoredRecord } from '../records/table.ts';
import { findTable } from '../registry/tables.ts';
import { addWeeks, DateSchema, getWeekStart, type CalendarDate } from '../time/calendar.ts';
import type { Timestamp } from '../time/timestamp.ts';

const HISTORY_WEEK_COUNT = 12;

/** Returns the first date of the history that a phone keeps by default. */
export function getDefaultHistoryStart(currentTime: Timestamp): CalendarDate {
  return addWeeks(getWeekStart(currentTime.slice(0, 10)), -HISTORY_WEEK_COUNT);
}

const CounterSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** Identifies the contents of a cache: an alliance version, as filtered for one member at one rank. */
export const CursorSchema = v.object({ epoch: IdSchema, version: CounterSchema, memberId: IdSchema, rank: RankSchema });
export type Cursor = v.InferOutput<typeof CursorSchema>;

export function hasSameScope(first: Cursor, second: Cursor): boolean {
  return first.epoch === second.epoch && first.memberId === second.memberId && first.rank === second.rank;
}

export const PullRequestSchema = v.object({
  clientId: IdSchema,
  /** Null asks for a snapshot. */
  cursor: v.nullable(CursorSchema),
  /** The first date of history in a snapshot. */
  historyStart: v.optional(DateSchema),
});
export type PullRequest = v.InferOutput<typeof PullRequestSchema>;

export const CommandRequestSchema = v.object({
  ...PullRequestSchema.entries,
  sequence: v.pipe(CounterSchema, v.minValue(1)),
  input: v.unknown(),
});

/** The server validates records against their table; validating a snapshot again would dominate the first sync. */
const RecordListSchema = v.custom<StoredRecord[]>(Array.isArray);

/** Changes grouped by table name. `deleted` holds key fields only. */
export const EncodedChangesSchema = v.record(
  v.string(),
  v.object({ written: RecordListSchema, deleted: RecordListSchema }),
);
export type EncodedChanges = v.InferOutput<typeof EncodedChangesSchema>;

const OutcomeSchema = v.object({ sequence: CounterSchema, refusal: v.nullable(RefusalDataSchema) });
/** What the server did with a client's command. */
export type Outcome = v.InferOutput<typeof OutcomeSchema>;

const updateEntries = {
  /** The cursor after the update. */
  cursor: CursorSchema,
  changes: EncodedChangesSchema,
  /** The outcome of this client's last command whose effects the update covers. */
  lastOutcome: v.nullable(OutcomeSchema),
  serverTime: v.string(),
};

const DeltaSchema = v.object({ type: v.literal('delta'), fromVersion: CounterSchema, ...updateEntries });
export type Delta = v.InferOutput<typeof DeltaSchema>;

export const UpdateSchema = v.variant('type', [
  DeltaSchema,
  v.object({ type: v.literal('snapshot'), historyStart: v.string(), ...updateEntries }),
]);
export type Update = v.InferOutput<typeof UpdateSchema>;

/** The first and only message that a phone sends on the socket. */
export const SocketHelloSchema = v.object({ token: v.pipe(v.string(), v.maxLength(100)), clientId: IdSchema });

export const SocketMessageSchema = v.variant('type', [
  DeltaSchema,
  /** The socket cannot supply the changes, or has only just subscribed. */
  v.object({ type: v.literal('pull') }),
  v.object({ type: v.literal('heartbeat') }),
]);
export type SocketMessage = v.InferOutput<typeof SocketMessageSchema>;

export const HEARTBEAT_INTERVAL_MILLISECONDS = 25_000;

export function encodeChanges(changes: readonly Change[]): EncodedChanges {
  const encodedChanges: EncodedChanges = {};
  for (const { table, fields, isDeleted } of changes) {
    const tableChanges = (encodedChanges[table.name] ??= { written: [], deleted: [] });
    (isDeleted ? tableChanges.deleted : tableChanges.written).push(fields);
  }
  return encodedChanges;
}

/** Skips tables that this version does not know, which a newer server may send. */
export function decodeChanges(encodedChanges: EncodedChanges): Change[] {
  return Object.entries(encodedChanges).flatMap(([tableName, { written, deleted }]) => {
    const table = findTable(tableName);
    if (!table) return [];
    return [
      ...written.map((fields) => ({ table, fields, isDeleted: false })),
      ...deleted.map((fields) => ({ table, fields, isDeleted: true })),
    ];
  });
}
