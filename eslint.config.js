const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A layer may import only the layers that follow it. */
const LAYERS = ['navigation', 'screens', 'hooks', 'context', 'store', 'services', 'domain'];
const SOURCE_FILES = ['src/**/*.{ts,tsx}', 'App.tsx', 'index.tsx'];
const TEST_FILES = ['**/*.test.{js,ts,tsx}', 'tests/**'];

const NATIVE_CAPABILITY_PACKAGES = [
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  'expo-constants',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-iap',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-media-library',
  'expo-secure-store',
  'expo-sharing',
  'expo-splash-screen',
  'react-native-view-shot',
];

const getLayerPaths = (layers) => layers.map((layer) => `./src/${layer}`);
const screenDirectories = require('node:fs').readdirSync(`${__dirname}/src/screens`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: getLayerPaths(LAYERS.slice(0, index + 1)),
    // Screens need the route parameter types.
    except: layer === 'screens' ? ['./routes.ts'] : [],
    message: `Imports point one way: ${LAYERS.join(' → ')}.`,
  })),
  {
    target: getLayerPaths(['components', 'configs', 'constants', 'utils']),
    from: getLayerPaths(LAYERS.slice(0, -1)),
    message: 'Shared modules know no store or service. Pass the value as a prop or an argument.',
  },
  {
    target: getLayerPaths(LAYERS.slice(2)),
    from: './src/components',
    message: 'Only screens and navigation render components.',
  },
  {
    target: './src/domain',
    from: './src',
    except: ['./domain'],
    message: 'Domain rules import only other domain rules.',
  },
  ...screenDirectories.map((directory) => ({
    target: `./src/screens/${directory}`,
    from: './src/screens',
    except: [`./${directory}`],
    message: 'Move what two screens share to src/components or src/hooks.',
  })),
  {
    target: ['./src', './App.tsx', './index.tsx'],
    from: ['./dev', './tests', './benchmarks'],
    message: 'Production code receives fakes through the services prop.',
  },
];

const nativeCapabilityPattern = {
  group: NATIVE_CAPABILITY_PACKAGES,
  message: 'Use an adapter from src/services/device through useServices().',
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    files: ['**/*.js', 'tests/**', 'benchmarks/**', '*.config.ts'],
    languageOptions: { globals: globals.node },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    // A jest.mock factory cannot use an import.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-imports': ['error', { patterns: [nativeCapabilityPattern] }],
      'no-restricted-globals': [
        'error',
        ...['document', 'window', 'localStorage', '__DEV__', 'process'].map((name) => ({
          name,
          message: 'Browser and development code belongs in dev/.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted. Use [...items].sort().' },
        { property: 'groupBy', message: 'Hermes lacks groupBy. Build a Map.' },
        { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks it. Use Array.from.' },
        {
          property: 'localeCompare',
          message: 'Hermes builds a collator per call. Use compareText on precomputed keys.',
        },
      ],
    },
  },
  { files: ['src/services/device/**'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            nativeCapabilityPattern,
            { group: ['react*', 'expo*', '@expo*'], message: 'Domain rules use no React or Expo.' },
          ],
        },
      ],
    },
  },
]);
