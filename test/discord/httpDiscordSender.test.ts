import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import type { PostResult } from '@alliance/server/discord/discordSender';
import { createHttpDiscordSender } from '@alliance/server/discord/httpDiscordSender';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { getLoopbackUrl } from '../support/loopback.ts';

/** `stall` leaves the request unanswered, and `reset` closes its connection. */
type MockReply = { status: number; body?: unknown; headers?: Record<string, string> } | 'stall' | 'reset';

const ADDRESS = { webhookId: '100000000000000001', token: 'secret-token', threadId: null };
const POSTED_REPLY = { status: 200, body: { id: '300000000000000003' } };

const requests: { method?: string; url?: string; contentType?: string; body: unknown }[] = [];
let nextReply: MockReply = POSTED_REPLY;

/** A mock of Discord's Execute Webhook endpoint, built from its documentation. */
const mock = createServer((request, response) => {
  void json(request).then((body) => {
    requests.push({ method: request.method, url: request.url, contentType: request.headers['content-type'], body });
    if (nextReply === 'reset') request.socket.destroy();
    else if (nextReply !== 'stall')
      response.writeHead(nextReply.status, nextReply.headers).end(JSON.stringify(nextReply.body));
  });
});
await once(mock.listen(0, '127.0.0.1'), 'listening');
afterAll(() => mock.close().closeAllConnections());
beforeEach(() => void requests.splice(0));

const apiUrl = `${getLoopbackUrl(mock)}/api/v10`;

function postWithReply(reply: MockReply, timeoutMilliseconds = 60_000): Promise<PostResult> {
  nextReply = reply;
  return createHttpDiscordSender({ apiUrl, timeoutMilliseconds }).post(ADDRESS, 'Hello');
}

test('waits for the saved message and disables mentions and link previews', async () => {
  expect(await postWithReply(POSTED_REPLY)).toEqual({ status: 'posted' });

  expect(requests).toEqual([
    {
      method: 'POST',
      url: '/api/v10/webhooks/100000000000000001/secret-token?wait=true',
      contentType: 'application/json',
      body: { content: 'Hello', allowed_mentions: { parse: [] }, flags: 4 },
    },
  ]);
});

test('posts to the thread of the address', async () => {
  nextReply = POSTED_REPLY;

  await createHttpDiscordSender({ apiUrl }).post({ ...ADDRESS, threadId: '200000000000000002' }, 'Hello');

  expect(requests[0]?.url).toMatch(/\?wait=true&thread_id=200000000000000002$/);
});

test('reports the pause when a post uses up the rate limit', async () => {
  const headers = { 'X-RateLimit-Remaining': '0', 'X-RateLimit-Reset-After': '1.25' };

  expect(await postWithReply({ ...POSTED_REPLY, headers })).toEqual({ status: 'posted', pauseSeconds: 1.25 });
});

test.each([
  { name: 'retry_after', reply: { body: { retry_after: 0.35 }, headers: { 'Retry-After': '1' } }, pauseSeconds: 0.35 },
  { name: 'the Retry-After header', reply: { headers: { 'Retry-After': '30' } }, pauseSeconds: 30 },
  { name: 'the default', reply: {}, pauseSeconds: 5 },
  { name: 'the maximum', reply: { body: { retry_after: 1e12 } }, pauseSeconds: 3600 },
])('pauses for $name after a 429', async ({ reply, pauseSeconds }) => {
  expect(await postWithReply({ status: 429, ...reply })).toEqual({
    status: 'rateLimited',
    pauseSeconds,
    reason: 'HTTP 429',
  });
});

test.each([
  { status: 404, body: { code: 10015, message: 'Unknown Webhook' }, expected: 'broken' },
  { status: 401, body: { code: 50027, message: 'Invalid Webhook Token' }, expected: 'broken' },
  { status: 400, body: { code: 50006, message: 'Cannot send an empty message' }, expected: 'rejected' },
  { status: 403, body: '<html>Blocked by a proxy</html>', expected: 'unreachable' },
  { status: 500, body: { code: 0, message: '500: Internal Server Error' }, expected: 'unreachable' },
])('reports status $status as $expected', async ({ status, body, expected }) => {
  expect(await postWithReply({ status, body })).toEqual({ status: expected, reason: `HTTP ${status}` });
});

test('does not follow a redirect', async () => {
  const result = await postWithReply({ status: 307, headers: { Location: `${apiUrl}/moved` } });

  expect(result).toEqual({ status: 'unreachable', reason: 'HTTP 307' });
  expect(requests).toHaveLength(1);
});

test('reports a timeout without the address', async () => {
  expect(await postWithReply('stall', 50)).toEqual({ status: 'unreachable', reason: 'TimeoutError' });
});

test('reports a closed connection without the address', async () => {
  expect(await postWithReply('reset')).toEqual({ status: 'unreachable', reason: 'TypeError' });
});
