import { pacts } from '@alliance/core/pacts/tables';
import { deletePact } from '@alliance/core/pacts/pactCommands';
import { expect, test } from '../browser/fixtures.ts';

test('a member checks tags', async ({ openPhone, demo }) => {
  const phone = await openPhone('member', '/pacts');
  await expect(phone.getButton('[IRON] Iron Vanguard')).toBeVisible();
  await phone.capture('pact-list');

  const answers = [
    ['iron', 'Don’t hit', 'protected'],
    ['1RON', 'Check first', 'similar'],
    ['ASH', 'Our pact with [ASH] on #1284 has ended.', 'ended'],
    ['RAID', 'We have no pact with [RAID].', 'none'],
    ['WOLF', 'That’s us', 'own'],
    ['Somebody', 'Type the tag', 'not-tag'],
  ] as const;
  for (const [query, answer, name] of answers) {
    await phone.getField('May I hit this tag?').fill(query);
    await expect(phone.getText(answer)).toBeVisible();
    await phone.capture(`pact-search-${name}`);
  }

  await phone.getButton('Clear search').click();
  await phone.getButton('[TIDE]').click();
  await expect(phone.getText('Pact in force')).toBeVisible();
  await phone.capture('pact-member');

  for (const { id } of await demo.records.list(pacts)) await demo.leader.execute(deletePact, { pactId: id });
  await expect(phone.getText('Pact deleted')).toBeVisible();
  await phone.capture('pact-deleted');
  await phone.getButton('Back', { exact: true }).click();
  await expect(phone.getText('No pacts yet')).toBeVisible();
  await phone.capture('pact-empty');
});

test('an officer edits and ends a pact', async ({ openPhone }) => {
  const phone = await openPhone('officer', '/pacts');
  await phone.getButton('Add a pact').click();
  await phone.getButton('Save').click();
  await expect(phone.getText('Use 2 to 5 letters or digits, such as WOLF.')).toBeVisible();
  await phone.capture('pact-form-error');

  await phone.getButton('Back', { exact: true }).click();
  await phone.getButton('[IRON]').click();
  await phone.getButton('More actions').click();
  await phone.getButton('Edit').click();
  await expect(phone.getField('Their tag')).toHaveValue('IRON');
  await phone.capture('pact-form');

  await phone.getButton('Back', { exact: true }).click();
  await expect(phone.getButton('End the pact')).toBeVisible();
  await phone.capture('pact-officer');
  await phone.setOffline(true);
  await phone.getButton('End the pact').click();
  await expect(phone.getText('End the pact with [IRON]?')).toBeVisible();
  await phone.capture('pact-end-confirm');
  await phone.getButton('End the pact').click();
  await expect(phone.getText('Pending')).toBeVisible();
  await phone.capture('pact-ended-offline');
});
