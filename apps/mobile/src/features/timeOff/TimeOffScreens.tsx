import { timeOffPeriods } from '@alliance/core/attendance/tables';
import type { Member } from '@alliance/core/members/tables';
import { router, useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { StackHeader } from '../../ui/headers.tsx';
import { ScreenFrame } from '../../ui/Screen.tsx';
import type { MemberProps } from '../members/MemberRoute.tsx';
import { MemberPicker } from '../shared/MemberPicker.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { NotFoundScreen } from '../shell/NotFoundScreen.tsx';
import { TimeOffForm } from './TimeOffForm.tsx';
import { TimeOffFrame } from './TimeOffFrame.tsx';
import { TimeOffList } from './TimeOffList.tsx';

function openNewTimeOff({ id }: Member): void {
  router.push(`/members/${id}/time-off/new`);
}

export const MemberTimeOffScreen = observer(function MemberTimeOffScreen({ member }: MemberProps): ReactElement {
  const { view, actor } = useAlliance();
  return (
    <TimeOffFrame member={member} title={t('timeOff.title')}>
      <TimeOffList
        periods={view.listBy(timeOffPeriods, 'memberId', member.id)}
        scope={actor.memberId === member.id ? 'own' : 'other'}
        name={member.name}
        onAdd={() => openNewTimeOff(member)}
      />
    </TimeOffFrame>
  );
});

/** Everyone's time off for an officer, and the player's own for anyone else. */
export const AllianceTimeOffScreen = observer(function AllianceTimeOffScreen(): ReactElement {
  const { view, isOfficer, ownMember, activeMembers } = useAlliance();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!isOfficer) return <MemberTimeOffScreen member={ownMember} />;
  return (
    <ScreenFrame header={<StackHeader title={t('timeOff.title')} />}>
      <TimeOffList periods={view.list(timeOffPeriods)} scope="all" onAdd={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <MemberPicker
          title={t('timeOff.addFor')}
          members={[ownMember, ...activeMembers.filter(({ id }) => id !== ownMember.id)]}
          getSubtitle={({ id }) => (id === ownMember.id ? t('common.you') : undefined)}
          onSelect={openNewTimeOff}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ScreenFrame>
  );
});

export function NewTimeOffScreen({ member }: MemberProps): ReactElement {
  return (
    <TimeOffFrame member={member} title={t('timeOff.add')}>
      <TimeOffForm member={member} />
    </TimeOffFrame>
  );
}

export const EditTimeOffScreen = observer(function EditTimeOffScreen({ member }: MemberProps): ReactElement {
  const { timeOffId } = useLocalSearchParams<{ timeOffId: string }>();
  const period = useAlliance().view.get(timeOffPeriods, { memberId: member.id, id: timeOffId });
  if (!period) return <NotFoundScreen title={t('timeOff.removed.title')} message={t('timeOff.removed.message')} />;
  return (
    <TimeOffFrame member={member} title={t('timeOff.form.editTitle')}>
      <TimeOffForm member={member} period={period} />
    </TimeOffFrame>
  );
});
