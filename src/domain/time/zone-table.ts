import type { UtcOffsets } from './utc-offsets.ts';
import zoneTable from './zone-table.generated.json' with { type: 'json' };

// Intl is not used: a phone's zone data can be outdated or lack a zone name.
const offsetsByZone = new Map(
  zoneTable.rules.flatMap(({ zones, offsets }) => zones.map((zone) => [zone, offsets as UtcOffsets])),
);

export function isKnownZone(timeZone: string): boolean {
  return offsetsByZone.has(timeZone);
}

export function getZoneOffsets(timeZone: string): UtcOffsets {
  const offsets = offsetsByZone.get(timeZone);
  if (!offsets) throw new Error(`timeZone "${timeZone}" is not in the bundled zone table`);
  return offsets;
}
