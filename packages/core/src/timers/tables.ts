import * as v from 'valibot';
import { ARMS_RACE_THEMES } from '../game/armsRace.ts';
import { defineTable } from '../records/table.ts';

export const ArmsRaceThemeSchema = v.picklist(ARMS_RACE_THEMES);

/** The cells in which an alliance's Arms Race differs from `DEFAULT_THEME_TABLE`. */
export const themeCorrections = defineTable({
  name: 'themeCorrections',
  schema: v.object({ weekdayIndex: v.number(), phaseIndex: v.number(), theme: ArmsRaceThemeSchema }),
  keyFields: ['weekdayIndex', 'phaseIndex'],
  indexFields: [],
  readers: 'alliance',
});

const PhaseAlertSchema = v.object({
  memberId: v.string(),
  /** Phases that have an alert every day. */
  phaseIndexes: v.array(v.number()),
  /** Themes that have an alert in whichever phase they run. */
  themes: v.array(ArmsRaceThemeSchema),
  leadMinutes: v.number(),
});
export type PhaseAlert = v.InferOutput<typeof PhaseAlertSchema>;

export const phaseAlerts = defineTable({
  name: 'phaseAlerts',
  schema: PhaseAlertSchema,
  keyFields: ['memberId'],
  indexFields: [],
  readers: 'owner',
});

export function createDefaultPhaseAlert(memberId: string): PhaseAlert {
  return { memberId, phaseIndexes: [], themes: [], leadMinutes: 0 };
}
