import { createExercise, updateExercise } from '@alliance/core/exercises/exerciseCommands';
import {
  createExerciseFormSchema,
  type ExerciseDetails,
  type ExerciseFormValues,
} from '@alliance/core/exercises/exerciseForm';
import { findPreviousExercise } from '@alliance/core/exercises/exerciseQueries';
import { exercises, type Exercise } from '@alliance/core/exercises/tables';
import type { ExerciseKind } from '@alliance/core/game/exercises';
import { DateSchema } from '@alliance/core/time/calendar';
import { getGameDay } from '@alliance/core/time/gameTime';
import { router, useLocalSearchParams } from 'expo-router';
import isEmpty from 'lodash/isEmpty.js';
import pick from 'lodash/pick.js';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import * as v from 'valibot';
import { getValidationMessage } from '../../i18n/messages.ts';
import { useServices } from '../../services.ts';
import { useScoreDraft, type ScoreDraft } from '../scores/useScoreDraft.ts';
import { useDraftForm } from '../shared/useDraftForm.ts';
import { useAlliance } from '../shell/contexts.ts';

interface ExerciseFormState {
  readonly control: Control<ExerciseFormValues, unknown, ExerciseDetails>;
  readonly scoreDraft: ScoreDraft;
  readonly hasDraft: boolean;
  /** The first reason why the last save failed, for a field that may be scrolled out of view. */
  readonly errorMessage: string | undefined;
  readonly clearDrafts: () => void;
  readonly saveExercise: () => Promise<void>;
}

/** The state of the form that corrects `exercise`, or that records a new one of `kind`. Call it in an observer. */
export function useExerciseForm(kind: ExerciseKind, exercise: Exercise | undefined): ExerciseFormState {
  const alliance = useAlliance();
  const { view } = alliance;
  const { playHaptic } = useServices();
  const [exerciseId] = useState(() => exercise?.id ?? alliance.createId());
  const draftId = exercise?.id ?? `new-${kind}`;
  const gameDay = getGameDay(alliance.clock.observeMinute(), alliance.profile.resetTime);
  // A scheduled Exercise links here with its game day.
  const { date: linkedDate } = useLocalSearchParams();
  const defaultDate = v.is(DateSchema, linkedDate) ? linkedDate : gameDay;
  const initialTier = (exercise ?? findPreviousExercise(view, kind, gameDay))?.tier;
  const { form, editedFields, keepFields, clearDraft } = useDraftForm(
    `exercise:${draftId}`,
    createExerciseFormSchema({ id: exerciseId, kind, gameDay, storedExercises: view.listBy(exercises, 'kind', kind) }),
    { date: exercise?.date ?? defaultDate, tier: initialTier?.toString() ?? '', notes: exercise?.notes ?? '' },
  );
  const scoreDraft = useScoreDraft(draftId);

  function setScoreText(cellKey: string, text: string): void {
    // A new record that is finished after the next reset still belongs to the day on which it was started.
    if (!exercise && editedFields.date === undefined) keepFields({ date: form.getValues('date') });
    scoreDraft.setText(cellKey, text);
  }

  function clearDrafts(): void {
    clearDraft();
    scoreDraft.clear();
  }

  async function submitDetails(details: ExerciseDetails): Promise<void> {
    if (!scoreDraft.validateCells()) return;
    const { entries } = scoreDraft;
    const isSaved = exercise
      ? await alliance.submit(updateExercise, { exerciseId, entries, ...pick(details, Object.keys(editedFields)) })
      : await alliance.submit(createExercise, { exerciseId, entries, kind, ...details });
    if (!isSaved) return;
    clearDrafts();
    playHaptic('success');
    if (exercise) router.dismissTo(`/exercises/${exerciseId}`);
    else router.replace(`/exercises/${exerciseId}`);
  }

  const [fieldError] = Object.values(form.formState.errors);
  return {
    control: form.control,
    scoreDraft: { ...scoreDraft, setText: setScoreText },
    hasDraft: !isEmpty(editedFields) || scoreDraft.unsavedCount > 0,
    errorMessage: fieldError ? getValidationMessage(fieldError.message ?? '') : scoreDraft.errorMessage,
    clearDrafts,
    saveExercise: form.handleSubmit(submitDetails),
  };
}
