import type { ReactElement } from 'react';
import { ExerciseRoute } from '../../../../features/exercises/ExerciseRoute.tsx';
import { EditExerciseScreen } from '../../../../features/exercises/ExerciseFormScreens.tsx';

export default function Route(): ReactElement {
  return <ExerciseRoute screen={EditExerciseScreen} />;
}
