import * as v from 'valibot';
import { defineTable } from '../records/table.ts';

const AnnouncementSchema = v.object({
  id: v.string(),
  authorId: v.string(),
  text: v.string(),
  isPinned: v.boolean(),
  postedAt: v.string(),
  editedAt: v.nullable(v.string()),
});
export type Announcement = v.InferOutput<typeof AnnouncementSchema>;

export const announcements = defineTable({
  name: 'announcements',
  schema: AnnouncementSchema,
  keyFields: ['id'],
  indexFields: [],
  readers: 'alliance',
});

/** The announcements that a member has seen, on any device. */
export const announcementReads = defineTable({
  name: 'announcementReads',
  schema: v.object({ memberId: v.string(), announcementIds: v.array(v.string()) }),
  keyFields: ['memberId'],
  indexFields: [],
  readers: 'owner',
});
