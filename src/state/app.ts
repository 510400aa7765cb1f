import { createStore } from 'jotai/vanilla';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Ports } from '../domain/ports.ts';
import { areAlertsSupportedAtom } from './atoms/alerts.ts';
import { nowAtom } from './atoms/now.ts';

/** The first argument of every action. Screens read `store`; the other fields coordinate async work. */
export interface App {
  readonly ports: Ports;
  readonly store: ReturnType<typeof createStore>;
  /** Serializes alert rebuilds. */
  readonly alertQueue: LimitFunction;
  /** Serializes storage access. */
  readonly storageQueue: LimitFunction;
  /** The value that storage holds under each key, compared by reference to find unsaved changes. */
  readonly savedRecords: Map<string, unknown>;
  /** The keys whose last read was rejected. Storage may still hold valid data under them. */
  readonly unreadableKeys: Set<string>;
  /** In-flight forecast refreshes by city id. Concurrent callers share one. */
  readonly forecastRequests: Map<string, ForecastRequest>;
  /** Incremented when the cache is cleared, which invalidates every in-flight request. */
  cacheVersion: number;
  /** Set when the cache is cleared, so that the next clock tick does not refill it. */
  isAutoRefreshPaused: boolean;
}

export interface ForecastRequest {
  readonly completion: Promise<void>;
  isManual: boolean;
  /** False while only a background run awaits it. */
  isForeground: boolean;
}

export function createApp(ports: Ports): App {
  const store = createStore();
  store.set(nowAtom, ports.clock.now());
  store.set(areAlertsSupportedAtom, ports.scheduler.isSupported);
  return {
    ports,
    store,
    alertQueue: pLimit(1),
    storageQueue: pLimit(1),
    savedRecords: new Map(),
    unreadableKeys: new Set(),
    forecastRequests: new Map(),
    cacheVersion: 0,
    isAutoRefreshPaused: false,
  };
}
