import * as fc from 'fast-check';
import * as v from 'valibot';
import { beforeEach, describe, expect, test } from 'vitest';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { createPact, setPactStatus, updatePact } from './pactCommands.ts';
import { MAX_PACT_COUNT, PactFormSchema } from './pactDetails.ts';
import { searchPacts } from './searchPacts.ts';
import { pacts, type Pact } from './tables.ts';

const OWN_ALLIANCE = { tag: 'WOLF', server: 1284 };
const DETAILS = { tag: 'IRON', name: 'Iron Vanguard', server: null, since: '2026-12-01', terms: '', contact: '' };

function createPactRecord(fields: Partial<Pact>): Pact {
  return { id: fields.tag ?? 'IRON', ...DETAILS, status: 'active', endedOn: null, ...fields };
}

describe('searchPacts', () => {
  const storedPacts = [
    createPactRecord({}),
    createPactRecord({ tag: 'TIDE', name: 'Rising Tide', server: 1290 }),
    createPactRecord({ tag: 'ASH', name: 'Ashen Legion', status: 'ended', endedOn: '2027-01-02' }),
  ];

  test.each([
    ['IRON', 'protected'],
    [' iron ', 'protected'],
    ['[IRON]Bolt', 'protected'],
    ['[IRON]Agent 007', 'protected'],
    ['［IRON］Bolt', 'protected'],
    ['IRON #1284', 'protected'],
    ['#1290 [TIDE]Marina', 'protected'],
    ['TIDE', 'protected'],
    ['IRON 1290', 'similar'],
    ['TIDE #1284', 'similar'],
    ['[IRON] #1290', 'similar'],
    ['#1 [IRON]Bolt', 'similar'],
    ['RAID', 'noPact'],
    ['ASH', 'ended'],
    ['wolf', 'ownAlliance'],
    ['WOLF #1290', 'noPact'],
    ['IRO', 'similar'],
    ['lR0N', 'similar'],
    ['vanguard', 'similar'],
    ['Somebody', 'notTag'],
    ['#1290', 'notTag'],
    ['[', 'notTag'],
  ])('answers %j with %s', (query, expectedVerdict) => {
    expect(searchPacts(storedPacts, OWN_ALLIANCE, query).verdict).toBe(expectedVerdict);
  });

  test('prefers an active pact to an ended one with the same tag', () => {
    const renewedPact = createPactRecord({ id: 'renewed', tag: 'ASH' });

    expect(searchPacts([...storedPacts, renewedPact], OWN_ALLIANCE, 'ASH').decidingPact).toBe(renewedPact);
  });

  test('protects the tag of an active pact in any letter case and before any player name', async () => {
    const tagArbitrary = fc.stringMatching(/^[A-Za-z0-9]{2,5}$/);
    const nameArbitrary = fc.stringMatching(/^[A-Za-z0-9 ]{0,20}$/);
    await fc.assert(
      fc.property(tagArbitrary, nameArbitrary, (tag, name) => {
        const { verdict } = searchPacts([createPactRecord({ tag })], OWN_ALLIANCE, `[${tag.toUpperCase()}]${name}`);
        expect(verdict).toBe('protected');
      }),
      { seed: 7, numRuns: 300, examples: [['IRON', ' 777']] },
    );
  });
});

describe('commands', () => {
  let alliance: TestAlliance;

  beforeEach(() => {
    alliance = new TestAlliance();
  });

  async function addPact(fields: Partial<Pact> = {}): Promise<string> {
    const pactId = alliance.createId();
    await alliance.execute(createPact, { pactId, details: { ...DETAILS, ...fields } });
    return pactId;
  }

  test('keeps an ended pact with the game day of its end', async () => {
    const pactId = await addPact();

    await alliance.execute(setPactStatus, { pactId, status: 'ended' });

    expect(alliance.view.get(pacts, { id: pactId })).toMatchObject({ status: 'ended', endedOn: '2027-01-11' });
  });

  test('refuses a second active pact when an empty server means the same one', async () => {
    await addPact();

    await expect(addPact({ server: 1284 })).rejects.toMatchObject({ code: 'pactExists' });
  });

  test('accepts the same tag on another server', async () => {
    await addPact();
    await addPact({ server: 1290 });

    expect(alliance.view.list(pacts)).toHaveLength(2);
  });

  test('refuses to resume a pact that has been replaced', async () => {
    const pactId = await addPact();
    await alliance.execute(setPactStatus, { pactId, status: 'ended' });
    await addPact();

    await expect(alliance.execute(setPactStatus, { pactId, status: 'active' })).rejects.toMatchObject({
      code: 'pactExists',
    });
  });

  test('keeps a pact ended when its details are edited', async () => {
    const pactId = await addPact();
    await alliance.execute(setPactStatus, { pactId, status: 'ended' });

    await alliance.execute(updatePact, { pactId, details: { ...DETAILS, contact: 'Ferrox' } });

    expect(alliance.view.get(pacts, { id: pactId })).toMatchObject({ status: 'ended', contact: 'Ferrox' });
  });

  test.each([
    [{ tag: 'WOLF' }, 'pactWithOwnAlliance'],
    [{ since: '2027-01-12' }, 'futureDate'],
    [{ terms: 'x'.repeat(501) }, 'invalidInput'],
  ])('refuses invalid details (case %#)', async (fields, code) => {
    await expect(addPact(fields)).rejects.toMatchObject({ code });
  });

  test('refuses a pact beyond the limit', async () => {
    for (let index = 0; index < MAX_PACT_COUNT; index += 1) alliance.put(pacts, createPactRecord({ tag: `T${index}` }));

    await expect(addPact()).rejects.toMatchObject({ code: 'tooManyPacts' });
  });
});

test.each([
  ['', null],
  [' #1290 ', 1290],
])('the form reads the server %j as %j', (server, expectedServer) => {
  expect(v.parse(PactFormSchema, { ...DETAILS, server }).server).toBe(expectedServer);
});
