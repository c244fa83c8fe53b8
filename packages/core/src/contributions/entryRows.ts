import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import sum from 'lodash/sum.js';
import { sortMembersByName } from '../members/memberQueries.ts';
import { searchMembers } from '../members/names.ts';
import { members, powerSnapshots, type Member } from '../members/tables.ts';
import type { RecordView } from '../records/recordStore.ts';
import { addDays, addWeeks, getWeekStart, type CalendarDate } from '../time/calendar.ts';
import { getMetricValue, isPowerMetric, isWeeklyMetric, type MetricPeriod } from './metrics.ts';
import { getMinimum, getShortfall } from './minimums.ts';
import { vsRecords } from './tables.ts';
import { getVsTotal } from './vsPoints.ts';

/** One member's line on an entry screen. */
export interface EntryRow {
  readonly member: Member;
  /** What was entered for the period. */
  readonly value: number | null;
  /** What counts when nothing was entered: the latest earlier power reading, or the sum of the VS days. */
  readonly countedValue: number | null;
  /** The reading before this one, or the value of the week before. */
  readonly previousValue: number | null;
  readonly shortfall: number;
}

export type EntryFilter = 'all' | 'missing' | 'short';
export type EntryOrder = 'name' | 'value';

export interface EntrySummary {
  readonly recordedCount: number;
  readonly shortCount: number;
  readonly total: number;
}

/** Lists the active members in name order, and then the former members who left during or after `period`. */
export function listEntryRows(view: RecordView, period: MetricPeriod): EntryRow[] {
  const minimum = getMinimum(view, period.metric, getWeekStart(period.date));
  const rows = sortMembersByName(view.list(members)).flatMap((member) => {
    const value = getMetricValue(view, member.id, period);
    const periodValue = getCountedValue(view, member.id, period);
    if (member.status !== 'active' && periodValue === null && !wasMemberDuring(member, period)) return [];
    const previousValue = getPreviousValue(view, member, period);
    const countedValue = isPowerMetric(period.metric) ? (value ?? previousValue) : periodValue;
    return [{ member, value, countedValue, previousValue, shortfall: getShortfall(countedValue, minimum) }];
  });
  return [...rows.filter(isActiveRow), ...rows.filter((row) => !isActiveRow(row))];
}

/** Filters and sorts by the stored values, so that a row stays put while it is being edited. */
export function selectEntryRows(
  rows: readonly EntryRow[],
  period: MetricPeriod,
  { filter, query, order }: { filter: EntryFilter; query: string; order: EntryOrder },
): EntryRow[] {
  const matchingMembers = new Set(
    searchMembers(
      rows.map(({ member }) => member),
      query,
    ),
  );
  const selectedRows = rows.filter((row) => {
    if (!matchingMembers.has(row.member)) return false;
    return filter === 'all' || (filter === 'short' ? row.shortfall > 0 : !isRecorded(row, period));
  });
  if (order === 'name') return selectedRows;
  // Before a week is entered, the week before is the best guess at the order of the game's leaderboard.
  return sortBy(selectedRows, [(row) => -(row.countedValue ?? -1), (row) => -(row.previousValue ?? -1)]);
}

/** Returns whether the period has a record for `row`. An earlier power reading is not one. */
function isRecorded(row: EntryRow, { metric }: MetricPeriod): boolean {
  return (isPowerMetric(metric) ? row.value : row.countedValue) !== null;
}

export function summarizeEntryRows(rows: readonly EntryRow[], period: MetricPeriod): EntrySummary {
  return {
    recordedCount: rows.filter((row) => isRecorded(row, period)).length,
    shortCount: rows.filter(({ shortfall }) => shortfall > 0).length,
    total: sum(rows.map(({ countedValue }) => countedValue ?? 0)),
  };
}

function isActiveRow({ member }: EntryRow): boolean {
  return member.status === 'active';
}

function wasMemberDuring({ tenures }: Member, { metric, date }: MetricPeriod): boolean {
  const endDate = addDays(date, isWeeklyMetric(metric) ? 7 : 1);
  // A player who was imported as a former member has a tenure of no length.
  return tenures.some(({ joinedAt, leftAt }) => leftAt !== joinedAt && joinedAt < endDate && (leftAt ?? date) >= date);
}

function getCountedValue(view: RecordView, memberId: string, period: MetricPeriod): number | null {
  if (period.metric !== 'vsWeekly') return getMetricValue(view, memberId, period);
  const record = view.get(vsRecords, { memberId, week: period.date });
  return record ? getVsTotal(record) : null;
}

function getPreviousValue(view: RecordView, member: Member, { metric, date }: MetricPeriod): number | null {
  if (isPowerMetric(metric)) return getEarlierPower(view, member, metric, date);
  return getCountedValue(view, member.id, { metric, date: addWeeks(date, -1) });
}

function getEarlierPower(
  view: RecordView,
  member: Member,
  metric: 'totalPower' | 'heroPower',
  date: CalendarDate,
): number | null {
  // The member's latest reading may be older than the history that the phone holds.
  const latestDate = member[`${metric}Date`];
  if (latestDate === null || latestDate < date) return member[metric];
  const earlierSnapshots = view
    .listBy(powerSnapshots, 'memberId', member.id)
    .filter((snapshot) => snapshot.date < date && snapshot[metric] !== null);
  return maxBy(earlierSnapshots, 'date')?.[metric] ?? null;
}
