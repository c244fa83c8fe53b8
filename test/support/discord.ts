import { randomBytes } from 'node:crypto';
import type { TestUser } from './TestUser.ts';

/** An invented address. Only the fake sender and the loopback mock ever receive its token. */
export function createWebhookUrl(): { url: string; token: string } {
  const token = randomBytes(51).toString('base64url');
  return { url: `https://discord.com/api/webhooks/100000000000000001/${token}`, token };
}

/** Connects the alliance of `leader` to a new webhook and returns its token. */
export async function connectDiscord(leader: TestUser): Promise<string> {
  const { url, token } = createWebhookUrl();
  const { refusalCode } = await leader.request('PUT', `/alliances/${leader.allianceId}/discord/webhook`, { url });
  if (refusalCode) throw new Error(`The webhook was refused with code ${refusalCode}`);
  return token;
}
