const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const { readdirSync } = require('node:fs');
const typescriptEslint = require('typescript-eslint');

const SOURCE_FILES = ['index.tsx', 'src/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Each layer imports only from the layers after it. */
const LAYERS = ['app', 'features', 'device', 'services', 'storage', 'chart', 'ui', 'domain'];
const DOMAIN_LAYERS = ['practice', 'check', 'framework', 'kennedy', 'dentition'];
const FEATURES = readdirSync(`${__dirname}/src/features`);

/** Entry points besides index.ts, for modules that must load in Node without React Native. */
const PURE_ENTRY_POINTS = {
  'src/chart': ['./scene'],
  'src/ui': ['./tokens.ts'],
  'src/features/disclaimer': ['./disclaimerText.ts'],
};

function createLayerZones(parentDirectory, layers) {
  return layers.slice(1).map((layer, index) => ({
    target: `${parentDirectory}/${layer}`,
    from: layers.slice(0, index + 1).map((upperLayer) => `${parentDirectory}/${upperLayer}`),
    message: `Imports in ${parentDirectory} follow the order ${layers.join(' > ')}.`,
  }));
}

function createEntryPointZones() {
  const directories = [
    ...LAYERS.filter((layer) => layer !== 'features').map((layer) => `src/${layer}`),
    ...FEATURES.map((feature) => `src/features/${feature}`),
  ];
  return directories.map((directory) => ({
    target: directories.filter((otherDirectory) => otherDirectory !== directory),
    from: directory,
    except: ['./index.ts', ...(PURE_ENTRY_POINTS[directory] ?? [])],
    message: `Import ${directory} through its index.ts.`,
  }));
}

const IMPORT_ZONES = [
  ...createLayerZones('src', LAYERS),
  ...createLayerZones('src/domain', DOMAIN_LAYERS),
  ...createEntryPointZones(),
  {
    target: ['src/App.tsx', 'src/app', 'src/features'],
    from: 'src/device',
    message: 'Only index.tsx imports src/device. Call useServices instead.',
  },
  {
    target: ['index.tsx', 'src'],
    from: ['benchmarks', 'dev', 'e2e', 'scripts', 'tests'],
    message: 'The phone bundle must not contain preview or test code.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';

const PROPERTIES_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Iterator' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const RESTRICTED_SYNTAX = [
  {
    // Matches `map.values().filter(...)`, but not `Object.values(record).filter(...)`.
    selector:
      'MemberExpression[property.name!="next"] > CallExpression.object' +
      ':matches([callee.property.name=/^(entries|keys|values)$/][arguments.length=0], [callee.property.name="matchAll"])',
    message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
  },
  {
    selector:
      ':matches(BinaryExpression, SwitchCase) > Literal[value="web"], ' +
      'CallExpression[callee.object.name="Platform"] Property[key.name="web"]',
    message: 'src/ has no browser branches. Inject a stand-in from dev/ instead.',
  },
];

module.exports = defineConfig(
  globalIgnores(['android', 'ios', 'artifacts', 'test-results', '**/dist', '**/.expo']),
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  {
    // These rules parse every imported package and repeat checks that tsc performs.
    rules: {
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'document',
        'window',
      ],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_FROM_HERMES],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    },
  },
  {
    files: ['src/domain/**', 'src/chart/scene/**', 'src/ui/tokens.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|@?expo|@xstate/react|lucide-react-native)',
              message: 'This module must load in Node, without React or Expo.',
            },
          ],
        },
      ],
    },
  },
);
