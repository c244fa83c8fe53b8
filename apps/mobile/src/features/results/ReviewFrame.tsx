import { getMatchState } from '@alliance/core/storms/matchState';
import { router } from 'expo-router';
import { t } from 'i18next';
import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { ScreenFrame, ScrollArea } from '../../ui/Screen.tsx';
import { HistoryGate } from '../shared/HistoryGate.tsx';
import { OfficersOnly } from '../shared/OfficersOnly.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { getMatchTitle } from '../storms/matchTitles.ts';
import { ResultsNotOpen } from './ResultsNotOpen.tsx';

interface ReviewFrameProps extends MatchProps {
  readonly title: string;
  /** A control under the title. */
  readonly toolbar?: ReactNode;
  /** As for `ScreenFrame`. */
  readonly children: ReactNode;
}

/** An officers' screen that shows `children` while `match` is in review, and otherwise says why it cannot. */
export const ReviewFrame = observer(function ReviewFrame({
  match,
  title,
  toolbar,
  children,
}: ReviewFrameProps): ReactElement {
  const isInReview = getMatchState(match, useAlliance().clock.observeMinute()) === 'review';
  const header = (
    <>
      <StackHeader title={title} subtitle={getMatchTitle(match)} />
      {isInReview && toolbar}
    </>
  );
  return (
    <OfficersOnly>
      <ScreenFrame header={header}>
        {isInReview ? (
          <HistoryGate from={match.week} isPadded>
            {children}
          </HistoryGate>
        ) : (
          <ScrollArea>{match.isClosed ? <ClosedNotice match={match} /> : <ResultsNotOpen match={match} />}</ScrollArea>
        )}
      </ScreenFrame>
    </OfficersOnly>
  );
});

function ClosedNotice({ match }: MatchProps): ReactElement {
  return (
    <EmptyState icon={Lock} color={match.type} title={t('results.closed.title')} message={t('results.closed.message')}>
      <Button label={t('results.openResults')} variant="secondary" onPress={() => returnToResults(match.id)} />
    </EmptyState>
  );
}

/** Pops to the match, or opens it when a deep link left nothing underneath. */
export function returnToResults(matchId: string): void {
  router.dismissTo(`/matches/${matchId}?tab=results`);
}
