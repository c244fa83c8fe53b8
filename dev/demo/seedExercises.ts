import { randomUUID } from 'node:crypto';
import { exercises, type Exercise } from '@alliance/core/exercises/tables';
import { members } from '@alliance/core/members/tables';
import { scores } from '@alliance/core/scores/tables';
import { addDays } from '@alliance/core/time/calendar';
import { DEFAULT_RESET_TIME, getGameDay } from '@alliance/core/time/gameTime';
import sortBy from 'lodash/sortBy.js';
import type { DemoContext } from './demoContext.ts';

/** The game shows damage with two decimals of a G. */
const DAMAGE_PRECISION = 10_000_000;
const NOTES = 'Full donation bonus. R4s led every rally; start at 20:00 server time again.';

/** The boss changes as the server ages, so the history moves through the three kinds. */
function getBoss(weekIndex: number): Pick<Exercise, 'kind' | 'tier'> {
  if (weekIndex < 4) return { kind: 'marshal', tier: weekIndex < 2 ? 11 : 12 };
  if (weekIndex < 10) return { kind: 'sandworm', tier: weekIndex < 7 ? 60 : 70 };
  return { kind: 'plague', tier: weekIndex < 11 ? 3 : 4 };
}

export async function seedExercises({
  records,
  random,
  currentTime,
  currentWeek,
  pastWeeks,
}: DemoContext): Promise<void> {
  const allMembers = sortBy(await records.list(members), 'name');
  const gameDay = getGameDay(currentTime, DEFAULT_RESET_TIME);
  for (const [weekIndex, week] of [...pastWeeks, currentWeek].entries()) {
    for (const dayIndex of [1, 5]) {
      const date = addDays(week, dayIndex);
      if (date >= gameDay) return;
      const exercise = { id: randomUUID(), ...getBoss(weekIndex), date, week, notes: dayIndex === 5 ? NOTES : '' };
      records.put(exercises, exercise);
      for (const { id, heroPower, hasAccount, tenures } of allMembers) {
        const isMember = tenures.some(({ joinedAt, leftAt }) => joinedAt < date && (leftAt === null || leftAt > date));
        if (!isMember || !random.getBoolean(hasAccount ? 0.92 : 0.72)) continue;
        const damage = (heroPower ?? 6e7) * (70 + weekIndex * 3) * (0.7 + random.getFraction() * 0.6);
        const value = Math.round(damage / DAMAGE_PRECISION) * DAMAGE_PRECISION;
        records.put(scores, { eventId: exercise.id, memberId: id, category: 'damage', value, source: 'manual', week });
      }
    }
  }
}
