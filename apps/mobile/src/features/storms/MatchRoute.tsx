import { stormMatches, type StormMatch } from '@alliance/core/storms/tables';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ComponentType, ReactElement } from 'react';
import { useAlliance } from '../shell/contexts.ts';
import { NotFoundScreen } from '../shell/NotFoundScreen.tsx';

export interface MatchProps {
  readonly match: StormMatch;
}

/** Renders `screen` with the match that the route's `matchId` names, for as long as that match exists. */
export const MatchRoute = observer(function MatchRoute({
  screen: MatchComponent,
}: {
  readonly screen: ComponentType<MatchProps>;
}): ReactElement {
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  const match = useAlliance().view.get(stormMatches, { id: matchId });
  if (!match) return <NotFoundScreen title={t('storms.cancelled.title')} message={t('storms.cancelled.message')} />;
  return <MatchComponent match={match} />;
});
