import { getServerTime } from '@alliance/core/time/gameTime';
import { router } from 'expo-router';
import { t } from 'i18next';
import Clock from 'lucide-react-native/icons/clock';
import Shield from 'lucide-react-native/icons/shield';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { RowGroup } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { TabHeader } from '../../ui/headers.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { AlertBanner } from '../notifications/AlertBanner.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { PhaseAlertLead, ThemeAlerts, UpcomingPhases } from './PhaseAlertSections.tsx';
import { PhaseDial } from './PhaseDial.tsx';
import { useCurrentPhase } from './useCurrentPhase.ts';
import { VsDayCard } from './VsDayCard.tsx';

export const TimersScreen = observer(function TimersScreen(): ReactElement {
  const { isOfficer } = useAlliance();
  const phase = useCurrentPhase();
  return (
    <Screen header={<TabHeader title={t('shell.tabs.timers')} actions={<ServerTimeChip />} />}>
      <AlertBanner category="armsRace" />
      <PhaseDial phase={phase} />
      <VsDayCard key={phase.gameDay} gameDay={phase.gameDay} />
      <UpcomingPhases currentPhase={phase} />
      <ThemeAlerts />
      <PhaseAlertLead />
      <RowGroup>
        <ListRow
          title={t('shields.title')}
          subtitle={t('timers.shieldsHint')}
          leading={<IconTile icon={Shield} color="shield" />}
          onPress={() => router.push('/shields')}
        />
        {isOfficer && (
          <ListRow
            title={t('timers.settings.title')}
            subtitle={t('timers.settings.summary')}
            leading={<IconTile icon={SlidersHorizontal} color="textSecondary" />}
            onPress={() => router.push('/timers/settings')}
          />
        )}
      </RowGroup>
      {!isOfficer && <Footnote>{t('timers.settings.memberHint')}</Footnote>}
    </Screen>
  );
});

const ServerTimeChip = observer(function ServerTimeChip(): ReactElement {
  const { clock, profile } = useAlliance();
  const time = getServerTime(clock.observeMinute(), profile.resetTime);
  return <Chip icon={Clock} label={t('timers.serverTime', { time })} />;
});
