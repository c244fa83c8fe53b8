import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import { exercises } from '../exercises/tables.ts';
import type { ExerciseKind } from '../game/exercises.ts';
import { listActiveMembers } from '../members/memberQueries.ts';
import { powerSnapshots, type Member } from '../members/tables.ts';
import type { RecordView } from '../records/recordStore.ts';
import { addWeeks, type CalendarDate } from '../time/calendar.ts';
import type { EventKind } from './heldEvents.ts';
import { rankMembers, type Standing } from './standings.ts';
import type { StatsContext } from './statsContext.ts';
import { getWeeklyValues, type PowerMetric } from './weeklyValues.ts';
import { getCurrentWeek, getLastCompletedWeek, listWeeks } from './weeks.ts';

export const RANKING_PERIODS = ['thisWeek', 'lastWeek', 'fourWeeks', 'twelveWeeks'] as const;
export type RankingPeriod = (typeof RANKING_PERIODS)[number];

const WEEK_COUNTS_BY_PERIOD: Record<RankingPeriod, number> = {
  thisWeek: 1,
  lastWeek: 1,
  fourWeeks: 4,
  twelveWeeks: 12,
};

export type RankingSubject =
  /** The latest reading, whatever the period. */
  | { readonly type: 'power'; readonly metric: PowerMetric }
  /** The relative change between readings. */
  | { readonly type: 'growth'; readonly metric: PowerMetric }
  /** The sum of the recorded weeks. */
  | { readonly type: 'sum'; readonly metric: EventKind | 'vs' | 'donations' };

export interface RankingValue {
  readonly value: number;
  /** For a sum, how many weeks have a record. */
  readonly recordedWeekCount?: number;
  /** For growth, the absolute change. */
  readonly powerChange?: number;
}

export interface Ranking {
  readonly standings: readonly (Standing & RankingValue)[];
  /** In name order. They have no position, since no record is not a zero. */
  readonly unrecordedMembers: readonly Member[];
}

/** Returns the weeks of `period`, oldest first. Every period but `thisWeek` ends with the last completed week. */
export function listPeriodWeeks(context: StatsContext, period: RankingPeriod): CalendarDate[] {
  const lastWeek = period === 'thisWeek' ? getCurrentWeek(context) : getLastCompletedWeek(context);
  return listWeeks(lastWeek, WEEK_COUNTS_BY_PERIOD[period]);
}

/** An alliance fights one kind for weeks on end, so the latest is the one worth ranking first. */
export function findLatestExerciseKind(view: RecordView): ExerciseKind | undefined {
  return maxBy(view.list(exercises), ({ date }) => date)?.kind;
}

/** Ranks the active members over `weeks`, which are consecutive and oldest first. */
export function getRanking(context: StatsContext, subject: RankingSubject, weeks: readonly CalendarDate[]): Ranking {
  const activeMembers = listActiveMembers(context.view);
  const getValue = createValueGetter(context, subject, weeks);
  const values = new Map(activeMembers.map((member) => [member, getValue(member)]));
  return {
    standings: rankMembers(activeMembers, (member) => values.get(member)?.value).map((standing) => ({
      ...values.get(standing.member),
      ...standing,
    })),
    unrecordedMembers: activeMembers.filter((member) => values.get(member) === null),
  };
}

function createValueGetter(
  context: StatsContext,
  { type, metric }: RankingSubject,
  weeks: readonly CalendarDate[],
): (member: Member) => RankingValue | null {
  if (type === 'power') return (member) => (member[metric] === null ? null : { value: member[metric] });
  if (type === 'growth') {
    const startDate = weeks[0] ?? getCurrentWeek(context);
    // Power is usually read once a week, so the reading of the following week closes the period.
    const endDate = addWeeks(startDate, weeks.length + 1);
    return (member) => getGrowth(context.view, member, metric, { startDate, endDate });
  }
  const valuesByWeek = weeks.map((week) => getWeeklyValues(context, metric, week));
  return (member) => sumRecordedWeeks(valuesByWeek, member);
}

function sumRecordedWeeks(valuesByWeek: readonly Map<string, number>[], member: Member): RankingValue | null {
  let value = 0;
  let recordedWeekCount = 0;
  for (const values of valuesByWeek) {
    const weeklyValue = values.get(member.id);
    if (weeklyValue === undefined) continue;
    value += weeklyValue;
    recordedWeekCount += 1;
  }
  return recordedWeekCount === 0 ? null : { value, recordedWeekCount };
}

/** Compares the first and the last reading from `startDate` to before `endDate`. */
function getGrowth(
  view: RecordView,
  member: Member,
  metric: PowerMetric,
  { startDate, endDate }: { startDate: CalendarDate; endDate: CalendarDate },
): RankingValue | null {
  const snapshots = view
    .listBy(powerSnapshots, 'memberId', member.id)
    .filter((snapshot) => snapshot[metric] !== null && snapshot.date >= startDate && snapshot.date < endDate);
  const firstPower = minBy(snapshots, ({ date }) => date)?.[metric];
  const lastPower = maxBy(snapshots, ({ date }) => date)?.[metric];
  if (snapshots.length < 2 || !firstPower || typeof lastPower !== 'number') return null;
  return { value: lastPower / firstPower - 1, powerChange: lastPower - firstPower };
}
