import omit from 'lodash/omit.js';
import * as v from 'valibot';
import { defineCommand } from '../records/command.ts';
import { IdSchema } from '../records/id.ts';
import { Refusal } from '../records/refusal.ts';
import { findBuilding } from './maps.ts';
import { LabelSchema, ProposedAssignmentsSchema } from './planInputs.ts';
import {
  getEditablePlan,
  getStarterAssignment,
  putPost,
  removePairing,
  replaceAssignments,
  requireRosterRole,
  requireValidAssignments,
} from './planWrites.ts';
import { listStrategyIds } from './strategies.ts';
import {
  battlePlans,
  BuildingIdSchema,
  FactionSchema,
  planAssignments,
  PostIdSchema,
  StrategyIdSchema,
} from './tables.ts';

const PostChangeSchema = v.object({
  matchId: IdSchema,
  memberId: IdSchema,
  stageIndex: v.pipe(v.number(), v.integer(), v.minValue(0)),
  postId: PostIdSchema,
});

export const assignPost = defineCommand({
  name: 'assignPost',
  input: PostChangeSchema,
  async execute(context, { matchId, memberId, ...post }) {
    const { records } = context;
    const { match, plan } = await getEditablePlan(context, matchId);
    await putPost(records, match, await getStarterAssignment(records, match, memberId), post);
    await requireValidAssignments(records, match, plan);
  },
});

/** Has no effect when the member is no longer at `postId`, so it cannot undo another officer's move. */
export const unassignPost = defineCommand({
  name: 'unassignPost',
  input: PostChangeSchema,
  async execute(context, { matchId, memberId, stageIndex, postId }) {
    const { match } = await getEditablePlan(context, matchId);
    const assignment = await context.records.get(planAssignments, { matchId, memberId });
    if (assignment?.postIds[stageIndex] !== postId) return;
    await putPost(context.records, match, assignment, { stageIndex, postId: null });
  },
});

export const setBuildingLabel = defineCommand({
  name: 'setBuildingLabel',
  input: v.object({ matchId: IdSchema, buildingId: BuildingIdSchema, label: LabelSchema }),
  getTypedText: ({ label }) => label,
  async execute(context, { matchId, buildingId, label }) {
    const { match, plan } = await getEditablePlan(context, matchId);
    if (!findBuilding(match.type, buildingId)) throw new Refusal('invalidInput', { field: 'buildingId', rule: 'map' });
    const labels = label === '' ? omit(plan.labels, buildingId) : { ...plan.labels, [buildingId]: label };
    context.records.put(battlePlans, { ...plan, labels });
  },
});

/** A plan that was made for a known faction is cleared. One that was made before the faction was known stays. */
export const setFaction = defineCommand({
  name: 'setFaction',
  input: v.object({ matchId: IdSchema, faction: v.nullable(FactionSchema) }),
  async execute(context, { matchId, faction }) {
    const { records } = context;
    const { match, plan } = await getEditablePlan(context, matchId);
    if (match.type !== 'canyon') throw new Refusal('invalidInput', { field: 'faction', rule: 'map' });
    if (faction === plan.faction) return;
    const keepsPlan = plan.faction === null;
    records.put(battlePlans, { ...plan, faction, strategyId: keepsPlan ? plan.strategyId : null });
    if (!keepsPlan) await replaceAssignments(records, match, []);
  },
});

export const setJudicator = defineCommand({
  name: 'setJudicator',
  input: v.object({ matchId: IdSchema, memberId: IdSchema, isJudicator: v.boolean() }),
  async execute(context, { matchId, memberId, isJudicator }) {
    const { records } = context;
    const { match, plan } = await getEditablePlan(context, matchId);
    records.put(planAssignments, { ...(await getStarterAssignment(records, match, memberId)), isJudicator });
    await requireValidAssignments(records, match, plan);
  },
});

/** A substitute covers one starter at most. A `starterId` of null ends the pairing. */
export const pairSubstitute = defineCommand({
  name: 'pairSubstitute',
  input: v.object({ matchId: IdSchema, substituteId: IdSchema, starterId: v.nullable(IdSchema) }),
  async execute(context, { matchId, substituteId, starterId }) {
    const { records } = context;
    const { match } = await getEditablePlan(context, matchId);
    await removePairing(records, matchId, substituteId);
    if (starterId === null) return;
    await requireRosterRole(records, match, substituteId, 'sub');
    records.put(planAssignments, { ...(await getStarterAssignment(records, match, starterId)), substituteId });
  },
});

/** Replaces every post with a reviewed proposal. */
export const applyStrategy = defineCommand({
  name: 'applyStrategy',
  input: v.object({ matchId: IdSchema, strategyId: StrategyIdSchema, assignments: ProposedAssignmentsSchema }),
  async execute(context, { matchId, strategyId, assignments }) {
    const { records } = context;
    const { match, plan } = await getEditablePlan(context, matchId);
    if (!listStrategyIds(match.type, plan.faction).includes(strategyId)) throw new Refusal('factionChanged');
    records.put(battlePlans, { ...plan, strategyId });
    await replaceAssignments(records, match, assignments);
    await requireValidAssignments(records, match, plan);
  },
});

export const clearAssignments = defineCommand({
  name: 'clearAssignments',
  input: v.object({ matchId: IdSchema }),
  async execute(context, { matchId }) {
    const { match, plan } = await getEditablePlan(context, matchId);
    context.records.put(battlePlans, { ...plan, strategyId: null });
    await replaceAssignments(context.records, match, []);
  },
});
