const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');
const { readdirSync } = require('node:fs');
const path = require('node:path');

const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  'test/*.{ts,tsx}',
  'test/{acceptance,screens,properties}/**',
  'e2e/**',
];

/** Each layer imports only from itself and the layers after it. */
const LAYERS = [
  ['App.tsx', 'AppProviders.tsx', 'createAppServices.ts'],
  ['navigation'],
  ['features'],
  ['reminders', 'catalog', 'store', 'links'],
  ['ui'],
  ['i18n'],
  ['adapters'],
  ['domain', 'state'],
].map((names) => names.map((name) => `./src/${name}`));

const COMPOSING_FEATURES = ['home', 'settings'];

const layerZones = LAYERS.slice(1).flatMap((target, index) =>
  LAYERS.slice(0, index + 1)
    .flat()
    .map((from) => ({
      target,
      from,
      except: from === './src/navigation' && index === 1 ? ['./routes.ts'] : [],
    })),
);
const featureZones = readdirSync(path.resolve('src/features'))
  .filter((feature) => !COMPOSING_FEATURES.includes(feature))
  .map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
  }));
const entryPointZones = [
  { target: LAYERS.flat(), from: './src/native', message: 'Only index.ts imports the native adapters.' },
  { target: ['./src', './index.ts'], from: ['./dev', './test'], message: 'The phone app holds no stand-in.' },
];

const hermesMessage = 'Hermes does not have this API.';
const MISSING_FROM_HERMES = [
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
].map((restriction) => ({ ...restriction, message: hermesMessage }));

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.cache/',
    'android/',
    'ios/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  { rules: { 'no-nested-ternary': 'error', 'no-empty': 'error' } },
  { files: ['**/*.config.js', 'dev/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-namespace': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, ...entryPointZones] },
      ],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'fetch',
        'XMLHttpRequest',
        '__DEV__',
      ],
      'no-restricted-properties': ['error', ...MISSING_FROM_HERMES],
    },
  },
  {
    files: ['src/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*'] }] },
  },
  {
    files: ['src/{features,catalog,reminders,store,links}/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput', 'Pressable', 'TouchableOpacity'],
          message: 'Use the component in src/ui, which sets the font, the direction and the accessible name.',
        },
      ],
    },
  },
  { files: ['**/*.test.{ts,tsx}'], ...jestPlugin.configs['flat/recommended'] },
]);
