import { territoryTargets } from '@alliance/core/season/tables';
import { listOpenChecks, READINESS_CHECKS } from '@alliance/core/season/territory';
import { router } from 'expo-router';
import { t } from 'i18next';
import sortBy from 'lodash/sortBy.js';
import Castle from 'lucide-react-native/icons/castle';
import Flag from 'lucide-react-native/icons/flag';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress.tsx';
import { Footer, ScrollArea } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { TargetProps } from './TargetRoute.tsx';

export const TerritoryTab = observer(function TerritoryTab(): ReactElement {
  const { view, isOfficer } = useAlliance();
  const targets = sortBy(view.list(territoryTargets), ['createdAt', 'name', 'id']);
  return (
    <>
      <ScrollArea>
        {targets.map((target) => (
          <TargetCard key={target.id} target={target} />
        ))}
        {targets.length === 0 && (
          <EmptyState
            icon={Flag}
            title={t('season.territory.emptyTitle')}
            message={isOfficer ? t('season.territory.officerMessage') : t('season.territory.memberMessage')}
          />
        )}
      </ScrollArea>
      {isOfficer && (
        <Footer>
          <Button label={t('season.territory.add')} icon={Plus} onPress={() => router.push('/season/targets/new')} />
        </Footer>
      )}
    </>
  );
});

const TargetCard = observer(function TargetCard({ target }: TargetProps): ReactElement {
  const openChecks = listOpenChecks(target);
  const [nextCheck] = openChecks;
  const count = READINESS_CHECKS.length;
  const doneCount = count - openChecks.length;
  const color = nextCheck ? 'accent' : 'success';
  return (
    <Card onPress={() => router.push(`/season/targets/${target.id}`)}>
      <Row gap={spacing.card}>
        <IconTile icon={target.kind === 'city' ? Landmark : Castle} color={color} />
        <Column gap={0} fills>
          <Text variant="heading">{target.name}</Text>
          <Text variant="caption" color="textSecondary">
            {t('season.territory.summary', { kind: t(`season.territory.kinds.${target.kind}`), level: target.level })}
          </Text>
        </Column>
        <PendingChip isPending={useAlliance().view.isPending(territoryTargets, target)}>
          <Chip
            label={nextCheck ? t('season.done', { doneCount, count }) : t('season.territory.ready')}
            color={color}
          />
        </PendingChip>
      </Row>
      <ProgressBar fraction={doneCount / count} color={color} />
      {nextCheck && (
        <Text variant="caption" color="textSecondary">
          {t('season.territory.next', { check: t(`season.territory.checks.${nextCheck}.title`) })}
        </Text>
      )}
    </Card>
  );
});
