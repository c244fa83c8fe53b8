import { removeDiscordWebhook } from '@alliance/core/discord/discordCommands';
import { expect, test } from '../browser/fixtures.ts';
import { connectDiscord, createWebhookUrl } from '../support/discord.ts';

test('Discord from setup to a broken webhook', async ({ openPhone, server }) => {
  const { nextResultsByToken } = server.fakes.discordSender;
  const { url, token } = createWebhookUrl();
  const phone = await openPhone('freeLeader', '/discord');
  await expect(phone.getText('Post to your Discord')).toBeVisible();
  await phone.capture('discord-setup');

  await phone.getField('Webhook address').fill('https://discord.gg/ironhive');
  await phone.getButton('Connect').click();
  await expect(phone.getText(/^Paste an address that starts with/)).toBeVisible();
  await phone.capture('discord-setup-invalid');

  nextResultsByToken.set(token, [{ status: 'broken' }]);
  await phone.getField('Webhook address').fill(url);
  await phone.getButton('Connect').click();
  await expect(phone.getText(/^Discord doesn’t know this webhook/)).toBeVisible();
  await phone.capture('discord-setup-refused');

  await phone.getButton('Connect').click();
  await expect(phone.getText('Connected')).toBeVisible();
  await phone.restart();
  await expect(phone.getText('Connected')).toBeVisible();
  await phone.capture('discord-connected');

  nextResultsByToken.set(token, [{ status: 'unreachable' }, { status: 'rejected' }, { status: 'broken' }]);
  for (const [title, state] of [
    ['Discord isn’t answering', 'unreachable'],
    ['Last post refused', 'rejected'],
    ['Posting has stopped', 'broken'],
  ] as const) {
    await expect(phone.getButton('Send a test')).toHaveAttribute('aria-busy', 'false');
    await phone.getButton('Send a test').click();
    await expect(phone.getText(title)).toBeVisible();
    await phone.capture(`discord-${state}`);
  }

  await phone.getButton('Add a new webhook').click();
  await expect(phone.getText('Replace webhook')).toBeVisible();
  await phone.capture('discord-replace');
  await phone.getButton('Cancel').click();

  await phone.getButton('More actions').click();
  await phone.capture('discord-menu');
  await phone.getButton('Remove webhook').click();
  await expect(phone.getText('Stop posting to Discord?')).toBeVisible();
  await phone.capture('discord-remove');
  await phone.getButton('Cancel').click();

  await phone.setOffline(true);
  await expect(phone.getButton('Add a new webhook')).toBeDisabled();
  await phone.capture('discord-offline');
});

test('Discord as an R4 sees it', async ({ openPhone, demo }) => {
  await demo.leader.execute(removeDiscordWebhook, {});
  const phone = await openPhone('officer', '/discord');
  await expect(phone.getText('Discord isn’t connected')).toBeVisible();
  await phone.capture('discord-officer-empty');

  await connectDiscord(demo.leader);
  await expect(phone.getText('Only the R5 can change this.')).toBeVisible();
  await phone.capture('discord-officer');
});
