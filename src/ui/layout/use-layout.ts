import { useWindowDimensions } from 'react-native';
import { BROWSER_TEXT_SCALE } from '../browser-text-scale';

const NARROW_MAX_WIDTH = 315;
const WIDE_MIN_WIDTH = 880;

export interface Layout {
  textScale: number;
  /** The window width that would leave the same room for text of the default size. */
  effectiveWidth: number;
  /** The text is too large for tables and side-by-side content, which then stack. */
  isNarrow: boolean;
  /** There is room for a navigation rail and two columns. */
  isWide: boolean;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const textScale = Math.max(fontScale * BROWSER_TEXT_SCALE, 1);
  const effectiveWidth = width / textScale;
  return {
    textScale,
    effectiveWidth,
    isNarrow: effectiveWidth < NARROW_MAX_WIDTH,
    isWide: effectiveWidth >= WIDE_MIN_WIDTH,
  };
}
