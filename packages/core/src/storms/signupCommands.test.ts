import { beforeEach, describe, expect, test } from 'vitest';
import type { Member } from '../members/tables.ts';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { rescheduleMatch } from './matchCommands.ts';
import { setRosterRoles } from './rosterCommands.ts';
import { copyPreviousSignups, setAvailability, setStandingAvailability } from './signupCommands.ts';
import { getSignupGroups } from './signupQueries.ts';
import { rosterSlots, signups, type Signup } from './tables.ts';

const DEADLINE = '2027-01-14T02:00:00.000Z';

let alliance: TestAlliance;
let pim: Member;

beforeEach(() => {
  alliance = new TestAlliance();
  pim = alliance.addMember({ name: 'Pim' });
});

function getSignup(matchId: string): Signup | undefined {
  return alliance.view.get(signups, { matchId, memberId: pim.id });
}

function setUsualAnswer(available: boolean | null): Promise<void> {
  return alliance.execute(
    setStandingAvailability,
    { memberId: pim.id, stormType: 'desert', startTime: '18:00', available },
    pim,
  );
}

describe('setAvailability', () => {
  test('refuses a member at the deadline', async () => {
    const { id: matchId } = await alliance.addMatch({ signupClosesAt: DEADLINE });
    alliance.currentTime = DEADLINE;

    await expect(
      alliance.execute(setAvailability, { matchId, memberId: pim.id, available: true }, pim),
    ).rejects.toMatchObject({ code: 'signupsClosed' });
  });

  test('lets an officer enter an answer after the deadline', async () => {
    const { id: matchId } = await alliance.addMatch({ signupClosesAt: DEADLINE });
    alliance.currentTime = DEADLINE;

    await alliance.execute(setAvailability, { matchId, memberId: pim.id, available: true });

    expect(getSignup(matchId)).toMatchObject({ available: true, source: 'officer' });
  });

  test('keeps the time of an answer that is repeated', async () => {
    const { id: matchId } = await alliance.addMatch();
    await alliance.execute(setAvailability, { matchId, memberId: pim.id, available: true }, pim);
    alliance.currentTime = '2027-01-12T10:00:00.000Z';

    await alliance.execute(setAvailability, { matchId, memberId: pim.id, available: true }, pim);

    expect(getSignup(matchId)?.answeredAt).toBe('2027-01-11T10:00:00.000Z');
  });

  test('lists the active members without an answer', async () => {
    const { id: matchId } = await alliance.addMatch();
    alliance.addMember({ status: 'left' });
    await alliance.execute(setAvailability, { matchId, memberId: alliance.leader.id, available: false });

    expect(getSignupGroups(alliance.view, matchId).unanswered).toEqual([pim]);
  });
});

describe('standing availability', () => {
  test('answers a match of that Storm and start time when sign-ups open', async () => {
    await setUsualAnswer(true);

    expect(getSignup((await alliance.addMatch()).id)).toMatchObject({ available: true, source: 'standing' });
  });

  test('does not answer a match at another start time', async () => {
    await setUsualAnswer(true);

    expect(getSignup((await alliance.addMatch({ startsAt: '2027-01-15T11:00:00.000Z' })).id)).toBeUndefined();
  });

  test('answers a match that is already open', async () => {
    const { id: matchId } = await alliance.addMatch();

    await setUsualAnswer(false);

    expect(getSignup(matchId)?.available).toBe(false);
  });

  test('takes a member who becomes unavailable off the draft roster', async () => {
    const { id: matchId } = await alliance.addMatch();
    await setUsualAnswer(true);
    await alliance.execute(setRosterRoles, { matchId, moves: [{ memberId: pim.id, role: 'starter' }] });

    await setUsualAnswer(false);

    expect(alliance.view.list(rosterSlots)).toEqual([]);
  });

  test('leaves an answer for the single match alone', async () => {
    const { id: matchId } = await alliance.addMatch();
    await alliance.execute(setAvailability, { matchId, memberId: pim.id, available: false }, pim);

    await setUsualAnswer(true);

    expect(getSignup(matchId)?.available).toBe(false);
  });

  test('is withdrawn when the match moves to another start time', async () => {
    await setUsualAnswer(true);
    const { id: matchId } = await alliance.addMatch();

    await alliance.execute(rescheduleMatch, {
      matchId,
      team: 'A',
      startsAt: '2027-01-15T11:00:00.000Z',
      signupClosesAt: DEADLINE,
    });

    expect(getSignup(matchId)).toBeUndefined();
  });
});

describe('copyPreviousSignups', () => {
  async function addPreviousAnswer(team: 'A' | 'B', startsAt: string, available: boolean): Promise<void> {
    const { id: matchId } = await alliance.addMatch({ team, startsAt });
    await alliance.execute(setAvailability, { matchId, memberId: pim.id, available });
  }

  test('copies from the match at the same start time, whichever team played it', async () => {
    await addPreviousAnswer('A', '2027-01-08T11:00:00.000Z', false);
    await addPreviousAnswer('B', '2027-01-08T20:00:00.000Z', true);
    const { id: matchId } = await alliance.addMatch();

    await alliance.execute(copyPreviousSignups, { matchId });

    expect(getSignup(matchId)).toMatchObject({ available: true, source: 'copied' });
  });

  test('does not overwrite an answer', async () => {
    await addPreviousAnswer('A', '2027-01-08T20:00:00.000Z', true);
    const { id: matchId } = await alliance.addMatch();
    await alliance.execute(setAvailability, { matchId, memberId: pim.id, available: false }, pim);

    await alliance.execute(copyPreviousSignups, { matchId });

    expect(getSignup(matchId)?.available).toBe(false);
  });

  test('does not mark a member whom an officer has rostered as unavailable', async () => {
    await addPreviousAnswer('A', '2027-01-08T20:00:00.000Z', false);
    const { id: matchId } = await alliance.addMatch();
    await alliance.execute(setRosterRoles, { matchId, moves: [{ memberId: pim.id, role: 'starter' }] });

    await alliance.execute(copyPreviousSignups, { matchId });

    expect(getSignup(matchId)).toBeUndefined();
  });

  test('refuses when last week had no match', async () => {
    const { id: matchId } = await alliance.addMatch();

    await expect(alliance.execute(copyPreviousSignups, { matchId })).rejects.toMatchObject({ code: 'noPreviousMatch' });
  });
});
