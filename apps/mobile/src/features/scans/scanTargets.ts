import { getCurrentPeriod } from '@alliance/core/contributions/entryPeriods';
import { exercises } from '@alliance/core/exercises/tables';
import {
  BoardKindSchema,
  listScanMatches,
  METRICS_BY_KIND,
  PeriodKindSchema,
  type PeriodKind,
  type ScanTarget,
} from '@alliance/core/scans/target';
import orderBy from 'lodash/orderBy';
import { formatDate, formatLocalDayAndTime } from '../../i18n/formatTime.ts';
import type { AllianceStore } from '../../sync/AllianceStore.ts';
import { findStoredDraft } from './ScanDraft.ts';

const LISTED_EXERCISE_COUNT = 12;

/** The kinds that the start screen offers for an event. The mail leads on to the leaderboards. */
export const EVENT_ENTRY_KINDS = ['participants', 'resultsMail', 'exercise'] as const;
export type EventEntryKind = (typeof EVENT_ENTRY_KINDS)[number];

export interface EventOption {
  readonly target: Extract<ScanTarget, { eventId: string }>;
  readonly dateText: string;
}

export function getCurrentTarget({ clock, profile }: AllianceStore, kind: PeriodKind): ScanTarget {
  return { kind, ...getCurrentPeriod(METRICS_BY_KIND[kind][0], clock.getCurrentTime(), profile.resetTime) };
}

export function listEventOptions({ view, clock }: AllianceStore, kind: EventOption['target']['kind']): EventOption[] {
  const currentTime = clock.observeMinute();
  if (kind === 'exercise') {
    return orderBy(view.list(exercises), 'date', 'desc')
      .slice(0, LISTED_EXERCISE_COUNT)
      .map(({ id, date }) => ({ target: { kind, eventId: id }, dateText: formatDate(date) }));
  }
  return listScanMatches(view, kind, currentTime).map(({ id, startsAt }) => ({
    target: { kind, eventId: id },
    dateText: formatLocalDayAndTime(startsAt, currentTime),
  }));
}

export function listUnsavedScans(alliance: AllianceStore): { target: ScanTarget; imageCount: number }[] {
  const eventOptions = [...EVENT_ENTRY_KINDS, ...BoardKindSchema.options].flatMap((kind) =>
    listEventOptions(alliance, kind),
  );
  const targets = [
    ...eventOptions.map(({ target }) => target),
    ...PeriodKindSchema.options.map((kind) => getCurrentTarget(alliance, kind)),
  ];
  return targets
    .flatMap((target) => findStoredDraft(alliance, target) ?? [])
    .map(({ target, images }) => ({ target, imageCount: images.length }));
}
