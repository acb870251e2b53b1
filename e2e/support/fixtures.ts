import { test as base, type Page } from '@playwright/test';

import { findChromium } from '../../scripts/chromium';
import { PUBLIC_API_URL } from './addresses';
import { TestServer } from './test-server';

export { expect } from '@playwright/test';

interface TestFixtures {
  /** The app in another browser profile, which shares nothing with `page` but the server. */
  secondDevice: Page;
  /** Publishes edited content for this test only. */
  publishContent: TestServer['publishContent'];
}

interface WorkerFixtures {
  imageDirectory: string | undefined;
  server: TestServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  imageDirectory: [undefined, { scope: 'worker', option: true }],

  server: [
    async ({ imageDirectory }, provide) => {
      const server = new TestServer();
      await server.start(imageDirectory);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  // The browser reaches this worker's server under the address in the bundle, and no host but localhost.
  launchOptions: async ({ server }, provide) => {
    const rules = `MAP ${new URL(PUBLIC_API_URL).host} ${new URL(server.url).host}, MAP localhost 127.0.0.1, MAP * ~NOTFOUND`;
    await provide({ executablePath: findChromium(), args: [`--host-resolver-rules=${rules}`] });
  },

  context: async ({ context }, provide) => {
    // With E2E_APP_URL, saving a source file would otherwise reload the page in the middle of a test.
    if (process.env.E2E_APP_URL) await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
    await provide(context);
  },

  secondDevice: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },

  publishContent: async ({ server }, provide) => {
    await provide((editContent) => server.publishContent(editContent));
    await server.publishContent();
  },
});
