import { describe, expect, test } from 'vitest';
import { allianceProfiles } from '../alliance/tables.ts';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { cancelMatch, createMatch, openSignups, rescheduleMatch, setBriefing } from './matchCommands.ts';
import { getMatchState } from './matchState.ts';
import { closeMatch, reopenMatch, setMatchScores } from './resultCommands.ts';
import { confirmRoster, setRosterRoles } from './rosterCommands.ts';
import { getDefaultSignupDeadline, suggestNextMatch } from './schedule.ts';
import { setAvailability } from './signupCommands.ts';
import { rosterSlots, signups, stormMatches } from './tables.ts';

const START = '2027-01-15T20:00:00.000Z';
const NEXT_WEEK_START = '2027-01-22T20:00:00.000Z';
const WIN = { result: 'win', opponent: '', ownScore: null, opponentScore: null } as const;

function getState(alliance: TestAlliance, matchId: string): string {
  return getMatchState(alliance.getMatch(matchId), alliance.currentTime);
}

async function addDraft(alliance: TestAlliance, signupClosesAt = START): Promise<string> {
  const matchId = alliance.createId();
  await alliance.execute(createMatch, {
    matchId,
    type: 'desert',
    team: 'A',
    startsAt: START,
    signupClosesAt,
    opensSignups: false,
  });
  return matchId;
}

describe('match states', () => {
  test('starts as a draft', async () => {
    const alliance = new TestAlliance();

    expect(getState(alliance, await addDraft(alliance))).toBe('draft');
  });

  test('becomes signup when an officer opens sign-ups', async () => {
    const alliance = new TestAlliance();
    const matchId = await addDraft(alliance);

    await alliance.execute(openSignups, { matchId });

    expect(getState(alliance, matchId)).toBe('signup');
  });

  test('becomes rostered when the roster is confirmed', async () => {
    const alliance = new TestAlliance();
    const { id: matchId } = await alliance.addMatch();
    await alliance.execute(setRosterRoles, { matchId, moves: [{ memberId: alliance.leader.id, role: 'starter' }] });

    await alliance.execute(confirmRoster, { matchId });

    expect(getState(alliance, matchId)).toBe('rostered');
  });

  test.each([
    ['2027-01-15T19:59:59.999Z', 'signup'],
    ['2027-01-15T20:00:00.000Z', 'live'],
    ['2027-01-15T20:59:59.999Z', 'live'],
    ['2027-01-15T21:00:00.000Z', 'review'],
  ])('at %s is %s', async (currentTime, expectedState) => {
    const match = await new TestAlliance().addMatch({ startsAt: START });

    expect(getMatchState(match, currentTime)).toBe(expectedState);
  });

  test('closes with a result although no roster was confirmed', async () => {
    const alliance = new TestAlliance();
    const { id: matchId } = await alliance.addMatch({ startsAt: '2027-01-08T20:00:00.000Z' });

    await alliance.execute(closeMatch, { matchId, ...WIN });

    expect(getState(alliance, matchId)).toBe('closed');
  });

  test('returns to review when reopened', async () => {
    const alliance = new TestAlliance();
    const { id: matchId } = await alliance.addMatch({ startsAt: '2027-01-08T20:00:00.000Z' });
    await alliance.execute(closeMatch, { matchId, ...WIN });

    await alliance.execute(reopenMatch, { matchId });

    expect(getState(alliance, matchId)).toBe('review');
  });

  test('refuses a result while live', async () => {
    const alliance = new TestAlliance();
    const { id: matchId } = await alliance.addMatch();
    alliance.currentTime = START;

    await expect(alliance.execute(closeMatch, { matchId, ...WIN })).rejects.toMatchObject({ code: 'matchNotInReview' });
  });
});

