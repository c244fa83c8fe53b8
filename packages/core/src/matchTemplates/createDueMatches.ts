import { hasPro } from '../alliance/profile.ts';
import { allianceProfiles, type AllianceProfile } from '../alliance/tables.ts';
import type { WriteContext } from '../records/command.ts';
import { putNewMatch } from '../storms/matchWrites.ts';
import { getDefaultSignupDeadline, getStormDay, listEnabledStorms } from '../storms/schedule.ts';
import { stormMatches } from '../storms/tables.ts';
import { addWeeks } from '../time/calendar.ts';
import { getGameTimestamp, getGameWeek } from '../time/gameTime.ts';
import type { Timestamp } from '../time/timestamp.ts';
import { matchTemplates, type MatchTemplate } from './tables.ts';

export function isTemplateDue(
  { nextWeek }: Pick<MatchTemplate, 'nextWeek'>,
  profile: AllianceProfile,
  currentTime: Timestamp,
): boolean {
  return hasPro(profile, currentTime) && nextWeek <= getGameWeek(currentTime, profile.resetTime);
}

/** Creates the current game week's matches from the templates, once. It never creates a match that has started. */
export async function createDueMatches(context: WriteContext, createId: () => string): Promise<void> {
  const { records, currentTime } = context;
  const profile = await records.getOrThrow(allianceProfiles, {});
  const week = getGameWeek(currentTime, profile.resetTime);
  const existingMatches = await records.listBy(stormMatches, 'week', week);

  for (const template of await records.list(matchTemplates)) {
    if (!isTemplateDue(template, profile, currentTime)) continue;
    records.put(matchTemplates, { ...template, nextWeek: addWeeks(week, 1) });

    const { type, team, startTime, opensSignups } = template;
    const startsAt = getGameTimestamp(getStormDay(type, week), startTime, profile.resetTime);
    const hasMatch = existingMatches.some((match) => match.type === type && match.team === team);
    if (hasMatch || startsAt <= currentTime || !listEnabledStorms(profile).includes(type)) continue;
    const signupClosesAt = getDefaultSignupDeadline(startsAt, profile.resetTime, currentTime);
    await putNewMatch(context, {
      matchId: createId(),
      type,
      team,
      startsAt,
      signupClosesAt,
      opensSignups,
      autoCreated: true,
    });
  }
}
