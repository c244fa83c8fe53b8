import type { PushCategory } from '@alliance/core/notifications/categories';
import type { Timestamp } from '@alliance/core/time/timestamp';

export interface PushContent {
  readonly category: PushCategory;
  readonly title: string;
  readonly body: string;
  /** The app route that a tap opens. */
  readonly path: string;
  /** A device that is still unreachable at this time never gets the message. */
  readonly expiresAt?: Timestamp;
}

export interface PushMessage extends PushContent {
  readonly pushToken: string;
}

export interface PushFailure {
  /** `unregistered`: the token is dead. `temporary`: a retry can succeed. `permanent`: it cannot. */
  readonly status: 'unregistered' | 'temporary' | 'permanent';
  /** An error code for the log. It holds no token. */
  readonly reason: string;
}

/** The push service's answer to one message. */
export type PushTicket = { readonly pushToken: string } & ({ status: 'accepted'; ticketId: string } | PushFailure);

/** Apple's or Google's answer to an accepted message. */
export type PushReceipt = { readonly ticketId: string } & ({ status: 'delivered' } | PushFailure);

export interface PushSender {
  /** Returns one ticket per message. A failed request becomes failure tickets for its own messages. */
  send(messages: readonly PushMessage[]): Promise<PushTicket[]>;
  /** Omits the receipts that are not available yet. */
  getReceipts(ticketIds: readonly string[]): Promise<PushReceipt[]>;
}
