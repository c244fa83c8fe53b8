import { randomUUID } from 'node:crypto';
import { activityEntries, type ActivityEntry } from '@alliance/core/activity/tables';
import { declineJoinRequest } from '@alliance/core/alliance/joinCommands';
import { updateAlliance } from '@alliance/core/alliance/profileCommands';
import { setDonations } from '@alliance/core/contributions/contributionCommands';
import { removeDiscordWebhook, setDiscordTopic } from '@alliance/core/discord/discordCommands';
import { importRecords } from '@alliance/core/imports/importCommands';
import { leaveAlliance, removeMember, renameMember, setMemberRank } from '@alliance/core/members/memberCommands';
import { mergeMembers } from '@alliance/core/members/merge/mergeCommands';
import { setPower } from '@alliance/core/members/powerCommands';
import { cancelMatch, rescheduleMatch } from '@alliance/core/storms/matchCommands';
import { closeMatch, setMatchScores } from '@alliance/core/storms/resultCommands';
import { setRosterRoles } from '@alliance/core/storms/rosterCommands';
import { setAvailability } from '@alliance/core/storms/signupCommands';
import { setTrainConductor, voteForVip } from '@alliance/core/train/trainCommands';
import sortBy from 'lodash/sortBy.js';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addMatch,
  addRosterEntry,
  createLeader,
  createMemberUser,
  createPendingUser,
  getInviteCode,
} from '../support/alliances.ts';
import { connectDiscord } from '../support/discord.ts';
import { startFileServer } from '../support/startFileServer.ts';
import type { TestUser } from '../support/TestUser.ts';

const WEEK = '2027-01-11';

const server = await startFileServer();
let leader: TestUser;
let pim: TestUser;

beforeEach(async () => {
  leader = await createLeader(server);
  pim = await createMemberUser(server, leader, 'Pim');
});

async function listEntries(): Promise<readonly ActivityEntry[]> {
  return (await leader.getVisibleRecords()).list(activityEntries);
}

/** Returns the entries that `write` adds, ordered by action. */
async function captureEntries(write: () => Promise<unknown>): Promise<ActivityEntry[]> {
  const previousIds = (await listEntries()).map(({ id }) => id);
  await write();
  return sortBy(
    (await listEntries()).filter(({ id }) => !previousIds.includes(id)),
    'action',
  );
}

test('a member receives no entry', async () => {
  expect(await listEntries()).toMatchObject([{ action: 'joinApproved', memberIds: [pim.memberId] }]);
  expect((await pim.getVisibleRecords()).list(activityEntries)).toEqual([]);
});

describe('members and ranks', () => {
  test('a rank change names who, whom, when and both ranks', async () => {
    const entries = await captureEntries(() => leader.execute(setMemberRank, { memberId: pim.memberId, rank: 'R4' }));

    expect(entries).toEqual([
      {
        id: expect.any(String),
        occurredAt: '2027-01-11T10:00:00.000Z',
        date: '2027-01-11',
        actorId: leader.memberId,
        source: 'manual',
        action: 'rankChanged',
        subject: null,
        memberIds: [pim.memberId],
        fieldChanges: [{ field: 'rank', previousValue: 'R1', newValue: 'R4' }],
      },
    ]);
  });

  test('a rename stores neither name', async () => {
    await leader.execute(renameMember, { memberId: pim.memberId, name: 'Pimento' });

    const entriesText = JSON.stringify(await listEntries());
    expect(entriesText).toContain('memberRenamed');
    expect(entriesText).not.toMatch(/Pim|Kestrel/);
  });

  test('a removal is one entry', async () => {
    const entries = await captureEntries(() => leader.execute(removeMember, { memberId: pim.memberId }));

    expect(entries).toMatchObject([{ action: 'memberRemoved', actorId: leader.memberId, memberIds: [pim.memberId] }]);
  });

  test('leaving is the member’s own entry', async () => {
    const entries = await captureEntries(() => pim.send(leaveAlliance.name, {}));

    expect(entries).toMatchObject([{ action: 'memberLeft', actorId: pim.memberId }]);
  });

  test('a declined request is logged without the applicant', async () => {
    const { joinRequestId } = await createPendingUser(server, leader, 'Mirek');

    const entries = await captureEntries(() => leader.execute(declineJoinRequest, { joinRequestId }));

    expect(entries).toMatchObject([{ action: 'joinDeclined', memberIds: [], fieldChanges: [] }]);
  });

  test('an import groups its changes and names itself as the source', async () => {
    const newIds = [randomUUID(), randomUUID()];
    const player = { rank: null, aliases: [], values: [] };

    const entries = await captureEntries(() =>
      leader.execute(importRecords, {
        players: [
          ...newIds.map((memberId, index) => ({ ...player, memberId, name: `Player${index}`, action: 'add' as const })),
          { ...player, memberId: pim.memberId, name: 'Pim', action: 'update', rank: 'R3' },
        ],
      }),
    );

    expect(entries).toMatchObject([
      { action: 'memberAdded', source: 'import', memberIds: newIds },
      { action: 'rankChanged', source: 'import', memberIds: [pim.memberId] },
    ]);
  });

  test('a merge is one entry, however many records it moves', async () => {
    const secondaryId = await addRosterEntry(leader, 'P1m');
    await leader.execute(setDonations, { week: WEEK, entries: [{ memberId: secondaryId, value: 100 }] });

    const entries = await captureEntries(() =>
      leader.execute(mergeMembers, { mergeId: randomUUID(), primaryId: pim.memberId, secondaryId }),
    );

    expect(entries).toMatchObject([{ action: 'memberMerged', source: 'merge', memberIds: [pim.memberId] }]);
  });

  test('a merge points earlier entries at the remaining member', async () => {
    const secondaryId = await addRosterEntry(leader, 'P1m');

    await leader.execute(mergeMembers, { mergeId: randomUUID(), primaryId: pim.memberId, secondaryId });

    expect((await listEntries()).find(({ action }) => action === 'memberAdded')?.memberIds).toEqual([pim.memberId]);
  });
});

