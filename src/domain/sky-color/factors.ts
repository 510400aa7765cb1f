import type { CloudLayers, EventDetails } from '../weather/event-weather.ts';

export const FACTOR_NAMES = ['canvas', 'view', 'lightPath', 'air', 'rain'] as const;
export type FactorName = (typeof FACTOR_NAMES)[number];

/** Each is 0 to 1. Any one can remove the colour, so the score is their product. See docs/sky-colour.md. */
export type Factors = Record<FactorName, number>;

/** A layer that can carry colour. Low cloud is in the Earth's shadow before the light reddens. */
export type CanvasLayer = 'mid' | 'high';

/** A layer with less cover counts as empty. */
export const MIN_VISIBLE_COVER_PCT = 5;

const CANVAS_WEIGHTS: Record<CanvasLayer, number> = { mid: 0.7, high: 0.9 };
// Below 1 because weather models report shallow fog, which leaves the sky visible, as full low cover.
const LOW_CLOUD_VIEW_OPACITY = 0.75;
// Some of the rays that light high cloud pass above a low deck.
const LOW_CLOUD_PATH_OPACITY: Record<CanvasLayer, number> = { mid: 1, high: 0.75 };
const HIGH_CLOUD_PATH_OPACITY = 0.3;
const CLEAN_AIR_MAX_AOD = 0.2;
const HALF_SCORE_PRECIP_MM = 0.1;

export function computeFactors(
  local: CloudLayers,
  sunward: CloudLayers,
  { aod, precipMm }: Pick<EventDetails, 'aod' | 'precipMm'>,
): Factors {
  const canvas = computeCanvasByLayer(local);
  const midShare = canvas.mid === 0 ? 0 : canvas.mid / (canvas.mid + canvas.high);
  return {
    canvas: canvas.mid + canvas.high,
    view: 1 - (LOW_CLOUD_VIEW_OPACITY * local.low) / 100,
    lightPath:
      midShare * computePathTransmission(sunward, 'mid') +
      (1 - midShare) * computePathTransmission(sunward, 'high'),
    air: aod === null ? 1 : Math.exp(-Math.max(0, aod - CLEAN_AIR_MAX_AOD)),
    rain: precipMm === null ? 1 : 1 / (1 + precipMm / HALF_SCORE_PRECIP_MM),
  };
}

function computePathTransmission(sunward: CloudLayers, targetLayer: CanvasLayer): number {
  return (
    computeTransmission('low', sunward.low, targetLayer) *
    computeTransmission('mid', sunward.mid, targetLayer) *
    computeTransmission('high', sunward.high, targetLayer)
  );
}

/** The fraction of sunlight that passes one sunward `layer` on its way to `targetLayer`. */
export function computeTransmission(
  layer: keyof CloudLayers,
  coverPct: number,
  targetLayer: CanvasLayer,
): number {
  const cover = coverPct / 100;
  switch (layer) {
    case 'low':
      return 1 - LOW_CLOUD_PATH_OPACITY[targetLayer] * cover;
    case 'mid':
      // A grazing ray crosses this layer twice, descending and then rising, and needs a gap each time.
      return (1 - cover) ** 2;
    case 'high':
      return 1 - HIGH_CLOUD_PATH_OPACITY * cover;
  }
}

/** The layer that contributes most to the canvas, or null when both are empty. */
export function findCanvasLayer(local: CloudLayers): CanvasLayer | null {
  const canvas = computeCanvasByLayer(local);
  if (local.high >= MIN_VISIBLE_COVER_PCT && canvas.high >= canvas.mid) return 'high';
  return local.mid >= MIN_VISIBLE_COVER_PCT ? 'mid' : null;
}

/** High cloud counts only where mid cloud does not hide it. */
function computeCanvasByLayer(local: CloudLayers): Record<CanvasLayer, number> {
  const mid = (CANVAS_WEIGHTS.mid * local.mid) / 100;
  const high = (CANVAS_WEIGHTS.high * local.high) / 100;
  return { mid, high: high * (1 - mid) };
}
