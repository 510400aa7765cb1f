import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastOverlay } from './toast-overlay.tsx';

/** For the web only: on Android, a gesture root above the app would intercept its touches. */
export function ToastLayer(): ReactNode {
  return (
    <GestureHandlerRootView style={styles.layer}>
      <ToastOverlay />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
