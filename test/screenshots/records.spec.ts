import { expect, test } from '../browser/fixtures.ts';

test('VS entry', async ({ openPhone }) => {
  const phone = await openPhone('officer', '/records/vs');
  await expect(phone.getField('Acorn')).toBeVisible();
  await phone.capture('records-vs-unrecorded');

  await phone.getField('1337').fill('12.4M');
  await phone.getField('Acorn').fill('lots');
  await phone.getField('Aurora B').fill('999,999,999,999');
  await phone.capture('records-vs-editing');
  await phone.getField('Acorn').fill('3.1M');
  await phone.setOffline(true);
  await phone.getButton('Save 3 changes').click();
  await expect(phone.getText(/^Pending · 4.1M short/)).toBeVisible();
  await phone.capture('records-vs-pending');
  await phone.setOffline(false);

  await phone.getTab('Thu').click();
  await phone.page.getByRole('radio', { name: 'Short' }).click();
  await phone.capture('records-vs-short');
  await phone.getButton('More actions').click();
  await phone.capture('records-menu');
  await phone.getButton('Copy who fell short').click();
  expect(await phone.readClipboard()).toContain('Thu 14 Jan. Below 7.2M: ');

  await phone.page.getByRole('radio', { name: 'All' }).click();
  await phone.getButton('Earlier').click();
  await phone.getTab('Week').click();
  await phone.capture('records-vs-week');
});

test('power and donations entry', async ({ openPhone }) => {
  const phone = await openPhone('leader', '/records/power');
  await expect(phone.getField('Acorn')).toBeVisible();
  await phone.capture('records-power');
  await phone.page.getByRole('radio', { name: 'Short' }).click();
  await phone.capture('records-nobody-short');
  await phone.getButton('More actions').click();
  await phone.getButton('Go to a date').click();
  await phone.capture('records-date');

  await phone.openLink('/records/donations?date=2027-01-04');
  await expect(phone.getField('Acorn')).toBeVisible();
  await phone.capture('records-donations');
  await phone.getButton('Change minimum').click();
  await phone.capture('records-minimum');
  await phone.getField('Each member should reach').fill('30K');
  await phone.getButton('Save', { exact: true }).click();
  await expect(phone.getText('Minimum 30,000')).toBeVisible();

  await phone.setOffline(true);
  await phone.openLink('/records/donations?date=2026-01-05');
  await expect(phone.getField('Acorn')).toBeHidden();
  await expect(phone.getText('5 – 11 Jan')).toBeVisible();
  await phone.capture('records-history-offline');
});

test('a member reads the records', async ({ openPhone }) => {
  const phone = await openPhone('member', '/records/donations');
  await expect(phone.getText('Minimum 25,000')).toBeVisible();
  await phone.capture('records-member');
  await phone.getField('Search members').fill('Zzz');
  await phone.capture('records-no-match');

  await phone.openLink('/import');
  await expect(phone.getButton('Back')).toBeVisible();
  await phone.capture('import-no-permission');
});
