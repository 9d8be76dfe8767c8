import type { FaceFit } from '../../types/layout';
import type { Crop } from '../../types/photo';

/** Increment when generation or the head asset changes, so that stored models are regenerated. */
const GENERATOR_VERSION = 6;

/** Steps per image width: a quarter of a pixel of the 1024 px photo. */
const QUANTIZATION_STEP_COUNT = 4096;

const FNV_PRIME = 0x01000193;
const FNV_OFFSET_BASIS = 0x811c9dc5;

/** Returns the 32-bit FNV-1a hash of `values` in decimal notation, as 8 hexadecimal digits. */
function hashIntegers(values: number[]): string {
  const text = values.join();
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(16).padStart(8, '0');
}

/** Quantises to a quarter of a pixel and of a degree. */
function hashCrop({ centerX, centerY, size, rotation, isMirrored }: Crop): string {
  return hashIntegers(
    [centerX, centerY, size, rotation, Number(isMirrored)].map((value) => Math.round(4 * value)),
  );
}

/** Identifies the model that the current generator makes from a fit and a crop. */
export function computePointsHash({
  featureGroups,
  hasOpenMouth,
  sourcePicture,
}: FaceFit & { sourcePicture?: { crop: Crop } | null }): string {
  const points = featureGroups.flatMap((group) => group.points);
  const hashAxis = (axis: 'x' | 'y'): string =>
    hashIntegers(points.map((point) => Math.round(point[axis] * QUANTIZATION_STEP_COUNT)));
  const cropHash = sourcePicture ? `-${hashCrop(sourcePicture.crop)}` : '';
  return `v${GENERATOR_VERSION}-${Number(hasOpenMouth)}-${hashAxis('x')}${hashAxis('y')}${cropHash}`;
}
