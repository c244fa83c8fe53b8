import { setPower } from '@alliance/core/members/powerCommands';
import { setAvailability } from '@alliance/core/storms/signupCommands';
import range from 'lodash/range.js';
import { addMatch, addRosterEntry } from '../support/alliances.ts';
import type { TestUser } from '../support/TestUser.ts';

/**
 * Creates a match with 25 available members. `Player01` has no power reading and signs up first.
 * Hero power rises from `Player02` to `Player25`, and total power falls.
 */
export async function arrangeSignups(officer: TestUser): Promise<string> {
  const matchId = await addMatch(officer);
  for (const playerNumber of range(1, 26)) {
    const memberId = await addRosterEntry(officer, `Player${String(playerNumber).padStart(2, '0')}`);
    await officer.execute(setAvailability, { matchId, memberId, available: true });
    if (playerNumber === 1) continue;
    await officer.execute(setPower, {
      date: '2027-01-11',
      entries: [
        { memberId, basis: 'hero', value: playerNumber * 1e6 },
        { memberId, basis: 'total', value: (100 - playerNumber) * 1e6 },
      ],
    });
  }
  return matchId;
}
