import path from 'node:path';
import { getDefaultConfig } from 'expo/metro-config';

// The app's source and node_modules are in the parent directory.
export default {
  ...getDefaultConfig(import.meta.dirname),
  watchFolders: [path.dirname(import.meta.dirname)],
};
