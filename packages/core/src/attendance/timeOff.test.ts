import * as fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { endMembership } from '../members/membership.ts';
import type { Member } from '../members/tables.ts';
import { ReviewAlliance } from '../testing/ReviewAlliance.ts';
import { addDays } from '../time/calendar.ts';
import { setTimeOff } from './attendanceCommands.ts';
import { timeOffPeriods } from './tables.ts';
import {
  findMatchTimeOff,
  findOverlappingTimeOff,
  groupTimeOff,
  listRosterConflicts,
  listRosteredAbsences,
} from './timeOff.ts';

let alliance: ReviewAlliance;
let player: Member;

beforeEach(() => {
  alliance = new ReviewAlliance();
  player = alliance.addMember();
});

test.each([
  ['ends before it starts', '2027-01-13'],
  ['lasts 181 days', addDays('2027-01-14', 180)],
])('refuses a period that %s', async (_description, endDate) => {
  await expect(alliance.addTimeOff(player, '2027-01-14', endDate)).rejects.toMatchObject({
    code: 'invalidInput',
    values: { field: 'details.endDate' },
  });
});

test('refuses a period that shares a day with another', async () => {
  await alliance.addTimeOff(player, '2027-01-14', '2027-01-17');

  await expect(alliance.addTimeOff(player, '2027-01-17', '2027-01-20')).rejects.toMatchObject({
    code: 'timeOffOverlaps',
  });
});

test('replaces the period that has the same id', async () => {
  const timeOffId = await alliance.addTimeOff(player, '2027-01-14', '2027-01-17');
  const details = { startDate: '2027-01-15', endDate: '2027-01-20', reason: 'Exams' };

  await alliance.execute(setTimeOff, { memberId: player.id, timeOffId, details }, player);

  expect(alliance.view.list(timeOffPeriods)).toEqual([{ memberId: player.id, id: timeOffId, ...details }]);
});

test('deletes the periods of a member who leaves', async () => {
  await alliance.addTimeOff(player, '2027-01-14', '2027-01-17');

  await alliance.write((context) => endMembership(context, player));

  expect(alliance.view.list(timeOffPeriods)).toEqual([]);
});

test('covers a match by its game day, not its UTC date', async () => {
  const lateFridayMatch = await alliance.addMatch({ startsAt: '2027-01-16T01:00:00.000Z' });
  const timeOffId = await alliance.addTimeOff(player, '2027-01-15', '2027-01-15');

  expect(findMatchTimeOff(alliance.view, lateFridayMatch, player.id)?.id).toBe(timeOffId);
});

test('lists as conflicts only the upcoming matches inside the period', async () => {
  await alliance.addRosteredMatch(-1, [player]);
  const upcomingMatch = await alliance.addRosteredMatch(0, [player]);
  await alliance.addRosteredMatch(1, [player]);
  const range = { startDate: '2027-01-01', endDate: '2027-01-21' };

  expect(listRosterConflicts(alliance.view, player.id, range, alliance.currentTime)).toEqual([upcomingMatch]);
});

test('lists as absences only the rostered members who are away', async () => {
  const match = await alliance.addRosteredMatch(0, [player, alliance.leader]);
  await alliance.addTimeOff(player, '2027-01-14', '2027-01-17');
  await alliance.addTimeOff(alliance.addMember(), '2027-01-14', '2027-01-17');

  expect(listRosteredAbsences(alliance.view, match, alliance.currentTime)).toMatchObject([{ member: player }]);
});

test('groups a period as current through its last day', async () => {
  const pastId = await alliance.addTimeOff(player, '2027-01-01', '2027-01-02');
  const currentId = await alliance.addTimeOff(player, '2027-01-09', '2027-01-11');
  const upcomingId = await alliance.addTimeOff(player, '2027-01-12', '2027-01-12');

  expect(groupTimeOff(alliance.view.list(timeOffPeriods), '2027-01-11')).toMatchObject({
    past: [{ id: pastId }],
    current: [{ id: currentId }],
    upcoming: [{ id: upcomingId }],
  });
});

test('finds an overlap exactly when two periods have a day in common', async () => {
  const dayLists = fc
    .tuple(fc.nat(12), fc.integer({ min: 1, max: 6 }))
    .map(([offset, length]) => Array.from({ length }, (_, index) => addDays('2027-01-25', offset + index)));
  const toPeriod = (id: string, days: string[]) => ({
    id,
    memberId: player.id,
    startDate: days[0] ?? '',
    endDate: days.at(-1) ?? '',
    reason: '',
  });
  await fc.assert(
    fc.property(dayLists, dayLists, (newDays, storedDays) => {
      const overlap = findOverlappingTimeOff(toPeriod('new', newDays), [toPeriod('stored', storedDays)]);
      expect(overlap !== undefined).toBe(newDays.some((day) => storedDays.includes(day)));
    }),
    { seed: 3 },
  );
});
