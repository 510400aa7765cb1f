import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from './scripts/chromium.ts';

/** Differs from the ports of `npm run dev`, so that both can run at once. */
const PORT = '8788';
const LOCAL_URL = `http://127.0.0.1:${PORT}`;
const BASE_URL = process.env.BASE_URL;

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: BASE_URL ?? LOCAL_URL,
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: BASE_URL
    ? undefined
    : {
        command: 'npm run build:web -- dev && npx tsx dev/fixture-server.ts dev/dist',
        env: { PORT, HOST: '127.0.0.1' },
        url: `${LOCAL_URL}/health`,
        timeout: 600_000,
      },
});
