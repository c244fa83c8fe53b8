import { putWebhook } from '@alliance/core/discord/discordWrites';
import { emitTrainPost } from '@alliance/core/discord/schedule';
import type { DemoContext } from './demoContext.ts';

/** The address is invented. The dev server's fake sender prints each post instead of sending it. */
export async function seedDiscord(demo: DemoContext): Promise<void> {
  await putWebhook(demo, { webhookId: '100000000000000001', token: 'demo-token', threadId: null });
  // Counts today's train as posted, so that the schedule does not write at an arbitrary moment of a browser test.
  await emitTrainPost(demo, demo.currentTime.slice(0, 10));
}
