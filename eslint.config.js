const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Imports run from the first layer to the last, never back. */
const LAYERS = [
  ['screens', 'navigation'],
  ['components', 'hooks'],
  ['context'],
  ['stores'],
  ['services'],
  ['database', 'api'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
  message: 'Imports run one way: screens, components and hooks, context, stores, services, database and api, domain.',
}));

const otherZones = [
  {
    target: ['./src', './index.js'],
    from: ['./dev', './test'],
    message: 'Production code must not import dev/ or test/.',
  },
  {
    target: [...LAYERS.flat().map((directory) => `./src/${directory}`), './src/config', './src/App.jsx'],
    from: './src/platform',
    message: 'Only the entry points import platform/. Receive the adapter as a parameter.',
  },
  {
    target: ['./src/screens', './src/components', './src/hooks'],
    from: ['./src/database', './src/api'],
    message: 'Screens reach the database and the API through services.',
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'server/', 'src/api/schema.d.ts', 'playwright-report/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...otherZones] }],
    },
  },
  {
    files: ['src/**', 'index.js'],
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web']",
          message: 'Production code has no browser branch. Pass an adapter from dev/.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**', 'src/database/**', 'src/services/**', 'src/api/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['react', 'react-*', 'expo', 'expo-*', '@expo/*'], message: 'This layer runs in plain Node.' },
          ],
        },
      ],
    },
  },
  {
    files: ['*.config.js', 'dev/**', 'e2e/**', 'bench/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
