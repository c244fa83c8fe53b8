import { setBriefing } from '@alliance/core/storms/matchCommands';
import { expect, test } from '../browser/fixtures.ts';

test('pasting 10 characters after 495 stops at 500 and shows a toast', async ({ openPhone, demo }) => {
  const { id: matchId } = await demo.getMatch('rostered');
  const briefing = 'x'.repeat(495);
  await demo.leader.execute(setBriefing, { matchId, briefing });
  const phone = await openPhone('officer', `/matches/${matchId}?tab=briefing`);
  await expect(phone.getText('495 / 500')).toBeVisible();

  await phone.page.evaluate(() => navigator.clipboard.writeText('0123456789'));
  await phone.getField('Briefing').press('ControlOrMeta+End');
  await phone.getField('Briefing').press('ControlOrMeta+V');

  await expect(phone.getText('Cut to 500 characters')).toBeVisible();
  await expect(phone.getField('Briefing')).toHaveValue(`${briefing}01234`);
  await expect(phone.getText('500 / 500')).toBeVisible();

  await phone.getButton('Save briefing').click();

  await expect.poll(async () => (await demo.getMatch('rostered')).briefing).toBe(`${briefing}01234`);
});
