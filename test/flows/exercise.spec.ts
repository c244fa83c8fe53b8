import { updateExercise } from '@alliance/core/exercises/exerciseCommands';
import { exercises } from '@alliance/core/exercises/tables';
import { scores } from '@alliance/core/scores/tables';
import { getLatestExercise } from '../browser/exercises.ts';
import { expect, test } from '../browser/fixtures.ts';

test('a draft survives a restart and saves blank as no record and 0 as zero', async ({ openPhone, demo }) => {
  const phone = await openPhone('officer', '/exercises/new/marshal');
  await phone.page.getByRole('radio', { name: 'Tier 9', exact: true }).click();
  await phone.getField('Notes').fill('Start earlier');
  await phone.page.getByPlaceholder('No record').first().focus();
  await phone.page.keyboard.type('23.36G\n\n0\n');

  await phone.waitUntilStored();
  await phone.restart();
  await expect(phone.getText('This is your unsaved draft.')).toBeVisible();
  await phone.getButton('Save record').click();

  await expect(phone.getText('2 recorded · 11.68G average')).toBeVisible();
  await expect
    .poll(() => getLatestExercise(demo, 'marshal'))
    .toMatchObject({ date: '2027-01-15', tier: 9, notes: 'Start earlier' });
  const { id } = await getLatestExercise(demo, 'marshal');
  const values = (await demo.records.listBy(scores, 'eventId', id)).map(({ value }) => value);
  expect(values.toSorted((first, second) => first - second)).toEqual([0, 23_360_000_000]);
  await phone.waitUntilStored();
  await phone.openLink('/exercises/new/marshal');
  await expect(phone.getField('Notes')).toHaveValue('');
});

test('a correction keeps what another officer changed meanwhile', async ({ openPhone, demo }) => {
  const { id } = await getLatestExercise(demo, 'sandworm');
  const pim = await demo.getMember('Pim');
  const phone = await openPhone('officer', `/exercises/${id}`);
  await phone.getButton('More actions').click();
  await phone.getButton('Correct the record').click();
  await phone.getButton('Higher tier').click();
  await phone.getField('Pim').fill('99G');

  await demo.leader.execute(updateExercise, { exerciseId: id, notes: 'From the R5', entries: [] });
  await phone.getButton('Save changes').click();

  await expect(phone.getText('99.00G')).toBeVisible();
  await expect.poll(() => demo.records.get(exercises, { id })).toMatchObject({ tier: 80, notes: 'From the R5' });
  const score = await demo.records.get(scores, { eventId: id, memberId: pim.id, category: 'damage' });
  expect(score?.value).toBe(99_000_000_000);
});

test('a deletion closes the record on a member’s phone', async ({ openPhone, demo }) => {
  const { id } = await getLatestExercise(demo, 'plague');
  const memberPhone = await openPhone('member', `/exercises/${id}`);
  await expect(memberPhone.getText('Ranking')).toBeVisible();
  const phone = await openPhone('officer', `/exercises/${id}`);

  await phone.getButton('More actions').click();
  await phone.getButton('Delete the record').click();
  await phone.getButton('Delete', { exact: true }).click();

  await expect(memberPhone.getText('Record deleted')).toBeVisible();
  expect(await demo.records.listBy(scores, 'eventId', id)).toEqual([]);
});
