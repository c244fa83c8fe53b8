import { areSignupsOpen, getMatchState } from '@alliance/core/storms/matchState';
import { setAvailability } from '@alliance/core/storms/signupCommands';
import { signups, type Signup } from '@alliance/core/storms/tables';
import { t } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatEventTime } from '../../i18n/formatTime.ts';
import { useServices } from '../../services.ts';
import { Button } from '../../ui/Button.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';

function getHeading(signup: Signup | undefined, isOpen: boolean, isDraft: boolean): string {
  if (signup) return signup.available ? t('signups.own.available') : t('signups.own.unavailable');
  if (isDraft) return t('signups.own.draft');
  return isOpen ? t('signups.own.question') : t('signups.own.unanswered');
}

export const OwnAnswerCard = observer(function OwnAnswerCard({ match }: MatchProps): ReactElement {
  const alliance = useAlliance();
  const { playHaptic } = useServices();
  const { view, actor, clock, profile } = alliance;
  const currentTime = clock.observeMinute();
  const key = { matchId: match.id, memberId: actor.memberId };
  const signup = view.get(signups, key);
  const isOpen = areSignupsOpen(match, currentTime);
  const isDraft = getMatchState(match, currentTime) === 'draft';
  const closedText = isDraft ? t('signups.own.opensLater') : t('signups.own.closed');

  async function submitAnswer(available: boolean): Promise<void> {
    if (await alliance.submit(setAvailability, { ...key, available })) playHaptic('success');
  }

  return (
    <HeroCard color={match.type}>
      <Row align="flex-start">
        <Column gap={2} fills>
          <Text role="heading" variant="title">
            {getHeading(signup, isOpen, isDraft)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {isOpen
              ? t('signups.own.closes', { time: formatEventTime(match.signupClosesAt, currentTime, profile.resetTime) })
              : closedText}
          </Text>
        </Column>
        <PendingChip isPending={view.isPending(signups, key)} />
      </Row>
      {isOpen && (
        <Row>
          {signup?.available !== true && (
            <Button
              label={t('signups.available')}
              icon={Check}
              variant={signup ? 'secondary' : 'primary'}
              fills
              onPress={() => submitAnswer(true)}
            />
          )}
          {signup?.available !== false && (
            <Button label={t('signups.unavailable')} variant="secondary" fills onPress={() => submitAnswer(false)} />
          )}
        </Row>
      )}
    </HeroCard>
  );
});
