import { getLatestExercise } from '../browser/exercises.ts';
import { expect, test } from '../browser/fixtures.ts';

test('Exercise forms', async ({ openPhone }) => {
  const phone = await openPhone('officer', '/events');
  await phone.getTab('Exercise').click();
  await expect(phone.getButton('Plague Marauder').first()).toBeVisible();
  await phone.capture('exercises-list');
  await phone.getButton('Add an event').click();
  await phone.capture('exercises-add-menu');
  await phone.getButton('Marshal’s Guard').click();
  await phone.page.getByPlaceholder('No record').first().focus();
  await phone.page.keyboard.type('23.36G\n');
  await phone.capture('exercises-new-marshal');
  await phone.page.keyboard.type('18,4G\n\n1.234G\n0\n');
  await phone.getButton('Save record').click();
  await expect(phone.getText(/^Not saved yet/)).toBeVisible();
  await phone.page.mouse.move(200, 400);
  await phone.page.mouse.wheel(0, 300);
  await phone.capture('exercises-entry-invalid');
  await phone.waitUntilStored();
  await phone.restart();
  await expect(phone.getText('This is your unsaved draft.')).toBeVisible();
  await phone.capture('exercises-draft');

  await phone.openLink('/exercises/new/sandworm');
  await expect(phone.getButton('Higher tier')).toBeVisible();
  await phone.capture('exercises-new-sandworm');
  await phone.setOffline(true);
  await phone.getButton('Save record').click();
  await expect(phone.getText('No results yet')).toBeVisible();
  await phone.capture('exercises-empty-pending');
  await phone.setOffline(false);

  await phone.openLink('/exercises/new/plague');
  await phone.getField('Date: date').fill('2027-01-12');
  await phone.getField('Tier').fill('4.5');
  await phone.getButton('Save record').click();
  await expect(phone.getText('Enter a whole number from 1 to 999.')).toBeVisible();
  await phone.capture('exercises-new-plague-invalid');
});

test('Exercise record', async ({ openPhone, demo }) => {
  const { id } = await getLatestExercise(demo, 'sandworm');
  const phone = await openPhone('officer', `/exercises/${id}`);
  await expect(phone.getText('Ranking')).toBeVisible();
  await phone.capture('exercises-record');
  await phone.page.mouse.move(200, 400);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 1000);
    await expect(phone.getText('No record').first()).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await phone.capture('exercises-record-no-record');

  await phone.getButton('More actions').click();
  await phone.capture('exercises-menu');
  await phone.getButton('Correct the record').click();
  await expect(phone.getButton('Save changes')).toBeDisabled();
  await phone.capture('exercises-edit');
  await phone.getButton('Back').click();
  await phone.getButton('More actions').click();
  await phone.getButton('Delete the record').click();
  await phone.capture('exercises-delete');
  await phone.getButton('Delete', { exact: true }).click();
  await expect(phone.getTab('Events')).toBeVisible();
  await phone.openLink(`/exercises/${id}`);
  await expect(phone.getText('Record deleted')).toBeVisible();
  await phone.capture('exercises-deleted');
});

test('no Exercise yet', async ({ openPhone }) => {
  const phone = await openPhone('freeLeader', '/events');
  await phone.getTab('Exercise').click();
  await expect(phone.getText('No Exercise recorded')).toBeVisible();
  await phone.capture('exercises-list-empty');
  await phone.getButton('Record an Exercise').click();
  await phone.getButton('Sandworm Battle').click();
  await phone.getButton('Higher tier').click();
  await phone.getField('Juniper').fill('2.4G');
  await phone.getButton('Save record').click();
  await expect(phone.getText(/^This is the first/)).toBeVisible();
  await phone.capture('exercises-first-record');
});
