import * as v from 'valibot';
import { allianceProfiles } from '../alliance/tables.ts';
import { defineCommand } from '../records/command.ts';
import { getZonedWeek } from '../time/timeZone.ts';
import { deleteGoals } from './deleteGoals.ts';
import { GoalMetricSchema, goals, GoalTargetSchema } from './tables.ts';

/** Applies from the current week on. Past weeks keep their goal. */
export const setGoal = defineCommand({
  name: 'setGoal',
  input: v.object({ metric: GoalMetricSchema, target: GoalTargetSchema }),
  async execute({ records, actor, currentTime }, goal) {
    const { timeZone } = await records.getOrThrow(allianceProfiles, {});
    records.put(goals, { memberId: actor.memberId, startWeek: getZonedWeek(currentTime, timeZone), ...goal });
  },
});

export const removeGoal = defineCommand({
  name: 'removeGoal',
  input: v.object({}),
  async execute({ records, actor }) {
    await deleteGoals(records, actor.memberId);
  },
});
