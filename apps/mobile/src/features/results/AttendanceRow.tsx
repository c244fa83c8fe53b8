import { setAttendance } from '@alliance/core/attendance/attendanceCommands';
import { attendanceMarks, AttendanceStatusSchema, type AttendanceStatus } from '@alliance/core/attendance/tables';
import type { MatchParticipant } from '@alliance/core/storms/matchReview';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services.ts';
import { Row } from '../../ui/layout.tsx';
import { colors, MIN_TOUCH_SIZE, radii } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { MemberRow } from '../shared/MemberRow.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { ATTENDANCE_COLORS } from './participantText.ts';

const ICONS: Record<AttendanceStatus, LucideIcon> = { played: Check, noShow: X, excused: CalendarOff };

interface AttendanceRowProps extends MatchProps {
  readonly participant: MatchParticipant;
  readonly proposedStatus: AttendanceStatus | null | undefined;
}

export const AttendanceRow = observer(function AttendanceRow({
  match,
  participant: { member, role, status },
  proposedStatus,
}: AttendanceRowProps): ReactElement {
  const alliance = useAlliance();
  const { playHaptic } = useServices();
  const isPending =
    alliance.isOffline && alliance.view.isPending(attendanceMarks, { matchId: match.id, memberId: member.id });

  function toggleStatus(tappedStatus: AttendanceStatus): void {
    playHaptic('selection');
    const entry = { memberId: member.id, status: tappedStatus === status ? null : tappedStatus };
    void alliance.submit(setAttendance, { matchId: match.id, entries: [entry] });
  }

  const statusLabel = getStatusLabel(status, proposedStatus);
  return (
    <MemberRow
      member={member}
      subtitle={isPending ? `${statusLabel} · ${t('common.pending')}` : statusLabel}
      subtitleColor={status ? ATTENDANCE_COLORS[status] : undefined}
      hasWideAction
      action={
        <Row gap={0} role="radiogroup" aria-label={member.name}>
          {AttendanceStatusSchema.options.map((option) =>
            option === 'noShow' && role !== 'starter' ? (
              <View key={option} style={styles.target} />
            ) : (
              <StatusToggle
                key={option}
                name={member.name}
                status={option}
                isSelected={option === status}
                isProposed={option === proposedStatus}
                onPress={() => toggleStatus(option)}
              />
            ),
          )}
        </Row>
      }
    />
  );
});

function getStatusLabel(status: AttendanceStatus | null, proposedStatus: AttendanceRowProps['proposedStatus']): string {
  if (status) return t(`results.attendance.statuses.${status}`);
  if (!proposedStatus) return t('common.noRecord');
  return t('results.attendance.suggested', { status: t(`results.attendance.statuses.${proposedStatus}`) });
}

interface StatusToggleProps {
  readonly name: string;
  readonly status: AttendanceStatus;
  readonly isSelected: boolean;
  readonly isProposed: boolean;
  readonly onPress: () => void;
}

function StatusToggle({ name, status, isSelected, isProposed, onPress }: StatusToggleProps): ReactElement {
  const Icon = ICONS[status];
  const color = colors[ATTENDANCE_COLORS[status]];
  const unselectedIconColor = isProposed ? color : colors.textMuted;
  return (
    <Touchable
      role="radio"
      aria-label={t('results.attendance.mark', { name, status: t(`results.attendance.statuses.${status}`) })}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.circle,
          isSelected && { backgroundColor: color },
          isProposed && [styles.proposed, { borderColor: color }],
        ]}
      >
        <Icon size={18} strokeWidth={2.4} color={isSelected ? colors.background : unselectedIconColor} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  proposed: { borderWidth: 1, borderStyle: 'dashed' },
});
