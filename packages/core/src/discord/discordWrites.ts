import { allianceProfiles } from '../alliance/tables.ts';
import type { WriteContext } from '../records/command.ts';
import { getDueRecapWeek } from './schedule.ts';
import { DISCORD_TOPICS, discordSettings, discordWebhooks } from './tables.ts';
import type { WebhookAddress } from './webhookUrl.ts';

/** Stores a webhook that has just accepted a post. A replacement keeps the topics and repeats no scheduled post. */
export async function putWebhook({ records, currentTime }: WriteContext, address: WebhookAddress): Promise<void> {
  const { timeZone } = await records.getOrThrow(allianceProfiles, {});
  const previousSettings = await records.get(discordSettings, {});
  records.put(discordWebhooks, { ...address, pausedUntil: null });
  records.put(discordSettings, {
    topics: previousSettings?.topics ?? [...DISCORD_TOPICS],
    lastTrainDate: previousSettings?.lastTrainDate ?? null,
    lastRecapWeek: previousSettings?.lastRecapWeek ?? getDueRecapWeek(currentTime, timeZone),
    status: 'connected',
    lastPostedAt: currentTime,
  });
}
