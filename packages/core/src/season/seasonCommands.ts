import * as v from 'valibot';
import { requireOfficer } from '../members/ranks.ts';
import { defineCommand } from '../records/command.ts';
import { IdSchema } from '../records/id.ts';
import { Refusal } from '../records/refusal.ts';
import { DateSchema, getWeekStart } from '../time/calendar.ts';
import { SeasonSchema, seasonStarts, territoryTargets } from './tables.ts';
import { MAX_TARGET_COUNT, READINESS_CHECKS, TargetDetailsSchema } from './territory.ts';

/** A season starts on a Monday, so any date of week 1 gives the same result. Null clears the date. */
export const setSeasonStart = defineCommand({
  name: 'setSeasonStart',
  input: v.object({ season: SeasonSchema, startDate: v.nullable(DateSchema) }),
  async execute({ records, actor }, { season, startDate }) {
    requireOfficer(actor);
    if (startDate === null) records.delete(seasonStarts, { season });
    else records.put(seasonStarts, { season, startDate: getWeekStart(startDate) });
  },
});

const TargetInputSchema = v.object({ targetId: IdSchema, details: TargetDetailsSchema });

function getTypedText({ details }: v.InferOutput<typeof TargetInputSchema>): string {
  return `${details.name}\n${details.notes}`.trim();
}

export const createTerritoryTarget = defineCommand({
  name: 'createTerritoryTarget',
  input: TargetInputSchema,
  getTypedText,
  async execute({ records, actor, currentTime }, { targetId, details }) {
    requireOfficer(actor);
    const targets = await records.list(territoryTargets);
    if (targets.some(({ id }) => id === targetId)) throw new Refusal('alreadyExists');
    if (targets.length >= MAX_TARGET_COUNT) throw new Refusal('tooManyTargets', { limit: MAX_TARGET_COUNT });
    records.put(territoryTargets, { id: targetId, ...details, completedChecks: [], createdAt: currentTime });
  },
});

export const updateTerritoryTarget = defineCommand({
  name: 'updateTerritoryTarget',
  input: TargetInputSchema,
  getTypedText,
  async execute({ records, actor }, { targetId, details }) {
    requireOfficer(actor);
    records.put(territoryTargets, { ...(await records.getOrThrow(territoryTargets, { id: targetId })), ...details });
  },
});

/** Carries one check instead of the list, so that two officers' concurrent changes both apply. */
export const setReadinessCheck = defineCommand({
  name: 'setReadinessCheck',
  input: v.object({ targetId: IdSchema, check: v.picklist(READINESS_CHECKS), isDone: v.boolean() }),
  async execute({ records, actor }, { targetId, check, isDone }) {
    requireOfficer(actor);
    const target = await records.getOrThrow(territoryTargets, { id: targetId });
    const otherChecks = target.completedChecks.filter((completedCheck) => completedCheck !== check);
    records.put(territoryTargets, { ...target, completedChecks: isDone ? [...otherChecks, check] : otherChecks });
  },
});

export const deleteTerritoryTarget = defineCommand({
  name: 'deleteTerritoryTarget',
  input: v.object({ targetId: IdSchema }),
  async execute({ records, actor }, { targetId }) {
    requireOfficer(actor);
    records.delete(territoryTargets, { id: targetId });
  },
});
