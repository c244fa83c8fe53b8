import { router, useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import type { ComponentType, ReactElement } from 'react';
import { IconButton } from '../../ui/Button.tsx';
import { SegmentedControl } from '../../ui/choices.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { TabHeader } from '../../ui/headers.tsx';
import { ScreenFrame } from '../../ui/Screen.tsx';
import { ALLIANCE_STATS_LINKS } from './allianceStatsLinks.ts';
import { DonationsTab } from './DonationsTab.tsx';
import { MeTab } from './MeTab.tsx';
import { RankingsTab } from './RankingsTab.tsx';
import { RecapTab } from './RecapTab.tsx';
import { useRecapParams } from './useRecapParams.ts';

const TAB_NAMES = ['me', 'recap', 'rankings', 'donations'] as const;
type TabName = (typeof TAB_NAMES)[number];

const TAB_COMPONENTS: Record<TabName, ComponentType> = {
  me: MeTab,
  recap: RecapTab,
  rankings: RankingsTab,
  donations: DonationsTab,
};

export function StatsScreen(): ReactElement {
  const { tab } = useLocalSearchParams();
  const tabName = TAB_NAMES.find((name) => name === tab) ?? 'me';
  const TabContent = TAB_COMPONENTS[tabName];
  const header = (
    <>
      <TabHeader title={t('shell.tabs.stats')} actions={<HeaderActions tabName={tabName} />} />
      <SegmentedControl
        label={t('stats.tabs.label')}
        options={TAB_NAMES.map((value) => ({ value, label: t(`stats.tabs.${value}`) }))}
        value={tabName}
        onChange={(name) => router.setParams({ tab: name })}
      />
    </>
  );
  return (
    <ScreenFrame header={header}>
      <TabContent />
    </ScreenFrame>
  );
}

const HeaderActions = observer(function HeaderActions({ tabName }: { readonly tabName: TabName }): ReactElement {
  const { showMenu } = useDialogs();
  const { week, scope } = useRecapParams();
  const items = ALLIANCE_STATS_LINKS.map(({ name, icon }) => ({
    label: t(`stats.${name}.title`),
    detail: t(`stats.${name}.summary`),
    icon,
    onPress: () => router.push(`/stats/${name}`),
  }));
  const shareLink = tabName === 'recap' ? `/stats/share?week=${week}&scope=${scope}` : '/stats/share';
  return (
    <>
      <IconButton
        icon={ChartSpline}
        label={t('stats.allianceStats')}
        onPress={() => showMenu({ title: t('stats.allianceStats'), items })}
      />
      <IconButton icon={Share} label={t('stats.share.title')} onPress={() => router.push(shareLink)} />
    </>
  );
});
