import { discordSettings, discordWebhooks } from '@alliance/core/discord/tables';
import type { WebhookAddress } from '@alliance/core/discord/webhookUrl';
import type { WriteContext } from '@alliance/core/records/command';
import { getMillisecondsBetween, toTimestamp } from '@alliance/core/time/timestamp';
import { PostgresRecordSource } from '../database/PostgresRecordSource.ts';
import type { ServerContext } from '../serverContext.ts';
import { writeAlliance } from '../sync/writeAlliance.ts';
import type { PostResult } from './discordSender.ts';

/** Posts to the stored webhook and records the result. It makes no request while the webhook is missing or paused. */
export async function sendPost(context: ServerContext, allianceId: string, content: string): Promise<PostResult> {
  const webhook = await new PostgresRecordSource(context.database, allianceId).get(discordWebhooks, {});
  if (!webhook) return { status: 'broken' };
  const currentTime = context.clock.getCurrentTime();
  const pauseSeconds = getMillisecondsBetween(currentTime, webhook.pausedUntil ?? currentTime) / 1000;
  if (pauseSeconds > 0) return { status: 'rateLimited', pauseSeconds };

  const result = await context.discordSender.post(webhook, content);
  if (result.status !== 'posted') context.logger.warn({ allianceId, ...result }, 'A Discord post failed');
  // Throwing here would make the job retry a post that Discord has accepted.
  await writeAlliance(context, allianceId, (writeContext) => putResult(writeContext, webhook, result)).catch(
    (error: unknown) => context.logger.error(error, `The Discord status of alliance ${allianceId} was not saved`),
  );
  return result;
}

async function putResult(
  { records, currentTime }: WriteContext,
  address: WebhookAddress,
  { status, pauseSeconds }: PostResult,
): Promise<void> {
  const webhook = await records.get(discordWebhooks, {});
  // The R5 may have replaced or removed the webhook during the request.
  if (webhook?.token !== address.token) return;
  if (pauseSeconds !== undefined) {
    records.put(discordWebhooks, {
      ...webhook,
      pausedUntil: toTimestamp(Date.parse(currentTime) + pauseSeconds * 1000),
    });
  }
  if (status === 'rateLimited') return;
  if (status === 'broken') records.delete(discordWebhooks, {});
  const settings = await records.getOrThrow(discordSettings, {});
  const update = status === 'posted' ? ({ status: 'connected', lastPostedAt: currentTime } as const) : { status };
  records.put(discordSettings, { ...settings, ...update });
}
