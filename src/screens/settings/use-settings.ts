import { useAtomValue } from 'jotai';
import type { Settings } from '../../domain/settings.ts';
import { changeSettings } from '../../state/actions/change-settings.ts';
import { settingsAtom } from '../../state/atoms/stored.ts';
import { useApp } from '../shell/app-provider.tsx';

export function useSettings(): [settings: Settings, applyChanges: (changes: Partial<Settings>) => void] {
  const app = useApp();
  return [useAtomValue(settingsAtom), (changes) => void changeSettings(app, changes)];
}
