import { ExerciseKindSchema } from '@alliance/core/exercises/tables';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { useReducer, type ReactElement } from 'react';
import * as v from 'valibot';
import { StackHeader } from '../../ui/headers.tsx';
import { ScreenFrame } from '../../ui/Screen.tsx';
import { HistoryGate } from '../shared/HistoryGate.tsx';
import { OfficersOnly } from '../shared/OfficersOnly.tsx';
import { NotFoundScreen } from '../shell/NotFoundScreen.tsx';
import { ExerciseForm } from './ExerciseForm.tsx';
import type { ExerciseProps } from './ExerciseRoute.tsx';

/** Returns a `key` and a function that changes it. */
function useRemountKey(): [number, () => void] {
  return useReducer((mountCount: number) => mountCount + 1, 0);
}

export function NewExerciseScreen(): ReactElement {
  const { kind } = useLocalSearchParams();
  const [formKey, remountForm] = useRemountKey();
  if (!v.is(ExerciseKindSchema, kind)) return <NotFoundScreen />;
  return (
    <OfficersOnly>
      <ScreenFrame
        header={<StackHeader title={t(`exercises.kinds.${kind}`)} subtitle={t('exercises.form.newSubtitle')} />}
      >
        <ExerciseForm key={`${kind}${formKey}`} kind={kind} onDiscard={remountForm} />
      </ScreenFrame>
    </OfficersOnly>
  );
}

export function EditExerciseScreen({ exercise }: ExerciseProps): ReactElement {
  const { kind, week } = exercise;
  const [formKey, remountForm] = useRemountKey();
  return (
    <OfficersOnly>
      <ScreenFrame
        header={<StackHeader title={t(`exercises.kinds.${kind}`)} subtitle={t('exercises.form.editSubtitle')} />}
      >
        <HistoryGate from={week} isPadded>
          <ExerciseForm key={formKey} kind={kind} exercise={exercise} onDiscard={remountForm} />
        </HistoryGate>
      </ScreenFrame>
    </OfficersOnly>
  );
}
