import { activityEntries } from '../activity/tables.ts';
import { announcementReads, announcements } from '../announcements/tables.ts';
import { attendanceMarks, timeOffPeriods } from '../attendance/tables.ts';
import { donations, vsRecords } from '../contributions/tables.ts';
import { goals } from '../goals/tables.ts';
import { hivePins } from '../hive/tables.ts';
import { kudosCounts, pendingKudos, receivedKudos } from '../kudos/tables.ts';
import { listReferringRecords } from '../members/merge/moveRecords.ts';
import { memberChanges, memberMerges, memberNotes, powerSnapshots } from '../members/tables.ts';
import { mutedCategories } from '../notifications/tables.ts';
import { planAssignments } from '../plans/tables.ts';
import type { RecordStore } from '../records/recordStore.ts';
import type { StoredRecord, Table } from '../records/table.ts';
import { scanCorrections } from '../scans/tables.ts';
import { scores } from '../scores/tables.ts';
import { busterDayMarks, shieldReminders, shields } from '../shields/tables.ts';
import { rosterSlots, signups, standingAvailabilities } from '../storms/tables.ts';
import { phaseAlerts } from '../timers/tables.ts';
import { trainDays, trainTallies, trainVotes, vipNotices } from '../train/tables.ts';

/**
 * - `exportAndDelete`: the member's own data.
 * - `exportAndKeep`: the alliance's history, which stays under the anonymous entry.
 * - `deleteOnly`: data about the member that the member may not read.
 */
type Treatment = 'exportAndDelete' | 'exportAndKeep' | 'deleteOnly';

export interface PersonalDataRule {
  readonly table: Table;
  readonly treatment: Treatment;
  /** A record is the member's when one of these fields holds their id. */
  readonly ownerFields: readonly string[];
}

function defineRule<TRecord extends StoredRecord>(
  table: Table<TRecord>,
  treatment: Treatment,
  ...ownerFields: NoInfer<keyof TRecord & string>[]
): PersonalDataRule {
  return { table, treatment, ownerFields };
}

/** Every table that refers to a member needs a rule. A test compares this list with the database schema. */
export const PERSONAL_DATA_RULES: readonly PersonalDataRule[] = [
  defineRule(announcementReads, 'exportAndDelete', 'memberId'),
  defineRule(busterDayMarks, 'exportAndDelete', 'memberId'),
  defineRule(goals, 'exportAndDelete', 'memberId'),
  defineRule(hivePins, 'exportAndDelete', 'memberId'),
  defineRule(kudosCounts, 'exportAndDelete', 'memberId'),
  defineRule(memberChanges, 'exportAndDelete', 'memberId'),
  defineRule(memberMerges, 'exportAndDelete', 'memberId'),
  defineRule(mutedCategories, 'exportAndDelete', 'memberId'),
  defineRule(phaseAlerts, 'exportAndDelete', 'memberId'),
  defineRule(powerSnapshots, 'exportAndDelete', 'memberId'),
  defineRule(receivedKudos, 'exportAndDelete', 'memberId'),
  defineRule(scanCorrections, 'exportAndDelete', 'memberId'),
  defineRule(shieldReminders, 'exportAndDelete', 'memberId'),
  defineRule(shields, 'exportAndDelete', 'memberId'),
  defineRule(signups, 'exportAndDelete', 'memberId'),
  defineRule(standingAvailabilities, 'exportAndDelete', 'memberId'),
  defineRule(timeOffPeriods, 'exportAndDelete', 'memberId'),
  defineRule(trainVotes, 'exportAndDelete', 'memberId'),

  defineRule(activityEntries, 'exportAndKeep', 'actorId'),
  defineRule(announcements, 'exportAndKeep', 'authorId'),
  defineRule(attendanceMarks, 'exportAndKeep', 'memberId'),
  defineRule(donations, 'exportAndKeep', 'memberId'),
  defineRule(memberNotes, 'exportAndKeep', 'authorId'),
  defineRule(planAssignments, 'exportAndKeep', 'memberId', 'substituteId'),
  defineRule(rosterSlots, 'exportAndKeep', 'memberId'),
  defineRule(scores, 'exportAndKeep', 'memberId'),
  defineRule(trainDays, 'exportAndKeep', 'conductorId', 'assignedVipId', 'topCandidateId'),
  defineRule(trainTallies, 'exportAndKeep', 'candidateId'),
  defineRule(vsRecords, 'exportAndKeep', 'memberId'),

  defineRule(memberNotes, 'deleteOnly', 'memberId'),
  defineRule(vipNotices, 'deleteOnly', 'memberId'),
  // Reading a kudos before its delivery would reveal when it was sent.
  defineRule(pendingKudos, 'deleteOnly', 'memberId'),
];

export async function listOwnedRecords(
  records: RecordStore,
  { table, ownerFields }: PersonalDataRule,
  memberId: string,
): Promise<StoredRecord[]> {
  const referringRecords = await listReferringRecords(records, table, memberId);
  return referringRecords.filter((record) => ownerFields.some((field) => record[field] === memberId));
}
