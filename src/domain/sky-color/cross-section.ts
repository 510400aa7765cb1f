import type { CloudLayers } from '../weather/event-weather.ts';
import { isSunwardDistance } from './light-path.ts';
import type { CanvasLayer, SkyColorInput, SkyColorOutlook } from './outlook.ts';

export type CloudLayer = keyof CloudLayers;

export interface CloudPosition {
  distanceKm: number;
  layer: CloudLayer;
}

export interface CrossSectionCloud extends CloudPosition {
  coverPct: number;
  isLit: boolean;
}

export interface CrossSectionRay {
  /** The layer over the observer that the ray points at. */
  targetLayer: CanvasLayer;
  /** The cloud that stops the ray, or null when the ray arrives. */
  blockedAt: CloudPosition | null;
}

export interface CrossSection {
  clouds: CrossSectionCloud[];
  /** Null when there is no cloud to light. */
  ray: CrossSectionRay | null;
}

const CLOUD_LAYERS: readonly CloudLayer[] = ['low', 'mid', 'high'];

export function buildCrossSection(input: SkyColorInput, outlook: SkyColorOutlook): CrossSection {
  const hasColor = outlook.verdict === 'best' || outlook.verdict === 'some';
  const clouds = [{ distanceKm: 0, cloud: input.cloud }, ...input.lightPath]
    .flatMap(({ distanceKm, cloud }) =>
      CLOUD_LAYERS.map((layer) => ({
        distanceKm,
        layer,
        coverPct: cloud[layer],
        isLit: hasColor && layer !== 'low',
      })),
    )
    .filter(({ coverPct }) => coverPct >= 5);
  if (outlook.canvasLayer === null) return { clouds, ray: null };
  const isBlocked = !hasColor && outlook.limitingFactor === 'lightPath';
  const blockedAt = (isBlocked && clouds.find(({ distanceKm }) => isSunwardDistance(distanceKm))) || null;
  return { clouds, ray: { targetLayer: outlook.canvasLayer, blockedAt } };
}
