import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { handleScreenShown } from '../../state/actions/handle-screen-shown.ts';
import type { ScreenName } from '../../state/atoms/visible-screen.ts';
import { useApp } from './app-provider.tsx';

export function useScreenShown(screen: ScreenName): void {
  const app = useApp();
  useFocusEffect(useCallback(() => void handleScreenShown(app, screen), [app, screen]));
}
