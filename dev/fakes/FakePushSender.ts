import { randomUUID } from 'node:crypto';
import type {
  PushFailure,
  PushMessage,
  PushReceipt,
  PushSender,
  PushTicket,
} from '@alliance/server/notifications/pushSender';

/** Keeps each accepted message instead of delivering it. */
export class FakePushSender implements PushSender {
  readonly messages: PushMessage[] = [];
  /** The failure that the next message to a token gets in its ticket. */
  readonly ticketFailuresByToken = new Map<string, PushFailure['status']>();
  /** The failure that every message to a token gets in its receipt. */
  readonly receiptFailuresByToken = new Map<string, PushFailure['status']>();
  onMessage: (message: PushMessage) => void = () => {};
  private readonly tokensByTicketId = new Map<string, string>();

  async send(messages: readonly PushMessage[]): Promise<PushTicket[]> {
    return messages.map((message) => {
      const { pushToken } = message;
      const status = this.ticketFailuresByToken.get(pushToken);
      this.ticketFailuresByToken.delete(pushToken);
      if (status) return { pushToken, status, reason: 'FakeFailure' };
      const ticketId = randomUUID();
      this.tokensByTicketId.set(ticketId, pushToken);
      this.messages.push(message);
      this.onMessage(message);
      return { pushToken, status: 'accepted', ticketId };
    });
  }

  async getReceipts(ticketIds: readonly string[]): Promise<PushReceipt[]> {
    return ticketIds.map((ticketId) => {
      const status = this.receiptFailuresByToken.get(this.tokensByTicketId.get(ticketId) ?? '');
      return status ? { ticketId, status, reason: 'FakeFailure' } : { ticketId, status: 'delivered' };
    });
  }
}
