import { removeDiscordWebhook, setDiscordTopic } from '@alliance/core/discord/discordCommands';
import { connectDiscord, createWebhookUrl } from '../../support/discord.ts';
import { LEADER, type PermissionCase } from '../permissionCase.ts';

export default [
  {
    route: 'PUT /alliances/:allianceId/discord/webhook',
    allowedRoles: LEADER,
    prepare: ({ allianceId }) => ({
      path: `/alliances/${allianceId}/discord/webhook`,
      body: { url: createWebhookUrl().url },
    }),
  },
  {
    route: 'POST /alliances/:allianceId/discord/test-post',
    allowedRoles: LEADER,
    async prepare({ allianceId, leader }) {
      await connectDiscord(leader);
      return { path: `/alliances/${allianceId}/discord/test-post` };
    },
  },
  {
    command: setDiscordTopic,
    allowedRoles: LEADER,
    async prepare({ leader }) {
      await connectDiscord(leader);
      return { topic: 'recap', isEnabled: false };
    },
  },
  {
    command: removeDiscordWebhook,
    allowedRoles: LEADER,
    async prepare({ leader }) {
      await connectDiscord(leader);
      return {};
    },
  },
] satisfies PermissionCase[];
