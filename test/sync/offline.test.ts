import { randomUUID } from 'node:crypto';
import { inviteCodes, joinRequests } from '@alliance/core/alliance/tables';
import { addMember, removeMember, setMemberRank } from '@alliance/core/members/memberCommands';
import { setPower } from '@alliance/core/members/powerCommands';
import { members, powerSnapshots } from '@alliance/core/members/tables';
import { TABLES } from '@alliance/core/registry/tables';
import { setBriefing } from '@alliance/core/storms/matchCommands';
import { setRosterRoles } from '@alliance/core/storms/rosterCommands';
import { setAvailability } from '@alliance/core/storms/signupCommands';
import { rosterSlots, signups, stormMatches } from '@alliance/core/storms/tables';
import { MINUTES_PER_DAY } from '@alliance/core/time/timestamp';
import { hashSecret } from '@alliance/server/auth/secretHash';
import intersection from 'lodash/intersection.js';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { addMatch, addRosterEntry, createLeader, createMemberUser, createPendingUser } from '../support/alliances.ts';
import { HeadlessPhone } from '../support/HeadlessPhone.ts';
import { startFileServer } from '../support/startFileServer.ts';
import type { TestUser } from '../support/TestUser.ts';

const server = await startFileServer();
let leader: TestUser;
let officer: TestUser;
let phone: HeadlessPhone;
let ownKey: { matchId: string; memberId: string };

beforeEach(async () => {
  leader = await createLeader(server);
  officer = await createMemberUser(server, leader, 'Orla', 'R4');
  ownKey = { matchId: await addMatch(leader), memberId: officer.memberId };
  await createPendingUser(server, leader, 'Applicant');
  phone = await HeadlessPhone.start(server, officer);
});
afterEach(() => phone.session.stop());

async function signUpOffline(): Promise<void> {
  phone.setOffline(true);
  await phone.alliance.submit(setAvailability, { ...ownKey, available: true });
}

async function reconnectPhone(): Promise<void> {
  phone.setOffline(false);
  await expect.poll(() => phone.alliance.pendingCount).toBe(0);
}

function listStoredTableNames(): unknown[] {
  return phone.sqlite
    .prepare('select distinct table_name from records order by 1')
    .all()
    .map((row) => row.table_name);
}

describe('queue', () => {
  test('shows an offline write as pending after a restart', async () => {
    await signUpOffline();

    await phone.restart();

    expect([
      phone.alliance.view.get(signups, ownKey)?.available,
      phone.alliance.view.isPending(signups, ownKey),
    ]).toEqual([true, true]);
  });

  test('sends an offline write on reconnection', async () => {
    await signUpOffline();

    await reconnectPhone();

    expect(await server.getRecords(leader.allianceId).get(signups, ownKey)).toMatchObject({ available: true });
  });

  test('reports no refusal when a lost reply makes it send a command twice', async () => {
    phone.lostReplyCount = 1;

    await phone.alliance.submit(addMember, { memberId: randomUUID(), name: 'Tove', rank: 'R1' });

    await reconnectPhone();
    expect(phone.notices).toEqual([]);
  });

  test('does not queue a command whose prediction is a refusal', async () => {
    phone.setOffline(true);

    const isTaken = await phone.alliance.submit(addMember, { memberId: randomUUID(), name: 'Kestrel', rank: 'R1' });

    expect([isTaken, phone.alliance.pendingCount]).toEqual([false, 0]);
  });

  test('refuses an online command while offline', async () => {
    phone.setOffline(true);
    await phone.alliance.refresh();

    await phone.alliance.submit(removeMember, { memberId: leader.memberId });

    expect(phone.notices).toMatchObject([{ refusal: { code: 'offline' } }]);
  });

  test('reports a write that SQLite could not store, and does not show it', async () => {
    phone.isStorageFailing = true;

    await phone.alliance.submit(setAvailability, { ...ownKey, available: true });

    expect(phone.notices).toMatchObject([{ refusal: { code: 'storageFailed' } }]);
    expect(phone.alliance.view.get(signups, ownKey)).toBeUndefined();
  });

  test('sets aside a command that is too large and sends the next', async () => {
    phone.setOffline(true);
    await phone.alliance.submit(setBriefing, { matchId: ownKey.matchId, briefing: '\0'.repeat(100_000) });
    await signUpOffline();

    await reconnectPhone();

    expect(phone.alliance.refusedCommands).toMatchObject([
      { name: 'setBriefing', refusal: { code: 'requestTooLarge' } },
    ]);
  });
});

