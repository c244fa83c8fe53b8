export type DiscordEvent = { type: 'trainPostDue'; date: string } | { type: 'recapPostDue'; week: string };
