import { atom } from 'jotai/vanilla';
import type { Instant } from '../../domain/time/instant.ts';
import { getPeriodStart, QUARTER_HOUR_MS } from '../../domain/time/period.ts';

/** The time that screens display. It advances on clock ticks; actions read the Clock port instead. */
export const nowAtom = atom<Instant>(0);

/** The start of the current quarter hour. Midnight falls on one in every time zone. */
export const quarterHourAtom = atom((get) => getPeriodStart(get(nowAtom), QUARTER_HOUR_MS));
