import { previewMerge } from '@alliance/core/members/merge/mergeWrites';
import { MergePairSchema } from '@alliance/core/members/merge/schemas';
import { parseInput } from '@alliance/core/records/refusal';
import type { FastifyInstance } from 'fastify';
import { getCaller } from '../auth/actors.ts';
import { createRateLimit } from '../http/rateLimit.ts';
import type { ServerContext } from '../serverContext.ts';
import { writeAllianceAsMember } from '../sync/writeAlliance.ts';

export function registerMemberRoutes(app: FastifyInstance, context: ServerContext): void {
  const limitPreviews = createRateLimit(context.pool, {
    name: 'mergePreviewsByUser',
    requestCount: 60,
    windowMinutes: 10,
  });

  // A phone holds twelve weeks of history, and a conflict can be older. The lock gives the preview one consistent state.
  app.post('/alliances/:allianceId/merge-preview', async (request) => {
    const caller = await getCaller(context, request);
    const pair = parseInput(MergePairSchema, request.body);
    await limitPreviews(caller.userId);
    return writeAllianceAsMember(context, caller, (commandContext) => previewMerge(commandContext, pair));
  });
}
