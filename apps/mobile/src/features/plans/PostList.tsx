import { formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import { filterByPost, getTotalPower, type Lineup } from '@alliance/core/plans/lineup';
import { BATTLE_MAPS, listPostIds } from '@alliance/core/plans/maps';
import { t } from 'i18next';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { RowGroup } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { getPostIcon } from './postIcons.ts';
import { formatStageName, getPostName, joinStarterNames } from './postNames.ts';

/** Every staffed post of one stage with its players and their power, after the starters who have none. */
export function PostList({
  lineup,
  stageIndex,
}: {
  readonly lineup: Lineup;
  readonly stageIndex: number;
}): ReactElement {
  const { stormType, labels } = lineup;
  const unassignedStarters = filterByPost(lineup.starters, stageIndex, null);
  const staffedPosts = listPostIds(stormType)
    .map((postId) => ({ postId, starters: filterByPost(lineup.starters, stageIndex, postId) }))
    .filter(({ starters }) => starters.length > 0);
  return (
    <Section
      title={t('plans.map.posts')}
      trailing={formatStageName(BATTLE_MAPS[stormType].stageMinutes[stageIndex] ?? 0)}
    >
      <RowGroup>
        {unassignedStarters.length > 0 && (
          <ListRow
            title={t('plans.map.unassigned')}
            subtitle={joinStarterNames(unassignedStarters)}
            leading={<IconTile icon={MapPinOff} />}
          />
        )}
        {staffedPosts.map(({ postId, starters }) => (
          <ListRow
            key={postId}
            title={getPostName(postId, labels)}
            subtitle={joinStarterNames(starters)}
            leading={<IconTile icon={getPostIcon(stormType, postId)} color={stormType} />}
            trailing={<Text variant="number">{formatCompactAmount(getTotalPower(starters))}</Text>}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
