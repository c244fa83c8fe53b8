import * as v from 'valibot';
import { requireOfficer } from '../members/ranks.ts';
import { AmountSchema } from '../numbers/parseAmount.ts';
import { defineCommand } from '../records/command.ts';
import { DonationEntrySchema, putDonations, putVsPoints, VsEntrySchema, WeekSchema } from './contributionWrites.ts';
import { RecordMetricSchema, minimums } from './tables.ts';

/** Every cell of a VS week for a full roster and the week's leavers. */
const MAX_ENTRY_COUNT = 1400;

/** `entries` holds changed cells only, so that two officers can record the same week at once. */
export const setDonations = defineCommand({
  name: 'setDonations',
  input: v.object({
    week: WeekSchema,
    entries: v.pipe(v.array(DonationEntrySchema), v.minLength(1), v.maxLength(MAX_ENTRY_COUNT)),
  }),
  async execute(context, { week, entries }) {
    requireOfficer(context.actor);
    await putDonations(context, week, entries);
  },
});

/** `entries` holds changed cells only, so that two officers can record the same week at once. */
export const setVsPoints = defineCommand({
  name: 'setVsPoints',
  input: v.object({
    week: WeekSchema,
    entries: v.pipe(v.array(VsEntrySchema), v.minLength(1), v.maxLength(MAX_ENTRY_COUNT)),
  }),
  async execute(context, { week, entries }) {
    requireOfficer(context.actor);
    await putVsPoints(context, week, entries);
  },
});

export const setMinimum = defineCommand({
  name: 'setMinimum',
  input: v.object({ metric: RecordMetricSchema, week: WeekSchema, value: v.nullable(AmountSchema) }),
  async execute({ records, actor }, minimum) {
    requireOfficer(actor);
    records.put(minimums, minimum);
  },
});
