import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { seedDemo } from '../../dev/demo/seedDemo.ts';
import { FakeClock } from '../../dev/fakes/FakeClock.ts';
import { requirePostgres } from '../../dev/localDatabase.ts';
import { PREVIEW_BUILD_DIRECTORY } from '../../dev/previewFiles.ts';
import { createTestDatabase, dropTestDatabase } from '../support/databases.ts';
import { getLoopbackUrl } from '../support/loopback.ts';
import { TestServer } from '../support/TestServer.ts';
import { DEMO_TIME } from './demoTime.ts';

/** Serves the built preview and seeds the demo into a database that each test copies. Returns the teardown. */
export default async function setUpBrowserTests(): Promise<() => Promise<void>> {
  await requirePostgres();
  const databaseName = await createTestDatabase();
  const server = await TestServer.start({ databaseName, clock: new FakeClock(DEMO_TIME) });
  await seedDemo(server.context);
  await server.close();
  process.env.TEMPLATE_DATABASE_NAME = databaseName;

  const previewServer = createServer(sirv(PREVIEW_BUILD_DIRECTORY, { single: true, maxAge: 3600 })).listen(
    0,
    '127.0.0.1',
  );
  await once(previewServer, 'listening');
  process.env.PREVIEW_URL = getLoopbackUrl(previewServer);

  return async () => {
    previewServer.close();
    await dropTestDatabase(databaseName);
  };
}
