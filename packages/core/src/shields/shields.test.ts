import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { removeMember } from '../members/memberCommands.ts';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { addMinutes } from '../time/timestamp.ts';
import { getBusterWarning, listBusterDays } from './busterDays.ts';
import { getCoverage } from './coverage.ts';
import { getShieldStatus, type ShieldStatus } from './shield.ts';
import { endShield, logShield, markBusterDay } from './shieldCommands.ts';
import { createShieldFormSchema } from './shieldForm.ts';
import { busterDayMarks, shields } from './tables.ts';

function startShield(alliance: TestAlliance, durationHours: number, startsAt = alliance.currentTime): Promise<void> {
  return alliance.execute(logShield, { memberId: alliance.leader.id, startsAt, durationHours });
}

function getLeaderStatus({ view, leader, currentTime }: TestAlliance): ShieldStatus | undefined {
  return getShieldStatus(view, leader.id, currentTime);
}

describe('logging', () => {
  test.each([
    ['2027-01-11T14:59:00.000Z', 'covered'],
    ['2027-01-11T15:00:00.000Z', 'expiring'],
    ['2027-01-11T18:00:00.000Z', 'expired'],
  ])('at %s an 8-hour shield from 10:00 is %s', async (currentTime, expectedState) => {
    const alliance = new TestAlliance();
    await startShield(alliance, 8);

    alliance.currentTime = currentTime;

    expect(getLeaderStatus(alliance)?.state).toBe(expectedState);
  });

  test('replaces the running shield without adding its time', async () => {
    const alliance = new TestAlliance();
    await startShield(alliance, 24);

    await startShield(alliance, 8);

    expect(getLeaderStatus(alliance)?.endsAt).toBe('2027-01-11T18:00:00.000Z');
  });

  test('refuses a start in the future', async () => {
    await expect(startShield(new TestAlliance(), 8, '2027-01-11T10:06:00.000Z')).rejects.toMatchObject({
      code: 'futureDate',
    });
  });

  test.each([0, 1.5, 73])('refuses a duration of %d hours', async (durationHours) => {
    await expect(startShield(new TestAlliance(), durationHours)).rejects.toMatchObject({ code: 'invalidInput' });
  });

  test('ends a shield at the given time', async () => {
    const alliance = new TestAlliance();
    await startShield(alliance, 8);
    alliance.currentTime = '2027-01-11T12:00:00.000Z';

    await alliance.execute(endShield, { memberId: alliance.leader.id, endedAt: '2027-01-11T11:00:00.000Z' });

    expect(getLeaderStatus(alliance)).toMatchObject({ state: 'expired', endsAt: '2027-01-11T11:00:00.000Z' });
  });

  test('keeps a shield that started after a queued end', async () => {
    const alliance = new TestAlliance();
    await startShield(alliance, 8);

    await alliance.execute(endShield, { memberId: alliance.leader.id, endedAt: '2027-01-11T09:00:00.000Z' });

    expect(getLeaderStatus(alliance)?.state).toBe('covered');
  });

  test('deletes the shield of a removed member', async () => {
    const alliance = new TestAlliance();
    const memberId = alliance.addMember().id;
    await alliance.execute(logShield, { memberId, startsAt: alliance.currentTime, durationHours: 8 });

    await alliance.execute(removeMember, { memberId });

    expect(alliance.view.list(shields)).toEqual([]);
  });
});

describe('form', () => {
  const schema = createShieldFormSchema({ getCurrentTime: () => '2027-01-11T10:00:00.000Z' });

  test.each([
    ['2027-01-11T10:00:00.000Z', '', 'shieldDuration:72'],
    ['2027-01-11T10:00:00.000Z', 'eight', 'shieldDuration:72'],
    ['2027-01-11T10:00:00.000Z', '99999999999999', 'shieldDuration:72'],
    ['2027-01-11T10:01:00.000Z', '8', 'shieldStartInFuture'],
    ['2027-01-11T02:00:00.000Z', '8', 'shieldEnded'],
  ])('rejects the start %s with the duration "%s" as %s', (startsAt, durationHours, expectedMessage) => {
    expect(v.safeParse(schema, { startsAt, durationHours }).issues?.[0].message).toBe(expectedMessage);
  });
});

