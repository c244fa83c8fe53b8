import * as v from 'valibot';
import { defineTable } from '../records/table.ts';
import { StormTypeSchema, TeamSchema } from '../storms/tables.ts';

const MatchTemplateSchema = v.object({
  type: StormTypeSchema,
  team: TeamSchema,
  /** In server time. */
  startTime: v.string(),
  opensSignups: v.boolean(),
  /** The first game week that has not been handled. It keeps a cancelled match from being created again. */
  nextWeek: v.string(),
});
export type MatchTemplate = v.InferOutput<typeof MatchTemplateSchema>;

/** The matches that a Pro alliance gets at each Monday's reset. */
export const matchTemplates = defineTable({
  name: 'matchTemplates',
  schema: MatchTemplateSchema,
  keyFields: ['type', 'team'],
  indexFields: [],
  readers: 'officers',
});
