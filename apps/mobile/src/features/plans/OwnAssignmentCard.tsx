import type { Lineup } from '@alliance/core/plans/lineup';
import { getMemberAssignment } from '@alliance/core/plans/memberAssignment';
import { t } from 'i18next';
import Gavel from 'lucide-react-native/icons/gavel';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner.tsx';
import { Card } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { getPostIcon } from './postIcons.ts';
import { formatStageName, getPostName, joinNames } from './postNames.ts';

interface OwnAssignmentCardProps {
  readonly lineup: Lineup;
  readonly memberId: string;
}

export function OwnAssignmentCard({ lineup, memberId }: OwnAssignmentCardProps): ReactElement | null {
  const assignment = getMemberAssignment(lineup, memberId);
  if (!assignment?.posts.length) {
    if (lineup.substitutes.some(({ id }) => id === memberId))
      return <Banner icon={Info} message={t('plans.own.substitute')} />;
    return assignment ? <Banner icon={Info} message={t('plans.own.none')} /> : null;
  }
  const { posts, isJudicator, coveredStarter } = assignment;
  return (
    <Card>
      <Row justify="space-between">
        <Text role="heading" variant="label" color="accent">
          {coveredStarter ? t('plans.own.covering', { name: coveredStarter.name }) : t('plans.own.title')}
        </Text>
        {isJudicator && <Chip label={t('plans.judicators.one')} icon={Gavel} color="accent" />}
      </Row>
      {posts.map(({ postId, stageIndex, startMinute, teammates }) => (
        <Row key={stageIndex} gap={spacing.card} accessible>
          <IconTile icon={getPostIcon(lineup.stormType, postId)} color={lineup.stormType} size={44} />
          <Column gap={0} fills>
            <Text variant="heading">{getPostName(postId, lineup.labels)}</Text>
            <Text variant="caption" color="textSecondary">
              {formatStageName(startMinute)}
              {' · '}
              {teammates.length > 0 ? t('plans.own.with', { names: joinNames(teammates) }) : t('plans.own.alone')}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
