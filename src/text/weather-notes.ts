import type { WeatherNote } from '../domain/weather/weather-notes.ts';

export const WEATHER_NOTE_LABELS: Record<WeatherNote, string> = {
  fog: 'Fog likely',
  mist: 'Mist possible',
  rain: 'Rain likely',
  wind: 'Strong wind',
  frost: 'Frost likely',
};
