import * as v from 'valibot';

/** An instant in the form of `Date.toISOString`. Timestamps compare correctly as strings. */
export type Timestamp = string;

export interface Clock {
  getCurrentTime(): Timestamp;
}

export const systemClock: Clock = { getCurrentTime: () => new Date().toISOString() };

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 1440;

export const TimestampSchema = v.pipe(
  v.string(),
  v.regex(/^2\d{3}-/),
  v.check((text) => new Date(text).toJSON() === text),
);

export function toTimestamp(epochMilliseconds: number): Timestamp {
  return new Date(epochMilliseconds).toISOString();
}

export function addMinutes(timestamp: Timestamp, minuteCount: number): Timestamp {
  return toTimestamp(Date.parse(timestamp) + minuteCount * MILLISECONDS_PER_MINUTE);
}

/** Returns a negative value when `end` is before `start`. */
export function getMillisecondsBetween(start: Timestamp, end: Timestamp): number {
  return Date.parse(end) - Date.parse(start);
}
