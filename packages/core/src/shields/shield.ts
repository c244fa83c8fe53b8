import * as v from 'valibot';
import type { RecordView } from '../records/recordStore.ts';
import { addMinutes, getMillisecondsBetween, type Timestamp } from '../time/timestamp.ts';
import { shieldReminders, shields, type Shield } from './tables.ts';

/** The shields that the game sells. */
export const STANDARD_DURATION_HOURS = [8, 12, 24] as const;
const MAX_DURATION_HOURS = 72;
export const REMINDER_MINUTE_OPTIONS = [15, 30, 60, 120] as const;
const DEFAULT_REMINDER_MINUTES = 60;
/** A shield with less time left than this is `expiring`. */
const EXPIRING_MINUTES = 180;

const DURATION_MESSAGE = `shieldDuration:${MAX_DURATION_HOURS}`;
export const DurationHoursSchema = v.pipe(
  v.number(DURATION_MESSAGE),
  v.integer(DURATION_MESSAGE),
  v.minValue(1, DURATION_MESSAGE),
  v.maxValue(MAX_DURATION_HOURS, DURATION_MESSAGE),
);

export type ShieldState = 'covered' | 'expiring' | 'expired';

export interface ShieldStatus {
  readonly shield: Shield;
  readonly state: ShieldState;
  readonly endsAt: Timestamp;
  /** The share of the duration that is left, from 0 to 1. */
  readonly remainingFraction: number;
}

export function getShieldEnd(shield: Omit<Shield, 'memberId'>): Timestamp {
  return shield.endedAt ?? addMinutes(shield.startsAt, shield.durationHours * 60);
}

/** Returns undefined when the member has logged no shield, which means "No record" and never "unshielded". */
export function getShieldStatus(view: RecordView, memberId: string, currentTime: Timestamp): ShieldStatus | undefined {
  const shield = view.get(shields, { memberId });
  if (!shield) return undefined;
  const endsAt = getShieldEnd(shield);
  if (shield.endedAt !== null || endsAt <= currentTime)
    return { shield, state: 'expired', endsAt, remainingFraction: 0 };
  const state = endsAt <= addMinutes(currentTime, EXPIRING_MINUTES) ? 'expiring' : 'covered';
  const fraction = getMillisecondsBetween(currentTime, endsAt) / getMillisecondsBetween(shield.startsAt, endsAt);
  return { shield, state, endsAt, remainingFraction: Math.min(1, fraction) };
}

export function isShieldRunning(status: ShieldStatus | undefined): boolean {
  return status !== undefined && status.state !== 'expired';
}

export function getReminderMinutes(view: RecordView, memberId: string): number {
  return view.get(shieldReminders, { memberId })?.reminderMinutes ?? DEFAULT_REMINDER_MINUTES;
}

export function getShieldReminderTime(shield: Shield, reminderMinutes: number): Timestamp {
  return addMinutes(getShieldEnd(shield), -reminderMinutes);
}
