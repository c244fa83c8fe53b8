import uniqBy from 'lodash/uniqBy.js';
import { attendanceMarks } from '../../attendance/tables.ts';
import { deleteDuplicatePins } from '../../hive/pinWrites.ts';
import { planAssignments, savedPlans } from '../../plans/tables.ts';
import type { WriteContext } from '../../records/command.ts';
import type { RecordStore } from '../../records/recordStore.ts';
import { scores } from '../../scores/tables.ts';
import { requireValidRoster } from '../../storms/rosterWrites.ts';
import { rosterSlots, stormMatches } from '../../storms/tables.ts';
import { hasDeparted } from '../../train/schedule.ts';
import { trainDays } from '../../train/tables.ts';
import { findTopCandidateId, removeFromVipSeat } from '../../train/trainWrites.ts';
import type { ConflictLog } from './ConflictLog.ts';

/** Restores the rules that span several records, which one member in the places of two can break. */
export async function repairRecords(context: WriteContext, memberId: string, log: ConflictLog): Promise<void> {
  const { records } = context;
  await requireOneTeamPerStorm(records, memberId);
  await repairNoShows(records, memberId, log);
  await repairPlans(records, memberId);
  await deleteDuplicatePins(records, memberId);
  await repairTrainDays(context, memberId, log);
}

/** A closed match is history and stays as recorded. In an open one, an officer must choose the team. */
async function requireOneTeamPerStorm(records: RecordStore, memberId: string): Promise<void> {
  const matchIds = new Set((await records.listBy(rosterSlots, 'memberId', memberId)).map((slot) => slot.matchId));
  for (const match of await records.list(stormMatches)) {
    if (!match.isClosed && matchIds.has(match.id)) await requireValidRoster(records, match);
  }
}

/** A starter who scored under another name was marked absent by mistake. */
async function repairNoShows(records: RecordStore, memberId: string, log: ConflictLog): Promise<void> {
  const memberScores = await records.listBy(scores, 'memberId', memberId);
  const scoredEventIds = new Set(memberScores.filter(({ value }) => value > 0).map(({ eventId }) => eventId));
  for (const mark of await records.listBy(attendanceMarks, 'memberId', memberId)) {
    if (mark.status !== 'noShow' || !scoredEventIds.has(mark.matchId)) continue;
    log.add('attendance', mark.week, 'played', mark.status);
    records.put(attendanceMarks, { ...mark, status: 'played' });
  }
}

/** Only a substitute covers a starter, and covers at most one. A saved plan lists a member once. */
async function repairPlans(records: RecordStore, memberId: string): Promise<void> {
  const slots = await records.listBy(rosterSlots, 'memberId', memberId);
  const unpairedMatchIds = new Set(slots.filter(({ role }) => role === 'sub').map(({ matchId }) => matchId));
  for (const assignment of await records.list(planAssignments)) {
    if (assignment.substituteId !== memberId) continue;
    if (unpairedMatchIds.has(assignment.matchId)) unpairedMatchIds.delete(assignment.matchId);
    else records.put(planAssignments, { ...assignment, substituteId: null });
  }
  for (const plan of await records.list(savedPlans)) {
    const assignments = uniqBy(plan.assignments, (assignment) => assignment.memberId);
    if (assignments.length < plan.assignments.length) records.put(savedPlans, { ...plan, assignments });
  }
}

/** A conductor is not the VIP of the same train. Added votes can change the leader until the train departs. */
async function repairTrainDays(
  { records, currentTime }: WriteContext,
  memberId: string,
  log: ConflictLog,
): Promise<void> {
  for (const day of await records.list(trainDays)) {
    const isConductor = day.conductorId === memberId;
    const holdsBothSeats = isConductor && (day.assignedVipId ?? day.topCandidateId) === memberId;
    if (holdsBothSeats) log.add('trainSeat', day.date, 'conductor', 'vip');
    if (!hasDeparted(day, currentTime)) {
      const repairedDay = isConductor ? await removeFromVipSeat(records, day, memberId) : day;
      records.put(trainDays, { ...repairedDay, topCandidateId: await findTopCandidateId(records, day.date) });
    } else if (holdsBothSeats) {
      records.put(trainDays, { ...day, assignedVipId: null, topCandidateId: null });
    }
  }
}
