import { discordSettings, type DiscordSettings } from '@alliance/core/discord/tables';
import type { PostResult } from '@alliance/server/discord/discordSender';
import { expect } from 'vitest';
import { createLeader } from '../support/alliances.ts';
import { connectDiscord } from '../support/discord.ts';
import type { TestServer } from '../support/TestServer.ts';
import type { TestUser } from '../support/TestUser.ts';

const QUEUE_NAMES = ['discord', 'discord-retry'];

/** A new alliance with a webhook, and what the fake sender has posted for it. */
export class DiscordChannel {
  readonly leader: TestUser;
  readonly token: string;
  private readonly server: TestServer;

  private constructor(server: TestServer, leader: TestUser, token: string) {
    this.server = server;
    this.leader = leader;
    this.token = token;
  }

  static async connect(server: TestServer): Promise<DiscordChannel> {
    const leader = await createLeader(server);
    return new DiscordChannel(server, leader, await connectDiscord(leader));
  }

  setNextResults(...results: PostResult[]): void {
    this.server.fakes.discordSender.nextResultsByToken.set(this.token, results);
  }

  /** Returns the posts after the test post of connecting, once every job has run. */
  async listPosts(): Promise<string[]> {
    await expect.poll(() => this.countUnfinishedJobs()).toBe(0);
    const posts = this.server.fakes.discordSender.posts.filter(({ token }) => token === this.token);
    return posts.slice(1).map(({ content }) => content);
  }

  /** Returns the settings as the R5's phone receives them. */
  async getSettings(): Promise<DiscordSettings | undefined> {
    return (await this.leader.getVisibleRecords()).get(discordSettings, {});
  }

  private async countUnfinishedJobs(): Promise<number> {
    const { boss } = this.server.context.jobs;
    // Saves the workers' polling interval.
    for (const worker of boss.getWipData()) boss.notifyWorker(worker.id);
    let jobCount = 0;
    for (const queueName of QUEUE_NAMES) {
      jobCount += (await boss.findJobs(queueName)).filter(({ state }) => state !== 'completed').length;
    }
    return jobCount;
  }
}
