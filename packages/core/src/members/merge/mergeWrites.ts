import orderBy from 'lodash/orderBy.js';
import type { CommandContext } from '../../records/command.ts';
import type { RecordStore } from '../../records/recordStore.ts';
import { BufferedStore } from '../../records/BufferedStore.ts';
import { Refusal } from '../../records/refusal.ts';
import { TABLES } from '../../registry/tables.ts';
import { putActiveMember, requireNotLastLeader } from '../membership.ts';
import { isLeader, requireManagerOf, requireOfficer } from '../ranks.ts';
import { members, type Member } from '../tables.ts';
import { combineMembers } from './combineMembers.ts';
import { ConflictLog } from './ConflictLog.ts';
import { listReferringRecords, moveRecords } from './moveRecords.ts';
import { repairRecords } from './repairRecords.ts';
import type { MergeConflict, MergePair, MergePreview } from './schemas.ts';

async function requireMergeable(
  { records, actor }: CommandContext,
  entries: readonly Member[],
  mergedMember: Member,
): Promise<void> {
  for (const entry of entries) {
    requireManagerOf(actor, entry);
    if (entry.status !== 'active' || entry.rank === mergedMember.rank) continue;
    if (!isLeader(actor)) throw new Refusal('leaderOnly');
    await requireNotLastLeader(records, entry);
  }
  if (entries.every((entry) => entry.hasAccount)) throw new Refusal('bothHaveAccounts');
}

/** Replaces two entries of one player with one, and returns it with the conflicts, latest first. */
export async function putMergedMember(
  context: CommandContext,
  { primaryId, secondaryId }: MergePair,
): Promise<{ member: Member; conflicts: MergeConflict[] }> {
  const { records, actor } = context;
  requireOfficer(actor);
  if (primaryId === secondaryId) throw new Refusal('invalidInput', { field: 'secondaryId', rule: 'not_value' });
  const primary = await records.getOrThrow(members, { id: primaryId });
  const secondary = await records.getOrThrow(members, { id: secondaryId });
  const member = combineMembers(primary, secondary);
  await requireMergeable(context, [primary, secondary], member);

  const isSurvivorPrimary = member.id === primaryId;
  const removedId = isSurvivorPrimary ? secondaryId : primaryId;
  records.delete(members, { id: removedId });
  if (member.status === 'active') await putActiveMember(context, member);
  else records.put(members, member);

  const log = new ConflictLog();
  await moveRecords(records, { removedId, survivorId: member.id, isSurvivorPrimary }, log);
  await repairRecords(context, member.id, log);
  return { member, conflicts: orderBy(log.conflicts, ({ date }) => date ?? '', 'desc') };
}

async function countVisibleRecords(records: RecordStore, memberId: string): Promise<Record<string, number>> {
  const recordCounts: Record<string, number> = {};
  for (const table of TABLES) {
    if (table === members || table.readers === 'owner' || table.readers === 'server') continue;
    recordCounts[table.name] = (await listReferringRecords(records, table, memberId)).length;
  }
  return recordCounts;
}

/** Runs the merge in a buffer that is thrown away, so the preview has the same outcome and refusals as the merge. */
export async function previewMerge(context: CommandContext, pair: MergePair): Promise<MergePreview> {
  const records = new BufferedStore(context.records);
  const { member, conflicts } = await putMergedMember({ ...context, records, emit: () => {} }, pair);
  const { name, rank, aliases, hasAccount } = member;
  const recordCounts = await countVisibleRecords(records, member.id);
  return { name, rank, aliases, hasAccount, isActive: member.status === 'active', recordCounts, conflicts };
}
