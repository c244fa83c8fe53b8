import { formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import type { HeldEvent } from '@alliance/core/stats/heldEvents';
import type { StatMetric } from '@alliance/core/stats/weeklyValues';
import { addDays, type CalendarDate, type TimeOfDay } from '@alliance/core/time/calendar';
import { getGameDay } from '@alliance/core/time/gameTime';
import type { Timestamp } from '@alliance/core/time/timestamp';
import { t } from 'i18next';
import { formatDayAndMonth, formatWeekday, getLocalDate } from '../../i18n/formatTime.ts';

/** Stands for a figure that has no value. */
export const NO_VALUE = '–';

/** `67%` */
export function formatPercent(ratio: number | null): string {
  return ratio === null ? NO_VALUE : `${Math.round(ratio * 100)}%`;
}

function getSign(value: number): string {
  if (value === 0) return '';
  return value > 0 ? '+' : '−';
}

/** `+2.4%`, and without a decimal from 10% on. */
export function formatSignedPercent(ratio: number): string {
  const percent = Math.abs(ratio) * 100;
  return `${getSign(ratio)}${percent.toFixed(percent < 10 ? 1 : 0)}%`;
}

/** `+12.4M` */
export function formatSignedAmount(amount: number): string {
  return getSign(amount) + formatCompactAmount(Math.abs(amount));
}

export function formatMetricValue(metric: StatMetric, value: number | null): string {
  if (value === null) return NO_VALUE;
  return metric === 'participation' ? formatPercent(value) : formatCompactAmount(value);
}

/** `4th of 26` */
export function formatPlacement({ position, fieldSize }: { position: number; fieldSize: number }): string {
  return t('stats.placement', { count: position, fieldSize, ordinal: true });
}

/** `4 – 10 Jan` or `28 Dec – 3 Jan`, with the year when `hasYear`. */
export function formatWeekRange(week: CalendarDate, { hasYear = false } = {}): string {
  const sunday = addDays(week, 6);
  const isOneMonth = week.slice(0, 7) === sunday.slice(0, 7);
  return t('stats.weekRange', {
    start: isOneMonth ? Number(week.slice(8)) : formatDayAndMonth(week),
    end: hasYear ? `${formatDayAndMonth(sunday)} ${sunday.slice(0, 4)}` : formatDayAndMonth(sunday),
  });
}

/** A Storm's weekday is that of the device. An Exercise has a game day and no time. */
export function formatEventWeekday(
  event: HeldEvent,
  resetTime: TimeOfDay,
  startsAt: Timestamp = event.startsAt,
): string {
  return formatWeekday(event.matches.length > 0 ? getLocalDate(startsAt) : getGameDay(startsAt, resetTime));
}

export function joinDetails(details: readonly (string | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
