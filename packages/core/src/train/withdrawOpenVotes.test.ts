import { expect, test } from 'vitest';
import type { Member } from '../members/tables.ts';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { trainDays } from './tables.ts';
import { setTrainConductor, voteForVip } from './trainCommands.ts';
import { withdrawOpenVotes } from './withdrawOpenVotes.ts';

const date = '2027-01-11';

/** Two candidates have one vote each. The earlier vote, that of `voter`, leads. */
async function createTiedVote(): Promise<{ alliance: TestAlliance; voter: Member; leading: Member; trailing: Member }> {
  const alliance = new TestAlliance();
  const [voter, leading, trailing] = [alliance.addMember(), alliance.addMember(), alliance.addMember()];
  await alliance.execute(setTrainConductor, { date, memberId: alliance.leader.id });
  await alliance.execute(voteForVip, { date, candidateId: leading.id }, voter);
  await alliance.execute(voteForVip, { date, candidateId: trailing.id });
  return { alliance, voter, leading, trailing };
}

test('passes the lead of an open vote to the next candidate', async () => {
  const { alliance, voter, trailing } = await createTiedVote();

  await alliance.write((context) => withdrawOpenVotes(context, voter.id));

  expect(alliance.view.get(trainDays, { date })?.topCandidateId).toBe(trailing.id);
});

test('keeps the winner of a closed vote', async () => {
  const { alliance, voter, leading } = await createTiedVote();
  alliance.currentTime = '2027-01-12T10:00:00.000Z';

  await alliance.write((context) => withdrawOpenVotes(context, voter.id));

  expect(alliance.view.get(trainDays, { date })?.topCandidateId).toBe(leading.id);
});
