import type { Alert } from '@alliance/core/notifications/alertSources';
import { getMillisecondsBetween, MILLISECONDS_PER_MINUTE } from '@alliance/core/time/timestamp';
import { t } from 'i18next';
import { formatLocalTime } from '../../i18n/formatTime.ts';
import { getEventTitle } from '../scheduledEvents/eventTitle.ts';
import { getShortMatchTitle } from '../storms/matchTitles.ts';
import type { DeviceAlert } from './deviceNotifications.ts';

/** `15 minutes` or `2 hours` */
function formatLeadTime(minuteCount: number): string {
  return minuteCount % 60 === 0
    ? t('notifications.hours', { count: minuteCount / 60 })
    : t('notifications.minutes', { count: minuteCount });
}

export function describeAlert(alert: Alert): Pick<DeviceAlert, 'title' | 'body' | 'path'> {
  const leadMinutes = getMillisecondsBetween(alert.firesAt, alert.eventAt) / MILLISECONDS_PER_MINUTE;
  const timing =
    leadMinutes === 0 ? t('notifications.now') : t('notifications.in', { lead: formatLeadTime(leadMinutes) });
  const time = formatLocalTime(alert.eventAt);
  switch (alert.category) {
    case 'shield':
      return {
        title: t('notifications.alerts.shield.title', { timing }),
        body: t('notifications.alerts.shield.body', { time }),
        path: '/shields',
      };
    case 'busterDay':
      return {
        title: t('notifications.alerts.busterDay.title', { timing }),
        body: t('notifications.alerts.busterDay.body', { time }),
        path: '/shields',
      };
    case 'matchReminder':
      return {
        title: t('notifications.alerts.match.title', { match: getShortMatchTitle(alert.match), timing }),
        body: t(`notifications.alerts.match.${alert.role}`, { time }),
        path: `/matches/${alert.match.id}`,
      };
    case 'trainReminder':
      return {
        title: t('notifications.alerts.train.title', { timing }),
        body: t(`notifications.alerts.train.${alert.duty.role}`, { time }),
        path: `/train?date=${alert.duty.date}`,
      };
    case 'eventReminder':
      return {
        title: t('scheduledEvents.alert.title', { title: getEventTitle(alert.event), timing }),
        body: t('scheduledEvents.alert.body', { time }),
        path: `/schedule/${alert.event.id}`,
      };
    case 'armsRace': {
      // It names no local time, because it repeats across clock changes.
      const { theme, phaseIndex, countsForVs } = alert.phase;
      return {
        title: t('notifications.alerts.armsRace.title', { theme: t(`timers.themes.${theme}`), timing }),
        body: t(`notifications.alerts.armsRace.${countsForVs ? 'bodyWithVs' : 'body'}`, { number: phaseIndex + 1 }),
        path: '/timers',
      };
    }
  }
}
