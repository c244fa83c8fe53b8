import type { Actor } from '../members/ranks.ts';
import type { RecordView } from '../records/recordStore.ts';
import type { Timestamp } from '../time/timestamp.ts';

/** A source must work from undated records and the last two weeks, which load before the rest of history. */
export interface HubContext {
  readonly view: RecordView;
  readonly actor: Actor;
  readonly currentTime: Timestamp;
}

/** `needsYou` holds what waits for an action. `comingUp` holds what only has to be remembered. */
export type HubSection = 'needsYou' | 'comingUp';

export interface BaseHubItem {
  /** Unique among the items of one `type`. */
  readonly key: string;
  readonly section: HubSection;
  /** The deadline or start, or null when there is none. */
  readonly dueAt: Timestamp | null;
}
