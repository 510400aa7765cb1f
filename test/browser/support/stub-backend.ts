import { findNearestCity } from '../../../src/domain/cities/city-catalog.ts';
import { listDates } from '../../../src/domain/time/local-date.ts';
import { buildForecastResponse, buildHistoryResponse } from '../../support/responses.ts';
import { DEFAULT_WEATHER } from './weather.ts';

/** The History screen has the same path as the endpoint, but no query. */
export function isApiUrl({ pathname, search }) {
  return ['/forecast', '/history'].includes(pathname) && search !== '';
}

/** Answers the page's API requests from its public fields, which a test can change at any time. */
export class StubBackend {
  now = new Date(0);
  /** A WeatherStub that overrides DEFAULT_WEATHER. */
  weather = {};
  weatherByCityName = {};
  /** Options of route.fulfill that replace every response. */
  errorResponse = null;
  failingCityNames = [];
  failingHistoryDates = [];
  isReachable = true;
  /** The city name of each forecast request. */
  forecastRequests = [];
  /** The date of each history request. */
  historyRequests = [];
  #released = Promise.resolve();

  /** Delays all responses until the returned function is called. */
  holdResponses() {
    let releaseResponses;
    this.#released = new Promise((resolve) => (releaseResponses = resolve));
    return releaseResponses;
  }

  async handleRoute(route) {
    const { lat, lon, days, dt } = Object.fromEntries(new URL(route.request().url()).searchParams);
    const city = findNearestCity({ lat: Number(lat), lon: Number(lon) });
    if (dt) this.historyRequests.push(dt);
    else this.forecastRequests.push(city.name);

    await this.#released;
    if (!this.isReachable) return route.abort('internetdisconnected');
    if (this.errorResponse) return route.fulfill(this.errorResponse);
    if (this.failingCityNames.includes(city.name) || this.failingHistoryDates.includes(dt)) {
      return route.fulfill({ status: 502 });
    }

    const stub = { ...DEFAULT_WEATHER, ...this.weather, ...this.weatherByCityName[city.name] };
    if (dt) return route.fulfill({ json: buildHistoryResponse(dt, stub) });
    // The Swedish locale formats a date as YYYY-MM-DD.
    const today = this.now.toLocaleDateString('sv', { timeZone: city.timeZone });
    return route.fulfill({ json: buildForecastResponse(listDates(today, Number(days)), stub) });
  }
}
