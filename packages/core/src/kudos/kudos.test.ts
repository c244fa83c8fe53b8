import { beforeEach, describe, expect, test } from 'vitest';
import type { Member } from '../members/tables.ts';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { getFromHash } from './fromHash.ts';
import { sendKudos } from './kudosCommands.ts';
import { getKudosBoard, listReceivedKudos } from './kudosQueries.ts';
import { releaseKudos } from './releaseKudos.ts';
import { kudosCounts, pendingKudos } from './tables.ts';

const WEEK = '2027-01-11';
/** Midnight in Berlin, the alliance time zone. */
const NEXT_WEEK_START = '2027-01-17T23:00:00.000Z';
const LAST_MOMENT_OF_WEEK = '2027-01-17T22:59:59.999Z';

let alliance: TestAlliance;
let pim: Member;

beforeEach(() => {
  alliance = new TestAlliance();
  pim = alliance.addMember({ name: 'Pim' });
});

function send(receiver = pim, reason = 'Held the Silo', kudosId = alliance.createId()): Promise<void> {
  return alliance.execute(sendKudos, { kudosId, memberId: receiver.id, reason });
}

async function sendWeeklyLimit(): Promise<void> {
  for (const reason of ['First', 'Second', 'Third']) await send(pim, reason);
}

test('fromHash is the SHA-256 of the user id followed by the week', () => {
  // The digest of "abc", from FIPS 180-2.
  expect(getFromHash('a', 'bc')).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
});

describe('sendKudos', () => {
  test('refuses a fourth kudos until the week ends in the alliance time zone', async () => {
    await sendWeeklyLimit();
    alliance.currentTime = LAST_MOMENT_OF_WEEK;

    await expect(send()).rejects.toMatchObject({ code: 'kudosLimit' });
  });

  test('accepts kudos again on Monday', async () => {
    await sendWeeklyLimit();
    alliance.currentTime = NEXT_WEEK_START;

    await send();

    expect(alliance.view.list(pendingKudos).map(({ week }) => week)).toEqual([WEEK, WEEK, WEEK, '2027-01-18']);
  });

  test('refuses kudos to oneself', async () => {
    await expect(send(alliance.leader)).rejects.toMatchObject({ code: 'kudosToSelf' });
  });

  test('refuses kudos to a former member', async () => {
    await expect(send(alliance.addMember({ status: 'left' }))).rejects.toMatchObject({ code: 'memberInactive' });
  });

  test('refuses an id that is taken', async () => {
    const kudosId = alliance.createId();
    await send(pim, 'First', kudosId);

    await expect(send(pim, 'Second', kudosId)).rejects.toMatchObject({ code: 'alreadyExists' });
  });

  test.each([' ', 'x'.repeat(141)])('refuses a blank or overlong reason (%#)', async (reason) => {
    await expect(send(pim, reason)).rejects.toMatchObject({ code: 'invalidInput' });
  });

  test('counts an emoji in the reason as one character', async () => {
    await send(pim, '🐺'.repeat(140));

    expect(alliance.view.list(pendingKudos)).toHaveLength(1);
  });
});

describe('releaseKudos', () => {
  test('delivers only the reason and the week', async () => {
    await send();

    await alliance.write(releaseKudos);

    expect(listReceivedKudos(alliance.view, pim.id)).toEqual([
      { id: expect.any(String), memberId: pim.id, reason: 'Held the Silo', week: WEEK },
    ]);
  });

  test('publishes no count during the week', async () => {
    await send();
    alliance.currentTime = LAST_MOMENT_OF_WEEK;

    await alliance.write(releaseKudos);

    expect(getKudosBoard(alliance.view, WEEK)).toEqual([]);
  });

  test('counts each kudos once after the week, however often it runs', async () => {
    await send();
    await alliance.write(releaseKudos);
    await send();
    alliance.currentTime = NEXT_WEEK_START;

    await alliance.write(releaseKudos);
    await alliance.write(releaseKudos);

    expect(getKudosBoard(alliance.view, WEEK)).toEqual([{ member: pim, count: 2, position: 1 }]);
  });
});

test('members with equal counts share a position on the board', () => {
  for (const count of [1, 3, 3]) alliance.put(kudosCounts, { memberId: alliance.addMember().id, week: WEEK, count });

  expect(getKudosBoard(alliance.view, WEEK).map(({ position }) => position)).toEqual([1, 1, 3]);
});
