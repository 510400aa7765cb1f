import { computeScores, type Scores } from '../scores/scores.ts';
import { computeSkyColorOutlook, type SkyColorOutlook } from '../sky-color/outlook.ts';
import { getShootingWindow, type SunEvent } from '../sun/sun-event.ts';
import type { Instant } from '../time/instant.ts';
import type { Conditions, EventDetails, EventWeather } from '../weather/event-weather.ts';

interface BaseEvent extends SunEvent {
  cityId: string;
  windowStart: Instant;
  windowEnd: Instant;
  details: EventDetails | null;
  skyColor: SkyColorOutlook | null;
}

export type ScoredEvent = BaseEvent & Conditions & Scores;

const MISSING_WEATHER: Record<keyof Conditions | keyof Scores, null> = {
  cloudPct: null,
  visKm: null,
  rainChancePct: null,
  humidityPct: null,
  predictionScore: null,
  softLight: null,
  dramaticSky: null,
  moodyStreet: null,
};

/** `predictionScore !== null` narrows it to a ScoredEvent. */
export type EventForecast = ScoredEvent | (BaseEvent & typeof MISSING_WEATHER);

export function buildEventForecast(cityId: string, weather: EventWeather): EventForecast {
  const { date, kind, time, conditions, details } = weather;
  const { start: windowStart, end: windowEnd } = getShootingWindow(weather);
  const skyColor = details?.cloud ? computeSkyColorOutlook({ ...details, cloud: details.cloud }) : null;
  const event = { cityId, date, kind, time, windowStart, windowEnd, details, skyColor };
  return conditions
    ? { ...event, ...conditions, ...computeScores(conditions) }
    : { ...event, ...MISSING_WEATHER };
}

/** An event counts as upcoming until its shooting window ends. */
export function isUpcoming(event: EventForecast, now: Instant): boolean {
  return now < event.windowEnd;
}
