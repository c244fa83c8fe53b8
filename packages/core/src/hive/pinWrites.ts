import sortBy from 'lodash/sortBy.js';
import { getActiveMember } from '../members/memberQueries.ts';
import type { RecordStore } from '../records/recordStore.ts';
import { Refusal } from '../records/refusal.ts';
import { overlapsAnyPin } from './coordinates.ts';
import { MAX_PIN_COUNT } from './schemas.ts';
import { hivePins, type HivePin } from './tables.ts';

/** Throws a refusal unless `pin` has a name, and conflicts with none of `pins` that has another id. */
export async function requireValidPin(records: RecordStore, pin: HivePin, pins: readonly HivePin[]): Promise<void> {
  const otherPins = pins.filter(({ id }) => id !== pin.id);
  if (otherPins.length >= MAX_PIN_COUNT) throw new Refusal('tooManyHivePins', { limit: MAX_PIN_COUNT });
  if (!pin.isGuard && pin.memberId === null && pin.label === '') throw new Refusal('hivePinUnnamed');
  if (pin.coordinates && overlapsAnyPin(pin.coordinates, otherPins))
    throw new Refusal('hiveSpotTaken', pin.coordinates);
  if (pin.memberId === null) return;
  if (pin.isGuard) throw new Refusal('invalidInput', { field: 'memberId', rule: 'null' });
  const { id, name } = await getActiveMember(records, pin.memberId);
  if (otherPins.some(({ memberId }) => memberId === id)) throw new Refusal('memberHasHivePin', { name });
}

export async function putPin(records: RecordStore, pin: HivePin): Promise<void> {
  await requireValidPin(records, pin, await records.list(hivePins));
  records.put(hivePins, pin);
}

async function listMemberPins(records: RecordStore, memberId: string): Promise<HivePin[]> {
  return (await records.list(hivePins)).filter((pin) => pin.memberId === memberId);
}

export async function deleteMemberPins(records: RecordStore, memberId: string): Promise<void> {
  for (const pin of await listMemberPins(records, memberId)) records.delete(hivePins, pin);
}

/** After a merge, keeps one pin of `memberId`, preferably one with coordinates. */
export async function deleteDuplicatePins(records: RecordStore, memberId: string): Promise<void> {
  const pins = sortBy(await listMemberPins(records, memberId), [(pin) => pin.coordinates === null, 'id']);
  for (const pin of pins.slice(1)) records.delete(hivePins, pin);
}
