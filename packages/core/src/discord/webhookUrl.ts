import * as v from 'valibot';

const WEBHOOK_URL_PATTERN =
  /^https:\/\/(?:(?:ptb|canary)\.)?discord(?:app)?\.com\/api(?:\/v\d{1,2})?\/webhooks\/(\d{17,20})\/([\w-]{32,128})\/?(?:\?thread_id=(\d{17,20}))?$/;

/** The parts of a webhook's URL that are kept. The host is not among them, so no input can choose where a post goes. */
export interface WebhookAddress {
  readonly webhookId: string;
  readonly token: string;
  readonly threadId: string | null;
}

export const WebhookInputSchema = v.object({
  url: v.pipe(v.string(), v.trim(), v.nonEmpty('required'), v.regex(WEBHOOK_URL_PATTERN, 'webhookUrlFormat')),
});

/** `url` must have passed `WebhookInputSchema`. */
export function parseWebhookUrl(url: string): WebhookAddress {
  const [, webhookId, token, threadId = null] = WEBHOOK_URL_PATTERN.exec(url) ?? [];
  if (webhookId === undefined || token === undefined) throw new Error('url does not match WEBHOOK_URL_PATTERN');
  return { webhookId, token, threadId };
}
