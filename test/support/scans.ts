import { ScanReplySchema, type ScanReply } from '@alliance/core/scans/batch';
import type { ScanKind } from '@alliance/core/scans/reading';
import { EMPTY_CHOICES } from '@alliance/core/scans/review';
import type { SaveReviewInput } from '@alliance/core/scans/saveReview';
import sharp from 'sharp';
import * as v from 'valibot';
import { createLeader, grantPro } from './alliances.ts';
import type { TestServer } from './TestServer.ts';
import type { TestUser } from './TestUser.ts';

/** A valid image for the fake reader, which ignores its content. */
export const BLANK_IMAGE = await sharp({ create: { width: 720, height: 400, channels: 3, background: '#e8ded8' } })
  .png()
  .toBuffer();

export function createUploadBody(allianceId: string, kind: ScanKind, image: Buffer = BLANK_IMAGE): object {
  return { allianceId, kind, imageBase64: image.toString('base64') };
}

/** Uploads an image that the test expects to be read. */
export async function uploadScan(officer: TestUser, kind: ScanKind, image?: Buffer): Promise<ScanReply> {
  const reply = await officer.request('POST', '/scan', createUploadBody(officer.allianceId, kind, image));
  if (reply.refusalCode) throw new Error(`A scan of kind ${kind} was refused with code ${reply.refusalCode}`);
  return v.parse(ScanReplySchema, reply.body);
}

/** Returns a confirmed review without decisions, by default of total power on the date of `TEST_START_TIME`. */
export function createSaveBody(batchIds: string[], fields: Partial<SaveReviewInput> = {}): SaveReviewInput {
  return {
    batchIds,
    target: { kind: 'power', metric: 'totalPower', date: '2027-01-11' },
    choices: EMPTY_CHOICES,
    isConfirmed: true,
    ...fields,
  };
}

export async function createProLeader(server: TestServer): Promise<TestUser> {
  const leader = await createLeader(server);
  await grantPro(server, leader.allianceId);
  return leader;
}

export function listBatches(server: TestServer, { allianceId }: TestUser): Promise<unknown[]> {
  return server.context.database.selectFrom('scanBatches').selectAll().where('allianceId', '=', allianceId).execute();
}
