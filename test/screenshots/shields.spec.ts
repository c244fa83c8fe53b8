import { setNotificationPermission } from '../browser/alerts.ts';
import { expect, test } from '../browser/fixtures.ts';

test('a running shield and the coverage list', async ({ openPhone }) => {
  const phone = await openPhone('leader', '/shields');
  await expect(phone.getText(/Your shield drops before it ends/)).toBeVisible();
  await phone.capture('shields-running');

  await phone.getButton('Log a shield of 24 hours').click();
  await expect(phone.getText('Replace the running shield?')).toBeVisible();
  await phone.capture('shields-replace');
  await phone.getButton('Cancel').click();

  await phone.getTab('Alliance').click();
  await expect(phone.getText(/^Only logged shields/)).toBeVisible();
  await phone.capture('shields-coverage');

  await phone.getTab('My shield').click();
  await phone.getButton('End shield').click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'End shield' }).click();
  await expect(phone.getText('Shield dropped')).toBeVisible();
  await phone.capture('shields-expired');
});

test('a first shield', async ({ openPhone, server }) => {
  const phone = await openPhone('member', '/shields');
  await expect(phone.getText('No shield logged')).toBeVisible();
  await setNotificationPermission(phone, 'undetermined');
  await expect(phone.getButton('Allow')).toBeVisible();
  await phone.capture('shields-empty');
  await setNotificationPermission(phone, 'denied');

  await phone.getButton('Custom duration').click();
  await phone.page.getByRole('radio', { name: '4h ago' }).click();
  await phone.capture('shields-form');
  await phone.getField('Or any number of hours').fill('3');
  await phone.getButton('Log shield').click();
  await expect(phone.getText(/would have dropped already/)).toBeVisible();
  await phone.capture('shields-form-error');

  await phone.setOffline(true);
  await phone.getField('Or any number of hours').fill('6');
  await phone.getButton('Log shield').click();
  await expect(phone.getText('Pending')).toBeVisible();
  await phone.capture('shields-pending-and-denied');

  server.clock.setTime('2027-01-16T06:00:00.000Z');
  await setNotificationPermission(phone, 'granted');
  await phone.setOffline(false);
  await expect(phone.getText('Shield dropped')).toBeVisible();
  await phone.getButton('Log a shield of 24 hours').click();
  await expect(phone.getText(/Your shield covers it/)).toBeVisible();
  await phone.capture('shields-buster-day-covered');
});
