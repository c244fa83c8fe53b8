import { createTestDatabase, dropTestDatabase } from './databases.ts';
import { TestServer } from './TestServer.ts';

/** Global set-up: migrates one database, which each test server then copies. Returns the teardown. */
export default async function createTemplateDatabase(): Promise<() => Promise<void>> {
  const databaseName = await createTestDatabase();
  await (await TestServer.start({ databaseName })).close();
  process.env.TEMPLATE_DATABASE_NAME = databaseName;
  return () => dropTestDatabase(databaseName);
}
