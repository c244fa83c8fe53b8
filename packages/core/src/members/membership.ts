import { accountLinks } from '../alliance/tables.ts';
import { deleteMemberTimeOff } from '../attendance/timeOff.ts';
import { deleteGoals } from '../goals/deleteGoals.ts';
import { deleteMemberPins } from '../hive/pinWrites.ts';
import { deleteAlertRecords } from '../notifications/deleteAlertRecords.ts';
import { putFormerLink } from '../personalData/formerLinks.ts';
import type { WriteContext } from '../records/command.ts';
import type { RecordStore } from '../records/recordStore.ts';
import { Refusal } from '../records/refusal.ts';
import { removeMemberFromUpcomingMatches } from '../storms/rosterWrites.ts';
import type { Timestamp } from '../time/timestamp.ts';
import { removeMemberFromUpcomingTrains } from '../train/trainWrites.ts';
import { getNameKey } from './names.ts';
import { isLeader, type Rank } from './ranks.ts';
import { memberChanges, members, type Member } from './tables.ts';

/** The game allows 100. The margin lets officers add arrivals before they remove leavers. */
export const MAX_ACTIVE_MEMBER_COUNT = 150;
export const MAX_ALIAS_COUNT = 20;

export function createMember(fields: { id: string; name: string; rank: Rank }, joinedAt: Timestamp): Member {
  return {
    id: fields.id,
    name: fields.name,
    rank: fields.rank,
    aliases: [],
    status: 'active',
    tenures: [{ joinedAt, leftAt: null }],
    hasAccount: false,
    totalPower: null,
    totalPowerDate: null,
    heroPower: null,
    heroPowerDate: null,
  };
}

/** Returns `member` with `name`, and with the previous name among its aliases. */
export function applyRename(member: Member, name: string): Member {
  const aliases = [...member.aliases, member.name].filter((alias) => getNameKey(alias) !== getNameKey(name));
  return { ...member, name, aliases: aliases.slice(-MAX_ALIAS_COUNT) };
}

/** Returns the former `member` as active again. As in the game, a returning player starts at R1. */
export function applyReturn(member: Member, joinedAt: Timestamp): Member {
  return { ...member, status: 'active', rank: 'R1', tenures: [...member.tenures, { joinedAt, leftAt: null }] };
}

/** Writes an active `member`, provided that its name is free and the alliance has room, and logs a new name or rank. */
export async function putActiveMember(context: WriteContext, member: Member): Promise<void> {
  const { records } = context;
  const otherMembers = (await records.listBy(members, 'status', 'active')).filter(({ id }) => id !== member.id);
  const nameKey = getNameKey(member.name);
  if (otherMembers.some(({ name }) => getNameKey(name) === nameKey))
    throw new Refusal('nameTaken', { name: member.name });
  if (otherMembers.length >= MAX_ACTIVE_MEMBER_COUNT)
    throw new Refusal('allianceFull', { limit: MAX_ACTIVE_MEMBER_COUNT });
  await putMemberChanges(context, member);
  records.put(members, member);
}

async function putMemberChanges({ records, currentTime }: WriteContext, member: Member): Promise<void> {
  const storedMember = await records.get(members, { id: member.id });
  for (const field of ['name', 'rank'] as const) {
    if (!storedMember || storedMember[field] === member[field]) continue;
    records.put(memberChanges, {
      memberId: member.id,
      changedAt: currentTime,
      date: currentTime.slice(0, 10),
      field,
      previousValue: storedMember[field],
      newValue: member[field],
    });
  }
}

/** Returns whether `member` is the only R5 with an account, without whom nobody could run the alliance. */
export function isLastLeader(member: Member, activeMembers: readonly Member[]): boolean {
  const leaders = activeMembers.filter((candidate) => isLeader(candidate) && candidate.hasAccount);
  return leaders.length === 1 && leaders[0]?.id === member.id;
}

export async function requireNotLastLeader(records: RecordStore, member: Member): Promise<void> {
  if (isLastLeader(member, await records.listBy(members, 'status', 'active'))) throw new Refusal('lastLeader');
}

/**
 * Ends the access of the account that is linked to `member`, and returns the updated member.
 * With `isOwnEntry`, deleting that account later still erases the entry.
 */
export async function removeAccountLink(
  records: RecordStore,
  member: Member,
  { isOwnEntry }: { isOwnEntry: boolean },
): Promise<Member> {
  await requireNotLastLeader(records, member);
  await putFormerLink(records, member.id, isOwnEntry);
  for (const link of await records.listBy(accountLinks, 'memberId', member.id)) records.delete(accountLinks, link);
  await deleteAlertRecords(records, member.id);
  await deleteGoals(records, member.id);
  const unlinkedMember = { ...member, hasAccount: false };
  records.put(members, unlinkedMember);
  return unlinkedMember;
}

/** Makes `member` a former member: access and future duties end, and history stays. */
export async function endMembership(context: WriteContext, member: Member): Promise<void> {
  const { records, currentTime } = context;
  const unlinkedMember = await removeAccountLink(records, member, { isOwnEntry: true });
  const tenures = member.tenures.map((tenure) => ({ ...tenure, leftAt: tenure.leftAt ?? currentTime }));
  records.put(members, { ...unlinkedMember, status: 'left', tenures });
  await removeMemberFromUpcomingMatches(context, member.id);
  await removeMemberFromUpcomingTrains(context, member.id);
  await deleteMemberTimeOff(records, member.id);
  await deleteMemberPins(records, member.id);
}
