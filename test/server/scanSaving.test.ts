import { randomUUID } from 'node:crypto';
import { activityEntries } from '@alliance/core/activity/tables';
import { mergeMembers } from '@alliance/core/members/merge/mergeCommands';
import { setPower } from '@alliance/core/members/powerCommands';
import { members, powerSnapshots } from '@alliance/core/members/tables';
import { EMPTY_CHOICES, type RowDecision } from '@alliance/core/scans/review';
import type { SaveReviewInput } from '@alliance/core/scans/saveReview';
import { scores } from '@alliance/core/scores/tables';
import { createOcrScanReader } from '@alliance/server/scans/reader/ocrScanReader';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { drawLeaderboard } from '../scans/reader/drawLeaderboard.ts';
import { addMatch, addRosterEntry } from '../support/alliances.ts';
import { createProLeader, createSaveBody, createUploadBody, listBatches, uploadScan } from '../support/scans.ts';
import { startFileServer } from '../support/startFileServer.ts';
import { TestServer } from '../support/TestServer.ts';
import type { TestUser } from '../support/TestUser.ts';

const server = await startFileServer();
const { scanReader } = server.fakes;
let leader: TestUser;
beforeEach(async () => {
  leader = await createProLeader(server);
});

async function sendSave(body: SaveReviewInput, user: TestUser = leader): Promise<string | null> {
  return (await user.request('POST', `/alliances/${user.allianceId}/scans/save`, body)).refusalCode;
}

async function uploadName(name: string): ReturnType<typeof uploadScan> {
  scanReader.queueRows([{ name, value: 48_300_000 }]);
  return uploadScan(leader, 'power');
}

function createDecidedBody(batchId: string, decision: RowDecision): SaveReviewInput {
  return createSaveBody([batchId], { choices: { ...EMPTY_CHOICES, decisions: { [`${batchId}:0`]: decision } } });
}

async function listSavedPower(): Promise<unknown[]> {
  return (await server.getRecords(leader.allianceId).list(powerSnapshots)).map(({ totalPower }) => totalPower);
}

test('saves a confirmed review and deletes its image', async () => {
  const { batchId } = await uploadName('Kestrel');

  expect(await sendSave(createSaveBody([batchId]))).toBeNull();
  expect(await listSavedPower()).toEqual([48_300_000]);
  expect(await listBatches(server, leader)).toMatchObject([{ status: 'saved', image: null, result: null }]);
});

test('logs a saved review with the scan as its source', async () => {
  const memberId = await addRosterEntry(leader, 'Pim');

  await sendSave(createSaveBody([(await uploadName('Pim')).batchId]));

  expect(await server.getRecords(leader.allianceId).list(activityEntries)).toContainEqual(
    expect.objectContaining({
      action: 'powerChanged',
      source: 'scan',
      actorId: leader.memberId,
      memberIds: [memberId],
    }),
  );
});

test('refuses a review that is not confirmed', async () => {
  const { batchId } = await uploadName('Kestrel');

  expect(await sendSave(createSaveBody([batchId], { isConfirmed: false }))).toBe('scanNotConfirmed');
  expect(await listSavedPower()).toEqual([]);
});

test('refuses a confirmed review with an undecided row', async () => {
  const batchIds = [(await uploadName('Kestrel')).batchId, (await uploadName('Stranger')).batchId];

  expect(await sendSave(createSaveBody(batchIds))).toBe('scanNotConfirmed');
  expect(await listSavedPower()).toEqual([]);
});

test('refuses a failed batch', async () => {
  const batchId = randomUUID();
  scanReader.queueRows([]);
  await leader.request('POST', '/scan', { ...createUploadBody(leader.allianceId, 'power'), batchId });

  expect(await sendSave(createSaveBody([batchId]))).toBe('scanNotInReview');
});

test('refuses a batch that was read as another kind', async () => {
  expect(await sendSave(createSaveBody([(await uploadScan(leader, 'vs')).batchId]))).toBe('scanNotInReview');
});

test('refuses the batch of another alliance', async () => {
  const { batchId } = await uploadName('Kestrel');

  expect(await sendSave(createSaveBody([batchId]), await createProLeader(server))).toBe('scanExpired');
});

test('refuses an expired batch', async () => {
  const { batchId } = await uploadName('Kestrel');
  server.clock.setTime('2027-01-18T10:00:00.000Z');

  expect(await sendSave(createSaveBody([batchId]))).toBe('scanExpired');
});

test('keeps the batch in review when a write is refused', async () => {
  const { batchId } = await uploadName('Kestrel');
  const target = { kind: 'power', metric: 'totalPower', date: '2027-03-01' } as const;

  expect(await sendSave(createSaveBody([batchId], { target }))).toBe('futureDate');
  expect(await listBatches(server, leader)).toMatchObject([{ status: 'review' }]);
});

