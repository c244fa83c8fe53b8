import type { AccountEvent } from '../alliance/events.ts';
import type { AnnouncementEvent } from '../announcements/events.ts';
import type { DiscordEvent } from '../discord/events.ts';
import type { MatchCancelledEvent, StormEvent } from '../storms/events.ts';
import type { TrainEvent } from '../train/events.ts';

/** Something that happened in an alliance and that people may be told about. */
export type AllianceEvent =
  AccountEvent | AnnouncementEvent | DiscordEvent | MatchCancelledEvent | StormEvent | TrainEvent;
