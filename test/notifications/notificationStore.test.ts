import { randomUUID } from 'node:crypto';
import { removeMember } from '@alliance/core/members/memberCommands';
import { logShield } from '@alliance/core/shields/shieldCommands';
import type { DeviceAlert } from '@alliance/mobile/features/notifications/deviceNotifications';
import { NotificationStore } from '@alliance/mobile/features/notifications/NotificationStore';
import { initializeI18n } from '@alliance/mobile/i18n/i18n';
import { listDevices } from '@alliance/server/notifications/devices';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createLeader, createMemberUser } from '../support/alliances.ts';
import { FakeNotifications } from '../support/FakeNotifications.ts';
import { HeadlessPhone } from '../support/HeadlessPhone.ts';
import { startFileServer } from '../support/startFileServer.ts';
import { TEST_START_TIME } from '../support/TestServer.ts';
import type { TestUser } from '../support/TestUser.ts';

initializeI18n();
const server = await startFileServer();
let leader: TestUser;
let user: TestUser;
let phone: HeadlessPhone;
let device: FakeNotifications;

beforeEach(async () => {
  leader = await createLeader(server);
  user = await createMemberUser(server, leader, 'Pim');
  await user.execute(logShield, { memberId: user.memberId, startsAt: TEST_START_TIME, durationHours: 8 });
  phone = await HeadlessPhone.start(server, user);
  device = new FakeNotifications();
  device.pushToken = `ExponentPushToken[${randomUUID()}]`;
  return () => phone.session.stop();
});

async function startStore(): Promise<NotificationStore> {
  const store = new NotificationStore({ ...phone.services, notifications: device }, phone.session);
  onTestFinished(store.start());
  await store.refresh();
  return store;
}

function findShieldAlert(): DeviceAlert | undefined {
  return device.alerts.find((alert) => alert.category === 'shield');
}

async function listPushTokens(): Promise<string[]> {
  return (await listDevices(server.context, leader.allianceId)).map(({ pushToken }) => pushToken);
}

test('schedules the reminder of a stored shield', async () => {
  await startStore();

  expect(findShieldAlert()).toMatchObject({
    firesAt: '2027-01-11T17:00:00.000Z',
    title: 'Your shield drops in 1 hour',
    path: '/shields',
  });
});

test('moves the reminder when the shield is replaced offline', async () => {
  await startStore();
  phone.setOffline(true);

  await phone.alliance.submit(logShield, { memberId: user.memberId, startsAt: TEST_START_TIME, durationHours: 12 });

  await expect.poll(() => findShieldAlert()?.firesAt).toBe('2027-01-11T21:00:00.000Z');
});

test('schedules by the device’s clock when it is 10 minutes behind the server’s', async () => {
  phone.setOffline(true);
  await phone.alliance.refresh();
  await startStore();

  phone.session.clock.setOffset(10 * 60_000);

  await expect.poll(() => findShieldAlert()?.firesAt).toBe('2027-01-11T16:50:00.000Z');
});

test('neither prompts, schedules nor registers before the player acts', async () => {
  device.permission = 'undetermined';

  await startStore();

  expect(device).toMatchObject({ promptCount: 0, alerts: [] });
  expect(await listPushTokens()).toEqual([]);
});

test('schedules and registers once the player allows notifications', async () => {
  device.permission = 'undetermined';
  const store = await startStore();

  await store.requestPermission();

  expect(findShieldAlert()).toBeDefined();
  expect(await listPushTokens()).toEqual([device.pushToken]);
});

test('does not prompt a player who has declined', async () => {
  device.permission = 'denied';
  const store = await startStore();

  await store.requestPermission();

  expect(device.promptCount).toBe(0);
});

test('registers the push token after a reconnection', async () => {
  phone.setOffline(true);
  await startStore();
  expect(await listPushTokens()).toEqual([]);

  phone.setOffline(false);

  await expect.poll(listPushTokens).toEqual([device.pushToken]);
});

test('reports a scheduling failure until a retry succeeds', async () => {
  device.isSchedulingFailing = true;
  const store = await startStore();
  expect(store.hasSchedulingFailed).toBe(true);

  device.isSchedulingFailing = false;
  await store.refresh();

  expect(store.hasSchedulingFailed).toBe(false);
});

test('clears the device and the server’s token on sign-out', async () => {
  await startStore();

  await phone.session.signOut();

  await expect.poll(() => device.clearCount).toBeGreaterThan(0);
  await expect.poll(listPushTokens).toEqual([]);
});

test('clears the device when the member is removed', async () => {
  await startStore();

  await leader.execute(removeMember, { memberId: user.memberId });

  await expect.poll(() => device.clearCount).toBeGreaterThan(0);
  expect(device.alerts).toEqual([]);
});
