import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { Locator } from '../domain/ports.ts';
import { MINUTE_MS, SECOND_MS } from '../domain/time/instant.ts';

const POSITION_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;

/** Only browsers read maximumAge, which expo-location would otherwise set to Infinity. */
const CURRENT_POSITION_OPTIONS = { accuracy: Location.Accuracy.Low, maximumAge: 0 };

async function readPosition(): Promise<Location.LocationObject | null> {
  if (!(await Location.hasServicesEnabledAsync())) return null;
  // On the web, the last known position is only the result of the previous call.
  const lastKnownPosition =
    Platform.OS === 'web' ? null : await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  return lastKnownPosition ?? Location.getCurrentPositionAsync(CURRENT_POSITION_OPTIONS);
}

export const locator: Locator = {
  async requestPermission() {
    // On Android, requesting a permission that is already granted can hang.
    const current = await Location.getForegroundPermissionsAsync();
    const { granted } = current.granted ? current : await Location.requestForegroundPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },

  async getPosition() {
    // expo-location has no timeout and cannot be canceled, so a late position is ignored.
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<null>((resolve) => {
      timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    });
    try {
      const position = await Promise.race([readPosition(), timeout]);
      return position && { lat: position.coords.latitude, lon: position.coords.longitude };
    } catch {
      return null;
    } finally {
      clearTimeout(timer);
    }
  },
};
