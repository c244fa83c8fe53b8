import sumBy from 'lodash/sumBy.js';
import { isPowerMetric } from '../contributions/metrics.ts';
import type { Member } from '../members/tables.ts';
import type { RecordView } from '../records/recordStore.ts';
import { getWeekStart } from '../time/calendar.ts';
import { getStoredValue, getValueKey, type ImportValue } from './importValues.ts';
import type { CellProblem } from './problems.ts';
import type { ReadingResolver } from './ReadingResolver.ts';
import type { PlayerRow } from './SheetReader.ts';

export type ValueChange = ImportValue & {
  /** The stored amount, or for power without a date the member's latest reading. */
  readonly previousValue: number | null;
};

export interface ComparisonContext {
  readonly view: RecordView;
  readonly resolver: ReadingResolver;
  readonly closedEventIds: ReadonlySet<string>;
}

export interface RowComparison {
  readonly readableRows: PlayerRow[];
  readonly changes: ValueChange[];
  readonly problems: CellProblem[];
}

/** Compares the `rows` of one player with the records of `member`, which is null for a player not on the roster. */
export function compareRows(
  context: ComparisonContext,
  rows: readonly PlayerRow[],
  member: Member | null,
): RowComparison {
  const comparison: RowComparison = { readableRows: [], changes: [], problems: [] };
  const valuesByKey = new Map<string, number>();
  for (const row of rows) {
    const problems = [...row.problems];
    const rowValues = new Map<string, ValueChange>();
    for (const reading of row.readings) {
      const address = { rowIndex: row.rowIndex, columnIndex: reading.columnIndex };
      const importValue = context.resolver.resolve(reading, row.eventName);
      if (typeof importValue === 'string') {
        // Templates fill the days that are still to come, and Sunday, with zeros.
        const isFiller = reading.value === 0 && importValue !== 'eventUnknown';
        if (!isFiller) problems.push({ ...address, code: importValue });
        continue;
      }
      const key = getValueKey(importValue);
      const earlierValue = valuesByKey.get(key) ?? rowValues.get(key)?.value ?? importValue.value;
      const previousValue = member && getPreviousValue(context.view, member, importValue, reading.date !== null);
      const isClosed = 'eventId' in importValue && context.closedEventIds.has(importValue.eventId);
      if (earlierValue !== importValue.value) problems.push({ ...address, code: 'conflictingValue' });
      else if (isClosed && previousValue !== importValue.value) problems.push({ ...address, code: 'eventClosed' });
      else if (!valuesByKey.has(key)) rowValues.set(key, { ...importValue, previousValue });
    }

    comparison.problems.push(...problems);
    if (problems.length > 0) continue;
    comparison.readableRows.push(row);
    const candidates = [...rowValues.values()];
    for (const [key, { value }] of rowValues) valuesByKey.set(key, value);
    comparison.changes.push(
      ...candidates.filter((change) => change.value !== change.previousValue && !isSumOfDays(change, candidates)),
    );
  }
  return comparison;
}

/** Power without a date is compared with the latest reading, so that an old sheet adds nothing on a later day. */
function getPreviousValue(view: RecordView, member: Member, importValue: ImportValue, hasDate: boolean): number | null {
  if (!hasDate && 'date' in importValue && isPowerMetric(importValue.field)) {
    const latestDate = member[`${importValue.field}Date`];
    if (latestDate !== null && latestDate <= importValue.date) return member[importValue.field];
  }
  return getStoredValue(view, member, importValue);
}

/** Storing a running sum as the weekly total would hide the days that are recorded later. */
function isSumOfDays(change: ValueChange, rowValues: readonly ValueChange[]): boolean {
  if (change.field !== 'vsWeekly' || change.previousValue !== null) return false;
  const days = rowValues.filter((day) => day.field === 'vsDaily' && getWeekStart(day.date) === change.date);
  return days.length > 0 && sumBy(days, 'value') === change.value;
}
