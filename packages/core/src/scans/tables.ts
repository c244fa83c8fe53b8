import * as v from 'valibot';
import { defineTable } from '../records/table.ts';

/** The member that an officer chose for `scannedName`. The next scan matches that reading without asking. */
export const scanCorrections = defineTable({
  name: 'scanCorrections',
  schema: v.object({ scannedName: v.string(), memberId: v.string(), correctedAt: v.string() }),
  keyFields: ['scannedName'],
  indexFields: ['memberId'],
  readers: 'server',
});
