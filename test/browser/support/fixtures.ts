import { test as base, expect } from '@playwright/test';
import { AppPage } from './app-page.ts';
import { Device } from './device.ts';
import { isApiUrl, StubBackend } from './stub-backend.ts';

/** Chromium logs each failed request, and tests fail API requests and disconnect the network on purpose. */
function isExpectedRequestFailure(message) {
  if (!message.text().startsWith('Failed to load resource')) return false;
  return message.text().includes('ERR_INTERNET_DISCONNECTED') || isApiUrl(new URL(message.location().url));
}

export const test = base.extend({
  // Precaching the whole build in each test is slow. installable.spec.ts covers the worker.
  serviceWorkers: 'block',
  // No test city is in this zone, so any time taken from the device's clock shows up as wrong.
  timezoneId: 'Pacific/Honolulu',

  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !isExpectedRequestFailure(message)) errors.push(message.text());
    });
    await provide(page);
    expect(errors, 'console and page errors').toEqual([]);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },

  backend: async ({ page }, provide) => {
    const backend = new StubBackend();
    await page.route(isApiUrl, (route) => backend.handleRoute(route));
    await provide(backend);
  },

  device: ({ page, backend }, provide) => provide(new Device(page, backend)),

  app: ({ page, device, backend }, provide) => provide(new AppPage(page, device, backend)),
});
