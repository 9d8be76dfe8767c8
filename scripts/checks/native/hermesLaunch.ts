import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';
import { transformSync } from '@babel/core';

const BINARY_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const ENTRY_MODULE_ID = 0;

interface BundleModule {
  factorySource: string;
  dependencyIds: number[];
}

/** Returns Metro's prelude with its `require` runtime, and the unevaluated modules by id. */
function splitBundle(bundle: string): { runtime: string; modules: Map<number, BundleModule> } {
  const modules = new Map<number, BundleModule>();
  runInNewContext(bundle.slice(bundle.indexOf('\n__d(')), {
    __d: (factory: () => void, id: number, dependencyIds: number[]) =>
      modules.set(id, { factorySource: String(factory), dependencyIds }),
    __r: () => undefined,
  });
  return { runtime: bundle.split('\n', 2).join('\n'), modules };
}

/** Compiles a bundle with React Native's Hermes compiler and returns its error output. */
export function compileBytecode(bundlePath: string): string {
  const compilerPath = `node_modules/hermes-compiler/hermesc/${BINARY_DIRECTORY}/hermesc`;
  const compilerArguments = ['-w', '-O0', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath];
  return spawnSync(compilerPath, compilerArguments, { encoding: 'utf8' }).stderr;
}

/**
 * Evaluates the bundle's copy of three.js on a Hermes VM and returns the VM's output, which is the
 * length of the vector (2, 3, 6) on success. `withFirstImport` first evaluates the entry module's
 * first import, as a launch does.
 */
export function evaluateThree(bundlePath: string, withFirstImport: boolean): string {
  const { runtime, modules } = splitBundle(readFileSync(bundlePath, 'utf8'));
  const getModule = (id: number): BundleModule => modules.get(id) as BundleModule;
  const [firstImportId] = getModule(ENTRY_MODULE_ID).dependencyIds;
  const threeId = [...modules.keys()].find((id) =>
    getModule(id).factorySource.includes('THREE_CJS_DEPRECATED'),
  );
  if (threeId === undefined) throw new Error(`bundlePath=${bundlePath} does not contain three.cjs`);

  // A Set's iterator also visits the ids added during the loop.
  const requiredIds = new Set([firstImportId, threeId]);
  for (const id of requiredIds)
    getModule(id).dependencyIds.forEach((next) => requiredIds.add(next));
  const program = [
    runtime,
    ...[...requiredIds].map(
      (id) => `__d(${getModule(id).factorySource},${id},[${getModule(id).dependencyIds}]);`,
    ),
    withFirstImport ? `__r(${firstImportId});` : '',
    `print(new (__r(${threeId}).Vector3)(2, 3, 6).length());`,
  ].join('\n');

  // The only Hermes VM on npm predates class syntax, so the program is lowered to its level.
  const lowered = transformSync(program, {
    configFile: false,
    compact: true,
    sourceType: 'script',
    filename: 'three.js',
    presets: [
      [
        'babel-preset-expo',
        {
          unstable_transformProfile: 'default',
          enableBabelRuntime: false,
          reanimated: false,
          worklets: false,
        },
      ],
    ],
  });
  const programPath = `${bundlePath}.three.js`;
  writeFileSync(programPath, lowered?.code ?? '');
  const { stdout, stderr } = spawnSync(
    `node_modules/hermes-engine-cli/${BINARY_DIRECTORY}/hermes`,
    ['-w', programPath],
    { encoding: 'utf8' },
  );
  return (stdout + stderr).trim();
}
