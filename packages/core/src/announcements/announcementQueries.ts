import orderBy from 'lodash/orderBy.js';
import type { RecordView } from '../records/recordStore.ts';
import { addMinutes, MINUTES_PER_DAY, type Timestamp } from '../time/timestamp.ts';
import { announcementReads, announcements, type Announcement } from './tables.ts';

/** Keeps the whole backlog from counting as unread for a new member. */
const UNREAD_PERIOD_MINUTES = 14 * MINUTES_PER_DAY;

/** Returns the announcements, newest first. */
export function listAnnouncements(view: RecordView): Announcement[] {
  return orderBy(view.list(announcements), ['postedAt', 'id'], 'desc');
}

/** Returns the pinned or recent announcements of other authors that `memberId` has not seen, newest first. */
export function listUnreadAnnouncements(view: RecordView, memberId: string, currentTime: Timestamp): Announcement[] {
  const readIds = new Set(view.get(announcementReads, { memberId })?.announcementIds);
  const periodStart = addMinutes(currentTime, -UNREAD_PERIOD_MINUTES);
  return listAnnouncements(view).filter(
    ({ id, authorId, isPinned, postedAt }) =>
      authorId !== memberId && !readIds.has(id) && (isPinned || postedAt > periodStart),
  );
}
