import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const SOURCE_DIRECTORY = './mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** A directory of `mobile/src` may import its own layer and the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store', 'styles'],
  ['services'],
  ['locales'],
  ['domain'],
];

/** These modules hold only types, which any layer may use. */
const TYPE_MODULES_BY_DIRECTORY = {
  navigation: ['./routes.ts'],
  services: ['./api/generated/types.gen.ts'],
};

const LAYER_ZONES = LAYERS.slice(0, -1).flatMap((directories, layerIndex) =>
  directories.map((directory) => ({
    from: `${SOURCE_DIRECTORY}/${directory}`,
    target: LAYERS.slice(layerIndex + 1)
      .flat()
      .map((lowerDirectory) => `${SOURCE_DIRECTORY}/${lowerDirectory}`),
    except: TYPE_MODULES_BY_DIRECTORY[directory] ?? [],
    message: `A lower layer must not import "${directory}".`,
  })),
);

const PRODUCTION_ZONE = {
  from: ['./mobile/dev', './mobile/test', './mobile/e2e', './mobile/bench'],
  target: [SOURCE_DIRECTORY, './mobile/index.ts'],
  message: 'Production code must not import development or test code.',
};

const RESTRICTED_IMPORTS = [
  { name: 'date-fns', message: 'Import "date-fns/<function>": Metro bundles a whole root.' },
  { name: '@expo/vector-icons', message: 'Import one icon set: Metro bundles a whole root.' },
  { name: 'react-native', importNames: ['Alert'], message: 'Use useConfirm or showToast.' },
];

const HERMES_MESSAGE = 'Hermes does not implement it.';
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Iterator', property: 'from' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const ITERATOR_HELPER = {
  selector:
    'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
    '[object.callee.object.name!="Object"]' +
    '[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]',
  message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
};

const COLOR_PATTERN = String.raw`/^(#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$|(rgb|hsl)a?\()/i`;
const COLOR_LITERAL = {
  selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
  message: 'Use a theme colour. Colour literals belong in styles/palettes.ts.',
};

export default defineConfig(
  globalIgnores([
    'backend',
    'screenshots',
    'test-results',
    '**/dist',
    '**/.expo',
    'mobile/src/services/api/generated',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended.slice(1)],
    rules: {
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'always' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // The compiler checks these, and faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    name: 'Rules that need type information',
    files: ['**/*.{ts,tsx}'],
    languageOptions: {
      parserOptions: { project: './tsconfig.eslint.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
    },
  },
  {
    name: 'Code that ships to the phone',
    files: ['mobile/index.ts', 'mobile/src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...LAYER_ZONES, PRODUCTION_ZONE] }],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Use the dev entry.' }],
      'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORTS }],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', ITERATOR_HELPER, COLOR_LITERAL],
    },
  },
  {
    files: ['mobile/src/styles/palettes.ts'],
    rules: { 'no-restricted-syntax': ['error', ITERATOR_HELPER] },
  },
  {
    name: 'Jest mock factories load modules with require',
    files: [...TEST_FILES, 'mobile/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    name: 'Code that runs in Node',
    files: ['scripts/**', 'mobile/e2e/**', 'mobile/bench/**'],
    rules: {
      'expo/no-dynamic-env-var': 'off',
      // Playwright reads a fixture's dependencies from this pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    name: 'CommonJS configuration files',
    files: ['**/*.config.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
);
