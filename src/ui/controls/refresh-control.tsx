import type { ReactNode } from 'react';
import { RefreshControl as NativeRefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '../tokens.ts';

export function RefreshControl(props: RefreshControlProps): ReactNode {
  return (
    <NativeRefreshControl
      tintColor={colors.soft}
      colors={[colors.text]}
      progressBackgroundColor={colors.raised}
      {...props}
    />
  );
}
