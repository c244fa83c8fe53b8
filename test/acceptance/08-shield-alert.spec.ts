import { shields } from '@alliance/core/shields/tables';
import { addMinutes } from '@alliance/core/time/timestamp';
import { listPendingAlerts } from '../browser/alerts.ts';
import { expect, test } from '../browser/fixtures.ts';

const HOUR_MILLISECONDS = 3_600_000;

test('a shield of 8 hours with a 60-minute lead alerts 7 hours after its start', async ({
  openPhone,
  demo,
  server,
}) => {
  const phone = await openPhone('member', '/shields');
  const { id: memberId } = await demo.getMember('Pim');
  await expect(phone.getTab('1h')).toHaveAttribute('aria-selected', 'true');

  await phone.getButton('Log a shield of 8 hours').click();

  await expect.poll(() => demo.records.get(shields, { memberId })).toMatchObject({ durationHours: 8 });
  await expect.poll(() => listPendingAlerts(phone, 'shield')).toHaveLength(1);
  await phone.getButton('Back').click();
  await phone.setOffline(true);

  // The device keeps the real time, and the server runs at the demo's.
  const deviceOffset = Date.now() - Date.parse(server.clock.getCurrentTime());
  const startsAt = (await demo.records.get(shields, { memberId }))?.startsAt ?? '';
  const alert = phone.getButton('Your shield drops in 1 hour');

  await phone.page.clock.setFixedTime(Date.parse(addMinutes(startsAt, -1)) + 7 * HOUR_MILLISECONDS + deviceOffset);
  // Longer than the stand-in's polling interval.
  await phone.page.clock.runFor(1000);
  await expect(alert).toBeHidden();

  await phone.page.clock.setFixedTime(Date.parse(addMinutes(startsAt, 1)) + 7 * HOUR_MILLISECONDS + deviceOffset);
  await alert.click();
  await expect(phone.getText('Remind me before it drops')).toBeVisible();
});