describe('buster days', () => {
  test('are Saturdays by default, from reset to reset', () => {
    const { view, leader, currentTime } = new TestAlliance();

    expect(listBusterDays(view, leader.id, currentTime)).toMatchObject([
      { startsAt: '2027-01-16T02:00:00.000Z', endsAt: '2027-01-17T02:00:00.000Z' },
      { gameDay: '2027-01-23' },
    ]);
  });

  test('follow the member’s marks', async () => {
    const alliance = new TestAlliance();

    await alliance.execute(markBusterDay, { gameDay: '2027-01-13', isMarked: true });
    await alliance.execute(markBusterDay, { gameDay: '2027-01-16', isMarked: false });

    const gameDays = listBusterDays(alliance.view, alliance.leader.id, alliance.currentTime).map((day) => day.gameDay);
    expect(gameDays).toEqual(['2027-01-13', '2027-01-23']);
  });

  test('keep no mark of a past day', async () => {
    const alliance = new TestAlliance();
    await alliance.execute(markBusterDay, { gameDay: '2027-01-11', isMarked: true });
    alliance.currentTime = '2027-01-12T02:00:00.000Z';

    await alliance.execute(markBusterDay, { gameDay: '2027-01-13', isMarked: true });

    expect(alliance.view.list(busterDayMarks).map((mark) => mark.gameDay)).toEqual(['2027-01-13']);
  });

  test('cannot be marked more than two weeks ahead', async () => {
    await expect(
      new TestAlliance().execute(markBusterDay, { gameDay: '2027-01-25', isMarked: true }),
    ).rejects.toMatchObject({ code: 'invalidInput' });
  });

  test.each([
    ['2027-01-11T10:00:00.000Z', null, { kind: 'noShield', isUrgent: false }],
    ['2027-01-11T10:00:00.000Z', 8, { kind: 'shieldEndsEarly', isUrgent: false }],
    ['2027-01-15T02:00:00.000Z', null, { kind: 'noShield', isUrgent: true }],
    ['2027-01-16T01:59:00.000Z', 24, { kind: 'shieldEndsEarly', isUrgent: true }],
    ['2027-01-16T02:00:00.000Z', 24, { kind: 'covered', isUrgent: false }],
  ])('at %s with a shield of %s hours warn with %j', async (currentTime, durationHours, expectedWarning) => {
    const alliance = new TestAlliance();
    alliance.currentTime = currentTime;
    if (durationHours !== null) await startShield(alliance, durationHours);

    expect(getBusterWarning(alliance.view, alliance.leader.id, currentTime)).toMatchObject(expectedWarning);
  });
});

describe('coverage', () => {
  function addShieldedMember(alliance: TestAlliance, name: string, remainingMinutes: number): void {
    const startsAt = addMinutes(alliance.currentTime, remainingMinutes - 24 * 60);
    alliance.put(shields, { memberId: alliance.addMember({ name }).id, startsAt, durationHours: 24, endedAt: null });
  }

  test('groups members by state, with the earliest end first', () => {
    const alliance = new TestAlliance();
    addShieldedMember(alliance, 'Orla', 600);
    addShieldedMember(alliance, 'Pim', 90);
    addShieldedMember(alliance, 'Tove', 30);
    addShieldedMember(alliance, 'Ulf', -30);

    expect(getCoverage(alliance.view, alliance.currentTime)).toMatchObject({
      expired: [{ member: { name: 'Ulf' } }],
      expiring: [{ member: { name: 'Tove' } }, { member: { name: 'Pim' } }],
      covered: [{ member: { name: 'Orla' } }],
      noRecord: [{ member: { name: 'Leader' } }],
    });
  });

  test('counts a shield that dropped more than a day ago as no record', () => {
    const alliance = new TestAlliance();
    addShieldedMember(alliance, 'Ulf', -25 * 60);

    expect(getCoverage(alliance.view, alliance.currentTime).noRecord).toHaveLength(2);
  });
});
