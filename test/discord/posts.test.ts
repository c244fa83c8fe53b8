import { randomUUID } from 'node:crypto';
import { postAnnouncement } from '@alliance/core/announcements/announcementCommands';
import { setDonations } from '@alliance/core/contributions/contributionCommands';
import { setDiscordTopic } from '@alliance/core/discord/discordCommands';
import { cancelMatch, rescheduleMatch } from '@alliance/core/storms/matchCommands';
import { closeMatch, setMatchScores } from '@alliance/core/storms/resultCommands';
import { confirmRoster, replaceStarter, setRosterRoles } from '@alliance/core/storms/rosterCommands';
import { setTrainConductor } from '@alliance/core/train/trainCommands';
import { emitDuePosts } from '@alliance/server/discord/discordJobs';
import { beforeEach, describe, expect, test } from 'vitest';
import { addMatch, addRosterEntry } from '../support/alliances.ts';
import { startFileServer } from '../support/startFileServer.ts';
import { TestServer } from '../support/TestServer.ts';
import type { TestUser } from '../support/TestUser.ts';
import { DiscordChannel } from './DiscordChannel.ts';

const START_LINE = 'Starts <t:1800043200:F> (<t:1800043200:R>) · 18:00 server time';

const server = await startFileServer();
// The tests decide when the schedule runs. Its job follows the real clock.
await server.context.jobs.boss.offWork('discord-schedule');
let channel: DiscordChannel;
let leader: TestUser;

beforeEach(async () => {
  channel = await DiscordChannel.connect(server);
  ({ leader } = channel);
});

function runScheduleAt(time: string): Promise<void> {
  server.clock.setTime(time);
  return emitDuePosts(server.context);
}

test('posts open sign-ups with times in the reader’s zone', async () => {
  await addMatch(leader);

  expect(await channel.listPosts()).toEqual([
    [
      '**Sign-ups are open: Desert Storm, team A**',
      START_LINE,
      'Answer in the app, or tell an officer, by <t:1800043200:F> (<t:1800043200:R>)',
    ].join('\n'),
  ]);
});

test('posts nothing for a topic that is off', async () => {
  await leader.execute(setDiscordTopic, { topic: 'signups', isEnabled: false });

  await addMatch(leader);

  expect(await channel.listPosts()).toEqual([]);
});

test('posts an announcement of 500 formatting characters whole and escaped', async () => {
  await leader.execute(postAnnouncement, { announcementId: randomUUID(), text: '*'.repeat(500), isPinned: false });

  expect(await channel.listPosts()).toEqual([`**Announcement from Kestrel**\n${'\\*'.repeat(500)}`]);
});

describe('a roster', () => {
  let matchId: string;
  let starterId: string;
  let substituteId: string;

  beforeEach(async () => {
    await leader.execute(setDiscordTopic, { topic: 'signups', isEnabled: false });
    matchId = await addMatch(leader);
    starterId = await addRosterEntry(leader, '@everyone');
    substituteId = await addRosterEntry(leader, '__Pim__');
    const moves = [
      { memberId: leader.memberId, role: 'starter' as const },
      { memberId: starterId, role: 'starter' as const },
      { memberId: substituteId, role: 'sub' as const },
    ];
    await leader.execute(setRosterRoles, { matchId, moves });
  });

  test('is posted with names as plain text', async () => {
    await leader.execute(confirmRoster, { matchId });

    expect(await channel.listPosts()).toEqual([
      `**Roster: Desert Storm, team A**\n${START_LINE}\n\n**Starters (2)**\n\\@everyone · Kestrel\n\n**Substitutes (1)**\n\\_\\_Pim\\_\\_`,
    ]);
  });

  test('has its replacements posted once it is confirmed', async () => {
    await leader.execute(confirmRoster, { matchId });
    await leader.execute(replaceStarter, { matchId, memberId: starterId, replacementId: substituteId });

    expect(await channel.listPosts()).toContain(
      `**Roster change: Desert Storm, team A**\n${START_LINE}\n\\_\\_Pim\\_\\_ starts instead of \\@everyone`,
    );
  });

  test('has a later change of role posted', async () => {
    await leader.execute(confirmRoster, { matchId });
    await leader.execute(setRosterRoles, { matchId, moves: [{ memberId: leader.memberId, role: null }] });

    expect(await channel.listPosts()).toContain(
      `**Roster change: Desert Storm, team A**\n${START_LINE}\nKestrel is off the roster`,
    );
  });

  test('has a new start time posted', async () => {
    const startsAt = '2027-01-15T11:00:00.000Z';
    await leader.execute(confirmRoster, { matchId });
    await leader.execute(rescheduleMatch, { matchId, team: 'A', startsAt, signupClosesAt: startsAt });

    expect(await channel.listPosts()).toContain(
      '**New time: Desert Storm, team A**\nStarts <t:1800010800:F> (<t:1800010800:R>) · 09:00 server time',
    );
  });

  test('has its cancellation posted', async () => {
    await leader.execute(confirmRoster, { matchId });
    await leader.execute(cancelMatch, { matchId });

    expect(await channel.listPosts()).toContain(
      '**Cancelled: Desert Storm, team A**\nIt was planned for <t:1800043200:F> (<t:1800043200:R>) · 18:00 server time',
    );
  });

  test('has no replacement posted while it is unconfirmed', async () => {
    await leader.execute(replaceStarter, { matchId, memberId: starterId, replacementId: substituteId });

    expect(await channel.listPosts()).toEqual([]);
  });
});

