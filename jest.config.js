/** Packages that ship ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/react-native-skia',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  roots: ['src', 'dev', 'scripts', 'test'],
  // Global lookups are slow in Jest's sandbox, and signal processing calls Math per sample.
  sandboxInjectedGlobals: ['Math'],
};

module.exports = {
  // A screen test analyses a whole take, and the first in a file also loads the app.
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testEnvironment: '<rootDir>/test/support/jest/environment.js',
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver',
      fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/jest/setup.ts'],
      transform: { '\\.(png|ttf)$': '<rootDir>/test/support/jest/assetTransformer.js' },
      transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
    },
  ],
};
