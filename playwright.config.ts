import { defineConfig } from '@playwright/test';

import { APP_URL } from './e2e/support/addresses';

const screenshotProject = { testDir: 'e2e/screenshots', testMatch: '*.capture.ts', timeout: 300_000 };

export default defineConfig<object, { imageDirectory: string }>({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.test.ts' },
    // The directory of this project holds no photo, so every place shows its illustration.
    { ...screenshotProject, name: 'illustrations', use: { imageDirectory: 'e2e/screenshots' } },
    {
      ...screenshotProject,
      name: 'photos',
      use: { imageDirectory: process.env.CONTENT_IMAGE_DIR ?? 'content/images' },
    },
  ],
  webServer: process.env.E2E_APP_URL
    ? undefined
    : {
        command: `sirv dev/dist --single --quiet --dotfiles --host 127.0.0.1 --port ${new URL(APP_URL).port}`,
        url: APP_URL,
      },
});
