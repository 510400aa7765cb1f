import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Location from 'expo-location';
import { locator } from '../../../src/adapters/locator.ts';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
const location = jest.mocked(Location);

const OSLO_POSITION = { coords: { latitude: 59.91, longitude: 10.75 } };

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.getLastKnownPositionAsync.mockResolvedValue(null);
  location.getCurrentPositionAsync.mockResolvedValue(OSLO_POSITION);
});

test('does not request a permission that is already granted', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await locator.requestPermission()).toBe('granted');
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('maps a prompt result of granted: %s to %s', async (granted, permission) => {
  location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });

  expect(await locator.requestPermission()).toBe(permission);
});

test('prefers a recent known position', async () => {
  location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 38.72, longitude: -9.13 } });

  expect(await locator.getPosition()).toEqual({ lat: 38.72, lon: -9.13 });
});

test('requests the current position when no recent one is known', async () => {
  expect(await locator.getPosition()).toEqual({ lat: 59.91, lon: 10.75 });
});

test('resolves to null when the position request rejects', async () => {
  location.getCurrentPositionAsync.mockRejectedValue(new Error('Unsatisfied device settings'));

  expect(await locator.getPosition()).toBeNull();
});

test('locate-1: resolves to null when location services are off', async () => {
  location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await locator.getPosition()).toBeNull();
});

test.each([
  [14, { lat: 59.91, lon: 10.75 }],
  [60, null],
])('locate-2: a position that takes %i s gives %j within 15 s', async (delaySeconds, expectedPosition) => {
  location.getCurrentPositionAsync.mockReturnValue(
    new Promise((resolve) => setTimeout(() => resolve(OSLO_POSITION), delaySeconds * 1000)),
  );

  const position = locator.getPosition();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await position).toEqual(expectedPosition);
});
