import * as v from 'valibot';
import { IdSchema } from '../records/id.ts';
import { MatchedScanRowSchema } from './matchScanRows.ts';
import { ScanKindSchema, ScanReadingSchema } from './reading.ts';

export const MAX_IMAGE_MEGABYTES = 8;
export const MAX_REVIEW_IMAGE_COUNT = 30;
export const SCAN_TIMEOUT_MILLISECONDS = 30_000;

/** A batch is one image. `uploading` exists only on the phone, because the server stores a batch whole. */
export type ScanBatchStatus = 'processing' | 'review' | 'saved' | 'failed';

export const ScanUploadSchema = v.object({
  allianceId: IdSchema,
  kind: ScanKindSchema,
  imageBase64: v.string(),
  /** Makes the upload idempotent. The server creates an id when it is omitted. */
  batchId: v.optional(IdSchema),
});

export const ScanResultSchema = v.object({
  batchId: IdSchema,
  rows: v.array(MatchedScanRowSchema),
  outcome: ScanReadingSchema.entries.outcome,
});
export type ScanResult = v.InferOutput<typeof ScanResultSchema>;

export const ScanAllowanceSchema = v.object({ usedCount: v.number(), limit: v.number() });
export type ScanAllowance = v.InferOutput<typeof ScanAllowanceSchema>;

export const ScanReplySchema = v.object({ ...ScanResultSchema.entries, allowance: ScanAllowanceSchema });
export type ScanReply = v.InferOutput<typeof ScanReplySchema>;

/** A JPEG of a part of a batch's image. */
export const ScanCropSchema = v.object({ imageBase64: v.string(), width: v.number(), height: v.number() });
export type ScanCrop = v.InferOutput<typeof ScanCropSchema>;
