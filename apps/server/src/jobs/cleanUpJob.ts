import { addMinutes, MINUTES_PER_DAY } from '@alliance/core/time/timestamp';
import { deleteExpiredScans } from '../scans/scanBatches.ts';
import type { ServerContext } from '../serverContext.ts';

/** A phone that was offline for longer gets a snapshot. */
const CHANGE_LOG_RETENTION_MINUTES = 14 * MINUTES_PER_DAY;

export async function deleteExpiredRows({ database, clock }: ServerContext): Promise<void> {
  const currentTime = clock.getCurrentTime();
  await database.deleteFrom('sessions').where('expiresAt', '<', currentTime).execute();
  await database.deleteFrom('emailCodes').where('expiresAt', '<', currentTime).execute();
  await database.deleteFrom('rateLimits').where('expire', '<', Date.parse(currentTime)).execute();
  await deleteExpiredScans(database, currentTime);
  await database
    .deleteFrom('changeLog')
    .where('createdAt', '<', addMinutes(currentTime, -CHANGE_LOG_RETENTION_MINUTES))
    .execute();
}

export function registerCleanUpJob(context: ServerContext): Promise<void> {
  return context.jobs.schedule('clean-up', '17 * * * *', () => deleteExpiredRows(context));
}
