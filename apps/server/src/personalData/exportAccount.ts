import { exportAllianceData } from '@alliance/core/personalData/exportAllianceData';
import type { AccountExport, AllianceExport } from '@alliance/core/personalData/schemas';
import { BufferedStore } from '@alliance/core/records/BufferedStore';
import { listSignedInDevices, type ActiveSession } from '../auth/sessions.ts';
import { PostgresRecordSource } from '../database/PostgresRecordSource.ts';
import type { ServerContext } from '../serverContext.ts';
import { listAllianceIds } from './listAllianceIds.ts';

/** Returns everything that is stored about the user of `session`, as of one instant and without credentials. */
export function exportAccount(context: ServerContext, session: ActiveSession): Promise<AccountExport> {
  const { userId } = session;
  return context.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const account = await transaction
        .selectFrom('users')
        .select(['id', 'email', 'createdAt'])
        .where('id', '=', userId)
        .executeTakeFirstOrThrow();
      const devices = await listSignedInDevices({ ...context, database: transaction }, session);
      const scans = await transaction
        .selectFrom('scanBatches')
        .select(['kind', 'status', 'startedAt'])
        .where('createdBy', '=', userId)
        .orderBy('startedAt')
        .execute();
      const alliances: AllianceExport[] = [];
      for (const allianceId of await listAllianceIds(transaction, userId)) {
        const records = new BufferedStore(new PostgresRecordSource(transaction, allianceId));
        alliances.push(await exportAllianceData(records, userId));
      }
      return {
        exportedAt: context.clock.getCurrentTime(),
        account,
        devices: devices.map(({ name, signedInAt, lastUsedAt }) => ({ name, signedInAt, lastUsedAt })),
        scans,
        alliances,
      };
    });
}
