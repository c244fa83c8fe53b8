import { expect, test } from '../browser/fixtures.ts';

test('a goal from empty to reached', async ({ openPhone }) => {
  const phone = await openPhone('officer', '/goal');
  await expect(phone.getText('Set a weekly goal')).toBeVisible();
  await phone.capture('goal-empty');

  await phone.getButton('Set a goal').click();
  await phone.getField('Weekly target').fill('lots');
  await phone.getButton('Save').click();
  await expect(phone.getText('Type a number, such as 48,300,000 or 48.3M.')).toBeVisible();
  await phone.capture('goal-form-error');

  await phone.getText('VS points').click();
  await phone.getField('Weekly target').fill('110M');
  await phone.getButton('Save').click();
  await expect(phone.getButton('Change goal')).toBeVisible();
  await phone.capture('goal-progress');

  await phone.getButton('Change goal').click();
  await phone.getField('Weekly target').fill('20M');
  await phone.capture('goal-form');
  await phone.getButton('Save').click();
  await expect(phone.getText('Reached')).toBeVisible();
  await phone.capture('goal-reached');
});

test('past weeks with a raised target', async ({ openPhone }) => {
  const phone = await openPhone('member', '/goal');
  await expect(phone.getText('Past weeks')).toBeVisible();
  await phone.capture('goal-past-weeks');
});
