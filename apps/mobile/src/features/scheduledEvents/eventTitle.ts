import type { ScheduledEvent } from '@alliance/core/scheduledEvents/tables';
import { t } from 'i18next';

export function getEventTitle({ kind, title }: ScheduledEvent): string {
  return kind === 'other' ? title : t(`exercises.kinds.${kind}`);
}
