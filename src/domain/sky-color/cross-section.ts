import type { CloudLayers } from '../weather/event-weather.ts';
import { computeTransmission, MIN_VISIBLE_COVER_PCT, type CanvasLayer } from './factors.ts';
import { isSunwardDistance } from './light-path.ts';
import type { SkyColorInput, SkyColorOutlook } from './outlook.ts';

export type CloudLayer = keyof CloudLayers;

export interface CloudPosition {
  distanceKm: number;
  layer: CloudLayer;
}

export interface CrossSectionCloud extends CloudPosition {
  coverPct: number;
  /** True for mid and high cloud when the verdict gives colour a chance. */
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
  /** Null when there is no cloud to light, or no light path data to draw the ray through. */
  ray: CrossSectionRay | null;
}

const CLOUD_LAYERS: readonly CloudLayer[] = ['low', 'mid', 'high'];

export function buildCrossSection(input: SkyColorInput, outlook: SkyColorOutlook): CrossSection {
  const { verdict, canvasLayer, hasLightPath, pathState } = outlook;
  const clouds = listVisibleClouds(input, verdict === 'best' || verdict === 'some');
  if (canvasLayer === null || !hasLightPath) return { clouds, ray: null };
  const blockedAt = pathState === 'blocked' ? findBlockingCloud(clouds, canvasLayer) : null;
  return { clouds, ray: { targetLayer: canvasLayer, blockedAt } };
}

function listVisibleClouds(input: SkyColorInput, hasColor: boolean): CrossSectionCloud[] {
  const points = [{ distanceKm: 0, cloud: input.cloud }, ...input.lightPath];
  return points.flatMap(({ distanceKm, cloud }) =>
    CLOUD_LAYERS.filter((layer) => cloud[layer] >= MIN_VISIBLE_COVER_PCT).map((layer) => ({
      distanceKm,
      layer,
      coverPct: cloud[layer],
      isLit: hasColor && layer !== 'low',
    })),
  );
}

/** The sunward cloud that transmits least. A tie takes the nearest, which has most weight in the score. */
function findBlockingCloud(
  clouds: readonly CrossSectionCloud[],
  targetLayer: CanvasLayer,
): CloudPosition | null {
  let position: CloudPosition | null = null;
  let minTransmission = 1;
  for (const { distanceKm, layer, coverPct } of clouds) {
    const transmission = computeTransmission(layer, coverPct, targetLayer);
    if (isSunwardDistance(distanceKm) && transmission < minTransmission) {
      position = { distanceKm, layer };
      minTransmission = transmission;
    }
  }
  return position;
}
