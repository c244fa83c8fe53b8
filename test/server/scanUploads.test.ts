import { randomUUID } from 'node:crypto';
import type { ScanKind } from '@alliance/core/scans/reading';
import { deleteExpiredRows } from '@alliance/server/jobs/cleanUpJob';
import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createLeader } from '../support/alliances.ts';
import type { Reply } from '../support/http.ts';
import { BLANK_IMAGE, createProLeader, createUploadBody, listBatches, uploadScan } from '../support/scans.ts';
import { TEST_START_TIME, TestServer } from '../support/TestServer.ts';
import type { TestUser } from '../support/TestUser.ts';

const MONTHLY_LIMIT = 3;

const server = await TestServer.start({ scanSettings: { monthlyLimit: MONTHLY_LIMIT } });
const { scanReader } = server.fakes;
let leader: TestUser;
beforeEach(async () => {
  server.clock.setTime(TEST_START_TIME);
  scanReader.readKinds.length = 0;
  leader = await createProLeader(server);
});
afterAll(() => server.close());

function sendUpload(
  user: TestUser,
  fields: { kind?: ScanKind; image?: Buffer; batchId?: string } = {},
): Promise<Reply> {
  const { kind = 'power', image, batchId } = fields;
  return user.request('POST', '/scan', { ...createUploadBody(user.allianceId, kind, image), batchId });
}

async function getAllowance(): Promise<unknown> {
  return (await leader.request('GET', `/alliances/${leader.allianceId}/scans/allowance`)).body;
}

test('returns matched rows and puts the batch in review', async () => {
  const { rows } = await uploadScan(leader, 'power');

  expect(rows).toMatchObject([
    { name: 'Kestrel', memberId: leader.memberId },
    { name: 'Orla', memberId: null },
  ]);
  expect(await listBatches(server, leader)).toMatchObject([{ status: 'review' }]);
});

test('refuses a free alliance', async () => {
  expect((await sendUpload(await createLeader(server))).refusalCode).toBe('proRequired');
});

