import { beforeEach, expect, test } from 'vitest';
import { getMetricValue } from '../contributions/metrics.ts';
import { exercises } from '../exercises/tables.ts';
import { listActiveMembers } from '../members/memberQueries.ts';
import { members, type Member } from '../members/tables.ts';
import { scores } from '../scores/tables.ts';
import { setRosterRoles } from '../storms/rosterCommands.ts';
import { setAvailability } from '../storms/signupCommands.ts';
import { rosterSlots, signups, type StormMatch } from '../storms/tables.ts';
import { createScanResult } from '../testing/scanRows.ts';
import { TestAlliance } from '../testing/TestAlliance.ts';
import type { MatchedScanRow } from './matchScanRows.ts';
import { mergeRows } from './mergeRows.ts';
import { createReview, EMPTY_CHOICES, listUnseenMembers, type ReviewChoices } from './review.ts';
import { saveReview, type SaveReviewInput } from './saveReview.ts';
import { scanCorrections } from './tables.ts';
import { getStoredValue, listResultSteps, type ScanTarget } from './target.ts';

const MEMBERS_TARGET = { kind: 'members', metric: 'totalPower', date: '2027-01-11' } as const;

let alliance: TestAlliance;
let orla: Member;
beforeEach(() => {
  alliance = new TestAlliance();
  orla = alliance.addMember({ name: 'Orla', rank: 'R3' });
});

function saveRows(
  target: ScanTarget,
  rows: Partial<MatchedScanRow>[],
  choices: Partial<ReviewChoices> = {},
  outcome?: SaveReviewInput['outcome'],
): Promise<void> {
  const input = { batchIds: ['batch'], target, choices: { ...EMPTY_CHOICES, ...choices }, outcome, isConfirmed: true };
  const actor = { memberId: alliance.leader.id, rank: alliance.leader.rank };
  const result = { ...createScanResult('batch', rows), uploadedAt: alliance.currentTime };
  return alliance.write((context) => saveReview({ ...context, actor }, [result], input));
}

async function addPlayedCanyon(): Promise<StormMatch> {
  const match = await alliance.addMatch({ type: 'canyon', startsAt: '2027-01-14T14:00:00.000Z' });
  alliance.currentTime = '2027-01-14T16:00:00.000Z';
  return match;
}

test.each(['total', 'battle', 'assist', 'strategy'] as const)('saves the %s board as that category', async (kind) => {
  const { id } = await addPlayedCanyon();

  await saveRows({ kind, eventId: id }, [{ memberId: orla.id, value: 0 }]);

  expect(alliance.view.list(scores)).toMatchObject([{ memberId: orla.id, category: kind, value: 0, source: 'scan' }]);
});

test('saves the outcome of a results mail and leaves the match open', async () => {
  const { id } = await addPlayedCanyon();
  const outcome = { result: 'loss', ownScore: 410, opponentScore: 520 } as const;

  await saveRows({ kind: 'resultsMail', eventId: id }, [], {}, outcome);

  expect(alliance.getMatch(id)).toMatchObject({ ...outcome, isClosed: false });
});

test('lists the mail and four boards for Canyon, with what is saved', async () => {
  const match = await addPlayedCanyon();

  await saveRows({ kind: 'battle', eventId: match.id }, [{ memberId: orla.id }]);

  expect(listResultSteps(alliance.view, match).map(({ kind, isSaved }) => `${kind} ${isSaved}`)).toEqual([
    'resultsMail false',
    'total false',
    'battle true',
    'assist false',
    'strategy false',
  ]);
});

test('saves Exercise damage', async () => {
  const date = '2027-01-11';
  const { id } = alliance.put(exercises, { id: 'exercise', kind: 'marshal', date, week: date, tier: 5, notes: '' });
  const target = { kind: 'exercise', eventId: id } as const;

  await saveRows(target, [{ memberId: orla.id, value: 23_360_000_000 }]);

  expect(getStoredValue(alliance.view, target, orla, null)).toBe(23_360_000_000);
});

test.each([
  ['power', 'totalPower'],
  ['power', 'heroPower'],
  ['donations', 'donations'],
  ['vs', 'vsDaily'],
  ['vs', 'vsWeekly'],
] as const)('saves a %s scan as %s', async (kind, metric) => {
  const period = { metric, date: '2027-01-11' };

  await saveRows({ kind, ...period }, [{ memberId: orla.id, value: 48_300 }]);

  expect(getMetricValue(alliance.view, orla.id, period)).toBe(48_300);
});

test.each([
  ['totalPower', 'heroPower'],
  ['heroPower', 'totalPower'],
] as const)('refuses to save a row labelled %s as %s', async (label, metric) => {
  const saving = saveRows({ kind: 'power', metric, date: '2027-01-11' }, [{ memberId: orla.id, label }]);

  await expect(saving).rejects.toMatchObject({ code: 'scanNotConfirmed' });
});

