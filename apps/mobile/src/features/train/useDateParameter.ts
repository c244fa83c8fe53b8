import { DateSchema, type CalendarDate } from '@alliance/core/time/calendar';
import { getNextTrainDay } from '@alliance/core/train/trainQueries';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import * as v from 'valibot';
import { useAlliance } from '../shell/contexts.ts';

/** Returns the route's `date` parameter or, when it is missing or invalid, the date of the next train. */
export function useDateParameter(): CalendarDate {
  const { view, clock } = useAlliance();
  const { date } = useLocalSearchParams();
  // State keeps the screen on its day when that train departs.
  const [nextDate] = useState(() => getNextTrainDay(view, clock.getCurrentTime()).date);
  return v.is(DateSchema, date) ? date : nextDate;
}
