import { exercises, type Exercise } from '@alliance/core/exercises/tables';
import type { ExerciseKind } from '@alliance/core/game/exercises';
import maxBy from 'lodash/maxBy.js';
import type { Demo } from './Demo.ts';

export async function getLatestExercise(demo: Demo, kind: ExerciseKind): Promise<Exercise> {
  const exercise = maxBy(await demo.records.listBy(exercises, 'kind', kind), 'date');
  if (!exercise) throw new Error(`The demo has no Exercise of kind ${kind}`);
  return exercise;
}
