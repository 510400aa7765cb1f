export const BANDS = ['poor', 'fair', 'good', 'great'] as const;
export type Band = (typeof BANDS)[number];

export const BAND_MIN_SCORE: Record<Band, number> = { poor: 0, fair: 55, good: 70, great: 85 };

export function getBand(score: number): Band {
  return BANDS.findLast((band) => score >= BAND_MIN_SCORE[band]) ?? 'poor';
}
