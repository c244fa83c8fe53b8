import type { AllianceEvent } from '@alliance/core/registry/events';
import { sql } from 'kysely';
import type pg from 'pg';
import { fromKysely, PgBoss } from 'pg-boss';
import type { Database } from '../database/database.ts';

const RETRY_OPTIONS = { retryLimit: 5, retryDelay: 5, retryBackoff: true };

interface EventJob<TType> {
  readonly allianceId: string;
  readonly event: Extract<AllianceEvent, { type: TType }>;
}

/** Background work on pg-boss. A handler that throws is retried, so it must be safe to run twice. */
export class JobQueue {
  readonly boss: PgBoss;
  private readonly eventTypesByQueueName = new Map<string, readonly AllianceEvent['type'][]>();

  private constructor(boss: PgBoss) {
    this.boss = boss;
  }

  /** With `hasScheduler` false, this process never triggers the jobs that `schedule` declares. */
  static async start(pool: pg.Pool, onError: (error: Error) => void, hasScheduler: boolean): Promise<JobQueue> {
    const boss = new PgBoss({ connectionString: pool.options.connectionString, max: 3, schedule: hasScheduler });
    boss.on('error', onError);
    await boss.start();
    return new JobQueue(boss);
  }

  stop(): Promise<void> {
    return this.boss.stop();
  }

  /** Runs `handle` for each job of a new queue, and returns the function that enqueues one. */
  async createQueue<TData extends object>(
    queueName: string,
    handle: (data: TData) => Promise<void>,
  ): Promise<(data: TData, delaySeconds: number) => Promise<void>> {
    await this.boss.createQueue(queueName, RETRY_OPTIONS);
    // Without bursts, a worker handles one job per polling interval of two seconds.
    await this.boss.work<TData>(queueName, { burstWhenBatchFull: true }, async (jobs) => {
      for (const job of jobs) await handle(job.data);
    });
    return async (data, delaySeconds) => {
      await this.boss.send(queueName, data, { startAfter: delaySeconds });
    };
  }

  /** Runs `handle` for each committed event whose type is in `eventTypes`. */
  async subscribe<TType extends AllianceEvent['type']>(
    queueName: string,
    eventTypes: readonly TType[],
    handle: (job: EventJob<TType>) => Promise<void>,
  ): Promise<void> {
    await this.createQueue(queueName, handle);
    this.eventTypesByQueueName.set(queueName, eventTypes);
  }

  /** Runs `handle` on one of the server processes at each time that the UTC `cron` expression names. */
  async schedule(queueName: string, cron: string, handle: () => Promise<void>): Promise<void> {
    await this.boss.createQueue(queueName, RETRY_OPTIONS);
    await this.boss.schedule(queueName, cron);
    await this.boss.work(queueName, handle);
  }

  /** pg-boss keeps a finished job's data for days, and has no API that deletes by data. */
  async deleteFinishedJobs(transaction: Database, allianceId: string): Promise<void> {
    await sql`
      delete from pgboss.job
      where state in ('completed', 'cancelled', 'failed') and data ->> 'allianceId' = ${allianceId}
    `.execute(transaction);
  }

  /** Enqueues in `transaction`, so that the jobs exist exactly when the changes do. */
  async enqueueEvents(transaction: Database, allianceId: string, events: readonly AllianceEvent[]): Promise<void> {
    for (const [queueName, eventTypes] of this.eventTypesByQueueName) {
      for (const event of events.filter(({ type }) => eventTypes.includes(type))) {
        await this.boss.send(queueName, { allianceId, event }, { db: fromKysely(transaction.withoutPlugins()) });
      }
    }
  }
}
