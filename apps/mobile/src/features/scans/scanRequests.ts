import { Refusal } from '@alliance/core/records/refusal';
import {
  SCAN_TIMEOUT_MILLISECONDS,
  ScanAllowanceSchema,
  ScanCropSchema,
  ScanReplySchema,
  type ScanAllowance,
  type ScanCrop,
  type ScanReply,
} from '@alliance/core/scans/batch';
import type { ScanKind } from '@alliance/core/scans/reading';
import type { SaveReviewInput } from '@alliance/core/scans/saveReview';
import * as v from 'valibot';
import type { AllianceStore } from '../../sync/AllianceStore.ts';

const ALLOWANCE_KEY = 'scanAllowance';
const UPLOAD_MILLISECONDS = 60_000;

export interface PendingUpload {
  readonly batchId: string;
  readonly kind: ScanKind;
  readonly readBase64: () => Promise<string>;
}

/** Returns the allowance as the server last reported it. */
export function getKnownAllowance({ drafts }: AllianceStore): ScanAllowance | undefined {
  return drafts.get(ALLOWANCE_KEY, ScanAllowanceSchema);
}

export async function refreshAllowance({ api, drafts, id }: AllianceStore): Promise<void> {
  const path = `/alliances/${id}/scans/allowance`;
  drafts.set(ALLOWANCE_KEY, await api.request({ method: 'GET', path, reply: ScanAllowanceSchema }));
}

async function requestReading({ api, drafts }: AllianceStore, path: string, body: object): Promise<ScanReply> {
  const timeoutMilliseconds = UPLOAD_MILLISECONDS + SCAN_TIMEOUT_MILLISECONDS;
  const reply = await api.request({ method: 'POST', path, body, reply: ScanReplySchema, timeoutMilliseconds });
  drafts.set(ALLOWANCE_KEY, reply.allowance);
  return reply;
}

export async function uploadImage(alliance: AllianceStore, upload: PendingUpload): Promise<ScanReply> {
  // The system may have cleared the picker's temporary file.
  const imageBase64 = await upload.readBase64().catch(() => Promise.reject(new Refusal('scanExpired')));
  return requestReading(alliance, '/scan', {
    allianceId: alliance.id,
    batchId: upload.batchId,
    kind: upload.kind,
    imageBase64,
  });
}

/** Reads the image that the server kept, and uploads it again only when the server has none. */
export async function retryImage(alliance: AllianceStore, upload: PendingUpload): Promise<ScanReply> {
  try {
    return await requestReading(alliance, `/alliances/${alliance.id}/scans/${upload.batchId}/retry`, {});
  } catch (error) {
    if (error instanceof Refusal && error.code === 'scanExpired') return uploadImage(alliance, upload);
    throw error;
  }
}

/** Without `rowIndex`, the crop shows the score panel of a results mail. */
export function fetchCrop({ api, id }: AllianceStore, batchId: string, rowIndex?: number): Promise<ScanCrop> {
  const query = rowIndex === undefined ? '' : `?rowIndex=${rowIndex}`;
  return api.request({ method: 'GET', path: `/alliances/${id}/scans/${batchId}/crop${query}`, reply: ScanCropSchema });
}

/** Resolves once the phone holds the saved records. */
export async function sendReview(alliance: AllianceStore, body: SaveReviewInput): Promise<void> {
  await alliance.api.request({
    method: 'POST',
    path: `/alliances/${alliance.id}/scans/save`,
    body,
    reply: v.unknown(),
  });
  await alliance.refresh();
}
