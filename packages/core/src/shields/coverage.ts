import sortBy from 'lodash/sortBy.js';
import { listActiveMembers } from '../members/memberQueries.ts';
import type { Member } from '../members/tables.ts';
import type { RecordView } from '../records/recordStore.ts';
import { addMinutes, MINUTES_PER_DAY, type Timestamp } from '../time/timestamp.ts';
import { getShieldStatus, type ShieldStatus } from './shield.ts';

/** In display order. */
export const COVERAGE_GROUPS = ['expired', 'expiring', 'covered', 'noRecord'] as const;
export type CoverageGroup = (typeof COVERAGE_GROUPS)[number];

export interface CoverageEntry {
  readonly member: Member;
  readonly status: ShieldStatus | undefined;
}

/**
 * Groups the active members by shield state, with the earliest end first. A shield that expired more than a day ago
 * says nothing about today, so its member is under `noRecord`, which is in name order.
 */
export function getCoverage(view: RecordView, currentTime: Timestamp): Record<CoverageGroup, CoverageEntry[]> {
  const oldestRelevantEnd = addMinutes(currentTime, -MINUTES_PER_DAY);
  const entries = listActiveMembers(view).map((member) => ({
    member,
    status: getShieldStatus(view, member.id, currentTime),
  }));

  function listGroup(group: CoverageGroup): CoverageEntry[] {
    return entries.filter(({ status }) => {
      const isRelevant = status !== undefined && status.endsAt >= oldestRelevantEnd;
      return group === (isRelevant ? status.state : 'noRecord');
    });
  }

  return {
    expired: sortBy(listGroup('expired'), (entry) => entry.status?.endsAt),
    expiring: sortBy(listGroup('expiring'), (entry) => entry.status?.endsAt),
    covered: sortBy(listGroup('covered'), (entry) => entry.status?.endsAt),
    noRecord: listGroup('noRecord'),
  };
}
