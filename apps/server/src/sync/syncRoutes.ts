import { parseInput } from '@alliance/core/records/refusal';
import { CommandRequestSchema, PullRequestSchema } from '@alliance/core/sync/protocol';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { getCaller } from '../auth/actors.ts';
import type { ServerContext } from '../serverContext.ts';
import { executeCommand } from './executeCommand.ts';
import { readUpdate } from './readUpdate.ts';

const CommandParamsSchema = v.object({ name: v.string() });

/** The query string holds the cursor's fields side by side, with `since` as its version. */
const ChangesQuerySchema = v.pipe(
  v.record(v.string(), v.string()),
  v.transform(({ clientId, historyStart, since, epoch, memberId, rank }): unknown => ({
    clientId,
    historyStart,
    cursor: since === undefined ? null : { epoch, version: Number(since), memberId, rank },
  })),
  PullRequestSchema,
);

export function registerSyncRoutes(app: FastifyInstance, context: ServerContext): void {
  app.get('/alliances/:allianceId/changes', async (request) => {
    const caller = await getCaller(context, request);
    return readUpdate(context, caller, parseInput(ChangesQuerySchema, request.query));
  });

  // The reply is an update, so a phone learns a command's outcome and its effects together.
  app.post('/alliances/:allianceId/commands/:name', async (request) => {
    const caller = await getCaller(context, request);
    const { name } = parseInput(CommandParamsSchema, request.params);
    const commandRequest = parseInput(CommandRequestSchema, request.body);
    await executeCommand(context, caller, { ...commandRequest, name });
    return readUpdate(context, caller, commandRequest);
  });
}
