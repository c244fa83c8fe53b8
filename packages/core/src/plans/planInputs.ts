import * as v from 'valibot';
import { MAX_STARTER_COUNT } from '../game/storms.ts';
import { IdSchema } from '../records/id.ts';
import { createLineSchema, createOptionalLineSchema } from '../text/textSchema.ts';
import { MAX_LABEL_LENGTH } from './maps.ts';
import { AssignmentSchema } from './tables.ts';

export const MAX_SAVED_PLAN_COUNT = 30;

/** An empty label restores the building's usual name. */
export const LabelSchema = createOptionalLineSchema(MAX_LABEL_LENGTH);
export const PlanNameSchema = createLineSchema(40);

export const ProposedAssignmentsSchema = v.pipe(
  v.array(v.object({ ...AssignmentSchema.entries, memberId: IdSchema })),
  v.maxLength(MAX_STARTER_COUNT),
);
