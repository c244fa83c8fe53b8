import { randomUUID } from 'node:crypto';
import { DeviceNameSchema } from '@alliance/core/accounts/devices';
import { CodeCredentialsSchema, RequestCodeSchema, SignInSchema, type Session } from '@alliance/core/accounts/schemas';
import { parseInput, Refusal } from '@alliance/core/records/refusal';
import type { FastifyInstance } from 'fastify';
import { getAccount } from '../accounts/getAccount.ts';
import { createRateLimit } from '../http/rateLimit.ts';
import type { ServerContext } from '../serverContext.ts';
import { consumeEmailCode, sendEmailCode } from './emailCodes.ts';
import { hashSecret, verifySecret } from './secretHash.ts';
import { authenticateRequest, createSession } from './sessions.ts';

export function registerAuthRoutes(app: FastifyInstance, context: ServerContext): void {
  const { database, pool, clock } = context;
  const limitAddress = createRateLimit(pool, { name: 'authByIp', requestCount: 100, windowMinutes: 15 });
  const limitCodes = createRateLimit(pool, { name: 'codesByEmail', requestCount: 5, windowMinutes: 60 });
  // The strict limit includes the IP address, so that one stranger cannot lock a player out.
  const limitSignInsFromAddress = createRateLimit(pool, {
    name: 'signInsByEmailAndIp',
    requestCount: 10,
    windowMinutes: 15,
  });
  const limitSignIns = createRateLimit(pool, { name: 'signInsByEmail', requestCount: 100, windowMinutes: 60 });

  async function startSession(userId: string, deviceName: string): Promise<Session> {
    return { token: await createSession(context, userId, deviceName), account: await getAccount(database, userId) };
  }

  app.post('/auth/codes', async (request) => {
    const { email, purpose } = parseInput(RequestCodeSchema, request.body);
    await limitAddress(request.ip);
    await limitCodes(email);
    await sendEmailCode(context, email, purpose);
    return {};
  });

  // Only the owner of the mailbox gets past the code, so only they learn whether the account exists.
  app.post('/auth/register', async (request) => {
    const { email, code, password } = parseInput(CodeCredentialsSchema, request.body);
    const { deviceName } = parseInput(DeviceNameSchema, request.body);
    await limitAddress(request.ip);
    await consumeEmailCode(context, email, 'register', code);
    const user = await database
      .insertInto('users')
      .values({ id: randomUUID(), email, passwordHash: await hashSecret(password), createdAt: clock.getCurrentTime() })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!user) throw new Refusal('accountExists');
    return startSession(user.id, deviceName);
  });

  app.post('/auth/reset-password', async (request) => {
    const { email, code, password } = parseInput(CodeCredentialsSchema, request.body);
    const { deviceName } = parseInput(DeviceNameSchema, request.body);
    await limitAddress(request.ip);
    await consumeEmailCode(context, email, 'resetPassword', code);
    const passwordHash = await hashSecret(password);
    const userId = await database.transaction().execute(async (transaction) => {
      const user = await transaction
        .updateTable('users')
        .set({ passwordHash })
        .where('email', '=', email)
        .returning('id')
        .executeTakeFirst();
      if (!user) throw new Refusal('accountNotFound');
      await transaction.deleteFrom('sessions').where('userId', '=', user.id).execute();
      return user.id;
    });
    return startSession(userId, deviceName);
  });

  app.post('/auth/sign-in', async (request) => {
    const { email, password } = parseInput(SignInSchema, request.body);
    const { deviceName } = parseInput(DeviceNameSchema, request.body);
    await limitAddress(request.ip);
    await limitSignInsFromAddress(`${email} ${request.ip}`);
    await limitSignIns(email);
    const user = await database
      .selectFrom('users')
      .select(['id', 'passwordHash'])
      .where('email', '=', email)
      .executeTakeFirst();
    const isCorrect = await verifySecret(password, user?.passwordHash);
    if (!user || !isCorrect) throw new Refusal('invalidCredentials');
    return startSession(user.id, deviceName);
  });

  app.post('/auth/sign-out', async (request) => {
    const { tokenHash } = await authenticateRequest(context, request);
    await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
    return {};
  });
}
