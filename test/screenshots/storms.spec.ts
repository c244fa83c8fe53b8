import { cancelMatch } from '@alliance/core/storms/matchCommands';
import { confirmRoster, setRosterRoles, setWithdrawal } from '@alliance/core/storms/rosterCommands';
import { expect, test } from '../browser/fixtures.ts';

test('events list and match form', async ({ openPhone }) => {
  const phone = await openPhone('officer', '/events');
  await expect(phone.getButton('Desert Storm · A').first()).toBeVisible();
  await phone.capture('events-list');

  await phone.getButton('Add an event').click();
  await phone.capture('events-add-menu');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Desert Storm' }).click();
  await expect(phone.getButton('Create match')).toBeVisible();
  await phone.capture('match-new');
});

test('events of a new alliance', async ({ openPhone }) => {
  const phone = await openPhone('freeLeader', '/events');
  await expect(phone.getText('No events yet')).toBeVisible();
  await phone.capture('events-empty');

  await phone.openLink('/matches/new?type=canyon');
  await phone.getButton('Create match').click();
  await expect(phone.getText('Can you play?')).toBeVisible();
  await phone.capture('signups-empty');
  await phone.getTab('Roster').click();
  await phone.capture('roster-empty');
  await phone.getButton('Auto-assign').click();
  await expect(phone.getText('Nobody is available yet')).toBeVisible();
  await phone.capture('roster-proposal-empty');
});

test('sign-ups and auto-assign as an officer', async ({ openPhone, demo }) => {
  const phone = await openPhone('officer', `/matches/${(await demo.getMatch('desertSignup')).id}`);
  await expect(phone.getText('Can you play?')).toBeVisible();
  await phone.capture('signups-officer');
  await phone.page.getByRole('tab', { name: /^No answer/ }).click();
  await phone.capture('signups-unanswered');

  await phone.getButton('Auto-assign').click();
  await expect(phone.getText('20/20')).toBeVisible();
  await phone.capture('roster-proposal');
  await phone.getText('Available').scrollIntoViewIfNeeded();
  await phone.capture('roster-proposal-substitutes');

  await phone.openLink(`/matches/${(await demo.getMatch('draft')).id}`);
  await expect(phone.getButton('Open sign-ups')).toBeVisible();
  await phone.capture('signups-draft');
  await phone.getButton('More actions').click();
  await phone.getButton('Cancel match').click();
  await expect(phone.getText('Cancel this match?')).toBeVisible();
  await phone.capture('match-cancel');
});

test('roster as an officer', async ({ openPhone, demo }) => {
  const matchId = (await demo.getMatch('rostered')).id;
  await demo.leader.execute(setWithdrawal, { matchId, memberId: (await demo.getMember('Pim')).id, hasWithdrawn: true });
  const phone = await openPhone('officer', `/matches/${matchId}?tab=roster`);
  await expect(phone.getText('Pim can’t make it.')).toBeVisible();
  await phone.capture('roster-withdrawal');
  await phone.getButton(/Kestrel/).click();
  await phone.capture('roster-move-menu');
  await phone.getButton('Cancel').click();
  await phone.getButton('Add someone who didn’t sign up').click();
  await expect(phone.getField('Search members')).toBeInViewport();
  await phone.capture('roster-add-member');
});

test('a match as a member', async ({ openPhone, demo, server }) => {
  const phone = await openPhone('member', `/matches/${(await demo.getMatch('rostered')).id}?tab=roster`);
  await expect(phone.getText('You’re a starter')).toBeVisible();
  await phone.capture('roster-member');
  server.clock.advanceMinutes(140);
  await phone.resume();
  await expect(phone.getText('Battle ends in')).toBeVisible();
  await phone.capture('roster-live');

  const matchId = (await demo.getMatch('canyonSignup')).id;
  await phone.openLink(`/matches/${matchId}/auto-assign`);
  await expect(phone.getText('For officers')).toBeVisible();
  await phone.capture('shell-officers-only');
  await phone.openLink(`/matches/${matchId}?tab=roster`);
  await expect(phone.getText('No roster yet')).toBeVisible();
  await phone.capture('roster-unconfirmed');
  await phone.getTab('Sign-ups').click();
  await phone.getButton('Set your usual availability').click();
  await phone.page.getByRole('radio', { name: 'Available' }).nth(1).click();
  await phone.capture('signups-usual-availability');
});

test('a sign-up that is pending, then refused', async ({ openPhone, demo }) => {
  const matchId = (await demo.getMatch('canyonSignup')).id;
  const phone = await openPhone('member', `/matches/${matchId}`);
  await expect(phone.getText('Can you play?')).toBeVisible();
  await phone.setOffline(true);
  await phone.getButton('Available', { exact: true }).click();
  await expect(phone.getText(/^Offline. 1 change/)).toBeVisible();
  await phone.capture('signups-pending');

  await demo.leader.execute(setRosterRoles, { matchId, moves: [{ memberId: demo.leader.memberId, role: 'starter' }] });
  await demo.leader.execute(confirmRoster, { matchId });
  await phone.setOffline(false);
  await expect(phone.getText('1 change wasn’t saved.')).toBeVisible();
  await phone.capture('signups-refused');
  await phone.getButton('Review').click();
  await expect(phone.getButton('Dismiss')).toBeVisible();
  await phone.capture('shell-unsaved-changes');

  await phone.getButton('Dismiss').click();
  await phone.getButton('Back').click();
  await demo.leader.execute(cancelMatch, { matchId });
  await expect(phone.getText('Match cancelled')).toBeVisible();
  await phone.capture('match-cancelled');
});
