import { KUDOS_RELEASE_INTERVAL_MINUTES } from '@alliance/core/kudos/limits';
import { releaseKudos } from '@alliance/core/kudos/releaseKudos';
import { getZonedWeek } from '@alliance/core/time/timeZone';
import type { ServerContext } from '../serverContext.ts';
import { writeAlliance } from '../sync/writeAlliance.ts';

/** Runs `releaseKudos` for each alliance that has kudos to deliver or a completed week to count. */
export async function releaseDueKudos(context: ServerContext): Promise<void> {
  const currentTime = context.clock.getCurrentTime();
  const pendingGroups = await context.database
    .selectFrom('pendingKudos')
    .innerJoin('allianceProfiles', 'allianceProfiles.allianceId', 'pendingKudos.allianceId')
    .select(['pendingKudos.allianceId', 'week', 'isDelivered', 'timeZone'])
    .distinct()
    .execute();
  const dueGroups = pendingGroups.filter(
    ({ isDelivered, week, timeZone }) => !isDelivered || week < getZonedWeek(currentTime, timeZone),
  );
  for (const allianceId of new Set(dueGroups.map((group) => group.allianceId))) {
    await writeAlliance(context, allianceId, releaseKudos).catch((error: unknown) =>
      context.logger.error(error, `Kudos release for alliance ${allianceId} failed; the next run retries it`),
    );
  }
}

export function registerKudosReleaseJob(context: ServerContext): Promise<void> {
  const cron = `*/${KUDOS_RELEASE_INTERVAL_MINUTES} * * * *`;
  return context.jobs.schedule('release-kudos', cron, () => releaseDueKudos(context));
}
