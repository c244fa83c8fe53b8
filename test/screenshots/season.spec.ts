import { deleteObjective } from '@alliance/core/season/objectiveCommands';
import { deleteTerritoryTarget, setSeasonStart } from '@alliance/core/season/seasonCommands';
import { objectives, territoryTargets } from '@alliance/core/season/tables';
import { expect, test } from '../browser/fixtures.ts';

test('a member reads the guides and follows the plans', async ({ openPhone, demo }) => {
  const phone = await openPhone('member', '/season');
  await expect(phone.getText('Week 4 of 8')).toBeVisible();
  await phone.capture('season-guide');
  await phone.getButton('The finals').scrollIntoViewIfNeeded();
  await phone.capture('season-guide-weeks');
  await phone.getText('Six cities at most').scrollIntoViewIfNeeded();
  await phone.capture('season-guide-rules');
  await phone.getText('Season 1').click();
  await expect(phone.getText('The Crimson Plague')).toBeVisible();
  await phone.capture('season-guide-no-date');

  await phone.getTab('Copper').click();
  await expect(phone.getText('2 of 5')).toBeVisible();
  await phone.capture('copper-member');
  await phone.getText('How it works').scrollIntoViewIfNeeded();
  await phone.capture('copper-rounds');

  await phone.getTab('Territory').click();
  await phone.getButton('Cedar Pass').click();
  await expect(phone.getText('Readiness')).toBeVisible();
  await phone.capture('season-target-ready');
  for (const { id } of await demo.records.list(territoryTargets)) {
    await demo.leader.execute(deleteTerritoryTarget, { targetId: id });
  }
  await expect(phone.getText('Target deleted')).toBeVisible();
  await phone.capture('season-target-deleted');
  await phone.getButton('Back', { exact: true }).click();
  await expect(phone.getText('No targets yet')).toBeVisible();
  await phone.capture('season-territory-empty');
});

test('an officer plans territory and Copper Conquest', async ({ openPhone, demo }) => {
  const phone = await openPhone('officer', '/season');
  await phone.getButton('Change the start date').click();
  await expect(phone.getButton('Clear the date')).toBeVisible();
  await phone.capture('season-start-date');
  await phone.getButton('Back', { exact: true }).click();

  await phone.getTab('Territory').click();
  await expect(phone.getText('6 of 10')).toBeVisible();
  await phone.capture('season-territory');
  await phone.getButton('Add a target').click();
  await phone.getButton('Save').click();
  await expect(phone.getText('Fill this in.')).toBeVisible();
  await phone.capture('season-target-form-error');
  await phone.getButton('Back', { exact: true }).click();
  await phone.getButton('Lantern Harbour').click();
  await expect(phone.getText('4 checks to go')).toBeVisible();
  await phone.capture('season-target');
  await phone.getButton('Back', { exact: true }).click();

  await phone.getTab('Copper').click();
  await phone.setOffline(true);
  await phone.getText('Get every Lab to level 20').click();
  await expect(phone.getText('Pending')).toBeVisible();
  await phone.capture('copper-officer-offline');
  await phone.setOffline(false);
  await expect(phone.getText('Pending')).toBeHidden();
  await phone.getButton('More actions for Get every Lab').click();
  await expect(phone.getButton('Move to the top')).toBeVisible();
  await phone.capture('copper-objective-menu');
  await phone.getButton('Move to the top').click();
  await phone.getButton('Add an objective').click();
  await expect(phone.getText('Ideas')).toBeVisible();
  await phone.capture('copper-objective-form');
  await phone.getButton('Back', { exact: true }).click();

  for (const { id } of await demo.records.list(objectives))
    await demo.leader.execute(deleteObjective, { objectiveId: id });
  await demo.leader.execute(setSeasonStart, { season: 4, startDate: null });
  await expect(phone.getButton('Set the start date')).toBeVisible();
  await phone.capture('copper-empty');

  await demo.leader.execute(setSeasonStart, { season: 4, startDate: '2027-01-25' });
  await phone.getTab('Guide').click();
  await expect(phone.getText('Starts in 10 days')).toBeVisible();
  await phone.capture('season-guide-upcoming');
});