describe('the train that leaves at 19:00 UTC', () => {
  beforeEach(() => leader.execute(setTrainConductor, { date: '2027-01-11', memberId: leader.memberId }));

  test('is not posted more than six hours ahead', async () => {
    await runScheduleAt('2027-01-11T12:59:00.000Z');

    expect(await channel.listPosts()).toEqual([]);
  });

  test('is posted once by repeated runs', async () => {
    await runScheduleAt('2027-01-11T13:00:00.000Z');
    await runScheduleAt('2027-01-11T13:05:00.000Z');

    expect(await channel.listPosts()).toEqual([
      [
        '**Alliance train**',
        'Leaves <t:1799694000:F> (<t:1799694000:R>) · 17:00 server time',
        'Conductor: Kestrel',
        'Vote for the VIP in the app by <t:1799692200:F> (<t:1799692200:R>)',
      ].join('\n'),
    ]);
  });

  test('is posted once by two servers that run at the same time', async () => {
    const { databaseName, clock, fakes } = server;
    const otherServer = await TestServer.start({
      databaseName,
      clock,
      services: { discordSender: fakes.discordSender },
    });
    clock.setTime('2027-01-11T13:00:00.000Z');

    await Promise.all([server, otherServer, server, otherServer].map(({ context }) => emitDuePosts(context)));

    const posts = await channel.listPosts().finally(() => otherServer.close());
    expect(posts).toHaveLength(1);
  });

  test('is posted after downtime', async () => {
    await runScheduleAt('2027-01-11T18:45:00.000Z');

    expect(await channel.listPosts()).toHaveLength(1);
  });

  test('is not posted after it has left', async () => {
    await runScheduleAt('2027-01-11T19:00:00.000Z');

    expect(await channel.listPosts()).toEqual([]);
  });
});

describe('the recap', () => {
  function recordDonations(week: string): Promise<void> {
    return leader.execute(setDonations, { week, entries: [{ memberId: leader.memberId, value: 48_300 }] });
  }

  test('is posted once, from Monday 18:00 in the alliance time zone', async () => {
    await recordDonations('2027-01-04');

    await runScheduleAt('2027-01-11T16:59:00.000Z');
    expect(await channel.listPosts()).toEqual([]);
    await runScheduleAt('2027-01-11T17:00:00.000Z');
    await runScheduleAt('2027-01-12T17:00:00.000Z');
    expect(await channel.listPosts()).toEqual([
      '**Weekly recap: 4 Jan to 10 Jan**\n\n**Donations** · 48.3K in total\nTop: Kestrel 48.3K',
    ]);
  });

  test('names each Storm’s result and best players', async () => {
    await leader.execute(setDiscordTopic, { topic: 'signups', isEnabled: false });
    const matchId = await addMatch(leader);
    server.clock.setTime('2027-01-16T10:00:00.000Z');
    await leader.execute(setMatchScores, {
      matchId,
      entries: [{ memberId: leader.memberId, category: 'total', value: 2_500_000 }],
    });
    await leader.execute(closeMatch, { matchId, result: 'win', opponent: '', ownScore: null, opponentScore: null });

    await runScheduleAt('2027-01-18T17:00:00.000Z');

    expect(await channel.listPosts()).toEqual([
      '**Weekly recap: 11 Jan to 17 Jan**\n\n**Desert Storm** · team A won · 2.5M in total\nTop: Kestrel 2.5M',
    ]);
  });

  test('covers only the latest week after downtime', async () => {
    await recordDonations('2027-01-04');
    await recordDonations('2027-01-11');

    await runScheduleAt('2027-01-21T09:00:00.000Z');

    expect(await channel.listPosts()).toEqual([expect.stringContaining('11 Jan to 17 Jan')]);
  });

  test('is not posted for a week that was due before connecting', async () => {
    await recordDonations('2026-12-28');

    await runScheduleAt('2027-01-11T10:05:00.000Z');

    expect(await channel.listPosts()).toEqual([]);
  });

  test('is not posted for a week without records', async () => {
    await runScheduleAt('2027-01-11T17:00:00.000Z');

    expect(await channel.listPosts()).toEqual([]);
  });
});
