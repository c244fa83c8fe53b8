import { allianceProfiles } from '../alliance/tables.ts';
import { getActiveMember } from '../members/memberQueries.ts';
import type { WriteContext } from '../records/command.ts';
import type { RecordStore } from '../records/recordStore.ts';
import type { CalendarDate } from '../time/calendar.ts';
import { createDefaultTrainSettings, createTrainDay, getDepartureTime, hasDeparted } from './schedule.ts';
import { trainDays, trainSettings, trainTallies, trainVotes, type TrainDay, type TrainSettings } from './tables.ts';
import { sortTallies } from './trainQueries.ts';

async function readTrainSettings(records: RecordStore): Promise<TrainSettings> {
  const { timeZone } = await records.getOrThrow(allianceProfiles, {});
  return (await records.get(trainSettings, {})) ?? createDefaultTrainSettings(timeZone);
}

/** Returns the stored day, or an unassigned one. */
export async function readTrainDay(records: RecordStore, date: CalendarDate): Promise<TrainDay> {
  return (await records.get(trainDays, { date })) ?? createTrainDay(date, await readTrainSettings(records));
}

/** Call it after a change of the train settings, or of the alliance time zone, which is their default. */
export async function rescheduleUpcomingTrains({ records, currentTime, emit }: WriteContext): Promise<void> {
  const settings = await readTrainSettings(records);
  for (const day of await records.list(trainDays)) {
    if (hasDeparted(day, currentTime)) continue;
    const departsAt = getDepartureTime(day.date, settings);
    if (departsAt === day.departsAt) continue;
    records.put(trainDays, { ...day, departsAt });
    if (departsAt > currentTime) emit({ type: 'trainRescheduled', date: day.date });
  }
}

/** The member's phone holds a reminder until it next syncs, so they must be told. A `memberId` of null is an empty seat. */
export function emitSeatRevocation({ currentTime, emit }: WriteContext, day: TrainDay, memberId: string | null): void {
  if (memberId !== null && !hasDeparted(day, currentTime)) emit({ type: 'trainSeatRevoked', date: day.date, memberId });
}

/** Writes `day`, or deletes it when it names nobody. */
export function putTrainDay(records: RecordStore, day: TrainDay): void {
  const isEmpty = day.conductorId === null && day.assignedVipId === null && day.topCandidateId === null;
  if (isEmpty) records.delete(trainDays, day);
  else records.put(trainDays, day);
}

export async function findTopCandidateId(records: RecordStore, date: CalendarDate): Promise<string | null> {
  return sortTallies(await records.listBy(trainTallies, 'date', date))[0]?.candidateId ?? null;
}

/** Returns `day` without `memberId` as its VIP or a candidate. Those who voted for that member may vote again. */
export async function removeFromVipSeat(records: RecordStore, day: TrainDay, memberId: string): Promise<TrainDay> {
  const { date } = day;
  const tally = await records.get(trainTallies, { date, candidateId: memberId });
  if (tally) records.delete(trainTallies, tally);
  for (const vote of await records.listBy(trainVotes, 'date', date)) {
    if (vote.candidateId === memberId) records.delete(trainVotes, vote);
  }
  return {
    ...day,
    assignedVipId: day.assignedVipId === memberId ? null : day.assignedVipId,
    topCandidateId: day.topCandidateId === memberId ? await findTopCandidateId(records, date) : day.topCandidateId,
  };
}

/** A `memberId` of null leaves the day without a conductor. */
export async function putConductor(context: WriteContext, day: TrainDay, memberId: string | null): Promise<void> {
  const { records, currentTime, emit } = context;
  if (memberId === day.conductorId) return;
  if (memberId === null) {
    putTrainDay(records, { ...day, conductorId: null });
    emitSeatRevocation(context, day, day.conductorId);
    return;
  }
  await getActiveMember(records, memberId);
  putTrainDay(records, { ...(await removeFromVipSeat(records, day, memberId)), conductorId: memberId });
  if (!hasDeparted(day, currentTime)) {
    emit({ type: 'conductorAssigned', date: day.date, memberId, replacedMemberId: day.conductorId });
  }
}

/** Adds to the tally instead of counting votes, because a phone holds only its own member's vote. */
export async function putVote(
  records: RecordStore,
  day: TrainDay,
  { memberId, candidateId }: { memberId: string; candidateId: string },
): Promise<void> {
  const { date } = day;
  const tallies = await records.listBy(trainTallies, 'date', date);
  const nextIndex = Math.max(-1, ...tallies.map(({ firstVoteIndex }) => firstVoteIndex)) + 1;
  const tally = tallies.find((candidateTally) => candidateTally.candidateId === candidateId);
  records.put(trainVotes, { date, memberId, candidateId });
  records.put(trainTallies, {
    date,
    candidateId,
    voteCount: (tally?.voteCount ?? 0) + 1,
    firstVoteIndex: tally?.firstVoteIndex ?? nextIndex,
  });
  putTrainDay(records, { ...day, topCandidateId: await findTopCandidateId(records, date) });
}

export async function removeMemberFromUpcomingTrains(
  { records, currentTime }: WriteContext,
  memberId: string,
): Promise<void> {
  for (const day of await records.list(trainDays)) {
    if (hasDeparted(day, currentTime)) continue;
    const conductorId = day.conductorId === memberId ? null : day.conductorId;
    putTrainDay(records, { ...(await removeFromVipSeat(records, day, memberId)), conductorId });
  }
}
