import { MAX_STARTER_COUNT } from '@alliance/core/game/storms';
import { getMatchState, type MatchState } from '@alliance/core/storms/matchState';
import { getRosterGroups, listRosterCandidates } from '@alliance/core/storms/rosterQueries';
import { signups, stormMatches } from '@alliance/core/storms/tables';
import { router } from 'expo-router';
import { t } from 'i18next';
import Swords from 'lucide-react-native/icons/swords';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatEventTime } from '../../i18n/formatTime.ts';
import { AvatarStack } from '../../ui/Avatar.tsx';
import { Card } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing, type ColorName } from '../../ui/theme.ts';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { getShortMatchTitle } from '../storms/matchTitles.ts';

const AVATAR_COUNT = 4;
const COLORS_BY_STATE: Partial<Record<MatchState, ColorName>> = {
  signup: 'accent',
  rostered: 'success',
  live: 'danger',
};

export const UpcomingMatchCard = observer(function UpcomingMatchCard({ match }: MatchProps): ReactElement {
  const { view, clock, profile, actor } = useAlliance();
  const currentTime = clock.observeMinute();
  const state = getMatchState(match, currentTime);
  const isPending =
    view.isPending(stormMatches, match) || view.isPending(signups, { matchId: match.id, memberId: actor.memberId });
  return (
    <Card onPress={() => router.push(`/matches/${match.id}`)}>
      <Row gap={spacing.card}>
        <IconTile icon={Swords} color={match.type} />
        <Column gap={0} fills>
          <Row justify="space-between" wraps gap={spacing.tiny}>
            <Text variant="heading">{getShortMatchTitle(match)}</Text>
            <PendingChip isPending={isPending}>
              <Chip label={t(`storms.states.${state}`)} color={COLORS_BY_STATE[state]} />
            </PendingChip>
          </Row>
          <Text variant="caption" color="textSecondary">
            {formatEventTime(match.startsAt, currentTime, profile.resetTime)}
          </Text>
        </Column>
      </Row>
      {match.preparation !== 'draft' && <Turnout match={match} />}
    </Card>
  );
});

/** How many are on the confirmed roster or, before that, available. */
const Turnout = observer(function Turnout({ match }: MatchProps): ReactElement {
  const { view } = useAlliance();
  const roster = match.preparation === 'rostered' ? getRosterGroups(view, match) : undefined;
  const players = roster?.starters ?? listRosterCandidates(view, match);
  const count = players.length;
  const signupText =
    count > MAX_STARTER_COUNT
      ? t('events.signupSurplus', { count })
      : t('events.signupCount', { count, limit: MAX_STARTER_COUNT });
  return (
    <Row gap={10}>
      {count > 0 && <AvatarStack names={players.slice(0, AVATAR_COUNT).map(({ member }) => member.name)} />}
      <Column fills>
        <ProgressBar fraction={count / MAX_STARTER_COUNT} color={match.type} />
      </Column>
      <Text variant="caption" color="textSecondary">
        {roster ? t('events.rosterCount', { starterCount: count, count: roster.substitutes.length }) : signupText}
      </Text>
    </Row>
  );
});
