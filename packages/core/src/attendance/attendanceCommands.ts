import * as v from 'valibot';
import { getActiveMember } from '../members/memberQueries.ts';
import { requireOfficer, requireSelfOrOfficer } from '../members/ranks.ts';
import { defineCommand } from '../records/command.ts';
import { IdSchema } from '../records/id.ts';
import { Refusal } from '../records/refusal.ts';
import { stormMatches } from '../storms/tables.ts';
import { AttendanceEntriesSchema, putAttendance } from './attendanceWrites.ts';
import { timeOffPeriods } from './tables.ts';
import { findOverlappingTimeOff, TimeOffDetailsSchema } from './timeOff.ts';

export const setAttendance = defineCommand({
  name: 'setAttendance',
  input: v.object({ matchId: IdSchema, entries: AttendanceEntriesSchema }),
  async execute(context, { matchId, entries }) {
    requireOfficer(context.actor);
    await putAttendance(context, await context.records.getOrThrow(stormMatches, { id: matchId }), entries);
  },
});

/** Creates or replaces the member's period with the id `timeOffId`. */
export const setTimeOff = defineCommand({
  name: 'setTimeOff',
  input: v.object({ memberId: IdSchema, timeOffId: IdSchema, details: TimeOffDetailsSchema }),
  getTypedText: ({ details }) => details.reason,
  async execute({ records, actor }, { memberId, timeOffId, details }) {
    requireSelfOrOfficer(actor, memberId);
    await getActiveMember(records, memberId);
    const period = { memberId, id: timeOffId, ...details };
    if (findOverlappingTimeOff(period, await records.listBy(timeOffPeriods, 'memberId', memberId))) {
      throw new Refusal('timeOffOverlaps');
    }
    records.put(timeOffPeriods, period);
  },
});

export const deleteTimeOff = defineCommand({
  name: 'deleteTimeOff',
  input: v.object({ memberId: IdSchema, timeOffId: IdSchema }),
  async execute({ records, actor }, { memberId, timeOffId }) {
    requireSelfOrOfficer(actor, memberId);
    records.delete(timeOffPeriods, await records.getOrThrow(timeOffPeriods, { memberId, id: timeOffId }));
  },
});
