import { useWindowDimensions } from 'react-native';
import { BROWSER_TEXT_SCALE } from '../browser-text-scale';

const SMALL_MAX_WIDTH = 360;
const SHORT_MAX_HEIGHT = 750;
const NARROW_MAX_WIDTH = 315;
const WIDE_MIN_WIDTH = 880;

export interface Layout {
  textScale: number;
  /** A small phone, or a regular one with slightly larger text. */
  isSmall: boolean;
  /** The text is too large for tables and side-by-side content, which then stack. */
  isNarrow: boolean;
  /** The main cards of Today do not fit without scrolling. */
  isShort: boolean;
  /** There is room for a navigation rail and two columns. */
  isWide: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = Math.max(fontScale * BROWSER_TEXT_SCALE, 1);
  const effectiveWidth = width / textScale;
  return {
    textScale,
    isSmall: effectiveWidth < SMALL_MAX_WIDTH,
    isNarrow: effectiveWidth < NARROW_MAX_WIDTH,
    isShort: height / textScale < SHORT_MAX_HEIGHT,
    isWide: effectiveWidth >= WIDE_MIN_WIDTH,
  };
}
