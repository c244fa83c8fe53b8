import { randomUUID } from 'node:crypto';
import { announcementReads, announcements } from '@alliance/core/announcements/tables';
import { members } from '@alliance/core/members/tables';
import { addMinutes } from '@alliance/core/time/timestamp';
import { getMemberByName, type DemoContext } from './demoContext.ts';
import { DEMO_LOGINS } from './logins.ts';

const POSTS = [
  {
    author: 'leader',
    ageHours: 400,
    isPinned: true,
    text: 'House rules\n1. Shield up before Saturday’s reset.\n2. Check the pacts before you hit anyone.\n3. Can’t make a Storm? Say so before the roster is out.',
  },
  {
    author: 'officer',
    ageHours: 98,
    isPinned: false,
    text: 'Welcome to our new arrivals! Add your power on your profile so that we can roster you.',
  },
  {
    author: 'leader',
    ageHours: 51,
    isPinned: false,
    text: 'Save your speed-ups and drone parts for the matching VS day. Last week was closer than it had to be.',
  },
  {
    author: 'officer',
    ageHours: 3,
    isPinned: false,
    text: 'The new hive layout is up. Open the hive map, tap Find me and teleport to your spot before the next Marshal’s Guard.',
  },
] as const;

/** Only the R5 has an unread announcement: the latest one. */
export async function seedAnnouncements({ records, currentTime }: DemoContext): Promise<void> {
  const roster = await records.list(members);
  const getLoginMemberId = (login: 'leader' | 'officer' | 'member'): string =>
    getMemberByName(roster, DEMO_LOGINS[login].memberName).id;
  const posts = POSTS.map(({ author, ageHours, isPinned, text }) => ({
    id: randomUUID(),
    authorId: getLoginMemberId(author),
    text,
    isPinned,
    postedAt: addMinutes(currentTime, -ageHours * 60),
    editedAt: null,
  }));
  for (const post of posts) records.put(announcements, post);

  const announcementIds = posts.map(({ id }) => id);
  records.put(announcementReads, {
    memberId: getLoginMemberId('leader'),
    announcementIds: announcementIds.slice(0, -1),
  });
  records.put(announcementReads, { memberId: getLoginMemberId('officer'), announcementIds });
  records.put(announcementReads, { memberId: getLoginMemberId('member'), announcementIds });
}
