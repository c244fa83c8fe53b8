import { PushTokenInputSchema } from '@alliance/core/notifications/pushToken';
import { parseInput } from '@alliance/core/records/refusal';
import type { FastifyInstance } from 'fastify';
import { getOwnSession } from '../accounts/userRoutes.ts';
import { selectActors } from '../auth/actors.ts';
import type { Database } from '../database/database.ts';
import type { ServerContext } from '../serverContext.ts';

interface Device {
  readonly memberId: string;
  readonly pushToken: string;
}

/** Lists the devices on which an active member of `allianceId` is signed in. */
export function listDevices({ database, clock }: ServerContext, allianceId: string): Promise<Device[]> {
  return selectActors(database, allianceId)
    .innerJoin('sessions', 'sessions.userId', 'accountLinks.userId')
    .where('sessions.expiresAt', '>', clock.getCurrentTime())
    .where('sessions.pushToken', 'is not', null)
    .select('sessions.pushToken')
    .$narrowType<{ pushToken: string }>()
    .execute();
}

export async function removePushTokens(database: Database, pushTokens: readonly string[]): Promise<void> {
  if (pushTokens.length === 0) return;
  await database.updateTable('sessions').set({ pushToken: null }).where('pushToken', 'in', pushTokens).execute();
}

export function registerDeviceRoutes(app: FastifyInstance, context: ServerContext): void {
  app.put('/users/:userId/push-token', async (request) => {
    const { tokenHash } = await getOwnSession(context, request);
    const { pushToken } = parseInput(PushTokenInputSchema, request.body);
    await context.database.transaction().execute(async (transaction) => {
      // An earlier session on the same device still holds the token after an offline sign-out.
      if (pushToken !== null) await removePushTokens(transaction, [pushToken]);
      await transaction.updateTable('sessions').set({ pushToken }).where('tokenHash', '=', tokenHash).execute();
    });
    return {};
  });
}
