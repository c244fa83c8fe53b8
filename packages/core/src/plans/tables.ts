import * as v from 'valibot';
import { STORM_TYPES } from '../game/storms.ts';
import { defineTable } from '../records/table.ts';
import { BUILDING_IDS, FACTIONS } from './maps.ts';
import { STRATEGY_IDS } from './strategies.ts';

export const FactionSchema = v.picklist(FACTIONS);
export const StrategyIdSchema = v.picklist(STRATEGY_IDS);
export const BuildingIdSchema = v.picklist(BUILDING_IDS);
export const PostIdSchema = v.picklist([...BUILDING_IDS, 'roaming']);

const PLAN_SETTING_ENTRIES = {
  /** Null in Desert Storm, and in Canyon Storm until matchmaking has decided. */
  faction: v.nullable(FactionSchema),
  strategyId: v.nullable(StrategyIdSchema),
  /** The buildings that officers have renamed. */
  labels: v.record(BuildingIdSchema, v.string()),
};

const BattlePlanSchema = v.object({ matchId: v.string(), ...PLAN_SETTING_ENTRIES, week: v.string() });
export type BattlePlan = v.InferOutput<typeof BattlePlanSchema>;
export type BuildingLabels = BattlePlan['labels'];

/** A match has no record here until its first setting is saved. */
export const battlePlans = defineTable({
  name: 'battlePlans',
  schema: BattlePlanSchema,
  keyFields: ['matchId'],
  indexFields: ['matchId'],
  readers: 'alliance',
  historyField: 'week',
});

export const AssignmentSchema = v.object({
  memberId: v.string(),
  /** One entry for each stage. Null means unassigned. */
  postIds: v.array(v.nullable(PostIdSchema)),
  isJudicator: v.boolean(),
});
export type Assignment = v.InferOutput<typeof AssignmentSchema>;

const PlanAssignmentSchema = v.object({
  matchId: v.string(),
  ...AssignmentSchema.entries,
  /** The substitute who covers this starter. */
  substituteId: v.nullable(v.string()),
  week: v.string(),
});
export type PlanAssignment = v.InferOutput<typeof PlanAssignmentSchema>;

/** Only a starter of the match has a record. */
export const planAssignments = defineTable({
  name: 'planAssignments',
  schema: PlanAssignmentSchema,
  keyFields: ['matchId', 'memberId'],
  indexFields: ['matchId'],
  readers: 'alliance',
  historyField: 'week',
});

const SavedPlanSchema = v.object({
  id: v.string(),
  name: v.string(),
  stormType: v.picklist(STORM_TYPES),
  ...PLAN_SETTING_ENTRIES,
  assignments: v.array(AssignmentSchema),
  briefing: v.string(),
  savedAt: v.string(),
});
export type SavedPlan = v.InferOutput<typeof SavedPlanSchema>;

/** A copy of a match's plan that does not depend on the match. */
export const savedPlans = defineTable({
  name: 'savedPlans',
  schema: SavedPlanSchema,
  keyFields: ['id'],
  indexFields: ['stormType'],
  readers: 'officers',
});

export function createEmptyPlan(match: { id: string; week: string }): BattlePlan {
  return { matchId: match.id, faction: null, strategyId: null, labels: {}, week: match.week };
}
