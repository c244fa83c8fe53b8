import type { AllianceProfile } from '../alliance/tables.ts';
import type { RecordView } from '../records/recordStore.ts';
import type { Timestamp } from '../time/timestamp.ts';

/** What every statistic is computed from. */
export interface StatsContext {
  readonly view: RecordView;
  readonly profile: Pick<AllianceProfile, 'timeZone' | 'resetTime' | 'createdAt'>;
  readonly currentTime: Timestamp;
}
