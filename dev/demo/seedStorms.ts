import { randomUUID } from 'node:crypto';
import { STORM_TYPES, TEAMS, type StormType, type Team } from '@alliance/core/game/storms';
import { members, type Member } from '@alliance/core/members/tables';
import { scores } from '@alliance/core/scores/tables';
import { proposeRoster } from '@alliance/core/storms/autoAssign';
import { getMatchState } from '@alliance/core/storms/matchState';
import { SCORE_CATEGORIES_BY_STORM } from '@alliance/core/storms/results';
import { getDefaultSignupDeadline, getStormDay } from '@alliance/core/storms/schedule';
import { rosterSlots, signups, stormMatches, type StormMatch } from '@alliance/core/storms/tables';
import { addWeeks, type CalendarDate } from '@alliance/core/time/calendar';
import { DEFAULT_RESET_TIME, getGameTimestamp } from '@alliance/core/time/gameTime';
import { addMinutes } from '@alliance/core/time/timestamp';
import sortBy from 'lodash/sortBy.js';
import type { DemoContext } from './demoContext.ts';
import { DEMO_LOGINS } from './logins.ts';

const START_TIMES = { desert: { A: '18:00', B: '23:00' }, canyon: { A: '12:00', B: '23:00' } };
/** How far each of the next four matches is prepared, so that the demo shows every state. */
const UPCOMING_PREPARATIONS = { desert: { A: 'rostered', B: 'signup' }, canyon: { A: 'signup', B: 'draft' } } as const;
const OPPONENTS = ['[ASH] Ash Legion', '[KRKN] Kraken', '[SOL] Solar Guard', '[VIP3] Vipers', '[OAK] Oakheart'];
const LOGIN_NAMES: string[] = [
  DEMO_LOGINS.leader.memberName,
  DEMO_LOGINS.officer.memberName,
  DEMO_LOGINS.member.memberName,
];
const BRIEFING =
  'Be online 10 minutes early with healed troops. Take both refineries first and hold the hospitals. The four strongest move to the Silo at 10:00.';

export async function seedStorms(demo: DemoContext): Promise<void> {
  const { records, currentTime, currentWeek, pastWeeks } = demo;
  const allMembers = sortBy(await records.list(members), 'name');
  for (const type of STORM_TYPES) {
    const hasStarted = createMatch(demo, type, 'A', currentWeek).startsAt <= currentTime;
    const upcomingWeek = hasStarted ? addWeeks(currentWeek, 1) : currentWeek;
    const weeks = [...new Set([...pastWeeks, currentWeek, upcomingWeek])];
    for (const week of weeks) {
      const rosteredIds = new Set<string>();
      for (const team of TEAMS) {
        const preparation = week === upcomingWeek ? UPCOMING_PREPARATIONS[type][team] : 'rostered';
        const match = { ...createMatch(demo, type, team, week), preparation };
        const eligibleMembers = allMembers.filter(
          ({ id, tenures }) => !rosteredIds.has(id) && tenures.some(({ joinedAt }) => joinedAt < match.startsAt),
        );
        const roster = seedRoster(demo, match, eligibleMembers);
        for (const { id } of [...roster.starters, ...roster.substitutes]) rosteredIds.add(id);
        // The latest Canyon match of team B waits for its result.
        const isUnrecorded = type === 'canyon' && team === 'B' && week === weeks.at(-2);
        const isPlayed = getMatchState(match, currentTime) === 'review';
        records.put(stormMatches, isPlayed && !isUnrecorded ? seedResult(demo, match, roster) : match);
      }
    }
  }
}

function createMatch({ currentTime }: DemoContext, type: StormType, team: Team, week: CalendarDate): StormMatch {
  const startsAt = getGameTimestamp(getStormDay(type, week), START_TIMES[type][team], DEFAULT_RESET_TIME);
  return {
    id: randomUUID(),
    type,
    team,
    startsAt,
    week,
    signupClosesAt: getDefaultSignupDeadline(startsAt, DEFAULT_RESET_TIME, currentTime),
    preparation: 'draft',
    isClosed: false,
    assignmentBasis: 'hero',
    briefing: type === 'desert' && team === 'A' ? BRIEFING : '',
    result: null,
    opponent: '',
    ownScore: null,
    opponentScore: null,
    autoCreated: false,
  };
}

interface Roster {
  readonly starters: Member[];
  readonly substitutes: Member[];
}

/** The demo logins play for team A, and have not answered the matches that are open for sign-ups. */
function seedRoster(
  { records, random, currentTime }: DemoContext,
  match: StormMatch,
  eligibleMembers: readonly Member[],
): Roster {
  const { id: matchId, week, preparation } = match;
  const availableShare = { A: preparation === 'signup' ? 0.15 : 0.27, B: 0.38 }[match.team];
  const candidates = [];
  for (const member of preparation === 'draft' ? [] : eligibleMembers) {
    const hasLogin = LOGIN_NAMES.includes(member.name);
    if (hasLogin && preparation === 'signup') continue;
    const available = hasLogin || member.heroPower === null || random.getBoolean(availableShare);
    if (!available && random.getBoolean(0.7)) continue;
    const answeredAt = addMinutes(
      currentTime < match.startsAt ? currentTime : match.startsAt,
      -random.getInteger(60, 2000),
    );
    records.put(signups, {
      matchId,
      memberId: member.id,
      available,
      answeredAt,
      source: hasLogin ? 'member' : 'officer',
      week,
    });
    if (available) candidates.push({ member, signedUpAt: answeredAt });
  }
  const proposal = proposeRoster(preparation === 'rostered' ? candidates : [], 'hero');
  const starters = proposal.starters.map(({ member }) => member);
  const substitutes = proposal.substitutes.map(({ member }) => member);
  for (const member of [...starters, ...substitutes]) {
    records.put(rosterSlots, {
      matchId,
      memberId: member.id,
      role: starters.includes(member) ? 'starter' : 'sub',
      hasWithdrawn: false,
      week,
    });
  }
  return { starters, substitutes };
}

/** Writes the scores and returns `match` as closed. */
function seedResult(
  { records, random }: DemoContext,
  match: StormMatch,
  { starters, substitutes }: Roster,
): StormMatch {
  const players = [
    ...starters.filter(() => random.getBoolean(0.92)),
    ...substitutes.filter(() => random.getBoolean(0.3)),
  ];
  for (const { id, heroPower } of players) {
    for (const category of SCORE_CATEGORIES_BY_STORM[match.type]) {
      const powerShare = (match.type === 'desert' ? 0.01 : 0.07) * (category === 'total' ? 1 : 0.3);
      const value = Math.round((heroPower ?? 6e7) * powerShare * (0.5 + random.getFraction()));
      records.put(scores, { eventId: match.id, memberId: id, category, value, source: 'manual', week: match.week });
    }
  }
  const ownScore = random.getInteger(210_000, 320_000);
  const opponentScore = random.getInteger(180_000, 300_000);
  const opponent = OPPONENTS[random.getInteger(0, OPPONENTS.length - 1)] ?? '';
  return {
    ...match,
    isClosed: true,
    result: ownScore > opponentScore ? 'win' : 'loss',
    ownScore,
    opponentScore,
    opponent,
  };
}
