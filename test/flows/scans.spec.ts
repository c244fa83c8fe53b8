import { expect, test } from '../browser/fixtures.ts';
import { arrangeScreenshot, pickScreenshots } from '../browser/scans.ts';

test('a review and its decisions survive a restart', async ({ server, demo, openPhone }) => {
  const image = await arrangeScreenshot(server, 'power', [{ name: 'Crowan', value: 148_300_000 }]);
  const phone = await openPhone('officer', '/scan/review?kind=power');
  await pickScreenshots(phone, [image]);
  await phone.getButton('Rowan', { exact: true }).click();
  await phone.waitUntilStored();

  await phone.restart();
  await phone.getButton('Confirm and save 1 row').click();

  await expect(phone.getText('Scan saved')).toBeVisible();
  expect(await demo.getMember('Rowan')).toMatchObject({ totalPower: 148_300_000 });
});

test('a failed screenshot is read again from the stored image after a restart', async ({ server, openPhone }) => {
  server.fakes.scanReader.queueFailure();
  server.fakes.scanReader.queueFailure();
  const image = await arrangeScreenshot(server, 'donations', [{ name: 'Pim', value: 35_000 }]);
  const phone = await openPhone('officer', '/scan/review?kind=donations');
  await pickScreenshots(phone, [image]);
  await expect(phone.getText(/^Reading failed/)).toBeVisible();
  await phone.waitUntilStored();

  await phone.restart();
  await phone.getButton('Try screenshot 1 again').click();

  await expect(phone.getText('1 row read')).toBeVisible();
  await expect(phone.getText('1 of 200 scans used this month')).toBeVisible();
});

test('an edited row adds a member with the typed name and number', async ({ server, demo, openPhone }) => {
  const image = await arrangeScreenshot(server, 'members', [{ name: 'Vesna', value: 1, reading: { value: null } }]);
  const phone = await openPhone('officer', '/scan/review?kind=members');
  await pickScreenshots(phone, [image]);

  await phone.getButton('Enter the number').click();
  await phone.getTab('New member').click();
  await phone.getField('In-game name').fill('Vesna★');
  await phone.getField('Number').fill('48.3M');
  await phone.getButton('Done').click();
  await phone.getButton('Confirm and save 1 row').click();

  await expect(phone.getText('Scan saved')).toBeVisible();
  expect(await demo.getMember('Vesna★')).toMatchObject({ rank: 'R1', totalPower: 48_300_000 });
});
