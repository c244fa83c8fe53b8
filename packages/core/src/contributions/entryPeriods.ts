import max from 'lodash/max.js';
import min from 'lodash/min.js';
import { powerSnapshots } from '../members/tables.ts';
import type { RecordView } from '../records/recordStore.ts';
import {
  addDays,
  addWeeks,
  getWeekdayIndex,
  getWeekStart,
  type CalendarDate,
  type TimeOfDay,
} from '../time/calendar.ts';
import { getGameDay } from '../time/gameTime.ts';
import type { Timestamp } from '../time/timestamp.ts';
import { isPowerMetric, isWeeklyMetric, type MetricPeriod } from './metrics.ts';
import type { RecordMetric } from './tables.ts';
import { VS_DAY_COUNT } from './vsPoints.ts';

/** Returns the period of `metric` that contains `date`. Sunday has no duel, so it gives Saturday's VS points. */
export function getPeriod(metric: RecordMetric, date: CalendarDate): MetricPeriod {
  if (isWeeklyMetric(metric)) return { metric, date: getWeekStart(date) };
  const isDayWithoutDuel = metric === 'vsDaily' && getWeekdayIndex(date) >= VS_DAY_COUNT;
  return { metric, date: isDayWithoutDuel ? addDays(date, -1) : date };
}

/** Returns the period that an officer records by default. It follows the game day, wherever the officer is. */
export function getCurrentPeriod(metric: RecordMetric, currentTime: Timestamp, resetTime: TimeOfDay): MetricPeriod {
  return getPeriod(metric, getGameDay(currentTime, resetTime));
}

/** Returns the dates that the arrows lead to: adjacent weeks, or for power the adjacent dates that have readings. */
export function getAdjacentDates(
  view: RecordView,
  { metric, date }: MetricPeriod,
  today: CalendarDate,
): { previousDate: CalendarDate | null; nextDate: CalendarDate | null } {
  if (!isPowerMetric(metric)) {
    const hasNextWeek = getWeekStart(date) < getWeekStart(today);
    return {
      previousDate: addWeeks(date, -1),
      nextDate: hasNextWeek ? (min([addWeeks(date, 1), today]) ?? null) : null,
    };
  }
  const dates = [
    today,
    ...view.list(powerSnapshots).flatMap((snapshot) => (snapshot[metric] === null ? [] : snapshot.date)),
  ];
  return {
    previousDate: max(dates.filter((candidate) => candidate < date)) ?? null,
    nextDate: min(dates.filter((candidate) => candidate > date)) ?? null,
  };
}
