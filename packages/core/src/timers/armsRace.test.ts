import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { allianceProfiles } from '../alliance/tables.ts';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { TIME_PROPERTY_OPTIONS, timeOfDayArbitrary, timestampArbitrary } from '../testing/timeArbitraries.ts';
import { getZonedDateTime } from '../time/timeZone.ts';
import { getPhase, getPhaseAlert, listUpcomingPhases } from './armsRace.ts';
import { themeCorrections } from './tables.ts';
import { restoreDefaultThemes, setPhaseAlert, setPhaseTheme, setResetTime } from './timerCommands.ts';
import { getGameDayPeriod, getVsDay } from './vsDay.ts';

describe('phase', () => {
  test('is Monday’s sixth, on Radar Training, at 01:59 UTC on Tuesday', () => {
    const phase = getPhase(new TestAlliance().view, '2027-01-12T01:59:00.000Z');

    expect(phase).toMatchObject({ gameDay: '2027-01-11', phaseIndex: 5, endsAt: '2027-01-12T02:00:00.000Z' });
    expect(getVsDay(phase.gameDay).theme).toBe('radarTraining');
  });

  test('is Tuesday’s first at 02:00 UTC', () => {
    expect(getPhase(new TestAlliance().view, '2027-01-12T02:00:00.000Z')).toMatchObject({
      gameDay: '2027-01-12',
      phaseIndex: 0,
      theme: 'unit',
    });
  });

  test('is floor(hoursSinceReset / 4) mod 6 for any reset time', async () => {
    await fc.assert(
      fc.property(timestampArbitrary, timeOfDayArbitrary, async (timestamp, resetTime) => {
        const alliance = new TestAlliance();
        await alliance.execute(setResetTime, { resetTime });
        const hoursSinceReset = (Date.parse(timestamp) - Date.parse(`2020-01-01T${resetTime}Z`)) / 3_600_000;

        expect(getPhase(alliance.view, timestamp).phaseIndex).toBe(Math.floor(hoursSinceReset / 4) % 6);
      }),
      TIME_PROPERTY_OPTIONS,
    );
  });

  test('is followed by the upcoming phases without a gap', async () => {
    const { view } = new TestAlliance();
    await fc.assert(
      fc.property(timestampArbitrary, (timestamp) => {
        const phases = [getPhase(view, timestamp), ...listUpcomingPhases(view, timestamp, 1)];

        expect(phases.slice(1).map((phase) => phase.startsAt)).toEqual(phases.slice(0, 6).map((phase) => phase.endsAt));
      }),
      TIME_PROPERTY_OPTIONS,
    );
  });

  test('counts for VS only when its theme scores on that game day', () => {
    const phases = listUpcomingPhases(new TestAlliance().view, '2027-01-13T01:00:00.000Z', 1);

    expect(phases.filter((phase) => phase.countsForVs).map((phase) => phase.theme)).toEqual(['tech', 'tech']);
  });
});

test('the reset moves on the alliance’s wall clock when daylight saving time starts', () => {
  const resetTimes = ['2027-03-26', '2027-03-27'].map(
    (gameDay) => getZonedDateTime(getGameDayPeriod(gameDay, '02:00').endsAt, 'Europe/Berlin').time,
  );

  expect(resetTimes).toEqual(['03:00', '04:00']);
});

describe('commands', () => {
  test.each(['24:00', '2:00', '02:00:00'])('refuses the reset time %s', async (resetTime) => {
    const alliance = new TestAlliance();

    await expect(alliance.execute(setResetTime, { resetTime })).rejects.toMatchObject({ code: 'invalidInput' });
    expect(alliance.view.get(allianceProfiles, {})?.resetTime).toBe('02:00');
  });

  test('applies a corrected theme in every week', async () => {
    const alliance = new TestAlliance();

    await alliance.execute(setPhaseTheme, { weekdayIndex: 0, phaseIndex: 0, theme: 'drone' });

    expect(getPhase(alliance.view, '2027-02-01T03:00:00.000Z')).toMatchObject({ theme: 'drone', countsForVs: true });
  });

  test('stores no correction for a cell that is set back to its default', async () => {
    const alliance = new TestAlliance();
    await alliance.execute(setPhaseTheme, { weekdayIndex: 0, phaseIndex: 0, theme: 'drone' });

    await alliance.execute(setPhaseTheme, { weekdayIndex: 0, phaseIndex: 0, theme: 'base' });

    expect(alliance.view.list(themeCorrections)).toEqual([]);
  });

  test('restores the default table', async () => {
    const alliance = new TestAlliance();
    await alliance.execute(setPhaseTheme, { weekdayIndex: 0, phaseIndex: 0, theme: 'drone' });

    await alliance.execute(restoreDefaultThemes, {});

    expect(getPhase(alliance.view, '2027-01-11T03:00:00.000Z').theme).toBe('base');
  });

  test('stores a phase once when its alert is enabled twice', async () => {
    const alliance = new TestAlliance();

    await alliance.execute(setPhaseAlert, { phaseIndex: 2, isEnabled: true });
    await alliance.execute(setPhaseAlert, { phaseIndex: 2, isEnabled: true });

    expect(getPhaseAlert(alliance.view, alliance.leader.id).phaseIndexes).toEqual([2]);
  });
});
