import type { Clock } from '../../src/domain/ports.ts';
import { createEmitter } from './emitter.ts';

type TickCause = 'minute' | 'foreground';

/** Changing the time emits no tick, as while the app is in the background. */
export interface FakeClock extends Clock {
  setTime(isoTime: string): void;
  advanceTime(durationMs: number): void;
  emitTick(cause: TickCause): void;
}

export function createFakeClock(initialIsoTime: string): FakeClock {
  const ticks = createEmitter<TickCause>();
  let now = Date.parse(initialIsoTime);
  return {
    now: () => now,
    onTick: ticks.subscribe,
    setTime(isoTime) {
      now = Date.parse(isoTime);
    },
    advanceTime(durationMs) {
      now += durationMs;
    },
    emitTick: ticks.emit,
  };
}
