import { describe, expect, test } from 'vitest';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { addAlias, removeAlias } from './aliasCommands.ts';
import { MAX_ALIAS_COUNT } from './membership.ts';
import { findMemberByName, searchMembers } from './names.ts';

test.each([
  ['senorcac', 'Señor Cactus'],
  ['мир', 'Мирон'],
  ['늑대', '별빛늑대'],
  ['kestrel', 'NightKes'],
])('searching for %s finds %s', (query, expectedName) => {
  const candidates = [
    ...['Señor Cactus', 'Мирон', '별빛늑대'].map((name) => ({ name, aliases: [] })),
    { name: 'NightKes', aliases: ['Kestrel'] },
  ];

  expect(searchMembers(candidates, query).map(({ name }) => name)).toEqual([expectedName]);
});

test('a current name is found before another member’s alias', () => {
  const candidates = [
    { name: 'NightKes', aliases: ['Kestrel'] },
    { name: 'Kestrel', aliases: [] },
  ];

  expect(findMemberByName(candidates, 'kestrel')?.name).toBe('Kestrel');
});

describe('aliases', () => {
  test('stores a spelling once', async () => {
    const alliance = new TestAlliance();
    const { id: memberId } = alliance.addMember();

    for (const alias of ['Kes', 'KES']) await alliance.execute(addAlias, { memberId, alias });

    expect(alliance.getMember(memberId).aliases).toEqual(['Kes']);
  });

  test('refuses a name that means another active member', async () => {
    const alliance = new TestAlliance();
    const { id: memberId } = alliance.addMember();

    await expect(alliance.execute(addAlias, { memberId, alias: 'leader' })).rejects.toMatchObject({
      code: 'aliasTaken',
    });
  });

  test('refuses an alias beyond the limit', async () => {
    const alliance = new TestAlliance();
    const { id: memberId } = alliance.addMember({
      aliases: Array.from({ length: MAX_ALIAS_COUNT }, (_, index) => `Old${index}`),
    });

    await expect(alliance.execute(addAlias, { memberId, alias: 'Kes' })).rejects.toMatchObject({
      code: 'tooManyAliases',
    });
  });

  test('removes only the named alias', async () => {
    const alliance = new TestAlliance();
    const { id: memberId } = alliance.addMember({ aliases: ['Kes', 'Kestrel'] });

    await alliance.execute(removeAlias, { memberId, alias: 'kes' });

    expect(alliance.getMember(memberId).aliases).toEqual(['Kestrel']);
  });
});
