/** Writes assets/recognizer/ from the Python packages pocketsphinx and silero-vad. */
import { copyFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { encodeContainer } from '../../../src/core/mesh/arrayContainer';
import { extractAcousticModel } from './sphinxModel';

const OUTPUT_DIRECTORY = join(__dirname, '../../../assets/recognizer');

const [packagesDirectory] = process.argv.slice(2);
if (!packagesDirectory) throw new Error('Usage: npm run assets:recognizer -- <packages_directory>');

writeFileSync(
  join(OUTPUT_DIRECTORY, 'phone_model.bin'),
  encodeContainer(extractAcousticModel(join(packagesDirectory, 'pocketsphinx/model/en-us/en-us'))),
);
copyFileSync(
  join(packagesDirectory, 'silero_vad/data/silero_vad_16k_sequence.onnx'),
  join(OUTPUT_DIRECTORY, 'speech_detector.bin'),
);
