import * as v from 'valibot';
import { defineTable } from '../records/table.ts';

/** The ended `accountLinks`, through which export and deletion reach an alliance that the user has left. */
export const formerLinks = defineTable({
  name: 'formerLinks',
  schema: v.object({
    userId: v.string(),
    memberId: v.string(),
    /** False when an officer unlinked the account, or when another account has held the entry since. */
    isOwnEntry: v.boolean(),
  }),
  keyFields: ['userId', 'memberId'],
  indexFields: ['userId', 'memberId'],
  readers: 'server',
});