describe('scheduling', () => {
  test('refuses a second match of one Storm and team in a game week', async () => {
    const alliance = new TestAlliance();
    await alliance.addMatch();

    await expect(alliance.addMatch({ startsAt: '2027-01-18T01:59:00.000Z' })).rejects.toMatchObject({
      code: 'matchExists',
    });
  });

  test('refuses a deadline after the start', async () => {
    await expect(new TestAlliance().addMatch({ signupClosesAt: NEXT_WEEK_START })).rejects.toMatchObject({
      code: 'deadlineAfterStart',
    });
  });

  test('refuses a Canyon match when Canyon is turned off', async () => {
    const alliance = new TestAlliance();
    await alliance.write(async ({ records }) => {
      records.put(allianceProfiles, { ...(await records.getOrThrow(allianceProfiles, {})), isCanyonEnabled: false });
    });

    await expect(alliance.addMatch({ type: 'canyon' })).rejects.toMatchObject({ code: 'canyonDisabled' });
  });

  test('moves a deadline that has passed to the start when sign-ups open', async () => {
    const alliance = new TestAlliance();
    const matchId = await addDraft(alliance, '2027-01-11T09:00:00.000Z');

    await alliance.execute(openSignups, { matchId });

    expect(alliance.getMatch(matchId).signupClosesAt).toBe(START);
  });

  test('moves the sign-ups to the new week with the match', async () => {
    const alliance = new TestAlliance();
    const { id: matchId } = await alliance.addMatch();
    await alliance.execute(setAvailability, { matchId, memberId: alliance.leader.id, available: true });

    await alliance.execute(rescheduleMatch, {
      matchId,
      team: 'A',
      startsAt: NEXT_WEEK_START,
      signupClosesAt: NEXT_WEEK_START,
    });

    expect(alliance.view.list(signups)).toMatchObject([{ week: '2027-01-18' }]);
  });

  test('refuses to move a match with scores into the future', async () => {
    const alliance = new TestAlliance();
    const { id: matchId } = await alliance.addMatch({ startsAt: '2027-01-08T20:00:00.000Z' });
    await alliance.execute(setMatchScores, {
      matchId,
      entries: [{ memberId: alliance.leader.id, category: 'total', value: 1 }],
    });

    await expect(
      alliance.execute(rescheduleMatch, { matchId, team: 'A', startsAt: START, signupClosesAt: START }),
    ).rejects.toMatchObject({ code: 'matchHasScores' });
  });

  test('deletes the sign-ups and roster with a cancelled match', async () => {
    const alliance = new TestAlliance();
    const { id: matchId } = await alliance.addMatch();
    await alliance.execute(setAvailability, { matchId, memberId: alliance.leader.id, available: true });
    await alliance.execute(setRosterRoles, { matchId, moves: [{ memberId: alliance.leader.id, role: 'starter' }] });

    await alliance.execute(cancelMatch, { matchId });

    const { view } = alliance;
    expect([...view.list(stormMatches), ...view.list(signups), ...view.list(rosterSlots)]).toEqual([]);
  });

  test.each([
    ['2027-01-11T10:00:00.000Z', '2027-01-14T02:00:00.000Z'],
    ['2027-01-14T10:00:00.000Z', START],
  ])('at %s proposes the deadline %s', (currentTime, expectedDeadline) => {
    expect(getDefaultSignupDeadline(START, '02:00', currentTime)).toBe(expectedDeadline);
  });

  test('suggests team B once team A has a match', async () => {
    const alliance = new TestAlliance();
    await alliance.addMatch();

    expect(suggestNextMatch(alliance.view, 'desert', '02:00', alliance.currentTime)).toEqual({
      team: 'B',
      startsAt: START,
    });
  });

  test('suggests next week once the usual start has passed', () => {
    expect(suggestNextMatch(new TestAlliance().view, 'desert', '02:00', START)).toEqual({
      team: 'A',
      startsAt: NEXT_WEEK_START,
    });
  });
});

describe('briefing', () => {
  test('accepts 500 code points that take 1,000 UTF-16 units', async () => {
    const alliance = new TestAlliance();
    const { id: matchId } = await alliance.addMatch();

    await alliance.execute(setBriefing, { matchId, briefing: '🐺'.repeat(500) });

    expect(alliance.getMatch(matchId).briefing).toHaveLength(1000);
  });

  test('refuses 501 characters', async () => {
    const alliance = new TestAlliance();
    const { id: matchId } = await alliance.addMatch();

    await expect(alliance.execute(setBriefing, { matchId, briefing: 'x'.repeat(501) })).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });
});
