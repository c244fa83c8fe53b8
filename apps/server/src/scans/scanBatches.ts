import { createHash } from 'node:crypto';
import { requirePro } from '@alliance/core/alliance/profile';
import { allianceProfiles } from '@alliance/core/alliance/tables';
import { requireOfficer } from '@alliance/core/members/ranks';
import type { CommandContext } from '@alliance/core/records/command';
import { Refusal } from '@alliance/core/records/refusal';
import { saveReview, type SaveReviewInput } from '@alliance/core/scans/saveReview';
import { addMinutes, MINUTES_PER_DAY, type Timestamp } from '@alliance/core/time/timestamp';
import type { SelectQueryBuilder } from 'kysely';
import type { Caller } from '../auth/actors.ts';
import type { Database } from '../database/database.ts';
import type { DatabaseSchema } from '../database/schema.ts';
import type { ServerContext } from '../serverContext.ts';
import { writeAllianceAsMember } from '../sync/writeAlliance.ts';

const CONTENT_RETENTION_MINUTES = 7 * MINUTES_PER_DAY;
/** A batch without its content still counts towards the allowance of its month. */
const BATCH_RETENTION_MINUTES = 32 * MINUTES_PER_DAY;
/** A batch that is `processing` for longer belonged to a server process that has ended. */
const MAX_PROCESSING_MINUTES = 1;

export async function requireScanAccess({ records, actor, currentTime }: CommandContext): Promise<void> {
  requireOfficer(actor);
  requirePro(await records.getOrThrow(allianceProfiles, {}), currentTime);
}

/** Starts a query over the batches of `allianceId` whose content has not expired. */
export function selectBatches(
  database: Database,
  allianceId: string,
  currentTime: Timestamp,
): SelectQueryBuilder<DatabaseSchema, 'scanBatches', object> {
  return database
    .selectFrom('scanBatches')
    .where('allianceId', '=', allianceId)
    .where('startedAt', '>', addMinutes(currentTime, -CONTENT_RETENTION_MINUTES));
}

export function getProcessingCutoff(currentTime: Timestamp): Timestamp {
  return addMinutes(currentTime, -MAX_PROCESSING_MINUTES);
}

/** Counts the images of the current UTC month that were read or are being read. */
export async function countUsedScans(database: Database, allianceId: string, currentTime: Timestamp): Promise<number> {
  const { usedCount } = await database
    .selectFrom('scanBatches')
    .select(({ fn }) => fn.countAll<number>().as('usedCount'))
    .where('allianceId', '=', allianceId)
    .where('startedAt', '>=', `${currentTime.slice(0, 7)}-01T00:00:00.000Z`)
    .where('status', '!=', 'failed')
    .where((expression) =>
      expression.or([
        expression('status', '!=', 'processing'),
        expression('startedAt', '>', getProcessingCutoff(currentTime)),
      ]),
    )
    .executeTakeFirstOrThrow();
  return usedCount;
}

/** Saves a confirmed review and deletes its images. An identical request succeeds again and changes nothing. */
export function saveBatches(server: ServerContext, caller: Caller, input: SaveReviewInput): Promise<void> {
  const saveDigest = createHash('sha256').update(JSON.stringify(input)).digest('hex');
  return writeAllianceAsMember(
    server,
    caller,
    async (context, transaction) => {
      await requireScanAccess(context);
      const batchIds = [...new Set(input.batchIds)];
      const batches = await selectBatches(transaction, caller.allianceId, context.currentTime)
        .select(['id', 'kind', 'status', 'result', 'startedAt', 'saveDigest'])
        .where('id', 'in', batchIds)
        .execute();
      if (batches.length < batchIds.length) throw new Refusal('scanExpired');
      if (batches.every((batch) => batch.saveDigest === saveDigest)) return;

      // The order of the images decides how rows merge, so it must be the phone's.
      const results = batchIds.map((batchId) => {
        const batch = batches.find(({ id }) => id === batchId);
        if (batch?.status !== 'review' || batch.kind !== input.target.kind) throw new Refusal('scanNotInReview');
        if (!batch.result) throw new Refusal('scanExpired');
        return { ...batch.result, uploadedAt: batch.startedAt };
      });
      await saveReview(context, results, input);
      await transaction
        .updateTable('scanBatches')
        .set({ status: 'saved', saveDigest, image: null, result: null })
        .where('allianceId', '=', caller.allianceId)
        .where('id', 'in', batchIds)
        .execute();
    },
    'scan',
  );
}

export async function deleteExpiredScans(database: Database, currentTime: Timestamp): Promise<void> {
  await database
    .deleteFrom('scanBatches')
    .where('startedAt', '<', addMinutes(currentTime, -BATCH_RETENTION_MINUTES))
    .execute();
  await database
    .updateTable('scanBatches')
    .set({ image: null, result: null })
    .where('startedAt', '<', addMinutes(currentTime, -CONTENT_RETENTION_MINUTES))
    .where('image', 'is not', null)
    .execute();
}
