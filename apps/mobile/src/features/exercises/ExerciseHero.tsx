import { exercises } from '@alliance/core/exercises/tables';
import { formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import type { EventRanking } from '@alliance/core/scores/eventRanking';
import { scores } from '@alliance/core/scores/tables';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Chip } from '../../ui/Chip.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { OwnScore } from '../scores/OwnScore.tsx';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { EXERCISE_ICONS } from './exerciseIcons.ts';
import type { ExerciseProps } from './ExerciseRoute.tsx';

export const ExerciseHero = observer(function ExerciseHero({
  exercise,
  ranking,
}: ExerciseProps & { readonly ranking: EventRanking }): ReactElement {
  const { view } = useAlliance();
  const { id, kind, tier } = exercise;
  const isPending =
    view.isPending(exercises, exercise) || view.hasPendingChange(scores, ({ eventId }) => eventId === id);
  return (
    <HeroCard color="shield">
      <Row justify="space-between" wraps>
        <Text variant="label" color="shield">
          {t(`exercises.totals.${kind}`)}
        </Text>
        <Row>
          <PendingChip isPending={isPending} />
          <Chip label={t('exercises.tierValue', { tier })} icon={EXERCISE_ICONS[kind]} color="shield" />
        </Row>
      </Row>
      {ranking.average === null ? (
        <Text variant="title">{t('common.noRecord')}</Text>
      ) : (
        <Column gap={0}>
          <Text variant="hero">{formatCompactAmount(ranking.total)}</Text>
          <Text color="textSecondary">
            {t('exercises.summary', { count: ranking.entries.length, average: formatCompactAmount(ranking.average) })}
          </Text>
        </Column>
      )}
      <OwnScore ranking={ranking} formatValue={formatCompactAmount} />
    </HeroCard>
  );
});
