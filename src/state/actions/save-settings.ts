import type { Settings } from '../../domain/settings.ts';
import { TOASTS } from '../../text/toasts.ts';
import type { App } from '../app.ts';
import { settingsAtom } from '../atoms/stored.ts';
import { SETTINGS_KEY } from '../storage/record-format.ts';
import { saveState } from '../storage/save-state.ts';
import { showToast } from './show-toast.ts';

/** Applies `changes` synchronously and saves them. Use changeSettings for a change that affects alerts. */
export async function saveSettings(app: App, changes: Partial<Settings>): Promise<void> {
  app.store.set(settingsAtom, (settings) => ({ ...settings, ...changes }));
  const failedKeys = await saveState(app);
  if (failedKeys.includes(SETTINGS_KEY)) showToast(app, TOASTS.saveFailed);
}