test('saves a power row whose label is the chosen metric', async () => {
  const target = { kind: 'power', metric: 'heroPower', date: '2027-01-11' } as const;

  await saveRows(target, [{ memberId: orla.id, value: 90, label: 'heroPower' }]);

  expect(alliance.getMember(orla.id)).toMatchObject({ heroPower: 90 });
});

test('saves participants as sign-ups and power by its label, without a roster', async () => {
  const { id } = await alliance.addMatch();

  await saveRows({ kind: 'participants', eventId: id }, [{ memberId: orla.id, value: 90, label: 'heroPower' }]);

  expect(alliance.getMember(orla.id)).toMatchObject({ heroPower: 90, totalPower: null });
  expect(alliance.view.list(signups)).toMatchObject([{ memberId: orla.id, available: true }]);
  expect(alliance.view.list(rosterSlots)).toEqual([]);
});

test("keeps a member's own answer that they are unavailable", async () => {
  const { id } = await alliance.addMatch();
  await alliance.execute(setAvailability, { matchId: id, memberId: orla.id, available: false }, orla);

  await saveRows({ kind: 'participants', eventId: id }, [{ memberId: orla.id, label: 'heroPower' }]);

  expect(alliance.view.list(signups)).toMatchObject([{ available: false }]);
});

test('replaces the roster with the roles of the review', async () => {
  const { id } = await alliance.addMatch();
  await alliance.execute(setRosterRoles, { matchId: id, moves: [{ memberId: alliance.leader.id, role: 'starter' }] });

  await saveRows({ kind: 'participants', eventId: id }, [{ memberId: orla.id, label: 'heroPower' }], {
    savesRoster: true,
    roles: { 'batch:0': 'sub' },
  });

  expect(alliance.view.list(rosterSlots)).toMatchObject([{ memberId: orla.id, role: 'sub' }]);
});

test('adds a new member as R1 with the spelling kept', async () => {
  const memberId = alliance.createId();
  const decisions = { 'batch:0': { action: 'add', memberId, name: '🐺Tove', value: 70 } } as const;

  await saveRows(MEMBERS_TARGET, [{ name: 'Tove' }], { decisions });

  expect(alliance.getMember(memberId)).toMatchObject({ name: '🐺Tove', rank: 'R1', totalPower: 70 });
});

test('gives a returning player their former entry', async () => {
  const formerMember = alliance.addMember({ name: 'Tove', status: 'left' });
  const decisions = { 'batch:0': { action: 'add', memberId: alliance.createId(), name: 'Tove', value: 70 } } as const;

  await saveRows(MEMBERS_TARGET, [{ name: 'Tove' }], { decisions });

  expect(alliance.view.list(members).filter(({ name }) => name === 'Tove')).toMatchObject([
    { id: formerMember.id, status: 'active', totalPower: 70 },
  ]);
});

test("does not restore a former member whose alias is the new member's name", async () => {
  const formerMember = alliance.addMember({ name: 'Vesna', aliases: ['Tove'], status: 'left' });
  const memberId = alliance.createId();
  const decisions = { 'batch:0': { action: 'add', memberId, name: 'Tove', value: 70 } } as const;

  await saveRows(MEMBERS_TARGET, [{ name: 'Tove' }], { decisions });

  expect(alliance.getMember(formerMember.id)).toEqual(formerMember);
  expect(alliance.getMember(memberId)).toMatchObject({ name: 'Tove', totalPower: 70 });
});

test('only offers a member who was not seen for removal, and changes no rank', async () => {
  const rows = [{ memberId: orla.id }];

  await saveRows(MEMBERS_TARGET, rows);

  const activeMembers = listActiveMembers(alliance.view);
  const mergedRows = mergeRows([createScanResult('batch', rows)]);
  const review = createReview(MEMBERS_TARGET, mergedRows, EMPTY_CHOICES, new Set([orla.id]));
  expect(activeMembers.map(({ rank }) => rank)).toEqual(['R5', 'R3']);
  expect(listUnseenMembers(review, activeMembers)).toEqual([alliance.leader]);
});

test('keeps the ten latest corrections of a member', async () => {
  const decisions = { 'batch:0': { action: 'match', memberId: orla.id, value: 1 } } as const;
  for (const [index, letter] of Array.from('bcdefghjkmn').entries()) {
    alliance.currentTime = `2027-01-11T10:${10 + index}:00.000Z`;
    await saveRows(MEMBERS_TARGET, [{ name: `Or${letter}a` }], { decisions });
  }

  const scannedNames = alliance.view.list(scanCorrections).map(({ scannedName }) => scannedName);
  expect(scannedNames).toHaveLength(10);
  expect(scannedNames).not.toContain('Orba');
});
