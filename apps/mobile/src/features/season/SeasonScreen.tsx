import { router, useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import type { ComponentType, ReactElement } from 'react';
import { SegmentedControl } from '../../ui/choices.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { ScreenFrame } from '../../ui/Screen.tsx';
import { CopperTab } from './CopperTab.tsx';
import { GuideTab } from './GuideTab.tsx';
import { TerritoryTab } from './TerritoryTab.tsx';

const TAB_NAMES = ['guide', 'territory', 'copper'] as const;
const TABS: Record<(typeof TAB_NAMES)[number], ComponentType> = {
  guide: GuideTab,
  territory: TerritoryTab,
  copper: CopperTab,
};

export function SeasonScreen(): ReactElement {
  const { tab } = useLocalSearchParams();
  const tabName = TAB_NAMES.find((name) => name === tab) ?? 'guide';
  const Tab = TABS[tabName];
  const header = (
    <>
      <StackHeader title={t('season.title')} subtitle={t('season.planningAid')} />
      <SegmentedControl
        label={t('season.section')}
        options={TAB_NAMES.map((value) => ({ value, label: t(`season.tabs.${value}`) }))}
        value={tabName}
        onChange={(value) => router.setParams({ tab: value })}
      />
    </>
  );
  return (
    <ScreenFrame header={header}>
      <Tab />
    </ScreenFrame>
  );
}
