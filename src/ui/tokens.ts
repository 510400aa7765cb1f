export const colors = {
  page: '#0B0C12',
  card: '#161821',
  raised: '#20232F',
  line: '#2A2D3B',
  edge: '#70748A',
  text: '#E9E3D8',
  soft: '#A8A6AE',
  poor: '#7F8BB3',
  fair: '#E0837C',
  good: '#F7BC4A',
  great: '#FFEFC2',
  golden: '#F2A15F',
  blue: '#6F9BEA',
} as const;
export type ColorName = keyof typeof colors;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { inner: 12, card: 20, pill: 999 } as const;

export const sizes = { touchTarget: 48, button: 52, tabBar: 58, column: 560 } as const;

export const FONT_FAMILY = 'Inter';

export const fontWeights = { light: '300', regular: '400', medium: '500', semibold: '600' } as const;
export type FontWeightName = keyof typeof fontWeights;

/** `maxScale` caps the system text size for styles that are large already. */
export const typography = {
  hero: { size: 56, lineHeight: 60, weight: 'light', maxScale: 1.25 },
  dial: { size: 40, lineHeight: 44, weight: 'regular', maxScale: 1.5 },
  welcome: { size: 34, lineHeight: 39, weight: 'semibold', maxScale: 1.5 },
  title: { size: 28, lineHeight: 32, weight: 'semibold', maxScale: 1.5 },
  value: { size: 22, lineHeight: 26, weight: 'medium', maxScale: 1.75 },
  heading: { size: 17, lineHeight: 22, weight: 'semibold', maxScale: 2 },
  body: { size: 15, lineHeight: 20, weight: 'regular', maxScale: 2.25 },
  small: { size: 13, lineHeight: 18, weight: 'regular', maxScale: 2.5 },
  caption: { size: 12, lineHeight: 16, weight: 'regular', maxScale: 2.5 },
} as const;
export type TextVariant = keyof typeof typography;
