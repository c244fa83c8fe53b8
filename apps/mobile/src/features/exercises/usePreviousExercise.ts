import { findPreviousExercise } from '@alliance/core/exercises/exerciseQueries';
import type { Exercise } from '@alliance/core/exercises/tables';
import type { ExerciseKind } from '@alliance/core/game/exercises';
import type { CalendarDate } from '@alliance/core/time/calendar';
import { useEffect } from 'react';
import { useAlliance } from '../shell/contexts.ts';

/** Returns the Exercise of `kind` before `date` once the phone holds its scores, which it requests. Call it in an observer. */
export function usePreviousExercise(kind: ExerciseKind, date: CalendarDate): Exercise | undefined {
  const alliance = useAlliance();
  const previousExercise = findPreviousExercise(alliance.view, kind, date);
  const week = previousExercise?.week;
  useEffect(() => {
    if (week) alliance.requestHistory(week);
  }, [alliance, week]);
  const { historyStart } = alliance;
  return week && historyStart && historyStart <= week ? previousExercise : undefined;
}
