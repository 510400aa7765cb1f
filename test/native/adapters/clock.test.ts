import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { AppState } from 'react-native';
import { clock } from '../../../src/adapters/clock.ts';

let ticks;
let unsubscribe;

function changeAppState(appState) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(appState);
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2026-05-03T12:00:45Z') });
  ticks = [];
  unsubscribe = clock.onTick((cause) =>
    ticks.push(`${cause} ${new Date(clock.now()).toISOString().slice(11, 19)}`),
  );
});

afterEach(() => unsubscribe());

test('ticks at the start of each minute', () => {
  jest.advanceTimersByTime(120_000);

  expect(ticks).toEqual(['minute 12:01:00', 'minute 12:02:00']);
});

test('does not tick in the background', () => {
  changeAppState('background');
  jest.advanceTimersByTime(120_000);

  expect(ticks).toEqual([]);
});

test('ticks on a return to the foreground, then each minute again', () => {
  changeAppState('background');
  jest.advanceTimersByTime(100_000);
  changeAppState('active');
  jest.advanceTimersByTime(60_000);

  expect(ticks).toEqual(['foreground 12:02:25', 'minute 12:03:00']);
});

test('stops ticking after unsubscribing', () => {
  unsubscribe();
  jest.advanceTimersByTime(120_000);

  expect(ticks).toEqual([]);
});
