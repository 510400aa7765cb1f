import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildSky, PROPERTY_OPTIONS, skyArbitrary } from '../../test/support/sky-color-input.ts';
import { computeSkyColorOutlook } from '../domain/sky-color/outlook.ts';
import { describeCrossSection, describeOutlook } from './sky-color.ts';

describe.each([
  {
    name: 'cirrus with a clear path',
    sky: { local: [0, 0, 90] },
    sentence: 'Best chance of colour: high cloud may glow.',
    caption: 'A clear path lights the high cloud above you.',
  },
  {
    name: 'altocumulus with a partly open path',
    sky: { local: [0, 90, 0], sunward: [60, 0, 0] },
    sentence: 'Some chance of colour: cloud may block the sun.',
    caption: 'Light may reach the mid-level cloud above you through gaps.',
  },
  {
    name: 'cirrus with a blocked path',
    sky: { local: [0, 0, 90], sunward: [0, 100, 0] },
    sentence: 'Little colour likely: cloud blocks the sunlight.',
    caption: 'Cloud towards the sun shades the high cloud above you.',
  },
  {
    name: 'sparse cirrus',
    sky: { local: [0, 0, 8] },
    sentence: 'Little colour likely: not much high cloud.',
    caption: 'There is too little high cloud to catch the light.',
  },
  {
    name: 'cirrus in haze',
    sky: { local: [0, 0, 90], aod: 1.5 },
    sentence: 'Some chance of colour: haze may dull it.',
    caption: 'Haze dims the light on the high cloud above you.',
  },
  {
    name: 'cirrus above low overcast',
    sky: { local: [100, 0, 90] },
    sentence: 'Some chance of colour: low cloud may hide it.',
    caption: 'Low cloud may hide any colour above it.',
  },
  {
    name: 'broken stratus',
    sky: { local: [45, 0, 0], sunward: [45, 0, 0] },
    sentence: 'Little colour likely: the cloud is low and grey.',
    caption: 'Low cloud falls into shadow before the light turns red.',
  },
  {
    name: 'steady rain',
    sky: { local: [100, 100, 100], sunward: [100, 100, 100], precipMm: 2 },
    sentence: 'Little colour likely: rain is forecast.',
    caption: 'Rain may wash out the colour.',
  },
  {
    name: 'a cloudless sky',
    sky: { local: [0, 0, 0] },
    sentence: 'Clear sky: no cloud to catch the colour.',
    caption: 'There is no cloud above you for the sun to light.',
  },
])('$name', ({ sky, sentence, caption }) => {
  const outlook = computeSkyColorOutlook(buildSky(sky));

  test('the sentence gives the verdict and its cause', () => {
    expect(describeOutlook(outlook)).toBe(sentence);
  });

  test('the caption explains the cross-section', () => {
    expect(describeCrossSection(outlook)).toBe(caption);
  });
});

test('the caption says when the light path is missing', () => {
  const outlook = computeSkyColorOutlook({ ...buildSky({ local: [0, 0, 90] }), lightPath: [] });
  expect(describeCrossSection(outlook)).toBe('No data on cloud towards the sun, so this is less sure.');
});

test('the sentence has at most 48 characters', () => {
  fc.assert(
    fc.property(skyArbitrary, (input) => {
      expect(describeOutlook(computeSkyColorOutlook(input)).length).toBeLessThanOrEqual(48);
    }),
    PROPERTY_OPTIONS,
  );
});
