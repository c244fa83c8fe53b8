import sortBy from 'lodash/sortBy.js';
import * as v from 'valibot';
import { requireOfficer } from '../members/ranks.ts';
import { defineCommand } from '../records/command.ts';
import { IdSchema } from '../records/id.ts';
import { Refusal } from '../records/refusal.ts';
import { stormMatches } from '../storms/tables.ts';
import { MAX_SAVED_PLAN_COUNT, PlanNameSchema, ProposedAssignmentsSchema } from './planInputs.ts';
import { getEditablePlan, replaceAssignments, requireValidAssignments } from './planWrites.ts';
import { suitsFaction } from './strategies.ts';
import { battlePlans, createEmptyPlan, planAssignments, savedPlans } from './tables.ts';

/** Copies the plan of a match, which may be closed, for use in later matches. */
export const savePlan = defineCommand({
  name: 'savePlan',
  input: v.object({ planId: IdSchema, matchId: IdSchema, name: PlanNameSchema }),
  getTypedText: ({ name }) => name,
  async execute({ records, actor, currentTime }, { planId, matchId, name }) {
    requireOfficer(actor);
    const match = await records.getOrThrow(stormMatches, { id: matchId });
    const existingPlans = await records.list(savedPlans);
    if (existingPlans.some(({ id }) => id === planId)) throw new Refusal('alreadyExists');
    if (existingPlans.length >= MAX_SAVED_PLAN_COUNT) {
      throw new Refusal('savedPlansFull', { limit: MAX_SAVED_PLAN_COUNT });
    }
    const assignments = sortBy(await records.listBy(planAssignments, 'matchId', matchId), 'memberId')
      .filter(({ postIds }) => postIds.some((postId) => postId !== null))
      .map(({ memberId, postIds, isJudicator }) => ({ memberId, postIds, isJudicator }));
    if (assignments.length === 0) throw new Refusal('planEmpty');
    const { faction, strategyId, labels } = (await records.get(battlePlans, { matchId })) ?? createEmptyPlan(match);
    records.put(savedPlans, {
      id: planId,
      name,
      stormType: match.type,
      faction,
      strategyId,
      labels,
      assignments,
      briefing: match.briefing,
      savedAt: currentTime,
    });
  },
});

/** `assignments` is the saved plan's, with the replacements that the officer has reviewed. */
export const applySavedPlan = defineCommand({
  name: 'applySavedPlan',
  input: v.object({
    matchId: IdSchema,
    planId: IdSchema,
    assignments: ProposedAssignmentsSchema,
    replacesBriefing: v.boolean(),
  }),
  async execute(context, { matchId, planId, assignments, replacesBriefing }) {
    const { records } = context;
    const { match, plan } = await getEditablePlan(context, matchId);
    const { stormType, faction, strategyId, labels, briefing } = await records.getOrThrow(savedPlans, { id: planId });
    if (stormType !== match.type) throw new Refusal('invalidInput', { field: 'planId', rule: 'map' });
    if (!suitsFaction(faction, plan.faction)) throw new Refusal('factionChanged');
    records.put(battlePlans, { ...plan, strategyId, labels });
    if (replacesBriefing) records.put(stormMatches, { ...match, briefing });
    await replaceAssignments(records, match, assignments);
    await requireValidAssignments(records, match, plan);
  },
});

export const deleteSavedPlan = defineCommand({
  name: 'deleteSavedPlan',
  input: v.object({ planId: IdSchema }),
  async execute({ records, actor }, { planId }) {
    requireOfficer(actor);
    records.delete(savedPlans, { id: planId });
  },
});
