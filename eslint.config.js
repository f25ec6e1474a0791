const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Directories of `src/`, from top to bottom. A layer imports only from the layers below it. */
const LAYERS = [
  'navigation',
  'screens',
  'features',
  'components',
  'context',
  'services',
  'lib',
  'i18n',
  'theme',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: `src/${layer} must not import from a layer above it.`,
}));

const productionZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './test', './e2e'],
  message: 'Production code must not import development or test code.',
};

/** Node and Chromium have these, so no test would fail. */
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'crypto' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    'android',
    'ios',
    'coverage',
    'dev/public',
    'playwright-report',
    'server',
    'src/services/api/schema.d.ts',
    'test-results',
  ]),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({
          ...entry,
          message: 'Hermes lacks this API.',
        })),
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', 'src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colour literals belong in src/theme.',
        },
        ...['JSXExpressionContainer > Literal', 'JSXText[value=/\\S/]'].map((child) => ({
          selector: `JSXElement[openingElement.name.name!=/Text$/] > ${child}`,
          message: 'A phone renders a string only inside a Text element.',
        })),
      ],
    },
  },
]);
