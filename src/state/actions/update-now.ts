import { MINUTE_MS } from '../../domain/time/instant.ts';
import type { App } from '../app.ts';
import { focusSelectionAtom } from '../atoms/forecast.ts';
import { nowAtom } from '../atoms/now.ts';

/** After this long without a clock tick, Today returns to the default event for the time of day. */
const FOCUS_SELECTION_TIMEOUT_MS = 15 * MINUTE_MS;

/** Advances the time that screens display to the time of the Clock port. */
export function updateNow({ store, ports }: App): void {
  const now = ports.clock.now();
  if (now - store.get(nowAtom) > FOCUS_SELECTION_TIMEOUT_MS) store.set(focusSelectionAtom, null);
  store.set(nowAtom, now);
}
