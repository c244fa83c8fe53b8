import keyBy from 'lodash/keyBy.js';
import { getFromHash } from '../kudos/fromHash.ts';
import { kudosSenders, pendingKudos, receivedKudos, type Kudos } from '../kudos/tables.ts';
import type { RecordStore } from '../records/recordStore.ts';

async function listSentKudosIds(records: RecordStore, userId: string): Promise<string[]> {
  const senders = await records.list(kudosSenders);
  const weeks = new Set(senders.map(({ week }) => week));
  const ownHashes = new Set([...weeks].map((week) => getFromHash(userId, week)));
  return senders.filter(({ fromHash }) => ownHashes.has(fromHash)).map(({ kudosId }) => kudosId);
}

/** Returns the kudos that `userId` sent, delivered or not. Those whose receiver was deleted no longer exist. */
export async function listSentKudos(records: RecordStore, userId: string): Promise<Kudos[]> {
  const kudosById = keyBy([...(await records.list(pendingKudos)), ...(await records.list(receivedKudos))], 'id');
  return (await listSentKudosIds(records, userId)).flatMap((kudosId) => kudosById[kudosId] ?? []);
}

/** Published `kudosCounts` stay, because a change would show the whole alliance whom the user thanked. */
export async function deleteSentKudos(records: RecordStore, userId: string): Promise<void> {
  for (const kudos of await listSentKudos(records, userId)) {
    records.delete(pendingKudos, kudos);
    records.delete(receivedKudos, kudos);
  }
  for (const kudosId of await listSentKudosIds(records, userId)) records.delete(kudosSenders, { kudosId });
}
