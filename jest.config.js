/** Packages that ship as TypeScript or as ES modules, and need no Babel plugin here. */
const BY_ESBUILD = [
  '@reduxjs',
  'immer',
  'lodash-es',
  'react-native-(paper|reanimated|svg)',
  'react-redux',
];

/** Packages with Flow types or worklets. */
const BY_BABEL = ['(jest-)?react-native[^/]*', '@react-native[^/]*', '@gorhom'];

const STAND_INS = '<rootDir>/hosts/web/standIns';

/** These start a process for each step. */
const COMMAND_TESTS = 'hosts/node/replay(?!Options)\\w*\\.test\\.ts$';

const common = {
  transform: {
    [`node_modules/(${BY_ESBUILD.join('|')})/.*\\.[jt]sx?$`]:
      '<rootDir>/testing/esbuildTransform.js',
    '\\.[jt]sx?$': 'babel-jest',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${[...BY_ESBUILD, ...BY_BABEL].join('|')})/)`,
    // Jest loads these itself, and Babel cannot transform its own plugin while loading it.
    'react-native-worklets/plugin/',
    'browserRunner',
    'esbuildTransform',
  ],
  setupFiles: ['<rootDir>/testing/seed.ts'],
  // A global is slow to reach in Jest's sandbox, and pixel loops reach for this one.
  sandboxInjectedGlobals: ['Math'],
};

module.exports = {
  testTimeout: 60_000,
  // V8 is slow to free finished test files, so a worker would grow past 1 GB. A busy
  // system can take longer to release that than the half second that Jest waits.
  workerIdleMemoryLimit: '300MB',
  projects: [
    {
      ...common,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '<rootDir>/e2e/',
        COMMAND_TESTS,
      ],
    },
    {
      ...common,
      displayName: 'commands',
      testEnvironment: 'node',
      testRegex: COMMAND_TESTS,
    },
    {
      ...common,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      setupFiles: [...common.setupFiles, '<rootDir>/testing/screens/mocks.js'],
      moduleNameMapper: {
        '^react-native-navigation$': `${STAND_INS}/navigation.ts`,
        '^@react-native-menu/menu$': `${STAND_INS}/menu.tsx`,
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
      },
      transform: {
        ...common.transform,
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
    },
    {
      ...common,
      displayName: 'e2e',
      runner: '<rootDir>/e2e/testing/browserRunner.js',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/e2e/**/*.test.ts'],
    },
  ],
};
