import { closeSync, openSync, readFileSync, readSync } from 'node:fs';
import { resolveDataPath, resolvePackagePath } from './package';

const COMPONENT_COUNT = 19158 * 3;
const QUANTIZATION_STEP = 0.001;
const EXPRESSION_SETS = ['african', 'asian', 'caucasian'];

function findTargetRow(targetName: string): number {
  const { targets }: { targets: Record<string, unknown> } = JSON.parse(
    readFileSync(resolvePackagePath('src/json/targets/target-list.json'), 'utf8'),
  );
  const rowIndex = Object.keys(targets).sort().indexOf(`data/targets/${targetName}.target`);
  if (rowIndex < 0) throw new RangeError(`Unknown targetName=${targetName}`);
  return rowIndex;
}

/** Returns one XYZ delta per base vertex for `targetName`, such as `macrodetails/asian-male-young`. */
function readTarget(targetName: string): Float32Array {
  const row = new Int16Array(COMPONENT_COUNT);
  const byteOffset = findTargetRow(targetName) * row.byteLength;
  const descriptor = openSync(resolveDataPath('targets/targets.bin'), 'r');
  readSync(descriptor, row, 0, row.byteLength, byteOffset);
  closeSync(descriptor);
  return Float32Array.from(row, (value) => value * QUANTIZATION_STEP);
}

/** Returns the weighted sum of the targets named by the keys of `weights`. */
export function blendTargets(weights: Record<string, number>): Float32Array {
  const deltas = new Float32Array(COMPONENT_COUNT);
  for (const [targetName, weight] of Object.entries(weights)) {
    readTarget(targetName).forEach((value, index) => (deltas[index] += weight * value));
  }
  return deltas;
}

/** Returns the weighted sum of expression units, such as `mouth-open`, averaged over all sets. */
export function blendExpressionUnits(weights: Record<string, number>): Float32Array {
  return blendTargets(
    Object.fromEntries(
      Object.entries(weights).flatMap(([unitName, weight]) =>
        EXPRESSION_SETS.map((setName) => [
          `expression/units/${setName}/${unitName}`,
          weight / EXPRESSION_SETS.length,
        ]),
      ),
    ),
  );
}
