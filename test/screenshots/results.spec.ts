import { randomUUID } from 'node:crypto';
import { createMatch } from '@alliance/core/storms/matchCommands';
import { stormMatches } from '@alliance/core/storms/tables';
import { addMinutes } from '@alliance/core/time/timestamp';
import { expect, test } from '../browser/fixtures.ts';

test('review by an officer', async ({ openPhone, demo }) => {
  const match = await demo.getMatch('review');
  const phone = await openPhone('officer', `/matches/${match.id}`);
  await expect(phone.getButton('Save result and close')).toBeVisible();
  await phone.capture('results-review');

  await phone.getButton('Player scores').click();
  await phone.page.getByPlaceholder('No record').first().focus();
  await phone.page.keyboard.type('17,775,204\n14.6M\nn/a\n0\n999,999,999,999\n');
  await phone.getButton('Save 5 scores').click();
  await expect(phone.getText(/^Not saved yet/)).toBeVisible();
  await phone.capture('results-scores-invalid');
  await phone.getButton('Back').click();
  await phone.page.getByRole('radio', { name: 'Win' }).click();
  await phone.getField('Our score').fill('210,400');
  await phone.getField('Their score').fill('286,560');
  await expect(phone.getText(/look like a loss/)).toBeVisible();
  await phone.capture('results-review-mismatch');
  await phone.getButton('Save result and close').click();
  await expect(phone.getButton('Close anyway')).toBeVisible();
  await phone.capture('results-unsaved-scores');
  await phone.getButton('Keep editing').click();

  await phone.getButton('Player scores').click();
  await phone.page.getByPlaceholder('No record').nth(2).fill('9.1M');
  await phone.capture('results-scores-draft');
  await phone.getButton('Save 5 scores').click();
  await phone.getButton('Attendance').click();
  await phone.page
    .getByRole('radio', { name: /: Excused$/ })
    .nth(4)
    .click();
  await phone.page
    .getByRole('radio', { name: /: No-show$/ })
    .nth(5)
    .click();
  await phone.capture('results-attendance');

  await phone.setOffline(true);
  await phone.getButton('15 played without a score').click();
  await phone.getButton('Done').click();
  await phone.getField('Our score').fill('310,400');
  await phone.getButton('Save result and close').click();
  await expect(phone.getText('Pending')).toBeVisible();
  await phone.capture('results-closed-pending');
});

test('results as a member sees them', async ({ openPhone, demo }) => {
  const closedMatch = await demo.getMatch('closed');
  const phone = await openPhone('member', `/matches/${closedMatch.id}`);
  await expect(phone.getText('MVPs')).toBeVisible();
  await phone.capture('results-closed-canyon');
  await phone.getTab('Battle').click();
  await phone.page.mouse.wheel(0, 5000);
  await expect(phone.getText('No score')).toBeVisible();
  await phone.capture('results-closed-ranking');

  const pastMatches = await demo.records.listBy(stormMatches, 'week', '2027-01-04');
  const desertMatch = pastMatches.find(({ type, team }) => type === 'desert' && team === 'A');
  await phone.openLink(`/matches/${desertMatch?.id}`);
  await expect(phone.getText('MVP')).toBeVisible();
  await phone.capture('results-closed-desert');

  await phone.openLink(`/matches/${(await demo.getMatch('review')).id}`);
  await expect(phone.getText('Not recorded yet')).toBeVisible();
  await phone.capture('results-awaiting');
});

test('matches that are not in an ordinary review', async ({ openPhone, demo, server }) => {
  const matchId = randomUUID();
  const startsAt = '2026-10-09T20:00:00.000Z';
  const schedule = { startsAt, signupClosesAt: startsAt, opensSignups: false };
  await demo.leader.execute(createMatch, { matchId, type: 'desert', team: 'A', ...schedule });
  const phone = await openPhone('officer', `/matches/${matchId}`);
  await phone.getButton('Save result and close').click();
  await expect(phone.getText('Choose win or loss.')).toBeVisible();
  await phone.capture('results-no-roster');
  await phone.getButton('Attendance').click();
  await expect(phone.getText('Nobody is listed')).toBeVisible();
  await phone.capture('results-attendance-empty');

  await phone.openLink(`/matches/${(await demo.getMatch('closed')).id}/scores`);
  await expect(phone.getText('This match is closed')).toBeVisible();
  await phone.capture('results-scores-closed');

  const upcomingMatch = await demo.getMatch('rostered');
  await phone.openLink(`/matches/${upcomingMatch.id}?tab=results`);
  await expect(phone.getText('No result yet')).toBeVisible();
  await phone.capture('results-upcoming');
  server.clock.setTime(addMinutes(upcomingMatch.startsAt, 12));
  await phone.resume();
  await expect(phone.getText('The match is live')).toBeVisible();
  await phone.capture('results-live');
});
