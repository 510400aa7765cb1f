// Exports the release entry for each platform, and checks what its bundles contain.
import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { runExpo } from './expo-cli.ts';

const PLATFORMS = ['ios', 'android', 'web'];
const CITY_LIST_MODULE = '/src/domain/cities/cities.generated.json';
/** Every fake is in one of these directories. */
const NON_APP_MODULE_PATTERN = /^\/(bench|dev|scripts|server|test)\//;
const MAX_STARTUP_GZIP_KB = 800;

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

function exportRelease(platform: string, outputDirectory: string): void {
  // The Hermes compiler has no Linux build for Arm, and bytecode does not change the list of modules.
  runExpo(
    ['export', '--platform', platform, '--output-dir', outputDirectory, '--source-maps', '--no-bytecode'],
    {
      EXPO_PUBLIC_BACKEND_URL: platform === 'web' ? '' : 'https://sunrise.example',
    },
  );
}

function listBundles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.js'))
    .map((file) => path.join(directory, file));
}

function listStartupBundles(webDirectory: string): string[] {
  const html = readFileSync(path.join(webDirectory, 'index.html'), 'utf8');
  return listBundles(webDirectory).filter((bundlePath) => html.includes(path.basename(bundlePath)));
}

function listModules(bundlePaths: readonly string[]): string[] {
  return bundlePaths.flatMap((bundlePath) => {
    const sourceMap: IndexSourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    return sourceMap.sections.flatMap((section) => section.map.sources);
  });
}

function checkModules(platform: string, directory: string): void {
  const modules = listModules(listBundles(directory));
  assert(modules.includes('/src/main.ts'), `The ${platform} export lacks the release entry.`);
  assert(modules.includes(CITY_LIST_MODULE), `The ${platform} export lacks the city list.`);
  const nonAppModules = modules.filter((module) => NON_APP_MODULE_PATTERN.test(module));
  assert(nonAppModules.length === 0, `The ${platform} export contains ${nonAppModules.join(', ')}.`);
  console.log(`${platform}: ${modules.length} modules, no fake`);
}

function checkWebStartup(webDirectory: string): void {
  const bundlePaths = listStartupBundles(webDirectory);
  assert(bundlePaths.length > 0, 'index.html loads no bundle.');
  assert(
    !listModules(bundlePaths).includes(CITY_LIST_MODULE),
    'The web build loads the city list at startup.',
  );

  const gzipBytes = bundlePaths.reduce(
    (total, bundlePath) => total + gzipSync(readFileSync(bundlePath)).length,
    0,
  );
  const gzipKb = Math.ceil(gzipBytes / 1000);
  console.log(`web: ${gzipKb} KB of gzipped JavaScript before the first screen`);
  assert(gzipKb <= MAX_STARTUP_GZIP_KB, `The startup JavaScript exceeds ${MAX_STARTUP_GZIP_KB} KB.`);
}

const tempDirectory = mkdtempSync(path.join(tmpdir(), 'bundles-'));
try {
  for (const platform of PLATFORMS) {
    const outputDirectory = path.join(tempDirectory, platform);
    exportRelease(platform, outputDirectory);
    checkModules(platform, outputDirectory);
  }
  checkWebStartup(path.join(tempDirectory, 'web'));
} finally {
  rmSync(tempDirectory, { recursive: true });
}
