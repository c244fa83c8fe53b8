import { exercises, type Exercise } from '@alliance/core/exercises/tables';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ComponentType, ReactElement } from 'react';
import { useAlliance } from '../shell/contexts.ts';
import { NotFoundScreen } from '../shell/NotFoundScreen.tsx';

export interface ExerciseProps {
  readonly exercise: Exercise;
}

/** Renders `screen` with the Exercise that the route's `exerciseId` names, for as long as it exists. */
export const ExerciseRoute = observer(function ExerciseRoute({
  screen: ExerciseComponent,
}: {
  readonly screen: ComponentType<ExerciseProps>;
}): ReactElement {
  const { exerciseId } = useLocalSearchParams<{ exerciseId: string }>();
  const exercise = useAlliance().view.get(exercises, { id: exerciseId });
  if (!exercise)
    return <NotFoundScreen title={t('exercises.deleted.title')} message={t('exercises.deleted.message')} />;
  return <ExerciseComponent exercise={exercise} />;
});
