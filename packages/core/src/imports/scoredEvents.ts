import sortBy from 'lodash/sortBy.js';
import { EXERCISE_CATEGORIES } from '../exercises/exerciseWrites.ts';
import { exercises } from '../exercises/tables.ts';
import type { RecordView } from '../records/recordStore.ts';
import type { ScoreCategory } from '../scores/tables.ts';
import { getMatchState } from '../storms/matchState.ts';
import { SCORE_CATEGORIES_BY_STORM } from '../storms/results.ts';
import { stormMatches } from '../storms/tables.ts';
import type { CalendarDate } from '../time/calendar.ts';
import { getGameDay } from '../time/gameTime.ts';
import type { Timestamp } from '../time/timestamp.ts';
import { getResetTime } from '../timers/armsRace.ts';

/** An event that has taken place and can hold scores. */
export interface ScoredEvent {
  readonly id: string;
  /** As the export writes it and the import reads it, in English whatever the app's language. */
  readonly name: string;
  /** The game day. */
  readonly date: CalendarDate;
  readonly categories: readonly ScoreCategory[];
  /** A closed match takes no scores until it is reopened. */
  readonly isClosed: boolean;
}

const STORM_NAMES = { desert: 'Desert Storm', canyon: 'Canyon Storm' };
const EXERCISE_NAMES = { marshal: "Marshal's Guard", sandworm: 'Sandworm Battle', plague: 'Plague Marauder' };

/** Returns the events that have taken place, latest first. */
export function listScoredEvents(view: RecordView, currentTime: Timestamp): ScoredEvent[] {
  const resetTime = getResetTime(view);
  const matchEvents = view
    .list(stormMatches)
    .filter((match) => match.isClosed || getMatchState(match, currentTime) === 'review')
    .map((match) => ({
      id: match.id,
      name: `${STORM_NAMES[match.type]} ${match.team}`,
      date: getGameDay(match.startsAt, resetTime),
      categories: SCORE_CATEGORIES_BY_STORM[match.type],
      isClosed: match.isClosed,
    }));
  const exerciseEvents = view.list(exercises).map(({ id, kind, date }) => ({
    id,
    name: EXERCISE_NAMES[kind],
    date,
    categories: EXERCISE_CATEGORIES,
    isClosed: false,
  }));
  return sortBy([...matchEvents, ...exerciseEvents], ['date', 'name']).reverse();
}
