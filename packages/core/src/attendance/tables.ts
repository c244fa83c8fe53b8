import * as v from 'valibot';
import { defineTable } from '../records/table.ts';

export const AttendanceStatusSchema = v.picklist(['played', 'noShow', 'excused']);
export type AttendanceStatus = v.InferOutput<typeof AttendanceStatusSchema>;

const AttendanceMarkSchema = v.object({
  matchId: v.string(),
  memberId: v.string(),
  status: AttendanceStatusSchema,
  week: v.string(),
});

/** The statuses that officers set. Read them through `getAttendanceStatus`, since a score alone also means "played". */
export const attendanceMarks = defineTable({
  name: 'attendanceMarks',
  schema: AttendanceMarkSchema,
  keyFields: ['matchId', 'memberId'],
  indexFields: ['matchId', 'memberId', 'week'],
  readers: 'alliance',
  historyField: 'week',
});

const TimeOffSchema = v.object({
  memberId: v.string(),
  id: v.string(),
  /** The first and the last game day of the absence. */
  startDate: v.string(),
  endDate: v.string(),
  reason: v.string(),
});
export type TimeOff = v.InferOutput<typeof TimeOffSchema>;

export const timeOffPeriods = defineTable({
  name: 'timeOffPeriods',
  schema: TimeOffSchema,
  keyFields: ['memberId', 'id'],
  indexFields: ['memberId'],
  readers: 'ownerAndOfficers',
});
