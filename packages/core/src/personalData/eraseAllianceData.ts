import { removeJoinRequest } from '../alliance/allianceWrites.ts';
import { accountLinks } from '../alliance/tables.ts';
import { endMembership } from '../members/membership.ts';
import { memberChanges, members, type Member } from '../members/tables.ts';
import type { WriteContext } from '../records/command.ts';
import type { RecordStore } from '../records/recordStore.ts';
import { withdrawOpenVotes } from '../train/withdrawOpenVotes.ts';
import { listOwnMembers } from './formerLinks.ts';
import { createRedactor, redactTextFields, type Redact } from './redactNames.ts';
import { listOwnedRecords, PERSONAL_DATA_RULES } from './rules.ts';
import { deleteSentKudos } from './sentKudos.ts';
import { formerLinks } from './tables.ts';

const ERASED_MEMBER_NAME = 'Former member';

/**
 * Removes `userId` from the records of one alliance, or throws the `lastLeader` refusal.
 * Returns the function that removes the user's names from text outside the record store, or null when the user had no
 * roster entry.
 */
export async function eraseAllianceData(context: WriteContext, userId: string): Promise<Redact | null> {
  const { records } = context;
  const ownMembers = await listOwnMembers(records, userId);
  const erasedNames: string[] = [];
  for (const member of ownMembers) {
    erasedNames.push(...(await listNames(records, member)));
    await eraseMember(context, member);
  }
  await deleteSentKudos(records, userId);

  const link = await records.get(accountLinks, { userId });
  if (link?.joinRequestId) await removeJoinRequest(records, link.joinRequestId);
  for (const formerLink of await records.listBy(formerLinks, 'userId', userId)) records.delete(formerLinks, formerLink);

  if (ownMembers.length === 0) return null;
  const keptNames = (await records.list(members)).map(({ name }) => name);
  const redact = createRedactor(erasedNames, keptNames);
  await redactTextFields(records, redact);
  return redact;
}

/** The name history also holds the former names that are no longer among the aliases. */
async function listNames(records: RecordStore, member: Member): Promise<string[]> {
  const changes = await records.listBy(memberChanges, 'memberId', member.id);
  const formerNames = changes.filter(({ field }) => field === 'name').map(({ previousValue }) => previousValue);
  return [member.name, ...member.aliases, ...formerNames];
}

/** The entry stays without a name, because scores and past rosters refer to it. */
async function eraseMember(context: WriteContext, member: Member): Promise<void> {
  const { records } = context;
  if (member.status === 'active') await endMembership(context, member);
  await withdrawOpenVotes(context, member.id);
  for (const rule of PERSONAL_DATA_RULES.filter(({ treatment }) => treatment !== 'exportAndKeep')) {
    for (const record of await listOwnedRecords(records, rule, member.id)) records.delete(rule.table, record);
  }
  records.put(members, {
    ...(await records.getOrThrow(members, { id: member.id })),
    name: ERASED_MEMBER_NAME,
    aliases: [],
    rank: 'R1',
    totalPower: null,
    totalPowerDate: null,
    heroPower: null,
    heroPowerDate: null,
  });
}
