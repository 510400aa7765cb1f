import { expect } from '@playwright/test';
import { encodeRecord, SETTINGS_KEY } from '../../../src/state/storage/record-format.ts';
import { LISBON } from '../../support/cities.ts';

/** A Thursday, 3 h 53 min before Lisbon's sunset in DEFAULT_WEATHER. */
const DEFAULT_TIME = '2027-09-23T15:40+01:00';
const THRESHOLD_STEP = 5;

/** The locators and user actions that the tests share. */
export class AppPage {
  constructor(page, device, backend) {
    this.page = page;
    this.device = device;
    this.backend = backend;
    this.focusCard = page.getByTestId('focus-card');
    this.focusScore = this.focusCard.getByTestId('prediction-score');
    this.focusVerdict = this.focusCard.getByTestId('sky-colour-verdict');
    this.secondaryCard = page.getByTestId('secondary-card');
    this.secondaryScore = this.secondaryCard.getByTestId('prediction-score');
    this.secondaryVerdict = this.secondaryCard.getByTestId('sky-colour-verdict');
    this.photoScore = page.getByTestId('photo-score');
    this.ratings = page.getByTestId(/^rating-(soft-light|dramatic-sky|moody-street)$/);
    this.currentConditions = page.getByTestId('current-conditions');
    this.skyColorCard = page.getByTestId('sky-colour-card');
    this.lightCard = page.getByTestId('light-card');
    this.weekCard = page.getByTestId('week-card');
    this.weekCells = page.getByTestId('outlook-event');
    this.citySearch = page.getByTestId('city-search');
    this.cityRows = page.getByTestId('city-row');
    this.savedCities = page.getByTestId('saved-city');
    this.historyRows = page.getByTestId('history-row');
    this.alertStatus = page.getByTestId('alert-status');
    this.deliveredAlert = page.getByTestId('delivered-alert');
  }

  /** Opens the app with `city` and `settings` already stored. A null `city` is a fresh install. */
  async open({ city = LISBON, settings = {}, time = DEFAULT_TIME, weather = {}, path = '/' } = {}) {
    this.backend.weather = weather;
    await this.device.setTime(time);
    if (city) {
      const record = encodeRecord({ selectedCityId: city.id, selectedCity: city, ...settings });
      // The script also runs on a reload, which must keep what the app has stored.
      await this.page.addInitScript(([key, value]) => (localStorage[key] ??= value), [SETTINGS_KEY, record]);
    }
    await this.page.goto(path);
  }

  /** Opens the app and waits until one forecast and seven history days are stored. */
  async openWithCache(scenario) {
    await this.open(scenario);
    await expect.poll(() => this.device.listCacheKeys()).toHaveLength(8);
  }

  /** Matches the whole text of a visible element. Inactive tabs stay in the document. */
  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name) {
    return this.page.getByRole('button', { name });
  }

  getHeading(name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getSwitch(name) {
    return this.page.getByRole('switch', { name });
  }

  getSlider(name) {
    return this.page.getByRole('slider', { name });
  }

  getRadio(name) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  async openTab(name) {
    await this.page.getByRole('tab', { name }).click();
    await expect(this.page.getByRole('tab', { name, selected: true })).toBeVisible();
  }

  async refreshForecast() {
    await this.getButton('Refresh forecast').click();
  }

  async chooseCity(name) {
    await this.citySearch.fill(name);
    await expect(this.cityRows.first()).toContainText(name);
    await this.cityRows.first().click();
  }

  async setThreshold(name, threshold) {
    const slider = this.getSlider(name);
    let value = Number(await slider.getAttribute('aria-valuenow'));
    const direction = Math.sign(threshold - value);
    while (value !== threshold) {
      value += direction * THRESHOLD_STEP;
      await slider.press(direction > 0 ? 'ArrowRight' : 'ArrowLeft');
      await expect(slider).toHaveAttribute('aria-valuenow', String(value));
    }
  }

  /** Reads the pending notifications from the dev alert panel, earliest first. */
  listAlerts() {
    return this.page.getByTestId('scheduled-alert').evaluateAll((items) =>
      items.map((item) => ({
        title: item.querySelector('strong').textContent,
        body: item.querySelector('span').textContent,
        fireAt: new Date(item.querySelector('time').dateTime),
      })),
    );
  }

  /** Waits until the pending notifications are exactly these. Each may name only some fields. */
  async expectAlerts(expectedAlerts) {
    await expect.poll(() => this.listAlerts()).toMatchObject(expectedAlerts);
  }
}
