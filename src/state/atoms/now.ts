import { atom } from 'jotai/vanilla';
import { MINUTE_MS, type Instant } from '../../domain/time/instant.ts';

/** The time that screens display. It advances on clock ticks; actions read the Clock port instead. */
export const nowAtom = atom<Instant>(0);

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** The start of the current quarter hour. Midnight falls on one in every time zone. */
export const quarterHourAtom = atom((get) => Math.floor(get(nowAtom) / QUARTER_HOUR_MS) * QUARTER_HOUR_MS);
