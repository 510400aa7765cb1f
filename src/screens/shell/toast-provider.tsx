import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastOverlay } from './toast-overlay.tsx';

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      {children}
      <ToastOverlay />
    </GestureHandlerRootView>
  );
}
