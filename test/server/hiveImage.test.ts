import { HiveImageFileSchema } from '@alliance/core/hive/schemas';
import { hiveImages } from '@alliance/core/hive/tables';
import { loadHiveImage } from '@alliance/mobile/features/hive/imageCache';
import sharp from 'sharp';
import * as v from 'valibot';
import { describe, expect, test, vi } from 'vitest';
import { createLeader, createMemberUser } from '../support/alliances.ts';
import { HeadlessPhone } from '../support/HeadlessPhone.ts';
import { createPlainImage, sendHiveImage, uploadHiveImage } from '../support/hiveImages.ts';
import type { Reply } from '../support/http.ts';
import { startFileServer } from '../support/startFileServer.ts';
import type { TestUser } from '../support/TestUser.ts';

const server = await startFileServer();

function requestImage(user: TestUser, imageId: string): Promise<Reply> {
  return user.request('GET', `/alliances/${user.allianceId}/hive-image/${imageId}`);
}

async function downloadImage(user: TestUser, imageId: string): Promise<Buffer> {
  return Buffer.from(v.parse(HiveImageFileSchema, (await requestImage(user, imageId)).body).imageBase64, 'base64');
}

function listFiles({ allianceId }: TestUser): Promise<{ imageId: string }[]> {
  const { database } = server.context;
  return database.selectFrom('hiveImageFiles').select('imageId').where('allianceId', '=', allianceId).execute();
}

describe('upload', () => {
  test('reaches a member as a JPEG', async () => {
    const leader = await createLeader(server);
    const member = await createMemberUser(server, leader, 'Pim');

    const { id } = await uploadHiveImage(leader);

    expect((await member.getVisibleRecords()).list(hiveImages)).toEqual([{ id, width: 40, height: 30 }]);
    expect(await sharp(await downloadImage(member, id)).metadata()).toMatchObject({ format: 'jpeg', width: 40 });
  });

  test('loses its metadata', async () => {
    const leader = await createLeader(server);
    const photo = createPlainImage()
      .withExif({ IFD0: { Artist: 'Jane Example' } })
      .jpeg();
    expect((await photo.toBuffer()).includes('Jane Example')).toBe(true);

    const { id } = await uploadHiveImage(leader, photo);

    expect((await sharp(await downloadImage(leader, id)).metadata()).exif).toBeUndefined();
  });

  test('is turned upright', async () => {
    const photo = createPlainImage(40, 30).withMetadata({ orientation: 6 }).jpeg();

    expect(await uploadHiveImage(await createLeader(server), photo)).toMatchObject({ width: 30, height: 40 });
  });

  test('is scaled to 2,048 pixels on its long side', async () => {
    const photo = createPlainImage(4096, 1024).webp();

    expect(await uploadHiveImage(await createLeader(server), photo)).toMatchObject({ width: 2048, height: 512 });
  });

  test('replaces the previous file', async () => {
    const leader = await createLeader(server);
    await uploadHiveImage(leader);

    const { id } = await uploadHiveImage(leader);

    expect(await listFiles(leader)).toEqual([{ imageId: id }]);
  });

  test.each([
    ['text', 'scanNotImage', async () => Buffer.from('Name,Power')],
    [
      'an SVG',
      'scanNotImage',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    [
      'a truncated PNG',
      'scanNotImage',
      async () => (await createPlainImage(400, 400).png().toBuffer()).subarray(0, 200),
    ],
    ['too many pixels', 'scanTooLarge', () => createPlainImage(5100, 5100).jpeg().toBuffer()],
    ['too many bytes', 'scanTooLarge', async () => Buffer.alloc(11 * 1024 * 1024)],
  ])('of %s is refused with %s and keeps the previous image', async (_name, expectedCode, createUpload) => {
    const leader = await createLeader(server);
    const { id } = await uploadHiveImage(leader);

    const reply = await sendHiveImage(leader, await createUpload());

    expect(reply.refusalCode).toBe(expectedCode);
    expect(await listFiles(leader)).toEqual([{ imageId: id }]);
  });
});

test('does not serve an image through another alliance’s path', async () => {
  const { id } = await uploadHiveImage(await createLeader(server));

  expect((await requestImage(await createLeader(server), id)).refusalCode).toBe('notFound');
});

test('deletes the record and the file together', async () => {
  const leader = await createLeader(server);
  await uploadHiveImage(leader);

  await leader.request('DELETE', `/alliances/${leader.allianceId}/hive-image`);

  expect((await leader.getVisibleRecords()).list(hiveImages)).toEqual([]);
  expect(await listFiles(leader)).toEqual([]);
});

test('deletes the file with its alliance', async () => {
  const leader = await createLeader(server);
  await uploadHiveImage(leader);

  await leader.request('DELETE', `/alliances/${leader.allianceId}`);

  expect(await listFiles(leader)).toEqual([]);
});

describe('the phone’s copy', () => {
  async function startPhone(): Promise<{ phone: HeadlessPhone; leader: TestUser; imageId: string }> {
    const leader = await createLeader(server);
    const { id: imageId } = await uploadHiveImage(leader);
    return { phone: await HeadlessPhone.start(server, leader), leader, imageId };
  }

  function loadImage(phone: HeadlessPhone, imageId: string): Promise<string> {
    return loadHiveImage(phone.services.database, phone.alliance, imageId);
  }

  function listCopies(phone: HeadlessPhone): unknown[] {
    return phone.sqlite.prepare("select key from settings where key = 'hiveImage'").all();
  }

  test('loads offline after a restart', async () => {
    const { phone: startedPhone, imageId } = await startPhone();
    await using phone = startedPhone;
    const imageBase64 = await loadImage(phone, imageId);

    phone.setOffline(true);
    await phone.restart();

    expect(await loadImage(phone, imageId)).toBe(imageBase64);
  });

  test('is not used for a newer image', async () => {
    const { phone: startedPhone, leader, imageId } = await startPhone();
    await using phone = startedPhone;
    await loadImage(phone, imageId);
    const newerImage = await uploadHiveImage(leader);

    phone.setOffline(true);

    await expect(loadImage(phone, newerImage.id)).rejects.toMatchObject({ code: 'offline' });
  });

  test('is deleted on sign-out', async () => {
    const { phone: startedPhone, imageId } = await startPhone();
    await using phone = startedPhone;
    await loadImage(phone, imageId);
    expect(listCopies(phone)).toHaveLength(1);

    await phone.session.signOut();

    expect(listCopies(phone)).toEqual([]);
  });

  test('is not stored by a download that ends after sign-out', async () => {
    const { phone: startedPhone, imageId } = await startPhone();
    await using phone = startedPhone;
    const { id, api } = phone.alliance;
    const sendRequest = api.request.bind(api);
    vi.spyOn(api, 'request').mockImplementationOnce(async (request) => {
      const reply = await sendRequest(request);
      await phone.session.signOut();
      return reply;
    });

    await loadHiveImage(phone.services.database, { id, api }, imageId);

    expect(listCopies(phone)).toEqual([]);
  });
});
