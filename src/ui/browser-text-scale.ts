/** On a phone the system scales text by itself. */
export const BROWSER_TEXT_SCALE: number = 1;
