import type { UnrecordedExercise } from '@alliance/core/scheduledEvents/occurrences';
import type { ScheduledEvent } from '@alliance/core/scheduledEvents/tables';
import type { Href } from 'expo-router';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ColorName } from '../../ui/theme.ts';
import { EXERCISE_ICONS } from '../exercises/exerciseIcons.ts';

export function getEventStyle({ kind }: ScheduledEvent): { icon: LucideIcon; color: ColorName } {
  return kind === 'other' ? { icon: CalendarClock, color: 'success' } : { icon: EXERCISE_ICONS[kind], color: 'shield' };
}

export function formatInterval(intervalDays: number | null): string {
  if (intervalDays === null) return t('scheduledEvents.once');
  if (intervalDays === 1) return t('scheduledEvents.intervals.daily');
  if (intervalDays === 7) return t('scheduledEvents.intervals.weekly');
  return intervalDays % 7 === 0
    ? t('scheduledEvents.intervals.weeks', { count: intervalDays / 7 })
    : t('scheduledEvents.intervals.days', { count: intervalDays });
}

export function getRecordHref({ kind, gameDay }: UnrecordedExercise): Href {
  return `/exercises/new/${kind}?date=${gameDay}`;
}
