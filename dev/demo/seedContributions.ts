import { donations, minimums, vsRecords } from '@alliance/core/contributions/tables';
import { VS_DAY_COUNT } from '@alliance/core/contributions/vsPoints';
import { members } from '@alliance/core/members/tables';
import { addDays, getDaysBetween, type CalendarDate } from '@alliance/core/time/calendar';
import { DEFAULT_RESET_TIME, getGameDay } from '@alliance/core/time/gameTime';
import sortBy from 'lodash/sortBy.js';
import sum from 'lodash/sum.js';
import type { DemoContext } from './demoContext.ts';

const MINIMUMS = [
  { metric: 'donations', value: 25_000 },
  { metric: 'vsDaily', value: 7_200_000 },
  { metric: 'vsWeekly', value: 43_200_000 },
  { metric: 'heroPower', value: 90_000_000 },
] as const;
/** Monday to Saturday. */
const TYPICAL_VS_POINTS = [14e6, 12e6, 14e6, 21e6, 15e6, 11e6];
const TYPICAL_DAILY_DONATION = 6000;
/** The oldest weeks have one VS total per member instead of days. */
const WEEKLY_TOTAL_WEEK_COUNT = 4;

interface Habits {
  readonly memberId: string;
  /** Scales the typical amounts. */
  readonly effort: number;
}

/** Adds donations and VS points up to yesterday, with gaps, zeros and members below the minimums. */
export async function seedContributions(demo: DemoContext): Promise<void> {
  const { records, random, pastWeeks, currentWeek } = demo;
  const weeks = [...pastWeeks, currentWeek];
  for (const minimum of MINIMUMS) records.put(minimums, { ...minimum, week: weeks[0] ?? currentWeek });

  for (const { id, heroPower, tenures } of sortBy(await records.list(members), 'name')) {
    const habits = { memberId: id, effort: 0.35 + (heroPower ?? 8e7) / 3e8 + random.getFraction() * 0.4 };
    for (const [weekIndex, week] of weeks.entries()) {
      const isMember = tenures.some(({ joinedAt, leftAt }) => joinedAt < addDays(week, 1) && (leftAt ?? week) >= week);
      if (isMember) seedWeek(demo, habits, week, weekIndex < WEEKLY_TOTAL_WEEK_COUNT && week !== currentWeek);
    }
  }
}

function seedWeek(demo: DemoContext, { memberId, effort }: Habits, week: CalendarDate, hasWeeklyTotal: boolean): void {
  const { records, random, currentTime } = demo;
  const completedDayCount = Math.min(7, getDaysBetween(week, getGameDay(currentTime, DEFAULT_RESET_TIME)));
  if (completedDayCount === 0) return;
  const varyAmount = (typicalAmount: number): number => typicalAmount * effort * (0.7 + random.getFraction() * 0.7);

  if (random.getBoolean(0.96)) {
    const amount = Math.round(varyAmount(TYPICAL_DAILY_DONATION * completedDayCount) / 10) * 10;
    records.put(donations, { memberId, week, amount });
  }
  if (random.getBoolean(0.03)) return;
  const dailyPoints = TYPICAL_VS_POINTS.map((typicalPoints, dayIndex) => {
    if (dayIndex >= completedDayCount) return null;
    return random.getBoolean(0.04) ? 0 : Math.round(varyAmount(typicalPoints));
  });
  const points = hasWeeklyTotal
    ? { dailyPoints: Array.from({ length: VS_DAY_COUNT }, () => null), weeklyPoints: sum(dailyPoints) }
    : { dailyPoints, weeklyPoints: null };
  records.put(vsRecords, { memberId, week, ...points });
}
