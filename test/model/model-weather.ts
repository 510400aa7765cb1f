// Describes one forecast twice: as a response for the app, and as plain events for the reference model.
import moment from 'moment-timezone';
import { DELHI, LISBON, REYKJAVIK, WELLINGTON } from '../support/cities.ts';
import { buildResponseHour, SCORE_100, SCORE_50, SCORE_82 } from '../support/responses.ts';

export const CITIES = [LISBON, WELLINGTON, REYKJAVIK, DELHI];

/** Minutes after the midnight that starts the event's date. Reykjavík's sunset is past the next one. */
const EVENT_MINUTES_BY_CITY_ID = {
  [LISBON.id]: { sunrise: 7 * 60, sunset: 18 * 60 + 40 },
  [WELLINGTON.id]: { sunrise: 6 * 60 + 20, sunset: 19 * 60 },
  [REYKJAVIK.id]: { sunrise: 4 * 60, sunset: 24 * 60 + 4 },
  [DELHI.id]: { sunrise: 6 * 60 + 30, sunset: 18 * 60 + 10 },
};

const SKIES = [
  { conditions: SCORE_82, scores: { predictionScore: 82, softLight: 58, dramaticSky: 78 } },
  { conditions: SCORE_100, scores: { predictionScore: 100, softLight: 65, dramaticSky: 100 } },
  { conditions: SCORE_50, scores: { predictionScore: 50, softLight: 100, dramaticSky: 30 } },
  { conditions: { cloudPct: null }, scores: null },
];

/** Each city has its own temperature, which identifies whose weather is displayed. */
export function getCityTemperature(city) {
  return CITIES.findIndex(({ id }) => id === city.id);
}

/** `weather.shiftMinutes` moves every event, and `weather.skyIndexes` repeats over consecutive events. */
function buildEvent(city, weather, date, kind) {
  const wallTime = moment.utc(Date.parse(date));
  const eventIndex = 2 * wallTime.dayOfYear() + (kind === 'sunset' ? 1 : 0);
  wallTime.add(EVENT_MINUTES_BY_CITY_ID[city.id][kind] + weather.shiftMinutes, 'minutes');
  const { conditions, scores } = SKIES[weather.skyIndexes[eventIndex % weather.skyIndexes.length]];
  return {
    key: `${city.id}:${date}:${kind}`,
    city,
    date,
    kind,
    time: wallTime.clone().tz(city.timeZone, true).valueOf(),
    scores,
    astroText: wallTime.format('hh:mm A'),
    hour: buildResponseHour(wallTime.format('YYYY-MM-DD HH:00'), conditions),
  };
}

export function buildForecast(city, weather, now, dayCount) {
  const today = moment.tz(now, city.timeZone).utc(true);
  const dates = Array.from({ length: dayCount }, (_, index) =>
    today.clone().add(index, 'days').format('YYYY-MM-DD'),
  );
  const events = [];
  const dayStubs = {};
  for (const date of dates) {
    const sunrise = buildEvent(city, weather, date, 'sunrise');
    const sunset = buildEvent(city, weather, date, 'sunset');
    events.push(sunrise, sunset);
    dayStubs[date] = {
      sunrise: sunrise.astroText,
      sunset: sunset.astroText,
      hours: [sunrise.hour, sunset.hour],
    };
  }
  return { events, dayStubs };
}
