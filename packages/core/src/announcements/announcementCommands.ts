import sortBy from 'lodash/sortBy.js';
import * as v from 'valibot';
import { requireOfficer } from '../members/ranks.ts';
import { defineCommand } from '../records/command.ts';
import { IdSchema } from '../records/id.ts';
import type { RecordStore } from '../records/recordStore.ts';
import { Refusal } from '../records/refusal.ts';
import { AnnouncementTextSchema, MAX_ANNOUNCEMENT_COUNT, MAX_PINNED_COUNT } from './limits.ts';
import { announcementReads, announcements } from './tables.ts';

async function requirePinCapacity(records: RecordStore): Promise<void> {
  const pinnedCount = (await records.list(announcements)).filter(({ isPinned }) => isPinned).length;
  if (pinnedCount >= MAX_PINNED_COUNT) throw new Refusal('tooManyPinned', { limit: MAX_PINNED_COUNT });
}

async function deleteOldestIfFull(records: RecordStore): Promise<void> {
  const storedAnnouncements = await records.list(announcements);
  if (storedAnnouncements.length < MAX_ANNOUNCEMENT_COUNT) return;
  const [oldestAnnouncement] = sortBy(storedAnnouncements, ['isPinned', 'postedAt', 'id']);
  if (oldestAnnouncement) records.delete(announcements, oldestAnnouncement);
}

export const postAnnouncement = defineCommand({
  name: 'postAnnouncement',
  input: v.object({ announcementId: IdSchema, text: AnnouncementTextSchema, isPinned: v.boolean() }),
  getTypedText: ({ text }) => text,
  async execute({ records, actor, currentTime, emit }, { announcementId, text, isPinned }) {
    requireOfficer(actor);
    if (await records.get(announcements, { id: announcementId })) throw new Refusal('alreadyExists');
    if (isPinned) await requirePinCapacity(records);
    await deleteOldestIfFull(records);
    records.put(announcements, {
      id: announcementId,
      authorId: actor.memberId,
      text,
      isPinned,
      postedAt: currentTime,
      editedAt: null,
    });
    emit({ type: 'announcementPosted', announcementId });
  },
});

export const editAnnouncement = defineCommand({
  name: 'editAnnouncement',
  input: v.object({ announcementId: IdSchema, text: AnnouncementTextSchema }),
  getTypedText: ({ text }) => text,
  async execute({ records, actor, currentTime }, { announcementId, text }) {
    requireOfficer(actor);
    const announcement = await records.getOrThrow(announcements, { id: announcementId });
    if (announcement.text !== text) records.put(announcements, { ...announcement, text, editedAt: currentTime });
  },
});

export const setAnnouncementPinned = defineCommand({
  name: 'setAnnouncementPinned',
  input: v.object({ announcementId: IdSchema, isPinned: v.boolean() }),
  async execute({ records, actor }, { announcementId, isPinned }) {
    requireOfficer(actor);
    const announcement = await records.getOrThrow(announcements, { id: announcementId });
    if (announcement.isPinned === isPinned) return;
    if (isPinned) await requirePinCapacity(records);
    records.put(announcements, { ...announcement, isPinned });
  },
});

export const deleteAnnouncement = defineCommand({
  name: 'deleteAnnouncement',
  input: v.object({ announcementId: IdSchema }),
  async execute({ records, actor }, { announcementId }) {
    requireOfficer(actor);
    records.delete(announcements, { id: announcementId });
  },
});

/** Takes ids instead of a time, so that an announcement posted while the phone was offline stays unread. */
export const markAnnouncementsRead = defineCommand({
  name: 'markAnnouncementsRead',
  input: v.object({ announcementIds: v.pipe(v.array(IdSchema), v.maxLength(MAX_ANNOUNCEMENT_COUNT)) }),
  async execute({ records, actor: { memberId } }, { announcementIds }) {
    const storedReads = await records.get(announcementReads, { memberId });
    const readIds = new Set([...(storedReads?.announcementIds ?? []), ...announcementIds]);
    const existingIds = (await records.list(announcements)).map(({ id }) => id);
    records.put(announcementReads, { memberId, announcementIds: existingIds.filter((id) => readIds.has(id)).sort() });
  },
});
