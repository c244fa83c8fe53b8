import { randomUUID } from 'node:crypto';
import { BYTES_PER_MEGABYTE } from '@alliance/core/imports/sheet';
import { requireOfficer } from '@alliance/core/members/ranks';
import { IdSchema } from '@alliance/core/records/id';
import { parseInput, Refusal } from '@alliance/core/records/refusal';
import { MAX_IMAGE_MEGABYTES, ScanUploadSchema, type ScanReply } from '@alliance/core/scans/batch';
import { SaveReviewSchema } from '@alliance/core/scans/saveReview';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { getActor, getCaller, type Caller } from '../auth/actors.ts';
import { authenticateRequest } from '../auth/sessions.ts';
import { createRateLimit } from '../http/rateLimit.ts';
import type { ServerContext } from '../serverContext.ts';
import { writeAllianceAsMember } from '../sync/writeAlliance.ts';
import { requireScanAccess, saveBatches, selectBatches } from './scanBatches.ts';
import { cropImage, decodeUpload } from './scanImage.ts';
import { ScanProcessor, type ScanSettings } from './ScanProcessor.ts';

/** Leaves room for Base64, so that an image just over the limit gets the refusal that states it. */
const MAX_UPLOAD_BODY_BYTES = 2 * MAX_IMAGE_MEGABYTES * BYTES_PER_MEGABYTE;

const BatchParamsSchema = v.object({ batchId: IdSchema });
/** Without `rowIndex`, the crop shows the score panel of a results mail. */
const CropQuerySchema = v.object({ rowIndex: v.optional(v.pipe(v.string(), v.digits(), v.transform(Number))) });

export function registerScanRoutes(app: FastifyInstance, context: ServerContext, settings: ScanSettings = {}): void {
  const { database, clock } = context;
  const processor = new ScanProcessor(context, settings);
  // Failures cost no allowance, so this limit bounds the work and the storage that they take.
  const consumeRateLimit = createRateLimit(context.pool, { name: 'scans', requestCount: 150, windowMinutes: 60 });
  app.addHook('onClose', () => context.scanReader.close());

  async function authorizeOfficer(request: FastifyRequest): Promise<Caller> {
    const caller = await getCaller(context, request);
    requireOfficer(await getActor(database, caller));
    return caller;
  }

  const uploadOptions = {
    bodyLimit: MAX_UPLOAD_BODY_BYTES,
    // Refuses a signed-out request before its body is buffered.
    async onRequest(request: FastifyRequest): Promise<void> {
      await authenticateRequest(context, request);
    },
  };
  app.post('/scan', uploadOptions, async (request): Promise<ScanReply> => {
    const { userId } = await authenticateRequest(context, request);
    const { allianceId, kind, imageBase64, batchId = randomUUID() } = parseInput(ScanUploadSchema, request.body);
    const caller = { userId, allianceId };
    await writeAllianceAsMember(context, caller, requireScanAccess);
    await consumeRateLimit(allianceId);
    const result = await processor.processBatch(caller, batchId, { kind, image: await decodeUpload(imageBase64) });
    return { ...result, allowance: await processor.getAllowance(allianceId) };
  });

  app.post('/alliances/:allianceId/scans/:batchId/retry', async (request): Promise<ScanReply> => {
    const caller = await authorizeOfficer(request);
    await consumeRateLimit(caller.allianceId);
    const result = await processor.processBatch(caller, parseInput(BatchParamsSchema, request.params).batchId);
    return { ...result, allowance: await processor.getAllowance(caller.allianceId) };
  });

  app.get('/alliances/:allianceId/scans/allowance', async (request) =>
    processor.getAllowance((await authorizeOfficer(request)).allianceId),
  );

  app.get('/alliances/:allianceId/scans/:batchId/crop', async (request, reply) => {
    const { allianceId } = await authorizeOfficer(request);
    const { rowIndex } = parseInput(CropQuerySchema, request.query);
    const batch = await selectBatches(database, allianceId, clock.getCurrentTime())
      .select(['image', 'result'])
      .where('id', '=', parseInput(BatchParamsSchema, request.params).batchId)
      .executeTakeFirst();
    const box = (rowIndex === undefined ? batch?.result?.outcome : batch?.result?.rows[rowIndex])?.box;
    if (!batch?.image || !box) throw new Refusal('notFound');
    return reply.header('Cache-Control', 'no-store').send(await cropImage(batch.image, box));
  });

  app.post('/alliances/:allianceId/scans/save', async (request) => {
    await saveBatches(context, await getCaller(context, request), parseInput(SaveReviewSchema, request.body));
    return {};
  });
}
