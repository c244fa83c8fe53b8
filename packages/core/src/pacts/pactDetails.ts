import * as v from 'valibot';
import { AllianceTagSchema, ServerNumberSchema } from '../alliance/profile.ts';
import { createOptionalLineSchema, createTextSchema } from '../text/textSchema.ts';
import { DateSchema } from '../time/calendar.ts';

export const MAX_PACT_COUNT = 200;

export const PactDetailsSchema = v.object({
  tag: AllianceTagSchema,
  name: createOptionalLineSchema(30),
  server: v.nullable(ServerNumberSchema),
  since: DateSchema,
  terms: v.pipe(createTextSchema(500), v.trim()),
  contact: createOptionalLineSchema(60),
});

/** The details as typed: the server is text, which may be empty or start with the game's `#`. */
export const PactFormSchema = v.object({
  ...PactDetailsSchema.entries,
  server: v.pipe(
    v.string(),
    v.trim(),
    v.regex(/^(#?\d+)?$/, 'serverFormat'),
    v.transform((text) => (text === '' ? null : Number(text.replace('#', '')))),
    PactDetailsSchema.entries.server,
  ),
});
