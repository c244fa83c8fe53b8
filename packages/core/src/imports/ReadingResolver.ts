import memoize from 'lodash/memoize.js';
import { isPowerMetric, isWeeklyMetric } from '../contributions/metrics.ts';
import type { RecordMetric } from '../contributions/tables.ts';
import { VS_DAY_COUNT } from '../contributions/vsPoints.ts';
import type { ScoreCategory } from '../scores/tables.ts';
import { addDays, getWeekdayIndex, getWeekStart, type CalendarDate } from '../time/calendar.ts';
import type { ImportValue } from './importValues.ts';
import { isScoreField } from './layout.ts';
import type { ProblemCode } from './problems.ts';
import type { ScoredEvent } from './scoredEvents.ts';
import type { Reading } from './SheetReader.ts';
import { getWordKey } from './vocabulary.ts';

export interface ResolverOptions {
  /** The current game day. */
  readonly today: CalendarDate;
  /** For the amounts that the sheet gives no date. */
  readonly defaultDate: CalendarDate;
  /** The event that the officer chose for all scores. Null looks each one up by the sheet's dates. */
  readonly eventId: string | null;
  readonly events: readonly ScoredEvent[];
}

/** Finds the date or event under which a reading is stored. Results are cached, since a sheet repeats few dates. */
export class ReadingResolver {
  private readonly options: ResolverOptions;

  constructor(options: ResolverOptions) {
    this.options = options;
  }

  resolve({ field, value, date, weekdayIndex }: Reading, eventName: string): ImportValue | ProblemCode {
    if (isScoreField(field)) {
      const event = this.findEvent(field, date, eventName);
      return event ? { field, eventId: event.id, value } : 'eventUnknown';
    }
    const result = this.resolveDate(field, date ?? this.options.defaultDate, weekdayIndex);
    return typeof result === 'string' ? result : { field, date: result.date, value };
  }

  private readonly resolveDate = memoize(
    (
      field: RecordMetric,
      sheetDate: CalendarDate,
      weekdayIndex: number | null,
    ): { date: CalendarDate } | ProblemCode => {
      const date = getStorageDate(field, sheetDate, weekdayIndex);
      // Power is dated by the officer's calendar, which can be a day ahead of the game's.
      if (date > addDays(this.options.today, isPowerMetric(field) ? 1 : 0)) return 'dateInFuture';
      return field === 'vsDaily' && getWeekdayIndex(date) >= VS_DAY_COUNT ? 'noDuelOnSunday' : { date };
    },
    (...parameters) => parameters.join(),
  );

  private readonly findEvent = memoize(
    (category: ScoreCategory, date: CalendarDate | null, eventName: string): ScoredEvent | undefined => {
      const { events, eventId } = this.options;
      const matchingEvents = events.filter((event) => {
        if (!event.categories.includes(category)) return false;
        if (eventId !== null) return event.id === eventId;
        return event.date === date && (eventName === '' || getWordKey(event.name) === getWordKey(eventName));
      });
      return matchingEvents.length === 1 ? matchingEvents[0] : undefined;
    },
    (...parameters) => parameters.join(),
  );
}

function getStorageDate(field: RecordMetric, sheetDate: CalendarDate, weekdayIndex: number | null): CalendarDate {
  if (isWeeklyMetric(field)) return getWeekStart(sheetDate);
  return field === 'vsDaily' && weekdayIndex !== null ? addDays(getWeekStart(sheetDate), weekdayIndex) : sheetDate;
}
