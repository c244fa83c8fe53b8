import { ChangePasswordSchema } from '@alliance/core/accounts/schemas';
import { IdSchema } from '@alliance/core/records/id';
import { parseInput, Refusal } from '@alliance/core/records/refusal';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import * as v from 'valibot';
import { getOwnSession } from '../accounts/userRoutes.ts';
import type { Database } from '../database/database.ts';
import { createRateLimit } from '../http/rateLimit.ts';
import type { ServerContext } from '../serverContext.ts';
import { notifyChange } from '../sync/changeChannel.ts';
import { hashSecret, verifySecret } from './secretHash.ts';
import { listSignedInDevices } from './sessions.ts';

const DeviceParamsSchema = v.object({ deviceId: IdSchema });

/** Triggers a broadcast in the alliance of `userId`, which closes each socket whose session has ended. */
async function closeSignedOutSockets(database: Database, userId: string): Promise<void> {
  const link = await database
    .selectFrom('accountLinks')
    .select('allianceId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (link) await sql`select ${notifyChange(link.allianceId)}`.execute(database);
}

export function registerSecurityRoutes(app: FastifyInstance, context: ServerContext): void {
  const { database, pool } = context;
  const limitPasswordChanges = createRateLimit(pool, {
    name: 'passwordChangesByUser',
    requestCount: 10,
    windowMinutes: 15,
  });

  app.put('/users/:userId/password', async (request) => {
    const { userId, tokenHash } = await getOwnSession(context, request);
    const { currentPassword, newPassword } = parseInput(ChangePasswordSchema, request.body);
    await limitPasswordChanges(userId);
    const user = await database
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    if (!(await verifySecret(currentPassword, user.passwordHash))) throw new Refusal('wrongPassword');

    const passwordHash = await hashSecret(newPassword);
    await database.transaction().execute(async (transaction) => {
      // Matching the verified hash keeps this request from overwriting a reset that happened meanwhile.
      await transaction
        .updateTable('users')
        .set({ passwordHash })
        .where((row) => row.and({ id: userId, passwordHash: user.passwordHash }))
        .returning('id')
        .executeTakeFirstOrThrow(() => new Refusal('wrongPassword'));
      await transaction
        .deleteFrom('sessions')
        .where('userId', '=', userId)
        .where('tokenHash', '!=', tokenHash)
        .execute();
      await closeSignedOutSockets(transaction, userId);
    });
    return {};
  });

  app.get('/users/:userId/devices', async (request) =>
    listSignedInDevices(context, await getOwnSession(context, request)),
  );

  app.delete('/users/:userId/devices/:deviceId', async (request) => {
    const session = await getOwnSession(context, request);
    const { deviceId } = parseInput(DeviceParamsSchema, request.params);
    await database.deleteFrom('sessions').where('userId', '=', session.userId).where('id', '=', deviceId).execute();
    await closeSignedOutSockets(database, session.userId);
    return listSignedInDevices(context, session);
  });
}
