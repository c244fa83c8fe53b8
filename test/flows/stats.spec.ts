import { readFile } from 'node:fs/promises';
import { setDonations } from '@alliance/core/contributions/contributionCommands';
import { powerSnapshots } from '@alliance/core/members/tables';
import { writeAlliance } from '@alliance/server/sync/writeAlliance';
import { expect, test } from '../browser/fixtures.ts';
import { setProEndTime } from '../support/alliances.ts';

test('a chart describes a week without a reading as "No record", and reads out a tapped week', async ({
  server,
  demo,
  openPhone,
}) => {
  const memberId = demo.leader.memberId;
  await writeAlliance(server.context, demo.leader.allianceId, async ({ records }) => {
    records.put(powerSnapshots, { memberId, date: '2026-10-26', heroPower: 150_000_000, totalPower: null });
    records.delete(powerSnapshots, { memberId, date: '2026-11-02' });
  });
  const phone = await openPhone('leader', '/stats');
  const chart = phone.page.getByRole('img', { name: /^Hero power by week/ });

  await expect(chart).toHaveAccessibleName(/26 Oct: 150.0M\. 2 Nov: No record\./);
  await chart.click({ position: { x: 44, y: 60 } });

  await expect(phone.getText('Week of 26 Oct')).toBeVisible();
  await expect(phone.getText('150.0M')).toBeVisible();
});

test('the recap loads a week that is older than the cached history', async ({ demo, openPhone }) => {
  const entries = [{ memberId: demo.leader.memberId, value: 12_340 }];
  await demo.leader.execute(setDonations, { week: '2026-06-01', entries });

  const phone = await openPhone('leader', '/stats?tab=recap&week=2026-06-03');

  await expect(phone.getText('1 – 7 Jun 2026')).toBeVisible();
  await expect(phone.getText('12,340')).toBeVisible();
});

test('the recap is shared as a PNG image', async ({ openPhone }) => {
  const phone = await openPhone('member', '/stats?tab=recap&scope=alliance');
  await phone.getButton('Share recap').click();

  const downloadPromise = phone.page.waitForEvent('download');
  await phone.getButton('Share image').click();

  const download = await downloadPromise;
  expect(download.suggestedFilename()).toBe('recap-2027-01-04.png');
  expect((await readFile(await download.path())).subarray(1, 4).toString()).toBe('PNG');
});

test('an open Pro chart turns into the paywall when Pro lapses', async ({ server, demo, openPhone }) => {
  const phone = await openPhone('member', '/stats/trends');
  await expect(phone.getTab('12 weeks')).toBeVisible();

  await setProEndTime(server, demo.leader.allianceId, '2027-01-14T12:00:00.000Z');

  await expect(phone.getText('Advanced charts come with Pro')).toBeVisible();
  await expect(phone.getTab('12 weeks')).toBeHidden();
});
