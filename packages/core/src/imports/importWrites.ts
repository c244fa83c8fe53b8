import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import maxBy from 'lodash/maxBy.js';
import { putDonations, putVsPoints } from '../contributions/contributionWrites.ts';
import { isPowerMetric } from '../contributions/metrics.ts';
import type { RecordMetric } from '../contributions/tables.ts';
import { putExerciseScores } from '../exercises/exerciseWrites.ts';
import { exercises } from '../exercises/tables.ts';
import { setPower } from '../members/powerCommands.ts';
import { powerSnapshots } from '../members/tables.ts';
import type { CommandContext, WriteContext } from '../records/command.ts';
import type { ScoreEntry } from '../scores/scoreWrites.ts';
import { putMatchScores } from '../storms/results.ts';
import { stormMatches } from '../storms/tables.ts';
import { getWeekdayIndex, getWeekStart, type CalendarDate } from '../time/calendar.ts';
import type { ImportedPlayer } from './importInput.ts';

interface DatedValue<TField extends RecordMetric = RecordMetric> {
  readonly memberId: string;
  readonly field: TField;
  readonly date: CalendarDate;
  readonly value: number;
}

/** Writes the values of `players` by date and by event, so that the query count does not grow with the roster. */
export async function putImportedValues(context: CommandContext, players: readonly ImportedPlayer[]): Promise<void> {
  const values = players.flatMap(({ memberId, values: playerValues }) =>
    playerValues.map((importValue) => ({ ...importValue, memberId })),
  );
  const datedValues = values.filter((importValue) => 'date' in importValue);
  await putPowerHistory(context, datedValues.filter(isPowerValue));

  const contributions = datedValues.filter((importValue) => !isPowerValue(importValue));
  for (const [week, weekValues] of Object.entries(groupBy(contributions, ({ date }) => getWeekStart(date)))) {
    await putContributions(context, week, weekValues);
  }

  const scoreValues = values.filter((importValue) => 'eventId' in importValue);
  for (const [eventId, eventValues] of Object.entries(groupBy(scoreValues, 'eventId'))) {
    const entries = eventValues.map(({ memberId, field, value }) => ({ memberId, category: field, value }));
    await putEventScores(context, eventId, entries);
  }
}

function isPowerValue<TValue extends DatedValue>(
  datedValue: TValue,
): datedValue is TValue & DatedValue<'totalPower' | 'heroPower'> {
  return isPowerMetric(datedValue.field);
}

async function putPowerHistory(
  context: CommandContext,
  values: readonly DatedValue<'totalPower' | 'heroPower'>[],
): Promise<void> {
  for (const [date, dateValues] of Object.entries(groupBy(values, 'date'))) {
    const snapshotsByMemberId = keyBy(await context.records.listBy(powerSnapshots, 'date', date), 'memberId');
    for (const { memberId, field, value } of dateValues) {
      const emptySnapshot = { memberId, date, totalPower: null, heroPower: null };
      const snapshot = { ...(snapshotsByMemberId[memberId] ?? emptySnapshot), [field]: value };
      snapshotsByMemberId[memberId] = snapshot;
      context.records.put(powerSnapshots, snapshot);
    }
  }
  // `setPower` checks the member and the date and updates the member's latest power, at two queries a reading.
  for (const series of Object.values(groupBy(values, ({ memberId, field }) => `${memberId}|${field}`))) {
    const latest = maxBy(series, 'date');
    if (!latest) continue;
    const entry = {
      memberId: latest.memberId,
      basis: latest.field === 'heroPower' ? 'hero' : 'total',
      value: latest.value,
    };
    await setPower.execute(context, { date: latest.date, entries: [entry] });
  }
}

async function putContributions(
  context: WriteContext,
  week: CalendarDate,
  values: readonly DatedValue[],
): Promise<void> {
  const donationEntries = values.filter(({ field }) => field === 'donations');
  if (donationEntries.length > 0) await putDonations(context, week, donationEntries);

  const vsEntries = values
    .filter(({ field }) => field !== 'donations')
    .map(({ memberId, field, date, value }) => ({
      memberId,
      dayIndex: field === 'vsDaily' ? getWeekdayIndex(date) : null,
      value,
    }));
  if (vsEntries.length > 0) await putVsPoints(context, week, vsEntries);
}

async function putEventScores(context: WriteContext, eventId: string, entries: readonly ScoreEntry[]): Promise<void> {
  const { records } = context;
  const exercise = await records.get(exercises, { id: eventId });
  if (exercise) await putExerciseScores(records, exercise, entries, 'manual');
  else await putMatchScores(context, await records.getOrThrow(stormMatches, { id: eventId }), entries, 'manual');
}
