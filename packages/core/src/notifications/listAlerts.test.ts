import * as fc from 'fast-check';
import range from 'lodash/range.js';
import { describe, expect, test } from 'vitest';
import { endShield, logShield, setShieldReminder } from '../shields/shieldCommands.ts';
import { shields } from '../shields/tables.ts';
import { confirmRoster, setRosterRoles, setWithdrawal } from '../storms/rosterCommands.ts';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { TIME_PROPERTY_OPTIONS, timestampArbitrary } from '../testing/timeArbitraries.ts';
import { addDays } from '../time/calendar.ts';
import { phaseAlerts } from '../timers/tables.ts';
import { setPhaseAlert, setPhaseAlertLead, setThemeAlert } from '../timers/timerCommands.ts';
import { setTrainConductor } from '../train/trainCommands.ts';
import type { NotificationCategory } from './categories.ts';
import { listAlerts } from './listAlerts.ts';
import { setNotificationCategory } from './notificationCommands.ts';

function listAlertTimes({ view, leader, currentTime }: TestAlliance, category: NotificationCategory): string[] {
  return listAlerts(view, leader.id, currentTime)
    .filter((alert) => alert.category === category)
    .map((alert) => alert.firesAt);
}

function startShield(alliance: TestAlliance, durationHours: number): Promise<void> {
  return alliance.execute(logShield, { memberId: alliance.leader.id, startsAt: alliance.currentTime, durationHours });
}

describe('shield reminder', () => {
  test('fires 7 hours after the start of an 8-hour shield', async () => {
    const alliance = new TestAlliance();

    await startShield(alliance, 8);

    expect(listAlertTimes(alliance, 'shield')).toEqual(['2027-01-11T17:00:00.000Z']);
  });

  test('fires at start + duration − lead in elapsed time, on any date', async () => {
    const hoursArbitrary = fc.integer({ min: 5, max: 72 });
    const leadArbitrary = fc.integer({ min: 1, max: 240 });
    await fc.assert(
      fc.property(timestampArbitrary, hoursArbitrary, leadArbitrary, async (startsAt, hours, reminderMinutes) => {
        const alliance = new TestAlliance();
        alliance.currentTime = startsAt;
        await startShield(alliance, hours);
        await alliance.execute(setShieldReminder, { reminderMinutes });

        const expectedTime = Date.parse(startsAt) + hours * 3_600_000 - reminderMinutes * 60_000;
        expect(listAlertTimes(alliance, 'shield').map(Date.parse)).toEqual([expectedTime]);
      }),
      TIME_PROPERTY_OPTIONS,
    );
  });

  test('is removed when the shield is ended', async () => {
    const alliance = new TestAlliance();
    await startShield(alliance, 8);

    await alliance.execute(endShield, { memberId: alliance.leader.id, endedAt: alliance.currentTime });

    expect(listAlertTimes(alliance, 'shield')).toEqual([]);
  });

  test('is removed when its category is muted', async () => {
    const alliance = new TestAlliance();
    await startShield(alliance, 8);

    await alliance.execute(setNotificationCategory, { category: 'shield', isEnabled: false });

    expect(listAlertTimes(alliance, 'shield')).toEqual([]);
  });
});

describe('buster day alert', () => {
  test('fires an hour before each Saturday that starts unshielded', () => {
    expect(listAlertTimes(new TestAlliance(), 'busterDay')).toEqual([
      '2027-01-16T01:00:00.000Z',
      '2027-01-23T01:00:00.000Z',
    ]);
  });

  test('is left out when a shield covers the start', async () => {
    const alliance = new TestAlliance();
    alliance.currentTime = '2027-01-15T20:00:00.000Z';

    await startShield(alliance, 8);

    expect(listAlertTimes(alliance, 'busterDay')).toEqual(['2027-01-23T01:00:00.000Z']);
  });
});

