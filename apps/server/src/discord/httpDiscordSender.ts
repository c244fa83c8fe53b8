import * as v from 'valibot';
import type { DiscordSender, PostResult } from './discordSender.ts';

export const DISCORD_API_URL = 'https://discord.com/api/v10';

const DEFAULT_TIMEOUT_MILLISECONDS = 10_000;
const DEFAULT_PAUSE_SECONDS = 5;
const MAX_PAUSE_SECONDS = 3600;
const SUPPRESS_EMBEDS_FLAG = 1 << 2;
/** Discord blocks an IP address after too many 401 and 403 replies, so these end the webhook as 404 does. */
const BROKEN_STATUS_CODES = [401, 403, 404];

const RateLimitBodySchema = v.pipe(v.string(), v.parseJson(), v.object({ retry_after: v.number() }));
/** Discord's own errors have a JSON `code`. An HTML page with the same status comes from a proxy in front of it. */
const ErrorBodySchema = v.pipe(v.string(), v.parseJson(), v.object({ code: v.number() }));

interface SenderOptions {
  readonly apiUrl: string;
  readonly timeoutMilliseconds?: number;
}

export function createHttpDiscordSender(options: SenderOptions): DiscordSender {
  const { apiUrl, timeoutMilliseconds = DEFAULT_TIMEOUT_MILLISECONDS } = options;
  return {
    async post({ webhookId, token, threadId }, content) {
      // Without `wait`, Discord reports success before it has saved the message.
      const query = new URLSearchParams({ wait: 'true' });
      if (threadId !== null) query.set('thread_id', threadId);
      try {
        const response = await fetch(`${apiUrl}/webhooks/${webhookId}/${token}?${query}`, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify({ content, allowed_mentions: { parse: [] }, flags: SUPPRESS_EMBEDS_FLAG }),
          redirect: 'manual',
          signal: AbortSignal.timeout(timeoutMilliseconds),
        });
        return readResult(response, await response.text());
      } catch (error) {
        return { status: 'unreachable', reason: error instanceof Error ? error.name : 'UnknownError' };
      }
    },
  };
}

function readResult({ ok, status, headers }: Response, body: string): PostResult {
  if (ok) {
    if (headers.get('X-RateLimit-Remaining') !== '0') return { status: 'posted' };
    return { status: 'posted', pauseSeconds: limitPause(Number(headers.get('X-RateLimit-Reset-After'))) };
  }
  const reason = `HTTP ${status}`;
  if (status === 429) {
    const rateLimit = v.safeParse(RateLimitBodySchema, body);
    const seconds = rateLimit.success ? rateLimit.output.retry_after : Number(headers.get('Retry-After'));
    return { status: 'rateLimited', pauseSeconds: limitPause(seconds), reason };
  }
  const isDiscordError = status >= 400 && status < 500 && v.safeParse(ErrorBodySchema, body).success;
  if (!isDiscordError) return { status: 'unreachable', reason };
  return { status: BROKEN_STATUS_CODES.includes(status) ? 'broken' : 'rejected', reason };
}

function limitPause(seconds: number): number {
  return seconds > 0 ? Math.min(seconds, MAX_PAUSE_SECONDS) : DEFAULT_PAUSE_SECONDS;
}
