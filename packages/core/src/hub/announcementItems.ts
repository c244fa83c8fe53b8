import { listUnreadAnnouncements } from '../announcements/announcementQueries.ts';
import type { Announcement } from '../announcements/tables.ts';
import type { BaseHubItem, HubContext } from './hubItem.ts';

export interface AnnouncementHubItem extends BaseHubItem {
  readonly type: 'unreadAnnouncements';
  readonly latestAnnouncement: Announcement;
  readonly count: number;
}

export function listAnnouncementItems({ view, actor, currentTime }: HubContext): AnnouncementHubItem[] {
  const unreadAnnouncements = listUnreadAnnouncements(view, actor.memberId, currentTime);
  const [latestAnnouncement] = unreadAnnouncements;
  if (!latestAnnouncement) return [];
  const count = unreadAnnouncements.length;
  return [
    { type: 'unreadAnnouncements', key: actor.memberId, section: 'needsYou', dueAt: null, latestAnnouncement, count },
  ];
}
