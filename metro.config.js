import { createMetroConfig } from './scripts/metro-config.js';

const config = createMetroConfig(import.meta.dirname);
const { getTransformOptions } = config.transformer;

function assertHttpsBackendUrl(platform) {
  const url = process.env.EXPO_PUBLIC_BACKEND_URL ?? '';
  if (URL.parse(url)?.protocol === 'https:') return;
  throw new Error(
    `A release build for ${platform} needs EXPO_PUBLIC_BACKEND_URL to be an https URL, but it is "${url}".`,
  );
}

// EAS, Gradle, Xcode and `expo export` all bundle through this hook, and it receives the platform and mode.
config.transformer.getTransformOptions = (entryPoints, options, getDependencies) => {
  if (!options.dev && options.platform !== 'web') assertHttpsBackendUrl(options.platform);
  return getTransformOptions(entryPoints, options, getDependencies);
};

export default config;
