/** Packages that ship untranspiled or as ES modules only. */
const TRANSPILED = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@shopify',
  '@gorhom',
  '@reduxjs',
  'color[^/]*',
  'immer',
  'lodash-es',
  'react-redux',
];

const common = {
  transformIgnorePatterns: [`node_modules/(?!(${TRANSPILED.join('|')})/)`],
  setupFiles: ['<rootDir>/testing/seed.ts'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...common,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/'],
    },
    {
      ...common,
      displayName: 'e2e',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/e2e/**/*.test.ts'],
    },
  ],
};
