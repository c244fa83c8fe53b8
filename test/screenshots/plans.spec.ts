import path from 'node:path';
import { assignPost, pairSubstitute, setFaction } from '@alliance/core/plans/planCommands';
import { deleteSavedPlan } from '@alliance/core/plans/savedPlanCommands';
import { savedPlans } from '@alliance/core/plans/tables';
import { setBriefing } from '@alliance/core/storms/matchCommands';
import { setRosterRoles, setWithdrawal } from '@alliance/core/storms/rosterCommands';
import type { Locator } from '@playwright/test';
import { arrangeCanyonRoster } from '../browser/arrangeCanyon.ts';
import { expect, test } from '../browser/fixtures.ts';
import type { Phone } from '../browser/Phone.ts';

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

async function saveSharedImage(phone: Phone, name: string): Promise<void> {
  const download = phone.page.waitForEvent('download');
  await phone.getButton('Share image').click();
  await (await download).saveAs(path.join(import.meta.dirname, `../../screenshots/${name}.png`));
}

test('Desert map of an officer', async ({ openPhone, demo }) => {
  const { id: matchId } = await demo.getMatch('rostered');
  const phone = await openPhone('officer', `/matches/${matchId}?tab=map`);
  await phone.getButton(/^Refinery 1, /).click();
  await phone.capture('plans-desert');

  await phone.getButton(/^Silo, /).click();
  await phone.capture('plans-building-closed');
  await phone.getButton('Go to that stage').click();
  await phone.getButton('Change the label').click();
  await phone.getField('Label').fill('Centre, all in');
  await expect(phone.getButton('Centre, all in, 4 players')).toBeVisible();
  await phone.capture('plans-label');

  await phone.getButton('Move a player here').click();
  await expect(phone.getField('Search members')).toBeVisible();
  await phone.capture('plans-move-player');
  await phone.getButton('Close').click();
  await scrollToTop(phone.getText('Your assignment'));
  await phone.capture('plans-actions');
  await scrollToTop(phone.getText('Substitutes'));
  await phone.capture('plans-substitutes');
  await phone.getButton('Covers anyone').first().click();
  await expect(phone.getText('Anyone')).toBeVisible();
  await phone.capture('plans-pairing-picker');
  await phone.getButton('Close').click();
  await phone.getButton('Clear the map').click();
  await expect(phone.getText('Clear the map?')).toBeVisible();
  await phone.capture('plans-clear');
  await phone.getButton('Cancel').click();

  await demo.leader.execute(setWithdrawal, { matchId, memberId: demo.leader.memberId, hasWithdrawn: true });
  await expect(phone.getText(/^Kestrel can’t make it/)).toBeVisible();
  await phone.getButton('Done').click();
  const connectionLoss = Promise.withResolvers<void>();
  await phone.page.route('**/commands/*', (route) => connectionLoss.promise.then(() => route.abort()));
  await phone.getButton('Remove Orla').click();
  await expect(phone.getText('Saving')).toBeVisible();
  await phone.capture('plans-saving');
  connectionLoss.resolve();
  await phone.setOffline(true);
  await expect(phone.getText('Pending')).toBeVisible();
  await scrollToTop(phone.getText(/^Kestrel can’t make it/));
  await phone.capture('plans-withdrawn-pending');
});

test('Canyon plan from an empty map to the shared image', async ({ openPhone, demo }) => {
  const matchId = await arrangeCanyonRoster(demo);
  const phone = await openPhone('officer', `/matches/${matchId}?tab=map`);
  await expect(phone.getButton('Choose a strategy')).toBeVisible();
  await phone.capture('plans-canyon-empty');

  await phone.getButton('Choose a strategy').click();
  await phone.getButton('Faction').click();
  await phone.capture('plans-faction-menu');
  await phone.getButton('Rulebringers').click();
  await expect(phone.getText('Aggressive')).toBeVisible();
  await phone.capture('plans-strategy-canyon');
  await phone.getButton('Confirm plan').click();
  await phone.getButton('Tower, 5 players').click();
  await expect(phone.getText('Saved')).toBeVisible();
  await phone.capture('plans-canyon-full');
  await scrollToTop(phone.getText('Your assignment'));
  await phone.capture('plans-judicators');
  await phone.getButton('Remove Kestrel').last().click();
  await phone.getButton('Appoint a Judicator').click();
  await expect(phone.getField('Search members')).toBeVisible();
  await phone.capture('plans-judicator-picker');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Kestrel' }).click();
  await phone.getButton('Faction').click();
  await phone.getButton('Dawnbreakers').click();
  await expect(phone.getText('Change the faction?')).toBeVisible();
  await phone.capture('plans-faction-change');
  await phone.getButton('Cancel').click();

  await phone.getTab('Briefing').click();
  await expect(phone.getText('Part 2 of 2')).toBeVisible();
  await phone.capture('briefing-parts');
  await phone.getTab('Map').click();
  await phone.getButton('Share the plan').click();
  await saveSharedImage(phone, 'plans-shared-image-canyon');
  await phone.capture('plans-share-canyon');
});

