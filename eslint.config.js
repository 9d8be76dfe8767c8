const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const HERMES_MESSAGE = 'Hermes lacks this API. Only src/worker runs in a browser engine.';
const MISSING_GLOBALS = [
  'WebAssembly',
  'Worker',
  'SharedArrayBuffer',
  'Iterator',
  'crypto',
  'document',
  'window',
  'localStorage',
  'indexedDB',
  'OffscreenCanvas',
  'ImageData',
  'createImageBitmap',
  'AudioContext',
  'OfflineAudioContext',
  'MessageChannel',
  'CompressionStream',
  'DecompressionStream',
];
const MISSING_PROPERTIES = [
  ...['toSorted', 'toBase64', 'fromBase64', 'isSubsetOf', 'symmetricDifference'].map(
    (property) => ({ property }),
  ),
  // React Native's AbortSignal has only `aborted` and the abort event.
  { property: 'throwIfAborted' },
  { object: 'signal', property: 'reason' },
  { object: 'AbortSignal' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'Segmenter' },
];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/]' +
  '[property.name=/^(map|filter|flatMap|forEach|find|some|every|reduce|take|drop|toArray)$/]';

module.exports = defineConfig([
  globalIgnores(['**/.expo', 'android', 'ios', 'dist', 'generated', 'test-results']),
  expoConfig,
  {
    // The type checker and dependency-cruiser cover these rules, which parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['src/worker/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
      ],
    },
  },
]);
