import { listSummaryWeeks } from '@alliance/core/members/memberList';
import { members } from '@alliance/core/members/tables';
import { router, useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import Settings from 'lucide-react-native/icons/settings';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/Button.tsx';
import { SegmentedControl } from '../../ui/choices.tsx';
import { TabHeader } from '../../ui/headers.tsx';
import { ScreenFrame } from '../../ui/Screen.tsx';
import { MemberList } from '../members/list/MemberList.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { useStatsContext } from '../stats/useStatsContext.ts';
import { WeeksGate } from '../stats/WeeksGate.tsx';
import { AllianceOverview } from './AllianceOverview.tsx';

const TABS = ['overview', 'members'] as const;

export const AllianceScreen = observer(function AllianceScreen(): ReactElement {
  const { profile, view, isOfficer } = useAlliance();
  const weeks = listSummaryWeeks(useStatsContext());
  const params = useLocalSearchParams<{ tab?: string }>();
  const hasMemberList = view.list(members).length > 1;
  const tab = hasMemberList && params.tab === 'members' ? 'members' : 'overview';
  const actions = (
    <>
      {isOfficer && tab === 'members' && (
        <IconButton icon={UserPlus} label={t('members.add.title')} onPress={() => router.push('/members/new')} />
      )}
      <IconButton
        icon={Settings}
        label={t('alliance.settings.title')}
        onPress={() => router.push('/alliance-settings')}
      />
    </>
  );
  const header = (
    <>
      <TabHeader title={t('shell.tabs.alliance')} overline={`[${profile.tag}] ${profile.name}`} actions={actions} />
      {hasMemberList && (
        <SegmentedControl
          label={t('shell.tabs.alliance')}
          options={TABS.map((value) => ({ value, label: t(`alliance.tabs.${value}`) }))}
          value={tab}
          onChange={(value) => router.setParams({ tab: value })}
        />
      )}
    </>
  );
  return (
    <ScreenFrame header={header}>
      {tab === 'members' ? (
        <WeeksGate weeks={weeks} isPadded>
          <MemberList />
        </WeeksGate>
      ) : (
        <AllianceOverview />
      )}
    </ScreenFrame>
  );
});
