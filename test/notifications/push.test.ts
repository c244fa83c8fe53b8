import { randomUUID } from 'node:crypto';
import { approveJoinRequest } from '@alliance/core/alliance/joinCommands';
import { postAnnouncement } from '@alliance/core/announcements/announcementCommands';
import { timeOffPeriods } from '@alliance/core/attendance/tables';
import { removeMember } from '@alliance/core/members/memberCommands';
import { setNotificationCategory } from '@alliance/core/notifications/notificationCommands';
import { cancelMatch, rescheduleMatch } from '@alliance/core/storms/matchCommands';
import { confirmRoster, replaceStarter, setRosterRoles, setWithdrawal } from '@alliance/core/storms/rosterCommands';
import { setAvailability } from '@alliance/core/storms/signupCommands';
import { stormMatches } from '@alliance/core/storms/tables';
import { MINUTES_PER_DAY } from '@alliance/core/time/timestamp';
import { setTrainConductor, setTrainSettings, setTrainVip, voteForVip } from '@alliance/core/train/trainCommands';
import { createSession } from '@alliance/server/auth/sessions';
import { deliverEvent } from '@alliance/server/notifications/deliverEvent';
import { listDevices } from '@alliance/server/notifications/devices';
import { emitDueSignupReminders, emitDueVipElections } from '@alliance/server/notifications/pushJobs';
import { checkReceipts } from '@alliance/server/notifications/tickets';
import { writeAlliance } from '@alliance/server/sync/writeAlliance';
import { beforeEach, describe, expect, test } from 'vitest';
import { addMatch, createLeader, createMemberUser, createPendingUser } from '../support/alliances.ts';
import { startFileServer } from '../support/startFileServer.ts';
import { TestUser } from '../support/TestUser.ts';

const server = await startFileServer();
const { pushSender } = server.fakes;
let leader: TestUser;
let pim: TestUser;
let tove: TestUser;

function getPushToken(user: TestUser): string {
  return `ExponentPushToken[${user.id}]`;
}

async function registerDevice(user: TestUser, pushToken = getPushToken(user)): Promise<void> {
  expect((await user.request('PUT', `/users/${user.id}/push-token`, { pushToken })).status).toBe(200);
}

async function waitUntilJobsFinish(): Promise<void> {
  const { boss } = server.context.jobs;
  async function countUnfinishedJobs(): Promise<number> {
    // Saves the workers' polling interval.
    for (const worker of boss.getWipData()) boss.notifyWorker(worker.id);
    const jobs = [...(await boss.findJobs('push')), ...(await boss.findJobs('push-retry'))];
    return jobs.filter((job) => job.state !== 'completed').length;
  }
  await expect.poll(countUnfinishedJobs).toBe(0);
}

/** Returns the titles that each of the three members has received, once every push job has run. */
async function getTitles(): Promise<{ leader: string[]; pim: string[]; tove: string[] }> {
  await waitUntilJobsFinish();
  const listTitles = (user: TestUser): string[] =>
    pushSender.messages.filter(({ pushToken }) => pushToken === getPushToken(user)).map(({ title }) => title);
  return { leader: listTitles(leader), pim: listTitles(pim), tove: listTitles(tove) };
}

async function discardMessages(): Promise<void> {
  await waitUntilJobsFinish();
  pushSender.messages.length = 0;
}

async function listDeviceMemberIds(): Promise<string[]> {
  return (await listDevices(server.context, leader.allianceId)).map((device) => device.memberId);
}

/** Pim starts and Tove is the substitute. */
async function addDraftRoster(): Promise<string> {
  const matchId = await addMatch(leader);
  const moves = [
    { memberId: pim.memberId, role: 'starter' as const },
    { memberId: tove.memberId, role: 'sub' as const },
  ];
  await leader.execute(setRosterRoles, { matchId, moves });
  return matchId;
}

