import { randomUUID } from 'node:crypto';
import { SessionSchema, type CodePurpose } from '@alliance/core/accounts/schemas';
import { MINUTES_PER_DAY } from '@alliance/core/time/timestamp';
import range from 'lodash/range.js';
import * as v from 'valibot';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { sendRequest, type Reply } from '../support/http.ts';
import { startFileServer } from '../support/startFileServer.ts';
import { TestUser } from '../support/TestUser.ts';

const PASSWORD = 'four wolves at the gate';
const NEW_PASSWORD = 'five wolves at the gate';

const server = await startFileServer();
let email: string;

beforeEach(async () => {
  email = `${randomUUID()}@example.com`;
  await server.context.database.deleteFrom('rateLimits').execute();
});

function sendPost(path: string, body: object): Promise<Reply> {
  return sendRequest(server.url + path, { method: 'POST', body: { email, ...body } });
}

async function requestCode(purpose: CodePurpose): Promise<string> {
  await sendPost('/auth/codes', { purpose });
  return server.fakes.mailer.getCode(email);
}

function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

function submitRegistration(code: string): Promise<Reply> {
  return sendPost('/auth/register', { code, password: PASSWORD });
}

async function registerUser(): Promise<TestUser> {
  const { token, account } = v.parse(SessionSchema, (await submitRegistration(await requestCode('register'))).body);
  return new TestUser(server, account.id, token);
}

async function resetPassword(): Promise<Reply> {
  return sendPost('/auth/reset-password', { code: await requestCode('resetPassword'), password: NEW_PASSWORD });
}

async function getAccountStatus(user: TestUser): Promise<number> {
  return (await user.request('GET', `/users/${user.id}`)).status;
}

describe('registration', () => {
  test('creates a signed-in account without an alliance', async () => {
    const user = await registerUser();

    expect(await user.getAccount()).toEqual({ id: user.id, email, membership: null });
  });

  test('refuses a password of 14 characters', async () => {
    const reply = await sendPost('/auth/register', { code: await requestCode('register'), password: 'x'.repeat(14) });

    expect(reply.body).toEqual({
      refusal: { code: 'invalidInput', values: { field: 'password', rule: 'min_length' } },
    });
  });

  test('tells the owner of the mailbox that the account exists', async () => {
    await registerUser();

    expect((await submitRegistration(await requestCode('register'))).refusalCode).toBe('accountExists');
  });

  test('reports a mail that could not be sent', async () => {
    vi.spyOn(server.fakes.mailer, 'send').mockRejectedValueOnce(new Error('SMTP is down'));

    expect((await sendPost('/auth/codes', { purpose: 'register' })).refusalCode).toBe('mailUnavailable');
  });
});

describe('e-mail codes', () => {
  test('work once, also for concurrent requests', async () => {
    const code = await requestCode('register');

    const replies = await Promise.all(range(3).map(() => submitRegistration(code)));

    expect(replies.map((reply) => reply.refusalCode ?? 'accepted').sort()).toEqual([
      'accepted',
      'invalidCode',
      'invalidCode',
    ]);
  });

  test('expire after ten minutes', async () => {
    const code = await requestCode('register');
    server.clock.advanceMinutes(10);

    expect((await submitRegistration(code)).refusalCode).toBe('invalidCode');
  });

  test('stop working after five wrong attempts', async () => {
    const code = await requestCode('register');
    await Promise.all(range(5).map(() => submitRegistration(getWrongCode(code))));

    expect((await submitRegistration(code)).refusalCode).toBe('invalidCode');
  });

  test('are bound to their purpose', async () => {
    expect((await submitRegistration(await requestCode('resetPassword'))).refusalCode).toBe('invalidCode');
  });

  test('are limited to five an hour for one address', async () => {
    await Promise.all(range(5).map(() => requestCode('register')));

    expect((await sendPost('/auth/codes', { purpose: 'register' })).status).toBe(429);
  });
});

describe('sign-in', () => {
  test('ignores case and surrounding spaces in the address', async () => {
    await registerUser();

    expect((await sendPost('/auth/sign-in', { email: ` ${email.toUpperCase()} `, password: PASSWORD })).status).toBe(
      200,
    );
  });

  test('is limited to ten attempts from one IP address', async () => {
    await registerUser();
    await Promise.all(range(10).map(() => sendPost('/auth/sign-in', { password: 'wrong' })));

    expect((await sendPost('/auth/sign-in', { password: PASSWORD })).refusalCode).toBe('rateLimited');
  });
});

test.each([
  ['/auth/sign-in', { password: 'wrong' }],
  ['/auth/codes', { purpose: 'register' }],
  ['/auth/codes', { purpose: 'resetPassword' }],
  ['/auth/register', { code: '12 34 56', password: PASSWORD }],
  ['/auth/reset-password', { code: '123456', password: PASSWORD }],
])('%s with %j replies the same for a known and an unknown address', async (path, body) => {
  const replyForUnknownAddress = await sendPost(path, body);
  await registerUser();

  expect(await sendPost(path, body)).toEqual(replyForUnknownAddress);
});

describe('password reset', () => {
  test.each([
    [NEW_PASSWORD, 200],
    [PASSWORD, 400],
  ])('answers a sign-in with "%s" with status %i', async (password, expectedStatus) => {
    await registerUser();
    await resetPassword();

    expect((await sendPost('/auth/sign-in', { password })).status).toBe(expectedStatus);
  });

  test('ends the earlier sessions', async () => {
    const user = await registerUser();

    await resetPassword();

    expect(await getAccountStatus(user)).toBe(401);
  });
});

describe('sessions', () => {
  test('end on sign-out', async () => {
    const user = await registerUser();

    await user.request('POST', '/auth/sign-out');

    expect(await getAccountStatus(user)).toBe(401);
  });

  test('end after 90 days without use', async () => {
    const user = await registerUser();
    server.clock.advanceMinutes(90 * MINUTES_PER_DAY);

    expect(await getAccountStatus(user)).toBe(401);
  });

  test('are extended by use', async () => {
    const user = await registerUser();
    server.clock.advanceMinutes(60 * MINUTES_PER_DAY);
    await user.getAccount();
    server.clock.advanceMinutes(60 * MINUTES_PER_DAY);

    expect(await getAccountStatus(user)).toBe(200);
  });
});

describe('secrets', () => {
  test('stores the password and the code as Argon2id hashes', async () => {
    await registerUser();
    await requestCode('resetPassword');
    const { database } = server.context;

    const { passwordHash } = await database
      .selectFrom('users')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    const { codeHash } = await database
      .selectFrom('emailCodes')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirstOrThrow();

    expect([passwordHash, codeHash].map((hash) => hash.slice(0, 31))).toEqual(
      Array(2).fill('$argon2id$v=19$m=19456,t=2,p=1$'),
    );
  });

  test('keeps the session token out of the database', async () => {
    const { token } = await registerUser();

    expect(JSON.stringify(await server.context.database.selectFrom('sessions').selectAll().execute())).not.toContain(
      token,
    );
  });

  test('keeps the password and the token out of the log', async () => {
    const user = await registerUser();
    await user.getAccount();

    expect(server.logLines.filter((line) => line.includes(PASSWORD) || line.includes(user.token))).toEqual([]);
  });
});
