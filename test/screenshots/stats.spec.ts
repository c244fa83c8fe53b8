import { getDemoUser } from '../browser/Demo.ts';
import { expect, test } from '../browser/fixtures.ts';
import type { Phone } from '../browser/Phone.ts';
import { grantPro, setProEndTime } from '../support/alliances.ts';

async function chooseOption(phone: Phone, name: string): Promise<void> {
  await phone.page.getByRole('radio', { name }).filter({ visible: true }).click();
}

/** Scrolls `text` to the top of the screen, and captures it. */
async function captureFrom(phone: Phone, text: string | RegExp, name: string): Promise<void> {
  await phone
    .getText(text)
    .first()
    .evaluate((element) => element.scrollIntoView());
  await phone.capture(name);
}

async function openAllianceStats(phone: Phone, title: string): Promise<void> {
  await phone.getButton('Alliance stats', { exact: true }).click();
  await phone.page.getByRole('dialog').getByRole('button', { name: title }).click();
}

async function goBack(phone: Phone): Promise<void> {
  await phone.getButton('Back', { exact: true }).click();
}

test('own stats and recap', async ({ openPhone }) => {
  const phone = await openPhone('member', '/stats');
  await expect(phone.getText('Last week')).toBeVisible();
  await phone.capture('stats-me');
  await captureFrom(phone, 'Week by week', 'stats-me-charts');
  await phone.page.getByRole('img', { name: /^Desert Storm by week/ }).click();
  await phone.capture('stats-me-readout');
  await captureFrom(phone, 'Last 12 weeks', 'stats-me-attendance');

  await phone.getTab('Recap').click();
  await phone.capture('stats-recap-mine');
  await chooseOption(phone, 'Whole alliance');
  await phone.capture('stats-recap-alliance');
  await captureFrom(phone, 'Kudos', 'stats-recap-kudos');
  await phone.getButton('Choose a week').click();
  await expect(phone.getButton('19 – 25 Oct 2026')).toBeAttached();
  await phone.capture('stats-week-picker');
  await phone.getButton('28 Dec – 3 Jan 2027').click();

  await phone.getButton('Share recap').click();
  await expect(phone.getButton('Share image')).toBeVisible();
  await phone.capture('stats-share-alliance');
  await chooseOption(phone, 'My week');
  await phone.capture('stats-share-mine');
  await goBack(phone);

  await phone.getButton('Choose a week').click();
  await phone.getButton('19 – 25 Oct 2026').click();
  await phone.setOffline(true);
  await phone.getButton('Previous week').click();
  await expect(phone.getText('Not on this phone')).toBeVisible();
  await phone.capture('stats-recap-offline');
});

test('rankings and donations', async ({ openPhone }) => {
  const phone = await openPhone('officer', '/stats?tab=rankings');
  await expect(phone.getText('Kestrel')).toBeVisible();
  await phone.capture('stats-rankings-power');
  for (const board of ['Growth', 'Storms', 'Exercise', 'VS', 'Donations']) {
    await chooseOption(phone, board);
    await phone.capture(`stats-rankings-${board.toLowerCase()}`);
  }
  await phone.getButton('Period').click();
  await phone.capture('stats-rankings-period');
  await phone.getButton('Cancel').click();

  await phone.getTab('Donations').click();
  await expect(phone.getButton('Enter donations')).toBeVisible();
  await phone.capture('stats-donations');
});

test('alliance stats on Pro', async ({ openPhone }) => {
  const phone = await openPhone('leader', '/stats');
  await openAllianceStats(phone, 'Wins and losses');
  await expect(phone.getText('All Storms')).toBeVisible();
  await phone.capture('stats-record');
  await goBack(phone);

  await openAllianceStats(phone, 'Alliance trends');
  await expect(phone.getTab('12 weeks')).toBeVisible();
  await phone.capture('stats-trends');
  await phone.getTab('52 weeks').click();
  await expect(phone.page.getByRole('img', { name: /^Hero power by week\. 12 Jan/ })).toBeVisible();
  await phone.capture('stats-trends-year');
  await goBack(phone);

  await openAllianceStats(phone, 'Compare members');
  await expect(phone.getText('Side by side')).toBeVisible();
  await phone.capture('stats-compare-average');
  await phone.getButton('Change member: Alliance average').click();
  await phone.getField('Search members').fill('Orla');
  await phone.getButton('Orla').click();
  await chooseOption(phone, 'Desert Storm');
  await phone.capture('stats-compare-members');
  await goBack(phone);

  await openAllianceStats(phone, 'Falling activity');
  await expect(phone.getText(/^Members whose last 3 weeks/)).toBeVisible();
  await phone.capture('stats-activity');

  await phone.openLink('/pro');
  await expect(phone.getText('Pro is active')).toBeVisible();
  await phone.capture('pro-active');
});

test('a new, free alliance', async ({ server, openPhone }) => {
  const { allianceId } = await getDemoUser(server, 'freeLeader');
  const phone = await openPhone('freeLeader', '/stats');
  await expect(phone.getText('No events that week')).toBeVisible();
  await phone.capture('stats-me-empty');
  await phone.getTab('Recap').click();
  await chooseOption(phone, 'Whole alliance');
  await phone.capture('stats-recap-empty');
  await phone.getTab('Rankings').click();
  await phone.capture('stats-rankings-empty');
  await phone.getTab('Donations').click();
  await phone.capture('stats-donations-empty');
  await openAllianceStats(phone, 'Wins and losses');
  await expect(phone.getText('No results yet')).toBeVisible();
  await phone.capture('stats-record-empty');
  await goBack(phone);

  await openAllianceStats(phone, 'Falling activity');
  await expect(phone.getText('Advanced charts come with Pro')).toBeVisible();
  await phone.capture('stats-pro-locked');
  await phone.getButton('See what Pro includes').click();
  await expect(phone.getText('Free plan')).toBeVisible();
  await phone.capture('pro-free');
  await goBack(phone);

  await grantPro(server, allianceId);
  await expect(phone.getText('Nobody is falling behind')).toBeVisible();
  await phone.capture('stats-activity-empty');

  await setProEndTime(server, allianceId, '2027-01-14T12:00:00.000Z');
  await phone.getButton('See what Pro includes').click();
  await expect(phone.getText('Pro has ended')).toBeVisible();
  await phone.capture('pro-ended');
});
