import range from 'lodash/range.js';
import { describe, expect, test } from 'vitest';
import { getHub } from '../hub/hub.ts';
import type { Member } from '../members/tables.ts';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { addMinutes } from '../time/timestamp.ts';
import {
  deleteAnnouncement,
  editAnnouncement,
  markAnnouncementsRead,
  postAnnouncement,
  setAnnouncementPinned,
} from './announcementCommands.ts';
import { listAnnouncements, listUnreadAnnouncements } from './announcementQueries.ts';
import { announcementReads } from './tables.ts';

async function postText(alliance: TestAlliance, text: string, isPinned = false): Promise<string> {
  const announcementId = alliance.createId();
  alliance.currentTime = addMinutes(alliance.currentTime, 1);
  await alliance.execute(postAnnouncement, { announcementId, text, isPinned });
  return announcementId;
}

function listUnreadTexts({ view, currentTime }: TestAlliance, member: Member): string[] {
  return listUnreadAnnouncements(view, member.id, currentTime).map(({ text }) => text);
}

describe('posting', () => {
  test('accepts 500 code points', async () => {
    const alliance = new TestAlliance();

    await postText(alliance, '🐺'.repeat(500));

    expect(listAnnouncements(alliance.view)).toMatchObject([{ text: '🐺'.repeat(500), authorId: alliance.leader.id }]);
  });

  test.each([
    ['501 characters', 'a'.repeat(501)],
    ['only white space', ' \n '],
  ])('refuses %s', async (_name, text) => {
    await expect(postText(new TestAlliance(), text)).rejects.toMatchObject({ code: 'invalidInput' });
  });

  test('deletes the oldest unpinned announcement beyond 100', async () => {
    const alliance = new TestAlliance();

    for (const index of range(101)) await postText(alliance, `Post ${index}`, index === 0);

    const texts = listAnnouncements(alliance.view).map(({ text }) => text);
    expect(texts).toHaveLength(100);
    expect(texts.slice(-2)).toEqual(['Post 2', 'Post 0']);
  });
});

describe('editing', () => {
  test('records the time of the edit', async () => {
    const alliance = new TestAlliance();
    const announcementId = await postText(alliance, 'Friday');

    await alliance.execute(editAnnouncement, { announcementId, text: 'Saturday' });

    expect(listAnnouncements(alliance.view)).toMatchObject([
      { text: 'Saturday', editedAt: '2027-01-11T10:01:00.000Z' },
    ]);
  });

  test('emits no second event', async () => {
    const alliance = new TestAlliance();
    const announcementId = await postText(alliance, 'Friday');

    await alliance.execute(editAnnouncement, { announcementId, text: 'Saturday' });

    expect(alliance.events).toEqual([{ type: 'announcementPosted', announcementId }]);
  });

  test('does not restore a deleted announcement', async () => {
    const alliance = new TestAlliance();
    const announcementId = await postText(alliance, 'Friday');
    await alliance.execute(deleteAnnouncement, { announcementId });

    const edit = alliance.execute(editAnnouncement, { announcementId, text: 'Saturday' });

    await expect(edit).rejects.toMatchObject({ code: 'notFound' });
  });
});

test('refuses a fourth pinned announcement', async () => {
  const alliance = new TestAlliance();
  for (const text of ['First', 'Second', 'Third']) await postText(alliance, text, true);
  const announcementId = await postText(alliance, 'Fourth');

  const pinning = alliance.execute(setAnnouncementPinned, { announcementId, isPinned: true });

  await expect(pinning).rejects.toMatchObject({ code: 'tooManyPinned', values: { limit: 3 } });
});

describe('unread state', () => {
  test('excludes the author', async () => {
    const alliance = new TestAlliance();

    await postText(alliance, 'Friday');

    expect(listUnreadTexts(alliance, alliance.leader)).toEqual([]);
  });

  test('keeps an announcement that was posted before a queued mark arrived', async () => {
    const alliance = new TestAlliance();
    const member = alliance.addMember();
    const seenId = await postText(alliance, 'Seen');
    await postText(alliance, 'Not seen');

    await alliance.execute(markAnnouncementsRead, { announcementIds: [seenId] }, member);

    expect(listUnreadTexts(alliance, member)).toEqual(['Not seen']);
  });

  test('ends after 14 days unless the announcement is pinned', async () => {
    const alliance = new TestAlliance();
    await postText(alliance, 'Rules', true);
    await postText(alliance, 'Friday');

    alliance.currentTime = '2027-01-25T10:02:00.000Z';

    expect(listUnreadTexts(alliance, alliance.addMember())).toEqual(['Rules']);
  });

  test('stores only the ids of existing announcements', async () => {
    const alliance = new TestAlliance();
    const announcementId = await postText(alliance, 'Friday');

    await alliance.execute(markAnnouncementsRead, { announcementIds: [announcementId, alliance.createId()] });

    expect(alliance.view.list(announcementReads)).toMatchObject([{ announcementIds: [announcementId] }]);
  });

  test('is one Hub item with the latest text', async () => {
    const alliance = new TestAlliance();
    const { id: memberId, rank } = alliance.addMember({ totalPower: 1 });
    await postText(alliance, 'Older');
    await postText(alliance, 'Newer');

    const { needsYou } = getHub({ view: alliance.view, actor: { memberId, rank }, currentTime: alliance.currentTime });

    expect(needsYou.filter(({ type }) => type === 'unreadAnnouncements')).toMatchObject([
      { count: 2, latestAnnouncement: { text: 'Newer' } },
    ]);
  });
});
