import { allianceProfiles } from '@alliance/core/alliance/tables';
import { putWebhook } from '@alliance/core/discord/discordWrites';
import { parseWebhookUrl, WebhookInputSchema } from '@alliance/core/discord/webhookUrl';
import { requireLeader } from '@alliance/core/members/ranks';
import { BufferedStore } from '@alliance/core/records/BufferedStore';
import { parseInput, Refusal } from '@alliance/core/records/refusal';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { getActor, getCaller, type Caller } from '../auth/actors.ts';
import { PostgresRecordSource } from '../database/PostgresRecordSource.ts';
import { createRateLimit } from '../http/rateLimit.ts';
import type { ServerContext } from '../serverContext.ts';
import { writeAllianceAsMember } from '../sync/writeAlliance.ts';
import { createTestPost } from './createPost.ts';
import type { PostResult } from './discordSender.ts';
import { sendPost } from './sendPost.ts';

export function registerDiscordRoutes(app: FastifyInstance, context: ServerContext): void {
  // Discord counts failed requests against the server's IP address, which every alliance shares.
  const limitTestPosts = createRateLimit(context.pool, {
    name: 'discordTestsByUser',
    requestCount: 10,
    windowMinutes: 10,
  });

  async function prepareTestPost(request: FastifyRequest): Promise<{ caller: Caller; content: string }> {
    const caller = await getCaller(context, request);
    requireLeader(await getActor(context.database, caller));
    await limitTestPosts(caller.userId);
    const records = new BufferedStore(new PostgresRecordSource(context.database, caller.allianceId));
    return { caller, content: createTestPost(await records.getOrThrow(allianceProfiles, {})) };
  }

  // A route instead of a command, because a phone stores the input of its commands.
  app.put('/alliances/:allianceId/discord/webhook', async (request) => {
    const { caller, content } = await prepareTestPost(request);
    const address = parseWebhookUrl(parseInput(WebhookInputSchema, request.body).url);
    requirePosted(await context.discordSender.post(address, content));
    await writeAllianceAsMember(context, caller, async (commandContext) => {
      requireLeader(commandContext.actor);
      await putWebhook(commandContext, address);
    });
    return {};
  });

  app.post('/alliances/:allianceId/discord/test-post', async (request) => {
    const { caller, content } = await prepareTestPost(request);
    requirePosted(await sendPost(context, caller.allianceId, content));
    return {};
  });
}

function requirePosted({ status, pauseSeconds = 0 }: PostResult): void {
  if (status === 'broken') throw new Refusal('discordWebhookUnknown');
  if (status === 'rejected') throw new Refusal('discordPostRejected');
  if (status === 'unreachable') throw new Refusal('discordUnreachable');
  if (status === 'rateLimited') throw new Refusal('rateLimited', { retryAfterSeconds: Math.ceil(pauseSeconds) });
}
