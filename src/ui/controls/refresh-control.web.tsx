import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type RefreshControlProps } from 'react-native';

const PULL_DISTANCE_PX = 80;

/** The RefreshControl of react-native-web never fires. A ScrollView passes itself in as `children`. */
export function RefreshControl({ onRefresh, style, children }: RefreshControlProps): ReactNode {
  const pullStartY = useRef<number | null>(null);

  function handleTouchStart(event: GestureResponderEvent): void {
    const scrollElement = (event.currentTarget as unknown as HTMLElement).firstElementChild;
    pullStartY.current = scrollElement?.scrollTop === 0 ? getTouchY(event) : null;
  }

  function handleTouchEnd(event: GestureResponderEvent): void {
    if (pullStartY.current !== null && getTouchY(event) - pullStartY.current >= PULL_DISTANCE_PX)
      void onRefresh?.();
  }

  return (
    <View style={style} onTouchStart={handleTouchStart} onTouchEnd={handleTouchEnd}>
      {children}
    </View>
  );
}

function getTouchY({ nativeEvent }: GestureResponderEvent): number {
  return nativeEvent.changedTouches[0]?.pageY ?? 0;
}
