import { filterByPost, type Lineup } from '@alliance/core/plans/lineup';
import { getPostCapacity } from '@alliance/core/plans/maps';
import { assignPost } from '@alliance/core/plans/planCommands';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services.ts';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';
import type { MapSelection } from './BattleMap.tsx';
import { AddChip, ChipGroup } from './playerChips.tsx';
import { getShortPostName } from './postNames.ts';
import { StarterPicker } from './StarterPicker.tsx';

interface AddPlayersProps {
  readonly matchId: string;
  readonly lineup: Lineup;
  readonly selection: MapSelection;
  readonly occupantCount: number;
}

/** Offers the unassigned starters in one tap, and those at other posts in a picker. */
export function AddPlayers({ matchId, lineup, selection, occupantCount }: AddPlayersProps): ReactElement {
  const alliance = useAlliance();
  const { playHaptic } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const { stageIndex, postId } = selection;
  const unassignedStarters = filterByPost(lineup.starters, stageIndex, null);
  const otherStarters = lineup.starters.filter(({ postIds }) => postIds[stageIndex] !== postId);
  const limit = getPostCapacity(lineup.stormType, postId);

  function addPlayer(memberId: string): void {
    playHaptic('selection');
    void alliance.submit(assignPost, { matchId, memberId, ...selection });
  }

  if (occupantCount >= limit) {
    return (
      <Text variant="caption" color="accent">
        {t('plans.post.full', { limit })}
      </Text>
    );
  }
  return (
    <Column gap={spacing.tiny}>
      {unassignedStarters.length > 0 && (
        <Text variant="label" color="textMuted">
          {t('plans.post.add', { count: unassignedStarters.length })}
        </Text>
      )}
      <ChipGroup>
        {unassignedStarters.map(({ member: { id, name } }) => (
          <AddChip
            key={id}
            label={name}
            accessibilityLabel={t('plans.post.addPlayer', { name })}
            onPress={() => addPlayer(id)}
          />
        ))}
        {otherStarters.length > unassignedStarters.length && (
          <AddChip label={t('plans.post.move')} onPress={() => setIsPicking(true)} />
        )}
      </ChipGroup>
      {isPicking && (
        <StarterPicker
          title={t('plans.post.moveTitle', { name: getShortPostName(postId, lineup.labels) })}
          starters={otherStarters}
          labels={lineup.labels}
          onSelect={addPlayer}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Column>
  );
}