beforeEach(async () => {
  leader = await createLeader(server);
  pim = await createMemberUser(server, leader, 'Pim');
  tove = await createMemberUser(server, leader, 'Tove');
  await discardMessages();
  for (const user of [leader, pim, tove]) await registerDevice(user);
});

describe('sign-ups', () => {
  test('sends the opening with the route of the match', async () => {
    const matchId = await addMatch(leader);
    await waitUntilJobsFinish();

    expect(pushSender.messages).toContainEqual({
      pushToken: getPushToken(pim),
      category: 'signups',
      title: 'Sign-ups are open',
      body: 'Desert Storm, team A: Fri 15 Jan, 18:00 server time. Can you play?',
      path: `/matches/${matchId}?tab=signups`,
      expiresAt: '2027-01-15T20:00:00.000Z',
    });
  });

  test('reminds once, and only those who have neither answered nor taken time off', async () => {
    const matchId = await addMatch(leader);
    await pim.execute(setAvailability, { matchId, memberId: pim.memberId, available: false });
    await writeAlliance(server.context, leader.allianceId, async ({ records }) => {
      const period = { startDate: '2027-01-15', endDate: '2027-01-16', reason: '' };
      records.put(timeOffPeriods, { ...period, id: randomUUID(), memberId: leader.memberId });
    });
    await discardMessages();
    server.clock.setTime('2027-01-15T14:00:00.000Z');

    await Promise.all([emitDueSignupReminders(server.context), emitDueSignupReminders(server.context)]);

    expect(await getTitles()).toEqual({ leader: [], pim: [], tove: ['Sign-ups close soon'] });
  });

  test('sends nothing for a match that was cancelled before its job ran', async () => {
    const matchId = await addMatch(leader);
    await leader.execute(cancelMatch, { matchId });
    await discardMessages();

    await deliverEvent(server.context, { allianceId: leader.allianceId, event: { type: 'signupsOpened', matchId } });

    expect(pushSender.messages).toEqual([]);
  });
});

describe('rosters', () => {
  test('tells each rostered member their role', async () => {
    const matchId = await addDraftRoster();
    await discardMessages();

    await leader.execute(confirmRoster, { matchId });

    expect(await getTitles()).toEqual({ leader: [], pim: ['You’re a starter'], tove: ['You’re a substitute'] });
  });

  test('tells the roster about a new start time', async () => {
    const matchId = await addDraftRoster();
    await leader.execute(confirmRoster, { matchId });
    await discardMessages();
    const startsAt = '2027-01-15T11:00:00.000Z';

    await leader.execute(rescheduleMatch, { matchId, team: 'A', startsAt, signupClosesAt: startsAt });

    const titles = ['Your match has a new time'];
    expect(await getTitles()).toEqual({ leader: [], pim: titles, tove: titles });
  });

  test('tells the roster that the match is cancelled', async () => {
    const matchId = await addDraftRoster();
    await leader.execute(confirmRoster, { matchId });
    await discardMessages();

    await leader.execute(cancelMatch, { matchId });

    const titles = ['Your match is cancelled'];
    expect(await getTitles()).toEqual({ leader: [], pim: titles, tove: titles });
  });

  test('tells those whose role changes after the roster is published', async () => {
    const matchId = await addDraftRoster();
    await leader.execute(confirmRoster, { matchId });
    await discardMessages();
    const moves = [
      { memberId: pim.memberId, role: null },
      { memberId: tove.memberId, role: 'starter' as const },
    ];

    await leader.execute(setRosterRoles, { matchId, moves });

    expect(await getTitles()).toEqual({ leader: [], pim: ['You’re off the roster'], tove: ['You’re a starter'] });
  });

  test('tells officers that a starter has withdrawn', async () => {
    const matchId = await addDraftRoster();
    await leader.execute(confirmRoster, { matchId });
    await discardMessages();

    await pim.execute(setWithdrawal, { matchId, memberId: pim.memberId, hasWithdrawn: true });

    expect(await getTitles()).toEqual({ leader: ['Pim can’t make it'], pim: [], tove: [] });
  });

  test('tells the officers when a substitute withdraws', async () => {
    const matchId = await addDraftRoster();
    await leader.execute(confirmRoster, { matchId });
    await discardMessages();

    await tove.execute(setWithdrawal, { matchId, memberId: tove.memberId, hasWithdrawn: true });

    expect(await getTitles()).toEqual({ leader: ['Tove can’t make it'], pim: [], tove: [] });
  });

  test('tells the substitute who replaces a starter', async () => {
    const matchId = await addDraftRoster();
    await leader.execute(confirmRoster, { matchId });
    await pim.execute(setWithdrawal, { matchId, memberId: pim.memberId, hasWithdrawn: true });
    await discardMessages();

    await leader.execute(replaceStarter, { matchId, memberId: pim.memberId, replacementId: tove.memberId });

    expect(await getTitles()).toEqual({ leader: [], pim: [], tove: ['You’re a starter now'] });
  });
});

