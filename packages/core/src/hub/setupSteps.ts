import { allianceProfiles } from '../alliance/tables.ts';
import { isOfficer } from '../members/ranks.ts';
import { members } from '../members/tables.ts';
import { stormMatches } from '../storms/tables.ts';
import { addMinutes, MINUTES_PER_DAY } from '../time/timestamp.ts';
import { trainDays } from '../train/tables.ts';
import type { HubContext } from './hubItem.ts';

/** An alliance that skips a step for this long has chosen to. */
const SETUP_PERIOD_MINUTES = 14 * MINUTES_PER_DAY;

export interface SetupStep {
  readonly name: 'addMembers' | 'invite' | 'scheduleMatch' | 'planTrain';
  readonly isDone: boolean;
}

/** Returns the checklist for the officers of a new alliance. It is empty once every step is done. */
export function listSetupSteps({ view, actor, currentTime }: HubContext): SetupStep[] {
  const profile = view.get(allianceProfiles, {});
  if (!profile || !isOfficer(actor) || currentTime > addMinutes(profile.createdAt, SETUP_PERIOD_MINUTES)) return [];
  const activeMembers = view.listBy(members, 'status', 'active');
  const steps: SetupStep[] = [
    { name: 'addMembers', isDone: activeMembers.length > 1 },
    { name: 'invite', isDone: activeMembers.filter((member) => member.hasAccount).length > 1 },
    { name: 'scheduleMatch', isDone: view.list(stormMatches).length > 0 },
    { name: 'planTrain', isDone: view.list(trainDays).length > 0 },
  ];
  return steps.every((step) => step.isDone) ? [] : steps;
}
