import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { serve } from '@hono/node-server';
import { chromium } from '@playwright/test';
import { pino } from 'pino';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { getChromiumLaunchOptions } from '../../scripts/chromium.ts';
import { createApp } from '../../server/app.ts';
import { DEFAULT_TIMEOUTS } from '../../server/options.ts';
import { NO_LIMITS } from '../../server/quota/call-budget.ts';
import { createOpenMeteoSource } from '../../server/sources/open-meteo.ts';
import { createWebApp } from '../../server/web-app.ts';
import { BERLIN_RECORDING, startReplayServer } from './open-meteo-replay.ts';
import { computeExpectedScores } from './replay-scores.ts';

const BUILD_DIRECTORY = '.cache/real-web-build';
const BUILD_TIMEOUT_MS = 600_000;
const NOW = Date.parse('2027-07-27T15:00+02:00');
/** Berlin's sunset is near 21:08 and its next sunrise near 05:19. */
const SUNSET_HOUR = Date.parse('2027-07-27T21:00+02:00');
const SUNRISE_HOUR = Date.parse('2027-07-28T05:00+02:00');

let appUrl;
let page;

async function readScore(locator) {
  return Number(await locator.textContent());
}

beforeAll(async () => {
  const buildArguments = ['--import', 'tsx', 'scripts/build-web.ts', '.', BUILD_DIRECTORY];
  // With an empty backend URL, the app calls the page's own origin.
  const env = { ...process.env, NODE_ENV: 'production', EXPO_PUBLIC_BACKEND_URL: '' };
  await promisify(execFile)(process.execPath, buildArguments, { env });
}, BUILD_TIMEOUT_MS);

beforeAll(async () => {
  const now = () => NOW;
  const provider = await startReplayServer(BERLIN_RECORDING, now);
  const source = createOpenMeteoSource(
    { forecastOrigin: provider.origin, airQualityOrigin: provider.origin },
    now,
  );
  const logger = pino({ level: 'silent' });
  const backend = createApp({ source, limits: NO_LIMITS, timeouts: DEFAULT_TIMEOUTS, logger, now });
  backend.route('/', createWebApp(BUILD_DIRECTORY));
  const server = serve({ fetch: backend.fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  appUrl = `http://127.0.0.1:${server.address().port}`;

  return async () => {
    server.close().closeAllConnections();
    await provider.close();
  };
});

beforeEach(async () => {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  page = await browser.newPage({ viewport: { width: 390, height: 844 }, serviceWorkers: 'block' });
  await page.clock.setFixedTime(NOW);
  await page.goto(appUrl);
  await page.getByRole('button', { name: 'Choose a city' }).click();
  await page.getByTestId('city-search').fill('Berlin');
  await page.getByRole('button', { name: /^Berlin, .*Germany/ }).click();
  await page.getByTestId('photo-score').waitFor();

  return () => browser.close();
});

test('Today shows the scores of the Berlin recording', async () => {
  const sunsetScores = {
    predictionScore: await readScore(page.getByTestId('focus-card').getByTestId('prediction-score')),
    softLight: await readScore(page.getByTestId('rating-soft-light')),
    dramaticSky: await readScore(page.getByTestId('rating-dramatic-sky')),
    moodyStreet: await readScore(page.getByTestId('rating-moody-street')),
  };
  const sunriseScore = await readScore(page.getByTestId('secondary-card').getByTestId('prediction-score'));

  expect(sunsetScores).toEqual(computeExpectedScores(BERLIN_RECORDING, SUNSET_HOUR));
  expect(sunriseScore).toBe(computeExpectedScores(BERLIN_RECORDING, SUNRISE_HOUR).predictionScore);
});

test('Today does not mark the weather as a sample', async () => {
  expect(await page.getByTestId('today').textContent()).not.toContain('Sample weather');
});

test('Settings says that a browser cannot schedule alerts', async () => {
  await page.getByRole('tab', { name: 'Settings' }).click();

  expect(await page.getByTestId('alert-status').textContent()).toContain("A browser can't schedule alerts");
});
