import { randomInt, randomUUID } from 'node:crypto';
import { putNewAlliance } from '@alliance/core/alliance/allianceWrites';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@alliance/core/alliance/inviteCode';
import type { CreateAllianceInput } from '@alliance/core/alliance/profile';
import { requireLeader } from '@alliance/core/members/ranks';
import { Refusal } from '@alliance/core/records/refusal';
import { TABLES } from '@alliance/core/registry/tables';
import { sql } from 'kysely';
import { getActor, selectActors, type Caller } from '../auth/actors.ts';
import { isConstraintViolation, type Database } from '../database/database.ts';
import type { ServerContext } from '../serverContext.ts';
import { notifyChange } from '../sync/changeChannel.ts';
import { AllianceWrite, lockAlliance } from '../sync/writeAlliance.ts';

/** The tables outside the record store that have an `alliance_id`. */
const SERVER_TABLE_NAMES = ['changeLog', 'hiveImageFiles', 'scanBatches', 'syncClients'];

export function createInviteCode(): string {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
}

/** Rethrows `error`, as the `alreadyInAlliance` refusal when the account is linked to another alliance. */
export function refuseSecondAlliance(error: unknown): never {
  throw isConstraintViolation(error, 'one_alliance_per_user') ? new Refusal('alreadyInAlliance') : error;
}

/** Creates an alliance with the account `userId` as its R5, and returns its id. */
export async function createAlliance(
  context: ServerContext,
  userId: string,
  input: CreateAllianceInput,
): Promise<string> {
  const allianceId = randomUUID();
  await context.database
    .transaction()
    .execute(async (transaction) => {
      await transaction.insertInto('alliances').values({ id: allianceId }).execute();
      const write = new AllianceWrite(context, transaction, allianceId);
      putNewAlliance(write.context, { ...input, userId, memberId: randomUUID(), inviteCode: createInviteCode() });
      await write.save();
    })
    .catch(refuseSecondAlliance);
  return allianceId;
}

/** Deletes the alliance and all its records. The caller must be its R5 and its only member with an account. */
export async function deleteAlliance({ database }: ServerContext, caller: Caller): Promise<void> {
  const { allianceId } = caller;
  await database.transaction().execute(async (transaction) => {
    await lockAlliance(transaction, allianceId);
    requireLeader(await getActor(transaction, caller));
    const actors = await selectActors(transaction, allianceId).execute();
    if (actors.length > 1) throw new Refusal('allianceHasOtherAccounts');
    await deleteAllianceRows(transaction, allianceId);
  });
}

/** The alliance must be locked. */
export async function deleteAllianceRows(transaction: Database, allianceId: string): Promise<void> {
  for (const tableName of [...SERVER_TABLE_NAMES, ...TABLES.map((table) => table.name)]) {
    await sql`delete from ${sql.table(tableName)} where alliance_id = ${allianceId}`.execute(transaction);
  }
  await transaction.deleteFrom('alliances').where('id', '=', allianceId).execute();
  await sql`select ${notifyChange(allianceId)}`.execute(transaction);
}
