import { BYTES_PER_MEGABYTE } from '@alliance/core/imports/sheet';
import { Refusal } from '@alliance/core/records/refusal';
import { MAX_IMAGE_MEGABYTES, type ScanCrop } from '@alliance/core/scans/batch';
import type { BoundingBox } from '@alliance/core/scans/reading';
import clamp from 'lodash/clamp.js';
import sharp from 'sharp';

const MAX_IMAGE_MEGAPIXELS = 25;
const CROP_MARGIN_RATIO = 0.2;
const MAX_CROP_WIDTH = 900;

/** Checked before sharp sees the bytes, because it would also decode SVG, TIFF and other formats. */
function hasImageSignature(image: Buffer): boolean {
  const header = image.toString('latin1', 0, 12);
  const isWebp = header.startsWith('RIFF') && header.endsWith('WEBP');
  return header.startsWith('\x89PNG') || header.startsWith('\xff\xd8\xff') || isWebp;
}

function refuseUnreadableImage(): never {
  throw new Refusal('scanNotImage');
}

/** Returns the bytes of `imageBase64`, provided that they are a complete PNG, JPEG or WebP within the limits. */
export async function decodeUpload(imageBase64: string): Promise<Buffer> {
  const image = Buffer.from(imageBase64, 'base64');
  const sizeLimits = { megabytes: MAX_IMAGE_MEGABYTES, megapixels: MAX_IMAGE_MEGAPIXELS };
  if (image.length > MAX_IMAGE_MEGABYTES * BYTES_PER_MEGABYTE) throw new Refusal('scanTooLarge', sizeLimits);
  if (!hasImageSignature(image)) refuseUnreadableImage();
  const { width, height } = await sharp(image, { limitInputPixels: false }).metadata().catch(refuseUnreadableImage);
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1_000_000) throw new Refusal('scanTooLarge', sizeLimits);
  // A truncated file has a valid header, so only decoding its pixels reveals it.
  await sharp(image).resize(16, 16, { fit: 'fill' }).raw().toBuffer().catch(refuseUnreadableImage);
  return image;
}

/** Returns the part of `image` around `box`. */
export async function cropImage(image: Buffer, box: BoundingBox): Promise<ScanCrop> {
  const size = (await sharp(image).metadata()).autoOrient;
  const margin = Math.round(box.height * CROP_MARGIN_RATIO);
  const left = clamp(box.left - margin, 0, size.width - 1);
  const top = clamp(box.top - margin, 0, size.height - 1);
  const width = clamp(box.width + 2 * margin, 1, size.width - left);
  const height = clamp(box.height + 2 * margin, 1, size.height - top);
  const { data, info } = await sharp(image, { autoOrient: true })
    .extract({ left, top, width, height })
    .resize({ width: MAX_CROP_WIDTH, withoutEnlargement: true })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true });
  return { imageBase64: data.toString('base64'), width: info.width, height: info.height };
}
