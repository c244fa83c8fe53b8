import { beforeEach, describe, expect, test } from 'vitest';
import type { Member } from '../members/tables.ts';
import { cancelMatch } from '../storms/matchCommands.ts';
import { closeMatch } from '../storms/resultCommands.ts';
import { signups, type StormMatch } from '../storms/tables.ts';
import { ReviewAlliance } from '../testing/ReviewAlliance.ts';
import { getAttendanceStatus, getReliability, listStarterAttendance } from './attendanceQueries.ts';
import { getCandidateNote, type CandidateNote } from './candidateNote.ts';
import { attendanceMarks, type AttendanceStatus } from './tables.ts';

let alliance: ReviewAlliance;
let player: Member;

beforeEach(() => {
  alliance = new ReviewAlliance();
  player = alliance.addMember({ name: 'Tove' });
});

/** Makes `player` a starter in one past match for each of `statuses`, oldest first. */
async function addStarts(statuses: readonly (AttendanceStatus | null)[]): Promise<void> {
  for (const [index, status] of statuses.entries()) {
    const match = await alliance.addRosteredMatch(index - statuses.length, [player]);
    await alliance.setStatus(match, player, status);
  }
}

describe('setAttendance', () => {
  const noShowRefusal = { code: 'noShowNeedsStarter', values: { name: 'Tove' } };

  test.each(['sub', null] as const)('refuses a no-show for the role %s', async (role) => {
    const match = await alliance.addRosteredMatch(-1, [alliance.leader]);
    await alliance.setRole(match, player, role);

    await expect(alliance.setStatus(match, player, 'noShow')).rejects.toMatchObject(noShowRefusal);
  });

  test('refuses a no-show for a starter of a roster that was never confirmed', async () => {
    const match = await alliance.addMatch({ startsAt: '2027-01-08T20:00:00.000Z' });
    await alliance.setRole(match, player, 'starter');

    await expect(alliance.setStatus(match, player, 'noShow')).rejects.toMatchObject(noShowRefusal);
  });

  test('refuses a match that has not reached review', async () => {
    const match = await alliance.addRosteredMatch(0, [player]);

    await expect(alliance.setStatus(match, player, 'played')).rejects.toMatchObject({ code: 'matchNotInReview' });
  });

  test('refuses a closed match', async () => {
    const match = await alliance.addRosteredMatch(-1, [player]);
    const outcome = { result: 'win', opponent: '', ownScore: null, opponentScore: null } as const;
    await alliance.execute(closeMatch, { matchId: match.id, ...outcome });

    await expect(alliance.setStatus(match, player, 'played')).rejects.toMatchObject({ code: 'matchClosed' });
  });

  test('loses a no-show mark when the starter moves to the bench', async () => {
    const match = await alliance.addRosteredMatch(-1, [player]);
    await alliance.setStatus(match, player, 'noShow');

    await alliance.setRole(match, player, 'sub');

    expect(getAttendanceStatus(alliance.view, match, player.id)).toBeNull();
  });

  test('loses its marks when the match is cancelled', async () => {
    const match = await alliance.addRosteredMatch(-1, [player]);
    await alliance.setStatus(match, player, 'played');

    await alliance.execute(cancelMatch, { matchId: match.id });

    expect(alliance.view.list(attendanceMarks)).toEqual([]);
  });
});

describe('getAttendanceStatus', () => {
  test.each([
    [1, 'played'],
    [0, null],
    [null, null],
  ])('derives from the score %s the status %s', async (value, expectedStatus) => {
    const match = await alliance.addRosteredMatch(-1, [player]);
    await alliance.setScore(match, player, value);

    expect(getAttendanceStatus(alliance.view, match, player.id)).toBe(expectedStatus);
  });

  test('prefers an officer’s mark to the score', async () => {
    const match = await alliance.addRosteredMatch(-1, [player]);
    await alliance.setScore(match, player, 500);
    await alliance.setStatus(match, player, 'excused');

    expect(getAttendanceStatus(alliance.view, match, player.id)).toBe('excused');
  });
});

describe('getReliability', () => {
  test('leaves out excused and unrecorded starts', async () => {
    await addStarts(['played', 'excused', 'noShow', null, 'played', 'played']);

    expect(getReliability(listStarterAttendance(alliance.view, player.id))).toEqual({
      playedCount: 3,
      expectedCount: 4,
      ratio: 0.75,
    });
  });

  test('has no ratio for a member who has only played as a substitute', async () => {
    const match = await alliance.addRosteredMatch(-1, [alliance.leader]);
    await alliance.setRole(match, player, 'sub');
    await alliance.setStatus(match, player, 'played');

    expect(getReliability(listStarterAttendance(alliance.view, player.id)).ratio).toBeNull();
  });
});

describe('getCandidateNote', () => {
  async function getNote(member: Member = player): Promise<CandidateNote> {
    return getCandidateNote(alliance.view, await alliance.addMatch(), member);
  }

  async function addUnselectedWeek(weekOffset: number): Promise<StormMatch> {
    const match = await alliance.addRosteredMatch(weekOffset, [alliance.leader]);
    const { id: matchId, startsAt: answeredAt, week } = match;
    alliance.put(signups, { matchId, memberId: player.id, available: true, answeredAt, source: 'member', week });
    return match;
  }

  test('counts only the last eight unexcused starts', async () => {
    await addStarts(['noShow', 'noShow', ...Array<AttendanceStatus>(7).fill('played'), 'excused']);

    expect(await getNote()).toEqual({ type: 'played', playedCount: 7, expectedCount: 8 });
  });

  test('reports consecutive no-shows across an excused match', async () => {
    await addStarts(['played', 'noShow', 'excused', 'noShow']);

    expect(await getNote()).toEqual({ type: 'missed', streakLength: 2 });
  });

  test('puts time off before attendance', async () => {
    await addStarts(['noShow', 'noShow']);
    await alliance.addTimeOff(player, '2027-01-15', '2027-01-15');

    expect(await getNote()).toMatchObject({ type: 'timeOff', period: { startDate: '2027-01-15' } });
  });

  test('reports an available member who was left out in consecutive weeks', async () => {
    await addUnselectedWeek(-2);
    await addUnselectedWeek(-1);

    expect(await getNote()).toEqual({ type: 'leftOut', streakLength: 2 });
  });

  test('does not count a week on the other team as left out', async () => {
    await addUnselectedWeek(-2);
    await addUnselectedWeek(-1);
    await alliance.addRosteredMatch(-1, [player], { team: 'B' });

    expect((await getNote()).type).not.toBe('leftOut');
  });

  test.each([
    ['2027-01-11T10:00:00.000Z', 'joined'],
    ['2026-12-01T10:00:00.000Z', 'noHistory'],
  ])('describes a member without starts who joined at %s as %s', async (joinedAt, expectedType) => {
    const member = alliance.addMember({ tenures: [{ joinedAt, leftAt: null }] });

    expect(await getNote(member)).toEqual({ type: expectedType });
  });
});

test.each([
  { value: 1_900_000, expectedStatus: 'played' },
  { value: 0, expectedStatus: 'noShow' },
])('a no-show who then gets a score of $value is $expectedStatus', async ({ value, expectedStatus }) => {
  const match = await alliance.addRosteredMatch(-1, [player]);
  await alliance.setStatus(match, player, 'noShow');

  await alliance.setScore(match, player, value);

  expect(getAttendanceStatus(alliance.view, match, player.id)).toBe(expectedStatus);
});
