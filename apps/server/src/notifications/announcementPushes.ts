import { announcements } from '@alliance/core/announcements/tables';
import { findMemberName, type Push, type PushContext } from './push.ts';

export async function createAnnouncementPushes(context: PushContext, announcementId: string): Promise<Push[]> {
  const announcement = await context.records.get(announcements, { id: announcementId });
  if (!announcement) return [];
  const { authorId, text } = announcement;
  return [
    {
      category: 'announcements',
      memberIds: context.activeMembers.map((member) => member.id).filter((memberId) => memberId !== authorId),
      title: `Announcement from ${findMemberName(context, authorId) ?? context.profile.name}`,
      // 500 code points take at most 2,000 bytes, within the 4,096 of a push payload.
      body: text,
      path: '/announcements',
    },
  ];
}
