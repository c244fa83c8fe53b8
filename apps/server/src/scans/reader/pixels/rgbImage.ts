import sharp from 'sharp';
import type { Box } from './box.ts';

/** Three bytes a pixel, row by row. */
export interface RgbImage {
  readonly data: Uint8Array;
  readonly width: number;
  readonly height: number;
  /** The factor by which the upload was resized. */
  readonly scale: number;
}

export type Color = readonly [red: number, green: number, blue: number];

/** After the EXIF orientation is applied. */
export interface ImageSize {
  readonly width: number;
  readonly height: number;
}

const SHARP_OPTIONS = { autoOrient: true, limitInputPixels: 50_000_000 };
const MAX_INITIAL_PIXEL_COUNT = 2_500_000;
const MAX_PIXEL_COUNT = 4_000_000;
/** The game scales its text with the shorter side of the screen. These bounds keep text 12 to 40 pixels high. */
const MIN_WIDTH = 720;
const MAX_SHORT_SIDE = 1080;
/** A narrow strip is a crop of a larger screen, so its width says nothing about its text. */
const MAX_UPSCALED_HEIGHT = 1700;

export async function getImageSize(encodedImage: Uint8Array): Promise<ImageSize> {
  return (await sharp(encodedImage, SHARP_OPTIONS).metadata()).autoOrient;
}

export function getMaxScale({ width, height }: ImageSize): number {
  return Math.sqrt(MAX_PIXEL_COUNT / (width * height));
}

export function getInitialScale({ width, height }: ImageSize): number {
  const upscale = Math.max(1, Math.min(MIN_WIDTH / width, MAX_UPSCALED_HEIGHT / height));
  return Math.min(
    upscale,
    MAX_SHORT_SIDE / Math.min(width, height),
    Math.sqrt(MAX_INITIAL_PIXEL_COUNT / (width * height)),
  );
}

export async function decodeImage(
  encodedImage: Uint8Array,
  { width, height }: ImageSize,
  scale: number,
): Promise<RgbImage> {
  const { data, info } = await sharp(encodedImage, SHARP_OPTIONS)
    .flatten({ background: 'black' })
    .resize(Math.ceil(width * scale), Math.ceil(height * scale), { fit: 'fill' })
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, scale };
}

export function getLuma(red: number, green: number, blue: number): number {
  return (77 * red + 150 * green + 29 * blue) >> 8;
}

export function getPixelLuma({ data }: RgbImage, pixelIndex: number): number {
  return getLuma(data[pixelIndex * 3] ?? 0, data[pixelIndex * 3 + 1] ?? 0, data[pixelIndex * 3 + 2] ?? 0);
}

export function getPixelColor({ data }: RgbImage, pixelIndex: number): Color {
  return [data[pixelIndex * 3] ?? 0, data[pixelIndex * 3 + 1] ?? 0, data[pixelIndex * 3 + 2] ?? 0];
}

/** Grows `box` by the margins, rounds it to whole pixels and keeps it inside `image`. */
export function expandBox(image: RgbImage, box: Box, marginX: number, marginY: number): Box {
  return {
    left: Math.max(0, Math.round(box.left - marginX)),
    top: Math.max(0, Math.round(box.top - marginY)),
    right: Math.min(image.width, Math.round(box.right + marginX)),
    bottom: Math.min(image.height, Math.round(box.bottom + marginY)),
  };
}

/** Returns the colour of median luma on the rectangle two pixels outside `box`. */
export function getSurroundingColor(image: RgbImage, box: Box): Color {
  const { left, top, right, bottom } = expandBox(image, box, 2, 2);
  const pixelIndexes: number[] = [];
  for (let x = left; x < right; x++) pixelIndexes.push(top * image.width + x, (bottom - 1) * image.width + x);
  for (let y = top; y < bottom; y++) pixelIndexes.push(y * image.width + left, y * image.width + right - 1);
  pixelIndexes.sort((first, second) => getPixelLuma(image, first) - getPixelLuma(image, second));
  return getPixelColor(image, pixelIndexes[pixelIndexes.length >> 1] ?? 0);
}
