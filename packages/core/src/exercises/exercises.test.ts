import * as v from 'valibot';
import { beforeEach, describe, expect, test } from 'vitest';
import { scores } from '../scores/tables.ts';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { createExercise, deleteExercise, updateExercise } from './exerciseCommands.ts';
import { createExerciseFormSchema } from './exerciseForm.ts';
import { findDamage, findPreviousExercise, getRelativeChange, listMembersWithoutDamage } from './exerciseQueries.ts';
import { isValidTier } from './exerciseWrites.ts';
import { exercises, type Exercise } from './tables.ts';

let alliance: TestAlliance;

beforeEach(() => {
  alliance = new TestAlliance();
});

/** Records a Marshal's Guard of today in which the leader dealt 23.36G. */
async function addExercise(fields: Partial<Omit<Exercise, 'week'>> = {}): Promise<Exercise> {
  const { id = alliance.createId(), kind = 'marshal', date = '2027-01-11', tier = 10, notes = '' } = fields;
  const entries = [{ memberId: alliance.leader.id, category: 'damage' as const, value: 23_360_000_000 }];
  await alliance.execute(createExercise, { exerciseId: id, kind, date, tier, notes, entries });
  return v.parse(exercises.schema, alliance.view.get(exercises, { id }));
}

test.each([
  ['marshal', 12, true],
  ['marshal', 13, false],
  ['marshal', 0, false],
  ['sandworm', 70, true],
  ['sandworm', 7, false],
  ['sandworm', 75, false],
  ['plague', 37, true],
  ['plague', 2.5, false],
] as const)('isValidTier of %s and %d is %s', (kind, tier, isValid) => {
  expect(isValidTier(kind, tier)).toBe(isValid);
});

describe('createExercise', () => {
  test('files the damage under the game week of the date', async () => {
    await addExercise({ date: '2027-01-10' });

    expect(alliance.view.list(scores)).toMatchObject([{ value: 23_360_000_000, week: '2027-01-04' }]);
  });

  test('refuses a tier outside the scale of the kind', async () => {
    await expect(addExercise({ kind: 'sandworm', tier: 12 })).rejects.toMatchObject({ values: { field: 'tier' } });
  });

  test('refuses a UTC date whose game day has not begun', async () => {
    alliance.currentTime = '2027-01-12T01:59:00.000Z';

    await expect(addExercise({ date: '2027-01-12' })).rejects.toMatchObject({ code: 'futureDate' });
  });

  test('refuses a second record of one kind on one day', async () => {
    await addExercise();

    await expect(addExercise()).rejects.toMatchObject({ code: 'exerciseExists' });
  });

  test('refuses the id of a match', async () => {
    const { id } = await alliance.addMatch();

    await expect(addExercise({ id })).rejects.toMatchObject({ code: 'alreadyExists' });
  });

  test('refuses notes of 501 characters', async () => {
    await expect(addExercise({ notes: 'x'.repeat(501) })).rejects.toMatchObject({ values: { field: 'notes' } });
  });
});

describe('updateExercise', () => {
  test('keeps the details and cells that it does not name', async () => {
    const exercise = await addExercise({ notes: 'Start earlier' });

    await alliance.execute(updateExercise, { exerciseId: exercise.id, tier: 11, entries: [] });

    expect(alliance.view.list(exercises)).toEqual([{ ...exercise, tier: 11 }]);
    expect(findDamage(alliance.view, exercise, alliance.leader.id)).toBe(23_360_000_000);
  });

  test('moves the scores to the week of a corrected date', async () => {
    const { id } = await addExercise();

    await alliance.execute(updateExercise, { exerciseId: id, date: '2027-01-02', entries: [] });

    expect(alliance.view.list(scores)).toMatchObject([{ week: '2026-12-28' }]);
  });

  test('removes the record of an emptied cell', async () => {
    const { id } = await addExercise();
    const entry = { memberId: alliance.leader.id, category: 'damage', value: null } as const;

    await alliance.execute(updateExercise, { exerciseId: id, entries: [entry] });

    expect(alliance.view.list(scores)).toEqual([]);
  });
});

test('deleteExercise removes its own scores only', async () => {
  const keptExercise = await addExercise({ date: '2027-01-09' });
  const { id } = await addExercise();

  await alliance.execute(deleteExercise, { exerciseId: id });

  expect(alliance.view.list(exercises)).toEqual([keptExercise]);
  expect(alliance.view.list(scores)).toMatchObject([{ eventId: keptExercise.id }]);
});

test('findPreviousExercise returns the latest earlier record of the same kind', async () => {
  const expectedExercise = await addExercise({ date: '2027-01-07' });
  await addExercise({ date: '2027-01-05' });
  await addExercise({ date: '2027-01-09', kind: 'sandworm' });
  await addExercise();

  expect(findPreviousExercise(alliance.view, 'marshal', '2027-01-11')).toEqual(expectedExercise);
});

test('listMembersWithoutDamage lists only those who were members on the day', async () => {
  const joinedAt = '2026-12-01T10:00:00.000Z';
  alliance.addMember({ name: 'Joined later' });
  alliance.addMember({ name: 'Left before', tenures: [{ joinedAt, leftAt: '2027-01-02T10:00:00.000Z' }] });
  alliance.addMember({ name: 'Left since', tenures: [{ joinedAt, leftAt: '2027-01-10T10:00:00.000Z' }] });
  const exercise = await addExercise({ date: '2027-01-07' });

  expect(listMembersWithoutDamage(alliance.view, exercise).map(({ name }) => name)).toEqual(['Left since']);
});

test.each([
  [150, 100, 0.5],
  [0, 100, -1],
  [null, 100, null],
  [100, null, null],
  [100, 0, null],
])('getRelativeChange to %s from %s is %s', (value, previousValue, expectedChange) => {
  expect(getRelativeChange(value, previousValue)).toBe(expectedChange);
});

test.each([
  [{ date: '2027-01-12' }, { date: ['dateInFuture'] }],
  [{ date: '2027-01-09' }, { date: ['dateHasExercise'] }],
  [{ tier: ' ' }, { tier: ['tierRequired'] }],
  [{ tier: 'ten' }, { tier: ['tierRange:12'] }],
])('the form schema gives the fields %j the errors %j', async (fields, expectedErrors) => {
  const storedExercises = [await addExercise({ date: '2027-01-09' })];
  const schema = createExerciseFormSchema({ id: 'new', kind: 'marshal', gameDay: '2027-01-11', storedExercises });

  const values = { date: '2027-01-11', tier: '9', notes: '', ...fields };
  const { issues } = v.safeParse(schema, values, { abortPipeEarly: true });

  expect(issues && v.flatten(issues).nested).toEqual(expectedErrors);
});
