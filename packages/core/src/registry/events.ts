import type { AccountEvent } from '../alliance/events.ts';
import type { StormEvent } from '../storms/events.ts';
import type { TrainEvent } from '../train/events.ts';

/** Something that happened in an alliance and that people may be told about. */
export type AllianceEvent = AccountEvent | StormEvent | TrainEvent;
