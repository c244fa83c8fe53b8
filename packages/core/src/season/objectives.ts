import sortBy from 'lodash/sortBy.js';
import type { Season } from '../game/seasons.ts';
import type { RecordView } from '../records/recordStore.ts';
import { createLineSchema } from '../text/textSchema.ts';
import { objectives, type Objective } from './tables.ts';

export const MAX_OBJECTIVE_COUNT = 30;

export const ObjectiveTitleSchema = createLineSchema(80);

export function listObjectives(view: RecordView, season: Season): Objective[] {
  const seasonObjectives = view.list(objectives).filter((objective) => objective.season === season);
  return sortBy(seasonObjectives, ['sortIndex', 'id']);
}
