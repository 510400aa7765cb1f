import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const SOURCE_LAYERS = ['app', 'screens', 'ui', 'text', 'state', 'adapters', 'domain'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];
const UI_PACKAGES = '^(react|expo|@expo|@react-native|sonner-native|jotai$)';
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

/** Enforces the import table in docs/architecture.md for one directory. */
function restrictImports(directory, allowedLayers, forbiddenPackages) {
  const forbiddenDirectories = [...SOURCE_LAYERS, 'server', ...DEVELOPMENT_DIRECTORIES].filter(
    (name) => !allowedLayers.includes(name) && !directory.endsWith(name),
  );
  const patterns = [
    {
      regex: `^(\\.\\./)+(src/)?(${forbiddenDirectories.join('|')})/`,
      message: `${directory} may import only these layers: ${allowedLayers.join(', ') || 'none'}.`,
    },
  ];
  if (forbiddenPackages) {
    patterns.push({ regex: forbiddenPackages, message: `${directory} must not depend on this package.` });
  }
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

// Node implements these APIs, so tests would pass while a phone throws.
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  ...['DisplayNames', 'RelativeTimeFormat', 'ListFormat', 'PluralRules', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const DEVICE_TIME_ZONE = [
  { object: 'Intl', property: 'DateTimeFormat' },
  ...['getHours', 'getMinutes', 'getDate', 'getDay', 'toLocaleTimeString', 'toLocaleDateString'].map(
    (property) => ({ property }),
  ),
].map((restriction) => ({ ...restriction, message: 'It reads the device time zone. Use src/domain/time.' }));

const SYSTEM_CLOCK = { object: 'Date', property: 'now', message: 'Take the time from the Clock port.' };

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'test-results']),
  expoConfig,
  restrictImports('src/app', ['screens']),
  restrictImports('src/screens', ['ui', 'text', 'state', 'domain']),
  restrictImports('src/ui', ['text', 'domain'], '^(jotai|expo-router)'),
  restrictImports('src/text', ['domain'], UI_PACKAGES),
  restrictImports('src/state', ['text', 'domain'], UI_PACKAGES),
  restrictImports('src/adapters', ['domain']),
  restrictImports('src/domain', [], `${UI_PACKAGES}|^(jotai|node:)`),
  restrictImports('server', ['domain'], UI_PACKAGES),
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES, ...DEVICE_TIME_ZONE, SYSTEM_CLOCK] },
  },
  {
    files: ['src/adapters/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES, ...DEVICE_TIME_ZONE] },
  },
  {
    files: ['{src,server,dev,scripts,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
]);