describe('an R4 who is demoted with edits in the queue', () => {
  beforeEach(async () => {
    phone.setOffline(true);
    await phone.alliance.submit(setRosterRoles, {
      matchId: ownKey.matchId,
      moves: [{ memberId: officer.memberId, role: 'starter' }],
    });
    await phone.alliance.submit(setBriefing, { matchId: ownKey.matchId, briefing: 'Hold the Silo.' });
    await leader.execute(setMemberRank, { memberId: officer.memberId, rank: 'R3' });
    await reconnectPhone();
  });

  test('is told which edits were refused', () => {
    expect(phone.notices).toMatchObject([
      { commandName: 'setRosterRoles', refusal: { code: 'officerOnly' } },
      { commandName: 'setBriefing', refusal: { code: 'officerOnly' } },
    ]);
  });

  test('sees the roster edit revert', () => {
    expect(phone.alliance.view.list(rosterSlots)).toEqual([]);
  });

  test('no longer holds officer-only records in memory', () => {
    expect([...phone.alliance.view.list(joinRequests), ...phone.alliance.view.list(inviteCodes)]).toEqual([]);
  });

  test('no longer holds officer-only records in SQLite', () => {
    const officerTableNames = TABLES.filter(({ readers }) => readers === 'officers').map(({ name }) => name);

    expect(intersection(listStoredTableNames(), officerTableNames)).toEqual([]);
  });

  test('can recover the typed text after a restart', async () => {
    await phone.restart();

    expect(setBriefing.getTypedText(phone.alliance.refusedCommands.at(-1)?.input)).toBe('Hold the Silo.');
  });
});

describe('cache', () => {
  function setOwnPower(date: string): Promise<void> {
    return officer.execute(setPower, {
      date,
      entries: [{ memberId: officer.memberId, basis: 'hero', value: 999_999_999_999 }],
    });
  }

  test('receives another member’s change without asking', async () => {
    const memberId = await addRosterEntry(leader, 'Tove');

    await expect.poll(() => phone.alliance.view.get(members, { id: memberId })?.name).toBe('Tove');
  });

  test('opens offline with the records unchanged', async () => {
    await leader.execute(setBriefing, { matchId: ownKey.matchId, briefing: '"🐺" \\ 별빛\n\'1e5\' null' });
    await phone.alliance.refresh();
    phone.setOffline(true);

    await phone.restart();

    expect(phone.alliance.view.list(stormMatches)).toEqual(
      await server.getRecords(leader.allianceId).list(stormMatches),
    );
  });

  test('loads older history on demand', async () => {
    await setOwnPower('2026-01-05');
    await using newPhone = await HeadlessPhone.start(server, officer);

    newPhone.alliance.requestHistory('2026-01-05');

    await expect
      .poll(() => newPhone.alliance.view.list(powerSnapshots))
      .toMatchObject([{ date: '2026-01-05', heroPower: 999_999_999_999 }]);
  });

  test('drops history that has left the window at the next start', async () => {
    await setOwnPower('2026-10-19');
    await phone.alliance.refresh();
    server.clock.advanceMinutes(7 * MINUTES_PER_DAY);

    await phone.restart();
    await phone.alliance.refresh();

    expect(listStoredTableNames()).not.toContain('powerSnapshots');
  });
});

describe('session', () => {
  async function expireSession(): Promise<void> {
    await signUpOffline();
    await officer.request('POST', '/auth/sign-out');
    phone.setOffline(false);
    await expect.poll(() => phone.session.state.status).toBe('signedOut');
  }

  async function signInAs(user: TestUser): Promise<void> {
    const password = 'four wolves at the gate';
    await server.context.database
      .updateTable('users')
      .set({ passwordHash: await hashSecret(password) })
      .where('id', '=', user.id)
      .execute();
    await phone.session.signIn('/auth/sign-in', { email: `${user.id}@example.com`, password });
    await phone.alliance.refresh();
  }

  test('sends the queue of an expired session when the same user signs in', async () => {
    await expireSession();

    await signInAs(officer);

    expect(await server.getRecords(leader.allianceId).list(signups)).toHaveLength(1);
  });

  test('discards that queue when another user signs in', async () => {
    await expireSession();

    await signInAs(leader);

    expect(await server.getRecords(leader.allianceId).list(signups)).toEqual([]);
  });

  describe('on a phone that is restored from a backup, which omits the token', () => {
    /** Makes the server see later commands from the stored client id, as the original phone would send them. */
    async function restoreBackup(): Promise<void> {
      await phone.session.stop();
      await server.context.database
        .insertInto('syncClients')
        .values({ allianceId: leader.allianceId, userId: officer.id, clientId: readClientId(), lastSequence: 40 })
        .execute();
      await phone.services.keychain.deleteToken();
      await phone.restart();
      phone.setOffline(false);
    }

    function readClientId(): string {
      const statement = phone.sqlite.prepare("select json ->> 'clientId' as id from settings where key = 'replica'");
      return String(statement.get()?.id);
    }

    test('stops sharing a client id with the original phone', async () => {
      const originalClientId = readClientId();
      await restoreBackup();

      await signInAs(officer);

      expect(readClientId()).not.toBe(originalClientId);
    });

    test('saves a new write although the backup held a queue', async () => {
      await signUpOffline();
      await restoreBackup();
      await signInAs(officer);

      await phone.alliance.submit(setBriefing, { matchId: ownKey.matchId, briefing: 'Hold the Silo.' });
      await phone.alliance.refresh();

      expect(await server.getRecords(leader.allianceId).list(stormMatches)).toMatchObject([
        { briefing: 'Hold the Silo.' },
      ]);
    });
  });

  test('clears the cache on sign-out', async () => {
    await phone.session.signOut();

    expect(listStoredTableNames()).toEqual([]);
  });

  test('clears the cache when the member is removed', async () => {
    await leader.execute(removeMember, { memberId: officer.memberId });

    await expect.poll(() => phone.session.state.status).toBe('withoutAlliance');
    expect(listStoredTableNames()).toEqual([]);
  });
});
