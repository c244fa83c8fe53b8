import type { RecordStore } from '../records/recordStore.ts';
import { busterDayMarks, shieldReminders, shields } from '../shields/tables.ts';
import { phaseAlerts } from '../timers/tables.ts';
import { mutedCategories } from './tables.ts';

/** Deletes the member's shield and alert preferences, so that the next account linked to it inherits none. */
export async function deleteAlertRecords(records: RecordStore, memberId: string): Promise<void> {
  records.delete(shields, { memberId });
  records.delete(shieldReminders, { memberId });
  records.delete(phaseAlerts, { memberId });
  for (const mark of await records.listBy(busterDayMarks, 'memberId', memberId)) records.delete(busterDayMarks, mark);
  for (const mute of await records.listBy(mutedCategories, 'memberId', memberId)) records.delete(mutedCategories, mute);
}
