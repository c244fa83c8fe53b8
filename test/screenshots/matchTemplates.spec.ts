import { matchTemplates } from '@alliance/core/matchTemplates/tables';
import { expect, test } from '../browser/fixtures.ts';

test('automatic matches', async ({ openPhone, demo }) => {
  const phone = await openPhone('officer', '/events');
  await phone.getButton('Add an event').click();
  await phone.getButton('Automatic matches').click();
  await phone.page
    .getByRole('radiogroup', { name: 'Desert Storm, team A' })
    .getByRole('radio', { name: '18:00' })
    .click();
  await expect
    .poll(() => demo.records.list(matchTemplates))
    .toMatchObject([{ type: 'desert', team: 'A', startTime: '18:00' }]);
  await phone.capture('match-automatic');
});

test('automatic matches on a free alliance', async ({ openPhone }) => {
  const phone = await openPhone('freeLeader', '/matches/automatic');
  await expect(phone.getText('Automatic matches come with Pro')).toBeVisible();
  await phone.capture('match-automatic-locked');
});
