import { setAttendance } from '@alliance/core/attendance/attendanceCommands';
import type { AttendanceEntry } from '@alliance/core/attendance/attendanceWrites';
import { countAttendance, listMatchParticipants, proposeAttendance } from '@alliance/core/storms/matchReview';
import { t } from 'i18next';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Footer } from '../../ui/Screen.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { MemberPicker } from '../shared/MemberPicker.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { AttendanceFigures } from './AttendanceFigures.tsx';
import { AttendanceRow } from './AttendanceRow.tsx';
import { formatAttendanceCounts } from './participantText.ts';
import { returnToResults, ReviewFrame } from './ReviewFrame.tsx';

const GROUPS = ['starter', 'sub', 'other'] as const;

export const AttendanceScreen = observer(function AttendanceScreen({ match }: MatchProps): ReactElement {
  const alliance = useAlliance();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const participants = listMatchParticipants(alliance.view, match);
  const participantIds = new Set(participants.map(({ member }) => member.id));
  const proposal = proposeAttendance(alliance.view, match);
  const proposedStatuses = new Map(proposal.map(({ memberId, status }) => [memberId, status]));
  // Some officers record only the top scores, and then a missing score says nothing about attendance.
  const presumedNoShows = proposal.filter(({ status }) => status === 'noShow');
  const sections = GROUPS.map((group) => {
    const items = participants.filter(({ role }) => (role ?? 'other') === group);
    const title = match.preparation === 'rostered' ? t(`results.attendance.sections.${group}`) : t('results.players');
    return { key: group, title, trailing: items.length, items };
  });

  function saveEntries(entries: AttendanceEntry[]): Promise<boolean> {
    return alliance.submit(setAttendance, { matchId: match.id, entries });
  }

  return (
    <ReviewFrame match={match} title={t('results.attendance.title')}>
      <SectionedList
        sections={sections}
        getKey={({ member }) => member.id}
        renderItem={(participant) => (
          <AttendanceRow
            match={match}
            participant={participant}
            proposedStatus={proposedStatuses.get(participant.member.id)}
          />
        )}
        header={
          participants.length > 0 && (
            <>
              <AttendanceFigures participants={participants} />
              <Footnote>{t('results.attendance.hint')}</Footnote>
            </>
          )
        }
        empty={
          <EmptyState
            icon={Users}
            color={match.type}
            title={t('results.attendance.emptyTitle')}
            message={t('results.attendance.emptyMessage')}
          />
        }
        footer={
          <Button label={t('scores.addMember')} icon={UserPlus} variant="link" onPress={() => setIsPickerOpen(true)} />
        }
      />
      <Footer>
        {presumedNoShows.length > 0 && (
          <Button
            label={t('results.attendance.markPlayed', { count: presumedNoShows.length })}
            variant="secondary"
            onPress={() => saveEntries(presumedNoShows.map(({ memberId }) => ({ memberId, status: 'played' })))}
          />
        )}
        {proposal.length > 0 ? (
          <Button
            label={t('results.attendance.applyProposal', {
              summary: formatAttendanceCounts(countAttendance(proposal)),
            })}
            onPress={() => saveEntries(proposal)}
          />
        ) : (
          <Button label={t('results.attendance.done')} onPress={() => returnToResults(match.id)} />
        )}
      </Footer>
      {isPickerOpen && (
        <MemberPicker
          title={t('scores.addMemberTitle')}
          members={alliance.activeMembers.filter(({ id }) => !participantIds.has(id))}
          onSelect={({ id }) => void saveEntries([{ memberId: id, status: 'played' }])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ReviewFrame>
  );
});
