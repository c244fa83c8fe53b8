import * as v from 'valibot';
import { requirePro } from '../alliance/profile.ts';
import { allianceProfiles } from '../alliance/tables.ts';
import { requireOfficer } from '../members/ranks.ts';
import { defineCommand } from '../records/command.ts';
import { StormTypeSchema, TeamSchema } from '../storms/tables.ts';
import { addWeeks, TimeOfDaySchema } from '../time/calendar.ts';
import { getGameWeek } from '../time/gameTime.ts';
import { matchTemplates } from './tables.ts';

/** A `startTime` of null removes the template. A new one takes effect at the next Monday's reset. */
export const setMatchTemplate = defineCommand({
  name: 'setMatchTemplate',
  input: v.object({
    type: StormTypeSchema,
    team: TeamSchema,
    startTime: v.nullable(TimeOfDaySchema),
    opensSignups: v.boolean(),
  }),
  async execute({ records, actor, currentTime }, { startTime, opensSignups, ...key }) {
    requireOfficer(actor);
    if (startTime === null) {
      records.delete(matchTemplates, key);
      return;
    }
    const profile = await records.getOrThrow(allianceProfiles, {});
    requirePro(profile, currentTime);
    const previousTemplate = await records.get(matchTemplates, key);
    const nextWeek = previousTemplate?.nextWeek ?? addWeeks(getGameWeek(currentTime, profile.resetTime), 1);
    records.put(matchTemplates, { ...key, startTime, opensSignups, nextWeek });
  },
});
