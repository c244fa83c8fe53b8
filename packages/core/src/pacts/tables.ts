import * as v from 'valibot';
import { defineTable } from '../records/table.ts';

export const PactStatusSchema = v.picklist(['active', 'ended']);

const PactSchema = v.object({
  id: v.string(),
  tag: v.string(),
  name: v.string(),
  /** Null means the alliance's own server. Tags are not unique across servers. */
  server: v.nullable(v.number()),
  since: v.string(),
  status: PactStatusSchema,
  /** The game day on which `status` became `ended`. */
  endedOn: v.nullable(v.string()),
  terms: v.string(),
  contact: v.string(),
});
export type Pact = v.InferOutput<typeof PactSchema>;

export const pacts = defineTable({
  name: 'pacts',
  schema: PactSchema,
  keyFields: ['id'],
  indexFields: [],
  readers: 'alliance',
});
