import { randomUUID } from 'node:crypto';
import { PostgresRecordSource } from '@alliance/server/database/PostgresRecordSource';
import { createSession } from '@alliance/server/auth/sessions';
import { createServer, type Server } from '@alliance/server/createServer';
import type { ScanSettings } from '@alliance/server/scans/ScanProcessor';
import type { ServerContext, ServerServices } from '@alliance/server/serverContext';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices.ts';
import { FakeClock } from '../../dev/fakes/FakeClock.ts';
import { getDatabaseUrl } from '../../dev/localDatabase.ts';
import { createTestDatabase, dropTestDatabase } from './databases.ts';
import { TestUser } from './TestUser.ts';

/** A Monday, 08:00 server time. */
export const TEST_START_TIME = '2027-01-11T10:00:00.000Z';

export interface TestServerOptions {
  /** An existing database, which outlives the server. By default the server gets a copy of `templateName`. */
  readonly databaseName?: string;
  readonly templateName?: string;
  readonly clock?: FakeClock;
  readonly scanSettings?: ScanSettings;
  /** Replaces some of the fakes. */
  readonly services?: Partial<ServerServices>;
}

/** The real server on a loopback port, with a real database and fake outside services. */
export class TestServer {
  readonly clock: FakeClock;
  readonly fakes: FakeServices = createFakeServices();
  readonly logLines: string[] = [];
  readonly databaseName: string;
  url = '';
  private readonly options: TestServerOptions;
  private runningServer?: Server;

  private constructor(options: TestServerOptions, databaseName: string) {
    this.options = options;
    this.databaseName = databaseName;
    this.clock = options.clock ?? new FakeClock(TEST_START_TIME);
  }

  static async start(options: TestServerOptions = {}): Promise<TestServer> {
    const databaseName =
      options.databaseName ?? (await createTestDatabase(options.templateName ?? process.env.TEMPLATE_DATABASE_NAME));
    const testServer = new TestServer(options, databaseName);
    await testServer.listen(0);
    return testServer;
  }

  get server(): Server {
    if (!this.runningServer) throw new Error('TestServer is not running');
    return this.runningServer;
  }

  get context(): ServerContext {
    return this.server.context;
  }

  /** Reads the stored records of an alliance, unfiltered. */
  getRecords(allianceId: string): PostgresRecordSource {
    return new PostgresRecordSource(this.context.database, allianceId);
  }

  /** Creates a signed-in account without the cost of Argon2. It has no usable password. */
  async createUser(): Promise<TestUser> {
    const id = randomUUID();
    const email = `${id}@example.com`;
    await this.context.database
      .insertInto('users')
      .values({ id, email, passwordHash: '', createdAt: this.clock.getCurrentTime() })
      .execute();
    return new TestUser(this, id, await createSession(this.context, id));
  }

  /** Replaces the server with a new one on the same port and database. */
  async restart(): Promise<void> {
    await this.server.app.close();
    await this.listen(Number(new URL(this.url).port));
  }

  async close(): Promise<void> {
    await this.server.app.close();
    if (!this.options.databaseName) await dropTestDatabase(this.databaseName);
  }

  private async listen(port: number): Promise<void> {
    this.runningServer = await createServer({
      databaseUrl: getDatabaseUrl(this.databaseName),
      services: { ...this.fakes, clock: this.clock, ...this.options.services },
      scanSettings: this.options.scanSettings,
      logger: { stream: { write: (line: string) => void this.logLines.push(line) } },
      // Tests call a periodic job's function themselves, at a time that they choose.
      hasScheduler: false,
      allowedOrigins: [/^http:\/\/127\.0\.0\.1:\d+$/],
    });
    this.url = await this.runningServer.app.listen({ host: '127.0.0.1', port });
  }
}
