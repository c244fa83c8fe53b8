import { randomUUID } from 'node:crypto';
import { setPower } from '@alliance/core/members/powerCommands';
import { expect, test } from '../browser/fixtures.ts';
import { addRosterEntry } from '../support/alliances.ts';

test('the member list', async ({ openPhone }) => {
  const phone = await openPhone('officer', '/alliance?tab=members');
  await expect(phone.getText('Kestrel')).toBeVisible();
  await phone.capture('members-list');

  await phone.getButton('Sort and filter').click();
  await phone.page.getByRole('radio', { name: 'Growth', exact: true }).click();
  await phone.page.getByRole('radio', { name: 'Above average' }).click();
  await phone.capture('members-filter');
  await phone.getButton(/^Show \d+ members/).click();
  await expect(phone.getText('Sort by')).toBeHidden();
  await phone.capture('members-list-filtered');
  await phone.getButton('Clear filters').click();

  await phone.getField('Search members').fill('Zzz');
  await expect(phone.getText('Nobody matches “Zzz”')).toBeVisible();
  await phone.capture('members-search-empty');
  await phone.getField('Search members').fill('mar');
  await expect(phone.getText('Marlowe')).toBeVisible();
  await phone.capture('members-search');

  await phone.getButton('Marlowe').click();
  await expect(phone.getButton('Bring back')).toBeVisible();
  await phone.capture('members-profile-former');
  await phone.getButton('Bring back').click();
  await expect(phone.getField('In-game name')).toHaveValue('Marlowe');
  await phone.capture('members-return');

  await phone.openLink('/members/new');
  await phone.getField('In-game name').fill('tempest');
  await expect(phone.getButton('Bring back')).toBeVisible();
  await phone.capture('members-add');
});

test('a profile and its history', async ({ openPhone, demo }) => {
  const path = `/members/${(await demo.getMember('Rowan')).id}`;
  const phone = await openPhone('leader', path);
  await expect(phone.getText('Officer notes')).toBeVisible();
  await phone.capture('members-profile');
  await phone.getText('Attendance as a starter').scrollIntoViewIfNeeded();
  await phone.capture('members-profile-records');

  await phone.getButton('More actions').click();
  await phone.capture('members-profile-menu');
  await phone.getButton('Cancel').click();

  for (const { button, field, name } of [
    { button: 'Update power', field: 'Total power', name: 'power' },
    { button: 'Edit', field: 'In-game name', name: 'edit' },
    { button: 'Add a note', field: 'Note', name: 'note' },
    { button: 'Other names', field: 'Add a name', name: 'names' },
  ]) {
    await phone.getButton(button).click();
    await expect(phone.getField(field)).toBeVisible();
    await phone.capture(`members-${name}`);
    await phone.getButton('Back').click();
  }

  await phone.getButton('Power, rank and name history').click();
  await expect(phone.getText('Renamed from RedRowan to Rowan')).toBeVisible();
  await phone.capture('members-history');
  await phone.openLink('/roster-history');
  await expect(phone.getText('Saffron')).toBeVisible();
  await phone.capture('members-roster-history');
  await phone.openLink(`/members/${randomUUID()}`);
  await expect(phone.getText('Member not found')).toBeVisible();
  await phone.capture('members-not-found');
});

test('merging a duplicate', async ({ openPhone, demo }) => {
  const duplicateId = await addRosterEntry(demo.leader, 'R0wan');
  await demo.leader.execute(setPower, {
    date: '2027-01-11',
    entries: [
      { memberId: duplicateId, basis: 'total', value: 318_204_551 },
      { memberId: duplicateId, basis: 'hero', value: 199_870_012 },
    ],
  });
  const phone = await openPhone('leader', `/members/${duplicateId}`);
  await expect(phone.getText('Officer notes')).toBeVisible();
  await phone.capture('members-profile-new');
  await phone.getButton('More actions').click();
  await phone.getButton('Merge a duplicate').click();
  await expect(phone.getText('One player, two entries?')).toBeVisible();
  await phone.capture('members-merge-start');

  await phone.getButton('Choose the other entry').click();
  await phone.getField('Search members').fill('Kestrel');
  await phone.getButton('Kestrel').click();
  await expect(phone.getText(/^The alliance needs an R5/)).toBeVisible();
  await phone.capture('members-merge-refused');

  await phone.getButton('Choose another entry').click();
  await phone.getField('Search members').fill('Rowan');
  await phone.getButton('Rowan').click();
  await phone.page.getByRole('radio', { name: /^Rowan/ }).click();
  await expect(phone.getText('Also known as RedRowan, R0wan')).toBeVisible();
  await phone.capture('members-merge-preview');

  await phone.getButton('Merge', { exact: true }).click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Merge', exact: true }).click();
  await expect(phone.getText('Set aside in a merge')).toBeVisible();
  await phone.getText('199,870,012').scrollIntoViewIfNeeded();
  await phone.capture('members-merge-done');
  await expect(phone.getText('Merged into Rowan')).toBeHidden();
  await phone.getButton('Back').click();
  await expect(phone.getTab('Events')).toBeVisible();
});
