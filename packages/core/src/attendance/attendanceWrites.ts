import * as v from 'valibot';
import { members } from '../members/tables.ts';
import type { WriteContext } from '../records/command.ts';
import { IdSchema } from '../records/id.ts';
import { Refusal } from '../records/refusal.ts';
import { requireMatchInReview } from '../storms/matchState.ts';
import { rosterSlots, type StormMatch } from '../storms/tables.ts';
import { isConfirmedStarter } from './attendanceQueries.ts';
import { attendanceMarks, AttendanceStatusSchema } from './tables.ts';

const MAX_ATTENDANCE_ENTRY_COUNT = 200;

/** Changed members only. A `status` of null removes the mark. */
export const AttendanceEntriesSchema = v.pipe(
  v.array(v.object({ memberId: IdSchema, status: v.nullable(AttendanceStatusSchema) })),
  v.maxLength(MAX_ATTENDANCE_ENTRY_COUNT),
);
export type AttendanceEntry = v.InferOutput<typeof AttendanceEntriesSchema>[number];

/** Writes `entries` for `match`, which must be in review. Former members are accepted. */
export async function putAttendance(
  { records, currentTime }: WriteContext,
  match: StormMatch,
  entries: readonly AttendanceEntry[],
): Promise<void> {
  requireMatchInReview(match, currentTime);
  for (const { memberId, status } of entries) {
    const { name } = await records.getOrThrow(members, { id: memberId });
    const key = { matchId: match.id, memberId };
    if (status === 'noShow' && !isConfirmedStarter(match, await records.get(rosterSlots, key))) {
      throw new Refusal('noShowNeedsStarter', { name });
    }
    if (status === null) records.delete(attendanceMarks, key);
    else records.put(attendanceMarks, { ...key, status, week: match.week });
  }
}
