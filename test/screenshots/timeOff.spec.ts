import { expect, test } from '../browser/fixtures.ts';

test('a member’s own time off', async ({ openPhone, demo }) => {
  const phone = await openPhone('member', '/time-off');
  await phone.getButton('Add time off').click();
  await phone.getField('Last day: date').fill('2027-01-13');
  await phone.getButton('Save', { exact: true }).click();
  await expect(phone.getText('The last day can’t be before the first.')).toBeVisible();
  await phone.capture('time-off-form-invalid');
  await phone.getField('Last day: date').fill('2027-01-18');
  await phone.getField('Reason').fill('Family visit');
  await phone.capture('time-off-form-conflict');

  await phone.setOffline(true);
  await phone.getButton('Save', { exact: true }).click();
  await expect(phone.getText('Pending')).toBeVisible();
  await phone.capture('time-off-own-pending');
  await phone.setOffline(false);

  await phone.getButton('Skiing').click();
  await phone.getField('Reason').fill('Called off');
  await phone.capture('time-off-edit');
  await phone.getButton('Remove time off').click();
  await phone.getButton('Remove', { exact: true }).click();
  await expect(phone.getButton('Family visit')).toBeVisible();
  await expect(phone.getButton('Skiing')).toBeHidden();

  await phone.openLink(`/members/${(await demo.getMember('Orla')).id}/time-off`);
  await expect(phone.getText('This is private')).toBeVisible();
  await phone.capture('time-off-private');
});

test('time off as an officer sees it', async ({ openPhone, demo }) => {
  const phone = await openPhone('officer', '/time-off');
  await expect(phone.getText('Rostered for Desert Storm · A')).toBeVisible();
  await phone.capture('time-off-alliance');

  await phone.openLink(`/members/${(await demo.getMember('Kestrel')).id}/time-off`);
  await expect(phone.getText('No time off planned')).toBeVisible();
  await phone.capture('time-off-empty');

  await phone.openLink(`/matches/${(await demo.getMatch('rostered')).id}?tab=roster`);
  await expect(phone.getText(/is rostered but away/)).toBeVisible();
  await expect(phone.getText('Away until 17 Jan')).toBeVisible();
  await expect(phone.getText(/^Played \d of \d$/).first()).toBeVisible();
  await phone.capture('time-off-roster-warning');
  await phone.getButton('Take out').click();
  await expect(phone.getText(/is rostered but away/)).toBeHidden();
});
