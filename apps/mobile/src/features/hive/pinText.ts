import { formatCoordinates } from '@alliance/core/hive/coordinates';
import type { HivePin } from '@alliance/core/hive/tables';
import { members, type Member } from '@alliance/core/members/tables';
import type { RecordView } from '@alliance/core/records/recordStore';
import { t } from 'i18next';
import sortBy from 'lodash/sortBy.js';

export function getPinMember(view: RecordView, { memberId }: HivePin): Member | undefined {
  return memberId === null ? undefined : view.get(members, { id: memberId });
}

export function getPinName(view: RecordView, pin: HivePin): string {
  if (pin.isGuard) return t('hive.guard');
  return getPinMember(view, pin)?.name ?? pin.label;
}

/** The coordinates, and the label unless it is the pin's name. */
export function describePin({ isGuard, memberId, label, coordinates }: HivePin): string {
  const location = coordinates ? formatCoordinates(coordinates) : t('hive.noCoordinates');
  return label !== '' && (isGuard || memberId !== null) ? `${location} · ${label}` : location;
}

/** Returns `pins` with the Guard first and the others in name order. */
export function sortPins(view: RecordView, pins: readonly HivePin[]): HivePin[] {
  return sortBy(pins, [(pin) => !pin.isGuard, (pin) => getPinName(view, pin).toLowerCase()]);
}
