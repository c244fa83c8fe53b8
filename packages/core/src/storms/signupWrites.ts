import keyBy from 'lodash/keyBy.js';
import { allianceProfiles } from '../alliance/tables.ts';
import type { WriteContext } from '../records/command.ts';
import { getServerTime } from '../time/gameTime.ts';
import { applyAnswerToRoster } from './rosterWrites.ts';
import { signups, standingAvailabilities, type Signup, type StormMatch } from './tables.ts';

/** Writes an answer. Repeating an answer keeps its time, which decides ties in auto-assign. */
export async function putSignup(
  { records, currentTime }: WriteContext,
  match: StormMatch,
  answer: Pick<Signup, 'memberId' | 'available' | 'source'>,
): Promise<void> {
  const { memberId, available, source } = answer;
  const previousSignup = await records.get(signups, { matchId: match.id, memberId });
  const answeredAt = previousSignup?.available === available ? previousSignup.answeredAt : currentTime;
  records.put(signups, { matchId: match.id, memberId, available, source, answeredAt, week: match.week });
}

/**
 * Brings the `standing` sign-ups of `match` in line with standing availability. Other answers take precedence.
 * `memberId` limits the update to one member.
 */
export async function applyStandingAvailability(
  context: WriteContext,
  match: StormMatch,
  memberId?: string,
): Promise<void> {
  const { records } = context;
  const { resetTime } = await records.getOrThrow(allianceProfiles, {});
  const startTime = getServerTime(match.startsAt, resetTime);
  const isInScope = (record: { memberId: string }): boolean => memberId === undefined || record.memberId === memberId;
  const stormAnswers = await records.listBy(standingAvailabilities, 'stormType', match.type);
  const standingAnswers = stormAnswers.filter((answer) => answer.startTime === startTime && isInScope(answer));
  const matchSignups = (await records.listBy(signups, 'matchId', match.id)).filter(isInScope);

  const standingAnswersByMemberId = keyBy(standingAnswers, 'memberId');
  for (const signup of matchSignups) {
    if (signup.source === 'standing' && !standingAnswersByMemberId[signup.memberId]) records.delete(signups, signup);
  }
  const signupsByMemberId = keyBy(matchSignups, 'memberId');
  for (const answer of standingAnswers) {
    const signup = signupsByMemberId[answer.memberId];
    const isOutdated = !signup || (signup.source === 'standing' && signup.available !== answer.available);
    if (!isOutdated) continue;
    await putSignup(context, match, { ...answer, source: 'standing' });
    await applyAnswerToRoster(context, match, answer.memberId, answer.available);
  }
}
