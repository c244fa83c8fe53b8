import clamp from 'lodash/clamp.js';
import sharp from 'sharp';
import { getHeight, getHorizontalOverlap, getMedian, getWidth, type Box } from './box.ts';
import { labelComponents, type Component, type Plane } from './components.ts';
import { expandBox, getLuma, getPixelLuma, getSurroundingColor, type RgbImage } from './rgbImage.ts';

/** `solid` is dark text on a card. `outlined` is white text with a black outline. */
export type TextStyle = 'solid' | 'outlined';

/** The height to which a line is scaled before its ink is separated. */
export const INK_TEXT_HEIGHT = 48;
const MARGIN_RATIO = 0.16;
/** The luma by which a fill must exceed the lightest gap in its outline. */
const MIN_FILL_DEPTH = 10;
const MIN_RELATIVE_PEAK_DEPTH = 0.36;
/** In pixels at `INK_TEXT_HEIGHT`. */
const MIN_STROKE_AREA = 60;
const MIN_STROKE_WIDTH = 3.5;

export async function resizePlane(plane: Plane, width: number, height: number): Promise<Plane> {
  const { data, info } = await sharp(plane.data, { raw: { width: plane.width, height: plane.height, channels: 1 } })
    .resize(Math.max(1, Math.round(width)), Math.max(1, Math.round(height)), { fit: 'fill' })
    .toColourspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export async function sharpenInk(ink: Plane, radius: number): Promise<Plane> {
  const blurredData = await sharp(ink.data, { raw: { width: ink.width, height: ink.height, channels: 1 } })
    .blur(radius)
    .toColourspace('b-w')
    .raw()
    .toBuffer();
  return { ...ink, data: ink.data.map((value, index) => clamp(2 * value - (blurredData[index] ?? 0), 0, 255)) };
}

function cropLuma(image: RgbImage, box: Box): Plane {
  const width = getWidth(box);
  const data = new Uint8Array(width * getHeight(box));
  for (let index = 0; index < data.length; index++) {
    data[index] = getPixelLuma(image, (box.top + Math.floor(index / width)) * image.width + box.left + (index % width));
  }
  return { data, width, height: getHeight(box) };
}

function getLumaQuantile(data: Uint8Array, fraction: number): number {
  const histogram = new Uint32Array(256);
  for (const value of data) histogram[value] = (histogram[value] ?? 0) + 1;
  let remainingCount = Math.floor((data.length - 1) * fraction);
  return Math.max(
    0,
    histogram.findIndex((count) => (remainingCount -= count) < 0),
  );
}

/** Maps `blankLuma` to 0 and `inkLuma` to 255. */
function stretchContrast(luma: Uint8Array, blankLuma: number, inkLuma: number): Uint8Array {
  const gain = 255 / (inkLuma - blankLuma || 1);
  return luma.map((value) => Math.max(0, Math.min(255, (value - blankLuma) * gain)));
}

/**
 * Returns, for each pixel, the darkest luma on its lightest path to the border (greyscale reconstruction). Only the
 * inside of an outline is lighter than that, and no threshold is needed for blurred outlines.
 */
function reconstructFromBorder({ data, width, height }: Plane): Uint8Array {
  const levels = new Uint8Array(data.length);
  const isQueued = new Uint8Array(data.length);
  const queuesByLevel = Array.from({ length: 256 }, (): number[] => []);
  function enqueuePixel(index: number, maxLevel: number): void {
    if (isQueued[index] !== 0) return;
    isQueued[index] = 1;
    levels[index] = Math.min(maxLevel, data[index] ?? 0);
    queuesByLevel[levels[index]]?.push(index);
  }

  for (let index = 0; index < data.length; index++) {
    const x = index % width;
    if (x === 0 || x === width - 1 || index < width || index >= width * (height - 1)) enqueuePixel(index, 255);
  }
  for (let level = 255; level >= 0; level--) {
    // The queue grows while it is iterated.
    for (const index of queuesByLevel[level] ?? []) {
      for (const offset of [-width, -1, 1, width]) enqueuePixel(index + offset, level);
    }
  }
  return levels;
}

/** Background that is enclosed between two outlines looks like fill. Of such small regions, only points are text. */
function dropSpecks(regions: readonly Component[]): Component[] {
  const isStroke = (region: Component): boolean =>
    region.area >= MIN_STROKE_AREA && region.area >= getHeight(region) * MIN_STROKE_WIDTH;
  const baseline = getMedian(regions.filter(isStroke).map(({ bottom }) => bottom));
  const isPoint = (region: Component): boolean =>
    Math.abs(region.bottom - baseline - 1) <= 4 && getHeight(region) <= INK_TEXT_HEIGHT / 3;
  const points = regions.filter((region) => !isStroke(region) && isPoint(region));
  const isPointOrColon = (region: Component): boolean =>
    points.some(
      (point) =>
        getHorizontalOverlap(point, region) >= getWidth(point) / 2 &&
        Math.abs(point.top - region.top) <= INK_TEXT_HEIGHT / 2,
    );
  return regions.filter((region) => isStroke(region) || isPointOrColon(region));
}

function separateFill(luma: Plane): Uint8Array {
  const levels = reconstructFromBorder(luma);
  const depths = luma.data.map((value, index) => value - (levels[index] ?? 0));
  const { components, labels } = labelComponents({
    ...luma,
    data: depths.map((depth) => Number(depth >= MIN_FILL_DEPTH)),
  });
  const peakDepths = new Uint8Array(components.length + 1);
  for (const [index, label] of labels.entries()) {
    peakDepths[label] = Math.max(peakDepths[label] ?? 0, depths[index] ?? 0);
  }
  // Ringing around the outline also forms enclosed regions, but shallow ones.
  const minPeakDepth = Math.max(MIN_FILL_DEPTH, getLumaQuantile(depths, 0.97) * MIN_RELATIVE_PEAK_DEPTH);
  const deepRegions = components.filter((_, index) => (peakDepths[index + 1] ?? 0) >= minPeakDepth);
  const glyphs = new Set(dropSpecks(deepRegions));
  const isGlyphLabel = [false, ...components.map((component) => glyphs.has(component))];
  const isFill = (index: number): boolean => isGlyphLabel[labels[index] ?? 0] ?? false;
  const fillLumas = luma.data.filter((_, index) => isFill(index));
  const ink = stretchContrast(luma.data, getLumaQuantile(luma.data, 0.1), getLumaQuantile(fillLumas, 0.9));
  return ink.map((value, index) => (isFill(index) ? value : 0));
}

/** Returns the text in `box` as ink from 0 (blank) to 255, with a margin, scaled to `INK_TEXT_HEIGHT`. */
export async function extractInk(image: RgbImage, box: Box, style: TextStyle): Promise<Plane> {
  const margin = getHeight(box) * MARGIN_RATIO;
  // Solid text gets no side margin, which could include the edge of an avatar.
  const crop = cropLuma(image, expandBox(image, box, style === 'outlined' ? margin / 2 : 0.5, margin));
  const scale = INK_TEXT_HEIGHT / getHeight(box);
  const luma = await resizePlane(crop, crop.width * scale, crop.height * scale);
  if (style === 'outlined') return { ...luma, data: separateFill(luma) };

  const backgroundLuma = getLuma(...getSurroundingColor(image, box));
  const inkLuma = getLumaQuantile(luma.data, 0.03);
  const noiseLuma = (backgroundLuma - inkLuma) * 0.08;
  return { ...luma, data: stretchContrast(luma.data, backgroundLuma - noiseLuma, inkLuma) };
}
