import type { WebhookAddress } from '@alliance/core/discord/webhookUrl';

export interface PostResult {
  /**
   * - `broken`: the webhook is deleted or its token is invalid, so no request may follow.
   * - `rejected`: Discord refused this message, so a retry cannot succeed.
   * - `rateLimited`, `unreachable`: a retry can succeed.
   */
  readonly status: 'posted' | 'broken' | 'rejected' | 'rateLimited' | 'unreachable';
  /** How long Discord asks the sender to wait before the webhook's next request. */
  readonly pauseSeconds?: number;
  /** For the log. It never holds a part of the address. */
  readonly reason?: string;
}

export interface DiscordSender {
  /** Never rejects, because the error of an HTTP client can hold the address. */
  post(address: WebhookAddress, content: string): Promise<PostResult>;
}
