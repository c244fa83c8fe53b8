import { scores } from '@alliance/core/scores/tables';
import { expect, test } from '../browser/fixtures.ts';
import { arrangeScreenshot, pickScreenshots } from '../browser/scans.ts';

test('a scanned Battle leaderboard saves only after its review is confirmed', async ({ server, demo, openPhone }) => {
  const match = await demo.getMatch('review');
  const listScores = (): Promise<unknown> => demo.records.listBy(scores, 'eventId', match.id);
  const image = await arrangeScreenshot(server, 'battle', [
    { name: 'Orla', value: 17_775_204 },
    { name: 'Crowan', value: 9_120_455 },
  ]);
  const phone = await openPhone('officer', `/matches/${match.id}?tab=results`);

  await phone.getButton('Scan the results').click();
  await phone.getTab('Battle').click();
  await pickScreenshots(phone, [image]);

  await expect(phone.getButton('Check 1 row to confirm')).toBeDisabled();
  expect(await listScores()).toEqual([]);

  await phone.getButton('Skip', { exact: true }).click();

  await expect(phone.getButton('Confirm and save 1 row')).toBeEnabled();
  expect(await listScores()).toEqual([]);

  await phone.getButton('Confirm and save 1 row').click();

  await expect(phone.getText('Assist leaderboard')).toBeVisible();
  expect(await listScores()).toMatchObject([
    { memberId: (await demo.getMember('Orla')).id, category: 'battle', value: 17_775_204, source: 'scan' },
  ]);
});
