import { gzipSync } from 'node:zlib';
import { buildSync } from 'esbuild';
import { readPackageFile, type BinaryDeclarations } from '../packageFiles';
import { ROOT_DIRECTORY } from '../paths';
import { readDictionary } from './pronouncingDictionary';

/** Every build compresses the files again, so speed matters more than the last tenth of size. */
const GZIP_OPTIONS = { level: 1 };

/** The rules and their exceptions are as large as the rest of the page, so they load on demand. */
function bundleSpellingRules(): Uint8Array {
  return buildSync({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: ['phonemize/en-g2p'],
    globalName: 'SpellingRules',
    bundle: true,
    minify: true,
    write: false,
    charset: 'utf8',
  }).outputFiles[0].contents;
}

export const speechBinaries: BinaryDeclarations = {
  onnx_runtime: () =>
    gzipSync(readPackageFile('onnxruntime-web/dist/ort-wasm-simd-threaded.wasm'), GZIP_OPTIONS),
  pronouncing_dictionary: () => gzipSync(readDictionary(), GZIP_OPTIONS),
  spelling_rules: bundleSpellingRules,
};
