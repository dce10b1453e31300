const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  '@reduxjs',
  'react-redux',
  'immer',
  'd3-',
  'internmap',
  'uuid',
  'standard-navigation',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/test/support/setupRuntime.ts',
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,dev,scripts,test/unit}/**/*.test.{ts,tsx}'],
    },
    {
      ...sharedConfig,
      displayName: 'integration',
      testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/test/unit/'],
      globalSetup: '<rootDir>/test/support/startTestBackend.ts',
      globalTeardown: '<rootDir>/test/support/stopTestBackend.ts',
      setupFilesAfterEnv: ['<rootDir>/test/support/setupIntegration.ts'],
    },
  ],
};
