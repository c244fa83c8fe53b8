import range from 'lodash/range.js';
import type { RecordView } from '../records/recordStore.ts';
import { addDays } from '../time/calendar.ts';
import { getGameDay } from '../time/gameTime.ts';
import type { Timestamp } from '../time/timestamp.ts';
import { getResetTime } from '../timers/armsRace.ts';
import { getGameDayPeriod, getVsDay, type GameDayPeriod } from '../timers/vsDay.ts';
import { getShieldStatus } from './shield.ts';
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
