import { expect, test } from '../browser/fixtures.ts';

test('the train for an officer', async ({ openPhone }) => {
  const phone = await openPhone('leader', '/train');
  await expect(phone.getText('Conductor · 61 days’ wait')).toBeVisible();
  await phone.capture('train-officer');

  await phone.getButton('Replace', { exact: true }).click();
  await expect(phone.getButton('Leave without a conductor')).toBeVisible();
  await phone.capture('train-replace');
  await phone.getButton('Close').click();

  await phone.getTab('Sat 16 Jan: No conductor').click();
  await expect(phone.getButton('Assign')).toBeVisible();
  await phone.capture('train-unassigned');

  await phone.getButton('Propose a fair week').click();
  await expect(phone.getText('Nothing changes until you confirm.')).toBeVisible();
  await phone.capture('train-proposal');
  await phone.getButton('Back').click();

  await phone.getButton('Train settings').click();
  await expect(phone.getButton('Save')).toBeVisible();
  await phone.capture('train-settings');
});

test('the train for a member', async ({ openPhone, server }) => {
  const phone = await openPhone('member', '/train');
  await phone.getField('Tove, 14 votes').click();
  await expect(phone.getText('Vote for Tove?')).toBeVisible();
  await phone.capture('train-vote-confirm');

  await phone.getButton('Vote', { exact: true }).click();
  await expect(phone.getField('Tove, 15 votes')).toBeChecked();
  await phone.capture('train-voted');

  server.clock.setTime('2027-01-15T19:05:00.000Z');
  await phone.resume();
  await expect(phone.getText('Won the vote')).toBeVisible();
  await phone.capture('train-departed');

  await phone.getButton('Turns and history').click();
  await expect(phone.getText('No turn yet').first()).toBeVisible();
  await phone.capture('train-queue');

  await phone.getTab('Past trains').click();
  await expect(phone.getText('Today · VIP Tove')).toBeVisible();
  await phone.capture('train-history');
});

test('the train of a new alliance', async ({ openPhone }) => {
  const phone = await openPhone('freeLeader', '/train');
  await expect(phone.getButton('Assign')).toBeVisible();
  await phone.capture('train-empty');

  await phone.getButton('Turns and history').click();
  await phone.getTab('Past trains').click();
  await expect(phone.getText('No train has left yet')).toBeVisible();
  await phone.capture('train-history-empty');
});
