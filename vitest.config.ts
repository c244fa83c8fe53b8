import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each test server opens up to 14 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    projects: [
      { test: { name: 'unit', include: ['{packages,apps}/*/src/**/*.test.ts'] } },
      {
        test: {
          name: 'integration',
          include: ['test/**/*.test.ts'],
          globalSetup: 'test/support/createTemplateDatabase.ts',
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
    ],
  },
});
