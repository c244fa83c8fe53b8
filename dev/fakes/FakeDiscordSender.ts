import type { WebhookAddress } from '@alliance/core/discord/webhookUrl';
import type { DiscordSender, PostResult } from '@alliance/server/discord/discordSender';

/** Keeps each accepted post instead of sending it. */
export class FakeDiscordSender implements DiscordSender {
  readonly posts: { token: string; content: string }[] = [];
  /** The results of the next requests with a token. Once they are used up, its requests succeed. */
  readonly nextResultsByToken = new Map<string, PostResult[]>();
  onPost: (content: string) => void = () => {};

  async post({ token }: WebhookAddress, content: string): Promise<PostResult> {
    const result = this.nextResultsByToken.get(token)?.shift() ?? { status: 'posted' };
    if (result.status === 'posted') {
      this.posts.push({ token, content });
      this.onPost(content);
    }
    return result;
  }
}
