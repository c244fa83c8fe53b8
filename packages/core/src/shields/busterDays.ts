import range from 'lodash/range.js';
import type { RecordView } from '../records/recordStore.ts';
import { addDays } from '../time/calendar.ts';
import { getGameDay } from '../time/gameTime.ts';
import { addMinutes, MINUTES_PER_DAY, type Timestamp } from '../time/timestamp.ts';
import { getResetTime } from '../timers/armsRace.ts';
import { getGameDayPeriod, getVsDay, type GameDayPeriod } from '../timers/vsDay.ts';
import { getShieldStatus, isShieldRunning } from './shield.ts';
import { busterDayMarks } from './tables.ts';

/** The number of game days that can be marked, starting with the current one. */
export const MARKABLE_DAY_COUNT = 14;

export interface MarkableDay extends GameDayPeriod {
  readonly isMarked: boolean;
}

/** How far the logged shield reaches into what is left of a buster day. */
export type BusterCoverage = 'full' | 'partial' | 'none';

export interface BusterDay extends GameDayPeriod {
  readonly hasStarted: boolean;
  readonly coverage: BusterCoverage;
}

export interface BusterWarning {
  readonly busterDay: BusterDay;
  /** `shieldEndsEarly` is the stronger warning: the running shield drops before the day ends. */
  readonly kind: 'covered' | 'shieldEndsEarly' | 'noShield';
  /** The day is not covered, and is running or starts within 24 hours. */
  readonly isUrgent: boolean;
}

export function listMarkableDays(view: RecordView, memberId: string, currentTime: Timestamp): MarkableDay[] {
  const resetTime = getResetTime(view);
  const currentGameDay = getGameDay(currentTime, resetTime);
  return range(MARKABLE_DAY_COUNT).map((offset) => {
    const gameDay = addDays(currentGameDay, offset);
    const mark = view.get(busterDayMarks, { memberId, gameDay });
    const isMarked = mark?.isMarked ?? getVsDay(gameDay).theme === 'enemyBuster';
    return { ...getGameDayPeriod(gameDay, resetTime), isMarked };
  });
}

/** Returns the member's running and coming buster days, in order. */
export function listBusterDays(view: RecordView, memberId: string, currentTime: Timestamp): BusterDay[] {
  const status = getShieldStatus(view, memberId, currentTime);

  function getCoverage({ startsAt, endsAt }: GameDayPeriod): BusterCoverage {
    if (!status || status.state === 'expired' || status.endsAt <= startsAt) return 'none';
    return status.endsAt < endsAt ? 'partial' : 'full';
  }

  return listMarkableDays(view, memberId, currentTime)
    .filter((day) => day.isMarked)
    .map(({ gameDay, startsAt, endsAt }) => ({
      gameDay,
      startsAt,
      endsAt,
      hasStarted: startsAt <= currentTime,
      coverage: getCoverage({ gameDay, startsAt, endsAt }),
    }));
}

/** Returns the warning for the member's next buster day, or undefined when no day is marked. */
export function getBusterWarning(
  view: RecordView,
  memberId: string,
  currentTime: Timestamp,
): BusterWarning | undefined {
  const [busterDay] = listBusterDays(view, memberId, currentTime);
  if (!busterDay) return undefined;
  if (busterDay.coverage === 'full') return { busterDay, kind: 'covered', isUrgent: false };
  const isShielded = isShieldRunning(getShieldStatus(view, memberId, currentTime));
  const isUrgent = busterDay.startsAt <= addMinutes(currentTime, MINUTES_PER_DAY);
  return { busterDay, kind: isShielded ? 'shieldEndsEarly' : 'noShield', isUrgent };
}
