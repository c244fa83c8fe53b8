import { AttendanceStatusSchema, type AttendanceStatus } from '@alliance/core/attendance/tables';
import type { RosterRole, StormMatch } from '@alliance/core/storms/tables';
import { t } from 'i18next';
import type { ColorName } from '../../ui/theme.ts';

export const ATTENDANCE_COLORS: Record<AttendanceStatus, ColorName> = {
  played: 'success',
  noShow: 'danger',
  excused: 'shield',
};

/** `18 played, 2 no-shows`, or an empty string when every count is 0. */
export function formatAttendanceCounts(counts: Record<AttendanceStatus, number>): string {
  return AttendanceStatusSchema.options
    .filter((status) => counts[status] > 0)
    .map((status) => t(`results.attendance.counts.${status}`, { count: counts[status] }))
    .join(', ');
}

/** Returns undefined for a match without a confirmed roster, in which nobody has a role. */
export function getRoleLabel(match: StormMatch, role: RosterRole | null | undefined): string | undefined {
  if (role) return t(`storms.roles.${role}`);
  return match.preparation === 'rostered' ? t('results.offRoster') : undefined;
}
