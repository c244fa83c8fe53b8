import findLast from 'lodash/findLast.js';
import { isPowerMetric } from '../contributions/metrics.ts';
import type { Member } from '../members/tables.ts';
import type { CalendarDate } from '../time/calendar.ts';
import type { StatsContext } from './statsContext.ts';
import { getAllianceSeries, getMean, getMemberSeries, type StatMetric, type WeeklySeries } from './weeklyValues.ts';

export interface ComparedSeries {
  readonly values: WeeklySeries;
  /** The latest reading for power, and otherwise the mean of the recorded weeks. */
  readonly summaryValue: number | null;
}

/** Returns one side of a comparison. A `member` of null stands for the alliance mean. */
export function getComparedSeries(
  context: StatsContext,
  member: Member | null,
  metric: StatMetric,
  weeks: readonly CalendarDate[],
): ComparedSeries {
  const values = member ? getMemberSeries(context, member, metric, weeks) : getAllianceSeries(context, metric, weeks);
  const latestValue = findLast(values, (value) => value !== null) ?? null;
  return { values, summaryValue: isPowerMetric(metric) ? latestValue : getMean(values) };
}
