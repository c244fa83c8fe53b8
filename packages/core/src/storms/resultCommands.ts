import * as v from 'valibot';
import { requireOfficer } from '../members/ranks.ts';
import { AmountSchema } from '../numbers/parseAmount.ts';
import { defineCommand } from '../records/command.ts';
import { IdSchema } from '../records/id.ts';
import { ScoreEntriesSchema } from '../scores/scoreWrites.ts';
import { requireMatchInReview } from './matchState.ts';
import { OpponentSchema, putMatchScores } from './results.ts';
import { MatchResultSchema, stormMatches } from './tables.ts';

export const setMatchScores = defineCommand({
  name: 'setMatchScores',
  input: v.object({ matchId: IdSchema, entries: ScoreEntriesSchema }),
  async execute(context, { matchId, entries }) {
    requireOfficer(context.actor);
    await putMatchScores(context, await context.records.getOrThrow(stormMatches, { id: matchId }), entries, 'manual');
  },
});

export const closeMatch = defineCommand({
  name: 'closeMatch',
  input: v.object({
    matchId: IdSchema,
    result: MatchResultSchema,
    opponent: OpponentSchema,
    ownScore: v.nullable(AmountSchema),
    opponentScore: v.nullable(AmountSchema),
  }),
  getTypedText: ({ opponent }) => opponent,
  async execute({ records, actor, currentTime }, { matchId, ...outcome }) {
    requireOfficer(actor);
    const match = await records.getOrThrow(stormMatches, { id: matchId });
    requireMatchInReview(match, currentTime);
    records.put(stormMatches, { ...match, ...outcome, isClosed: true });
  },
});

export const reopenMatch = defineCommand({
  name: 'reopenMatch',
  input: v.object({ matchId: IdSchema }),
  async execute({ records, actor }, { matchId }) {
    requireOfficer(actor);
    records.put(stormMatches, { ...(await records.getOrThrow(stormMatches, { id: matchId })), isClosed: false });
  },
});
