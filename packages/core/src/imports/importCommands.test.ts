import times from 'lodash/times.js';
import { describe, expect, test } from 'vitest';
import { members, type Member } from '../members/tables.ts';
import { importRows, previewRows } from '../testing/importSheet.ts';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { createImportInput } from './createImportInput.ts';
import { importRecords } from './importCommands.ts';
import type { PlayerDecision, PreviewOptions } from './previewImport.ts';
import type { Row } from './sheet.ts';

const ROSTER_ROWS = [
  ['Name', 'Rank', 'Power', 'THP'],
  ['Wren', 'R4', '210M', ''],
  ['Ivo', 'R2', '90M', '0'],
];

function findMember(alliance: TestAlliance, name: string): Member | undefined {
  return alliance.view.list(members).find((member) => member.name === name);
}

function listStatuses(alliance: TestAlliance, rows: Row[], options?: Partial<PreviewOptions>): string[] {
  return previewRows(alliance, rows, options).entries.map(({ status }) => status);
}

function decideFirstEntry(alliance: TestAlliance, rows: Row[], decision: PlayerDecision): Partial<PreviewOptions> {
  return { decisions: new Map([[previewRows(alliance, rows).entries[0]?.key ?? '', decision]]) };
}

describe('members', () => {
  test('adds unknown names with their rank and power, and keeps a blank apart from zero', async () => {
    const alliance = new TestAlliance();

    await importRows(alliance, ROSTER_ROWS);

    expect([findMember(alliance, 'Wren'), findMember(alliance, 'Ivo')]).toMatchObject([
      { rank: 'R4', totalPower: 210_000_000, heroPower: null },
      { rank: 'R2', totalPower: 90_000_000, heroPower: 0 },
    ]);
  });

  test('the same sheet changes nothing when it is imported again a week later', async () => {
    const alliance = new TestAlliance();
    await importRows(alliance, ROSTER_ROWS);

    alliance.currentTime = '2027-01-18T10:00:00.000Z';

    expect(listStatuses(alliance, ROSTER_ROWS)).toEqual(['unchanged', 'unchanged']);
  });

  test('the same input adds nobody twice', async () => {
    const alliance = new TestAlliance();
    const input = createImportInput(previewRows(alliance, ROSTER_ROWS), () => alliance.createId());

    await alliance.execute(importRecords, input);
    await alliance.execute(importRecords, input);

    expect(alliance.view.list(members)).toHaveLength(3);
  });

  test('saves nothing when a name was taken after the preview', async () => {
    const alliance = new TestAlliance();
    const input = createImportInput(previewRows(alliance, ROSTER_ROWS), () => alliance.createId());
    alliance.addMember({ name: 'Ivo' });

    await expect(alliance.execute(importRecords, input)).rejects.toMatchObject({ code: 'nameTaken' });

    expect(findMember(alliance, 'Wren')).toBeUndefined();
  });

  test('an R4 imports everything but the ranks', async () => {
    const alliance = new TestAlliance();
    const officer = alliance.addMember({ rank: 'R4' });

    await importRows(alliance, ROSTER_ROWS, { actor: { memberId: officer.id, rank: 'R4' } });

    expect(findMember(alliance, 'Wren')).toMatchObject({ rank: 'R1', totalPower: 210_000_000 });
  });

  test('keeps the rank of the last R5 with an account', () => {
    const { entries } = previewRows(new TestAlliance(), [
      ['Name', 'Rank'],
      ['Leader', 'R4'],
    ]);

    expect(entries).toMatchObject([{ status: 'unchanged', notices: ['lastLeader'] }]);
  });

  test('reports a sheet that would overfill the roster', () => {
    const { exceededLimit } = previewRows(
      new TestAlliance(),
      times(150, (index) => [`Wren${index}`]),
    );

    expect(exceededLimit).toEqual({ code: 'allianceFull', limit: 150 });
  });
});

describe('former members', () => {
  test('adds a flagged player as a former member', async () => {
    const alliance = new TestAlliance();

    await importRows(alliance, [
      ['Name', 'Left'],
      ['Wren', '2026-12-01'],
      ['Ivo', ''],
    ]);

    expect([findMember(alliance, 'Wren')?.status, findMember(alliance, 'Ivo')?.status]).toEqual(['left', 'active']);
  });

  test('never removes an active member', () => {
    const alliance = new TestAlliance();
    alliance.addMember({ name: 'Wren' });

    const { entries } = previewRows(alliance, [
      ['Name', 'Status'],
      ['Wren', 'Left'],
    ]);

    expect(entries).toMatchObject([{ status: 'unchanged', notices: ['notRemoved'] }]);
  });

  test('saves the values of a former member without bringing them back', async () => {
    const alliance = new TestAlliance();
    alliance.addMember({ name: 'Wren', status: 'left' });

    await importRows(alliance, ROSTER_ROWS);

    expect(findMember(alliance, 'Wren')).toMatchObject({ status: 'left', totalPower: 210_000_000 });
  });

  test('brings back a former member whom the officer adds', async () => {
    const alliance = new TestAlliance();
    alliance.addMember({ name: 'Wren', status: 'left' });

    await importRows(alliance, ROSTER_ROWS, decideFirstEntry(alliance, ROSTER_ROWS, { type: 'add' }));

    expect(findMember(alliance, 'Wren')).toMatchObject({ status: 'active', rank: 'R4' });
  });
});

describe('names', () => {
  test.each(['WREN', '[WOLF]Wren', 'Wrenna'])('matches %s to Wren, formerly Wrenna', (name) => {
    const alliance = new TestAlliance();
    const member = alliance.addMember({ name: 'Wren', aliases: ['Wrenna'] });

    expect(previewRows(alliance, [[name]]).entries[0]?.member).toEqual(member);
  });

  test('leaves a similar name to the officer', () => {
    const alliance = new TestAlliance();
    const member = alliance.addMember({ name: 'Rowan' });

    expect(previewRows(alliance, [['Crowan']]).entries).toMatchObject([{ status: 'unmatched', suggestion: member }]);
  });

  test('adds a similar name when the sheet also lists the member', () => {
    const alliance = new TestAlliance();
    alliance.addMember({ name: 'Rowan' });

    expect(listStatuses(alliance, [['Rowan'], ['Crowan']])).toEqual(['unchanged', 'new']);
  });

  test('leaves a former name to the officer when the sheet also lists the current one', () => {
    const alliance = new TestAlliance();
    alliance.addMember({ name: 'NightKes', aliases: ['Kestrel'] });

    expect(listStatuses(alliance, [['NightKes'], ['Kestrel']])).toEqual(['unchanged', 'unmatched']);
  });

  test('remembers a spelling that the officer linked', async () => {
    const alliance = new TestAlliance();
    const member = alliance.addMember({ name: 'Rowan' });
    const rows = [['Rowen']];

    await importRows(alliance, rows, decideFirstEntry(alliance, rows, { type: 'link', memberId: member.id }));

    expect(alliance.getMember(member.id)).toMatchObject({ name: 'Rowan', aliases: ['Rowen'] });
  });

  test('adds nobody when addsMembers is false', () => {
    expect(listStatuses(new TestAlliance(), ROSTER_ROWS, { addsMembers: false })).toEqual(['unmatched', 'unmatched']);
  });
});
