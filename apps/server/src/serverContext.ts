import type { Clock } from '@alliance/core/time/timestamp';
import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import type { Database } from './database/database.ts';
import type { DiscordSender } from './discord/discordSender.ts';
import type { JobQueue } from './jobs/JobQueue.ts';
import type { Mailer } from './mail/mailer.ts';
import type { PushSender } from './notifications/pushSender.ts';
import type { ScanReader } from './scans/scanReader.ts';

/** Everything outside the process, apart from PostgreSQL. Each entry point passes its own implementations. */
export interface ServerServices {
  readonly clock: Clock;
  readonly discordSender: DiscordSender;
  readonly mailer: Mailer;
  readonly pushSender: PushSender;
  readonly scanReader: ScanReader;
}

/** What routes and jobs work with. */
export interface ServerContext extends ServerServices {
  readonly database: Database;
  readonly pool: pg.Pool;
  readonly jobs: JobQueue;
  readonly logger: FastifyBaseLogger;
}
