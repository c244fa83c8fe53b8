import { t } from 'i18next';

/** `15 min` or `2h` */
export function formatShortLead(minuteCount: number): string {
  return minuteCount % 60 === 0
    ? t('shields.hours', { hours: minuteCount / 60 })
    : t('shields.minutes', { minutes: minuteCount });
}
