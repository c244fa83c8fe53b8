import { router, useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { SegmentedControl } from '../../ui/choices.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { ScreenFrame } from '../../ui/Screen.tsx';
import { CoverageTab } from './CoverageTab.tsx';
import { OwnShieldTab } from './OwnShieldTab.tsx';

const TABS = ['own', 'alliance'] as const;

export function ShieldsScreen(): ReactElement {
  const tab = useLocalSearchParams().tab === 'alliance' ? 'alliance' : 'own';
  const header = (
    <>
      <StackHeader title={t('shields.title')} />
      <SegmentedControl
        label={t('shields.title')}
        options={TABS.map((value) => ({ value, label: t(`shields.tabs.${value}`) }))}
        value={tab}
        onChange={(value) => router.setParams({ tab: value })}
      />
    </>
  );
  return <ScreenFrame header={header}>{tab === 'own' ? <OwnShieldTab /> : <CoverageTab />}</ScreenFrame>;
}
