import { REVIEW_DELAY_MINUTES } from '@alliance/core/game/storms';
import { getMatchState } from '@alliance/core/storms/matchState';
import { addMinutes } from '@alliance/core/time/timestamp';
import { t } from 'i18next';
import Swords from 'lucide-react-native/icons/swords';
import Trophy from 'lucide-react-native/icons/trophy';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatLocalDayAndTime } from '../../i18n/formatTime.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Column } from '../../ui/layout.tsx';
import { Countdown } from '../shared/Countdown.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';

/** Says when the review of `match` begins. */
export const ResultsNotOpen = observer(function ResultsNotOpen({ match }: MatchProps): ReactElement {
  const currentTime = useAlliance().clock.observeMinute();
  const reviewTime = addMinutes(match.startsAt, REVIEW_DELAY_MINUTES);
  if (getMatchState(match, currentTime) === 'live') {
    return (
      <EmptyState icon={Swords} color={match.type} title={t('results.live.title')} message={t('results.live.message')}>
        <Column align="center">
          <Countdown until={reviewTime} showsSeconds />
        </Column>
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Trophy}
      color={match.type}
      title={t('results.upcoming.title')}
      message={t('results.upcoming.message', { time: formatLocalDayAndTime(reviewTime, currentTime) })}
    />
  );
});
