import * as v from 'valibot';
import { defineCommand } from '../records/command.ts';
import { Refusal } from '../records/refusal.ts';
import { addDays, DateSchema } from '../time/calendar.ts';
import { MAX_ACTIVE_MEMBER_COUNT } from './membership.ts';
import { POWER_BASES, PowerEntrySchema, putPower } from './power.ts';
import { requireSelfOrOfficer } from './ranks.ts';

export const setPower = defineCommand({
  name: 'setPower',
  input: v.object({
    date: DateSchema,
    entries: v.pipe(
      v.array(PowerEntrySchema),
      v.minLength(1),
      v.maxLength(MAX_ACTIVE_MEMBER_COUNT * POWER_BASES.length),
    ),
  }),
  async execute({ records, actor, currentTime }, { date, entries }) {
    // A future reading would hide every later one. No timezone is more than one date ahead of UTC.
    if (date > addDays(currentTime.slice(0, 10), 1)) throw new Refusal('futureDate');
    for (const entry of entries) {
      requireSelfOrOfficer(actor, entry.memberId);
      await putPower(records, date, entry);
    }
  },
});
