import sortBy from 'lodash/sortBy.js';
import { addMinutes, MINUTES_PER_DAY } from '../time/timestamp.ts';
import { listAnnouncementItems, type AnnouncementHubItem } from './announcementItems.ts';
import { listDiscordItems, type DiscordHubItem } from './discordItems.ts';
import { listEventItems, type EventHubItem } from './eventItems.ts';
import type { HubContext } from './hubItem.ts';
import { listMemberItems, type MemberHubItem } from './memberItems.ts';
import { listShieldItems, type ShieldHubItem } from './shieldItems.ts';
import { listStormItems, type StormHubItem } from './stormItems.ts';
import { listTrainItems, type TrainHubItem } from './trainItems.ts';

export type HubItem =
  AnnouncementHubItem | DiscordHubItem | EventHubItem | MemberHubItem | ShieldHubItem | StormHubItem | TrainHubItem;

/** A feature joins the Hub with one entry here and its item type in `HubItem`. */
const HUB_SOURCES: readonly ((context: HubContext) => readonly HubItem[])[] = [
  listAnnouncementItems,
  listDiscordItems,
  listEventItems,
  listMemberItems,
  listShieldItems,
  listStormItems,
  listTrainItems,
];

export type FeaturedHubItem = Extract<HubItem, { type: 'rosterSlot' | 'availableForMatch' | 'trainDuty' }>;

export interface Hub {
  /** The member's next match or train. It is not repeated in `comingUp`. */
  readonly featuredItem: FeaturedHubItem | undefined;
  readonly needsYou: readonly HubItem[];
  readonly comingUp: readonly HubItem[];
}

function canBeFeatured(item: HubItem): item is FeaturedHubItem {
  return item.type === 'rosterSlot' || item.type === 'availableForMatch' || item.type === 'trainDuty';
}

/** Orders each section by deadline. An item without one ranks as if it were due in a day. */
export function getHub(context: HubContext): Hub {
  const defaultDueAt = addMinutes(context.currentTime, MINUTES_PER_DAY);
  const items = sortBy(
    HUB_SOURCES.flatMap((listItems) => listItems(context)),
    [(item) => item.dueAt ?? defaultDueAt, 'type', 'key'],
  );
  const featuredItem = items.find(canBeFeatured);
  return {
    featuredItem,
    needsYou: items.filter((item) => item.section === 'needsYou'),
    comingUp: items.filter((item) => item.section === 'comingUp' && item !== featuredItem),
  };
}
