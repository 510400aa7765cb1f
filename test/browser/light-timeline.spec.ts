import { expect } from '@playwright/test';
import { LONGYEARBYEN, TROMSO } from '../support/cities.ts';
import { test } from './support/fixtures.ts';
import { POLAR_WEATHER } from './support/weather.ts';

// At the equinox in Lisbon the sun sinks 1° in 5.1 minutes, and sets at −0.83°.
// So +6° comes 35 minutes before the 19:33 sunset, −4° 16 minutes after it, and −6° 26.5 minutes after it.
// The sunset is itself rounded to the minute, so a derived time can differ by one.
test('gives the times of the window, the golden hour and the blue hour', async ({ app }) => {
  await app.openWithCache();

  await expect(app.lightCard).toContainText(/Window\s*18:48–20:03/);
  await expect(app.lightCard).toContainText(/Golden hour\s*18:5[7-9]–19:49/);
  await expect(app.lightCard).toContainText(/Blue hour\s*19:49–(19:59|20:00)/);
});

test('draws the 51-minute golden hour and the 75-minute window to scale', async ({ app, page }) => {
  await app.openWithCache();

  const goldenBox = await page.getByTestId('timeline-golden').boundingBox();
  const windowBox = await page.getByTestId('timeline-window').boundingBox();

  expect(goldenBox.width / windowBox.width).toBeCloseTo(51 / 75, 1);
});

test('marks now once the time is on the timeline', async ({ app, device, page }) => {
  await app.openWithCache();
  await expect(app.lightCard).toBeVisible();
  await expect(page.getByTestId('timeline-now')).toBeHidden();

  await device.advanceTimeTo('2027-09-23T19:00+01:00');

  await expect(page.getByTestId('timeline-now')).toBeVisible();
});

test("gives the sun's bearing, due west at the equinox", async ({ app }) => {
  await app.openWithCache();

  await expect(app.lightCard).toContainText('Sets at 270° W');
});

test('gives the temperature and wind at the event', async ({ app }) => {
  await app.open({ weather: { details: { temp_c: 20, wind_kph: 16 } } });

  await expect(app.lightCard).toContainText('At sunset: 20°C, wind 16 km/h');
});

test('shows a blue hour in Tromsø on a day with no sunrise', async ({ app }) => {
  await app.openWithCache({ city: TROMSO, time: '2026-12-21T09:00+01:00', weather: POLAR_WEATHER });

  await expect(app.lightCard).toContainText(/Window\s*None.*Blue hour\s*09:3\d–10:\d\d/);
});

test('says that Longyearbyen has no golden or blue hour in midwinter', async ({ app }) => {
  await app.openWithCache({ city: LONGYEARBYEN, time: '2026-12-21T09:00+01:00', weather: POLAR_WEATHER });

  await expect(app.lightCard).toContainText('No golden or blue hour');
});

test("moves on to tomorrow's blue hour in Tromsø once today's twilight is over", async ({ app }) => {
  await app.openWithCache({ city: TROMSO, time: '2026-12-21T20:00+01:00', weather: POLAR_WEATHER });

  await expect(app.lightCard).toContainText(/Morning light tomorrow.*Blue hour\s*09:3\d/);
});
