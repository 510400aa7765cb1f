const DEFAULT_ROOT_FONT_SIZE_PX = 16;

/** The browser's font size setting, which react-native-web does not apply. */
export const BROWSER_TEXT_SCALE: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE_PX;
