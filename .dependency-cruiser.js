const BASE = ['types', 'constants', 'data'];
const LOGIC = ['core', ...BASE];
const STATE = ['stores', 'services', ...LOGIC];
const HOOKS = ['hooks', 'contexts', 'rendering', ...STATE];

/** The other directories of src/ that each directory may import. */
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'contexts', ...BASE],
  screens: ['components', 'hooks', 'contexts', ...STATE],
  components: HOOKS,
  hooks: HOOKS,
  contexts: ['stores', ...BASE],
  stores: STATE,
  services: LOGIC,
  worker: ['rendering', ...LOGIC],
  rendering: LOGIC,
  core: BASE,
  data: BASE,
  types: BASE,
  constants: BASE,
};

function forbidImports(name, from, to) {
  return { name, severity: 'error', from, to };
}

module.exports = {
  forbidden: [
    ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) =>
      forbidImports(
        `${directory}-layer`,
        { path: `^src/${directory}/` },
        { path: '^src/', pathNot: `^src/(${[directory, ...allowed].join('|')})/` },
      ),
    ),
    forbidImports(
      'no-tooling-in-app',
      { path: '^(src/|App\\.tsx|index\\.ts)' },
      { path: '^(dev|test|scripts)/' },
    ),
    forbidImports(
      'device-services-from-entry-only',
      { path: '^(src/|App\\.tsx)', pathNot: '^src/services/device/' },
      { path: '^src/services/device/' },
    ),
    forbidImports(
      'no-react-in-shared-code',
      { path: '^src/(core|rendering|worker)/' },
      { path: '^node_modules/@?(react|expo)' },
    ),
    forbidImports('no-cycle', {}, { circular: true }),
  ],
  // Type-only imports obey the layers too.
  options: { doNotFollow: { path: 'node_modules' }, tsPreCompilationDeps: true },
};
