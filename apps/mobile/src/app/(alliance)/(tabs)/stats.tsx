import { t } from 'i18next';
import type { ReactElement } from 'react';
import { TabHeader } from '../../../ui/headers.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { Skeleton } from '../../../ui/Skeleton.tsx';

export default function Tab(): ReactElement {
  return (
    <Screen header={<TabHeader title={t('shell.tabs.stats')} />}>
      <Skeleton />
    </Screen>
  );
}
