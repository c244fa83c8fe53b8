import { allianceProfiles } from '@alliance/core/alliance/tables';
import { members, type Member } from '@alliance/core/members/tables';
import { createDefaultTrainSettings, createTrainDay, getVoteCloseTime } from '@alliance/core/train/schedule';
import { trainDays } from '@alliance/core/train/tables';
import { putVote, readTrainDay } from '@alliance/core/train/trainWrites';
import { addDays, getDaysBetween, type CalendarDate } from '@alliance/core/time/calendar';
import { getZonedDateTime } from '@alliance/core/time/timeZone';
import sortBy from 'lodash/sortBy.js';
import { getMemberByName, type DemoContext } from './demoContext.ts';
import { DEMO_LOGINS } from './logins.ts';

const NEXT_CONDUCTOR_NAME = 'Rowan';
const NEXT_CONDUCTOR_WAIT_DAY_COUNT = 61;
const VOTE_COUNTS_BY_NAME = { Tove: 14, Mirek: 9, 별빛늑대: 5, Nim42: 3 };

/** Adds a train for every past day, an open vote on the next one, an unassigned day and duties for the logins. */
export async function seedTrain(demo: DemoContext): Promise<void> {
  const { records, random, currentTime, pastWeeks, currentWeek } = demo;
  const settings = createDefaultTrainSettings((await records.getOrThrow(allianceProfiles, {})).timeZone);
  const today = getZonedDateTime(currentTime, settings.timeZone).date;
  const nextDate = currentTime < getVoteCloseTime(createTrainDay(today, settings)) ? today : addDays(today, 1);
  const roster = sortBy(await records.listBy(members, 'status', 'active'), 'name');
  const getId = (name: string): string => getMemberByName(roster, name).id;

  const firstDate = pastWeeks[0] ?? currentWeek;
  const veterans = roster.filter(({ name, heroPower }) => heroPower !== null && name !== NEXT_CONDUCTOR_NAME);
  const rotation = sortBy(veterans, () => random.getFraction());
  for (let dayIndex = 0; dayIndex < getDaysBetween(firstDate, nextDate); dayIndex++) {
    const date = addDays(firstDate, dayIndex);
    const isPreviousTurn = getDaysBetween(date, nextDate) === NEXT_CONDUCTOR_WAIT_DAY_COUNT;
    const conductorId = isPreviousTurn ? getId(NEXT_CONDUCTOR_NAME) : rotation[dayIndex % rotation.length]?.id;
    const vipId = rotation[(dayIndex + random.getInteger(1, rotation.length - 1)) % rotation.length]?.id;
    records.put(trainDays, {
      ...createTrainDay(date, settings),
      conductorId: conductorId ?? null,
      assignedVipId: vipId ?? null,
    });
  }

  records.put(trainDays, { ...createTrainDay(nextDate, settings), conductorId: getId(NEXT_CONDUCTOR_NAME) });
  await seedVotes(demo, nextDate, roster);
  records.put(trainDays, {
    ...createTrainDay(addDays(nextDate, 2), settings),
    conductorId: getId(DEMO_LOGINS.leader.memberName),
    assignedVipId: getId('Tove'),
  });
  records.put(trainDays, {
    ...createTrainDay(addDays(nextDate, 3), settings),
    conductorId: getId(DEMO_LOGINS.member.memberName),
  });
}

/** The logins have not voted, so that they can. */
async function seedVotes({ records }: DemoContext, date: CalendarDate, roster: readonly Member[]): Promise<void> {
  const loginNames: string[] = Object.values(DEMO_LOGINS).map((login) => login.memberName);
  const voters = roster.filter(({ name }) => !loginNames.includes(name));
  for (const [name, voteCount] of Object.entries(VOTE_COUNTS_BY_NAME)) {
    const candidateId = getMemberByName(roster, name).id;
    for (const voter of voters.splice(0, voteCount)) {
      await putVote(records, await readTrainDay(records, date), { memberId: voter.id, candidateId });
    }
  }
}
