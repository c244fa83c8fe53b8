import type { Member } from '../members/tables.ts';
import { wasMemberBetween } from '../members/wasMemberBetween.ts';
import type { HeldEvent } from './heldEvents.ts';

export interface Participation {
  readonly recordedCount: number;
  readonly heldCount: number;
  /** `recordedCount` ÷ `heldCount`, or null when `heldCount` is 0. */
  readonly ratio: number | null;
}

/** Returns whether `event` was held while `member` was in the alliance. A score proves it, also for imported history. */
export function isCountedFor(event: HeldEvent, member: Member): boolean {
  return event.scoresByMemberId.has(member.id) || wasMemberBetween(member, event.startsAt, event.endsAt);
}

/** Counts each pair of an event and a member once. Pass one member for that member's own participation. */
export function getParticipation(events: readonly HeldEvent[], members: readonly Member[]): Participation {
  let recordedCount = 0;
  let unrecordedCount = 0;
  for (const event of events) {
    for (const member of members) {
      if (event.scoresByMemberId.has(member.id)) recordedCount += 1;
      else if (wasMemberBetween(member, event.startsAt, event.endsAt)) unrecordedCount += 1;
    }
  }
  const heldCount = recordedCount + unrecordedCount;
  return { recordedCount, heldCount, ratio: heldCount === 0 ? null : recordedCount / heldCount };
}
