import { addMinutes, MINUTES_PER_DAY } from '@alliance/core/time/timestamp';
import chunk from 'lodash/chunk.js';
import countBy from 'lodash/countBy.js';
import type { ServerContext } from '../serverContext.ts';
import { removePushTokens } from './devices.ts';
import type { PushReceipt, PushTicket } from './pushSender.ts';

/** Expo advises this delay before asking for a receipt, and keeps receipts for a day. */
const RECEIPT_DELAY_MINUTES = 15;
const RECEIPT_RETENTION_MINUTES = MINUTES_PER_DAY;
/** Bounds the number of parameters in one SQL statement. */
const TICKET_BATCH_SIZE = 3000;

/** Stores the accepted tickets until their receipts are due, and removes dead tokens. */
export async function recordTickets(context: ServerContext, tickets: readonly PushTicket[]): Promise<void> {
  const { database, clock } = context;
  const createdAt = clock.getCurrentTime();
  const rows = tickets
    .filter((ticket) => ticket.status === 'accepted')
    .map(({ ticketId, pushToken }) => ({ id: ticketId, pushToken, createdAt }));
  if (rows.length > 0) await database.insertInto('pushTickets').values(rows).execute();
  const deadTokens = tickets.filter((ticket) => ticket.status === 'unregistered').map((ticket) => ticket.pushToken);
  await removePushTokens(database, deadTokens);
  logFailures(context, tickets);
}

/** Fetches the receipts that are due and removes dead tokens. A ticket without a receipt waits for the next run. */
export async function checkReceipts(context: ServerContext): Promise<void> {
  const { database, clock, pushSender } = context;
  const currentTime = clock.getCurrentTime();
  await database
    .deleteFrom('pushTickets')
    .where('createdAt', '<', addMinutes(currentTime, -RECEIPT_RETENTION_MINUTES))
    .execute();
  const dueTickets = await database
    .selectFrom('pushTickets')
    .select(['id', 'pushToken'])
    .where('createdAt', '<=', addMinutes(currentTime, -RECEIPT_DELAY_MINUTES))
    .execute();

  for (const tickets of chunk(dueTickets, TICKET_BATCH_SIZE)) {
    const receipts = await pushSender.getReceipts(tickets.map((ticket) => ticket.id));
    if (receipts.length === 0) continue;
    const statusesById = new Map(receipts.map((receipt) => [receipt.ticketId, receipt.status]));
    const deadTokens = tickets.filter(({ id }) => statusesById.get(id) === 'unregistered').map((row) => row.pushToken);
    await removePushTokens(database, deadTokens);
    await database
      .deleteFrom('pushTickets')
      .where('id', 'in', [...statusesById.keys()])
      .execute();
    logFailures(context, receipts);
  }
}

function logFailures({ logger }: ServerContext, results: readonly (PushTicket | PushReceipt)[]): void {
  const reasons = results.flatMap((result) =>
    result.status === 'temporary' || result.status === 'permanent' ? [result.reason] : [],
  );
  if (reasons.length > 0) logger.warn({ countsByReason: countBy(reasons) }, 'Push messages failed');
}
