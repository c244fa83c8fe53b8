import { getMatchState } from '@alliance/core/storms/matchState';
import { router, useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { formatEventTime } from '../../i18n/formatTime.ts';
import { SegmentedControl } from '../../ui/choices.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { ScreenFrame } from '../../ui/Screen.tsx';
import { HistoryGate } from '../shared/HistoryGate.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { MatchMenuButton } from './MatchMenuButton.tsx';
import type { MatchProps } from './MatchRoute.tsx';
import { MATCH_TABS } from './matchTabs.ts';
import { getMatchTitle, getShortMatchTitle } from './matchTitles.ts';

/** Below this width, divided by the text scale, the team letter of the full title wraps onto a line of its own. */
const MIN_FULL_TITLE_WIDTH = 340;

export const MatchScreen = observer(function MatchScreen({ match }: MatchProps): ReactElement {
  const { clock, profile, isOfficer } = useAlliance();
  const { width, fontScale } = useWindowDimensions();
  const currentTime = clock.observeMinute();
  const state = getMatchState(match, currentTime);
  // The tab stays put when the state changes while the screen is open.
  const [initialTab] = useState(
    () => MATCH_TABS.find(({ defaultStates }) => defaultStates.includes(state)) ?? MATCH_TABS[0],
  );
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = MATCH_TABS.find(({ name }) => name === params.tab) ?? initialTab;

  const matchMenu = isOfficer && !match.isClosed && <MatchMenuButton match={match} />;
  const header = (
    <>
      <StackHeader
        title={width / fontScale < MIN_FULL_TITLE_WIDTH ? getShortMatchTitle(match) : getMatchTitle(match)}
        subtitle={`${t(`storms.states.${state}`)} · ${formatEventTime(match.startsAt, currentTime, profile.resetTime)}`}
        action={tab?.HeaderAction ? <tab.HeaderAction match={match} /> : matchMenu}
      />
      <SegmentedControl
        label={t('storms.tabs.label')}
        options={MATCH_TABS.map(({ name }) => ({ value: name, label: t(`storms.tabs.${name}`) }))}
        value={tab?.name ?? null}
        onChange={(name) => router.setParams({ tab: name })}
      />
    </>
  );
  return (
    <ScreenFrame header={header}>
      <HistoryGate from={match.week} isPadded>
        {tab && <tab.Content match={match} />}
      </HistoryGate>
    </ScreenFrame>
  );
});
