import { randomUUID } from 'node:crypto';
import { getLeaveOption } from '@alliance/core/alliance/leaveOption';
import { accountLinks } from '@alliance/core/alliance/tables';
import { members } from '@alliance/core/members/tables';
import { eraseAllianceData } from '@alliance/core/personalData/eraseAllianceData';
import type { Redact } from '@alliance/core/personalData/redactNames';
import type { RecordStore } from '@alliance/core/records/recordStore';
import mapValues from 'lodash/mapValues.js';
import { deleteAllianceRows } from '../accounts/allianceLifecycle.ts';
import type { Database } from '../database/database.ts';
import type { ServerContext } from '../serverContext.ts';
import { AllianceWrite, lockAlliance } from '../sync/writeAlliance.ts';
import { listAllianceIds } from './listAllianceIds.ts';

/**
 * Deletes the account `userId` and its personal data in every alliance, in one transaction.
 * The last R5 gets the `lastLeader` refusal, unless `includesAlliance` is set and no other account remains.
 */
export async function deleteAccount(context: ServerContext, userId: string, includesAlliance: boolean): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    for (const allianceId of await listAllianceIds(transaction, userId)) {
      await lockAlliance(transaction, allianceId);
      const write = new AllianceWrite(context, transaction, allianceId);
      if (includesAlliance && (await isOnlyAccount(write.context.records, userId))) {
        await deleteAllianceRows(transaction, allianceId);
      } else {
        const redact = await eraseAllianceData(write.context, userId);
        await write.save();
        if (redact) {
          await redactRefusals(transaction, allianceId, redact);
          await discardUnsavedScans(transaction, allianceId);
        }
        await startNewEpoch(transaction, allianceId);
      }
      await context.jobs.deleteFinishedJobs(transaction, allianceId);
    }
    await deleteUserRows(transaction, userId);
  });
}

async function isOnlyAccount(records: RecordStore, userId: string): Promise<boolean> {
  const link = await records.get(accountLinks, { userId });
  const activeMembers = await records.listBy(members, 'status', 'active');
  const member = activeMembers.find(({ id }) => id === link?.memberId);
  return member !== undefined && getLeaveOption(member, activeMembers) === 'deleteAlliance';
}

/** The values of another client's last refusal can name the member, as in `nameTaken`. */
async function redactRefusals(transaction: Database, allianceId: string, redact: Redact): Promise<void> {
  const clients = await transaction
    .selectFrom('syncClients')
    .select(['userId', 'clientId', 'lastRefusal'])
    .where('allianceId', '=', allianceId)
    .execute();
  for (const { userId, clientId, lastRefusal } of clients) {
    if (!lastRefusal) continue;
    const values = mapValues(lastRefusal.values, (value) => (typeof value === 'string' ? redact(value) : value));
    await transaction
      .updateTable('syncClients')
      .set({ lastRefusal: JSON.stringify({ ...lastRefusal, values }) })
      .where((row) => row.and({ allianceId, userId, clientId }))
      .execute();
  }
}

/** Any screenshot may show the name, and a reading may misspell it, so no unsaved scan is kept. */
async function discardUnsavedScans(transaction: Database, allianceId: string): Promise<void> {
  const batchUpdate = transaction.updateTable('scanBatches').where('allianceId', '=', allianceId);
  // A reader stores its result only while the batch is still `processing`.
  await batchUpdate.set({ status: 'failed' }).where('status', '=', 'processing').execute();
  await batchUpdate.set({ image: null, result: null }).execute();
}

/** The log holds earlier versions of the erased records. A new epoch makes every phone replace its cache. */
async function startNewEpoch(transaction: Database, allianceId: string): Promise<void> {
  await transaction.deleteFrom('changeLog').where('allianceId', '=', allianceId).execute();
  await transaction.updateTable('alliances').set({ epoch: randomUUID() }).where('id', '=', allianceId).execute();
}

async function deleteUserRows(transaction: Database, userId: string): Promise<void> {
  const pushTokens = transaction.selectFrom('sessions').select('pushToken').where('userId', '=', userId);
  const email = transaction.selectFrom('users').select('email').where('id', '=', userId);
  await transaction.deleteFrom('pushTickets').where('pushToken', 'in', pushTokens).execute();
  await transaction.deleteFrom('emailCodes').where('email', 'in', email).execute();
  await transaction.deleteFrom('sessions').where('userId', '=', userId).execute();
  await transaction.deleteFrom('syncClients').where('userId', '=', userId).execute();
  await transaction.deleteFrom('users').where('id', '=', userId).execute();
}
