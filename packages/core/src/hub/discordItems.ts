import { discordSettings } from '../discord/tables.ts';
import { isLeader } from '../members/ranks.ts';
import type { BaseHubItem, HubContext } from './hubItem.ts';

export type DiscordHubItem = BaseHubItem & { readonly type: 'brokenWebhook' };

export function listDiscordItems({ view, actor }: HubContext): DiscordHubItem[] {
  if (!isLeader(actor) || view.get(discordSettings, {})?.status !== 'broken') return [];
  return [{ type: 'brokenWebhook', key: 'discord', section: 'needsYou', dueAt: null }];
}
