import type { AllianceEvent } from '@alliance/core/registry/events';
import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import { fromKysely, PgBoss } from 'pg-boss';
import type { Database } from '../database/database.ts';

const RETRY_OPTIONS = { retryLimit: 5, retryDelay: 5, retryBackoff: true };

export interface EventJob {
  readonly allianceId: string;
  readonly event: AllianceEvent;
}

/** Background work on pg-boss. A handler that throws is retried, so it must be safe to run twice. */
export class JobQueue {
  readonly boss: PgBoss;
  private readonly eventTypesByQueueName = new Map<string, readonly AllianceEvent['type'][]>();

  private constructor(boss: PgBoss) {
    this.boss = boss;
  }

  static async start(pool: pg.Pool, logger: FastifyBaseLogger): Promise<JobQueue> {
    const boss = new PgBoss({ connectionString: pool.options.connectionString, max: 3 });
    boss.on('error', (error) => logger.error(error, 'The job queue failed'));
    await boss.start();
    return new JobQueue(boss);
  }

  stop(): Promise<void> {
    return this.boss.stop();
  }

  /** Runs `handle` for each committed event whose type is in `eventTypes`. */
  async subscribe(
    queueName: string,
    eventTypes: readonly AllianceEvent['type'][],
    handle: (job: EventJob) => Promise<void>,
  ): Promise<void> {
    await this.boss.createQueue(queueName, RETRY_OPTIONS);
    this.eventTypesByQueueName.set(queueName, eventTypes);
    await this.boss.work<EventJob>(queueName, async (jobs) => {
      for (const job of jobs) await handle(job.data);
    });
  }

  /** Runs `handle` on one of the server processes at each time that the UTC `cron` expression names. */
  async schedule(queueName: string, cron: string, handle: () => Promise<void>): Promise<void> {
    await this.boss.createQueue(queueName, RETRY_OPTIONS);
    await this.boss.schedule(queueName, cron);
    await this.boss.work(queueName, handle);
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
