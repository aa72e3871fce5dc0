/** What each folder may import, besides itself. Imports only point down. */
const LAYERS = {
  views: ['components', 'store', 'helpers', 'core'],
  components: ['store', 'helpers', 'core'],
  store: ['core'],
  helpers: ['core'],
  hosts: ['core', 'modules', 'viewer'],
  viewer: ['core'],
  modules: [],
  core: ['modules'],
};

/** Inside core/, each part may import only those after it. */
const CORE = [
  'workspace',
  'host.ts',
  'export',
  'storage',
  'camera',
  'model',
  'radiometric',
  'thermal',
  'pngWriter.ts',
  'base64.ts',
  'bytes.ts',
  'crc32.ts',
  'errors.ts',
];

const zones = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => ({
    target: `./${layer}`,
    from: [...Object.keys(LAYERS), 'testing', 'e2e', 'bench']
      .filter(other => other !== layer && !allowed.includes(other))
      .map(other => `./${other}`),
    message: `${layer}/ may import only from: ${allowed.join(', ') || 'itself'}.`,
  })),
  ...CORE.slice(1).map((part, index) => ({
    target: `./core/${part}`,
    from: CORE.slice(0, index + 1).map(above => `./core/${above}`),
    message: `core/${part} may import only what is below it.`,
  })),
];

const TESTS = ['**/*.test.*', '**/testing/**', 'e2e/**'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['viewer/dist/', 'out/', 'coverage/', 'build/'],
  env: {es2022: true},
  settings: {
    'import/resolver': {typescript: true},
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': ['error', {basePath: __dirname, zones}],
    'no-bitwise': 'off',
    'no-void': ['error', {allowAsStatement: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: TESTS,
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['core/**/*.ts'],
      excludedFiles: TESTS,
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: [
                  'react',
                  'react-*',
                  '!react-native-uuid',
                  '@*',
                  'node:*',
                  '**/modules/**',
                ],
                allowTypeImports: true,
                message: 'core/ is plain TypeScript: hosts hand in the rest.',
              },
            ],
          },
        ],
      },
    },
    {
      files: TESTS,
      env: {jest: true, node: true, browser: true},
      rules: {'import/no-restricted-paths': 'off'},
    },
    {files: ['*.js', '*.mjs'], env: {node: true}},
  ],
};