test('adds a new member once when the review is saved twice at the same time', async () => {
  const { batchId } = await uploadName('Tove');
  const body = createDecidedBody(batchId, { action: 'add', memberId: randomUUID(), name: 'Tove', value: 70 });

  expect(await Promise.all([sendSave(body), sendSave(body)])).toEqual([null, null]);
  expect(await server.getRecords(leader.allianceId).list(members)).toHaveLength(2);
});

test('keeps a later edit when the review is saved again', async () => {
  const body = createSaveBody([(await uploadName('Kestrel')).batchId]);
  await sendSave(body);
  const entries = [{ memberId: leader.memberId, basis: 'total', value: 5 } as const];
  await leader.execute(setPower, { date: '2027-01-11', entries });

  await sendSave(body);

  expect(await listSavedPower()).toEqual([5]);
});

test('refuses a saved review that is sent again with another value', async () => {
  const { batchId } = await uploadName('Kestrel');
  await sendSave(createSaveBody([batchId]));

  const editedBody = createDecidedBody(batchId, { action: 'match', memberId: leader.memberId, value: 5 });

  expect(await sendSave(editedBody)).toBe('scanNotInReview');
  expect(await listSavedPower()).toEqual([48_300_000]);
});

test('keeps power that is newer than the upload of a participants scan', async () => {
  const eventId = await addMatch(leader, { type: 'canyon', startsAt: '2027-01-14T14:00:00.000Z' });
  scanReader.queueRows([{ name: 'Kestrel', value: 70, label: 'totalPower' }]);
  const { batchId } = await uploadScan(leader, 'participants');
  server.clock.setTime('2027-01-13T10:00:00.000Z');
  const entries = [{ memberId: leader.memberId, basis: 'total', value: 90 } as const];
  await leader.execute(setPower, { date: '2027-01-12', entries });

  expect(await sendSave(createSaveBody([batchId], { target: { kind: 'participants', eventId } }))).toBeNull();

  const records = server.getRecords(leader.allianceId);
  expect(await records.list(members)).toMatchObject([{ totalPower: 90 }]);
  expect(await records.list(powerSnapshots)).toContainEqual(
    expect.objectContaining({ date: '2027-01-11', totalPower: 70 }),
  );
});

test('matches a corrected name in the next scan', async () => {
  const memberId = await addRosterEntry(leader, 'Мирон');
  await sendSave(createDecidedBody((await uploadName('Mupoh77')).batchId, { action: 'match', memberId, value: 1 }));

  expect((await uploadName('Mupoh77')).rows).toMatchObject([{ memberId, confidence: 0.95 }]);
});

test('moves a correction to the member that a merge keeps', async () => {
  const memberId = await addRosterEntry(leader, 'Мирон');
  await sendSave(createDecidedBody((await uploadName('Mupoh77')).batchId, { action: 'match', memberId, value: 1 }));

  await leader.execute(mergeMembers, { mergeId: randomUUID(), primaryId: leader.memberId, secondaryId: memberId });

  expect((await uploadName('Mupoh77')).rows).toMatchObject([{ memberId: leader.memberId }]);
});

test('saves scores from overlapping images through the real reader', { timeout: 120_000 }, async () => {
  const ocrServer = await TestServer.start({ services: { scanReader: createOcrScanReader() } });
  onTestFinished(() => ocrServer.close());
  const officer = await createProLeader(ocrServer);
  const memberIds = [officer.memberId, await addRosterEntry(officer, 'Orla'), await addRosterEntry(officer, 'Nim42')];
  const eventId = await addMatch(officer, { type: 'canyon', startsAt: '2027-01-14T14:00:00.000Z' });
  ocrServer.clock.setTime('2027-01-14T16:00:00.000Z');
  const rows = [
    { name: 'Kestrel', value: 17_775_204 },
    { name: 'Orla', value: 16_902_118 },
    { name: 'Nim42', value: 9_120_455 },
  ];
  const firstScan = await uploadScan(officer, 'battle', await drawLeaderboard('battle', rows.slice(0, 2)));
  const secondImage = await drawLeaderboard('battle', rows.slice(1), { firstPosition: 2 });
  const secondScan = await uploadScan(officer, 'battle', secondImage);

  await sendSave(
    createSaveBody([firstScan.batchId, secondScan.batchId], { target: { kind: 'battle', eventId } }),
    officer,
  );

  const savedScores = await ocrServer.getRecords(officer.allianceId).list(scores);
  expect(savedScores.toSorted((first, second) => second.value - first.value)).toMatchObject(
    rows.map(({ value }, index) => ({ memberId: memberIds[index], category: 'battle', value, source: 'scan' })),
  );
});
