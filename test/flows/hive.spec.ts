import { readFile } from 'node:fs/promises';
import { hivePins, type HivePin } from '@alliance/core/hive/tables';
import sharp from 'sharp';
import type { Demo } from '../browser/Demo.ts';
import { expect, test } from '../browser/fixtures.ts';
import {
  drawHivePicture,
  getMap,
  getMarker,
  getMarkerOffset,
  getPicture,
  tapMap,
  tapMarker,
  uploadPicture,
} from '../browser/hive.ts';

async function getMemberPin(demo: Demo, name: string): Promise<HivePin | undefined> {
  const { id } = await demo.getMember(name);
  return (await demo.records.list(hivePins)).find((pin) => pin.memberId === id);
}

test('a member finds their spot offline and copies its coordinates', async ({ openPhone, demo }) => {
  const phone = await openPhone('member', '/hive');
  await expect(getMarker(phone, 'Pim')).toBeVisible();
  await phone.setOffline(true);

  await phone.getButton('Find me').click();
  await phone.getButton('Copy coordinates').click();

  const coordinates = (await getMemberPin(demo, 'Pim'))?.coordinates;
  expect(await phone.readClipboard()).toBe(`X:${coordinates?.x} Y:${coordinates?.y}`);
  // The name is drawn a few points below the centre of its base.
  await expect.poll(async () => Math.hypot(...Object.values(await getMarkerOffset(phone, 'Pim')))).toBeLessThan(20);
});

test('a drag pans the zoomed map', async ({ openPhone }) => {
  const phone = await openPhone('leader', '/hive');
  await phone.getButton('Find me').click();
  await getMap(phone).hover();

  await phone.page.mouse.down();
  await phone.page.mouse.move(330, 380, { steps: 12 });
  await phone.page.mouse.up();

  expect((await getMarkerOffset(phone, 'Kestrel')).x).toBeGreaterThan(90);
});

test('a pinch zooms the map', async ({ openPhone }) => {
  const phone = await openPhone('leader', '/hive');
  await expect(getMarker(phone, 'Kestrel')).toBeVisible();
  const getNameWidth = async (): Promise<number> => (await getMarker(phone, 'Kestrel').boundingBox())?.width ?? 0;
  await expect.poll(getNameWidth).toBeGreaterThan(10);
  const initialWidth = await getNameWidth();
  const session = await phone.page.context().newCDPSession(phone.page);

  for (let spread = 30; spread <= 130; spread += 10) {
    const touchPoints = [-spread, spread].map((offset, id) => ({ id, x: 195 + offset, y: 380 }));
    await session.send('Input.dispatchTouchEvent', { type: spread === 30 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(getNameWidth).toBeGreaterThan(2 * initialWidth);
});

test('an officer’s offline swap reaches the server after reconnecting', async ({ openPhone, demo }) => {
  const phone = await openPhone('officer', '/hive');
  const leaderCoordinates = (await getMemberPin(demo, 'Kestrel'))?.coordinates;
  await expect(getMarker(phone, 'Kestrel')).toBeVisible();
  await phone.setOffline(true);

  await phone.getButton('Pin actions').click();
  await phone.getButton(/^Move/).click();
  await expect(phone.getText('Tap where Orla goes')).toBeVisible();
  await tapMarker(phone, 'Kestrel');
  await expect(phone.getText('Pending')).toBeVisible();
  await phone.setOffline(false);

  await expect.poll(async () => (await getMemberPin(demo, 'Orla'))?.coordinates).toEqual(leaderCoordinates);
});

test('a member sees an officer’s picture and pin, also after an offline restart', async ({ openPhone }) => {
  const member = await openPhone('member', '/hive');
  const officer = await openPhone('officer', '/hive');

  await officer.getButton('More actions').click();
  await uploadPicture(officer, await drawHivePicture());
  await expect(getPicture(officer)).toBeAttached();
  await officer.getButton('Add pin').click();
  await tapMap(officer, 40, -60);
  await officer.getField('Label').fill('Rally point');
  await officer.getButton('Save').click();
  await expect(getMarker(member, 'Rally point')).toBeVisible();
  await expect(getPicture(member)).toBeAttached();

  await member.waitUntilStored();
  await member.setOffline(true);
  await member.restart();

  await expect(getPicture(member)).toBeAttached();
  await expect.poll(async () => (await getMarkerOffset(member, 'Rally point')).x).toBeCloseTo(40, 0);
});

test('a new alliance gets coordinates from a ring layout', async ({ openPhone }) => {
  const phone = await openPhone('freeLeader', '/hive');

  await phone.getButton('Lay out in rings').click();
  await phone.getField('Guard’s X').fill('240');
  await phone.getField('Guard’s Y').fill('710');
  await phone.getTab('1 tile').click();
  await phone.getButton('Place 1 member').click();

  await expect(phone.getText('X:240 Y:706')).toBeVisible();
});

test('a member shares the hive as a PNG', async ({ openPhone }) => {
  const phone = await openPhone('member', '/hive');
  await phone.getButton('Share the hive').click();

  const download = phone.page.waitForEvent('download');
  await phone.getButton('Share image').click();

  const file = await readFile(await (await download).path());
  expect(await sharp(file).metadata()).toMatchObject({ format: 'png', width: 390 });
});
