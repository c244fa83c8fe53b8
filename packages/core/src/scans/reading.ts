import * as v from 'valibot';
import { AmountSchema } from '../numbers/parseAmount.ts';

export const SCAN_KINDS = [
  'participants',
  'resultsMail',
  'total',
  'battle',
  'assist',
  'strategy',
  'exercise',
  'members',
  'power',
  'donations',
  'vs',
] as const;
export const ScanKindSchema = v.picklist(SCAN_KINDS);
export type ScanKind = v.InferOutput<typeof ScanKindSchema>;

/** A review highlights whatever has a lower confidence. */
export const CONFIDENCE_THRESHOLD = 0.6;

const ConfidenceSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));
const PixelCountSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

/** In pixels of the image after its EXIF orientation is applied. */
const BoundingBoxSchema = v.object({
  left: PixelCountSchema,
  top: PixelCountSchema,
  width: PixelCountSchema,
  height: PixelCountSchema,
});
export type BoundingBox = v.InferOutput<typeof BoundingBoxSchema>;

const ScanLabelSchema = v.picklist(['totalPower', 'heroPower', 'total', 'battle', 'assist', 'strategy']);
export type ScanLabel = v.InferOutput<typeof ScanLabelSchema>;

export const ScanRowSchema = v.object({
  /** The most probable spelling, without the alliance tag. */
  name: v.string(),
  /** Other readings of the same pixels, for the name matcher. */
  alternativeNames: v.array(v.string()),
  /** The alliance tag without brackets, or null when the row shows none. */
  tag: v.nullable(v.string()),
  /** Null when the value is unreadable. */
  value: v.nullable(AmountSchema),
  /**
   * The power basis of a `participants` row, the category of a `resultsMail` MVP, or the selected tab of a Canyon
   * board, which can differ from the requested kind. Null when absent or unreadable.
   */
  label: v.nullable(ScanLabelSchema),
  /** Covers the value and the legibility of the row. `matchScanRows` lowers it to cover the match too. */
  confidence: ConfidenceSchema,
  /** The 1-based ranking position, or null when the screen shows none or it is unreadable. */
  position: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(1))),
  /** The viewer's own row below the list. It repeats in every screenshot and is outside the descending order. */
  isPinned: v.boolean(),
  /** Contains the name and the value. */
  box: BoundingBoxSchema,
});
export type ScanRow = v.InferOutput<typeof ScanRowSchema>;

const ScanOutcomeSchema = v.object({
  /** Null when the scores are equal. */
  result: v.nullable(v.picklist(['win', 'loss'])),
  ownScore: AmountSchema,
  opponentScore: AmountSchema,
  confidence: ConfidenceSchema,
  /** Contains both scores. */
  box: BoundingBoxSchema,
});
export type ScanOutcome = v.InferOutput<typeof ScanOutcomeSchema>;

export const ScanReadingSchema = v.object({
  imageWidth: PixelCountSchema,
  imageHeight: PixelCountSchema,
  /** From top to bottom. Empty when the image has no list of the requested kind. */
  rows: v.array(ScanRowSchema),
  /** The score panel of a `resultsMail`. Null for other kinds and when no panel was found. */
  outcome: v.nullable(ScanOutcomeSchema),
});
export type ScanReading = v.InferOutput<typeof ScanReadingSchema>;
