import { AttendanceStatusSchema } from '@alliance/core/attendance/tables';
import { countAttendance, type MatchParticipant } from '@alliance/core/storms/matchReview';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Figures } from '../../ui/Figures.tsx';
import { ATTENDANCE_COLORS } from './participantText.ts';

export function AttendanceFigures({
  participants,
}: {
  readonly participants: readonly MatchParticipant[];
}): ReactElement {
  const counts = countAttendance(participants);
  const figures = AttendanceStatusSchema.options.map((status) => ({
    value: counts[status],
    label: t(`results.attendance.statuses.${status}`),
    color: counts[status] > 0 ? ATTENDANCE_COLORS[status] : undefined,
  }));
  return <Figures figures={figures} />;
}
