import { expect, test } from '@playwright/test';
import { startReleaseServer } from './release-server.ts';

async function installApp(page, url = '/') {
  await page.goto(url);
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

async function searchForLisbon(page) {
  await page.getByRole('button', { name: 'Choose a city' }).click();
  await page.getByTestId('city-search').fill('Lisbon');
  return page.getByTestId('city-row').filter({ hasText: 'Portugal' }).first();
}

async function chooseLisbon(page) {
  await (await searchForLisbon(page)).click();
  await expect(page.getByTestId('photo-score')).toContainText(/\d/);
}

async function visitEveryScreen(page) {
  await installApp(page);
  await chooseLisbon(page);
  for (const name of ['Cities', 'Settings', 'History']) await page.getByRole('tab', { name }).click();
  await expect(page.getByTestId('history-row').first()).toContainText('%');
}

test('Chromium finds no obstacle to installing the app', async ({
  playwright,
  launchOptions,
  baseURL,
}, testInfo) => {
  // Chromium does not install apps from the incognito contexts that Playwright creates by default.
  const context = await playwright.chromium.launchPersistentContext(
    testInfo.outputPath('profile'),
    launchOptions,
  );
  const page = await context.newPage();
  await installApp(page, baseURL);

  const devTools = await context.newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  await context.close();

  expect(installabilityErrors).toEqual([]);
});

test('each icon in the manifest has its declared size', async ({ request }) => {
  const { icons } = await (await request.get('/manifest.json')).json();

  expect(icons).toContainEqual(expect.objectContaining({ purpose: 'maskable' }));
  for (const { src, sizes } of icons) {
    const png = await (await request.get(src)).body();
    // A PNG header holds the width at byte 16 and the height at byte 20.
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }
});

test('reopens with no network and shows the stored forecast', async ({ page, context }) => {
  await installApp(page);
  await chooseLisbon(page);

  await context.setOffline(true);
  await page.reload();

  await expect(page.getByTestId('photo-score')).toContainText(/\d/);
});

test('loads the city list for the first time with no network', async ({ page, context }) => {
  await installApp(page);

  await context.setOffline(true);

  await expect(await searchForLisbon(page)).toBeVisible();
});

for (const url of ['/health', '/forecast?lat=38.72&lon=-9.14&days=2', '/history?lat=38.72&lon=-9.14']) {
  test(`the service worker leaves ${url} to the backend`, async ({ page }) => {
    await installApp(page);

    const response = await page.goto(url);

    expect(response.fromServiceWorker()).toBe(false);
    expect(response.headers()['content-type']).toContain('application/json');
  });
}

test('no screen violates the content security policy', async ({ page }) => {
  await page.addInitScript(() => {
    window.violations = [];
    document.addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI }) => {
      window.violations.push({ effectiveDirective, blockedURI });
    });
  });

  await visitEveryScreen(page);

  expect(await page.evaluate(() => window.violations)).toEqual([]);
});

test('no screen sends a request to another origin', async ({ page, context, baseURL }) => {
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));

  await visitEveryScreen(page);

  expect([...origins]).toEqual([new URL(baseURL).origin]);
});

test.describe('a new release', () => {
  test.skip(Boolean(process.env.BASE_URL), 'It needs dev/dist, which is not built when BASE_URL is set.');
  let server;

  test.beforeEach(async ({ page }) => {
    server = await startReleaseServer('dev/dist');
    await installApp(page, server.url);
    await server.publishRelease('second');
  });

  test.afterEach(() => server.close());

  test('replaces the old one when the app is reopened', async ({ page }) => {
    await page.reload();

    await expect(page.locator('html')).toHaveAttribute('data-release', 'second');
  });

  test('replaces the old one, lazy chunks included, when the app returns to the foreground', async ({
    page,
  }) => {
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

    await expect(page.locator('html')).toHaveAttribute('data-release', 'second');
    await expect(await searchForLisbon(page)).toBeVisible();
  });
});
