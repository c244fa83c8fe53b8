import { getZonedWeek } from '@alliance/core/time/timeZone';
import { router } from 'expo-router';
import { t } from 'i18next';
import Heart from 'lucide-react-native/icons/heart';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { SegmentedControl } from '../../ui/choices.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { Column } from '../../ui/layout.tsx';
import { Footer, ScreenFrame } from '../../ui/Screen.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { ReceivedKudos } from './ReceivedKudos.tsx';
import { RecognitionBoard } from './RecognitionBoard.tsx';
import { useKudosAllowance } from './useKudosAllowance.ts';

const TABS = ['received', 'board'] as const;

export const KudosScreen = observer(function KudosScreen(): ReactElement {
  const { clock, profile } = useAlliance();
  const [tab, setTab] = useState<(typeof TABS)[number]>('received');
  const count = useKudosAllowance();
  const currentWeek = getZonedWeek(clock.observeMinute(), profile.timeZone);
  const options = TABS.map((value) => ({ value, label: t(`kudos.tabs.${value}`) }));
  const header = (
    <>
      <StackHeader
        title={t('kudos.title')}
        subtitle={count === undefined ? undefined : t('kudos.remaining', { count })}
      />
      <SegmentedControl label={t('kudos.title')} options={options} value={tab} onChange={setTab} />
    </>
  );
  return (
    <ScreenFrame header={header}>
      <Column fills>
        {tab === 'received' ? (
          <ReceivedKudos currentWeek={currentWeek} />
        ) : (
          <RecognitionBoard currentWeek={currentWeek} />
        )}
      </Column>
      <Footer>
        <Button label={t('kudos.send.title')} icon={Heart} onPress={() => router.push('/kudos/send')} />
      </Footer>
    </ScreenFrame>
  );
});
