// Published only as ES modules, JSX or Flow, so Babel has to read them too.
const UNCOMPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  'immer',
  'lucide-react-native',
  'nanoid',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const ADAPTERS = ['<rootDir>/src/services/device/**/*.test.{ts,tsx}'];

const UNITS = [
  '<rootDir>/src/**/*.test.{ts,tsx}',
  '<rootDir>/dev/{standIns,phone}/**/*.test.{ts,tsx}',
  '<rootDir>/test/queue/**/*.test.{ts,tsx}',
];

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  testMatch,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
  ],
});

const acceptance = platform => ({
  ...project(platform, ['<rootDir>/test/acceptance/**/*.test.{ts,tsx}']),
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  globalTeardown: '<rootDir>/test/support/globalTeardown.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/environment.ts'],
});

// The app's own tests. What runs in Node is in vitest.config.mts.
module.exports = {
  testTimeout: 120_000,
  // Each file loads React Native anew, and one process would keep them all.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    project('ios', UNITS),
    project('android', ADAPTERS),
    acceptance('ios'),
    acceptance('android'),
  ],
};
