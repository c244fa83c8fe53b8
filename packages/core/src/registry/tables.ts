import { accountLinks, allianceProfiles, inviteCodes, joinRequests } from '../alliance/tables.ts';
import { attendanceMarks, timeOffPeriods } from '../attendance/tables.ts';
import { donations, minimums, vsRecords } from '../contributions/tables.ts';
import { exercises } from '../exercises/tables.ts';
import { members, powerSnapshots } from '../members/tables.ts';
import type { Table } from '../records/table.ts';
import { scores } from '../scores/tables.ts';
import { rosterSlots, signups, standingAvailabilities, stormMatches } from '../storms/tables.ts';

/** Every table that commands write. */
export const TABLES: readonly Table[] = [
  accountLinks,
  allianceProfiles,
  attendanceMarks,
  donations,
  exercises,
  inviteCodes,
  joinRequests,
  members,
  minimums,
  powerSnapshots,
  rosterSlots,
  scores,
  signups,
  standingAvailabilities,
  stormMatches,
  timeOffPeriods,
  vsRecords,
];

const tablesByName = new Map(TABLES.map((table) => [table.name, table]));

export function findTable(name: string): Table | undefined {
  return tablesByName.get(name);
}
