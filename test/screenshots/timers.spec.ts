import { setNotificationPermission } from '../browser/alerts.ts';
import { expect, test } from '../browser/fixtures.ts';

test('timers and their settings', async ({ openPhone }) => {
  const phone = await openPhone('leader');
  await phone.getTab('Timers').click();
  await expect(phone.getText('Arms Race · 4 of 6')).toBeVisible();
  await phone.capture('timers-current');

  await phone.getField('Drone Boost').click();
  await phone.getText('Next phases').evaluate((heading) => heading.scrollIntoView());
  await phone.capture('timers-phase-alerts');
  await phone.getButton('Reset and themes').scrollIntoViewIfNeeded();
  await phone.capture('timers-theme-alerts');

  await phone.getButton('Reset and themes').click();
  await phone.getButton('Phase 4').click();
  await phone.capture('timers-theme-menu');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Unit Progression' }).click();
  await expect(phone.getText('Corrected')).toBeVisible();
  await phone.capture('timers-settings');
  await phone.setOffline(true);
  await phone.getField('Your local time: time').fill('04:00');
  await expect(phone.getButton('Save reset time')).toBeDisabled();
  await phone.capture('timers-settings-offline');
});

test('timers without permission, offline and for a member', async ({ openPhone }) => {
  const phone = await openPhone('member');
  await phone.getTab('Timers').click();
  await setNotificationPermission(phone, 'denied');
  await expect(phone.getText(/^Notifications are off/)).toBeVisible();
  await phone.getTab('Sat').click();
  await phone.capture('timers-permission-denied');

  await setNotificationPermission(phone, 'granted');
  await phone.setOffline(true);
  await phone.getField('Alert for phase 5, Base Building').click();
  await expect(phone.getText('Pending')).toBeVisible();
  await phone.capture('timers-offline');

  await phone.openLink('/timers/settings');
  await expect(phone.getButton('Back')).toBeVisible();
  await phone.capture('timers-settings-no-permission');
});

test('alert settings', async ({ openPhone, server }) => {
  server.clock.setTime('2027-01-15T18:46:00.000Z');
  const phone = await openPhone('officer', '/settings');
  await phone.getButton('Alerts').click();
  await phone.getField('Arms Race').click();
  await phone.capture('alerts-settings');
  await setNotificationPermission(phone, 'inexact');
  await expect(phone.getText(/^Alerts can be up to an hour late/)).toBeVisible();
  await phone.capture('alerts-inexact');

  await phone.openLink('/timers');
  await expect(phone.getButton('Turn on')).toBeVisible();
  await phone.capture('timers-muted');
  await phone.getButton('Turn on').click();
  await setNotificationPermission(phone, 'granted');
  await expect(phone.getButton(/Turn on|Allow/)).toBeHidden();
  await expect(phone.getText('Counts for VS too')).toBeVisible();
  await phone.capture('timers-counts-for-vs');
});

test('the offer to an applicant', async ({ openPhone }) => {
  const phone = await openPhone('pending');
  await setNotificationPermission(phone, 'undetermined');
  await expect(phone.getText('Get an alert when an officer lets you in.')).toBeVisible();
  await phone.capture('alerts-applicant');
});
