import { allianceProfiles } from '@alliance/core/alliance/tables';
import { emitRecapPost, emitTrainPost, getDueRecapWeek, TRAIN_POST_LEAD_HOURS } from '@alliance/core/discord/schedule';
import { discordSettings } from '@alliance/core/discord/tables';
import type { WriteContext } from '@alliance/core/records/command';
import { addMinutes } from '@alliance/core/time/timestamp';
import { PostgresRecordSource } from '../database/PostgresRecordSource.ts';
import type { ServerContext } from '../serverContext.ts';
import { writeAlliance } from '../sync/writeAlliance.ts';
import { createPost, POSTED_EVENT_TYPES, TOPICS_BY_EVENT_TYPE, type PostedEvent } from './createPost.ts';
import { sendPost } from './sendPost.ts';

const MAX_RETRY_COUNT = 10;
/** Doubles with each retry, so the retries span about 85 minutes. */
const FIRST_RETRY_DELAY_SECONDS = 5;

/** Holds neither the address nor any text, so that a retry reads both again. */
interface PostJob {
  readonly allianceId: string;
  readonly event: PostedEvent;
  readonly retryCount?: number;
}

export async function registerDiscordJobs(context: ServerContext): Promise<void> {
  const { jobs } = context;
  async function handleJob(job: PostJob): Promise<void> {
    const delaySeconds = await deliverPost(context, job);
    if (delaySeconds !== null) await enqueueRetry({ ...job, retryCount: (job.retryCount ?? 0) + 1 }, delaySeconds);
  }
  // The queue's own retries cannot wait for the time that Discord names.
  const enqueueRetry = await jobs.createQueue<PostJob>('discord-retry', handleJob);
  await jobs.subscribe('discord', POSTED_EVENT_TYPES, handleJob);
  await jobs.schedule('discord-schedule', '*/5 * * * *', () => emitDuePosts(context));
}

/** Posts the event of `job` if its topic is on. Returns the delay in seconds before a retry, or null for no retry. */
export async function deliverPost(context: ServerContext, job: PostJob): Promise<number | null> {
  const { allianceId, event, retryCount = 0 } = job;
  const records = new PostgresRecordSource(context.database, allianceId);
  const settings = await records.get(discordSettings, {});
  if (!settings?.topics.includes(TOPICS_BY_EVENT_TYPE[event.type])) return null;
  const profile = await records.get(allianceProfiles, {});
  const content =
    profile && (await createPost({ records, profile, currentTime: context.clock.getCurrentTime() }, event));
  if (!content) return null;

  const { status, pauseSeconds } = await sendPost(context, allianceId, content);
  if (status !== 'rateLimited' && status !== 'unreachable') return null;
  if (retryCount < MAX_RETRY_COUNT) return Math.ceil(pauseSeconds ?? FIRST_RETRY_DELAY_SECONDS * 2 ** retryCount);
  context.logger.warn(
    `The Discord post for event ${event.type} of alliance ${allianceId} is dropped after ${retryCount} retries`,
  );
  return null;
}

/** Looks for what is due instead of what became due since the last run, so a run after downtime catches up. */
export async function emitDuePosts(context: ServerContext): Promise<void> {
  const currentTime = context.clock.getCurrentTime();
  const connections = context.database.selectFrom('discordSettings').where('discordSettings.status', '!=', 'broken');
  const dueTrains = await connections
    .innerJoin('trainDays', 'trainDays.allianceId', 'discordSettings.allianceId')
    .select(['trainDays.allianceId', 'date'])
    .where('conductorId', 'is not', null)
    .where('departsAt', '>', currentTime)
    .where('departsAt', '<=', addMinutes(currentTime, TRAIN_POST_LEAD_HOURS * 60))
    .where((eb) => eb('lastTrainDate', 'is', null).or('lastTrainDate', '<', eb.ref('date')))
    .execute();
  for (const { allianceId, date } of dueTrains) {
    await emitInAlliance(context, allianceId, (writeContext) => emitTrainPost(writeContext, date));
  }

  const recapStates = await connections
    .innerJoin('allianceProfiles', 'allianceProfiles.allianceId', 'discordSettings.allianceId')
    .select(['allianceProfiles.allianceId', 'timeZone', 'lastRecapWeek'])
    .execute();
  for (const { allianceId, timeZone, lastRecapWeek } of recapStates) {
    if (lastRecapWeek < getDueRecapWeek(currentTime, timeZone))
      await emitInAlliance(context, allianceId, emitRecapPost);
  }
}

function emitInAlliance(
  context: ServerContext,
  allianceId: string,
  write: (writeContext: WriteContext) => Promise<void>,
): Promise<void> {
  return writeAlliance(context, allianceId, write).catch((error: unknown) =>
    context.logger.error(error, `Scheduling a Discord post for alliance ${allianceId} failed; the next run retries it`),
  );
}
