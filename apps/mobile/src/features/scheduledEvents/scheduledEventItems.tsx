import { listNextOccurrences, listUnrecordedExercises } from '@alliance/core/scheduledEvents/occurrences';
import { router } from 'expo-router';
import { t } from 'i18next';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { AllianceStore } from '../../sync/AllianceStore.ts';
import type { MenuItem } from '../../ui/dialogs.tsx';
import type { EventItem } from '../events/eventItems.ts';
import { OccurrenceCard, UnrecordedExerciseRow } from './occurrenceRows.tsx';

export function listScheduledEventItems({ view, clock, profile, isOfficer }: AllianceStore): EventItem[] {
  const currentTime = clock.observeMinute();
  const upcomingItems = listNextOccurrences(view, currentTime).map((occurrence): EventItem => ({
    key: occurrence.event.id,
    category: occurrence.event.kind === 'other' ? null : 'exercise',
    startsAt: occurrence.startsAt,
    isPast: false,
    element: <OccurrenceCard occurrence={occurrence} />,
  }));
  if (!isOfficer) return upcomingItems;
  const pastItems = listUnrecordedExercises(view, profile.resetTime, currentTime).map((exercise): EventItem => ({
    key: exercise.event.id,
    category: 'exercise',
    startsAt: exercise.startsAt,
    isPast: true,
    element: <UnrecordedExerciseRow exercise={exercise} />,
  }));
  return [...upcomingItems, ...pastItems];
}

export function createScheduleMenuItem(): MenuItem {
  return {
    label: t('scheduledEvents.add'),
    detail: t('scheduledEvents.addDetail'),
    icon: CalendarClock,
    onPress: () => router.push('/schedule/new'),
  };
}
