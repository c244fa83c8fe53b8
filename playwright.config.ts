import { defineConfig } from '@playwright/test';
import { requireChromium } from './test/browser/chromium.ts';

export default defineConfig({
  globalSetup: './test/browser/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: requireChromium(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
    },
  },
  projects: ['acceptance', 'flows', 'screenshots'].map((name) => ({ name, testDir: `test/${name}` })),
});
