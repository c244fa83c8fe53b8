import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import type { PushMessage } from '@alliance/server/notifications/pushSender';
import range from 'lodash/range.js';
import * as v from 'valibot';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { getLoopbackUrl } from '../support/loopback.ts';

/** `stall` leaves the request unanswered. */
type MockReply = { status: number; body: unknown } | 'stall';

const sendRequests: { body: unknown; authorization?: string }[] = [];
const receiptRequests: string[][] = [];
/** Replies to the next send requests. Without one, every message is accepted. */
const sendReplies: MockReply[] = [];
let receiptsById: Record<string, unknown> = {};

/** A mock of Expo's push API, built from the SDK's types. */
async function createReply(request: IncomingMessage): Promise<MockReply> {
  const body = await json(request.headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request);
  if (request.url === '/--/api/v2/push/getReceipts') {
    receiptRequests.push(v.parse(v.object({ ids: v.array(v.string()) }), body).ids);
    return { status: 200, body: { data: receiptsById } };
  }
  sendRequests.push({ body, authorization: request.headers.authorization });
  const messages = v.parse(v.array(v.object({ to: v.string() })), body);
  const tickets = messages.map(({ to }) => ({ status: 'ok', id: `ticket ${to}` }));
  return sendReplies.shift() ?? { status: 200, body: { data: tickets } };
}

const mock = createServer((request, response) => {
  void createReply(request).then((reply) => {
    if (reply !== 'stall') response.writeHead(reply.status).end(JSON.stringify(reply.body));
  });
});
await once(mock.listen(0, '127.0.0.1'), 'listening');
afterAll(() => mock.close().closeAllConnections());

// The SDK reads its address when it is imported.
vi.stubEnv('EXPO_BASE_URL', getLoopbackUrl(mock));
const { createExpoPushSender } = await import('@alliance/server/notifications/expoPushSender');
const sender = createExpoPushSender({ accessToken: 'test-access-token' });

function createMessage(index: number): PushMessage {
  return { pushToken: `ExponentPushToken[${index}]`, category: 'rota', title: 'Title', body: 'Body', path: '/train' };
}

function createErrorResult(error: string): unknown {
  return { status: 'error', message: '"ExponentPushToken[0]" failed', details: { error } };
}

beforeEach(() => {
  sendRequests.length = 0;
  receiptRequests.length = 0;
  sendReplies.length = 0;
  receiptsById = {};
});

test('sends the route, channel, expiry and access token', async () => {
  await sender.send([{ ...createMessage(0), expiresAt: '2027-01-15T20:00:00.000Z' }]);

  const expectedMessage = {
    to: 'ExponentPushToken[0]',
    title: 'Title',
    body: 'Body',
    data: { path: '/train' },
    channelId: 'rota',
    sound: 'default',
    priority: 'high',
    expiration: 1_800_043_200,
  };
  expect(sendRequests).toEqual([{ authorization: 'Bearer test-access-token', body: [expectedMessage] }]);
});

test('sends 250 messages in chunks of 100 and pairs each ticket with its token', async () => {
  const tickets = await sender.send(range(250).map(createMessage));

  expect(sendRequests).toMatchObject([100, 100, 50].map((length) => ({ body: { length } })));
  expect(tickets[249]).toEqual({
    pushToken: 'ExponentPushToken[249]',
    status: 'accepted',
    ticketId: 'ticket ExponentPushToken[249]',
  });
});

test('repeats a request that was rate limited', async () => {
  sendReplies.push({ status: 429, body: { errors: [{ code: 'TOO_MANY_REQUESTS', message: 'Limit' }] } });

  expect(await sender.send([createMessage(0)])).toMatchObject([{ status: 'accepted' }]);
  expect(sendRequests).toHaveLength(2);
});

test('reports a server error as temporary for its own chunk only', async () => {
  sendReplies.push({ status: 503, body: 'Unavailable' });

  const tickets = await sender.send(range(101).map(createMessage));

  expect(tickets.map((ticket) => ticket.status)).toEqual([...range(100).map(() => 'temporary'), 'accepted']);
});

test('reports refused credentials as permanent', async () => {
  sendReplies.push({ status: 401, body: { errors: [{ code: 'UNAUTHORIZED', message: 'Invalid' }] } });

  expect(await sender.send([createMessage(0)])).toMatchObject([{ status: 'permanent', reason: 'UNAUTHORIZED 401' }]);
});

test('reports a request without a response as temporary after the timeout', async () => {
  sendReplies.push('stall');

  const tickets = await createExpoPushSender({ timeoutMilliseconds: 300 }).send([createMessage(0)]);

  expect(tickets).toMatchObject([{ status: 'temporary' }]);
  await expect.poll(() => sendRequests).toHaveLength(1);
});

test.each([
  ['DeviceNotRegistered', 'unregistered'],
  ['MessageRateExceeded', 'temporary'],
  ['MessageTooBig', 'permanent'],
])('reports the ticket error %s as %s', async (error, expectedStatus) => {
  sendReplies.push({ status: 200, body: { data: [createErrorResult(error)] } });

  expect(await sender.send([createMessage(0)])).toEqual([
    { pushToken: 'ExponentPushToken[0]', status: expectedStatus, reason: error },
  ]);
});

test('returns the available receipts', async () => {
  receiptsById = { first: { status: 'ok' }, second: createErrorResult('DeviceNotRegistered') };

  expect(await sender.getReceipts(['first', 'second', 'third'])).toEqual([
    { ticketId: 'first', status: 'delivered' },
    { ticketId: 'second', status: 'unregistered', reason: 'DeviceNotRegistered' },
  ]);
});

test('requests receipts in chunks of 300', async () => {
  await sender.getReceipts(range(301).map(String));

  expect(receiptRequests.map((ids) => ids.length)).toEqual([300, 1]);
});
