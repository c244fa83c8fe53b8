import type { WriteContext } from '../records/command.ts';
import { getVoteCloseTime } from './schedule.ts';
import { trainDays, trainTallies, trainVotes } from './tables.ts';
import { findTopCandidateId, putTrainDay } from './trainWrites.ts';

/** Deletes the votes of `memberId` that can still change a result, and subtracts them from their tallies. */
export async function withdrawOpenVotes({ records, currentTime }: WriteContext, memberId: string): Promise<void> {
  for (const day of await records.list(trainDays)) {
    if (getVoteCloseTime(day) <= currentTime) continue;
    const vote = await records.get(trainVotes, { date: day.date, memberId });
    if (!vote) continue;
    records.delete(trainVotes, vote);
    const tally = await records.get(trainTallies, vote);
    if (!tally) continue;
    if (tally.voteCount > 1) records.put(trainTallies, { ...tally, voteCount: tally.voteCount - 1 });
    else records.delete(trainTallies, tally);
    putTrainDay(records, { ...day, topCandidateId: await findTopCandidateId(records, day.date) });
  }
}