describe('rosters and results', () => {
  let matchId: string;

  beforeEach(async () => {
    matchId = await addMatch(leader);
    await leader.execute(setRosterRoles, { matchId, moves: [{ memberId: pim.memberId, role: 'starter' }] });
  });

  test('a roster edit has an entry for each new role', async () => {
    const moves = [
      { memberId: pim.memberId, role: null },
      { memberId: leader.memberId, role: 'sub' as const },
    ];

    const entries = await captureEntries(() => leader.execute(setRosterRoles, { matchId, moves }));

    expect(entries).toMatchObject([
      { action: 'slotsRemoved', subject: { id: matchId }, memberIds: [pim.memberId] },
      { action: 'substitutesAdded', subject: { id: matchId }, memberIds: [leader.memberId] },
    ]);
  });

  test('moving a match to another week is no roster change', async () => {
    const startsAt = '2027-01-22T20:00:00.000Z';

    const entries = await captureEntries(() =>
      leader.execute(rescheduleMatch, { matchId, team: 'A', startsAt, signupClosesAt: startsAt }),
    );

    expect(entries).toMatchObject([{ action: 'matchRescheduled' }]);
  });

  test('a cancellation is one entry that still identifies the match', async () => {
    const entries = await captureEntries(() => leader.execute(cancelMatch, { matchId }));

    expect(entries).toMatchObject([
      { action: 'matchCancelled', subject: { stormType: 'desert', team: 'A', startsAt: '2027-01-15T20:00:00.000Z' } },
    ]);
  });

  test('scores and the result are logged', async () => {
    server.clock.setTime('2027-01-16T10:00:00.000Z');

    const entries = await captureEntries(async () => {
      await leader.execute(setMatchScores, {
        matchId,
        entries: [{ memberId: pim.memberId, category: 'total', value: 900 }],
      });
      await leader.execute(closeMatch, { matchId, result: 'win', opponent: '', ownScore: null, opponentScore: null });
    });

    expect(entries).toMatchObject([
      { action: 'resultRecorded', fieldChanges: [{ field: 'result', previousValue: null, newValue: 'win' }] },
      { action: 'scoresChanged', subject: { id: matchId }, memberIds: [pim.memberId] },
    ]);
  });

  test('donations name only the members whose value changed', async () => {
    const pimEntry = { memberId: pim.memberId, value: 100 };
    await leader.execute(setDonations, { week: WEEK, entries: [pimEntry] });

    const entries = await captureEntries(() =>
      leader.execute(setDonations, { week: WEEK, entries: [pimEntry, { memberId: leader.memberId, value: 5 }] }),
    );

    expect(entries).toMatchObject([
      { action: 'donationsChanged', subject: { firstDate: WEEK, lastDate: WEEK }, memberIds: [leader.memberId] },
    ]);
  });
});

describe('settings', () => {
  test('an entry holds the fields that changed', async () => {
    const settings = {
      name: 'Night Wolves',
      tag: 'NWLF',
      server: 1284,
      timeZone: 'Europe/Berlin',
      isCanyonEnabled: true,
    };

    const entries = await captureEntries(() => leader.execute(updateAlliance, settings));

    expect(entries).toMatchObject([
      { action: 'allianceSettingsChanged', fieldChanges: [{ field: 'tag', previousValue: 'WOLF', newValue: 'NWLF' }] },
    ]);
  });

  test('a new invite code is logged without the code', async () => {
    const entries = await captureEntries(() => leader.request('POST', `/alliances/${leader.allianceId}/invite-code`));

    expect(entries).toMatchObject([{ action: 'inviteCodeChanged', actorId: leader.memberId }]);
    expect(JSON.stringify(entries)).not.toContain(await getInviteCode(server, leader.allianceId));
  });

  test('each Discord change is logged', async () => {
    const entries = await captureEntries(async () => {
      await connectDiscord(leader);
      await leader.execute(setDiscordTopic, { topic: 'recap', isEnabled: false });
      await leader.execute(removeDiscordWebhook, {});
    });

    expect(entries.map(({ action }) => action)).toEqual(['discordConnected', 'discordRemoved', 'discordTopicsChanged']);
  });
});

describe('no entry is added by', () => {
  test('a vote', async () => {
    await leader.execute(setTrainConductor, { date: WEEK, memberId: leader.memberId });

    expect(await captureEntries(() => leader.execute(voteForVip, { date: WEEK, candidateId: pim.memberId }))).toEqual(
      [],
    );
  });

  test('a sign-up', async () => {
    const input = { matchId: await addMatch(leader), memberId: pim.memberId, available: true };

    expect(await captureEntries(() => pim.execute(setAvailability, input))).toEqual([]);
  });

  test('a member’s own power', async () => {
    const entries = [{ memberId: pim.memberId, basis: 'total' as const, value: 48_300_000 }];

    expect(await captureEntries(() => pim.execute(setPower, { date: WEEK, entries }))).toEqual([]);
  });

  test('a command that changes nothing', async () => {
    expect(await captureEntries(() => leader.execute(setMemberRank, { memberId: pim.memberId, rank: 'R1' }))).toEqual(
      [],
    );
  });

  test('a refused command', async () => {
    expect(await captureEntries(() => pim.send(setMemberRank.name, { memberId: pim.memberId, rank: 'R5' }))).toEqual(
      [],
    );
  });
});
