import { useState, type ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';
import { refreshWeather } from '../../state/actions/refresh-weather.ts';
import { RefreshControl } from '../../ui/controls/refresh-control';
import { useApp } from './app-provider.tsx';

/** Returns the `refreshControl` of a scroll view. It spins for a pull only, not for automatic refreshes. */
export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const app = useApp();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refreshWeather(app, 'manual');
    setIsRefreshing(false);
  }

  return <RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} />;
}
