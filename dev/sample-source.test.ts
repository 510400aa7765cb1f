import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseForecastResponse } from '../src/domain/api/parse-response.ts';
import { findNearestCity, listLargestCities } from '../src/domain/cities/city-catalog.ts';
import { buildCityForecast, getCityDate, listUpcomingEvents } from '../src/domain/forecast/city-forecast.ts';
import { BANDS, getBand } from '../src/domain/scores/band.ts';
import { SKY_COLOR_VERDICTS } from '../src/domain/sky-color/outlook.ts';
import { createFixtureApp } from './fixture-app.ts';

const LISBON = findNearestCity({ lat: 38.72, lon: -9.14 });
const NON_POLAR_CITIES = listLargestCities(Infinity).filter((city) => Math.abs(city.lat) < 65);

const cityArbitrary = fc.nat(NON_POLAR_CITIES.length - 1).map((index) => NON_POLAR_CITIES[index]);
const instantArbitrary = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) });

async function fetchSnapshot(city, now) {
  const response = await createFixtureApp(() => now).request(
    `/forecast?lat=${city.lat}&lon=${city.lon}&days=7`,
  );
  return parseForecastResponse(await response.json(), city, now);
}

function assertForAnyWeek(assertEvents) {
  const property = fc.asyncProperty(cityArbitrary, instantArbitrary, async (city, now) => {
    const snapshot = await fetchSnapshot(city, now);
    const forecast = buildCityForecast(city, snapshot, getCityDate(city, snapshot, now));
    assertEvents(listUpcomingEvents(forecast, now));
  });
  return fc.assert(property, { seed: 1, numRuns: 100, endOnFailure: true });
}

test('any week of a non-polar city shows every sky colour verdict', () =>
  assertForAnyWeek((events) => {
    expect(new Set(events.map((event) => event.skyColor.verdict))).toEqual(new Set(SKY_COLOR_VERDICTS));
  }));

test('any week of a non-polar city shows every score band', () =>
  assertForAnyWeek((events) => {
    expect(new Set(events.map((event) => getBand(event.predictionScore)))).toEqual(new Set(BANDS));
  }));

test('an event has the same weather whenever it is requested', async () => {
  const earlier = await fetchSnapshot(LISBON, Date.parse('2027-09-20T08:00Z'));
  const later = await fetchSnapshot(LISBON, Date.parse('2027-09-23T21:00Z'));

  const isOnDate = (event) => event.date === '2027-09-25';
  expect(later.events.find(isOnDate)).toEqual(earlier.events.find(isOnDate));
  expect(later.events.find(isOnDate).conditions).not.toBeNull();
});

test('the response is marked as sample weather', async () => {
  const snapshot = await fetchSnapshot(LISBON, Date.parse('2027-09-20T08:00Z'));

  expect(snapshot.sourceNotice).toBe('Sample weather');
});
