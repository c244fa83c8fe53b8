import * as v from 'valibot';
import { defineTable } from '../records/table.ts';

export const DISCORD_TOPICS = ['signups', 'rosters', 'train', 'announcements', 'recap'] as const;
export const DiscordTopicSchema = v.picklist(DISCORD_TOPICS);
export type DiscordTopic = v.InferOutput<typeof DiscordTopicSchema>;

const DiscordWebhookSchema = v.object({
  webhookId: v.string(),
  token: v.string(),
  threadId: v.nullable(v.string()),
  /** The end of the rate limit that Discord last announced. */
  pausedUntil: v.nullable(v.string()),
});

/** At most one record per alliance, so its key is `{}`. Whoever holds `token` can post to the channel. */
export const discordWebhooks = defineTable({
  name: 'discordWebhooks',
  schema: DiscordWebhookSchema,
  keyFields: [],
  indexFields: [],
  readers: 'server',
});

const DiscordSettingsSchema = v.object({
  topics: v.array(DiscordTopicSchema),
  /**
   * The outcome of the last post.
   * - `broken`: Discord no longer knows the webhook, so it is deleted and nothing is sent until the R5 adds another.
   * - `rejected`, `unreachable`: that post was dropped, and the next one is attempted as usual.
   */
  status: v.picklist(['connected', 'broken', 'rejected', 'unreachable']),
  lastPostedAt: v.string(),
  /** The latest train day and week whose post has been enqueued. */
  lastTrainDate: v.nullable(v.string()),
  lastRecapWeek: v.string(),
});
export type DiscordSettings = v.InferOutput<typeof DiscordSettingsSchema>;

/** At most one record per alliance, so its key is `{}`. */
export const discordSettings = defineTable({
  name: 'discordSettings',
  schema: DiscordSettingsSchema,
  keyFields: [],
  indexFields: [],
  readers: 'officers',
});
