import { allianceProfiles } from '@alliance/core/alliance/tables';
import { getFromHash } from '@alliance/core/kudos/fromHash';
import { MAX_WEEKLY_KUDOS_COUNT, type KudosAllowance } from '@alliance/core/kudos/limits';
import { kudosSenders } from '@alliance/core/kudos/tables';
import { BufferedStore } from '@alliance/core/records/BufferedStore';
import { getZonedWeek } from '@alliance/core/time/timeZone';
import type { FastifyInstance } from 'fastify';
import { getActor, getCaller } from '../auth/actors.ts';
import { PostgresRecordSource } from '../database/PostgresRecordSource.ts';
import type { ServerContext } from '../serverContext.ts';

export function registerKudosRoutes(app: FastifyInstance, context: ServerContext): void {
  // The allowance is not a synced record, because its log entry would name the sender.
  // The route is silent, because its request log would hold the sender's address.
  app.get(
    '/alliances/:allianceId/kudos/allowance',
    { logLevel: 'silent' },
    async (request): Promise<KudosAllowance> => {
      const caller = await getCaller(context, request);
      await getActor(context.database, caller);
      const records = new BufferedStore(new PostgresRecordSource(context.database, caller.allianceId));
      const { timeZone } = await records.getOrThrow(allianceProfiles, {});
      const fromHash = getFromHash(caller.userId, getZonedWeek(context.clock.getCurrentTime(), timeZone));
      const sentKudos = await records.listBy(kudosSenders, 'fromHash', fromHash);
      return { remainingCount: MAX_WEEKLY_KUDOS_COUNT - sentKudos.length };
    },
  );
}
