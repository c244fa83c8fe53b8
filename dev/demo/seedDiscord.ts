import { putWebhook } from '@alliance/core/discord/discordWrites';
import type { DemoContext } from './demoContext.ts';

/** The address is invented. The dev server's fake sender prints each post instead of sending it. */
export function seedDiscord(demo: DemoContext): Promise<void> {
  return putWebhook(demo, { webhookId: '100000000000000001', token: 'demo-token', threadId: null });
}
