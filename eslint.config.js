const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** What each part of `src` may import besides itself. */
const ALLOWED_IMPORTS = {
  ballistics: [],
  domain: ['ballistics'],
  'services.ts': ['domain'],
  'routes.ts': [],
  storage: ['domain', 'services.ts'],
  weather: ['domain', 'services.ts'],
  state: ['domain', 'storage', 'weather', 'services.ts'],
  ui: ['domain'],
  screens: ['state', 'domain', 'ui', 'routes.ts'],
  widget: ['domain', 'ui/tokens.ts'],
  platform: ['services.ts', 'domain', 'weather', 'widget'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowed].map((path) => `./${path}`),
}));

const featureZones = readdirSync(`${__dirname}/src/screens`).map((feature) => ({
  target: `./src/screens/${feature}`,
  from: './src/screens',
  except: [...new Set([`./${feature}`, './shared'])],
}));

const entryZones = [
  { target: ['./src/App.tsx', './src/Navigation.tsx', './dev'], from: './src/platform' },
  { target: ['./src', './index.tsx'], from: ['./test', './dev', './e2e', './bench'] },
  { target: './dev', from: './test', except: ['./fakes'] },
];

const DEVICE_MODULES = {
  group: [
    'expo',
    'expo-*',
    '!expo-font',
    'react-native-get-random-values',
    'react-native-android-widget',
  ],
  allowTypeImports: true,
  message: 'Only src/platform imports a device module. Add a service to src/services.ts.',
};

const UI_MODULES = {
  group: ['react', 'react-*', '@react-navigation/*', '@expo/*'],
  message: 'This layer has no UI.',
};

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'bench/build/', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, ...entryZones] },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/platform/**', 'src/widget/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [DEVICE_MODULES] }],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['src/{ballistics,domain,storage,weather}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [UI_MODULES] }] },
  },
  // The benchmarks' packages are installed only when they run; their own `tsc` resolves them.
  { files: ['bench/**'], rules: { 'import/no-unresolved': 'off' } },
]);
