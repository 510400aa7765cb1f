import { listUpcomingEvents } from '../../domain/forecast/city-forecast.ts';
import type { App } from '../app.ts';
import { cityForecastAtom, focusSelectionAtom } from '../atoms/forecast.ts';
import { updateNow } from './update-now.ts';

/** Brings the nearest event into the focus position, which at 21:00 is not the default one. */
export function focusNextEvent(app: App): void {
  updateNow(app);
  const forecast = app.store.get(cityForecastAtom);
  const event = forecast && listUpcomingEvents(forecast, app.ports.clock.now())[0];
  app.store.set(focusSelectionAtom, event ? { date: event.date, kind: event.kind } : null);
}
