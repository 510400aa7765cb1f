import { useIsFocused, useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ComponentRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import type { EventKey } from '../../domain/forecast/focus.ts';

type ScrollViewRef = RefObject<ComponentRef<typeof ScrollView> | null>;

/** Returns the ref of a scroll view that goes back to the top when the city or the selected event changes. */
export function useScrollReset(cityId: string, selection: EventKey | null): ScrollViewRef {
  const scrollRef: ScrollViewRef = useRef(null);
  const isResetPending = useRef(false);
  const isFocused = useIsFocused();
  useScrollToTop(scrollRef);

  useEffect(() => {
    isResetPending.current = true;
  }, [cityId, selection]);

  // A hidden tab cannot scroll, so the reset waits until Today is visible.
  useEffect(() => {
    if (!isFocused || !isResetPending.current) return;
    isResetPending.current = false;
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [cityId, selection, isFocused]);

  return scrollRef;
}
