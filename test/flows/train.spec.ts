import { trainDays, trainSettings } from '@alliance/core/train/tables';
import { expect, test } from '../browser/fixtures.ts';

test('a replacement conductor sees the duty on their Hub', async ({ openPhone }) => {
  const member = await openPhone('member');
  const officer = await openPhone('officer', '/train');

  await officer.getButton('Replace', { exact: true }).click();
  await officer.getField('Search members').fill('Pim');
  await officer.getButton('Pim').click();

  await expect(member.getText('Today 20:00 · 17:00 server')).toBeVisible();
  await expect(member.getText('Conductor')).toBeVisible();
});

test('a vote from the Hub reaches another phone and leaves the Hub', async ({ openPhone }) => {
  const officer = await openPhone('officer', '/train');
  const member = await openPhone('member');

  await member.getButton('Vote for today’s VIP').click();
  await member.getButton('Vote for someone else').click();
  await member.getButton('Basil').click();
  await member.getButton('Vote', { exact: true }).click();

  await expect(officer.getField('Basil, 1 vote')).not.toBeChecked();
  await member.getButton('Back', { exact: true }).click();
  await expect(member.getText('Needs you')).toBeVisible();
  await expect(member.getButton('Vote for today’s VIP')).toBeHidden();
});

test('a fair week applies only on confirm', async ({ openPhone, demo }) => {
  const phone = await openPhone('officer', '/train');
  const dayCount = (await demo.records.list(trainDays)).length;

  await phone.getButton('Propose a fair week').click();
  await expect(phone.getText(/^No turn yet · joined/)).toHaveCount(4);
  expect(await demo.records.list(trainDays)).toHaveLength(dayCount);

  await phone.getButton('Confirm 4 conductors').click();
  await expect.poll(() => demo.records.list(trainDays)).toHaveLength(dayCount + 4);
});

test('a departure set in another time zone is shown in the phone’s time', async ({ openPhone, demo }) => {
  const phone = await openPhone('officer', '/train');

  await phone.getButton('Train settings').click();
  await phone.getField('Departure: time').fill('21:30');
  await phone.getButton('Berlin').click();
  await phone.getButton('Server time').click();
  await phone.getButton('Save').click();

  await expect(phone.getText('Departs daily at 00:30')).toBeVisible();
  await expect
    .poll(() => demo.records.get(trainSettings, {}))
    .toMatchObject({ departureTime: '21:30', timeZone: 'Etc/GMT+2' });
});
