const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { HERMES_MISSING_APIS, WEBVIEW_MISSING_APIS } = require('./scripts/checks/missingApis');

/** React Native defines these only in part: its `AbortSignal` has `aborted` and the abort event. */
const PARTIAL_APIS = ['window', 'AbortSignal.prototype.throwIfAborted', 'signal.reason'];
const HERMES = { name: 'Hermes', missingApis: [...HERMES_MISSING_APIS, ...PARTIAL_APIS] };
const WEBVIEW = { name: 'The oldest supported WebView', missingApis: WEBVIEW_MISSING_APIS };
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/]' +
  '[property.name=/^(map|filter|flatMap|forEach|find|some|every|reduce|take|drop|toArray)$/]';

/** Returns the rules that reject each API that one of `engines` lacks. */
function createEngineRules(...engines) {
  const globalMessages = new Map([['Buffer', 'Only Node has this API.']]);
  const properties = [];
  for (const { name, missingApis } of engines) {
    const message = `${name} lacks this API.`;
    for (const [object, member, method] of missingApis.map((path) => path.split('.'))) {
      if (method) properties.push({ property: method, message });
      else if (member) properties.push({ object, property: member, message });
      else globalMessages.set(object, message);
    }
  }
  return {
    'no-restricted-globals': [
      'error',
      ...[...globalMessages].map(([name, message]) => ({ name, message })),
    ],
    'no-restricted-properties': ['error', ...properties],
    'no-restricted-syntax': [
      'error',
      { selector: ITERATOR_HELPER_SELECTOR, message: 'Phones lack iterator helpers.' },
    ],
  };
}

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
  { files: ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'], rules: createEngineRules(HERMES) },
  {
    files: ['src/{constants,core,data,rendering}/**/*.ts'],
    rules: createEngineRules(HERMES, WEBVIEW),
  },
  { files: ['src/worker/**/*.ts'], rules: createEngineRules(WEBVIEW) },
]);
