import * as v from 'valibot';
import { getActiveMember } from '../members/memberQueries.ts';
import { requireOfficer } from '../members/ranks.ts';
import { defineCommand } from '../records/command.ts';
import { IdSchema } from '../records/id.ts';
import { Refusal } from '../records/refusal.ts';
import { DateSchema } from '../time/calendar.ts';
import { getVipId, hasDeparted, isVoteOpen, TrainSettingsInputSchema } from './schedule.ts';
import { trainSettings, trainVotes } from './tables.ts';
import {
  emitSeatRevocation,
  putConductor,
  putTrainDay,
  putVote,
  readTrainDay,
  rescheduleUpcomingTrains,
} from './trainWrites.ts';

export const setTrainSettings = defineCommand({
  name: 'setTrainSettings',
  input: TrainSettingsInputSchema,
  async execute(context, settings) {
    requireOfficer(context.actor);
    context.records.put(trainSettings, settings);
    await rescheduleUpcomingTrains(context);
  },
});

/** Assigns, replaces or, with a `memberId` of null, removes the conductor. A past day can be corrected too. */
export const setTrainConductor = defineCommand({
  name: 'setTrainConductor',
  input: v.object({ date: DateSchema, memberId: v.nullable(IdSchema) }),
  async execute(context, { date, memberId }) {
    requireOfficer(context.actor);
    await putConductor(context, await readTrainDay(context.records, date), memberId);
  },
});

/** Applies a reviewed proposal. A day that another officer filled in the meantime keeps its conductor. */
export const applyTrainProposal = defineCommand({
  name: 'applyTrainProposal',
  input: v.object({ picks: v.pipe(v.array(v.object({ date: DateSchema, memberId: IdSchema })), v.maxLength(7)) }),
  async execute(context, { picks }) {
    requireOfficer(context.actor);
    for (const { date, memberId } of picks) {
      const day = await readTrainDay(context.records, date);
      if (day.conductorId === null) await putConductor(context, day, memberId);
    }
  },
});

/** An assigned VIP replaces the day's vote. A `memberId` of null gives the seat back to the vote. */
export const setTrainVip = defineCommand({
  name: 'setTrainVip',
  input: v.object({ date: DateSchema, memberId: v.nullable(IdSchema) }),
  async execute(context, { date, memberId }) {
    const { records, actor, currentTime, emit } = context;
    requireOfficer(actor);
    const day = await readTrainDay(records, date);
    if (memberId === day.assignedVipId) return;
    if (memberId !== null) {
      const { name } = await getActiveMember(records, memberId);
      if (memberId === day.conductorId) throw new Refusal('vipIsConductor', { name });
      if (!hasDeparted(day, currentTime)) emit({ type: 'vipAssigned', date, memberId });
    }
    putTrainDay(records, { ...day, assignedVipId: memberId });
    const previousVipId = getVipId(day, currentTime);
    if (previousVipId !== memberId) emitSeatRevocation(context, day, previousVipId);
  },
});

export const voteForVip = defineCommand({
  name: 'voteForVip',
  input: v.object({ date: DateSchema, candidateId: IdSchema }),
  async execute({ records, actor: { memberId }, currentTime }, { date, candidateId }) {
    const day = await readTrainDay(records, date);
    if (!isVoteOpen(day, currentTime)) throw new Refusal('voteClosed');
    if (await records.get(trainVotes, { date, memberId })) throw new Refusal('alreadyVoted');
    const { name } = await getActiveMember(records, candidateId);
    if (candidateId === day.conductorId) throw new Refusal('vipIsConductor', { name });
    await putVote(records, day, { memberId, candidateId });
  },
});
