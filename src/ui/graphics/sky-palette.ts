import type { Band } from '../../domain/scores/band.ts';

export interface SkyPalette {
  /** Behind text, top to bottom. Each keeps a 4.5:1 contrast with the band's score colour. */
  upperSky: readonly [string, string, string];
  /** From below the text down to the horizon. */
  lowerSky: readonly [string, string];
  hill: string;
  glowOpacity: number;
}

export const SKY_PALETTES: Record<Band, SkyPalette> = {
  poor: {
    upperSky: ['#12152A', '#191C33', '#21213A'],
    lowerSky: ['#433A55', '#6B5763'],
    hill: '#2C2A3F',
    glowOpacity: 0.2,
  },
  fair: {
    upperSky: ['#171B38', '#2A2548', '#3B2A4C'],
    lowerSky: ['#8A525C', '#BC7B58'],
    hill: '#47304A',
    glowOpacity: 0.5,
  },
  good: {
    upperSky: ['#171B38', '#352A52', '#5F3858'],
    lowerSky: ['#BC6858', '#E89C5A'],
    hill: '#5C384E',
    glowOpacity: 0.85,
  },
  great: {
    upperSky: ['#171B38', '#352A52', '#6C3C5A'],
    lowerSky: ['#C96F58', '#F2A95A'],
    hill: '#774556',
    glowOpacity: 1,
  },
};

export const ILLUSTRATION_COLORS = {
  sunGlow: '#FFC24D',
  litCloud: '#FCB292',
  shadedCloud: '#80879F',
  ray: '#FFCF9E',
  nearHill: '#45293F',
};
