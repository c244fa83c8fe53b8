import { emitDueSignupReminder, SIGNUP_REMINDER_LEAD_MINUTES } from '@alliance/core/storms/signupReminders';
import { addMinutes } from '@alliance/core/time/timestamp';
import { VOTE_CLOSE_LEAD_MINUTES } from '@alliance/core/train/schedule';
import { emitVipElection } from '@alliance/core/train/vipElection';
import type { ServerContext } from '../serverContext.ts';
import { writeAlliance } from '../sync/writeAlliance.ts';
import { PUSH_EVENT_TYPES } from './createPushes.ts';
import { deliverEvent, type PushJob } from './deliverEvent.ts';
import { checkReceipts } from './tickets.ts';

const RETRY_DELAY_SECONDS = 5;

export async function registerPushJobs(context: ServerContext): Promise<void> {
  const { jobs } = context;
  // A queue of its own, so that a retry skips the devices that the first attempt reached.
  const enqueueRetry = await jobs.createQueue<PushJob>('push-retry', async (job) => {
    const { length } = await deliverEvent(context, job);
    if (length > 0) throw new Error(`${length} push messages for event ${job.event.type} failed temporarily`);
  });
  await jobs.subscribe('push', PUSH_EVENT_TYPES, async (job) => {
    const pushTokens = await deliverEvent(context, job);
    if (pushTokens.length > 0) await enqueueRetry({ ...job, pushTokens }, RETRY_DELAY_SECONDS);
  });
  await jobs.schedule('push-receipts', '*/15 * * * *', () => checkReceipts(context));
  await jobs.schedule('signup-reminders', '*/5 * * * *', () => emitDueSignupReminders(context));
  await jobs.schedule('vip-elections', '* * * * *', () => emitDueVipElections(context));
}

export async function emitDueSignupReminders(context: ServerContext): Promise<void> {
  const currentTime = context.clock.getCurrentTime();
  const dueMatches = await context.database
    .selectFrom('stormMatches')
    .leftJoin('signupReminders', (join) =>
      join
        .onRef('signupReminders.allianceId', '=', 'stormMatches.allianceId')
        .onRef('signupReminders.matchId', '=', 'stormMatches.id')
        .onRef('signupReminders.signupClosesAt', '=', 'stormMatches.signupClosesAt'),
    )
    .select(['stormMatches.allianceId', 'stormMatches.id'])
    .where('signupReminders.matchId', 'is', null)
    .where('stormMatches.preparation', '=', 'signup')
    .where('stormMatches.signupClosesAt', '>', currentTime)
    .where('stormMatches.signupClosesAt', '<=', addMinutes(currentTime, SIGNUP_REMINDER_LEAD_MINUTES))
    .execute();
  for (const { allianceId, id } of dueMatches) {
    await writeAlliance(context, allianceId, (writeContext) => emitDueSignupReminder(writeContext, id));
  }
}

export async function emitDueVipElections(context: ServerContext): Promise<void> {
  const currentTime = context.clock.getCurrentTime();
  const dueDays = await context.database
    .selectFrom('trainDays')
    .leftJoin('vipNotices', (join) =>
      join
        .onRef('vipNotices.allianceId', '=', 'trainDays.allianceId')
        .onRef('vipNotices.date', '=', 'trainDays.date')
        .onRef('vipNotices.memberId', '=', 'trainDays.topCandidateId'),
    )
    .select(['trainDays.allianceId', 'trainDays.date'])
    .where('vipNotices.date', 'is', null)
    .where('trainDays.assignedVipId', 'is', null)
    .where('trainDays.topCandidateId', 'is not', null)
    .where('trainDays.departsAt', '>', currentTime)
    .where('trainDays.departsAt', '<=', addMinutes(currentTime, VOTE_CLOSE_LEAD_MINUTES))
    .execute();
  for (const { allianceId, date } of dueDays) {
    await writeAlliance(context, allianceId, (writeContext) => emitVipElection(writeContext, date));
  }
}
