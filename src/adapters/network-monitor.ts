import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { NetworkMonitor } from '../domain/ports.ts';

/** An unknown state counts as connected. isInternetReachable is not used: it is false on some working VPNs. */
async function isConnected(): Promise<boolean> {
  const state = await getNetworkStateAsync().catch(() => null);
  return state?.isConnected !== false;
}

export const networkMonitor: NetworkMonitor = {
  isConnected,

  onReconnect(listener) {
    let wasConnected: boolean | undefined;
    // An app that starts offline receives no event until it connects.
    void isConnected().then((isInitiallyConnected) => {
      wasConnected ??= isInitiallyConnected;
    });
    const subscription = addNetworkStateListener((state) => {
      const hasReconnected = wasConnected === false && state.isConnected;
      wasConnected = state.isConnected;
      if (hasReconnected) listener();
    });
    return () => subscription.remove();
  },
};
