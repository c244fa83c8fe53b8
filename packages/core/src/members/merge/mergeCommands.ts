import * as v from 'valibot';
import { defineCommand } from '../../records/command.ts';
import { IdSchema } from '../../records/id.ts';
import { Refusal } from '../../records/refusal.ts';
import { memberMerges } from '../tables.ts';
import { putMergedMember } from './mergeWrites.ts';
import { MergePairSchema } from './schemas.ts';

export const mergeMembers = defineCommand({
  name: 'mergeMembers',
  mode: 'online',
  input: v.object({ mergeId: IdSchema, ...MergePairSchema.entries }),
  async execute(context, { mergeId, ...pair }) {
    const { records, currentTime } = context;
    const { member, conflicts } = await putMergedMember(context, pair);
    if (conflicts.length === 0) return;
    if (await records.get(memberMerges, { id: mergeId })) throw new Refusal('alreadyExists');
    records.put(memberMerges, { id: mergeId, memberId: member.id, mergedAt: currentTime, conflicts });
  },
});