describe('train rota', () => {
  test('tells the new and the replaced conductor', async () => {
    await leader.execute(setTrainConductor, { date: '2027-01-12', memberId: pim.memberId });
    await discardMessages();

    await leader.execute(setTrainConductor, { date: '2027-01-12', memberId: tove.memberId });

    expect(await getTitles()).toEqual({
      leader: [],
      pim: ['Tove takes over your train'],
      tove: ['You conduct the train'],
    });
  });

  test('tells a conductor who is removed', async () => {
    await leader.execute(setTrainConductor, { date: '2027-01-12', memberId: pim.memberId });
    await discardMessages();

    await leader.execute(setTrainConductor, { date: '2027-01-12', memberId: null });

    expect(await getTitles()).toEqual({ leader: [], pim: ['You’re no longer on this train'], tove: [] });
  });

  test('tells the conductor about a new departure time', async () => {
    await leader.execute(setTrainConductor, { date: '2027-01-12', memberId: pim.memberId });
    await discardMessages();

    await leader.execute(setTrainSettings, { departureTime: '09:00', timeZone: 'UTC', reminderMinutes: 15 });

    expect(await getTitles()).toEqual({ leader: [], pim: ['Your train has a new time'], tove: [] });
  });

  test('tells the winner of the vote once, when it closes', async () => {
    const date = '2027-01-16';
    await leader.execute(setTrainSettings, { departureTime: '20:00', timeZone: 'UTC', reminderMinutes: 15 });
    await leader.execute(setTrainConductor, { date, memberId: leader.memberId });
    await pim.execute(voteForVip, { date, candidateId: tove.memberId });
    await discardMessages();

    server.clock.setTime('2027-01-16T19:30:00.000Z');
    await Promise.all([emitDueVipElections(server.context), emitDueVipElections(server.context)]);

    expect(await getTitles()).toEqual({ leader: [], pim: [], tove: ['You’re the train’s VIP'] });
  });

  test('tells an assigned VIP', async () => {
    await leader.execute(setTrainVip, { date: '2027-01-12', memberId: pim.memberId });

    expect(await getTitles()).toEqual({ leader: [], pim: ['You’re the train’s VIP'], tove: [] });
  });
});

describe('joining', () => {
  test('tells only officers about a request', async () => {
    await createPendingUser(server, leader, 'Mirek');

    expect(await getTitles()).toEqual({ leader: ['Mirek wants to join'], pim: [], tove: [] });
  });

  test('tells the applicant about the approval', async () => {
    const { user, joinRequestId } = await createPendingUser(server, leader, 'Mirek');
    await registerDevice(user);
    await discardMessages();

    await leader.execute(approveJoinRequest, { joinRequestId, memberId: randomUUID() });
    await waitUntilJobsFinish();

    expect(pushSender.messages).toMatchObject([{ pushToken: getPushToken(user), title: 'Welcome to Night Wolves' }]);
  });
});

