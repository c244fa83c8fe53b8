import { getExerciseRanking, getRelativeChange } from '@alliance/core/exercises/exerciseQueries';
import type { Exercise } from '@alliance/core/exercises/tables';
import { formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import type { EventRanking } from '@alliance/core/scores/eventRanking';
import { router } from 'expo-router';
import { t } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatDate } from '../../i18n/formatTime.ts';
import { Card } from '../../ui/Card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';
import { formatChange } from './formatChange.ts';

const METRICS = [
  { name: 'total', getValue: ({ total, entries }: EventRanking) => (entries.length > 0 ? total : null) },
  { name: 'average', getValue: ({ average }: EventRanking) => average },
  { name: 'recorded', getValue: ({ entries }: EventRanking) => entries.length },
] as const;

interface ComparisonCardProps {
  readonly ranking: EventRanking;
  readonly previousExercise: Exercise;
}

/** Compares `ranking` with `previousExercise`, which a tap opens. */
export const ComparisonCard = observer(function ComparisonCard({
  ranking,
  previousExercise,
}: ComparisonCardProps): ReactElement {
  const previousRanking = getExerciseRanking(useAlliance().view, previousExercise);
  const { id, date, tier } = previousExercise;
  return (
    <Card onPress={() => router.push(`/exercises/${id}`)}>
      <Row>
        <Column fills>
          <Text variant="captionStrong" color="textSecondary">
            {t('exercises.comparison.title', { date: formatDate(date), tier })}
          </Text>
        </Column>
        <ChevronRight size={18} color={colors.textMuted} />
      </Row>
      <Row align="flex-start">
        {METRICS.map(({ name, getValue }) => (
          <MetricChange
            key={name}
            label={t(`exercises.comparison.${name}`)}
            value={getValue(ranking)}
            previousValue={getValue(previousRanking)}
          />
        ))}
      </Row>
    </Card>
  );
});

interface MetricChangeProps {
  readonly label: string;
  readonly value: number | null;
  readonly previousValue: number | null;
}

function MetricChange({ label, value, previousValue }: MetricChangeProps): ReactElement {
  const change = getRelativeChange(value, previousValue);
  const { text, color } = change === null ? { text: t('exercises.noValue'), color: undefined } : formatChange(change);
  return (
    <Column gap={0} fills>
      <Text variant="heading" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {text}
      </Text>
      <Text variant="caption">{label}</Text>
      <Text variant="caption" color="textMuted">
        {previousValue === null
          ? t('common.noRecord')
          : t('exercises.comparison.was', { value: formatCompactAmount(previousValue) })}
      </Text>
    </Column>
  );
}
