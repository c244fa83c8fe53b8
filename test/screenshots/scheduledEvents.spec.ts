import { arrangePastExercise } from '../browser/arrangePastExercise.ts';
import { expect, test } from '../browser/fixtures.ts';

test('an officer schedules, skips and deletes', async ({ openPhone, demo }) => {
  const pastEventId = await arrangePastExercise(demo);
  const phone = await openPhone('officer', '/events');
  await phone.getTab('Exercise').click();
  await expect(phone.getButton('Record Sandworm Battle')).toBeVisible();
  await phone.capture('event-list');

  await phone.getButton('Every 3 days').click();
  await phone.getButton('Skip Thu 21 Jan').click();
  await expect(phone.getText('Skipped')).toBeVisible();
  await phone.capture('event-repeating');
  await phone.getButton('Back', { exact: true }).click();

  await phone.getButton('Add an event').click();
  await expect(phone.getButton('Schedule an event')).toBeVisible();
  await phone.capture('event-add-menu');
  await phone.getButton('Schedule an event').click();
  await phone.getField('Starts: date').fill('2027-01-10');
  await phone.getButton('Save').click();
  await expect(phone.getText('That time has passed. Choose a later one.')).toBeVisible();
  await phone.capture('event-form-error');
  await phone.getField('Name').fill('Capitol defence');
  await phone.getField('Starts: date').fill('2027-01-16');
  await phone.getText('Weekly').click();
  await phone.capture('event-form');
  await phone.setOffline(true);
  await phone.getButton('Save').click();
  await expect(phone.getText('Pending')).toBeVisible();
  await phone.capture('event-offline');
  await phone.setOffline(false);

  await phone.openLink(`/schedule/${pastEventId}`);
  await expect(phone.getButton('It didn’t happen')).toBeVisible();
  await phone.capture('event-unrecorded');
  await phone.getButton('More actions').click();
  await phone.getButton('Delete').click();
  await expect(phone.getText('Delete “Sandworm Battle”?')).toBeVisible();
  await phone.capture('event-delete-confirm');
  await phone.getButton('Delete', { exact: true }).click();
  await expect(phone.getTab('Hub')).toBeVisible();
  await phone.waitUntilStored();
  await phone.openLink(`/schedule/${pastEventId}`);
  await expect(phone.getText('Event deleted')).toBeVisible();
  await phone.capture('event-deleted');
});

test('a member finds an event in the Hub', async ({ openPhone }) => {
  const phone = await openPhone('member');
  await phone.getButton('Zombie Siege').scrollIntoViewIfNeeded();
  await phone.capture('event-hub');
  await phone.getButton('Zombie Siege').click();
  await expect(phone.getText('Reminder 30 minutes before')).toBeVisible();
  await phone.capture('event-member');
});
