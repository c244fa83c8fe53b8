import * as v from 'valibot';
import { expect, test } from 'vitest';
import { parseWebhookUrl, WebhookInputSchema } from './webhookUrl.ts';

const TOKEN = 'aB3_-'.repeat(13);
const PATH = `/webhooks/100000000000000001/${TOKEN}`;

function parseInputUrl(url: string): unknown {
  return parseWebhookUrl(v.parse(WebhookInputSchema, { url }).url);
}

test.each([
  `https://discord.com/api${PATH}`,
  `https://discordapp.com/api${PATH}`,
  `https://canary.discord.com/api/v10${PATH}/`,
  ` https://ptb.discord.com/api${PATH}\n`,
])('accepts %s', (url) => {
  expect(parseInputUrl(url)).toEqual({ webhookId: '100000000000000001', token: TOKEN, threadId: null });
});

test('keeps the thread id', () => {
  expect(parseInputUrl(`https://discord.com/api${PATH}?thread_id=200000000000000002`)).toMatchObject({
    threadId: '200000000000000002',
  });
});

test.each([
  '',
  'https://discord.gg/nightwolves',
  `http://discord.com/api${PATH}`,
  `https://example.com/api${PATH}`,
  `https://discord.com.example.com/api${PATH}`,
  `https://discord.com@example.com/api${PATH}`,
  `https://discord.com:8443/api${PATH}`,
  `https://discord.com/api${PATH}/github`,
  `https://discord.com/api${PATH}/../other`,
  `https://discord.com/api${PATH}?wait=false`,
  'https://discord.com/api/webhooks/100000000000000001',
])('refuses "%s"', (url) => {
  expect(v.is(WebhookInputSchema, { url })).toBe(false);
});
