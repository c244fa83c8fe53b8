import * as v from 'valibot';
import { accountLinks, allianceProfiles } from '../alliance/tables.ts';
import { getActiveMember } from '../members/memberQueries.ts';
import { defineCommand } from '../records/command.ts';
import { IdSchema } from '../records/id.ts';
import { Refusal } from '../records/refusal.ts';
import { getZonedWeek } from '../time/timeZone.ts';
import { getFromHash } from './fromHash.ts';
import { KudosReasonSchema, MAX_WEEKLY_KUDOS_COUNT } from './limits.ts';
import { kudosSenders, pendingKudos } from './tables.ts';

/** Writes nothing that a phone can read. `releaseKudos` delivers it later, apart from the sender's other writes. */
export const sendKudos = defineCommand({
  name: 'sendKudos',
  mode: 'queued',
  isAnonymous: true,
  input: v.object({ kudosId: IdSchema, memberId: IdSchema, reason: KudosReasonSchema }),
  getTypedText: ({ reason }) => reason,
  async execute({ records, actor, currentTime }, { kudosId, memberId, reason }) {
    if (memberId === actor.memberId) throw new Refusal('kudosToSelf');
    await getActiveMember(records, memberId);
    if (await records.get(kudosSenders, { kudosId })) throw new Refusal('alreadyExists');
    const [link] = await records.listBy(accountLinks, 'memberId', actor.memberId);
    if (!link) throw new Refusal('notMember');

    const { timeZone } = await records.getOrThrow(allianceProfiles, {});
    const week = getZonedWeek(currentTime, timeZone);
    const fromHash = getFromHash(link.userId, week);
    const sentKudos = await records.listBy(kudosSenders, 'fromHash', fromHash);
    if (sentKudos.length >= MAX_WEEKLY_KUDOS_COUNT) throw new Refusal('kudosLimit', { limit: MAX_WEEKLY_KUDOS_COUNT });
    records.put(kudosSenders, { kudosId, week, fromHash });
    records.put(pendingKudos, { id: kudosId, memberId, reason, week, isDelivered: false });
  },
});
