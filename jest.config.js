/** Packages that publish only ES modules or untranspiled React Native source. */
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@noble',
  'immer',
  'jose',
  'react-redux',
];

const commonOptions = {
  testEnvironment: 'node',
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSPILED_PACKAGES.join('|')})/)`,
  ],
};

const nodeOptions = {
  ...commonOptions,
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
};

const screenOptions = {
  ...commonOptions,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUpScreens.ts'],
};

const emulatorOptions = {
  globalSetup: '<rootDir>/tests/support/cloud/globalSetup.ts',
  globalTeardown: '<rootDir>/tests/support/cloud/globalTeardown.ts',
};

const defaultIgnorePatterns = [
  '/node_modules/',
  '\\.cloud\\.test\\.',
  '<rootDir>/tests/(browser|native|system)/',
];

module.exports = {
  // The first screen test also transpiles the modules that React Native loads lazily.
  testTimeout: 120_000,
  // The system tests wait for six 60 s expiries concurrently.
  maxConcurrency: 6,
  projects: [
    {
      ...nodeOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: defaultIgnorePatterns,
    },
    {
      ...screenOptions,
      displayName: 'screens',
      testMatch: ['**/*.test.tsx'],
      testPathIgnorePatterns: defaultIgnorePatterns,
    },
    {
      ...nodeOptions,
      ...emulatorOptions,
      displayName: 'cloud',
      testMatch: ['**/*.cloud.test.ts'],
    },
    {
      ...screenOptions,
      ...emulatorOptions,
      displayName: 'cloud-screens',
      testMatch: ['**/*.cloud.test.tsx'],
    },
    ...['browser', 'native', 'system'].map(directory => ({
      ...nodeOptions,
      displayName: directory,
      testMatch: [`<rootDir>/tests/${directory}/**/*.test.ts`],
    })),
  ],
};
