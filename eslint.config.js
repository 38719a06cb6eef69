const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

// A layer may import from itself and from the layers after it.
const LAYERS = [
  ['App.tsx'],
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'contexts'],
  ['store'],
  ['services'],
  ['utils', 'constants', 'types'],
].map((names) => names.map((name) => `./src/${name}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'A layer may not import from a layer above it.',
}));

const releaseZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './test', './e2e', './server'],
  message: 'The release bundle may not depend on development, test or server code.',
};

const MISSING_IN_HERMES = 'Hermes does not implement this built-in.';
const USE_FORMATTERS = 'Intl is incomplete in Hermes. Use the formatters in src/utils.';

const restrictedProperties = [
  ...[
    'toLocaleString',
    'toLocaleDateString',
    'toLocaleTimeString',
    'toLocaleLowerCase',
    'toLocaleUpperCase',
  ].map((property) => ({ property, message: USE_FORMATTERS })),
  ...['toSorted', 'toBase64', 'fromBase64', 'groupBy'].map((property) => ({
    property,
    message: MISSING_IN_HERMES,
  })),
];

const restrictedSyntax = [
  {
    selector: 'Property[key.name="fontWeight"], JSXAttribute[name.name="fontWeight"]',
    message: 'Android ignores fontWeight for loaded fonts. Use a family from FONTS.',
  },
  {
    selector:
      'MemberExpression[property.name=/^(map|filter|reduce|find|some|every|flatMap|forEach|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
    message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
  },
  {
    selector:
      'ObjectExpression:has(> Property[key.name="flexGrow"][value.value>0]) > Property[key.name="flexShrink"][value.value>0]',
    message:
      'Yoga gives a sole child that grows and shrinks a basis of 0, so its row never wraps. Use maxWidth.',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/^(ActivityIndicator|ScrollView|Svg)$/] > JSXAttribute[name.name="aria-label"]',
    message: 'This component ignores aria-label on iOS and Android. Use accessibilityLabel.',
  },
];

const colorLiteralSyntax = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|(rgb|hsl)a?\\()/]',
  message: 'Use a theme color from src/constants.',
};

module.exports = defineConfig([
  globalIgnores([
    'server',
    'dist',
    'coverage',
    'assets/generated',
    'playwright-report',
    'test-results',
    '**/.expo',
  ]),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      eqeqeq: 'error',
      // axios and big.js document their default export, which shares names with their named exports.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: TYPESCRIPT_FILES,
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      // RTK Query types an endpoint without an argument as `void`.
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: [...layerZones, releaseZone] }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'Intl', message: USE_FORMATTERS },
        { name: 'crypto', message: 'Hermes has no global crypto. Use expo-crypto.' },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'This bundles every function. Import date-fns/<function>.' },
        { name: '@expo/vector-icons', message: 'This bundles every icon font. Use the Icon component.' },
        {
          name: 'react-native',
          importNames: ['Alert', 'Modal'],
          message: 'A native modal stays visible above PIN entry. Use src/components/modals.',
        },
      ],
      'no-restricted-properties': ['error', ...restrictedProperties],
      'no-restricted-syntax': ['error', ...restrictedSyntax, colorLiteralSyntax],
    },
  },
  {
    files: ['src/constants/**'],
    rules: { 'no-restricted-syntax': ['error', ...restrictedSyntax] },
  },
  {
    files: TEST_FILES,
    // A jest.mock factory is hoisted above the imports, so it loads modules with require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
