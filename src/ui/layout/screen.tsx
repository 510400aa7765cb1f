import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../text.tsx';
import { colors, sizes, spacing } from '../tokens.ts';
import { SplitRow } from './row.tsx';
import { useLayout } from './use-layout.ts';

/** The root of a screen. It keeps its content clear of system bars and notches. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={[
        styles.screen,
        { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
      ]}
    >
      {children}
    </View>
  );
}

export function ScreenTitle({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <SplitRow style={styles.title}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="small" color="soft">
          {detail}
        </Text>
      )}
    </SplitRow>
  );
}

/** The `contentContainerStyle` of a screen's scroll view: margins, and a readable width on large screens. */
export function useContentStyle(maxColumnCount: 1 | 2): ViewStyle {
  const { isWide, textScale } = useLayout();
  return {
    width: '100%',
    maxWidth: sizes.column * textScale * (isWide ? maxColumnCount : 1),
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: isWide ? spacing.lg : 0,
    paddingBottom: spacing.lg,
  };
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  title: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
});
