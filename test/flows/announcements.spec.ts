import { randomUUID } from 'node:crypto';
import { deleteAnnouncement, postAnnouncement } from '@alliance/core/announcements/announcementCommands';
import { announcements } from '@alliance/core/announcements/tables';
import { expect, test } from '../browser/fixtures.ts';

const TEXT = 'Rally at the east gate after reset.';

test('an announcement written offline reaches a member’s Hub', async ({ openPhone }) => {
  const member = await openPhone('member');
  const officer = await openPhone('officer', '/announcements');
  await officer.getButton('New announcement').click();
  await officer.setOffline(true);

  await officer.getField('Message').fill(TEXT);
  await officer.getButton('Post', { exact: true }).click();
  await expect(officer.getText('Pending')).toBeVisible();
  await officer.setOffline(false);

  await expect(member.getButton('New announcement')).toContainText(TEXT);
});

test('an announcement read offline leaves the Hub', async ({ openPhone, demo }) => {
  await demo.leader.execute(postAnnouncement, { announcementId: randomUUID(), text: TEXT, isPinned: true });
  const phone = await openPhone('member');
  await phone.setOffline(true);

  await phone.getButton('New announcement').click();
  await expect(phone.getText('New')).toBeVisible();
  await phone.getButton('Back', { exact: true }).click();

  await expect(phone.getText('Needs you')).toBeVisible();
  await expect(phone.getButton('New announcement')).toBeHidden();
});

test('a paste stops at 500 characters, and Copy gives the same text', async ({ openPhone }) => {
  const phone = await openPhone('officer', '/announcements/new');

  await phone.getField('Message').fill('a'.repeat(510));
  await expect(phone.getText('500 / 500')).toBeVisible();
  await phone.getButton('Copy for the game').click();

  expect(await phone.readClipboard()).toBe('a'.repeat(500));
});

test('an edit of an announcement that another officer deletes can be posted again', async ({ openPhone, demo }) => {
  const announcementId = randomUUID();
  await demo.leader.execute(postAnnouncement, { announcementId, text: 'Rally', isPinned: false });
  const phone = await openPhone('officer', `/announcements/${announcementId}`);
  await phone.getField('Message').fill(TEXT);

  await demo.leader.execute(deleteAnnouncement, { announcementId });
  await phone.getButton('Post', { exact: true }).click();

  await expect.poll(async () => (await demo.records.list(announcements)).map(({ text }) => text)).toContain(TEXT);
});
