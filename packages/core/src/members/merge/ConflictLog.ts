import type { CalendarDate } from '../../time/calendar.ts';
import type { MergeConflict } from './schemas.ts';

type Subject = MergeConflict['subject'];
type Value = MergeConflict['keptValue'];

/** Collects the values that a merge cannot keep in place. */
export class ConflictLog {
  readonly conflicts: MergeConflict[] = [];

  /** Equal values are no conflict. */
  add(subject: Subject, date: CalendarDate | null, keptValue: Value, discardedValue: Value): void {
    if (keptValue !== discardedValue) this.conflicts.push({ subject, date, keptValue, discardedValue });
  }

  /** Returns `primaryAmount`, or `secondaryAmount` when the primary entry has no record. */
  selectAmount(
    subject: Subject,
    date: CalendarDate,
    primaryAmount: number | null,
    secondaryAmount: number | null,
  ): number | null {
    if (primaryAmount !== null && secondaryAmount !== null) this.add(subject, date, primaryAmount, secondaryAmount);
    return primaryAmount ?? secondaryAmount;
  }
}
