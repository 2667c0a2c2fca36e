import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/browser/chromium';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: getLaunchOptions(), actionTimeout: 15_000 },
});
