import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createNameMatcher, type NameMatch, type ScannedName, type ScanRoster } from './nameMatcher.ts';
import { CONFIDENCE_THRESHOLD } from './reading.ts';

/** Each member's id is their name. */
function matchName(
  scannedName: Partial<ScannedName> & { name: string },
  memberNames: string[],
  overrides: Partial<ScanRoster> = {},
): NameMatch & { isConfident: boolean } {
  const members = memberNames.map((name) => ({ id: name, name, aliases: [] }));
  const matcher = createNameMatcher({ allianceTag: 'WOLF', members, corrections: [], ...overrides });
  const match = matcher({ alternativeNames: [], tag: null, ...scannedName });
  return { ...match, isConfident: match.confidence >= CONFIDENCE_THRESHOLD };
}

describe('similar names', () => {
  test.each([
    ['Crowan', 'Rowan'],
    ['Rowen', 'Rowan'],
    ['Nim43', 'Nim42'],
    ['Stormcrow2', 'Stormcrow'],
    ['Stormcrow', 'Stormcrow2'],
  ])('suggests but does not match for %s when the roster has %s', (name, memberName) => {
    expect(matchName({ name }, [memberName, 'Pim'])).toMatchObject({
      memberId: null,
      isConfident: false,
      suggestedMemberIds: [memberName],
    });
  });

  test('proposes a long name with one wrong letter below the threshold', () => {
    expect(matchName({ name: 'Nightkestrol' }, ['Nightkestrel'])).toMatchObject({
      memberId: 'Nightkestrel',
      isConfident: false,
    });
  });

  test('does not choose between two equally near members', () => {
    expect(matchName({ name: 'Nightkestrol' }, ['Nightkestrel', 'Nightkestrul']).memberId).toBeNull();
  });

  test('is not confident when two members differ only by look-alikes', () => {
    expect(matchName({ name: '0rla' }, ['Orla', '0rla'])).toMatchObject({ memberId: '0rla', isConfident: false });
  });

  test('is not confident when two readings equal different members', () => {
    expect(matchName({ name: 'Nim42', alternativeNames: ['Nim43'] }, ['Nim42', 'Nim43']).isConfident).toBe(false);
  });

  test('is never confident about a name with an inserted letter', async () => {
    await fc.assert(
      fc.property(
        fc.stringMatching(/^[a-z]{3,16}$/),
        fc.stringMatching(/^[a-z]$/),
        fc.nat(16),
        (name, letter, index) => {
          const otherName = name.slice(0, index) + letter + name.slice(index);
          expect(matchName({ name: otherName }, [name]).isConfident).toBe(false);
        },
      ),
      { seed: 6 },
    );
  });
});

describe('look-alikes', () => {
  test.each([
    ['RAVEN', 'ŘΛVEN'],
    ['ŘΛVEN', 'Raven'],
    ['Mиpoн', 'Мирон'],
    ['0r1a', 'Orla'],
    ['P i m', 'Pim'],
    ['Piiiata', 'Piñata'],
    ['Nim&2', 'Nim42'],
    ['カロ', '力口'],
  ])('matches %s to %s', (name, memberName) => {
    expect(matchName({ name }, [memberName, 'Tove'])).toMatchObject({ memberId: memberName, isConfident: true });
  });

  test.each(['Tove', 'WTove', '🐺Tove'])('matches %s to a name with an emoji', (name) => {
    expect(matchName({ name }, ['🐺Tove', 'Pim']).memberId).toBe('🐺Tove');
  });

  test('matches an alternative reading', () => {
    expect(matchName({ name: 'SHs', alternativeNames: ['하늘별'] }, ['하늘별']).memberId).toBe('하늘별');
  });

  test('never matches blank text', () => {
    expect(matchName({ name: ' . ' }, ['...', 'Pim']).memberId).toBeNull();
  });
});

describe('aliases and corrections', () => {
  const renamedMember = { id: 'renamed', name: 'NightKes', aliases: ['Kestrel'] };

  test('matches a former name', () => {
    expect(matchName({ name: 'Kestrel' }, [], { members: [renamedMember] }).memberId).toBe('renamed');
  });

  test("prefers a current name to another member's former name", () => {
    const members = [renamedMember, { id: 'current', name: 'Kestrel', aliases: [] }];

    expect(matchName({ name: 'Kestrel' }, [], { members })).toMatchObject({ memberId: 'current', isConfident: true });
  });

  test('matches a corrected reading in the next scan', () => {
    const corrections = [{ scannedName: 'MnpoH', memberId: 'Тихон' }];

    expect(matchName({ name: 'MnpoH' }, ['Тихон'], { corrections })).toMatchObject({
      memberId: 'Тихон',
      isConfident: true,
    });
  });

  test('ignores a correction to someone who is not on the roster', () => {
    const corrections = [{ scannedName: 'Crowan', memberId: 'departed' }];

    expect(matchName({ name: 'Crowan' }, ['Pim'], { corrections }).memberId).toBeNull();
  });
});

describe('alliance tags', () => {
  test.each(['[WOLF]Nim42', '[WOLF] Nim42', '[WOLFiNim42', '[W0LF1Nim42', 'IWOLF]Nim42', '(WOLF)Nim42', '[WOLFNim42'])(
    'removes the tag from %s',
    (name) => {
      expect(matchName({ name }, ['Nim42', 'JoJo'])).toMatchObject({ memberId: 'Nim42', isConfident: true });
    },
  );

  test('removes a misread tag when the alliance has no tag set', () => {
    expect(matchName({ name: '[WOLFiNim42' }, ['Nim42'], { allianceTag: null }).memberId).toBe('Nim42');
  });

  test.each(['JoJo', 'Wolfine'])('keeps %s whole', (name) => {
    expect(matchName({ name }, [name, 'Jo', 'o', 'ne'])).toMatchObject({ memberId: name, isConfident: true });
  });

  test("does not match another alliance's player of the same name", () => {
    expect(matchName({ name: 'Nim42', tag: 'BEAR' }, ['Nim42'])).toMatchObject({
      memberId: null,
      isOtherAlliance: true,
      suggestedMemberIds: ['Nim42'],
    });
  });

  test('is not confident when the tag differs by one character', () => {
    expect(matchName({ name: 'Nim42', tag: 'GOLF' }, ['Nim42'])).toMatchObject({
      memberId: 'Nim42',
      isConfident: false,
    });
  });
});
