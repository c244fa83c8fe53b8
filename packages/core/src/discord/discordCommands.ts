import * as v from 'valibot';
import { requireLeader } from '../members/ranks.ts';
import { defineCommand } from '../records/command.ts';
import { DISCORD_TOPICS, discordSettings, DiscordTopicSchema, discordWebhooks } from './tables.ts';

export const setDiscordTopic = defineCommand({
  name: 'setDiscordTopic',
  mode: 'online',
  input: v.object({ topic: DiscordTopicSchema, isEnabled: v.boolean() }),
  async execute({ records, actor }, { topic, isEnabled }) {
    requireLeader(actor);
    const settings = await records.getOrThrow(discordSettings, {});
    const topics = DISCORD_TOPICS.filter((other) => (other === topic ? isEnabled : settings.topics.includes(other)));
    records.put(discordSettings, { ...settings, topics });
  },
});

export const removeDiscordWebhook = defineCommand({
  name: 'removeDiscordWebhook',
  mode: 'online',
  input: v.object({}),
  async execute({ records, actor }) {
    requireLeader(actor);
    records.delete(discordWebhooks, {});
    records.delete(discordSettings, {});
  },
});
