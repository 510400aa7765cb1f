import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';
const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@?expo',
  'gifted-charts-core',
  'jotai',
  'p-limit',
  'sonner-native',
  'standard-navigation',
  'yocto-queue',
];

/** The preset leaves `import()` to Metro, but Jest runs CommonJS and needs it as `require()`. */
function createTransform(platform) {
  const [transformer, options] = require(`jest-expo/${platform}/jest-preset`).transform[SOURCE_FILE_PATTERN];
  return {
    [SOURCE_FILE_PATTERN]: [transformer, { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }],
  };
}

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: {
      '^@react-native-async-storage/async-storage$':
        '@react-native-async-storage/async-storage/jest/async-storage-mock',
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transform: createTransform(platform),
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
      '/react-native-reanimated/plugin/',
      '/@react-native/babel-preset/',
    ],
  };
}

export default {
  // With a cold cache, the first render includes the Babel transform of every screen.
  testTimeout: 120_000,
  projects: [createProject('ios'), createProject('android')],
};
