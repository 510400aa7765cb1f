import { formatAstroTime } from '../../src/domain/api/astro-time.ts';
import { parseForecastResponse, parseHistoryResponse } from '../../src/domain/api/parse-response.ts';
import type { City } from '../../src/domain/cities/city.ts';
import type { Fetched, FetchFailure, WeatherClient } from '../../src/domain/ports.ts';
import { computeSunTimes } from '../../src/domain/sun/sun-times.ts';
import type { Instant } from '../../src/domain/time/instant.ts';
import { listDates, type LocalDate } from '../../src/domain/time/local-date.ts';
import { toLocalDate, type UtcOffsets } from '../../src/domain/time/utc-offsets.ts';
import { getZoneOffsets } from '../../src/domain/time/zone-table.ts';
import {
  buildForecastResponse,
  buildHistoryResponse,
  type DayStub,
  type WeatherStub,
} from '../support/responses.ts';

/** A response is built from `stub` and `failure` as they are at the time of its request. */
export interface FakeWeatherClient extends WeatherClient {
  /** The weather of every city. Sun times that it leaves out are computed for the city and date. */
  stub: WeatherStub;
  /** Replaces `stub` for a city. */
  stubsByCityId: Record<string, WeatherStub>;
  /** When set, every request fails with it. */
  failure: FetchFailure | null;
  failingCityIds: Set<string>;
  failingHistoryDates: Set<LocalDate>;
  forecastRequests: { city: City; dayCount: number }[];
  historyRequests: { city: City; date: LocalDate }[];
  /** When true, the response to each new request waits for releaseResponses. */
  isHoldingResponses: boolean;
  /** Delivers the held responses and stops holding. */
  releaseResponses(): void;
}

export function createFakeWeatherClient(now: () => Instant): FakeWeatherClient {
  const heldResolvers: (() => void)[] = [];
  const getStub = (city: City): WeatherStub => client.stubsByCityId[city.id] ?? client.stub;

  async function sendResponse<Value>(isFailing: boolean, parse: () => Value | null): Promise<Fetched<Value>> {
    const reason = client.failure ?? (isFailing ? 'failed' : null);
    if (client.isHoldingResponses) await new Promise<void>((resolve) => heldResolvers.push(resolve));
    if (reason) return { ok: false, reason };
    const value = parse();
    return value ? { ok: true, value } : { ok: false, reason: 'invalid' };
  }

  const client: FakeWeatherClient = {
    stub: {},
    stubsByCityId: {},
    failure: null,
    failingCityIds: new Set(),
    failingHistoryDates: new Set(),
    forecastRequests: [],
    historyRequests: [],
    isHoldingResponses: false,
    releaseResponses() {
      client.isHoldingResponses = false;
      for (const resolve of heldResolvers.splice(0)) resolve();
    },
    fetchForecast(city, dayCount) {
      client.forecastRequests.push({ city, dayCount });
      const stub = getStub(city);
      const dates = listDates(toLocalDate(now(), getOffsets(city, stub)), dayCount);
      const body = buildForecastResponse(dates, addSunTimes(stub, city, dates));
      return sendResponse(client.failingCityIds.has(city.id), () => parseForecastResponse(body, city, now()));
    },
    fetchHistory(city, date) {
      client.historyRequests.push({ city, date });
      const body = buildHistoryResponse(date, addSunTimes(getStub(city), city, [date]));
      const isFailing = client.failingCityIds.has(city.id) || client.failingHistoryDates.has(date);
      return sendResponse(isFailing, () => parseHistoryResponse(body, city, date, now()));
    },
  };
  return client;
}

function getOffsets(city: City, stub: WeatherStub): UtcOffsets {
  return stub.utcOffsets ?? getZoneOffsets(city.timeZone);
}

function addSunTimes(stub: WeatherStub, city: City, dates: readonly LocalDate[]): WeatherStub {
  const offsets = getOffsets(city, stub);
  const buildDayStub = (date: LocalDate): DayStub => {
    const { sunrise, sunset } = computeSunTimes(city, date, offsets);
    return {
      sunrise: stub.sunrise ?? formatAstroTime('sunrise', sunrise, offsets),
      sunset: stub.sunset ?? formatAstroTime('sunset', sunset, offsets),
      ...stub.days?.[date],
    };
  };
  return { ...stub, days: Object.fromEntries(dates.map((date) => [date, buildDayStub(date)])) };
}
