import { HiveImageFileSchema } from '@alliance/core/hive/schemas';
import { hiveImages } from '@alliance/core/hive/tables';
import * as v from 'valibot';
import type { ApiClient } from '../../sync/ApiClient.ts';
import { readSetting } from '../../sync/localSettings.ts';
import type { SqlDatabase } from '../../sync/syncServices.ts';

export const TRANSFER_TIMEOUT_MILLISECONDS = 90_000;

const CachedImageSchema = v.object({ imageId: v.string(), imageBase64: v.string() });

/** Returns the JPEG `imageId` in Base64, from the phone's database or else from the server. */
export async function loadHiveImage(
  database: SqlDatabase,
  alliance: { readonly id: string; readonly api: ApiClient },
  imageId: string,
): Promise<string> {
  const cachedImage = await readSetting(database, 'hiveImage', CachedImageSchema);
  if (cachedImage?.imageId === imageId) return cachedImage.imageBase64;
  const { imageBase64 } = await alliance.api.request({
    method: 'GET',
    path: `/alliances/${alliance.id}/hive-image/${imageId}`,
    reply: HiveImageFileSchema,
    timeoutMilliseconds: TRANSFER_TIMEOUT_MILLISECONDS,
  });
  // The condition keeps a download that ends after a sign-out or a replacement from being stored.
  await database.runTransaction([
    {
      sql: `insert or replace into settings (key, json)
        select 'hiveImage', ? from records where table_name = ? and json ->> 'id' = ?`,
      parameters: [JSON.stringify({ imageId, imageBase64 }), hiveImages.name, imageId],
    },
  ]);
  return imageBase64;
}

export function deleteCachedImage(database: SqlDatabase): Promise<void> {
  return database.runTransaction([{ sql: "delete from settings where key = 'hiveImage'" }]);
}
