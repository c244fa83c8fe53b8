import { accountLinks, allianceProfiles, joinRequests } from '../alliance/tables.ts';
import { members } from '../members/tables.ts';
import type { RecordStore } from '../records/recordStore.ts';
import type { StoredRecord } from '../records/table.ts';
import { listOwnMembers } from './formerLinks.ts';
import { listOwnedRecords, PERSONAL_DATA_RULES } from './rules.ts';
import type { AllianceExport } from './schemas.ts';
import { listSentKudos } from './sentKudos.ts';

/** Returns what one alliance stores about `userId`. */
export async function exportAllianceData(records: RecordStore, userId: string): Promise<AllianceExport> {
  const { name, tag, server } = await records.getOrThrow(allianceProfiles, {});
  const link = await records.get(accountLinks, { userId });
  const ownMembers = await listOwnMembers(records, userId);

  const recordsByTable: Record<string, StoredRecord[]> = {
    joinRequests: link?.joinRequestId ? [await records.getOrThrow(joinRequests, { id: link.joinRequestId })] : [],
    members: ownMembers,
  };
  for (const rule of PERSONAL_DATA_RULES.filter(({ treatment }) => treatment !== 'deleteOnly')) {
    const ownedRecords: StoredRecord[] = [];
    for (const { id } of ownMembers) ownedRecords.push(...(await listOwnedRecords(records, rule, id)));
    recordsByTable[rule.table.name] = ownedRecords;
  }

  const namesById = new Map((await records.list(members)).map((member) => [member.id, member.name]));
  const sentKudos = (await listSentKudos(records, userId)).map(({ week, memberId, reason }) => ({
    week,
    receiverName: namesById.get(memberId) ?? '',
    reason,
  }));
  return { name, tag, server, sentKudos, records: recordsByTable };
}
