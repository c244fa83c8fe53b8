import { allianceProfiles } from '@alliance/core/alliance/tables';
import { shields } from '@alliance/core/shields/tables';
import { listPendingAlerts, setNotificationPermission } from '../browser/alerts.ts';
import { expect, test } from '../browser/fixtures.ts';

test('a notification that launches the app opens its screen above the tabs', async ({ openPhone, demo }) => {
  const phone = await openPhone('member');
  const match = await demo.getMatch('canyonSignup');
  await phone.page.evaluate((path) => sessionStorage.setItem('launchPath', path), `/matches/${match.id}?tab=signups`);

  await phone.restart();

  await expect(phone.getTab('Sign-ups')).toHaveAttribute('aria-selected', 'true');
  await phone.getButton('Back').click();
  await expect(phone.getTab('Timers')).toBeVisible();
});

test('the first phase alert asks for permission and is scheduled offline', async ({ openPhone }) => {
  const phone = await openPhone('member');
  await setNotificationPermission(phone, 'undetermined');
  await phone.getTab('Timers').click();
  await phone.setOffline(true);

  await phone.getField('Alert for phase 5, Base Building').click();

  await expect.poll(() => listPendingAlerts(phone, 'armsRace')).toHaveLength(7);
  await expect(phone.getText(/^Allow notifications/)).toBeHidden();
});

test('a changed reset moves the phase on a member’s phone', async ({ openPhone, demo }) => {
  const memberPhone = await openPhone('member', '/timers');
  await expect(memberPhone.getText('Arms Race · 4 of 6')).toBeVisible();
  const officerPhone = await openPhone('officer', '/timers/settings');

  // Midnight UTC in Berlin.
  await officerPhone.getField('Your local time: time').fill('01:00');
  await officerPhone.getButton('Save reset time').click();

  await expect(memberPhone.getText('Arms Race · 5 of 6')).toBeVisible();
  expect((await demo.records.get(allianceProfiles, {}))?.resetTime).toBe('00:00');
});

test('an officer logs a shield with an earlier start for a member', async ({ openPhone, demo }) => {
  const { id: memberId } = await demo.getMember('Pim');
  const phone = await openPhone('officer', `/shields/log?memberId=${memberId}`);

  await phone.getField('Or any number of hours').fill('10');
  await phone.page.getByRole('radio', { name: '2h ago' }).click();
  await phone.getButton('Log shield').click();

  await expect
    .poll(() => demo.records.get(shields, { memberId }))
    .toMatchObject({ durationHours: 10, startsAt: expect.stringMatching(/^2027-01-15T15:[45]/) });
});
