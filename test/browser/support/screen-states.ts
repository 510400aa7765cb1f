import { expect } from '@playwright/test';
import { LISBON, MADRID, OSLO, TROMSO } from '../../support/cities.ts';
import { LIT_CIRRUS, POLAR_WEATHER } from './weather.ts';

const DETAILED_WEATHER = { details: { ...LIT_CIRRUS, temp_c: -12, wind_kph: 60 } };

/** Each function opens one tab with as much content as it can have. `scenario` is passed to app.open. */
export const FULL_SCREENS = {
  async Today(app, scenario) {
    await app.open({ ...scenario, time: '2027-09-23T18:50+01:00', weather: DETAILED_WEATHER });
    await expect(app.skyColorCard).toBeVisible();
    await expect(app.weekCells).toHaveCount(14);
  },

  async Cities(app, { city = LISBON, settings } = {}) {
    app.backend.failingCityNames = ['Oslo'];
    await app.open({ city, settings: { ...settings, savedCities: [city, MADRID, OSLO] }, path: '/cities' });
    await expect(app.savedCities).toContainText(['82', '82', "Couldn't update"]);
    await expect(app.cityRows.first()).toBeVisible();
  },

  async History(app, scenario) {
    app.backend.failingHistoryDates = ['2027-09-17'];
    await app.open({ ...scenario, weather: DETAILED_WEATHER, path: '/history' });
    await expect(app.getText(/^Couldn't load every day/)).toBeVisible();
    await app.getButton('Wednesday 22 September').click();
    await expect(app.getText('Moody Street')).toBeVisible();
  },

  async Settings(app, scenario) {
    await app.open({ ...scenario, path: '/settings' });
    await app.getSwitch('Sunset alert').click();
    await expect(app.alertStatus).toContainText('Next alert');
  },
};

export const OTHER_STATES = {
  async 'First run'(app) {
    await app.open({ city: null });
    await expect(app.getButton('Choose a city')).toBeVisible();
  },

  async 'Cities after a denied location'(app) {
    await app.open({ city: null });
    await app.getButton('Use my location').click();
    await expect(app.cityRows.first()).toBeVisible();
  },

  async 'Cities with no search result'(app) {
    await app.open({ path: '/cities' });
    await app.citySearch.fill('qqqq');
    await expect(app.getText('No matching supported city')).toBeVisible();
  },

  async 'Today while loading'(app) {
    app.backend.holdResponses();
    await app.open();
    await expect(app.focusCard).toContainText('Loading the forecast…');
  },

  async 'Today offline with no cache'(app) {
    await app.device.disconnectNetwork();
    await app.open();
    await expect(app.focusCard).toContainText('No forecast yet');
    await app.page.clock.fastForward('00:10');
    await expect(app.getText(/^No connection/)).toBeHidden();
  },

  async 'Today with a selected event'(app) {
    await app.openWithCache({ time: '2027-09-23T22:00+01:00' });
    await app.secondaryCard.click();
    await expect(app.getButton('Back to now')).toBeVisible();
  },

  async 'Today in the polar night'(app) {
    await app.openWithCache({ city: TROMSO, time: '2026-12-21T10:00+01:00', weather: POLAR_WEATHER });
    await expect(app.weekCells).toHaveCount(14);
  },

  async 'Settings for sky colour'(app) {
    await app.open({ settings: { alertMetric: 'skyColor' }, path: '/settings' });
    await expect(app.getRadio('Sky colour')).toBeChecked();
  },
};
