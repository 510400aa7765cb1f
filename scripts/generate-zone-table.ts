import { writeFileSync } from 'node:fs';
import moment from 'moment-timezone';
import { sliceOffsets, type UtcOffsets } from '../src/domain/time/utc-offsets.ts';

const FIRST_YEAR = 2024;
const LAST_YEAR = 2036;
const GEOGRAPHIC_ZONE = /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;
const OUTPUT_FILE = new URL('../src/domain/time/zone-table.generated.json', import.meta.url);

function readZoneOffsets(zoneName: string): UtcOffsets {
  const getOffset = (instant: number): number => moment.tz(instant, zoneName).utcOffset();
  const transitionInstants = moment.tz.zone(zoneName)?.untils.filter(Number.isFinite) ?? [];
  return sliceOffsets(
    {
      initial: getOffset(0),
      transitions: transitionInstants.map((instant) => [instant, getOffset(instant)]),
    },
    { start: Date.UTC(FIRST_YEAR, 0), end: Date.UTC(LAST_YEAR + 1, 0) },
  );
}

const rulesByKey = new Map<string, { zones: string[]; offsets: UtcOffsets }>();
for (const zoneName of moment.tz.names().filter((name) => GEOGRAPHIC_ZONE.test(name))) {
  const offsets = readZoneOffsets(zoneName);
  const key = JSON.stringify(offsets);
  const rule = rulesByKey.get(key) ?? { zones: [], offsets };
  rule.zones.push(zoneName);
  rulesByKey.set(key, rule);
}

const zoneTable = {
  ianaVersion: moment.tz.dataVersion,
  lastYear: LAST_YEAR,
  rules: [...rulesByKey.values()],
};
writeFileSync(OUTPUT_FILE, `${JSON.stringify(zoneTable)}\n`);
console.log(`Wrote ${zoneTable.rules.length} offset rules from IANA ${zoneTable.ianaVersion}`);
