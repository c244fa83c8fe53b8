import * as v from 'valibot';
import { defineCommand } from '../records/command.ts';
import { GoalMetricSchema, goals, GoalTargetSchema } from './tables.ts';

export const setGoal = defineCommand({
  name: 'setGoal',
  input: v.object({ metric: GoalMetricSchema, target: GoalTargetSchema }),
  async execute({ records, actor }, goal) {
    records.put(goals, { memberId: actor.memberId, ...goal });
  },
});

export const removeGoal = defineCommand({
  name: 'removeGoal',
  input: v.object({}),
  async execute({ records, actor }) {
    records.delete(goals, { memberId: actor.memberId });
  },
});
