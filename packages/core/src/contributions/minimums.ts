import maxBy from 'lodash/maxBy.js';
import type { RecordView } from '../records/recordStore.ts';
import type { CalendarDate } from '../time/calendar.ts';
import { minimums, type RecordMetric } from './tables.ts';

/** Returns the minimum that holds in `week`, or null when there is none. */
export function getMinimum(view: RecordView, metric: RecordMetric, week: CalendarDate): number | null {
  const earlierMinimums = view.listBy(minimums, 'metric', metric).filter((minimum) => minimum.week <= week);
  return maxBy(earlierMinimums, (minimum) => minimum.week)?.value ?? null;
}

/** Returns how far `value` is below `minimum`, or 0 when it is not. A member with no record has not fallen short. */
export function getShortfall(value: number | null, minimum: number | null): number {
  return value === null || minimum === null ? 0 : Math.max(0, minimum - value);
}