describe('Arms Race alerts', () => {
  test('keep a phase at the same UTC time across a clock change in the alliance’s zone', async () => {
    const alliance = new TestAlliance();
    alliance.currentTime = '2027-03-25T10:00:00.000Z';

    await alliance.execute(setPhaseAlert, { phaseIndex: 4, isEnabled: true });

    expect(listAlertTimes(alliance, 'armsRace')).toEqual(range(25, 32).map((day) => `2027-03-${day}T18:00:00.000Z`));
  });

  test('follow a theme through the week', async () => {
    const alliance = new TestAlliance();

    await alliance.execute(setThemeAlert, { theme: 'drone', isEnabled: true });

    expect(listAlertTimes(alliance, 'armsRace').slice(0, 3)).toEqual([
      '2027-01-11T18:00:00.000Z',
      '2027-01-12T14:00:00.000Z',
      '2027-01-13T02:00:00.000Z',
    ]);
  });

  test('fire once for a phase that is also chosen by theme', async () => {
    const alliance = new TestAlliance();
    await alliance.execute(setThemeAlert, { theme: 'drone', isEnabled: true });

    await alliance.execute(setPhaseAlert, { phaseIndex: 4, isEnabled: true });

    expect(listAlertTimes(alliance, 'armsRace').filter((time) => time.startsWith('2027-01-11'))).toHaveLength(1);
  });

  test('cover all seven weekdays at any time and lead', async () => {
    await fc.assert(
      fc.property(timestampArbitrary, fc.integer({ min: 0, max: 60 }), async (currentTime, leadMinutes) => {
        const alliance = new TestAlliance();
        alliance.currentTime = currentTime;
        await alliance.execute(setPhaseAlert, { phaseIndex: 0, isEnabled: true });
        await alliance.execute(setPhaseAlertLead, { leadMinutes });

        expect(listAlertTimes(alliance, 'armsRace')).toHaveLength(7);
      }),
      TIME_PROPERTY_OPTIONS,
    );
  });
});

describe('duty reminders', () => {
  async function addStarterSlot(alliance: TestAlliance): Promise<string> {
    const { id: matchId } = await alliance.addMatch();
    await alliance.execute(setRosterRoles, { matchId, moves: [{ memberId: alliance.leader.id, role: 'starter' }] });
    return matchId;
  }

  test('fire 15 minutes before a match with a confirmed roster', async () => {
    const alliance = new TestAlliance();

    await alliance.execute(confirmRoster, { matchId: await addStarterSlot(alliance) });

    expect(listAlertTimes(alliance, 'matchReminder')).toEqual(['2027-01-15T19:45:00.000Z']);
  });

  test('ignore an unconfirmed roster', async () => {
    const alliance = new TestAlliance();

    await addStarterSlot(alliance);

    expect(listAlertTimes(alliance, 'matchReminder')).toEqual([]);
  });

  test('ignore a match from which the member has withdrawn', async () => {
    const alliance = new TestAlliance();
    const matchId = await addStarterSlot(alliance);
    await alliance.execute(confirmRoster, { matchId });

    await alliance.execute(setWithdrawal, { matchId, memberId: alliance.leader.id, hasWithdrawn: true });

    expect(listAlertTimes(alliance, 'matchReminder')).toEqual([]);
  });

  test('follow the train’s time zone across a clock change', async () => {
    const alliance = new TestAlliance();
    alliance.currentTime = '2027-10-29T10:00:00.000Z';

    for (const date of ['2027-10-30', '2027-10-31']) {
      await alliance.execute(setTrainConductor, { date, memberId: alliance.leader.id });
    }

    expect(listAlertTimes(alliance, 'trainReminder')).toEqual(['2027-10-30T17:45:00.000Z', '2027-10-31T18:45:00.000Z']);
  });
});

test('keeps the shield reminder and the earliest others within the limit of 64', async () => {
  const alliance = new TestAlliance();
  const memberId = alliance.leader.id;
  alliance.put(phaseAlerts, { memberId, phaseIndexes: range(6), themes: [], leadMinutes: 0 });
  for (const dayOffset of range(28)) {
    await alliance.execute(setTrainConductor, { date: addDays('2027-01-11', dayOffset), memberId });
  }
  // Longer than a command accepts, so that its reminder is the latest of all 71 alerts.
  alliance.put(shields, { memberId, startsAt: alliance.currentTime, durationHours: 40 * 24, endedAt: null });

  const alerts = listAlerts(alliance.view, memberId, alliance.currentTime);

  expect(alerts).toHaveLength(64);
  expect(alerts.slice(-2)).toMatchObject([
    { category: 'trainReminder', firesAt: '2027-01-31T18:45:00.000Z' },
    { category: 'shield' },
  ]);
});
