import type { SkyColorOutlook, SkyColorVerdict } from '../domain/sky-color/outlook.ts';

export const VERDICT_LABELS: Record<SkyColorVerdict, string> = {
  best: 'Best chance of colour',
  some: 'Some chance of colour',
  little: 'Little colour likely',
  cloudless: 'Clear sky',
};

const CAUSES = {
  canvas: 'few clouds to catch it',
  view: 'the cloud is low and grey',
  lightPath: 'cloud blocks the light',
  air: 'haze dulls the light',
  rain: 'rain is expected',
};

export function describeOutlook({ verdict, limitingFactor }: SkyColorOutlook): string {
  return `${VERDICT_LABELS[verdict]}: ${limitingFactor ? CAUSES[limitingFactor] : 'sunlit cloud above'}.`;
}

export function describeCrossSection({ hasLightPath }: SkyColorOutlook): string {
  return hasLightPath ? 'The cloud between you and the sun.' : 'No data on the cloud toward the sun.';
}

export function describeVerdictRate(verdict: SkyColorVerdict): string {
  return verdict === 'best' ? 'About half of such skies lit up.' : 'Few such skies lit up.';
}
