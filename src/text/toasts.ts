import type { FetchFailure } from '../domain/ports.ts';
import { MAX_SAVED_CITIES } from '../domain/settings.ts';

export const FETCH_FAILURE_TOASTS: Record<FetchFailure, string> = {
  offline: 'No connection. The forecast will update when you are back online.',
  timeout: 'The forecast service took too long. Try again shortly.',
  refused: 'The forecast service refused the request. Try again later.',
  failed: 'The forecast service is unavailable. Try again shortly.',
  invalid: 'The forecast service sent an unreadable reply. Try again later.',
};

export const TOASTS = {
  saveFailed: "Couldn't save your settings. Free up some storage and they will be saved.",
  cacheCleared: 'Cached data cleared',
  clearFailed: "Couldn't clear all cached data. Try again.",
  savedCityLimit: `You can save up to ${MAX_SAVED_CITIES} places. Remove a star first.`,
  testAlertSent: 'Test alert on its way. Lock your phone: it arrives in 10 seconds.',
  testAlertNotPermitted: 'Allow notifications in system settings first.',
  testAlertFailed: "Couldn't send the test alert. Try again.",
  systemSettingsFailed: "Couldn't open system settings. Open them from your home screen.",
  copied: 'Copied to the clipboard',
  shareFailed: "Couldn't share. Try again.",
};
