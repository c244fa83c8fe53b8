import * as v from 'valibot';
import { requireLeader } from '../members/ranks.ts';
import { defineCommand } from '../records/command.ts';
import { rescheduleUpcomingTrains } from '../train/trainWrites.ts';
import { AllianceDetailsSchema } from './profile.ts';
import { allianceProfiles } from './tables.ts';

export const updateAlliance = defineCommand({
  name: 'updateAlliance',
  mode: 'online',
  input: v.object({ ...AllianceDetailsSchema.entries, isCanyonEnabled: v.boolean() }),
  async execute(context, input) {
    const { records, actor } = context;
    requireLeader(actor);
    records.put(allianceProfiles, { ...(await records.getOrThrow(allianceProfiles, {})), ...input });
    await rescheduleUpcomingTrains(context);
  },
});
