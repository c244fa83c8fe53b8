import { randomUUID } from 'node:crypto';
import { putJoinRequest, removeJoinRequest } from '@alliance/core/alliance/allianceWrites';
import { JoinAllianceSchema } from '@alliance/core/alliance/profile';
import { accountLinks, inviteCodes } from '@alliance/core/alliance/tables';
import { IdSchema } from '@alliance/core/records/id';
import { parseInput, Refusal } from '@alliance/core/records/refusal';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { authenticateRequest, type ActiveSession } from '../auth/sessions.ts';
import { createRateLimit } from '../http/rateLimit.ts';
import type { ServerContext } from '../serverContext.ts';
import { writeAlliance } from '../sync/writeAlliance.ts';
import { refuseSecondAlliance } from './allianceLifecycle.ts';
import { getAccount } from './getAccount.ts';

const UserParamsSchema = v.object({ userId: IdSchema });

/** Authenticates a request to `/users/:userId/…`. Another user's id is answered as if it did not exist. */
export async function getOwnSession(context: ServerContext, request: FastifyRequest): Promise<ActiveSession> {
  const session = await authenticateRequest(context, request);
  if (parseInput(UserParamsSchema, request.params).userId !== session.userId) throw new Refusal('notFound');
  return session;
}

export async function getOwnUserId(context: ServerContext, request: FastifyRequest): Promise<string> {
  return (await getOwnSession(context, request)).userId;
}

export function registerUserRoutes(app: FastifyInstance, context: ServerContext): void {
  const { database, pool } = context;
  const limitJoins = createRateLimit(pool, { name: 'joinsByUser', requestCount: 20, windowMinutes: 60 });

  app.get('/users/:userId', async (request) => getAccount(database, await getOwnUserId(context, request)));

  app.post('/users/:userId/join-request', async (request) => {
    const userId = await getOwnUserId(context, request);
    const { inviteCode, memberName } = parseInput(JoinAllianceSchema, request.body);
    await limitJoins(userId);
    const { allianceId } = await database
      .selectFrom('inviteCodes')
      .select('allianceId')
      .where('code', '=', inviteCode)
      .executeTakeFirstOrThrow(() => new Refusal('invalidInviteCode'));
    await writeAlliance(context, allianceId, async (writeContext) => {
      // The code may have been rotated before the lock was taken.
      if ((await writeContext.records.get(inviteCodes, {}))?.code !== inviteCode)
        throw new Refusal('invalidInviteCode');
      await putJoinRequest(writeContext, { userId, memberName, joinRequestId: randomUUID() });
    }).catch(refuseSecondAlliance);
    return getAccount(database, userId);
  });

  app.delete('/users/:userId/join-request', async (request) => {
    const userId = await getOwnUserId(context, request);
    const { membership } = await getAccount(database, userId);
    if (membership?.status === 'pending') {
      await writeAlliance(context, membership.allianceId, async ({ records }) => {
        const link = await records.get(accountLinks, { userId });
        if (link?.joinRequestId) await removeJoinRequest(records, link.joinRequestId);
      });
    }
    return getAccount(database, userId);
  });
}
