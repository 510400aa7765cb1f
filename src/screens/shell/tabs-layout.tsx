import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { focusNextEvent } from '../../state/actions/focus-next-event.ts';
import { useLayout } from '../../ui/layout/use-layout.ts';
import { useApp } from './app-provider.tsx';
import { TabBar, TABS } from './tab-bar.tsx';

export function TabsLayout(): ReactNode {
  const { isWide } = useLayout();
  useOpenTodayOnAlertTap();

  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabScreenInsets>{children}</TabScreenInsets>}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

/** Removes the safe area inset on the side where the tab bar already applies it. */
function TabScreenInsets({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const tabBarSide = useLayout().isWide ? 'left' : 'bottom';
  return <SafeAreaInsetsContext value={{ ...insets, [tabBarSide]: 0 }}>{children}</SafeAreaInsetsContext>;
}

function useOpenTodayOnAlertTap(): void {
  const app = useApp();
  useEffect(
    () =>
      app.ports.scheduler.onTap(() => {
        focusNextEvent(app);
        router.navigate('/');
      }),
    [app],
  );
}
