import {
  findDamage,
  findPreviousExercise,
  getExerciseRanking,
  getRelativeChange,
  listMembersWithoutDamage,
} from '@alliance/core/exercises/exerciseQueries';
import type { Exercise } from '@alliance/core/exercises/tables';
import type { Member } from '@alliance/core/members/tables';
import { formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import { router } from 'expo-router';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Column } from '../../ui/layout.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { RankingRow } from '../scores/RankingRow.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { ComparisonCard } from './ComparisonCard.tsx';
import { ExerciseHero } from './ExerciseHero.tsx';
import { EXERCISE_ICONS } from './exerciseIcons.ts';
import type { ExerciseProps } from './ExerciseRoute.tsx';
import { formatChange } from './formatChange.ts';
import { usePreviousExercise } from './usePreviousExercise.ts';

interface DamageEntry {
  readonly member: Member;
  readonly value: number | null;
  readonly position?: number;
}

export const ExerciseRanking = observer(function ExerciseRanking({ exercise }: ExerciseProps): ReactElement {
  const { view, isOfficer } = useAlliance();
  const { id, kind, date, notes } = exercise;
  const ranking = getExerciseRanking(view, exercise);
  const hasResults = ranking.entries.length > 0;
  const previousExercise = usePreviousExercise(kind, date);
  const isFirst = findPreviousExercise(view, kind, date) === undefined;
  const unrecordedEntries = hasResults
    ? listMembersWithoutDamage(view, exercise).map((member) => ({ member, value: null }))
    : [];
  return (
    <SectionedList<DamageEntry>
      sections={[
        { key: 'ranked', title: t('scores.ranking'), trailing: ranking.entries.length, items: ranking.entries },
        {
          key: 'unrecorded',
          title: t('common.noRecord'),
          trailing: unrecordedEntries.length,
          items: unrecordedEntries,
        },
      ]}
      getKey={({ member }) => member.id}
      renderItem={(entry) => <DamageRow entry={entry} previousExercise={previousExercise} />}
      header={
        <>
          <ExerciseHero exercise={exercise} ranking={ranking} />
          {hasResults && previousExercise && <ComparisonCard ranking={ranking} previousExercise={previousExercise} />}
          {hasResults && isFirst && (
            <Footnote>{t('exercises.comparison.first', { name: t(`exercises.kinds.${kind}`) })}</Footnote>
          )}
          {notes.trim() !== '' && (
            <Card style={{ gap: spacing.tiny }}>
              <Text variant="captionStrong" color="textSecondary">
                {t('exercises.form.notes')}
              </Text>
              <Text selectable>{notes}</Text>
            </Card>
          )}
        </>
      }
      empty={
        <EmptyState
          icon={EXERCISE_ICONS[kind]}
          color="shield"
          title={t('exercises.empty.title')}
          message={t(isOfficer ? 'exercises.empty.officer' : 'exercises.empty.member')}
        >
          {isOfficer && (
            <Button label={t('exercises.empty.action')} onPress={() => router.push(`/exercises/${id}/edit`)} />
          )}
        </EmptyState>
      }
    />
  );
});

interface DamageRowProps {
  readonly entry: DamageEntry;
  readonly previousExercise: Exercise | undefined;
}

const DamageRow = observer(function DamageRow({
  entry: { member, value, position },
  previousExercise,
}: DamageRowProps): ReactElement {
  const { view } = useAlliance();
  const previousValue = previousExercise ? findDamage(view, previousExercise, member.id) : null;
  const change = getRelativeChange(value, previousValue);
  const changeLabel = change === null ? undefined : formatChange(change);
  const subtitle =
    previousValue === null ? undefined : t('exercises.previousValue', { value: formatCompactAmount(previousValue) });
  const trailing =
    value === null ? (
      <Chip label={t('common.noRecord')} isDashed />
    ) : (
      <Column gap={0} align="flex-end">
        <Text variant="number">{formatCompactAmount(value)}</Text>
        {changeLabel && (
          <Text variant="chip" color={changeLabel.color}>
            {changeLabel.text}
          </Text>
        )}
      </Column>
    );
  return <RankingRow member={member} position={position} subtitle={subtitle} trailing={trailing} />;
});
