import { exercises } from '@alliance/core/exercises/tables';
import { EXERCISE_KINDS } from '@alliance/core/game/exercises';
import { getGameTimestamp } from '@alliance/core/time/gameTime';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { AllianceStore } from '../../sync/AllianceStore.ts';
import type { MenuItem } from '../../ui/dialogs.tsx';
import type { EventItem } from '../events/eventItems.ts';
import { EXERCISE_ICONS } from './exerciseIcons.ts';
import { ExerciseRow } from './ExerciseRow.tsx';

export function listExerciseItems({ view, profile }: AllianceStore): EventItem[] {
  return view.list(exercises).map((exercise) => ({
    key: exercise.id,
    category: 'exercise',
    // A record has no time of day, so it sorts at the start of its game day.
    startsAt: getGameTimestamp(exercise.date, '00:00', profile.resetTime),
    isPast: true,
    element: <ExerciseRow exercise={exercise} />,
  }));
}

export function listExerciseMenuItems(): MenuItem[] {
  return EXERCISE_KINDS.map((kind) => ({
    label: t(`exercises.kinds.${kind}`),
    detail: t('exercises.add'),
    icon: EXERCISE_ICONS[kind],
    onPress: () => router.push(`/exercises/new/${kind}`),
  }));
}
