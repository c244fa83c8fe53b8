import type { RecordStore } from '../records/recordStore.ts';
import { goals } from './tables.ts';

/** Deletes the current goal of `memberId` and those of past weeks. */
export async function deleteGoals(records: RecordStore, memberId: string): Promise<void> {
  for (const goal of await records.listBy(goals, 'memberId', memberId)) records.delete(goals, goal);
}
