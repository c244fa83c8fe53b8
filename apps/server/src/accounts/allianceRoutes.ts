import { CreateAllianceSchema } from '@alliance/core/alliance/profile';
import { inviteCodes } from '@alliance/core/alliance/tables';
import { requireOfficer } from '@alliance/core/members/ranks';
import { parseInput } from '@alliance/core/records/refusal';
import type { FastifyInstance } from 'fastify';
import { getCaller } from '../auth/actors.ts';
import { authenticateRequest } from '../auth/sessions.ts';
import { createRateLimit } from '../http/rateLimit.ts';
import type { ServerContext } from '../serverContext.ts';
import { writeAllianceAsMember } from '../sync/writeAlliance.ts';
import { createAlliance, createInviteCode, deleteAlliance } from './allianceLifecycle.ts';
import { getAccount } from './getAccount.ts';

export function registerAllianceRoutes(app: FastifyInstance, context: ServerContext): void {
  const { database, pool } = context;
  const limitCreations = createRateLimit(pool, { name: 'alliancesByUser', requestCount: 10, windowMinutes: 60 });

  app.post('/alliances', async (request) => {
    const { userId } = await authenticateRequest(context, request);
    const input = parseInput(CreateAllianceSchema, request.body);
    await limitCreations(userId);
    await createAlliance(context, userId, input);
    return getAccount(database, userId);
  });

  app.delete('/alliances/:allianceId', async (request) => {
    const caller = await getCaller(context, request);
    await deleteAlliance(context, caller);
    return getAccount(database, caller.userId);
  });

  // A route instead of a command, because the code must come from the server's random generator.
  app.post('/alliances/:allianceId/invite-code', async (request) => {
    const inviteCode = { code: createInviteCode() };
    await writeAllianceAsMember(context, await getCaller(context, request), async ({ records, actor }) => {
      requireOfficer(actor);
      records.put(inviteCodes, inviteCode);
    });
    return inviteCode;
  });
}
