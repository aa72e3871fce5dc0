/** Packages that ship untranspiled or as ES modules only. */
const TRANSPILED = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@shopify',
  '@gorhom',
  '@reduxjs',
  'immer',
  'lodash-es',
  'react-redux',
];

const STAND_INS = '<rootDir>/hosts/web/standIns';

const common = {
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSPILED.join('|')})/)`,
    // Jest loads these itself, and Babel cannot transform its own plugin while loading it.
    'react-native-worklets/plugin/',
    'serialRunner',
  ],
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
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      setupFiles: [
        ...common.setupFiles,
        '<rootDir>/testing/screens/canvasKit.js',
        '<rootDir>/testing/screens/mocks.js',
      ],
      moduleNameMapper: {
        '^react-native-navigation$': `${STAND_INS}/navigation.ts`,
        '^@react-native-menu/menu$': `${STAND_INS}/menu.tsx`,
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
      },
      transform: {
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
    },
    {
      ...common,
      displayName: 'e2e',
      runner: '<rootDir>/e2e/testing/serialRunner.js',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/e2e/**/*.test.ts'],
    },
  ],
};
