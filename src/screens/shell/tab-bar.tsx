import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SCREEN_TITLES } from '../../text/shell.ts';
import { Touchable } from '../../ui/controls/touchable.tsx';
import { Icon } from '../../ui/icon.tsx';
import { useLayout } from '../../ui/layout/use-layout.ts';
import { Text } from '../../ui/text.tsx';
import { colors, radius, sizes, spacing } from '../../ui/tokens.ts';

export const TABS = [
  { routeName: 'index', label: SCREEN_TITLES.today, icon: 'today' },
  { routeName: 'cities', label: SCREEN_TITLES.cities, icon: 'city' },
  { routeName: 'history', label: SCREEN_TITLES.history, icon: 'history' },
  { routeName: 'settings', label: SCREEN_TITLES.settings, icon: 'settings' },
] as const;

// iOS has no accessibility trait for a tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** A bottom bar, or a rail on the left of a wide screen. */
export function TabBar({ state, emitter, navigateToTab, insets }: BottomTabBarProps): ReactNode {
  const { isWide } = useLayout();

  function handleTabPress(routeKey: string): void {
    // Screens listen for this event to scroll to the top.
    emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigateToTab(routeKey);
  }

  return (
    <View
      role="navigation"
      style={
        isWide
          ? [styles.rail, { paddingTop: insets.top, paddingLeft: insets.left }]
          : [
              styles.bar,
              { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
            ]
      }
    >
      <View role="tablist" style={isWide ? styles.railTabs : styles.barTabs}>
        {state.routes.map((route, index) => {
          const tab = TABS.find(({ routeName }) => routeName === route.name);
          if (!tab) return null;
          const isSelected = index === state.index;
          const color = isSelected ? 'text' : 'soft';
          return (
            <Touchable
              key={route.name}
              role={TAB_ROLE}
              aria-selected={isSelected}
              pressedColor="card"
              onPress={() => handleTabPress(route.key)}
              style={[styles.tab, !isWide && styles.barTab]}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon name={tab.icon} color={color} />
              </View>
              <Text
                variant="caption"
                weight={isSelected ? 'semibold' : 'medium'}
                color={color}
                maxFontSizeMultiplier={1.5}
              >
                {tab.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.page },
  barTabs: { flexDirection: 'row' },
  barTab: { flex: 1 },
  rail: { borderRightWidth: 1, borderColor: colors.line, backgroundColor: colors.page },
  railTabs: { gap: spacing.md, padding: spacing.lg },
  tab: {
    minHeight: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radius.inner,
  },
  indicator: { paddingHorizontal: 18, paddingVertical: 5, borderRadius: radius.pill, overflow: 'hidden' },
  selectedIndicator: { backgroundColor: colors.raised },
});
