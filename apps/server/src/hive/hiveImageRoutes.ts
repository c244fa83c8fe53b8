import { randomUUID } from 'node:crypto';
import { HiveImageFileSchema } from '@alliance/core/hive/schemas';
import { hiveImages } from '@alliance/core/hive/tables';
import { BYTES_PER_MEGABYTE } from '@alliance/core/imports/sheet';
import { requireOfficer } from '@alliance/core/members/ranks';
import { IdSchema } from '@alliance/core/records/id';
import { parseInput, Refusal } from '@alliance/core/records/refusal';
import { MAX_IMAGE_MEGABYTES } from '@alliance/core/scans/batch';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import sharp from 'sharp';
import * as v from 'valibot';
import { getActor, getCaller } from '../auth/actors.ts';
import { createRateLimit } from '../http/rateLimit.ts';
import { decodeUpload } from '../scans/scanImage.ts';
import type { ServerContext } from '../serverContext.ts';
import { writeAllianceAsMember } from '../sync/writeAlliance.ts';

const MAX_STORED_SIDE_PIXELS = 2048;
const JPEG_QUALITY = 82;

const ImageParamsSchema = v.object({ imageId: IdSchema });

/** Returns `upload` as an upright JPEG. sharp copies no EXIF, XMP or ICC data unless asked to. */
function encodeImage(upload: Buffer): Promise<{ data: Buffer; info: { width: number; height: number } }> {
  return sharp(upload, { autoOrient: true })
    .resize(MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true });
}

export function registerHiveImageRoutes(app: FastifyInstance, context: ServerContext): void {
  const consumeRateLimit = createRateLimit(context.pool, { name: 'hive-images', requestCount: 20, windowMinutes: 60 });

  const uploadOptions = {
    // Leaves room for Base64, so that an image just over the limit gets the refusal that states it.
    bodyLimit: 2 * MAX_IMAGE_MEGABYTES * BYTES_PER_MEGABYTE,
    // Refuses a request before its body is buffered.
    async onRequest(request: FastifyRequest): Promise<void> {
      const caller = await getCaller(context, request);
      requireOfficer(await getActor(context.database, caller));
      await consumeRateLimit(caller.userId);
    },
  };
  app.put('/alliances/:allianceId/hive-image', uploadOptions, async (request) => {
    const caller = await getCaller(context, request);
    const { imageBase64 } = parseInput(HiveImageFileSchema, request.body);
    const { data, info } = await encodeImage(await decodeUpload(imageBase64));
    const image = { id: randomUUID(), width: info.width, height: info.height };
    const file = { imageId: image.id, contents: data };
    await writeAllianceAsMember(context, caller, async ({ records, actor }, transaction) => {
      requireOfficer(actor);
      await transaction
        .insertInto('hiveImageFiles')
        .values({ allianceId: caller.allianceId, ...file })
        .onConflict((conflict) => conflict.column('allianceId').doUpdateSet(file))
        .execute();
      records.put(hiveImages, image);
    });
    return image;
  });

  app.get('/alliances/:allianceId/hive-image/:imageId', async (request, reply) => {
    const caller = await getCaller(context, request);
    await getActor(context.database, caller);
    const { contents } = await context.database
      .selectFrom('hiveImageFiles')
      .select('contents')
      .where('allianceId', '=', caller.allianceId)
      .where('imageId', '=', parseInput(ImageParamsSchema, request.params).imageId)
      .executeTakeFirstOrThrow(() => new Refusal('notFound'));
    // The app keeps its own copy, which a sign-out deletes. The system's HTTP cache would outlive that.
    return reply.header('Cache-Control', 'no-store').send({ imageBase64: contents.toString('base64') });
  });

  app.delete('/alliances/:allianceId/hive-image', async (request) => {
    const caller = await getCaller(context, request);
    await writeAllianceAsMember(context, caller, async ({ records, actor }, transaction) => {
      requireOfficer(actor);
      await transaction.deleteFrom('hiveImageFiles').where('allianceId', '=', caller.allianceId).execute();
      records.delete(hiveImages, {});
    });
    return {};
  });
}
