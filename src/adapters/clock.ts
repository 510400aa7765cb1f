import { AppState } from 'react-native';
import type { Clock } from '../domain/ports.ts';
import { MINUTE_MS } from '../domain/time/instant.ts';

export const clock: Clock = {
  now: () => Date.now(),

  onTick(listener) {
    let timer: ReturnType<typeof setTimeout> | undefined;

    // Each delay is computed from the wall clock, because setInterval drifts.
    function scheduleMinuteTick(): void {
      const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
      timer = setTimeout(() => {
        scheduleMinuteTick();
        listener('minute');
      }, delayMs);
    }

    if (AppState.currentState !== 'background') scheduleMinuteTick();
    const subscription = AppState.addEventListener('change', (appState) => {
      clearTimeout(timer);
      if (appState !== 'active') return;
      scheduleMinuteTick();
      listener('foreground');
    });

    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  },
};
