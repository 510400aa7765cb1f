import { DarkTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { hasSelectedCityAtom } from '../../state/atoms/settings.ts';
import { isLoadedAtom } from '../../state/atoms/stored.ts';
import { colors } from '../../ui/tokens.ts';
import { ToastProvider } from './toast-provider';

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, card: colors.page, border: colors.line },
};

export function RootLayout(): ReactNode {
  const isLoaded = useAtomValue(isLoadedAtom);
  const hasSelectedCity = useAtomValue(hasSelectedCityAtom);
  useEffect(() => {
    if (isLoaded) void SplashScreen.hideAsync();
  }, [isLoaded]);
  if (!isLoaded) return null;

  return (
    <ToastProvider>
      <ThemeProvider value={THEME}>
        <StatusBar style="light" />
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={hasSelectedCity}>
            <Stack.Screen name="(tabs)" />
          </Stack.Protected>
          <Stack.Protected guard={!hasSelectedCity}>
            <Stack.Screen name="welcome" />
            <Stack.Screen name="choose-city" />
          </Stack.Protected>
        </Stack>
      </ThemeProvider>
    </ToastProvider>
  );
}
