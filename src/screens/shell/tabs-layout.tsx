import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useSetAtom } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { focusSelectionAtom } from '../../state/atoms/forecast.ts';
import { useLayout } from '../../ui/layout/use-layout.ts';
import { useApp } from './app-provider.tsx';
import { TabBar, TABS } from './tab-bar.tsx';

export function TabsLayout(): ReactNode {
  const { isWide } = useLayout();
  useOpenTodayOnAlertTap();

  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

function useOpenTodayOnAlertTap(): void {
  const { scheduler } = useApp().ports;
  const setFocusSelection = useSetAtom(focusSelectionAtom);
  useEffect(
    () =>
      scheduler.onTap(() => {
        setFocusSelection(null);
        router.navigate('/');
      }),
    [scheduler, setFocusSelection],
  );
}
