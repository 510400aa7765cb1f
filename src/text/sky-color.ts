import type { FactorName } from '../domain/sky-color/factors.ts';
import type { SkyColorOutlook, SkyColorVerdict } from '../domain/sky-color/outlook.ts';

export const VERDICT_LABELS: Record<SkyColorVerdict, string> = {
  best: 'Best chance of colour',
  some: 'Some chance of colour',
  little: 'Little colour likely',
  cloudless: 'Clear sky',
};

const CAUSES: Record<'some' | 'little', Record<FactorName, string>> = {
  some: {
    canvas: 'not much high cloud',
    view: 'low cloud may hide it',
    lightPath: 'cloud may block the sun',
    air: 'haze may dull it',
    rain: 'rain may spoil it',
  },
  little: {
    canvas: 'not much high cloud',
    view: 'the cloud is low and grey',
    lightPath: 'cloud blocks the sunlight',
    air: 'haze dulls the light',
    rain: 'rain is forecast',
  },
};

// test/outside/skill.test.ts checks these rates against the graded record.
const VERDICT_RATES: Record<SkyColorVerdict, string> = {
  best: 'About 1 in 3',
  some: 'About 1 in 5',
  little: 'About 1 in 20',
  cloudless: 'No',
};

/** One line for an event card: "Little colour likely: the cloud is low and grey." */
export function describeOutlook(outlook: SkyColorOutlook): string {
  return `${VERDICT_LABELS[outlook.verdict]}: ${describeCause(outlook)}.`;
}

function describeCause(outlook: SkyColorOutlook): string {
  const { verdict, limitingFactor } = outlook;
  if (verdict === 'cloudless') return 'no cloud to catch the colour';
  if (verdict === 'best' || limitingFactor === null) return `${formatCanvas(outlook)} may glow`;
  return CAUSES[verdict][limitingFactor];
}

/** The caption under the cross-section. */
export function describeCrossSection(outlook: SkyColorOutlook): string {
  const { verdict, limitingFactor, canvasLayer, hasLightPath } = outlook;
  if (!hasLightPath) return 'No data on cloud towards the sun, so this is less sure.';
  if (verdict === 'cloudless') return 'There is no cloud above you for the sun to light.';
  if (limitingFactor === 'rain') return 'Rain may wash out the colour.';
  if (canvasLayer === null) return 'Low cloud falls into shadow before the light turns red.';
  if (limitingFactor === 'view') return 'Low cloud may hide any colour above it.';
  return describeLightPath(outlook);
}

function describeLightPath(outlook: SkyColorOutlook): string {
  const { pathState, limitingFactor } = outlook;
  const canvas = formatCanvas(outlook);
  if (pathState === 'blocked') return `Cloud towards the sun shades the ${canvas} above you.`;
  if (limitingFactor === 'air') return `Haze dims the light on the ${canvas} above you.`;
  if (outlook.verdict === 'little') return `There is too little ${canvas} to catch the light.`;
  return pathState === 'open'
    ? `A clear path lights the ${canvas} above you.`
    : `Light may reach the ${canvas} above you through gaps.`;
}

/** How often the verdict was followed by good colour in the graded record. */
export function describeVerdictRate(verdict: SkyColorVerdict): string {
  return `${VERDICT_RATES[verdict]} such skies lit up in a one-city test.`;
}

function formatCanvas({ canvasLayer }: SkyColorOutlook): string {
  return canvasLayer === 'mid' ? 'mid-level cloud' : 'high cloud';
}
