import { readFileSync } from 'node:fs';
import moment from 'moment-timezone';
import { describe, expect, test } from 'vitest';
import { parseForecastResponse } from '../../src/domain/api/parse-response.ts';
import { buildEventForecast } from '../../src/domain/forecast/event-forecast.ts';
import { EVENT_KINDS } from '../../src/domain/sun/sun-event.ts';

/** The recordings have 24 rows a day and no clock change, so the nearest row is found by its index. */
function deriveExpectedEvent(day, kind, timeZone) {
  const time = moment.tz(`${day.date} ${day.astro[kind]}`, 'YYYY-MM-DD hh:mm A', timeZone);
  const hour = day.hour[Math.round(time.hour() + time.minute() / 60)];
  const cloudFit = Math.max(100 - 2 * Math.abs(hour.cloud - 45), 0);
  const visScore = 5 * Math.min(hour.vis_km, 20);
  return {
    date: day.date,
    kind,
    time: time.valueOf(),
    cloudPct: hour.cloud,
    visKm: hour.vis_km,
    rainChancePct: hour.chance_of_rain,
    humidityPct: hour.humidity,
    predictionScore: Math.round((5 * cloudFit + 3 * visScore + 2 * (100 - hour.chance_of_rain)) / 10),
  };
}

describe.each(['maringa-2025-02-05', 'oshawa-2025-02-06', 'uozu-2025-02-06'])(
  'WeatherAPI response %s',
  (name) => {
    const body = JSON.parse(
      readFileSync(new URL(`../../../shared/outside/weatherapi/${name}.json`, import.meta.url), 'utf8'),
    );
    const { lat, lon, tz_id: timeZone } = body.location;
    const snapshot = parseForecastResponse(body, { id: name, lat, lon, timeZone }, 0);

    test('gives the current conditions', () => {
      expect(snapshot).toMatchObject({
        currentTempC: body.current.temp_c,
        currentCloudPct: body.current.cloud,
        currentVisKm: body.current.vis_km,
      });
    });

    test('gives the time, conditions and score of every event', () => {
      const expected = body.forecast.forecastday.flatMap((day) =>
        EVENT_KINDS.map((kind) => deriveExpectedEvent(day, kind, timeZone)),
      );
      expect(snapshot.events.map((weather) => buildEventForecast(name, weather))).toMatchObject(expected);
    });
  },
);
