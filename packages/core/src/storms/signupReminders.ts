import type { WriteContext } from '../records/command.ts';
import { addMinutes } from '../time/timestamp.ts';
import { areSignupsOpen } from './matchState.ts';
import { signupReminders, stormMatches, type StormMatch } from './tables.ts';

/** How long before sign-ups close the members who have not answered are reminded. */
export const SIGNUP_REMINDER_LEAD_MINUTES = 360;
/** The shortest time between the opening of sign-ups and their reminder. */
const MIN_REMINDER_GAP_MINUTES = 60;

function putSignupReminder({ records }: WriteContext, { id, week, signupClosesAt }: StormMatch): void {
  records.put(signupReminders, { matchId: id, week, signupClosesAt });
}

/** When sign-ups open shortly before their deadline, the opening notification is the only one. */
export function skipImminentSignupReminder(context: WriteContext, match: StormMatch): void {
  const threshold = addMinutes(context.currentTime, SIGNUP_REMINDER_LEAD_MINUTES + MIN_REMINDER_GAP_MINUTES);
  if (match.signupClosesAt < threshold) putSignupReminder(context, match);
}

/** Emits `signupReminderDue` when the reminder of `matchId` is due, once for each deadline that the match is given. */
export async function emitDueSignupReminder(context: WriteContext, matchId: string): Promise<void> {
  const { records, currentTime, emit } = context;
  const match = await records.get(stormMatches, { id: matchId });
  if (!match || !areSignupsOpen(match, currentTime)) return;
  if (currentTime < addMinutes(match.signupClosesAt, -SIGNUP_REMINDER_LEAD_MINUTES)) return;
  if ((await records.get(signupReminders, { matchId }))?.signupClosesAt === match.signupClosesAt) return;
  putSignupReminder(context, match);
  emit({ type: 'signupReminderDue', matchId });
}
