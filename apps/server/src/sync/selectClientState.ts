import { selectActors, type Caller } from '../auth/actors.ts';
import type { Database } from '../database/database.ts';

/** Selects the caller's member and rank with the last command of `clientId`. A non-member gives no row. */
export function selectClientState(database: Database, { allianceId, userId }: Caller, clientId: string) {
  return selectActors(database, allianceId)
    .leftJoin('syncClients', (join) =>
      join
        .onRef('syncClients.allianceId', '=', 'accountLinks.allianceId')
        .onRef('syncClients.userId', '=', 'accountLinks.userId')
        .on('syncClients.clientId', '=', clientId),
    )
    .select(['syncClients.lastSequence', 'syncClients.lastRefusal'])
    .where('accountLinks.userId', '=', userId);
}
