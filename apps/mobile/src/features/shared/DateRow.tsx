import { DateSchema, type CalendarDate } from '@alliance/core/time/calendar';
import type { ReactElement } from 'react';
import * as v from 'valibot';
import { getLocalDate } from '../../i18n/formatTime.ts';
import { DateTimeRow } from './DateTimeRow.tsx';

interface DateRowProps {
  readonly label: string;
  readonly detail?: string;
  readonly date: CalendarDate;
  /** A later choice gives this date. */
  readonly maxDate?: CalendarDate;
  readonly onChange: (date: CalendarDate) => void;
}

/** The system's picker for a calendar date. It works on instants, so it is given local noon. */
export function DateRow({ date, maxDate, onChange, ...rowProps }: DateRowProps): ReactElement {
  return (
    <DateTimeRow
      {...rowProps}
      modes={['date']}
      value={new Date(`${date}T12:00:00`).toISOString()}
      onChange={(timestamp) => {
        const chosenDate = getLocalDate(timestamp);
        if (v.is(DateSchema, chosenDate)) onChange(maxDate && chosenDate > maxDate ? maxDate : chosenDate);
      }}
    />
  );
}
