import { findDamage, getExerciseRanking } from '@alliance/core/exercises/exerciseQueries';
import type { Exercise } from '@alliance/core/exercises/tables';
import type { ExerciseKind } from '@alliance/core/game/exercises';
import type { Member } from '@alliance/core/members/tables';
import { formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { Footer, ScrollArea } from '../../ui/Screen.tsx';
import { DraftBanner } from '../scores/DraftBanner.tsx';
import { ScoreEntrySection } from '../scores/ScoreEntrySection.tsx';
import { ErrorBanner } from '../shared/ErrorBanner.tsx';
import { FormDateRow } from '../shared/FormDateRow.tsx';
import { FormTextField } from '../shared/FormTextField.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { TierField } from './TierField.tsx';
import { useExerciseForm } from './useExerciseForm.ts';
import { usePreviousExercise } from './usePreviousExercise.ts';

interface ExerciseFormProps {
  readonly kind: ExerciseKind;
  /** The record to correct. Omit it for a new one. */
  readonly exercise?: Exercise;
  /** Must mount the form again, so that it starts from the stored values. */
  readonly onDiscard: () => void;
}

export const ExerciseForm = observer(function ExerciseForm({
  kind,
  exercise,
  onDiscard,
}: ExerciseFormProps): ReactElement {
  const { view, activeMembers } = useAlliance();
  const { control, scoreDraft, hasDraft, errorMessage, clearDrafts, saveExercise } = useExerciseForm(kind, exercise);
  const [isRestored] = useState(hasDraft);
  const previousExercise = usePreviousExercise(kind, useWatch({ control, name: 'date' }));
  const scorers = exercise ? getExerciseRanking(view, exercise).entries.map(({ member }) => member) : [];

  function getPreviousValueText({ id }: Member): string | undefined {
    const value = previousExercise ? findDamage(view, previousExercise, id) : null;
    return value === null ? undefined : t('exercises.previousValue', { value: formatCompactAmount(value) });
  }

  function discardDraft(): void {
    clearDrafts();
    onDiscard();
  }

  return (
    <>
      <ScrollArea>
        {isRestored && <DraftBanner onDiscard={discardDraft} />}
        <FormDateRow
          control={control}
          name="date"
          label={t('exercises.form.date')}
          detail={t('exercises.form.dateDetail')}
        />
        <TierField kind={kind} control={control} />
        <FormTextField
          control={control}
          name="notes"
          label={t('exercises.form.notes')}
          placeholder={t('exercises.form.notesPlaceholder')}
          multiline
          style={styles.notes}
        />
        <ScoreEntrySection
          title={t(`exercises.amounts.${kind}`)}
          category="damage"
          draft={scoreDraft}
          memberIds={[...activeMembers, ...scorers].map(({ id }) => id)}
          getSubtitle={getPreviousValueText}
          example="23.36G"
        />
      </ScrollArea>
      <Footer>
        <ErrorBanner message={errorMessage} />
        <Button
          label={t(exercise ? 'exercises.form.update' : 'exercises.form.create')}
          isDisabled={exercise && !hasDraft}
          onPress={saveExercise}
        />
      </Footer>
    </>
  );
});

const styles = StyleSheet.create({ notes: { minHeight: 70 } });
