import { registerAccount, requestToJoin } from '../browser/accounts.ts';
import { expect, test } from '../browser/fixtures.ts';
import type { Phone } from '../browser/Phone.ts';

async function createAlliance(phone: Phone): Promise<string> {
  await phone.getButton('Create an alliance').click();
  await phone.getField('Alliance name').fill('Dawn Foxes');
  await phone.getField('Tag').fill('FOX');
  await phone.getField('Server').fill('1411');
  await phone.getField('Your in-game name').fill('Sorrel');
  await phone.getButton('Create alliance').click();
  await phone.getButton('Copy invite code').click();
  return phone.readClipboard();
}

test('an officer and a member go from new accounts to a closed match, each seeing the other live', async ({
  openPhone,
  server,
}) => {
  const [officerPhone, memberPhone] = [await openPhone(), await openPhone()];

  await test.step('register, create and join', async () => {
    await registerAccount(officerPhone, server, 'sorrel@example.com');
    const inviteCode = await createAlliance(officerPhone);
    await registerAccount(memberPhone, server, 'bracken@example.com');
    await requestToJoin(memberPhone, inviteCode, 'Bracken');
    await officerPhone.getButton(/Bracken.*Review/).click();
    await officerPhone.getButton('Approve').click();
    await memberPhone.getTab('Events').click();
  });

  await test.step('schedule and sign up', async () => {
    await officerPhone.getTab('Events').click();
    await officerPhone.getButton('Add an event').click();
    await officerPhone.getButton('Desert Storm').click();
    await officerPhone.getButton('Create match').click();
    await memberPhone.getButton('Desert Storm · A Sign-up').click();
    await memberPhone.getButton('Available', { exact: true }).click();
    await expect(officerPhone.getTab('Available 1')).toBeVisible();
  });

  await test.step('confirm the roster', async () => {
    await memberPhone.getTab('Roster').click();
    await officerPhone.getButton('Auto-assign').click();
    await officerPhone.getButton('Confirm roster').click();
    await expect(memberPhone.getText('You’re a starter')).toBeVisible();
  });

  await test.step('record the result', async () => {
    server.clock.setTime('2027-01-15T21:00:00.000Z');
    await officerPhone.resume();
    await memberPhone.getTab('Results').click();
    await officerPhone.getTab('Results').click();
    await officerPhone.getButton('Player scores').click();
    await officerPhone.getField('Bracken').fill('2,204,113');
    await officerPhone.getButton('Save 1 score').click();
    await officerPhone.page.getByRole('radio', { name: 'Win' }).click();
    await officerPhone.getButton('Save result and close').click();
  });

  await expect(memberPhone.getText(/^Closed · /)).toBeVisible();
  await expect(memberPhone.getText('2,204,113').first()).toBeVisible();
});
