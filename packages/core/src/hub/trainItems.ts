import { isOfficer } from '../members/ranks.ts';
import { addDays } from '../time/calendar.ts';
import { addMinutes, MINUTES_PER_DAY } from '../time/timestamp.ts';
import { getVoteCloseTime, isVoteOpen } from '../train/schedule.ts';
import { trainDays, trainVotes, type TrainDay } from '../train/tables.ts';
import {
  getNextTrainDay,
  getTrainDay,
  listTrainDuties,
  listUpcomingTrainDays,
  type TrainRole,
} from '../train/trainQueries.ts';
import type { BaseHubItem, HubContext } from './hubItem.ts';

/** An alliance with no train on the rota in this many days does not use the rota, and is not reminded to fill it. */
const ACTIVE_ROTA_DAY_COUNT = 7;

export type TrainHubItem = BaseHubItem & { readonly day: TrainDay } & (
    | { readonly type: 'trainDuty'; readonly role: TrainRole }
    | { readonly type: 'vipVote' }
    | { readonly type: 'missingConductor' }
  );

export function listTrainItems(context: HubContext): TrainHubItem[] {
  return [...listDuties(context), ...listVotes(context), ...listMissingConductors(context)];
}

function listDuties({ view, actor, currentTime }: HubContext): TrainHubItem[] {
  return listTrainDuties(view, actor.memberId, currentTime).map(({ date, departsAt, role }) => ({
    type: 'trainDuty',
    key: date,
    section: 'comingUp',
    dueAt: departsAt,
    day: getTrainDay(view, date),
    role,
  }));
}

function listVotes({ view, actor: { memberId }, currentTime }: HubContext): TrainHubItem[] {
  const day = listUpcomingTrainDays(view, currentTime).find((upcomingDay) => isVoteOpen(upcomingDay, currentTime));
  if (!day || view.get(trainVotes, { date: day.date, memberId })) return [];
  const closesAt = getVoteCloseTime(day);
  if (closesAt > addMinutes(currentTime, MINUTES_PER_DAY)) return [];
  return [{ type: 'vipVote', key: day.date, section: 'needsYou', dueAt: closesAt, day }];
}

function listMissingConductors({ view, actor, currentTime }: HubContext): TrainHubItem[] {
  if (!isOfficer(actor)) return [];
  const day = getNextTrainDay(view, currentTime);
  const oldestDate = addDays(day.date, -ACTIVE_ROTA_DAY_COUNT);
  const isRotaActive = view.list(trainDays).some(({ date }) => date >= oldestDate);
  if (day.conductorId !== null || !isRotaActive) return [];
  return [{ type: 'missingConductor', key: day.date, section: 'needsYou', dueAt: day.departsAt, day }];
}
