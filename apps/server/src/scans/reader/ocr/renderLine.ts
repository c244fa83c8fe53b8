import { cropPlane, type Plane } from '../pixels/components.ts';
import { resizePlane, sharpenInk } from '../pixels/ink.ts';
import { widenGaps } from '../pixels/inkSegments.ts';

/** Tesseract's errors differ between renderings of the same ink, so agreement between them is evidence. */
export interface Rendering {
  /** The blank rows above and below the ink, as a fraction of its height. */
  readonly padding: number;
  /** The horizontal stretch. */
  readonly aspect: number;
  /** Above 1 thins the strokes, below 1 thickens them. */
  readonly gamma: number;
  /** Skips Tesseract's own search for the baseline. */
  readonly isRaw?: boolean;
  /** The radius of an unsharp mask in pixels of the ink. It reopens the counters of blurred digits. */
  readonly sharpening?: number;
  /** The blank columns added between glyphs, in pixels of the ink. They keep a decimal point from being skipped. */
  readonly spacing?: number;
}

/** The input height of Tesseract's LSTM models is 36 or 48 pixels. */
const LINE_HEIGHT = 48;
const SIDE_PADDING = 10;
/** Far more than the longest line. It bounds the time that one call can take. */
const MAX_LINE_WIDTH = 1200;
const INK_THRESHOLD = 110;

/** Removes the blank rows above and below the ink. */
function trimRows(ink: Plane): Plane {
  const firstIndex = ink.data.findIndex((value) => value >= INK_THRESHOLD);
  if (firstIndex === -1) return ink;
  const lastIndex = ink.data.findLastIndex((value) => value >= INK_THRESHOLD);
  const top = Math.max(0, Math.floor(firstIndex / ink.width) - 1);
  const bottom = Math.min(ink.height, Math.floor(lastIndex / ink.width) + 2);
  return cropPlane(ink, { left: 0, top, right: ink.width, bottom });
}

/** Returns `ink` as black text on white in a PGM file. */
export async function renderLine(ink: Plane, rendering: Rendering): Promise<Buffer> {
  const { padding, aspect, gamma, sharpening, spacing } = rendering;
  const sharpenedInk = sharpening === undefined ? ink : await sharpenInk(ink, sharpening);
  const trimmedInk = trimRows(spacing === undefined ? sharpenedInk : widenGaps(sharpenedInk, spacing));
  const textHeight = Math.round(LINE_HEIGHT / (1 + 2 * padding));
  const textWidth = Math.min(MAX_LINE_WIDTH, (trimmedInk.width / trimmedInk.height) * textHeight * aspect);
  const lumasByInk = Uint8Array.from({ length: 256 }, (_, value) => 255 - 255 * (value / 255) ** gamma);
  const luma = { ...trimmedInk, data: trimmedInk.data.map((value) => lumasByInk[value] ?? 0) };
  const text = await resizePlane(luma, textWidth, textHeight);

  const width = text.width + 2 * SIDE_PADDING;
  const top = (LINE_HEIGHT - textHeight) >> 1;
  const pixels = Buffer.alloc(width * LINE_HEIGHT, 255);
  for (let y = 0; y < text.height; y++) {
    pixels.set(text.data.subarray(y * text.width, (y + 1) * text.width), (top + y) * width + SIDE_PADDING);
  }
  return Buffer.concat([Buffer.from(`P5\n${width} ${LINE_HEIGHT}\n255\n`), pixels]);
}
