import { readFile } from 'node:fs/promises';
import { battlePlans, planAssignments, savedPlans } from '@alliance/core/plans/tables';
import { setBriefing } from '@alliance/core/storms/matchCommands';
import { stormMatches } from '@alliance/core/storms/tables';
import { arrangeCanyonRoster } from '../browser/arrangeCanyon.ts';
import { arrangeSignups } from '../browser/arrangeSignups.ts';
import { getDemoUser } from '../browser/Demo.ts';
import { expect, test } from '../browser/fixtures.ts';

test('25 sign-ups become a roster, a staffed map and a copied briefing in at most ten taps', async ({
  server,
  openPhone,
}) => {
  const leader = await getDemoUser(server, 'freeLeader');
  const records = server.getRecords(leader.allianceId);
  const matchId = await arrangeSignups(leader);
  const phone = await openPhone('freeLeader', '/events');
  let tapCount = 0;
  await phone.page.exposeFunction('countTap', () => (tapCount += 1));
  await phone.page.evaluate("addEventListener('pointerdown', () => countTap(), { capture: true })");

  await phone.getButton(/Desert Storm/).click();
  await phone.getButton('Auto-assign').click();
  await phone.getButton('Confirm roster').click();
  await phone.getButton('Choose a strategy').click();
  await phone.getButton('Confirm plan').click();
  await phone.getTab('Briefing').click();
  await phone.getButton('Copy the battle plan').click();

  await expect(phone.getText('Copied')).toBeVisible();
  expect(tapCount).toBe(7);
  const briefing = await phone.readClipboard();
  expect(briefing.length).toBeLessThanOrEqual(500);
  expect(new Set(briefing.match(/Player\d\d/g)).size).toBe(25);
  await expect.poll(() => records.list(planAssignments)).toHaveLength(20);
  expect((await records.list(planAssignments)).flatMap(({ postIds }) => postIds)).not.toContain(null);
  expect(await records.get(stormMatches, { id: matchId })).toMatchObject({ preparation: 'rostered' });
});

test('a proposal that is discarded changes nothing', async ({ openPhone, demo }) => {
  const matchId = await arrangeCanyonRoster(demo);
  const phone = await openPhone('officer', `/matches/${matchId}?tab=map`);

  await phone.getButton('Choose a strategy').click();
  await expect(phone.getButton('Tower, 4 players')).toBeVisible();
  await phone.getButton('Discard').click();

  await expect(phone.getButton('Tower, 0 players')).toBeVisible();
  expect(await demo.records.listBy(planAssignments, 'matchId', matchId)).toEqual([]);
});

test('a label is saved when the officer taps another building straight after typing', async ({ openPhone, demo }) => {
  const matchId = await arrangeCanyonRoster(demo);
  const phone = await openPhone('officer', `/matches/${matchId}?tab=map`);

  await phone.getButton('Change the label').click();
  await phone.getField('Label').fill('North');
  await phone.getButton(/^Data 1/).click();

  await expect.poll(async () => (await demo.records.get(battlePlans, { matchId }))?.labels).toEqual({ tower: 'North' });
});

test('a plan saved from a closed match staffs a later match after a review', async ({ openPhone, demo }) => {
  const matchId = await arrangeCanyonRoster(demo);
  const phone = await openPhone('officer', `/matches/${(await demo.getMatch('closed')).id}/saved-plans`);
  await phone.getField('Plan name').fill('Last Thursday');
  await phone.getButton('Save plan').click();
  await expect.poll(() => demo.records.listBy(savedPlans, 'stormType', 'canyon')).toHaveLength(2);

  await phone.openLink(`/matches/${matchId}?tab=map`);
  await phone.getButton('Faction').click();
  await phone.getButton('Rulebringers').click();
  await phone.getButton('Saved plans').click();
  await phone.getButton(/^Last Thursday/).click();
  await expect(phone.getText('Not starting this time')).toBeVisible();
  await phone.getButton('Confirm plan').click();

  await expect(phone.getTab('Map')).toBeVisible();
  await expect(phone.getButton('Tower, 5 players')).toBeVisible();
  await expect.poll(async () => (await demo.records.get(battlePlans, { matchId }))?.strategyId).toBe('defensive');
});

test('unsaved briefing text survives another officer’s save and a restart', async ({ openPhone, demo }) => {
  const { id: matchId } = await demo.getMatch('rostered');
  const phone = await openPhone('officer', `/matches/${matchId}?tab=briefing`);
  await phone.getField('Briefing').fill('Shields off at 17:55.');

  await demo.leader.execute(setBriefing, { matchId, briefing: 'Everyone to the Silo.' });
  await expect(phone.getText(/^Another officer changed.*Everyone to the Silo\.$/s)).toBeVisible();
  await phone.restart();

  await expect(phone.getField('Briefing')).toHaveValue('Shields off at 17:55.');
});

test('the plan is shared as text in server time', async ({ openPhone, demo }) => {
  const phone = await openPhone('member', `/matches/${(await demo.getMatch('rostered')).id}/share`);
  const download = phone.page.waitForEvent('download');

  await phone.getButton('Share text').click();

  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toMatch(/^Desert Storm A, Fri 18:00 ST\nBalanced\n\nRefinery 1: /);
});
