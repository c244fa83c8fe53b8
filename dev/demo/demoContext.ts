import type { Member } from '@alliance/core/members/tables';
import type { WriteContext } from '@alliance/core/records/command';
import type { CalendarDate } from '@alliance/core/time/calendar';
import type { Random } from './Random.ts';

/** What each feature's seed function works with. All of them write in one transaction, and their events are dropped. */
export interface DemoContext extends WriteContext {
  /** Each seed function has a generator of its own, so a change to one leaves the others' data alone. */
  readonly random: Random;
  /** The Monday of the current game week. */
  readonly currentWeek: CalendarDate;
  /** The completed weeks of history, oldest first. */
  readonly pastWeeks: readonly CalendarDate[];
}

export function getMemberByName(members: readonly Member[], name: string): Member {
  const member = members.find((candidate) => candidate.name === name);
  if (!member) throw new Error(`The demo has no member named ${name}`);
  return member;
}