describe('recipients', () => {
  test('skips a member who muted the category, but not one who muted another', async () => {
    await pim.execute(setNotificationCategory, { category: 'signups', isEnabled: false });
    await tove.execute(setNotificationCategory, { category: 'rota', isEnabled: false });

    await addMatch(leader);

    expect(await getTitles()).toMatchObject({ pim: [], tove: ['Sign-ups are open'] });
  });

  test('has no device for a member who signed out', async () => {
    await pim.request('POST', '/auth/sign-out');

    expect(await listDeviceMemberIds()).not.toContain(pim.memberId);
  });

  test('has no device for a removed member', async () => {
    await leader.execute(removeMember, { memberId: pim.memberId });

    expect(await listDeviceMemberIds()).not.toContain(pim.memberId);
  });

  test('has no device for an expired session', async () => {
    server.clock.advanceMinutes(91 * MINUTES_PER_DAY);

    expect(await listDeviceMemberIds()).toEqual([]);
  });

  test('moves a token to the account that registered it last', async () => {
    await registerDevice(tove, getPushToken(pim));

    expect((await listDeviceMemberIds()).toSorted()).toEqual([leader.memberId, tove.memberId].toSorted());
  });

  test('has one device for each session of a member', async () => {
    const secondSession = new TestUser(server, pim.id, await createSession(server.context, pim.id));

    await registerDevice(secondSession, `ExponentPushToken[${randomUUID()}]`);

    expect((await listDeviceMemberIds()).filter((memberId) => memberId === pim.memberId)).toHaveLength(2);
  });

  test.each(['', 'token', 'ExponentPushToken[\u0000]', `ExponentPushToken[${'x'.repeat(201)}]`, 7])(
    'refuses the malformed token %j',
    async (pushToken) => {
      expect((await pim.request('PUT', `/users/${pim.id}/push-token`, { pushToken })).refusalCode).toBe('invalidInput');
    },
  );
});

describe('failures', () => {
  test('retries only the device whose message failed temporarily', async () => {
    pushSender.ticketFailuresByToken.set(getPushToken(pim), 'temporary');

    await addMatch(leader);

    expect(await getTitles()).toMatchObject({ pim: ['Sign-ups are open'], tove: ['Sign-ups are open'] });
  });

  test('keeps the match visible to a member whose push failed permanently', async () => {
    pushSender.ticketFailuresByToken.set(getPushToken(pim), 'permanent');

    const matchId = await addMatch(leader);

    expect((await getTitles()).pim).toEqual([]);
    expect((await pim.getVisibleRecords()).get(stormMatches, { id: matchId })?.preparation).toBe('signup');
  });

  test('removes a token that its ticket reports as dead', async () => {
    pushSender.ticketFailuresByToken.set(getPushToken(pim), 'unregistered');

    await addMatch(leader);
    await waitUntilJobsFinish();

    expect(await listDeviceMemberIds()).not.toContain(pim.memberId);
  });

  test('removes a token that its receipt reports as dead, 15 minutes after sending', async () => {
    pushSender.receiptFailuresByToken.set(getPushToken(pim), 'unregistered');
    await addMatch(leader);
    await waitUntilJobsFinish();

    server.clock.advanceMinutes(14);
    await checkReceipts(server.context);
    expect(await listDeviceMemberIds()).toContain(pim.memberId);

    server.clock.advanceMinutes(1);
    await checkReceipts(server.context);
    expect((await listDeviceMemberIds()).toSorted()).toEqual([leader.memberId, tove.memberId].toSorted());
  });
});

describe('announcements', () => {
  test('reach every member but the author and those who muted the category', async () => {
    await tove.execute(setNotificationCategory, { category: 'announcements', isEnabled: false });

    await leader.execute(postAnnouncement, { announcementId: randomUUID(), text: 'Shields up', isPinned: false });

    expect(await getTitles()).toEqual({ leader: [], pim: [expect.stringMatching(/^Announcement from /)], tove: [] });
    expect(pushSender.messages).toMatchObject([{ body: 'Shields up', path: '/announcements' }]);
  });
});
