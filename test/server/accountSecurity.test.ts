import { DeviceListSchema, type SignedInDevice } from '@alliance/core/accounts/devices';
import { SessionSchema } from '@alliance/core/accounts/schemas';
import { hashSecret } from '@alliance/server/auth/secretHash';
import * as v from 'valibot';
import { beforeEach, describe, expect, test } from 'vitest';
import { createLeader } from '../support/alliances.ts';
import { HeadlessPhone } from '../support/HeadlessPhone.ts';
import { sendRequest, type Reply } from '../support/http.ts';
import { startFileServer } from '../support/startFileServer.ts';
import { TestUser } from '../support/TestUser.ts';

const PASSWORD = 'four wolves at the gate';
const NEW_PASSWORD = 'five wolves at the gate';

const server = await startFileServer();
const passwordHash = await hashSecret(PASSWORD);
let user: TestUser;

beforeEach(async () => {
  user = await createLeader(server);
  await server.context.database.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
});

function signIn(password: string, deviceName?: string): Promise<Reply> {
  const body = { email: `${user.id}@example.com`, password, deviceName };
  return sendRequest(`${server.url}/auth/sign-in`, { method: 'POST', body });
}

async function addDevice(deviceName: string): Promise<TestUser> {
  return new TestUser(server, user.id, v.parse(SessionSchema, (await signIn(PASSWORD, deviceName)).body).token);
}

function changePassword(currentPassword: string, newPassword: string): Promise<Reply> {
  return user.request('PUT', `/users/${user.id}/password`, { currentPassword, newPassword });
}

async function listDevices(caller: TestUser): Promise<SignedInDevice[]> {
  return v.parse(DeviceListSchema, (await caller.request('GET', `/users/${caller.id}/devices`)).body);
}

async function getDeviceId(caller: TestUser): Promise<string | undefined> {
  return (await listDevices(caller)).find(({ isCurrent }) => isCurrent)?.id;
}

async function isSignedIn(caller: TestUser): Promise<boolean> {
  return (await caller.request('GET', `/users/${caller.id}`)).refusalCode === null;
}

describe('changing the password', () => {
  test('makes only the new password valid', async () => {
    await changePassword(PASSWORD, NEW_PASSWORD);

    expect((await signIn(PASSWORD)).refusalCode).toBe('invalidCredentials');
    expect((await signIn(NEW_PASSWORD)).refusalCode).toBeNull();
  });

  test('signs out every other device', async () => {
    const tablet = await addDevice('iPad');

    await changePassword(PASSWORD, NEW_PASSWORD);

    expect(await isSignedIn(tablet)).toBe(false);
    expect(await isSignedIn(user)).toBe(true);
  });

  test('refuses a wrong current password', async () => {
    expect((await changePassword('not my password', NEW_PASSWORD)).refusalCode).toBe('wrongPassword');
    expect((await signIn(PASSWORD)).refusalCode).toBeNull();
  });

  test('refuses a new password under 15 characters', async () => {
    expect((await changePassword(PASSWORD, 'fourteen chars')).refusalCode).toBe('invalidInput');
  });

  test('refuses the eleventh attempt in 15 minutes', async () => {
    for (let index = 0; index < 10; index += 1) await changePassword('not my password', NEW_PASSWORD);

    expect((await changePassword(PASSWORD, NEW_PASSWORD)).refusalCode).toBe('rateLimited');
  });
});

describe('signed-in devices', () => {
  test('lists each device with its name and last use, the latest first', async () => {
    await addDevice('iPad');
    server.clock.setTime('2027-01-14T10:00:00.000Z');

    expect(await listDevices(user)).toMatchObject([
      { name: '', isCurrent: true, lastUsedAt: '2027-01-14T10:00:00.000Z' },
      { name: 'iPad', isCurrent: false, lastUsedAt: '2027-01-11T10:00:00.000Z' },
    ]);
  });

  test('omits a device whose session has expired', async () => {
    server.clock.setTime('2027-06-01T10:00:00.000Z');

    expect(await listDevices(await addDevice('iPad'))).toMatchObject([{ name: 'iPad' }]);
  });

  test('truncates a device name to 60 characters', async () => {
    await addDevice('x'.repeat(200));

    expect((await listDevices(user)).map(({ name }) => name)).toContain('x'.repeat(60));
  });

  test('signs out a connected phone at once', async () => {
    const tablet = await addDevice('iPad');
    await using phone = await HeadlessPhone.start(server, tablet);

    await user.request('DELETE', `/users/${user.id}/devices/${await getDeviceId(tablet)}`);

    await expect.poll(() => phone.session.state.status, { timeout: 10_000 }).toBe('signedOut');
  });

  test('does not sign out a device of another user', async () => {
    const otherUser = await server.createUser();

    await user.request('DELETE', `/users/${user.id}/devices/${await getDeviceId(otherUser)}`);

    expect(await isSignedIn(otherUser)).toBe(true);
  });
});
