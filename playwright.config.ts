import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './dev/harness/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  // Each test starts a server with its own connection pool, and PostgreSQL allows 100 connections.
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: getLaunchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
