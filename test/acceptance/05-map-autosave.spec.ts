import { planAssignments } from '@alliance/core/plans/tables';
import { arrangeCanyonRoster } from '../browser/arrangeCanyon.ts';
import { expect, test } from '../browser/fixtures.ts';
import type { Phone } from '../browser/Phone.ts';

async function assignToveToDataCenter(phone: Phone): Promise<void> {
  await phone.getButton('Data 1, 0 players').click();
  await phone.getButton('Add Tove').click();
  await expect(phone.getButton('Data 1, 1 player')).toBeVisible();
}

async function expectToveAtDataCenter(phone: Phone): Promise<void> {
  await phone.getButton('Data 1, 1 player').click();
  await expect(phone.getButton('Remove Tove')).toBeVisible();
}

test('a Canyon assignment is still there after the app is killed', async ({ openPhone, demo }) => {
  const key = { matchId: await arrangeCanyonRoster(demo), memberId: (await demo.getMember('Tove')).id };
  const phone = await openPhone('officer', `/matches/${key.matchId}?tab=map`);

  await assignToveToDataCenter(phone);
  await phone.restart();

  await expectToveAtDataCenter(phone);
  await expect(phone.getText('Saved')).toBeVisible();
  expect((await demo.records.get(planAssignments, key))?.postIds).toEqual(['data1', 'data1', 'data1']);
});

test('an assignment made offline survives a kill and syncs once back online', async ({ openPhone, demo }) => {
  const key = { matchId: await arrangeCanyonRoster(demo), memberId: (await demo.getMember('Tove')).id };
  const phone = await openPhone('officer', `/matches/${key.matchId}?tab=map`);
  await expect(phone.getText('Saved')).toBeVisible();
  await phone.setOffline(true);

  await assignToveToDataCenter(phone);
  await phone.restart();

  await expectToveAtDataCenter(phone);
  await expect(phone.getText('Pending')).toBeVisible();
  expect(await demo.records.get(planAssignments, key)).toBeUndefined();

  await phone.setOffline(false);

  await expect(phone.getText('Saved')).toBeVisible();
  expect((await demo.records.get(planAssignments, key))?.postIds).toEqual(['data1', 'data1', 'data1']);
});
