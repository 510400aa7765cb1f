import { expect } from '@playwright/test';
import { LISBON } from '../support/cities.ts';
import { test } from './support/fixtures.ts';

for (const [path, name, url] of [
  ['/', 'Weather data by Open-Meteo.com', 'https://open-meteo.com/'],
  ['/cities', 'Weather data by Open-Meteo.com', 'https://open-meteo.com/'],
  ['/history', 'Weather data by Open-Meteo.com', 'https://open-meteo.com/'],
  ['/settings', 'GeoNames', 'https://www.geonames.org/'],
  ['/settings', 'CAMS', 'https://atmosphere.copernicus.eu/'],
  ['/settings', 'CC BY 4.0', 'https://creativecommons.org/licenses/by/4.0/'],
]) {
  test(`${path} links to ${name}`, async ({ app, page }) => {
    await app.open({ path, settings: { savedCities: [LISBON] } });

    await expect(page.getByRole('link', { name })).toHaveAttribute('href', url);
  });
}
