import { randomUUID } from 'node:crypto';
import { createDueMatches, isTemplateDue } from '@alliance/core/matchTemplates/createDueMatches';
import { addDays } from '@alliance/core/time/calendar';
import type { ServerContext } from '../serverContext.ts';
import { writeAlliance } from '../sync/writeAlliance.ts';

export async function createAutomaticMatches(context: ServerContext): Promise<void> {
  const currentTime = context.clock.getCurrentTime();
  // A game day can be one date ahead of UTC.
  const latestGameDay = addDays(currentTime.slice(0, 10), 1);
  const rows = await context.database
    .selectFrom('matchTemplates')
    .innerJoin('allianceProfiles', 'allianceProfiles.allianceId', 'matchTemplates.allianceId')
    .selectAll('allianceProfiles')
    .select('nextWeek')
    .where('proActive', '=', true)
    .where('nextWeek', '<=', latestGameDay)
    .execute();
  const dueRows = rows.filter(({ nextWeek, ...profile }) => isTemplateDue({ nextWeek }, profile, currentTime));
  for (const allianceId of new Set(dueRows.map((row) => row.allianceId))) {
    await writeAlliance(context, allianceId, (writeContext) => createDueMatches(writeContext, randomUUID)).catch(
      (error: unknown) =>
        context.logger.error(error, `Automatic matches for alliance ${allianceId} failed; the next run retries them`),
    );
  }
}

/** Runs every minute, since each alliance has its own reset and a run after downtime must catch up. */
export function registerAutomaticMatchJob(context: ServerContext): Promise<void> {
  return context.jobs.schedule('automatic-matches', '* * * * *', () => createAutomaticMatches(context));
}
