import { CHART_WEEK_COUNT, getCurrentWeek, listWeeks } from '@alliance/core/stats/weeks';
import { router } from 'expo-router';
import { t } from 'i18next';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Zap from 'lucide-react-native/icons/zap';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button.tsx';
import { StackHeader } from '../../../ui/headers.tsx';
import { Row } from '../../../ui/layout.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { useAlliance } from '../../shell/contexts.ts';
import { useStatsContext } from '../../stats/useStatsContext.ts';
import { WeeksGate } from '../../stats/WeeksGate.tsx';
import type { MemberProps } from '../MemberRoute.tsx';
import { DiscardedValuesSection } from '../merge/ConflictList.tsx';
import { MemberMenuButton } from './MemberMenuButton.tsx';
import { NotesSection } from './NotesSection.tsx';
import { ProfileHero } from './ProfileHero.tsx';
import { ProfileLinks } from './ProfileLinks.tsx';
import { AttendanceSection, ProfileFigures, ScoresSection, TrainSection } from './recordSections.tsx';

export const ProfileScreen = observer(function ProfileScreen({ member }: MemberProps): ReactElement {
  const { isOfficer, actor } = useAlliance();
  const weeks = listWeeks(getCurrentWeek(useStatsContext()), CHART_WEEK_COUNT);
  const canEdit = isOfficer || member.id === actor.memberId;
  return (
    <Screen
      header={<StackHeader title={t('members.profile')} action={isOfficer && <MemberMenuButton member={member} />} />}
    >
      <ProfileHero member={member} />
      {canEdit && <EditButtons member={member} />}
      <WeeksGate weeks={weeks}>
        {member.status === 'active' && <ProfileFigures member={member} />}
        {isOfficer && <NotesSection member={member} />}
        <ScoresSection member={member} weeks={weeks} />
        <AttendanceSection member={member} />
      </WeeksGate>
      <TrainSection member={member} />
      <ProfileLinks member={member} canEdit={canEdit} />
      <DiscardedValuesSection member={member} />
    </Screen>
  );
});

function EditButtons({ member }: MemberProps): ReactElement {
  const openEditor = (): void => router.push(`/members/${member.id}/edit`);
  if (member.status === 'left')
    return <Button label={t('members.restore.action')} icon={RotateCcw} onPress={openEditor} />;
  return (
    <Row>
      <Button
        label={t('members.power.update')}
        icon={Zap}
        variant="secondary"
        fills
        onPress={() => router.push(`/members/${member.id}/power`)}
      />
      <Button label={t('common.edit')} icon={Pencil} variant="secondary" onPress={openEditor} />
    </Row>
  );
}
