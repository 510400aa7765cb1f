import { useAtomValue } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { toastAtom } from '../../state/atoms/toast.ts';
import { BROWSER_TEXT_SCALE } from '../../ui/browser-text-scale';
import { Icon } from '../../ui/icon.tsx';
import { colors, FONT_FAMILY, fontWeights, sizes, spacing, typography } from '../../ui/tokens.ts';

const FADE_ANIMATION = { enter: FadeIn.duration(200), exit: FadeOut.duration(200) };

export function ToastOverlay(): ReactNode {
  const latestToast = useAtomValue(toastAtom);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!latestToast) return;
    // The message is the id, so that a repeat replaces the visible toast instead of stacking on it.
    toast(latestToast.message, { id: latestToast.message });
    // The library announces a toast through a live region, which iOS does not have.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(latestToast.message);
  }, [latestToast]);

  return (
    <Toaster
      theme="dark"
      fullWindowOverlay={false}
      animation={FADE_ANIMATION}
      position="bottom-center"
      offset={insets.bottom + sizes.tabBar + spacing.sm}
      icons={{ info: <Icon name="info" /> }}
      toastOptions={{ style: styles.toast, titleStyle: styles.title }}
    />
  );
}

const styles = StyleSheet.create({
  toast: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.edge },
  title: {
    color: colors.text,
    fontFamily: FONT_FAMILY,
    fontWeight: fontWeights.medium,
    fontSize: typography.body.size * BROWSER_TEXT_SCALE,
    lineHeight: typography.body.lineHeight * BROWSER_TEXT_SCALE,
  },
});