describe('invalid uploads', async () => {
  const hugeImage = await sharp({ create: { width: 5100, height: 5000, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();

  test.each([
    ['an empty file', Buffer.alloc(0), 'scanNotImage'],
    ['text', Buffer.from('Kestrel 48,300,000'), 'scanNotImage'],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 'scanNotImage'],
    ['a truncated PNG', BLANK_IMAGE.subarray(0, BLANK_IMAGE.length / 2), 'scanNotImage'],
    ['9 MB', Buffer.concat([BLANK_IMAGE, Buffer.alloc(9 * 1024 * 1024)]), 'scanTooLarge'],
    ['25.5 megapixels', hugeImage, 'scanTooLarge'],
  ])('refuses %s without reading or storing it', async (_name, image, expectedCode) => {
    expect((await sendUpload(leader, { image })).refusalCode).toBe(expectedCode);
    expect(scanReader.readKinds).toEqual([]);
    expect(await listBatches(server, leader)).toEqual([]);
  });
});

describe('failures', () => {
  test('retries a failed read once and counts the image once', async () => {
    scanReader.queueFailure();

    expect((await uploadScan(leader, 'power')).allowance.usedCount).toBe(1);
    expect(scanReader.readKinds).toHaveLength(2);
  });

  test('keeps the image after two failures and does not count it', async () => {
    scanReader.queueFailure();
    scanReader.queueFailure();

    expect((await sendUpload(leader)).refusalCode).toBe('scanFailed');
    expect(await listBatches(server, leader)).toMatchObject([{ status: 'failed', image: BLANK_IMAGE }]);
    expect(await getAllowance()).toMatchObject({ usedCount: 0 });
  });

  test('reads the kept image again on the retry route', async () => {
    const batchId = randomUUID();
    scanReader.queueFailure();
    scanReader.queueFailure();
    await sendUpload(leader, { batchId });

    const reply = await leader.request('POST', `/alliances/${leader.allianceId}/scans/${batchId}/retry`, {});

    expect(reply.body).toMatchObject({ batchId, rows: [{ name: 'Kestrel' }, {}], allowance: { usedCount: 1 } });
  });

  test.each([
    ['power', 'scanNoList'],
    ['resultsMail', 'scanNoOutcome'],
  ] as const)('does not count a %s image with nothing to read', async (kind, expectedCode) => {
    scanReader.queueRows([]);

    expect((await sendUpload(leader, { kind })).refusalCode).toBe(expectedCode);
    expect(await getAllowance()).toMatchObject({ usedCount: 0 });
  });

  test('marks a batch as failed after the timeout', async () => {
    const timeoutServer = await TestServer.start({ scanSettings: { timeoutMilliseconds: 20 } });
    onTestFinished(() => timeoutServer.close());
    const user = await createProLeader(timeoutServer);
    timeoutServer.fakes.scanReader.queueBlockedRead();

    expect((await sendUpload(user)).refusalCode).toBe('scanTimedOut');
    expect(await listBatches(timeoutServer, user)).toMatchObject([{ status: 'failed', image: BLANK_IMAGE }]);
  });
});

describe('allowance', () => {
  test('accepts exactly the limit among concurrent uploads', async () => {
    const replies = await Promise.all(Array.from({ length: 8 }, () => sendUpload(leader)));

    expect(replies.filter(({ refusalCode }) => refusalCode === 'scanAllowanceUsed')).toHaveLength(5);
    expect(await getAllowance()).toEqual({ usedCount: 3, limit: 3 });
  });

  test('reads and counts a repeated upload once', async () => {
    const batchId = randomUUID();
    await sendUpload(leader, { batchId });

    expect((await sendUpload(leader, { batchId })).body).toMatchObject({ allowance: { usedCount: 1 } });
    expect(scanReader.readKinds).toHaveLength(1);
  });

  test('starts again in the next month', async () => {
    await uploadScan(leader, 'power');
    server.clock.setTime('2027-02-01T00:00:00.000Z');

    expect(await getAllowance()).toMatchObject({ usedCount: 0 });
  });

  test('releases a batch that a stopped server left in processing', async () => {
    await uploadScan(leader, 'power');
    await server.context.database
      .updateTable('scanBatches')
      .set({ status: 'processing', result: null })
      .where('allianceId', '=', leader.allianceId)
      .execute();
    server.clock.setTime('2027-01-11T10:02:00.000Z');

    expect(await getAllowance()).toMatchObject({ usedCount: 0 });
  });
});

test("reads another alliance's image before the first alliance's backlog", async () => {
  const otherLeader = await createProLeader(server);
  const finishRead = scanReader.queueBlockedRead();
  const backlog = Promise.all([sendUpload(leader), sendUpload(leader), sendUpload(leader)]);
  await expect.poll(() => listBatches(server, leader)).toHaveLength(3);

  await uploadScan(otherLeader, 'vs');
  finishRead();
  await backlog;

  expect(scanReader.readKinds).toEqual(['power', 'vs', 'power', 'power']);
});

describe('stored images', () => {
  function getCrop(user: TestUser, batchId: string): Promise<Reply> {
    return user.request('GET', `/alliances/${user.allianceId}/scans/${batchId}/crop?rowIndex=0`);
  }

  test("returns a row's box with a margin", async () => {
    const { batchId } = await uploadScan(leader, 'power');

    expect((await getCrop(leader, batchId)).body).toMatchObject({ width: 326, height: 92 });
  });

  test('hides an image from the officers of another alliance', async () => {
    const { batchId } = await uploadScan(leader, 'power');

    expect((await getCrop(await createProLeader(server), batchId)).refusalCode).toBe('notFound');
  });

  test('deletes the image and its rows after seven days, and keeps the count', async () => {
    await uploadScan(leader, 'power');
    server.clock.setTime('2027-01-18T10:01:00.000Z');

    await deleteExpiredRows(server.context);

    expect(await listBatches(server, leader)).toMatchObject([{ image: null, result: null }]);
    expect(await getAllowance()).toMatchObject({ usedCount: 1 });
  });

  test('deletes the batches with their alliance', async () => {
    await uploadScan(leader, 'power');

    await leader.request('DELETE', `/alliances/${leader.allianceId}`);

    expect(await listBatches(server, leader)).toEqual([]);
  });
});
