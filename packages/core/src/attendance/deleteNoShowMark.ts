import type { RecordStore } from '../records/recordStore.ts';
import { attendanceMarks } from './tables.ts';

/** Call when a member changes role or gets points, since only a starter who did not play can be a no-show. */
export async function deleteNoShowMark(
  records: RecordStore,
  key: { matchId: string; memberId: string },
): Promise<void> {
  const mark = await records.get(attendanceMarks, key);
  if (mark?.status === 'noShow') records.delete(attendanceMarks, key);
}
