import { DeleteAccountSchema } from '@alliance/core/personalData/schemas';
import { parseInput } from '@alliance/core/records/refusal';
import type { FastifyInstance } from 'fastify';
import { getOwnUserId } from '../accounts/userRoutes.ts';
import { authenticateRequest } from '../auth/sessions.ts';
import { createRateLimit } from '../http/rateLimit.ts';
import type { ServerContext } from '../serverContext.ts';
import { deleteAccount } from './deleteAccount.ts';
import { exportAccount } from './exportAccount.ts';

export function registerPersonalDataRoutes(app: FastifyInstance, context: ServerContext): void {
  const limitExports = createRateLimit(context.pool, {
    name: 'accountExportsByUser',
    requestCount: 10,
    windowMinutes: 15,
  });

  app.get('/export', async (request, reply) => {
    const session = await authenticateRequest(context, request);
    await limitExports(session.userId);
    void reply.header('Cache-Control', 'no-store');
    return exportAccount(context, session);
  });

  // POST, because a proxy may drop the body of a DELETE request.
  app.post('/users/:userId/deletion', async (request) => {
    const userId = await getOwnUserId(context, request);
    const { includesAlliance } = parseInput(DeleteAccountSchema, request.body);
    await deleteAccount(context, userId, includesAlliance);
    return {};
  });
}
