type Layers = readonly [low: number, mid: number, high: number];

/** The weather of one morning or evening. */
export interface Scene {
  overhead: Layers;
  sunward: Layers;
  visibilityM: number;
  humidityPct: number;
  rainChancePct: number;
  precipMm: number;
  windKph: number;
  aod: number;
}

const CLOUDLESS: Scene = {
  overhead: [0, 0, 0],
  sunward: [0, 0, 0],
  visibilityM: 34_000,
  humidityPct: 55,
  rainChancePct: 0,
  precipMm: 0,
  windKph: 11,
  aod: 0.09,
};
const CIRRUS: Scene = { ...CLOUDLESS, overhead: [0, 22, 72], sunward: [2, 6, 58], humidityPct: 62 };
const ALTOCUMULUS: Scene = {
  ...CLOUDLESS,
  overhead: [6, 36, 22],
  sunward: [8, 16, 22],
  visibilityM: 24_000,
  humidityPct: 66,
  rainChancePct: 6,
  aod: 0.16,
};
const HAZY_CUMULUS: Scene = {
  ...CLOUDLESS,
  overhead: [22, 0, 4],
  sunward: [30, 6, 0],
  visibilityM: 11_000,
  humidityPct: 70,
  rainChancePct: 8,
  aod: 0.48,
};
const BROKEN_STRATUS: Scene = {
  ...CLOUDLESS,
  overhead: [48, 4, 0],
  sunward: [66, 10, 0],
  visibilityM: 12_000,
  humidityPct: 78,
  rainChancePct: 22,
  windKph: 22,
};
const FOG: Scene = {
  ...CLOUDLESS,
  overhead: [90, 0, 12],
  sunward: [42, 0, 10],
  visibilityM: 500,
  humidityPct: 100,
  rainChancePct: 4,
  windKph: 3,
};
const RAIN: Scene = {
  overhead: [88, 90, 74],
  sunward: [84, 88, 70],
  visibilityM: 5000,
  humidityPct: 90,
  rainChancePct: 86,
  precipMm: 1.8,
  windKph: 44,
  aod: 0.06,
};

// Each list has every sky colour verdict, and repeats after six days so that any week contains all of it.
const MORNINGS = [CLOUDLESS, ALTOCUMULUS, BROKEN_STRATUS, CIRRUS, FOG, HAZY_CUMULUS];
const EVENINGS = [CIRRUS, BROKEN_STRATUS, RAIN, CLOUDLESS, ALTOCUMULUS, HAZY_CUMULUS];

/** An even `halfDayIndex` is a morning, and the next one is the evening of the same day. */
export function getScene(halfDayIndex: number): Scene {
  const scenes = halfDayIndex % 2 === 0 ? MORNINGS : EVENINGS;
  return scenes[Math.floor(halfDayIndex / 2) % scenes.length] ?? CLOUDLESS;
}
