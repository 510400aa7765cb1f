import path from 'node:path';
import { createMetroConfig } from '../scripts/metro-config.js';

// The app's source and node_modules are in the parent directory.
export default {
  ...createMetroConfig(import.meta.dirname),
  watchFolders: [path.dirname(import.meta.dirname)],
};
