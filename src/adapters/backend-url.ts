import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEVELOPMENT_BACKEND_PORT = 8787;

/** The backend on the computer that runs the Expo dev server. On a phone, localhost is the phone itself. */
export function getDevelopmentBackendUrl(): string {
  const devServerHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  if (!devServerHost) {
    throw new Error('EXPO_PUBLIC_BACKEND_URL is not set, and no Expo dev server provides a host.');
  }
  const { hostname } = new URL(`http://${devServerHost}`);
  return `http://${hostname}:${DEVELOPMENT_BACKEND_PORT}`;
}

/** Returns the base URL with no trailing slash. */
export function getBackendUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_BACKEND_URL;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  return Platform.OS === 'web' && !__DEV__ ? location.origin : getDevelopmentBackendUrl();
}
