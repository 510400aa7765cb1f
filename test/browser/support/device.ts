import { isApiUrl } from './stub-backend.ts';

const MINUTE_MS = 60_000;

/** Controls what surrounds the app: clock, connection, position and storage. */
export class Device {
  constructor(page, backend) {
    this.page = page;
    this.backend = backend;
  }

  /** The time stays fixed, so that no assertion depends on how long a test takes. */
  async setTime(isoTime) {
    this.backend.now = new Date(isoTime);
    await this.page.clock.setFixedTime(this.backend.now);
  }

  /** Sets the time and fires the app's next minute tick. */
  async advanceTimeTo(isoTime) {
    await this.setTime(isoTime);
    await this.page.clock.fastForward(MINUTE_MS);
  }

  /** 'hidden' sends the app to the background, and 'visible' resumes it. */
  async setVisibility(visibilityState) {
    await this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }

  /** The app's own files stay available, as on a phone. */
  async disconnectNetwork() {
    this.backend.isReachable = false;
    await this.page.route(
      (url) => !isApiUrl(url),
      async (route) => route.fulfill({ response: await route.fetch() }),
    );
    await this.page.context().setOffline(true);
  }

  async reconnectNetwork() {
    this.backend.isReachable = true;
    await this.page.context().setOffline(false);
  }

  /** Without this call, Chromium denies the location permission. */
  async grantPosition(position) {
    await this.page.context().grantPermissions(['geolocation']);
    await this.page.context().setGeolocation(position);
  }

  readStorage() {
    return this.page.evaluate(() => ({ ...localStorage }));
  }

  async listCacheKeys() {
    return Object.keys(await this.readStorage()).filter((key) => /^(snapshot|history):/.test(key));
  }
}
