import { afterAll, beforeEach } from 'vitest';
import { TEST_START_TIME, TestServer, type TestServerOptions } from './TestServer.ts';

/** Starts one server for the calling test file. Each test creates its own alliance and starts at `TEST_START_TIME`. */
export async function startFileServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await TestServer.start(options);
  beforeEach(() => server.clock.setTime(TEST_START_TIME));
  afterAll(() => server.close());
  return server;
}
