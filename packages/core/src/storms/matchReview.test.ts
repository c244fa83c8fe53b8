import { beforeEach, describe, expect, test } from 'vitest';
import { endMembership } from '../members/membership.ts';
import type { Member } from '../members/tables.ts';
import { scores } from '../scores/tables.ts';
import { ReviewAlliance } from '../testing/ReviewAlliance.ts';
import { getContradictingResult, listMatchMvps, listMatchParticipants, proposeAttendance } from './matchReview.ts';
import { closeMatch, reopenMatch } from './resultCommands.ts';
import { setWithdrawal } from './rosterCommands.ts';
import { setAvailability } from './signupCommands.ts';
import type { StormMatch } from './tables.ts';

const AFTER_MATCH_TIME = '2027-01-15T21:00:00.000Z';

let alliance: ReviewAlliance;
let ada: Member;
let bo: Member;

beforeEach(() => {
  alliance = new ReviewAlliance();
  ada = alliance.addMember({ name: 'Ada' });
  bo = alliance.addMember({ name: 'Bo' });
});

function closeAsWin({ id }: StormMatch): Promise<void> {
  return alliance.execute(closeMatch, {
    matchId: id,
    result: 'win',
    opponent: 'Kraken',
    ownScore: 2,
    opponentScore: 1,
  });
}

describe('result commands', () => {
  test('refuse a result until 60 minutes after the start', async () => {
    const match = await alliance.addRosteredMatch(0, [ada]);
    alliance.currentTime = '2027-01-15T20:59:59.999Z';

    await expect(closeAsWin(match)).rejects.toMatchObject({ code: 'matchNotInReview' });
  });

  test('close a match that started without a roster', async () => {
    const match = await alliance.addMatch();
    alliance.currentTime = AFTER_MATCH_TIME;

    await closeAsWin(match);

    expect(alliance.getMatch(match.id)).toMatchObject({ isClosed: true, result: 'win' });
  });

  test('refuse scores for a closed match', async () => {
    const match = await alliance.addRosteredMatch(-1, [ada]);
    await closeAsWin(match);

    await expect(alliance.setScore(match, ada, 5)).rejects.toMatchObject({ code: 'matchClosed' });
  });

  test('keep the outcome and the scores when a match is reopened', async () => {
    const match = await alliance.addRosteredMatch(-1, [ada]);
    await alliance.setScore(match, ada, 5);
    await closeAsWin(match);

    await alliance.execute(reopenMatch, { matchId: match.id });

    expect(alliance.getMatch(match.id)).toMatchObject({ isClosed: false, result: 'win', opponent: 'Kraken' });
    expect(alliance.view.list(scores)).toMatchObject([{ value: 5 }]);
  });

  test('refuse a Canyon category for Desert Storm', async () => {
    const match = await alliance.addRosteredMatch(-1, [ada]);

    await expect(alliance.setScore(match, ada, 5, 'battle')).rejects.toMatchObject({ code: 'invalidInput' });
  });

  test('never compute Canyon’s total from the other boards', async () => {
    const match = await alliance.addRosteredMatch(-1, [ada], { type: 'canyon' });

    for (const category of ['battle', 'assist', 'strategy'] as const) await alliance.setScore(match, ada, 5, category);

    expect(alliance.view.get(scores, { eventId: match.id, memberId: ada.id, category: 'total' })).toBeUndefined();
  });
});

describe('listMatchParticipants', () => {
  test('includes a scorer who was not on the roster and has since left', async () => {
    const match = await alliance.addRosteredMatch(-1, [ada]);
    await alliance.write((context) => endMembership(context, bo));
    await alliance.setScore(match, bo, 5);

    expect(listMatchParticipants(alliance.view, match)).toMatchObject([
      { member: { name: 'Ada' }, role: 'starter', status: null, hasScore: false },
      { member: { name: 'Bo', status: 'left' }, role: null, status: 'played', hasScore: true },
    ]);
  });

  test('lists the available members when no roster was confirmed', async () => {
    const match = await alliance.addMatch();
    await alliance.execute(setAvailability, { matchId: match.id, memberId: ada.id, available: true });
    await alliance.execute(setAvailability, { matchId: match.id, memberId: bo.id, available: false });

    expect(listMatchParticipants(alliance.view, match)).toMatchObject([{ member: { name: 'Ada' }, role: null }]);
  });
});

describe('proposeAttendance', () => {
  test('proposes a no-show for a starter without points once others have scores', async () => {
    const match = await alliance.addRosteredMatch(-1, [ada, bo]);
    await alliance.setScore(match, ada, 5);

    expect(proposeAttendance(alliance.view, match)).toEqual([{ memberId: bo.id, status: 'noShow' }]);
  });

  test('proposes that starters played when the match has no scores, and nothing for a substitute', async () => {
    const match = await alliance.addRosteredMatch(-1, [ada]);
    await alliance.setRole(match, bo, 'sub');

    expect(proposeAttendance(alliance.view, match)).toEqual([{ memberId: ada.id, status: 'played' }]);
  });

  test('excuses a starter who had time off', async () => {
    const match = await alliance.addRosteredMatch(-1, [ada]);
    await alliance.addTimeOff(ada, '2027-01-08', '2027-01-09');

    expect(proposeAttendance(alliance.view, match)).toEqual([{ memberId: ada.id, status: 'excused' }]);
  });

  test('excuses a starter who withdrew', async () => {
    const match = await alliance.addRosteredMatch(0, [ada]);
    await alliance.execute(setWithdrawal, { matchId: match.id, memberId: ada.id, hasWithdrawn: true });

    expect(proposeAttendance(alliance.view, match)).toEqual([{ memberId: ada.id, status: 'excused' }]);
  });
});

describe('listMatchMvps', () => {
  test('names the leader of each board on which somebody has points', async () => {
    const match = await alliance.addRosteredMatch(-1, [ada, bo], { type: 'canyon' });
    await alliance.setScore(match, ada, 300);
    await alliance.setScore(match, bo, 100);
    await alliance.setScore(match, bo, 40, 'assist');
    await alliance.setScore(match, bo, 0, 'battle');

    expect(listMatchMvps(alliance.view, match)).toEqual([
      { category: 'total', members: [ada], value: 300, share: 0.75 },
      { category: 'assist', members: [bo], value: 40, share: 1 },
    ]);
  });

  test('names every tied leader', async () => {
    const match = await alliance.addRosteredMatch(-1, [ada, bo]);
    await alliance.setScore(match, bo, 100);
    await alliance.setScore(match, ada, 100);

    expect(listMatchMvps(alliance.view, match)).toMatchObject([{ members: [ada, bo] }]);
  });
});

test.each([
  ['win', '1K', '2K', 'loss'],
  ['loss', '2K', '1K', 'win'],
  ['win', '2K', '1K', null],
  ['win', '2K', '2K', null],
  ['win', '', '2K', null],
  ['', '1K', '2K', null],
])('getContradictingResult of %j with %j against %j is %s', (result, ownScore, opponentScore, expectedResult) => {
  expect(getContradictingResult({ result, opponent: '', ownScore, opponentScore })).toBe(expectedResult);
});
