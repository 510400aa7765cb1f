import { useState, type ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';
import { refreshWeather } from '../../state/actions/refresh-weather.ts';
import { RefreshControl } from '../../ui/controls/refresh-control';
import { useApp } from './app-provider.tsx';

/** Returns the `refreshControl` of a scroll view. It spins for a pull only, not for automatic refreshes. */
export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const app = useApp();
  const [isPulled, setIsPulled] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsPulled(true);
    await refreshWeather(app, 'manual');
    setIsPulled(false);
  }

  return <RefreshControl refreshing={isPulled} onRefresh={handleRefresh} />;
}
