import * as v from 'valibot';
import { IdSchema } from '../records/id.ts';
import { createOptionalLineSchema } from '../text/textSchema.ts';
import { MAX_COORDINATE } from './coordinates.ts';

export const MAX_PIN_COUNT = 200;
const MAX_LABEL_LENGTH = 30;
/** The numbers of free tiles between neighbouring bases that a ring layout offers. */
export const GAP_TILE_COUNTS = [0, 1, 2] as const;

const RANGE_MESSAGE = `coordinateRange:${MAX_COORDINATE}`;

const CoordinateSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_COORDINATE, RANGE_MESSAGE));
export const CoordinatesSchema = v.object({ x: CoordinateSchema, y: CoordinateSchema });

/** A coordinate as typed into a form. */
export const CoordinateTextSchema = v.pipe(
  v.string(),
  v.trim(),
  v.regex(/^\d+$/, RANGE_MESSAGE),
  v.transform(Number),
  CoordinateSchema,
);

const FractionSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));
export const ImagePositionSchema = v.object({ x: FractionSchema, y: FractionSchema });

export const PinLabelSchema = createOptionalLineSchema(MAX_LABEL_LENGTH);

export const PinDetailsSchema = v.object({
  memberId: v.nullable(IdSchema),
  label: PinLabelSchema,
  coordinates: v.nullable(CoordinatesSchema),
});

export const RingLayoutInputSchema = v.object({
  guardCoordinates: CoordinatesSchema,
  gapTileCount: v.picklist(GAP_TILE_COUNTS),
  /** The id of the Guard's pin, unless it has one already. */
  guardPinId: IdSchema,
  /** Nearest first. `pinId` is used for a member who has no pin yet. */
  placements: v.pipe(v.array(v.object({ memberId: IdSchema, pinId: IdSchema })), v.maxLength(MAX_PIN_COUNT)),
});
export type RingLayoutInput = v.InferOutput<typeof RingLayoutInputSchema>;

/** The body of an upload and of a download of the hive image. */
export const HiveImageFileSchema = v.object({ imageBase64: v.string() });
