import { randomUUID } from 'node:crypto';
import { deleteAnnouncement, postAnnouncement } from '@alliance/core/announcements/announcementCommands';
import { expect, test } from '../browser/fixtures.ts';

test('announcements for a member', async ({ openPhone, demo }) => {
  const text = 'Marshal’s Guard tonight, half an hour after the train. Send your strongest squad first.';
  await demo.leader.execute(postAnnouncement, { announcementId: randomUUID(), text, isPinned: false });
  const phone = await openPhone('member');
  await phone.getButton('New announcement').scrollIntoViewIfNeeded();
  await phone.capture('announcement-hub');

  await phone.getButton('New announcement').click();
  await expect(phone.getText('New')).toBeVisible();
  await phone.capture('announcement-list-member');
});

test('announcements for an officer', async ({ openPhone, demo }) => {
  const phone = await openPhone('leader', '/announcements');
  await expect(phone.getText('New')).toBeVisible();
  await phone.capture('announcement-list-officer');

  await phone.getButton('Actions for the announcement by Kestrel').first().click();
  await phone.capture('announcement-menu');
  await phone.getButton('Edit', { exact: true }).click();
  await expect(phone.getText('Edit announcement')).toBeVisible();
  await phone.capture('announcement-edit');

  const announcementId = randomUUID();
  await demo.leader.execute(postAnnouncement, { announcementId, text: 'Rally at the east gate.', isPinned: false });
  await phone.openLink(`/announcements/${announcementId}`);
  await expect(phone.getText('Edit announcement')).toBeVisible();
  await demo.leader.execute(deleteAnnouncement, { announcementId });
  await expect(phone.getText(/^Another officer deleted/)).toBeVisible();
  await phone.capture('announcement-deleted-while-editing');

  await phone.openLink(`/announcements/${randomUUID()}`);
  await expect(phone.getText('This announcement is gone')).toBeVisible();
  await phone.capture('announcement-gone');
});

test('announcements in a new alliance', async ({ openPhone }) => {
  const phone = await openPhone('freeLeader', '/announcements');
  await expect(phone.getText('No announcements yet')).toBeVisible();
  await phone.capture('announcement-empty');

  await phone.getButton('New announcement').click();
  await phone.getButton('Post', { exact: true }).click();
  await expect(phone.getText('Fill this in.')).toBeVisible();
  await phone.capture('announcement-new-error');

  await phone.getField('Message').fill('Shields up before reset, and keep your troops at home. '.repeat(10));
  await expect(phone.getText('500 / 500')).toBeVisible();
  await phone.capture('announcement-new-limit');

  await phone.setOffline(true);
  await phone.getField('Message').fill('Welcome to Iron Hive! Shields up before Saturday’s reset.');
  await phone.getButton('Post', { exact: true }).click();
  await expect(phone.getText('Pending')).toBeVisible();
  await phone.capture('announcement-pending');
});
