import { renameMember, setMemberRank } from '@alliance/core/members/memberCommands';
import { expect, test } from '../browser/fixtures.ts';

test('an officer follows a change live, under the current name, further back and offline', async ({
  openPhone,
  demo,
}) => {
  const { id: memberId } = await demo.getMember('Pim');
  const phone = await openPhone('officer');
  await phone.getTab('Alliance').click();
  await phone.getButton('Activity log').click();
  await phone.getText('Ranks').click();

  await demo.leader.execute(setMemberRank, { memberId, rank: 'R3' });
  await expect(phone.getText('Kestrel made Pim R3')).toBeVisible();

  await demo.leader.execute(renameMember, { memberId, name: 'Pimento' });
  await expect(phone.getText('Kestrel made Pimento R3')).toBeVisible();

  await phone.getButton('Show earlier').click();
  await expect(phone.getText(/19 Jan 2026/)).toBeVisible();

  await phone.waitUntilStored();
  await phone.setOffline(true);
  await phone.restart();
  await expect(phone.getText('Kestrel renamed Pimento')).toBeVisible();
  await expect(phone.getText('Was Pim')).toBeVisible();
});
