import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/commands.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.js',
  projects: [
    { name: 'product', testIgnore: 'erp/**' },
    { name: 'erp', testDir: 'e2e/erp' },
  ],
  // Each test has a server and a browser profile of its own.
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 360, height: 640 },
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
