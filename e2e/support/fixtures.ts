import { existsSync } from 'node:fs';
import { test as baseTest, expect } from '@playwright/test';
import { startTestServer } from '@/__tests__/support/test-server';
import { PHONE_CONTEXT } from '@/dev/harness/chromium';
import { createPhoneStorage } from '@/dev/harness/phone-storage';
import { serveWebExport } from '@/dev/harness/web-server';
import { controlNetwork } from './network';
import { createPhone } from './phone';

export { expect };

// Chromium itself logs each refused request and each 4xx or 5xx status.
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

export const test = baseTest.extend({
  appUrl: [
    async ({}, provide) => {
      const server = await serveWebExport('dev/dist');
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  /** The real server, in a database of the test's own. */
  backend: async ({ appUrl }, provide) => {
    const backend = await startTestServer({ environment: { WEB_ORIGINS: appUrl } });
    await provide(backend);
    await backend.stop();
  },

  /** Opens the app in a browser context of its own. Any console error or warning fails the test. */
  openPhone: async ({ browser, appUrl, backend }, provide) => {
    const contexts = [];
    const consoleProblems = [];

    await provide(async (options = {}) => {
      const {
        path = '/',
        locale = 'en-GB',
        isOffline = false,
        clockTime,
        plan,
        member,
        deviceState,
        expectedLog,
        ...contextOptions
      } = options;
      const context = await browser.newContext({
        ...PHONE_CONTEXT,
        locale,
        baseURL: appUrl,
        permissions: ['clipboard-read', 'clipboard-write'],
        storageState: createPhoneStorage(appUrl, {
          apiUrl: backend.url,
          plan,
          member,
          deviceState,
        }),
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', (event) =>
        consoleProblems.push(event.error().stack || event.error().message)
      );
      context.on('console', (message) => {
        const isExpected = NETWORK_LOG.test(message.text()) || expectedLog?.test(message.text());
        if (['error', 'warning'].includes(message.type()) && !isExpected)
          consoleProblems.push(message.text());
      });
      const network = await controlNetwork(context, backend.url, isOffline);
      if (clockTime) await context.clock.install({ time: clockTime });
      const page = await context.newPage();
      await page.goto(path);
      await expect(page.getByRole('button').first()).toBeVisible();
      return { ...(await createPhone(page, backend, locale)), ...network };
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },
});

/** Skips the running test, with the reason, if a translation that it needs is not built. */
export function requireTranslation(translationId) {
  test.skip(
    !existsSync(`assets/bibles/${translationId}.db`),
    `needs a content download: ${translationId}`
  );
}
