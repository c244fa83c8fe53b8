import { isOfficer, type Actor } from '../members/ranks.ts';
import type { StoredRecord, Table } from './table.ts';

/** Returns whether `actor` may receive the record of `table` whose key is in `fields`. */
export function canReadRecord(actor: Actor, table: Table, fields: StoredRecord): boolean {
  switch (table.readers) {
    case 'alliance':
      return true;
    case 'officers':
      return isOfficer(actor);
    case 'owner':
      return fields.memberId === actor.memberId;
    case 'ownerAndOfficers':
      return fields.memberId === actor.memberId || isOfficer(actor);
    case 'server':
      return false;
  }
}
