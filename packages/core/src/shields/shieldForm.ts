import * as v from 'valibot';
import { TimestampSchema, type Clock, type Timestamp } from '../time/timestamp.ts';
import { DurationHoursSchema, getShieldEnd } from './shield.ts';

export interface ShieldFormInput {
  readonly startsAt: Timestamp;
  /** As typed. */
  readonly durationHours: string;
}

export interface ShieldEntry {
  readonly startsAt: Timestamp;
  readonly durationHours: number;
}

/** Rounds down, so that a logged shield never ends later than the real one. */
export function roundShieldStart(timestamp: Timestamp): Timestamp {
  return `${timestamp.slice(0, 16)}:00.000Z`;
}

/** Stricter than `logShield`, which also accepts a shield that ran out while the command was queued. */
export function createShieldFormSchema(clock: Clock): v.GenericSchema<ShieldFormInput, ShieldEntry> {
  return v.pipe(
    v.object({
      startsAt: v.pipe(
        TimestampSchema,
        v.check((startsAt) => startsAt <= clock.getCurrentTime(), 'shieldStartInFuture'),
      ),
      durationHours: v.pipe(v.string(), v.transform(Number), DurationHoursSchema),
    }),
    v.forward(
      v.rawCheck(({ dataset, addIssue }) => {
        // The end of a shield with an invalid duration may not be a representable time.
        if (!dataset.typed || dataset.issues) return;
        if (getShieldEnd({ ...dataset.value, endedAt: null }) <= clock.getCurrentTime())
          addIssue({ message: 'shieldEnded' });
      }),
      ['startsAt'],
    ),
  );
}
