import { randomUUID } from 'node:crypto';
import { deleteHivePin } from '@alliance/core/hive/hiveCommands';
import { hivePins } from '@alliance/core/hive/tables';
import { expect, test } from '../browser/fixtures.ts';
import { drawHivePicture, getMarker, getPicture, saveNewPin, tapMap, uploadPicture } from '../browser/hive.ts';
import { uploadHiveImage } from '../support/hiveImages.ts';

test('hive map for a member', async ({ openPhone, demo }) => {
  const phone = await openPhone('member', '/hive');
  await expect(getMarker(phone, 'Pim')).toBeVisible();
  await phone.capture('hive-grid');

  await phone.getButton('Find me').click();
  await phone.capture('hive-find-me');

  await phone.getButton('All pins').click();
  await expect(phone.getText('On the map')).toBeVisible();
  await phone.capture('hive-list');
  await phone.getButton('Close').click();

  await phone.getButton('Share the hive').click();
  await expect(phone.getButton('Share image')).toBeVisible();
  await phone.capture('hive-share');
  await phone.getButton('Back', { exact: true }).click();

  const { id: memberId } = await demo.getMember('Pim');
  for (const pin of await demo.records.list(hivePins)) {
    if (pin.memberId === memberId) await demo.leader.execute(deleteHivePin, { pinId: pin.id });
  }
  await expect(phone.getText('You have no spot yet')).toBeVisible();
  await phone.capture('hive-no-spot');

  await phone.page.route('**/hive-image/*', (route) => route.abort());
  await uploadHiveImage(demo.leader);
  await expect(phone.getText('The picture didn’t load.')).toBeVisible();
  await phone.capture('hive-picture-failed');

  await phone.setOffline(true);
  await expect(phone.getText(/^The picture isn’t on this phone yet/)).toBeVisible();
  await phone.capture('hive-picture-offline');
});

test('hive map for an officer', async ({ openPhone }) => {
  const phone = await openPhone('officer', '/hive');
  await phone.getButton('Find me').click();
  await phone.capture('hive-officer');

  await phone.getButton('Pin actions').click();
  await phone.capture('hive-pin-menu');
  await phone.getButton(/^Move/).click();
  await expect(phone.getText('Tap where Orla goes')).toBeVisible();
  await phone.capture('hive-moving');
  await phone.getButton('Cancel').click();

  await phone.getButton('Pin actions').click();
  await phone.getButton('Edit', { exact: true }).click();
  await phone.getField('Label').fill('Rally lead');
  await phone.capture('hive-pin-edit');
  await phone.setOffline(true);
  await phone.getButton('Save').click();
  await expect(phone.getText('Pending')).toBeVisible();
  await phone.capture('hive-pending');

  await phone.getButton('More actions').click();
  await phone.capture('hive-menu-offline');
  await phone.getButton('Lay out in rings').click();
  await expect(phone.getText('Ring layout')).toBeVisible();
  await phone.capture('hive-ring-layout');

  await phone.openLink(`/hive/pins/${randomUUID()}`);
  await expect(phone.getText('This pin is gone')).toBeVisible();
  await phone.capture('hive-pin-gone');
});

test('hive map in a new alliance', async ({ openPhone }) => {
  const phone = await openPhone('freeLeader', '/hive');
  await expect(phone.getText('No hive map yet')).toBeVisible();
  await phone.capture('hive-empty');

  await uploadPicture(phone, Buffer.from('Not a picture'));
  await expect(phone.getText(/^This isn’t a readable/)).toBeVisible();
  await phone.capture('hive-upload-refused');

  await uploadPicture(phone, await drawHivePicture());
  await expect(getPicture(phone)).toBeAttached();
  await phone.getButton('Add pin').click();
  await tapMap(phone, 68, 0);
  await phone.getField('X coordinate').fill('1200');
  await phone.getButton('Save').click();
  await expect(phone.getText('Enter a number from 0 to 999.')).toBeVisible();
  await phone.capture('hive-pin-errors');
  await saveNewPin(phone, 'Juniper', '243', '710');

  await phone.getButton('Add pin').click();
  await tapMap(phone, -34, -86);
  await phone.getField('Label').fill('Rally point');
  await phone.getButton('Save').click();
  await expect(getMarker(phone, 'Rally point')).toBeVisible();
  await phone.capture('hive-picture');

  await phone.getButton('More actions').click();
  await phone.getButton('Share the hive').click();
  await expect(phone.getButton('Share image')).toBeEnabled();
  await phone.capture('hive-share-picture');
});
