import { exercises } from '@alliance/core/exercises/tables';
import { listPendingAlerts } from '../browser/alerts.ts';
import { arrangePastExercise } from '../browser/arrangePastExercise.ts';
import { expect, test } from '../browser/fixtures.ts';

test('a pact added offline reaches a member, who can then check it offline', async ({ openPhone }) => {
  const member = await openPhone('member', '/pacts');
  await member.getField('May I hit this tag?').fill('[raid]Bolt');
  await expect(member.getText('OK to hit')).toBeVisible();
  const officer = await openPhone('officer', '/pacts');
  await officer.getButton('Add a pact').click();

  await officer.setOffline(true);
  await officer.getField('Their tag').fill('RAID');
  await officer.getButton('Save').click();
  await expect(officer.getButton('[RAID]')).toBeVisible();
  await officer.setOffline(false);

  await expect(member.getText('Don’t hit')).toBeVisible();
  await member.setOffline(true);
  await member.waitUntilStored();
  await member.restart();
  await member.getField('May I hit this tag?').fill('raid');
  await expect(member.getText('Don’t hit')).toBeVisible();
});

test('a member follows the objectives and the checklist live', async ({ openPhone }) => {
  const member = await openPhone('member', '/season?tab=copper');
  const officer = await openPhone('officer', '/season?tab=copper');

  await officer.getButton('Add an objective').click();
  await officer.getButton('Reach the next reward band').click();
  await officer.getButton('Save').click();
  await officer.page.getByRole('checkbox', { name: 'Reach the next reward band' }).click();
  await expect(member.page.getByRole('checkbox', { name: 'Reach the next reward band' })).toBeChecked();

  await member.getTab('Territory').click();
  await officer.getTab('Territory').click();
  await officer.getButton('Add a target').click();
  await officer.getField('Name').fill('South gate');
  await officer.getButton('Save').click();
  await officer.getText('Garrison named').click();
  await expect(member.getButton('South gate')).toContainText('1 of 10');
});

test('a repeating event reaches a member’s Hub and alerts, without its skipped date', async ({ openPhone }) => {
  const member = await openPhone('member');
  const officer = await openPhone('officer', '/schedule/new');
  async function listAlertBodies(): Promise<string[]> {
    const alerts = await listPendingAlerts(member, 'eventReminder');
    return alerts.filter(({ title }) => title === 'City capture starts in 15 minutes').map(({ body }) => body);
  }

  await officer.getField('Name').fill('City capture');
  await officer.getText('Daily').click();
  await officer.getButton('Save').click();
  await expect(member.getButton('City capture')).toContainText('Tomorrow 21:00 · 18:00 server');
  await expect.poll(listAlertBodies).toContain('Be online at 21:00.');

  await officer.getButton('Skip Sat 16 Jan').click();
  await expect(member.getButton('City capture')).toContainText('Sun 21:00 · 18:00 server');
});

test('a past scheduled Exercise is recorded under its own game day', async ({ openPhone, demo }) => {
  await arrangePastExercise(demo);
  const officer = await openPhone('officer', '/events');
  await officer.getTab('Exercise').click();

  await officer.getButton('Record Sandworm Battle').click();
  await officer.getButton('Save record').click();

  await expect
    .poll(() => demo.records.listBy(exercises, 'week', '2027-01-11'))
    .toContainEqual(expect.objectContaining({ kind: 'sandworm', date: '2027-01-14' }));
  await officer.getButton('Back', { exact: true }).click();
  await expect(officer.getButton('Every 3 days')).toBeVisible();
  await expect(officer.getButton('Record Sandworm Battle')).toBeHidden();
});
