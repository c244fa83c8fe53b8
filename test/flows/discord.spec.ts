import { randomUUID } from 'node:crypto';
import { postAnnouncement } from '@alliance/core/announcements/announcementCommands';
import { discordSettings, discordWebhooks } from '@alliance/core/discord/tables';
import { expect, test } from '../browser/fixtures.ts';
import { createWebhookUrl } from '../support/discord.ts';

test('the R5 replaces the webhook, chooses topics, learns that it broke and removes it', async ({
  openPhone,
  server,
  demo,
}) => {
  const { discordSender } = server.fakes;
  const { url, token } = createWebhookUrl();
  const listTitles = (): string[] =>
    discordSender.posts.filter((post) => post.token === token).map(({ content }) => content.split('\n')[0] ?? '');
  const announce = (text: string): Promise<void> =>
    demo.leader.execute(postAnnouncement, { announcementId: randomUUID(), text, isPinned: false });
  const phone = await openPhone('leader');
  await phone.getTab('Alliance').click();
  await phone.getButton('Discord', { exact: true }).click();

  await phone.getButton('More actions').click();
  await phone.getButton('Replace webhook').click();
  await phone.page.evaluate((text) => navigator.clipboard.writeText(text), url);
  await phone.getButton('Paste').click();
  await expect(phone.getField('Webhook address')).toHaveValue(url);
  await phone.getButton('Connect').click();
  await expect(phone.getText('Connected')).toBeVisible();

  await phone.getField('Weekly recap').click();
  await expect
    .poll(async () => (await demo.records.get(discordSettings, {}))?.topics)
    .toEqual(['signups', 'rosters', 'train', 'announcements']);

  await announce('Shields up before reset');
  await expect.poll(listTitles, { timeout: 15_000 }).toContain('**Announcement from Kestrel**');

  discordSender.nextResultsByToken.set(token, [{ status: 'broken' }]);
  await announce('Rally at 20:00');
  await phone.openLink('/');
  await phone.getButton('Discord posting has stopped').click({ timeout: 15_000 });
  await expect(phone.getText('Posting has stopped')).toBeVisible();

  await phone.getButton('More actions').click();
  await phone.getButton('Remove webhook').click();
  await phone.getButton('Remove', { exact: true }).click();
  await expect(phone.getText('Post to your Discord')).toBeVisible();
  expect(await demo.records.list(discordWebhooks)).toEqual([]);
});
