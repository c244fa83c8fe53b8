import { getMatchState } from '@alliance/core/storms/matchState';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ScrollArea } from '../../ui/Screen.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { MatchSummary } from './MatchSummary.tsx';
import { ResultsNotOpen } from './ResultsNotOpen.tsx';
import { ReviewForm } from './ReviewForm.tsx';

export const ResultsTab = observer(function ResultsTab({ match }: MatchProps): ReactElement {
  const { clock, isOfficer } = useAlliance();
  const state = getMatchState(match, clock.observeMinute());
  if (state === 'review' && isOfficer) {
    // The form starts again from an outcome that another officer or a scan has stored meanwhile.
    const storedOutcomeKey = [match.result, match.opponent, match.ownScore, match.opponentScore].join('|');
    return <ReviewForm key={storedOutcomeKey} match={match} />;
  }
  if (state === 'review' || state === 'closed') return <MatchSummary match={match} />;
  return (
    <ScrollArea>
      <ResultsNotOpen match={match} />
    </ScrollArea>
  );
});
