// Checks a running deployment with the app's own parsers. Usage: npm run smoke -- URL
import assert from 'node:assert';
import { parseForecastResponse, parseHistoryResponse } from '../src/domain/api/parse-response.ts';
import { MAX_FORECAST_DAYS } from '../src/domain/api/response-schema.ts';
import { searchCities } from '../src/domain/cities/city-catalog.ts';
import type { City } from '../src/domain/cities/city.ts';
import { getCityDate } from '../src/domain/forecast/city-forecast.ts';
import { SECOND_MS } from '../src/domain/time/instant.ts';
import { listDates, type LocalDate } from '../src/domain/time/local-date.ts';
import type { EventWeather } from '../src/domain/weather/event-weather.ts';
import { listHistoryDates } from '../src/domain/weather/history-day.ts';

/** On both sides of UTC, and served by different weather models. */
const CITY_NAMES = ['Lisbon', 'Los Angeles', 'Auckland'];
const TIMEOUT_MS = 10 * SECOND_MS;

const baseUrl = process.argv[2] ?? '';

async function fetchJson(path: string): Promise<unknown> {
  const response = await fetch(baseUrl.replace(/\/$/, '') + path, {
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const text = await response.text();
  assert(response.ok, `HTTP ${response.status}: ${text}`);
  return JSON.parse(text);
}

function assertScoredDates(dates: readonly LocalDate[], events: readonly (EventWeather | null)[]): void {
  const countScores = (date: LocalDate): number =>
    events.filter((event) => event?.date === date && event.conditions).length;
  const unscoredDates = dates.filter((date) => countScores(date) < 2);
  assert(unscoredDates.length === 0, `A score is missing on ${unscoredDates.join(', ')}`);
}

async function checkForecast(city: City): Promise<string> {
  const body = await fetchJson(`/forecast?lat=${city.lat}&lon=${city.lon}&days=${MAX_FORECAST_DAYS}`);
  const snapshot = parseForecastResponse(body, city, Date.now());
  assert(snapshot, 'The response does not match the schema');

  const { events } = snapshot;
  assertScoredDates(listDates(getCityDate(city, null, Date.now()), MAX_FORECAST_DAYS), events);
  const lightPathCount = events.filter((event) => event.details?.lightPath.length).length;
  const aerosolCount = events.filter((event) => typeof event.details?.aod === 'number').length;
  return `${events.length} scored events, ${lightPathCount} with a light path, ${aerosolCount} with aerosol`;
}

async function checkHistory(city: City): Promise<string> {
  const dates = listHistoryDates(getCityDate(city, null, Date.now()));
  const events = [];
  for (const date of dates) {
    const body = await fetchJson(`/history?lat=${city.lat}&lon=${city.lon}&dt=${date}`);
    const day = parseHistoryResponse(body, city, date, Date.now());
    assert(day, `The response for ${date} does not match the schema`);
    events.push(day.sunrise, day.sunset);
  }
  assertScoredDates(dates, events);
  return `all ${dates.length} past days have scores`;
}

async function reportCheck(name: string, check: Promise<string>): Promise<void> {
  try {
    console.log(`PASS ${name}: ${await check}`);
  } catch (error) {
    // fetch reports only "fetch failed". Its cause has no message when several addresses were tried.
    const { message, cause } = error as Error & { cause?: NodeJS.ErrnoException };
    console.log(`FAIL ${name}: ${message}${cause ? ` (${cause.message || cause.code})` : ''}`);
    process.exitCode = 1;
  }
}

if (!URL.canParse(baseUrl)) {
  console.error('Usage: npm run smoke -- URL');
  process.exit(2);
}

await reportCheck('health', fetchJson('/health').then(JSON.stringify));
for (const { city } of CITY_NAMES.flatMap((name) => searchCities(name, 1))) {
  await reportCheck(`${city.name} forecast`, checkForecast(city));
  await reportCheck(`${city.name} history`, checkHistory(city));
}
