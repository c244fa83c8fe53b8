import * as v from 'valibot';
import { defineTable } from '../records/table.ts';

const PointSchema = v.object({ x: v.number(), y: v.number() });
export type Point = v.InferOutput<typeof PointSchema>;

const HivePinSchema = v.object({
  id: v.string(),
  /** Marks the Marshal's Guard, the centre of the ring layout. At most one pin has it. */
  isGuard: v.boolean(),
  /** A member has at most one pin. */
  memberId: v.nullable(v.string()),
  label: v.string(),
  /** The game's coordinates, whose y increases upward. They position the pin on the grid. */
  coordinates: v.nullable(PointSchema),
  /** Fractions of the image's width and height, from its top left corner. */
  imagePosition: v.nullable(PointSchema),
});
export type HivePin = v.InferOutput<typeof HivePinSchema>;

export const hivePins = defineTable({
  name: 'hivePins',
  schema: HivePinSchema,
  keyFields: ['id'],
  indexFields: [],
  readers: 'alliance',
});

const HiveImageSchema = v.object({ id: v.string(), width: v.number(), height: v.number() });
export type HiveImage = v.InferOutput<typeof HiveImageSchema>;

/** Describes the alliance's one image. Each upload has a new `id`, and the bytes load from a route. */
export const hiveImages = defineTable({
  name: 'hiveImages',
  schema: HiveImageSchema,
  keyFields: [],
  indexFields: [],
  readers: 'alliance',
});
