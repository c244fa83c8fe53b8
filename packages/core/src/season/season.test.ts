import { beforeEach, describe, expect, test } from 'vitest';
import { TestAlliance } from '../testing/TestAlliance.ts';
import {
  addObjective,
  deleteObjective,
  moveObjectiveToTop,
  renameObjective,
  setObjectiveDone,
} from './objectiveCommands.ts';
import { listObjectives, MAX_OBJECTIVE_COUNT } from './objectives.ts';
import {
  COPPER_ROUNDS,
  findNextCopperRound,
  getCopperRoundStart,
  getDefaultSeason,
  getSeasonProgress,
} from './seasonCalendar.ts';
import { createTerritoryTarget, setReadinessCheck, setSeasonStart, updateTerritoryTarget } from './seasonCommands.ts';
import { seasonStarts, territoryTargets } from './tables.ts';
import { MAX_TARGET_COUNT } from './territory.ts';

const START_DATE = '2027-01-04';
let alliance: TestAlliance;

beforeEach(() => {
  alliance = new TestAlliance();
});

describe('calendar', () => {
  test.each([
    ['2027-01-03', { phase: 'upcoming', remainingDayCount: 1 }],
    ['2027-01-04', { phase: 'running', weekNumber: 1, dayNumber: 1 }],
    ['2027-01-10', { phase: 'running', weekNumber: 1, dayNumber: 7 }],
    ['2027-01-11', { phase: 'running', weekNumber: 2, dayNumber: 8 }],
    ['2027-02-28', { phase: 'running', weekNumber: 8, dayNumber: 56 }],
    ['2027-03-01', { phase: 'ended' }],
  ])('the progress on %s is %j', (gameDay, expectedProgress) => {
    expect(getSeasonProgress(START_DATE, gameDay)).toEqual(expectedProgress);
  });

  test('stores the Monday of the chosen week as the start', async () => {
    await alliance.execute(setSeasonStart, { season: 4, startDate: '2027-01-07' });

    expect(alliance.view.get(seasonStarts, { season: 4 })?.startDate).toBe('2027-01-04');
  });

  test('defaults to the next season once the earlier one has ended', () => {
    alliance.put(seasonStarts, { season: 1, startDate: '2026-03-02' });
    alliance.put(seasonStarts, { season: 4, startDate: '2027-02-01' });

    expect(getDefaultSeason(alliance.view, '2027-01-11')).toBe(4);
  });

  test('puts the Copper rounds on Wednesday and Saturday of weeks 4 to 7 at 12:30 server time', () => {
    const expectedDates = ['01-27', '01-30', '02-03', '02-06', '02-10', '02-13', '02-17', '02-20'];

    expect(COPPER_ROUNDS.map((round) => getCopperRoundStart(round, START_DATE, '02:00'))).toEqual(
      expectedDates.map((date) => `2027-${date}T14:30:00.000Z`),
    );
  });

  test.each([
    ['2027-01-27T14:29:00.000Z', 1],
    ['2027-01-27T14:30:00.000Z', 2],
    ['2027-02-20T14:30:00.000Z', undefined],
  ])('the next Copper round at %s is %s', (currentTime, expectedNumber) => {
    expect(findNextCopperRound(START_DATE, '02:00', currentTime)?.roundNumber).toBe(expectedNumber);
  });
});

describe('territory targets', () => {
  const details = { name: 'North gate', kind: 'city', level: 3, notes: '' } as const;

  async function addTarget(): Promise<string> {
    const targetId = alliance.createId();
    await alliance.execute(createTerritoryTarget, { targetId, details });
    return targetId;
  }

  test('changes one check and leaves the others', async () => {
    const targetId = await addTarget();
    await alliance.execute(setReadinessCheck, { targetId, check: 'adjacency', isDone: true });
    await alliance.execute(setReadinessCheck, { targetId, check: 'garrison', isDone: true });

    await alliance.execute(setReadinessCheck, { targetId, check: 'adjacency', isDone: false });

    expect(alliance.view.get(territoryTargets, { id: targetId })?.completedChecks).toEqual(['garrison']);
  });

  test('keeps the checks when the details are edited', async () => {
    const targetId = await addTarget();
    await alliance.execute(setReadinessCheck, { targetId, check: 'troops', isDone: true });

    await alliance.execute(updateTerritoryTarget, { targetId, details: { ...details, level: 4 } });

    expect(alliance.view.get(territoryTargets, { id: targetId })).toMatchObject({
      level: 4,
      completedChecks: ['troops'],
    });
  });

  test('refuses a target beyond the limit', async () => {
    for (let index = 0; index < MAX_TARGET_COUNT; index += 1) await addTarget();

    await expect(addTarget()).rejects.toMatchObject({ code: 'tooManyTargets' });
  });
});

describe('objectives', () => {
  async function appendObjective(title: string): Promise<string> {
    const objectiveId = alliance.createId();
    await alliance.execute(addObjective, { objectiveId, season: 4, title });
    return objectiveId;
  }

  test('moves an objective to the top and keeps the order of the others', async () => {
    await appendObjective('First');
    await appendObjective('Second');

    await alliance.execute(moveObjectiveToTop, { objectiveId: await appendObjective('Third') });

    expect(listObjectives(alliance.view, 4).map(({ title }) => title)).toEqual(['Third', 'First', 'Second']);
  });

  test('keeps an objective done when it is renamed', async () => {
    const objectiveId = await appendObjective('Declare');
    await alliance.execute(setObjectiveDone, { objectiveId, isDone: true });

    await alliance.execute(renameObjective, { objectiveId, title: 'Declare on [ASH]' });

    expect(listObjectives(alliance.view, 4)).toMatchObject([{ title: 'Declare on [ASH]', isDone: true }]);
  });

  test('refuses to complete a deleted objective', async () => {
    const objectiveId = await appendObjective('Declare');
    await alliance.execute(deleteObjective, { objectiveId });

    await expect(alliance.execute(setObjectiveDone, { objectiveId, isDone: true })).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test('refuses an objective beyond the limit', async () => {
    for (let index = 0; index < MAX_OBJECTIVE_COUNT; index += 1) await appendObjective(`Objective ${index}`);

    await expect(appendObjective('Extra')).rejects.toMatchObject({ code: 'tooManyObjectives' });
  });
});
