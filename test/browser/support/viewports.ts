/** A 390 × 844 phone without its status bar (47) and home indicator (34), which a browser lacks. */
export const PHONE_SAFE_AREA = { width: 390, height: 763 };
export const SMALL_PHONE = { width: 320, height: 568 };
export const DESKTOP = { width: 1280, height: 800 };
