import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/browser/support/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './test/browser/support/globalSetup.ts',
  reporter: 'list',
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
  },
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'screens-smallest', testDir: 'test/screens', grep: /@smallest/ },
    { name: 'screens', testDir: 'test/screens', grepInvert: /@smallest/ },
  ],
});
