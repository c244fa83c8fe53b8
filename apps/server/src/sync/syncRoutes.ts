import { importRecords } from '@alliance/core/imports/importCommands';
import { MAX_IMPORT_BODY_BYTES } from '@alliance/core/imports/importInput';
import { sendKudos } from '@alliance/core/kudos/kudosCommands';
import { parseInput } from '@alliance/core/records/refusal';
import { CommandRequestSchema, PullRequestSchema, type Update } from '@alliance/core/sync/protocol';
import type { FastifyInstance, FastifyRequest } from 'fastify';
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

  /** The reply is an update, so a phone learns a command's outcome and its effects together. */
  async function handleCommand(request: FastifyRequest, name: string): Promise<Update> {
    const caller = await getCaller(context, request);
    const commandRequest = parseInput(CommandRequestSchema, request.body);
    await executeCommand(context, caller, { ...commandRequest, name });
    return readUpdate(context, caller, commandRequest);
  }

  app.post('/alliances/:allianceId/commands/:name', (request) =>
    handleCommand(request, parseInput(CommandParamsSchema, request.params).name),
  );
  app.post(`/alliances/:allianceId/commands/${importRecords.name}`, { bodyLimit: MAX_IMPORT_BODY_BYTES }, (request) =>
    handleCommand(request, importRecords.name),
  );
  // A request log would hold the sender's address and the time of sending.
  app.post(`/alliances/:allianceId/commands/${sendKudos.name}`, { logLevel: 'silent' }, (request) =>
    handleCommand(request, sendKudos.name),
  );
}
