import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

/** Reads rows as objects keyed by the header, with numeric fields as numbers. `path` is relative to the checkout. */
export function readCsv(path: string) {
  return parse(readFileSync(new URL(`../../${path}`, import.meta.url)), { columns: true, cast: true });
}
