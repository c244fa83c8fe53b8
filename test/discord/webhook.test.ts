import { randomUUID } from 'node:crypto';
import { postAnnouncement } from '@alliance/core/announcements/announcementCommands';
import { removeDiscordWebhook, setDiscordTopic } from '@alliance/core/discord/discordCommands';
import { discordSettings, discordWebhooks } from '@alliance/core/discord/tables';
import { deliverPost } from '@alliance/server/discord/discordJobs';
import { beforeEach, describe, expect, test } from 'vitest';
import { createLeader, createMemberUser } from '../support/alliances.ts';
import { connectDiscord, createWebhookUrl } from '../support/discord.ts';
import type { Reply } from '../support/http.ts';
import { startFileServer } from '../support/startFileServer.ts';
import type { TestUser } from '../support/TestUser.ts';
import { DiscordChannel } from './DiscordChannel.ts';

const POST = '**Announcement from Kestrel**\nShields up';

const server = await startFileServer();
const { discordSender } = server.fakes;
let channel: DiscordChannel;

beforeEach(async () => {
  channel = await DiscordChannel.connect(server);
});

function putWebhook(leader: TestUser, url: string): Promise<Reply> {
  return leader.request('PUT', `/alliances/${leader.allianceId}/discord/webhook`, { url });
}

function sendTestPost(): Promise<Reply> {
  return channel.leader.request('POST', `/alliances/${channel.leader.allianceId}/discord/test-post`);
}

async function announce(): Promise<string> {
  const announcementId = randomUUID();
  await channel.leader.execute(postAnnouncement, { announcementId, text: 'Shields up', isPinned: false });
  return announcementId;
}

describe('connecting', () => {
  test('posts a test message and turns every topic on', async () => {
    expect(discordSender.posts.at(-1)?.content).toMatch(/^\*\*\\\[WOLF\\] Night Wolves is connected\*\*/);
    expect(await channel.getSettings()).toMatchObject({
      status: 'connected',
      topics: ['signups', 'rosters', 'train', 'announcements', 'recap'],
    });
  });

  test('refuses the address of another site without a request', async () => {
    const { url, token } = createWebhookUrl();

    const reply = await putWebhook(channel.leader, url.replace('discord.com', 'example.com'));

    expect(reply.body).toEqual({ refusal: { code: 'invalidInput', values: { field: 'url', rule: 'regex' } } });
    expect(discordSender.posts.map((post) => post.token)).not.toContain(token);
  });

  test.each([
    ['broken', 'discordWebhookUnknown'],
    ['rejected', 'discordPostRejected'],
    ['unreachable', 'discordUnreachable'],
    ['rateLimited', 'rateLimited'],
  ] as const)('keeps the current webhook when the new one is %s', async (status, refusalCode) => {
    const { url, token } = createWebhookUrl();
    discordSender.nextResultsByToken.set(token, [{ status }]);

    expect((await putWebhook(channel.leader, url)).refusalCode).toBe(refusalCode);
    expect(await server.getRecords(channel.leader.allianceId).get(discordWebhooks, {})).toMatchObject({
      token: channel.token,
    });
  });

  test('a replacement keeps the topics', async () => {
    await channel.leader.execute(setDiscordTopic, { topic: 'train', isEnabled: false });

    await connectDiscord(channel.leader);

    expect((await channel.getSettings())?.topics).toEqual(['signups', 'rosters', 'announcements', 'recap']);
  });

  test('refuses the eleventh test post in ten minutes', async () => {
    for (let postIndex = 1; postIndex < 10; postIndex += 1) expect((await sendTestPost()).status).toBe(200);

    expect((await sendTestPost()).refusalCode).toBe('rateLimited');
  });
});

test('the token is in no reply, snapshot, log line, change log entry or job', async () => {
  const leader = await createLeader(server);
  const { url, token } = createWebhookUrl();
  const replies = [await putWebhook(leader, `${url}/invalid`), await putWebhook(leader, url)];
  discordSender.nextResultsByToken.set(token, [{ status: 'unreachable', pauseSeconds: 0 }]);
  await leader.execute(postAnnouncement, { announcementId: randomUUID(), text: 'Shields up', isPinned: false });
  await channel.listPosts();

  const { database, jobs } = server.context;
  const observedText = JSON.stringify({
    replies,
    snapshot: await leader.pull(),
    logLines: server.logLines,
    changeLog: await database.selectFrom('changeLog').selectAll().execute(),
    jobs: [await jobs.boss.findJobs('discord'), await jobs.boss.findJobs('discord-retry')],
  });
  expect(observedText).toContain('A Discord post failed');
  expect(observedText).not.toContain(token);
});

test('a member receives no Discord settings', async () => {
  const member = await createMemberUser(server, channel.leader, 'Pim');

  expect((await member.getVisibleRecords()).list(discordSettings)).toEqual([]);
});

test('removal deletes the address and ends posting', async () => {
  await channel.leader.execute(removeDiscordWebhook, {});
  await announce();

  expect(await channel.listPosts()).toEqual([]);
  expect(await server.getRecords(channel.leader.allianceId).list(discordWebhooks)).toEqual([]);
});

describe('a failed post', () => {
  test('is retried until it is posted once', async () => {
    channel.setNextResults({ status: 'unreachable', pauseSeconds: 0 }, { status: 'rateLimited', pauseSeconds: 0 });

    await announce();

    expect(await channel.listPosts()).toEqual([POST]);
    expect((await channel.getSettings())?.status).toBe('connected');
  });

  test('to a deleted webhook shows as broken and ends posting', async () => {
    channel.setNextResults({ status: 'broken' });

    await announce();
    await announce();

    expect(await channel.listPosts()).toEqual([]);
    expect((await channel.getSettings())?.status).toBe('broken');
  });

  test('that Discord rejects is dropped, and the next one is posted', async () => {
    channel.setNextResults({ status: 'rejected' });

    await announce();
    await announce();

    expect(await channel.listPosts()).toEqual([POST]);
  });

  test('with a rate limit pauses the webhook until that limit ends', async () => {
    channel.setNextResults({ status: 'rateLimited', pauseSeconds: 90 });
    await sendTestPost();

    server.clock.advanceMinutes(1);
    expect((await sendTestPost()).body).toEqual({
      refusal: { code: 'rateLimited', values: { retryAfterSeconds: 30 } },
    });
    server.clock.advanceMinutes(1);
    expect((await sendTestPost()).status).toBe(200);
  });

  test.each([
    { result: { status: 'rateLimited', pauseSeconds: 2.3 }, retryCount: 0, delaySeconds: 3 },
    { result: { status: 'unreachable' }, retryCount: 0, delaySeconds: 5 },
    { result: { status: 'unreachable' }, retryCount: 3, delaySeconds: 40 },
    { result: { status: 'unreachable' }, retryCount: 10, delaySeconds: null },
  ] as const)(
    'with status $result.status after $retryCount retries has the delay $delaySeconds',
    async ({ result, retryCount, delaySeconds }) => {
      const event = { type: 'announcementPosted', announcementId: await announce() } as const;
      await channel.listPosts();
      channel.setNextResults(result);

      expect(await deliverPost(server.context, { allianceId: channel.leader.allianceId, event, retryCount })).toBe(
        delaySeconds,
      );
    },
  );
});
