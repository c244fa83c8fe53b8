import { hiveImages, type HiveImage } from '@alliance/core/hive/tables';
import sharp, { type Sharp } from 'sharp';
import * as v from 'valibot';
import type { Reply } from './http.ts';
import type { TestUser } from './TestUser.ts';

export function createPlainImage(width = 40, height = 30): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

export function sendHiveImage(officer: TestUser, image: Buffer): Promise<Reply> {
  return officer.request('PUT', `/alliances/${officer.allianceId}/hive-image`, {
    imageBase64: image.toString('base64'),
  });
}

/** Uploads an image that the test expects to be accepted. */
export async function uploadHiveImage(officer: TestUser, image: Sharp = createPlainImage().png()): Promise<HiveImage> {
  return v.parse(hiveImages.schema, (await sendHiveImage(officer, await image.toBuffer())).body);
}
