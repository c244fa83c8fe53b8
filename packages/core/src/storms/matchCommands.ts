import pick from 'lodash/pick.js';
import * as v from 'valibot';
import { allianceProfiles } from '../alliance/tables.ts';
import { MAX_BRIEFING_LENGTH } from '../game/storms.ts';
import { requireOfficer } from '../members/ranks.ts';
import { defineCommand } from '../records/command.ts';
import { IdSchema } from '../records/id.ts';
import { Refusal } from '../records/refusal.ts';
import { scores } from '../scores/tables.ts';
import { createTextSchema } from '../text/textSchema.ts';
import { getGameWeek } from '../time/gameTime.ts';
import { areSignupsOpen, getMatchState, requireUnclosedMatch, requireUpcomingMatch } from './matchState.ts';
import {
  deleteMatch,
  MatchScheduleSchema,
  NewMatchSchema,
  putNewMatch,
  putScheduledMatch,
  startSignups,
  updateChildWeeks,
} from './matchWrites.ts';
import { requireValidRoster } from './rosterWrites.ts';
import { applyStandingAvailability } from './signupWrites.ts';
import { rosterSlots, stormMatches } from './tables.ts';

export const createMatch = defineCommand({
  name: 'createMatch',
  input: NewMatchSchema,
  async execute(context, input) {
    requireOfficer(context.actor);
    await putNewMatch(context, { ...input, autoCreated: false });
  },
});

export const rescheduleMatch = defineCommand({
  name: 'rescheduleMatch',
  input: MatchScheduleSchema,
  async execute(context, { matchId, ...schedule }) {
    const { records, actor, currentTime } = context;
    requireOfficer(actor);
    const previousMatch = await records.getOrThrow(stormMatches, { id: matchId });
    requireUnclosedMatch(previousMatch);
    const { resetTime } = await records.getOrThrow(allianceProfiles, {});
    const match = { ...previousMatch, ...schedule, week: getGameWeek(schedule.startsAt, resetTime) };
    const hasScores = (await records.listBy(scores, 'eventId', matchId)).length > 0;
    if (hasScores && getMatchState(match, currentTime) !== 'review') throw new Refusal('matchHasScores');
    await putScheduledMatch(records, match);
    if (match.week !== previousMatch.week) {
      await updateChildWeeks(records, match);
      await requireValidRoster(records, match);
    }
    if (areSignupsOpen(match, currentTime)) await applyStandingAvailability(context, match);
    if (match.preparation === 'rostered' && match.startsAt !== previousMatch.startsAt)
      context.emit({ type: 'matchRescheduled', matchId });
  },
});

export const cancelMatch = defineCommand({
  name: 'cancelMatch',
  input: v.object({ matchId: IdSchema }),
  async execute({ records, actor, emit }, { matchId }) {
    requireOfficer(actor);
    const match = await records.getOrThrow(stormMatches, { id: matchId });
    requireUnclosedMatch(match);
    if (match.preparation === 'rostered') {
      const slots = await records.listBy(rosterSlots, 'matchId', matchId);
      const memberIds = slots.filter((slot) => !slot.hasWithdrawn).map((slot) => slot.memberId);
      emit({ type: 'matchCancelled', match: pick(match, 'type', 'team', 'startsAt'), memberIds });
    }
    await deleteMatch(records, match);
  },
});

export const openSignups = defineCommand({
  name: 'openSignups',
  input: v.object({ matchId: IdSchema }),
  async execute(context, { matchId }) {
    requireOfficer(context.actor);
    const match = await context.records.getOrThrow(stormMatches, { id: matchId });
    requireUpcomingMatch(match, context.currentTime);
    if (match.preparation === 'draft') await startSignups(context, match);
  },
});

export const setBriefing = defineCommand({
  name: 'setBriefing',
  input: v.object({ matchId: IdSchema, briefing: createTextSchema(MAX_BRIEFING_LENGTH) }),
  getTypedText: ({ briefing }) => briefing,
  async execute({ records, actor }, { matchId, briefing }) {
    requireOfficer(actor);
    const match = await records.getOrThrow(stormMatches, { id: matchId });
    requireUnclosedMatch(match);
    records.put(stormMatches, { ...match, briefing });
  },
});
