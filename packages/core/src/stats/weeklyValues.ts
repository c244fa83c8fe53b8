import mean from 'lodash/mean.js';
import range from 'lodash/range.js';
import { getDonationsByMemberId, getVsTotalsByMemberId } from '../contributions/contributionQueries.ts';
import { members, powerSnapshots, type Member } from '../members/tables.ts';
import type { RecordView } from '../records/recordStore.ts';
import { addDays, type CalendarDate } from '../time/calendar.ts';
import { EVENT_KINDS, listHeldEvents, type HeldEvent } from './heldEvents.ts';
import { getParticipation } from './participation.ts';
import type { StatsContext } from './statsContext.ts';

export const POWER_METRICS = ['heroPower', 'totalPower'] as const;
export type PowerMetric = (typeof POWER_METRICS)[number];

export const STAT_METRICS = [...POWER_METRICS, 'participation', 'vs', 'donations', ...EVENT_KINDS] as const;
export type StatMetric = (typeof STAT_METRICS)[number];
/** A metric whose values are stored, unlike participation. */
export type AmountMetric = Exclude<StatMetric, 'participation'>;

/** One value per week. Null is a week without a record. */
export type WeeklySeries = (number | null)[];

/** Returns the values of `week` by member id. A member with no record is absent, and nothing is carried forward. */
export function getWeeklyValues(context: StatsContext, metric: AmountMetric, week: CalendarDate): Map<string, number> {
  switch (metric) {
    case 'heroPower':
    case 'totalPower':
      return getLatestReadings(context.view, metric, week);
    case 'vs':
      return getVsTotalsByMemberId(context.view, week);
    case 'donations':
      return getDonationsByMemberId(context.view, week);
    default:
      return sumScores(listHeldEvents(context, week, [metric]));
  }
}

export function getMemberSeries(
  context: StatsContext,
  member: Member,
  metric: StatMetric,
  weeks: readonly CalendarDate[],
): WeeklySeries {
  return weeks.map((week) =>
    metric === 'participation'
      ? getParticipation(listHeldEvents(context, week), [member]).ratio
      : (getWeeklyValues(context, metric, week).get(member.id) ?? null),
  );
}

/** Returns the mean over the members with a record, since a sum would fall whenever a record is missing. */
export function getAllianceSeries(
  context: StatsContext,
  metric: StatMetric,
  weeks: readonly CalendarDate[],
): WeeklySeries {
  const allMembers = context.view.list(members);
  return weeks.map((week) =>
    metric === 'participation'
      ? getParticipation(listHeldEvents(context, week), allMembers).ratio
      : getMean([...getWeeklyValues(context, metric, week).values()]),
  );
}

/** Returns the mean of the recorded values, or null when there is none. */
export function getMean(values: readonly (number | null)[]): number | null {
  const recordedValues = values.filter((value) => value !== null);
  return recordedValues.length === 0 ? null : mean(recordedValues);
}

/** Returns the relative change from the first to the last recorded value, and how many weeks those two span. */
export function getSeriesChange(series: WeeklySeries): { ratio: number; weekCount: number } | null {
  const points = series.flatMap((value, index) => (value === null ? [] : [{ value, index }]));
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last || first === last || first.value === 0) return null;
  return { ratio: last.value / first.value - 1, weekCount: last.index - first.index + 1 };
}

/** Sums each member's totals or damage over `events`. */
export function sumScores(events: readonly HeldEvent[]): Map<string, number> {
  const sums = new Map<string, number>();
  for (const event of events) {
    event.scoresByMemberId.forEach(({ value }, memberId) => {
      if (value !== null) sums.set(memberId, (sums.get(memberId) ?? 0) + value);
    });
  }
  return sums;
}

function getLatestReadings(view: RecordView, metric: PowerMetric, week: CalendarDate): Map<string, number> {
  const readings = new Map<string, number>();
  for (const dayIndex of range(7)) {
    for (const snapshot of view.listBy(powerSnapshots, 'date', addDays(week, dayIndex))) {
      const value = snapshot[metric];
      if (value !== null) readings.set(snapshot.memberId, value);
    }
  }
  return readings;
}
