import * as v from 'valibot';
import { defineTable } from '../records/table.ts';

/** A category is on unless the member has a record for it. It is a string, so an older app can read a newer one. */
export const mutedCategories = defineTable({
  name: 'mutedCategories',
  schema: v.object({ memberId: v.string(), category: v.string() }),
  keyFields: ['memberId', 'category'],
  indexFields: ['memberId', 'category'],
  readers: 'owner',
});
