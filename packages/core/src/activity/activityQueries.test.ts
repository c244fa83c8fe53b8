import { beforeEach, expect, test } from 'vitest';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { listActivityEntries, type ActivityFilter } from './activityQueries.ts';
import { activityEntries, createActivity, type ActivityEntry } from './tables.ts';

let alliance: TestAlliance;

beforeEach(() => {
  alliance = new TestAlliance();
});

function addEntry(time: string, fields: Partial<ActivityEntry> = {}): ActivityEntry {
  return alliance.put(activityEntries, {
    ...createActivity('startersAdded', { memberIds: ['pim'] }),
    id: alliance.createId(),
    occurredAt: `2027-01-11T${time}:00.000Z`,
    date: '2027-01-11',
    actorId: 'orla',
    source: 'manual',
    ...fields,
  });
}

function listEntries(filter: Partial<ActivityFilter> = {}): ActivityEntry[] {
  return listActivityEntries(alliance.view, { startDate: '2027-01-11', ...filter });
}

test('lists the latest entry first', () => {
  const [earlierEntry, laterEntry] = [addEntry('09:00'), addEntry('10:00')];

  expect(listEntries()).toEqual([laterEntry, earlierEntry]);
});

test('omits entries before the start date', () => {
  addEntry('09:00');

  expect(listEntries({ startDate: '2027-01-12' })).toEqual([]);
});

test('filters by category', () => {
  addEntry('09:00');
  const rankEntry = addEntry('10:00', { action: 'rankChanged' });

  expect(listEntries({ category: 'ranks' })).toEqual([rankEntry]);
});

test('filters by a member as the actor or as one affected', () => {
  addEntry('08:00', { memberIds: ['tove'] });
  const affectingEntry = addEntry('09:00');
  const ownEntry = addEntry('10:00', { actorId: 'pim', memberIds: ['tove'] });

  expect(listEntries({ memberId: 'pim' })).toEqual([ownEntry, affectingEntry]);
});

test('combines the same edit within ten minutes', () => {
  addEntry('10:00');
  const laterEntry = addEntry('10:10', { memberIds: ['tove'] });

  expect(listEntries()).toEqual([{ ...laterEntry, memberIds: ['pim', 'tove'] }]);
});

test.each([
  { difference: 'is eleven minutes later', time: '10:11', fields: {} },
  { difference: 'has another actor', time: '10:01', fields: { actorId: 'kestrel' } },
  { difference: 'has another source', time: '10:01', fields: { source: 'scan' } },
] as const)('keeps an edit separate that $difference', ({ time, fields }) => {
  addEntry('10:00');
  addEntry(time, fields);

  expect(listEntries()).toHaveLength(2);
});

test('lists a merged member once', () => {
  addEntry('10:00', { memberIds: ['pim', 'pim'] });

  expect(listEntries()[0]?.memberIds).toEqual(['pim']);
});
