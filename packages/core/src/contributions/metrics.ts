import { powerSnapshots } from '../members/tables.ts';
import type { RecordView } from '../records/recordStore.ts';
import { getWeekdayIndex, getWeekStart, type CalendarDate } from '../time/calendar.ts';
import { donations, vsRecords, type RecordMetric } from './tables.ts';
import { getVsPoints } from './vsPoints.ts';

/** One value per member: a metric on a date. The `date` of a weekly metric is the week's Monday. */
export interface MetricPeriod {
  readonly metric: RecordMetric;
  readonly date: CalendarDate;
}

export function isPowerMetric(metric: string | null): metric is 'totalPower' | 'heroPower' {
  return metric === 'totalPower' || metric === 'heroPower';
}

export function isWeeklyMetric(metric: RecordMetric): boolean {
  return metric === 'donations' || metric === 'vsWeekly';
}

/** Returns the value that was entered for `memberId`, or null when there is no record. */
export function getMetricValue(view: RecordView, memberId: string, { metric, date }: MetricPeriod): number | null {
  switch (metric) {
    case 'totalPower':
    case 'heroPower':
      return view.get(powerSnapshots, { memberId, date })?.[metric] ?? null;
    case 'donations':
      return view.get(donations, { memberId, week: date })?.amount ?? null;
    case 'vsWeekly':
      return getVsPoints(view.get(vsRecords, { memberId, week: date }), null);
    case 'vsDaily':
      return getVsPoints(view.get(vsRecords, { memberId, week: getWeekStart(date) }), getWeekdayIndex(date));
  }
}
