import * as v from 'valibot';
import { allianceProfiles } from '../alliance/tables.ts';
import { PHASE_COUNT } from '../game/armsRace.ts';
import { requireOfficer } from '../members/ranks.ts';
import { defineCommand, type CommandContext } from '../records/command.ts';
import { TimeOfDaySchema } from '../time/calendar.ts';
import { getDefaultTheme } from './armsRace.ts';
import {
  ArmsRaceThemeSchema,
  createDefaultPhaseAlert,
  phaseAlerts,
  themeCorrections,
  type PhaseAlert,
} from './tables.ts';

const MAX_PHASE_LEAD_MINUTES = 60;

const PhaseIndexSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(PHASE_COUNT - 1));
const WeekdayIndexSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(6));

export const setResetTime = defineCommand({
  name: 'setResetTime',
  mode: 'online',
  input: v.object({ resetTime: TimeOfDaySchema }),
  async execute({ records, actor }, { resetTime }) {
    requireOfficer(actor);
    records.put(allianceProfiles, { ...(await records.getOrThrow(allianceProfiles, {})), resetTime });
  },
});

export const setPhaseTheme = defineCommand({
  name: 'setPhaseTheme',
  input: v.object({ weekdayIndex: WeekdayIndexSchema, phaseIndex: PhaseIndexSchema, theme: ArmsRaceThemeSchema }),
  async execute({ records, actor }, correction) {
    requireOfficer(actor);
    if (correction.theme === getDefaultTheme(correction)) records.delete(themeCorrections, correction);
    else records.put(themeCorrections, correction);
  },
});

export const restoreDefaultThemes = defineCommand({
  name: 'restoreDefaultThemes',
  input: v.object({}),
  async execute({ records, actor }) {
    requireOfficer(actor);
    for (const correction of await records.list(themeCorrections)) records.delete(themeCorrections, correction);
  },
});

async function getOwnPhaseAlert({ records, actor: { memberId } }: CommandContext): Promise<PhaseAlert> {
  return (await records.get(phaseAlerts, { memberId })) ?? createDefaultPhaseAlert(memberId);
}

function setIncluded<TValue>(values: readonly TValue[], value: TValue, isIncluded: boolean): TValue[] {
  const otherValues = values.filter((candidate) => candidate !== value);
  return isIncluded ? [...otherValues, value] : otherValues;
}

export const setPhaseAlert = defineCommand({
  name: 'setPhaseAlert',
  input: v.object({ phaseIndex: PhaseIndexSchema, isEnabled: v.boolean() }),
  async execute(context, { phaseIndex, isEnabled }) {
    const phaseAlert = await getOwnPhaseAlert(context);
    const phaseIndexes = setIncluded(phaseAlert.phaseIndexes, phaseIndex, isEnabled);
    context.records.put(phaseAlerts, { ...phaseAlert, phaseIndexes });
  },
});

export const setThemeAlert = defineCommand({
  name: 'setThemeAlert',
  input: v.object({ theme: ArmsRaceThemeSchema, isEnabled: v.boolean() }),
  async execute(context, { theme, isEnabled }) {
    const phaseAlert = await getOwnPhaseAlert(context);
    context.records.put(phaseAlerts, { ...phaseAlert, themes: setIncluded(phaseAlert.themes, theme, isEnabled) });
  },
});

export const setPhaseAlertLead = defineCommand({
  name: 'setPhaseAlertLead',
  input: v.object({ leadMinutes: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_PHASE_LEAD_MINUTES)) }),
  async execute(context, { leadMinutes }) {
    context.records.put(phaseAlerts, { ...(await getOwnPhaseAlert(context)), leadMinutes });
  },
});
