import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyInstance, type FastifyServerOptions, type RouteOptions } from 'fastify';
import { sql } from 'kysely';
import { registerAllianceRoutes } from './accounts/allianceRoutes.ts';
import { registerUserRoutes } from './accounts/userRoutes.ts';
import { registerAuthRoutes } from './auth/authRoutes.ts';
import { registerSecurityRoutes } from './auth/securityRoutes.ts';
import { createDatabase, createPool } from './database/database.ts';
import { migrateDatabase } from './database/migrate.ts';
import { registerDiscordJobs } from './discord/discordJobs.ts';
import { registerDiscordRoutes } from './discord/discordRoutes.ts';
import { registerHiveImageRoutes } from './hive/hiveImageRoutes.ts';
import { registerConnectionDraining } from './http/connectionDraining.ts';
import { registerErrorHandlers } from './http/errorHandlers.ts';
import { registerCleanUpJob } from './jobs/cleanUpJob.ts';
import { JobQueue } from './jobs/JobQueue.ts';
import { registerKudosReleaseJob } from './kudos/kudosReleaseJob.ts';
import { registerKudosRoutes } from './kudos/kudosRoutes.ts';
import { registerAutomaticMatchJob } from './matchTemplates/automaticMatchJob.ts';
import { registerMemberRoutes } from './members/memberRoutes.ts';
import { registerDeviceRoutes } from './notifications/devices.ts';
import { registerPushJobs } from './notifications/pushJobs.ts';
import type { ScanSettings } from './scans/ScanProcessor.ts';
import { registerScanRoutes } from './scans/scanRoutes.ts';
import { registerPersonalDataRoutes } from './personalData/personalDataRoutes.ts';
import type { ServerContext, ServerServices } from './serverContext.ts';
import { registerSpreadsheetRoutes } from './spreadsheets/spreadsheetRoutes.ts';
import { registerSocketRoute } from './sync/socketRoute.ts';
import { registerSyncRoutes } from './sync/syncRoutes.ts';

const MAX_BODY_BYTES = 256 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 1024;

export interface ServerOptions {
  readonly databaseUrl: string;
  readonly services: ServerServices;
  readonly logger: FastifyServerOptions['logger'];
  /** Web origins that may call the API. Phones send no origin and need none. */
  readonly allowedOrigins?: (string | RegExp)[];
  /** Addresses or CIDR ranges of reverse proxies whose `X-Forwarded-For` header is believed. */
  readonly trustedProxies?: string[];
  /** Whether this process triggers periodic jobs. They follow the system clock, not `services.clock`. Default: true. */
  readonly hasScheduler?: boolean;
  readonly scanSettings?: ScanSettings;
}

export interface Server {
  readonly app: FastifyInstance;
  readonly context: ServerContext;
  /** Every registered route. */
  readonly routes: readonly RouteOptions[];
}

/** Migrates the database and starts the job workers. The caller calls `app.listen`, and `app.close` to stop. */
export async function createServer(options: ServerOptions): Promise<Server> {
  const app = Fastify({
    logger: options.logger,
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: options.trustedProxies ?? false,
  });
  const routes: RouteOptions[] = [];
  app.addHook('onRoute', (route) => void routes.push(route));

  const pool = createPool(options.databaseUrl, (error) => app.log.warn(error, 'PostgreSQL connection failed'));
  const database = createDatabase(pool);
  await migrateDatabase(database);
  const jobs = await JobQueue.start(
    pool,
    (error) => app.log.error(error, 'The job queue failed'),
    options.hasScheduler ?? true,
  );
  const context: ServerContext = { ...options.services, database, pool, jobs, logger: app.log };
  app.addHook('onClose', async () => {
    await jobs.stop();
    await database.destroy();
  });

  await app.register(helmet);
  await app.register(cors, { origin: options.allowedOrigins ?? false, methods: ['GET', 'POST', 'PUT', 'DELETE'] });
  await app.register(compress, { globalDecompression: false });
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  registerErrorHandlers(app);
  registerConnectionDraining(app);

  app.get('/health', async () => {
    await sql`select 1`.execute(database);
    return { status: 'ok' };
  });
  registerAuthRoutes(app, context);
  registerUserRoutes(app, context);
  registerSecurityRoutes(app, context);
  registerPersonalDataRoutes(app, context);
  registerDeviceRoutes(app, context);
  registerAllianceRoutes(app, context);
  registerMemberRoutes(app, context);
  registerSyncRoutes(app, context);
  registerDiscordRoutes(app, context);
  registerHiveImageRoutes(app, context);
  registerKudosRoutes(app, context);
  registerSpreadsheetRoutes(app, context);
  registerScanRoutes(app, context, options.scanSettings);
  await registerSocketRoute(app, context, options.databaseUrl);
  await registerAutomaticMatchJob(context);
  await registerCleanUpJob(context);
  await registerPushJobs(context);
  await registerDiscordJobs(context);
  await registerKudosReleaseJob(context);

  return { app, context, routes };
}
