import { formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import { filterByPost, getTotalPower, type Lineup } from '@alliance/core/plans/lineup';
import { findBuilding, getOpeningStageIndex, isPostOpen, type Building } from '@alliance/core/plans/maps';
import { unassignPost } from '@alliance/core/plans/planCommands';
import type { StormMatch } from '@alliance/core/storms/tables';
import { t } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Button, IconButton } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';
import { AddPlayers } from './AddPlayers.tsx';
import type { MapSelection } from './BattleMap.tsx';
import { LabelField } from './LabelField.tsx';
import { ChipGroup, PlayerChip } from './playerChips.tsx';
import { formatBattleTime, getPostName } from './postNames.ts';

interface PostCardProps {
  readonly match: StormMatch;
  readonly lineup: Lineup;
  readonly selection: MapSelection;
  readonly onSelect: (selection: MapSelection) => void;
  readonly isEditable: boolean;
}

function describePost(building: Building | undefined): string {
  if (!building) return t('plans.effects.roaming');
  return t('plans.post.facts', { points: building.pointsPerSecond, effect: t(`plans.effects.${building.kind}`) });
}

/** The selected post: who is there and what it does. Give it the post id as its `key`. */
export const PostCard = observer(function PostCard(props: PostCardProps): ReactElement {
  const { match, lineup, selection, onSelect, isEditable } = props;
  const alliance = useAlliance();
  const [isEditingLabel, setIsEditingLabel] = useState(false);
  const { stageIndex, postId } = selection;
  const building = findBuilding(match.type, postId);
  const isOpen = isPostOpen(match.type, postId, stageIndex);
  const starters = filterByPost(lineup.starters, stageIndex, postId);
  const occupants = [...starters, ...filterByPost(lineup.withdrawnStarters, stageIndex, postId)];
  const summary = t('plans.post.summary', {
    count: starters.length,
    power: formatCompactAmount(getTotalPower(starters)),
    basis: t(`plans.post.bases.${match.assignmentBasis}`),
  });

  function removePlayer(memberId: string): void {
    void alliance.submit(unassignPost, { matchId: match.id, memberId, ...selection });
  }

  return (
    <Card style={{ gap: spacing.small }}>
      <Row>
        <Column gap={0} fills>
          <Row wraps style={{ rowGap: 0 }}>
            <Text role="heading" variant="heading">
              {getPostName(postId, lineup.labels)}
            </Text>
            {starters.some(({ memberId }) => memberId === alliance.actor.memberId) && (
              <Chip label={t('plans.post.own')} icon={MapPin} color="accent" />
            )}
          </Row>
          <Text variant="caption" color="textSecondary">
            {starters.length > 0 ? summary : t('plans.post.empty')}
          </Text>
        </Column>
        {isEditable && building && (
          <IconButton
            icon={isEditingLabel ? Check : Pencil}
            label={t(isEditingLabel ? 'plans.post.finishLabel' : 'plans.post.editLabel')}
            onPress={() => setIsEditingLabel(!isEditingLabel)}
          />
        )}
      </Row>
      {isEditable && building && isEditingLabel && (
        <LabelField
          matchId={match.id}
          buildingId={building.id}
          initialLabel={lineup.labels[building.id] ?? ''}
          onDone={() => setIsEditingLabel(false)}
        />
      )}
      {occupants.length > 0 && (
        <ChipGroup>
          {occupants.map((starter) => (
            <PlayerChip
              key={starter.memberId}
              starter={starter}
              hasWithdrawn={!starters.includes(starter)}
              onRemove={isEditable ? () => removePlayer(starter.memberId) : undefined}
            />
          ))}
        </ChipGroup>
      )}
      {isEditable && isOpen && (
        <AddPlayers matchId={match.id} lineup={lineup} selection={selection} occupantCount={occupants.length} />
      )}
      {building && building.opensAtMinute > 0 && (
        <Row justify="space-between" gap={0} wraps>
          <Chip label={t('plans.post.opensAt', { time: formatBattleTime(building.opensAtMinute) })} icon={Clock} />
          {!isOpen && (
            <Button
              label={t('plans.post.showStage')}
              variant="secondary"
              isSmall
              onPress={() => onSelect({ postId, stageIndex: getOpeningStageIndex(match.type, postId) })}
            />
          )}
        </Row>
      )}
      <Text variant="caption" color="textMuted">
        {describePost(building)}
      </Text>
    </Card>
  );
});
