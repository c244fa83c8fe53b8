import type { ReactElement } from 'react';
import { ExerciseRoute } from '../../../../features/exercises/ExerciseRoute.tsx';
import { ExerciseScreen } from '../../../../features/exercises/ExerciseScreen.tsx';

export default function Route(): ReactElement {
  return <ExerciseRoute screen={ExerciseScreen} />;
}
