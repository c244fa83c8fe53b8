import type { ReactElement } from 'react';
import { NewExerciseScreen } from '../../../../features/exercises/ExerciseFormScreens.tsx';

export default function Route(): ReactElement {
  return <NewExerciseScreen />;
}
