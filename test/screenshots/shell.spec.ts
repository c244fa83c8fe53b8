import { randomUUID } from 'node:crypto';
import { createExercise } from '@alliance/core/exercises/exerciseCommands';
import { createMatch } from '@alliance/core/storms/matchCommands';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/demo/logins.ts';
import { expect, test } from '../browser/fixtures.ts';

test('unknown link', async ({ openPhone }) => {
  const phone = await openPhone('member', '/no-such-screen');
  await expect(phone.getText('Nothing here')).toBeVisible();
  await phone.capture('shell-not-found');
});

test('first sync, loading and then failed', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.page.route('**/changes?*', () => {});
  await phone.signIn(DEMO_LOGINS.member.email, DEMO_PASSWORD);
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await phone.capture('shell-first-sync');

  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.setOffline(true);
  await expect(phone.getText('Can’t reach the server')).toBeVisible();
  await phone.capture('shell-first-sync-offline');
});

test('match older than the phone’s history, offline and then online', async ({ openPhone, demo }) => {
  const matchId = randomUUID();
  const startsAt = '2026-03-06T20:00:00.000Z';
  await demo.leader.execute(createMatch, {
    matchId,
    type: 'desert',
    team: 'A',
    startsAt,
    signupClosesAt: startsAt,
    opensSignups: false,
  });
  const phone = await openPhone('member');
  await phone.waitUntilStored();
  await phone.setOffline(true);
  await phone.openLink(`/matches/${matchId}`);
  await expect(phone.getText('Not on this phone')).toBeVisible();
  await phone.capture('shell-history-offline');

  await phone.setOffline(false);
  await expect(phone.getText('Not recorded yet')).toBeVisible();
});

test('refused Exercise whose scores can be copied', async ({ openPhone, demo }) => {
  const phone = await openPhone('officer', '/exercises/new/sandworm');
  await phone.getField('Pim').fill('23.36G');
  await phone.setOffline(true);
  const date = await phone.getField('Date: date').inputValue();
  await phone.getButton('Save record').click();
  await expect(phone.getText('Pending')).toBeVisible();
  await demo.leader.execute(createExercise, {
    exerciseId: randomUUID(),
    kind: 'sandworm',
    date,
    tier: 10,
    notes: '',
    entries: [],
  });
  await phone.setOffline(false);

  await phone.getButton('Review').click();
  await phone.getButton('Copy Damage scores').click();
  await expect.poll(() => phone.readClipboard()).toBe('Pim\t23,360,000,000');
  await phone.capture('shell-unsaved-scores');
});

test('error boundary after a failed start, and its retry', async ({ openPhone }) => {
  const phone = await openPhone();
  await expect(phone.getField('E-mail')).toBeVisible();
  await phone.page.addInitScript(() => {
    // Only the first write to storage fails, which is the migration of a new database.
    const storePrototype = IDBObjectStore.prototype;
    const putDescriptor = Object.getOwnPropertyDescriptor(storePrototype, 'put') ?? {};
    storePrototype.put = () => {
      Object.defineProperty(storePrototype, 'put', putDescriptor);
      throw new Error('The disk is full');
    };
  });
  await phone.page.evaluate(() => sessionStorage.removeItem('deviceId'));
  await phone.restart();
  await expect(phone.getText('Something went wrong')).toBeVisible();
  await phone.capture('shell-crash');
  expect(phone.errors.splice(0).join()).toContain('The disk is full');

  await phone.getButton('Try again').click();
  await expect(phone.getField('E-mail')).toBeVisible();
});