test('strategies and saved plans', async ({ openPhone, demo }) => {
  const { id: matchId } = await demo.getMatch('rostered');
  const phone = await openPhone('officer', `/matches/${matchId}/strategy`);
  await phone.getText('Refinery rush').click();
  await phone.capture('plans-strategy-desert');
  await scrollToTop(phone.getText('All posts'));
  await phone.capture('plans-strategy-posts');

  await phone.getButton('Reuse a saved plan').click();
  await phone.getButton('Save plan').click();
  await expect(phone.getText('Fill this in.')).toBeVisible();
  await phone.capture('plans-saved');
  await phone.getButton('Delete Friday standard').click();
  await expect(phone.getText('Delete “Friday standard”?')).toBeVisible();
  await phone.capture('plans-saved-delete');
  await phone.getButton('Cancel').click();
  await phone.getButton(/^Friday standard/).click();
  await expect(phone.getText('Not starting this time')).toBeVisible();
  await phone.capture('plans-reuse');
  await phone
    .getButton(/ takes /)
    .first()
    .click();
  await expect(phone.getText(/^In place of /)).toBeVisible();
  await phone.capture('plans-successor-picker');
  await phone.getButton('Close').click();

  for (const { id } of await demo.records.listBy(savedPlans, 'stormType', 'desert')) {
    await demo.leader.execute(deleteSavedPlan, { planId: id });
  }
  await expect(phone.getText('Plan deleted')).toBeVisible();
  await phone.capture('plans-reuse-deleted');
  await phone.getButton('Back').click();
  await expect(phone.getText('No saved plans yet')).toBeVisible();
  await phone.capture('plans-saved-empty');

  const canyonMatchId = await arrangeCanyonRoster(demo);
  await demo.leader.execute(setFaction, { matchId: canyonMatchId, faction: 'dawnbreakers' });
  await phone.openLink(`/matches/${canyonMatchId}/saved-plans`);
  await expect(phone.getText('Only for the Rulebringers')).toBeVisible();
  await phone.capture('plans-saved-other-faction');
});

test('matches that cannot be planned', async ({ openPhone, demo }) => {
  const { id: matchId } = await demo.getMatch('desertSignup');
  const phone = await openPhone('officer', `/matches/${matchId}?tab=map`);
  await expect(phone.getText(/^Build the roster first/)).toBeVisible();
  await phone.capture('plans-no-roster');
  await phone.getTab('Briefing').click();
  await phone.capture('briefing-no-plan');
  await phone.getTab('Map').click();
  await phone.getButton('Share the plan').click();
  await expect(phone.getText('Nothing to share yet')).toBeVisible();
  await phone.capture('plans-share-empty');
  await phone.openLink(`/matches/${matchId}/strategy`);
  await expect(phone.getText('No starters yet')).toBeVisible();
  await phone.capture('plans-strategy-no-starters');
  await phone.openLink(`/matches/${(await demo.getMatch('closed')).id}/strategy`);
  await expect(phone.getText('This match is closed')).toBeVisible();
  await phone.capture('plans-strategy-closed');
});

test('briefing editor', async ({ openPhone, demo }) => {
  const { id: matchId } = await demo.getMatch('rostered');
  const phone = await openPhone('officer', `/matches/${matchId}?tab=briefing`);
  await expect(phone.getText('From the plan')).toBeVisible();
  await phone.capture('briefing-saved');

  await phone.getField('Briefing').fill('Hold the refineries. '.repeat(30));
  await expect(phone.getText('Cut to 500 characters')).toBeVisible();
  await phone.capture('briefing-limit');
  await demo.leader.execute(setBriefing, { matchId, briefing: 'Everyone to the Silo at 10:00.' });
  await expect(phone.getText(/^Another officer changed/)).toBeVisible();
  await phone.capture('briefing-conflict');
  await phone.setOffline(true);
  await phone.getButton('Save briefing').click();
  await expect(phone.getText('Pending')).toBeVisible();
  await phone.capture('briefing-pending');
});

test('plan as a member sees it', async ({ openPhone, demo }) => {
  const phone = await openPhone('member', `/matches/${(await demo.getMatch('rostered')).id}?tab=map`);
  await expect(phone.getText('Your assignment')).toBeVisible();
  await phone.capture('plans-member');
  await phone.getTab('Briefing').click();
  await phone.capture('briefing-member');
  await phone.getTab('Map').click();
  await phone.getButton('Share the plan').click();
  await saveSharedImage(phone, 'plans-shared-image-desert');
  await phone.capture('plans-share-desert');

  await phone.openLink(`/matches/${await arrangeCanyonRoster(demo)}?tab=map`);
  await expect(phone.getText('The officers haven’t planned this battle yet.')).toBeVisible();
  await phone.capture('plans-member-unplanned');
  await phone.getTab('Briefing').click();
  await expect(phone.getText('No briefing yet')).toBeVisible();
  await phone.capture('briefing-member-empty');
});

test('plan as a substitute sees it', async ({ openPhone, demo }) => {
  const matchId = await arrangeCanyonRoster(demo);
  const { id: substituteId } = await demo.getMember('Pim');
  const { id: starterId } = await demo.getMember('Tove');
  await demo.leader.execute(setRosterRoles, { matchId, moves: [{ memberId: substituteId, role: 'sub' }] });
  await demo.leader.execute(assignPost, { matchId, memberId: starterId, stageIndex: 0, postId: 'tower' });
  await demo.leader.execute(assignPost, { matchId, memberId: starterId, stageIndex: 2, postId: 'lab' });
  const phone = await openPhone('member', `/matches/${matchId}?tab=map`);
  await expect(phone.getText(/^You’re a substitute/)).toBeVisible();
  await phone.capture('plans-substitute-unpaired');

  await demo.leader.execute(pairSubstitute, { matchId, substituteId, starterId });
  await expect(phone.getText('You cover Tove')).toBeVisible();
  await phone.capture('plans-substitute-paired');
});
