import { formatInviteCode } from '@alliance/core/alliance/inviteCode';
import { allianceProfiles } from '@alliance/core/alliance/tables';
import { members } from '@alliance/core/members/tables';
import { registerAccount } from '../browser/accounts.ts';
import { expect, test } from '../browser/fixtures.ts';
import { getInviteCode } from '../support/alliances.ts';

test('a new account creates an alliance, becomes its R5 and sees the invite code', async ({ openPhone, server }) => {
  const phone = await openPhone();
  await registerAccount(phone, server, 'sorrel@example.com');

  await phone.getButton('Create an alliance').click();
  await phone.getField('Alliance name').fill('Dawn Foxes');
  await phone.getField('Tag').fill('FOX');
  await phone.getField('Server').fill('1411');
  await phone.getButton('Berlin').click();
  await phone.getButton('Server time').click();
  await phone.getField('Your in-game name').fill('Sorrel');
  await phone.getButton('Create alliance').click();

  await expect(phone.getText('Bring in your members')).toBeVisible();
  const { allianceId } = await server.context.database
    .selectFrom('allianceProfiles')
    .select('allianceId')
    .where('name', '=', 'Dawn Foxes')
    .executeTakeFirstOrThrow();
  const records = server.getRecords(allianceId);
  await expect(phone.getText(formatInviteCode(await getInviteCode(server, allianceId)))).toBeVisible();
  expect(await records.list(members)).toMatchObject([{ name: 'Sorrel', rank: 'R5', hasAccount: true }]);
  expect(await records.get(allianceProfiles, {})).toMatchObject({ tag: 'FOX', server: 1411, timeZone: 'Etc/GMT+2' });
});
