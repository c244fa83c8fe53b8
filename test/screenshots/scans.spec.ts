import { randomUUID } from 'node:crypto';
import { DEMO_NAMES } from '../../dev/demo/names.ts';
import { DEMO_TIME } from '../browser/demoTime.ts';
import { expect, test } from '../browser/fixtures.ts';
import { arrangeScreenshot, pickScreenshots, type ArrangedRow } from '../browser/scans.ts';
import { drawResultsMail } from '../scans/reader/drawMail.ts';

const BOARD_ROWS: ArrangedRow[] = DEMO_NAMES.slice(0, 12).map((name, index) => ({
  name,
  value: 17_775_204 - index * 961_639,
  reading: name === 'ŘΛVEN' ? { name: 'RAVEM', confidence: 0.48 } : {},
}));

test('the guided Canyon sequence', async ({ server, demo, openPhone }) => {
  const match = await demo.getMatch('review');
  const phone = await openPhone('officer', `/matches/${match.id}?tab=results`);
  await expect(phone.getButton('Scan the results')).toBeVisible();
  await phone.capture('scans-results-link');
  await phone.getButton('Scan the results').click();
  await expect(phone.getText(/scans used/)).toBeVisible();
  await phone.capture('scans-pick-mail');

  const outcome = { ownScore: 4_812_300, opponentScore: 3_950_120 };
  const box = { left: 60, top: 380, width: 600, height: 90 };
  server.fakes.scanReader.queueOutcome({ ...outcome, result: 'win', confidence: 0.95, box });
  await pickScreenshots(phone, [await drawResultsMail({ storm: 'canyon', ...outcome })]);
  await expect(phone.getField('This part of the screenshot')).toBeVisible();
  await phone.capture('scans-review-mail');
  await phone.getButton('Confirm and save the result').click();
  await expect(phone.getText('Total leaderboard')).toBeVisible();
  await phone.getButton('Skip this step').click();
  await expect(phone.getText('Results mail saved')).toBeHidden({ timeout: 15_000 });

  await pickScreenshots(phone, [
    await arrangeScreenshot(server, 'battle', BOARD_ROWS.slice(0, 7)),
    await arrangeScreenshot(server, 'battle', BOARD_ROWS.slice(5), 6),
  ]);
  await expect(phone.getText('From 2 screenshots · 2 repeats merged')).toBeVisible();
  await expect(phone.getField('This part of the screenshot')).toBeVisible();
  await phone.capture('scans-review');
  await phone.getButton('Edit RAVEM').click();
  await expect(phone.getField('Number')).toBeVisible();
  await phone.getButton('Done').click({ trial: true });
  await phone.capture('scans-edit-row');
  await phone.getButton('Close').click();
  await phone.getButton('ŘΛVEN', { exact: true }).click();
  await phone.capture('scans-review-checked');

  await phone.getTab('Strategy').click();
  const assistRows = BOARD_ROWS.slice(0, 4).map((row) => ({ ...row, reading: { label: 'assist' as const } }));
  await pickScreenshots(phone, [await arrangeScreenshot(server, 'assist', assistRows)]);
  await expect(phone.getButton('Check the board to confirm')).toBeDisabled();
  await phone.capture('scans-other-board');
  await phone.getButton('It’s Strategy').click();
  await phone.getButton('Confirm and save 4 rows').click();
  await expect(phone.getButton('Check attendance')).toBeVisible();
  await phone.capture('scans-saved');
});

test('progress, failures, gaps and the start screen', async ({ server, openPhone }) => {
  const phone = await openPhone('officer', '/scan/review?kind=vs');
  await expect(phone.getText(/scans used/)).toBeVisible();
  await phone.page.evaluate(() => sessionStorage.setItem('photoPermission', 'denied'));
  await phone.getButton('Choose screenshots').click();
  await expect(phone.getText(/isn’t allowed to open your photos/)).toBeVisible();
  await phone.capture('scans-photo-denied');
  await phone.getButton('Settings').click();

  const { scanReader } = server.fakes;
  const image = await arrangeScreenshot(server, 'vs', BOARD_ROWS.slice(4, 9), 5);
  scanReader.queueFailure();
  scanReader.queueFailure();
  const finishRead = scanReader.queueBlockedRead();
  scanReader.queueRows([]);
  await pickScreenshots(phone, [image, image, image, image]);
  await expect(phone.getText('Reading 3 of 4')).toBeVisible();
  await phone.capture('scans-reading');
  finishRead();
  await expect(phone.getText('Positions 3–4 aren’t on any screenshot.')).toBeVisible();
  await phone.capture('scans-review-gaps');
  await phone.waitUntilStored();

  await phone.openLink('/scan');
  await expect(phone.getText('198 / 200')).toBeVisible();
  await phone.capture('scans-start');
  await phone.getButton(/^Participants/).click();
  await phone.getButton(/Desert Storm · Team B/).click({ trial: true });
  await phone.capture('scans-choose-event');
  await phone.getButton(/Desert Storm · Team B/).click();
  await phone.setOffline(true);
  await expect(phone.getButton('Choose screenshots')).toBeDisabled();
  await phone.capture('scans-offline');
  await phone.setOffline(false);

  const participants = BOARD_ROWS.slice(0, 6).map(({ name, value }) => ({ name, value: value * 3 }));
  await pickScreenshots(phone, [await arrangeScreenshot(server, 'participants', participants)]);
  await expect(phone.getButton('Choose the power to confirm')).toBeDisabled();
  await phone.getTab('Hero power').click();
  await phone.getField('Replace the roster too').click();
  await phone.capture('scans-participants');
});

test('the member list', async ({ server, openPhone }) => {
  const phone = await openPhone('leader', '/scan/review?kind=members');
  const rows = ['Kestrel', 'Vesna', 'Grey Heron'].map((name, index) => ({ name, value: 214_800_000 - index * 9e6 }));
  await pickScreenshots(phone, [await arrangeScreenshot(server, 'members', rows)]);
  await expect(phone.getField('This part of the screenshot').first()).toBeVisible();
  await phone.capture('scans-members');
  await phone.getButton('Add 2 as new members').click();
  await phone.getButton('Add', { exact: true }).click();
  await phone.getButton('Confirm and save 3 rows').click();
  await expect(phone.getText('Not on these screenshots')).toBeVisible();
  await phone.capture('scans-members-saved');
});

test('a used-up allowance', async ({ server, demo, openPhone }) => {
  const batch = { allianceId: demo.leader.allianceId, kind: 'power', status: 'saved', startedAt: DEMO_TIME } as const;
  await server.context.database
    .insertInto('scanBatches')
    .values(Array.from({ length: 200 }, () => ({ ...batch, id: randomUUID() })))
    .execute();
  const phone = await openPhone('officer', '/scan/review?kind=power');
  await expect(phone.getText(/^All 200 scans/)).toBeVisible();
  await expect(phone.getButton('Choose screenshots')).toBeDisabled();
  await phone.capture('scans-allowance-used');
});

test('the paywall', async ({ openPhone }) => {
  const phone = await openPhone('freeLeader', '/scan');
  await expect(phone.getText('Scans come with Pro')).toBeVisible();
  await phone.capture('scans-paywall');
});
