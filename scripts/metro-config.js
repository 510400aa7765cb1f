import { getDefaultConfig } from 'expo/metro-config';

/** The Metro settings that the release entry and the dev entry share. */
export function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Inline requires evaluate a module on its first use, which keeps the other screens out of the launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}
