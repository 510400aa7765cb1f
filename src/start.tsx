import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot, SplashScreen } from 'expo-router';
import { enableScreens } from 'react-native-screens';
import type { Ports } from './domain/ports.ts';
import { AppProvider } from './screens/shell/app-provider.tsx';
import { createApp } from './state/app.ts';
import { runBackgroundRefresh } from './state/lifecycle.ts';

export function start(ports: Ports): void {
  const app = createApp(ports);
  ports.backgroundTask.defineHandler(() => runBackgroundRefresh(app));

  // RootLayout hides it once the stored state is loaded.
  void SplashScreen.preventAutoHideAsync();
  // On the web, inactive tabs stay visible to the keyboard and to screen readers without this.
  enableScreens();
  // The routes are passed explicitly, because the dev entry has a different project root.
  const routes = require.context('./app');
  registerRootComponent(() => (
    <AppProvider app={app}>
      <ExpoRoot context={routes} />
    </AppProvider>
  ));
}
