import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import chunk from 'lodash/chunk.js';
import * as v from 'valibot';
import type { PushFailure, PushMessage, PushReceipt, PushSender, PushTicket } from './pushSender.ts';

const DEFAULT_TIMEOUT_MILLISECONDS = 30_000;

const HttpErrorSchema = v.object({ statusCode: v.number(), code: v.optional(v.string()) });

interface ExpoPushOptions {
  /** Required when the Expo project has enhanced push security. */
  readonly accessToken?: string;
  readonly timeoutMilliseconds?: number;
}

export function createExpoPushSender(options: ExpoPushOptions): PushSender {
  const { accessToken, timeoutMilliseconds = DEFAULT_TIMEOUT_MILLISECONDS } = options;
  const expo = new Expo({ accessToken });

  async function sendChunk(messages: readonly PushMessage[]): Promise<PushTicket[]> {
    try {
      const request = expo.sendPushNotificationsAsync(messages.map(toExpoMessage));
      const tickets = await applyTimeout(request, timeoutMilliseconds);
      return messages.map(({ pushToken }, index) => {
        const ticket = tickets[index];
        if (ticket?.status === 'ok') return { pushToken, status: 'accepted', ticketId: ticket.id };
        return { pushToken, ...toMessageFailure(ticket) };
      });
    } catch (error) {
      return messages.map(({ pushToken }) => ({ pushToken, ...toRequestFailure(error) }));
    }
  }

  return {
    async send(messages) {
      const tickets: PushTicket[] = [];
      // One request at a time, because Expo allows a project 600 messages a second.
      for (const messageChunk of chunk(messages, Expo.pushNotificationChunkSizeLimit)) {
        tickets.push(...(await sendChunk(messageChunk)));
      }
      return tickets;
    },

    async getReceipts(ticketIds) {
      const receipts: PushReceipt[] = [];
      for (const idChunk of expo.chunkPushNotificationReceiptIds([...ticketIds])) {
        const receiptsById = await applyTimeout(expo.getPushNotificationReceiptsAsync(idChunk), timeoutMilliseconds);
        for (const [ticketId, receipt] of Object.entries(receiptsById)) {
          if (receipt.status === 'ok') receipts.push({ ticketId, status: 'delivered' });
          else receipts.push({ ticketId, ...toMessageFailure(receipt) });
        }
      }
      return receipts;
    },
  };
}

function toExpoMessage({ pushToken, category, title, body, path, expiresAt }: PushMessage): ExpoPushMessage {
  return {
    to: pushToken,
    title,
    body,
    data: { path },
    channelId: category,
    sound: 'default',
    // Android holds back normal-priority messages while the device sleeps.
    priority: 'high',
    expiration: expiresAt === undefined ? undefined : Math.floor(Date.parse(expiresAt) / 1000),
  };
}

/** Uses the error code only, because Expo's `message` quotes the token. */
function toMessageFailure(receipt: ExpoPushErrorReceipt | undefined): PushFailure {
  const reason = receipt?.details?.error ?? 'UnknownError';
  if (reason === 'DeviceNotRegistered') return { status: 'unregistered', reason };
  const isTemporary = ['MessageRateExceeded', 'ExpoError', 'ProviderError'].includes(reason);
  return { status: isTemporary ? 'temporary' : 'permanent', reason };
}

function toRequestFailure(error: unknown): PushFailure {
  if (!v.is(HttpErrorSchema, error)) return { status: 'temporary', reason: 'NoValidResponse' };
  const { statusCode, code = 'HttpError' } = error;
  const isTemporary = statusCode === 429 || statusCode >= 500;
  return { status: isTemporary ? 'temporary' : 'permanent', reason: `${code} ${statusCode}` };
}

/** The SDK has no request timeout, and a stalled request would block the push queue. */
async function applyTimeout<TResult>(request: Promise<TResult>, timeoutMilliseconds: number): Promise<TResult> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const error = new Error(`Expo's push service did not answer within ${timeoutMilliseconds} ms`);
    timer = setTimeout(() => reject(error), timeoutMilliseconds);
  });
  try {
    return await Promise.race([request, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
