import { test as baseTest, expect } from '@playwright/test';
import { startAppServer } from '../../../scripts/support/appServer';

export { expect };

/** Playwright's `test`, which also fails on a console error or a request to another origin. */
export const test = baseTest.extend({
  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provideFixture) => {
      const server = await startAppServer();
      await provideFixture(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ appUrl }, provideFixture) => provideFixture(appUrl),

  async context({ context, appUrl }, provideFixture) {
    const violations = [];
    context.on('console', (message) => {
      if (message.type() === 'error') violations.push(`Console error: ${message.text()}`);
    });
    context.on('weberror', (webError) =>
      violations.push(`Uncaught error: ${webError.error().stack}`),
    );
    context.on('request', (request) => {
      const { protocol, origin } = new URL(request.url());
      if (protocol.startsWith('http') && origin !== appUrl)
        violations.push(`Request to ${request.url()}`);
    });
    // Prevents Metro from reloading the page during a test.
    if (process.env.E2E_BASE_URL) await context.routeWebSocket(/./, () => {});

    await provideFixture(context);
    expect(violations).toEqual([]);
  },
});
