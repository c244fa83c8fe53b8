import type { AllianceProfile } from '@alliance/core/alliance/tables';
import { announcements } from '@alliance/core/announcements/tables';
import type { DiscordTopic } from '@alliance/core/discord/tables';
import type { AllianceEvent } from '@alliance/core/registry/events';
import type { CalendarDate } from '@alliance/core/time/calendar';
import { getVipId, getVoteCloseTime, hasDeparted, isVoteOpen } from '@alliance/core/train/schedule';
import { trainDays } from '@alliance/core/train/tables';
import { escapeMarkdown, formatReaderTime, joinLines } from './markdown.ts';
import { formatEventTime, formatMemberName, type PostContext } from './postContext.ts';
import { createRecapLines } from './recapPost.ts';
import { createCancellationLines, createStormLines } from './stormPosts.ts';

/** The events that are posted. The compiler requires a topic and a case in `createLines` for each. */
export const POSTED_EVENT_TYPES = [
  'signupsOpened',
  'signupReminderDue',
  'rosterPublished',
  'rosterRoleChanged',
  'matchRescheduled',
  'matchCancelled',
  'starterReplaced',
  'trainPostDue',
  'announcementPosted',
  'recapPostDue',
] as const satisfies readonly AllianceEvent['type'][];

export type PostedEvent = Extract<AllianceEvent, { type: (typeof POSTED_EVENT_TYPES)[number] }>;

export const TOPICS_BY_EVENT_TYPE: Record<PostedEvent['type'], DiscordTopic> = {
  signupsOpened: 'signups',
  signupReminderDue: 'signups',
  rosterPublished: 'rosters',
  rosterRoleChanged: 'rosters',
  matchRescheduled: 'rosters',
  matchCancelled: 'rosters',
  starterReplaced: 'rosters',
  trainPostDue: 'train',
  announcementPosted: 'announcements',
  recapPostDue: 'recap',
};

/** Returns the message for `event`, or null when the current records have made it obsolete. */
export async function createPost(context: PostContext, event: PostedEvent): Promise<string | null> {
  const lines = await createLines(context, event);
  return lines.length > 0 ? joinLines(lines) : null;
}

export function createTestPost({ name, tag }: AllianceProfile): string {
  return joinLines([
    `**${escapeMarkdown(`[${tag}] ${name}`)} is connected**`,
    'This is a test from Alliance Coordinator. Alliance updates will appear in this channel.',
  ]);
}

async function createLines(context: PostContext, event: PostedEvent): Promise<string[]> {
  switch (event.type) {
    case 'signupsOpened':
    case 'signupReminderDue':
    case 'rosterPublished':
    case 'rosterRoleChanged':
    case 'matchRescheduled':
    case 'starterReplaced':
      return createStormLines(context, event);
    case 'matchCancelled':
      return createCancellationLines(context, event);
    case 'trainPostDue':
      return createTrainLines(context, event.date);
    case 'announcementPosted':
      return createAnnouncementLines(context, event.announcementId);
    case 'recapPostDue':
      return createRecapLines(context, event.week);
  }
}

async function createAnnouncementLines(context: PostContext, announcementId: string): Promise<string[]> {
  const announcement = await context.records.get(announcements, { id: announcementId });
  if (!announcement) return [];
  const authorName = await formatMemberName(context, announcement.authorId);
  return [`**Announcement from ${authorName}**`, ...escapeMarkdown(announcement.text).split('\n')];
}

async function createTrainLines(context: PostContext, date: CalendarDate): Promise<string[]> {
  const { records, currentTime } = context;
  const day = await records.get(trainDays, { date });
  if (!day?.conductorId || hasDeparted(day, currentTime)) return [];
  const lines = [
    '**Alliance train**',
    `Leaves ${formatEventTime(context, day.departsAt)}`,
    `Conductor: ${await formatMemberName(context, day.conductorId)}`,
  ];
  const vipId = getVipId(day, currentTime);
  if (vipId !== null) lines.push(`VIP: ${await formatMemberName(context, vipId)}`);
  if (isVoteOpen(day, currentTime))
    lines.push(`Vote for the VIP in the app by ${formatReaderTime(getVoteCloseTime(day))}`);
  return lines;
}
