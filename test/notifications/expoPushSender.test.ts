import type { PushMessage } from '@alliance/server/notifications/pushSender';
import compress from '@fastify/compress';
import Fastify, { type FastifyReply } from 'fastify';
import range from 'lodash/range.js';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';

interface RecordedRequest {
  readonly body: unknown;
  readonly authorization?: string;
}

const sendRequests: RecordedRequest[] = [];
const receiptRequests: string[][] = [];
/** Answers for the next send requests. Without one, every message is accepted. */
const sendResponders: ((reply: FastifyReply) => unknown)[] = [];
let receiptsById: Record<string, unknown> = {};

// A mock of Expo's push API, built from the SDK's types.
const mock = Fastify({ forceCloseConnections: true });
await mock.register(compress);
mock.post<{ Body: { to: string }[] }>('/--/api/v2/push/send', async (request, reply) => {
  sendRequests.push({ body: request.body, authorization: request.headers.authorization });
  const respond = sendResponders.shift();
  return respond ? respond(reply) : { data: request.body.map(({ to }) => ({ status: 'ok', id: `ticket ${to}` })) };
});
mock.post<{ Body: { ids: string[] } }>('/--/api/v2/push/getReceipts', async (request) => {
  receiptRequests.push(request.body.ids);
  return { data: receiptsById };
});
afterAll(() => mock.close());

// The SDK reads its address when it is imported.
vi.stubEnv('EXPO_BASE_URL', await mock.listen({ host: '127.0.0.1', port: 0 }));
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
  sendResponders.length = 0;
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
  sendResponders.push((reply) => reply.code(429).send({ errors: [{ code: 'TOO_MANY_REQUESTS', message: 'Limit' }] }));

  expect(await sender.send([createMessage(0)])).toMatchObject([{ status: 'accepted' }]);
  expect(sendRequests).toHaveLength(2);
});

test('reports a server error as temporary for its own chunk only', async () => {
  sendResponders.push((reply) => reply.code(503).send('Unavailable'));

  const tickets = await sender.send(range(101).map(createMessage));

  expect(tickets.map((ticket) => ticket.status)).toEqual([...range(100).map(() => 'temporary'), 'accepted']);
});

test('reports refused credentials as permanent', async () => {
  sendResponders.push((reply) => reply.code(401).send({ errors: [{ code: 'UNAUTHORIZED', message: 'Invalid' }] }));

  expect(await sender.send([createMessage(0)])).toMatchObject([{ status: 'permanent', reason: 'UNAUTHORIZED 401' }]);
});

test('reports a request without a response as temporary after the timeout', async () => {
  sendResponders.push(() => new Promise(() => {}));

  const tickets = await createExpoPushSender({ timeoutMilliseconds: 300 }).send([createMessage(0)]);

  expect(tickets).toMatchObject([{ status: 'temporary' }]);
  await expect.poll(() => sendRequests).toHaveLength(1);
});

test.each([
  ['DeviceNotRegistered', 'unregistered'],
  ['MessageRateExceeded', 'temporary'],
  ['MessageTooBig', 'permanent'],
])('reports the ticket error %s as %s', async (error, expectedStatus) => {
  sendResponders.push(() => ({ data: [createErrorResult(error)] }));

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
