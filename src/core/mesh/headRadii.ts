import { HEAD_PART, type HeadAsset } from './headAsset';
import { COLUMN_COUNT, createRadiusMap, filterMap, type RadiusMap } from './radiusMap';

/** Vertices with at least this `earWeights` value stand off the skull. */
const MIN_EAR_WEIGHT = 32;

/** Returns the triangles of `part` for which `isEar` tells whether they touch an ear. */
function selectTriangles(
  { indices, parts, earWeights }: HeadAsset,
  part: number,
  isEar: boolean,
): number[] {
  const selected: number[] = [];
  for (let start = 0; start < indices.length; start += 3) {
    const a = indices[start];
    if (parts[a] !== part) continue;
    const b = indices[start + 1];
    const c = indices[start + 2];
    if (isEar === (earWeights[a] | earWeights[b] | earWeights[c]) >= MIN_EAR_WEIGHT)
      selected.push(a, b, c);
  }
  return selected;
}

/** Returns the radii of the skin without the ears. The holes that they and the eyes leave are closed. */
export function createSkullMap(asset: HeadAsset, positions: Float32Array): RadiusMap {
  const map = createRadiusMap({
    positions,
    indices: selectTriangles(asset, HEAD_PART.skin, false),
  });
  for (let node = COLUMN_COUNT; node < map.length; node++) {
    if (map[node] > 0) continue;
    let lowerNode = node;
    while (map[lowerNode] === 0) lowerNode += COLUMN_COUNT;
    const upperRadius = map[node - COLUMN_COUNT];
    const stepCount = 1 + (lowerNode - node) / COLUMN_COUNT;
    map[node] = upperRadius + ((map[lowerNode] ?? upperRadius) - upperRadius) / stepCount;
  }
  return map;
}

/** Returns a smooth surface that contains `skullMap`, the ears and the torso. */
export function createBodyMap(
  asset: HeadAsset,
  positions: Float32Array,
  skullMap: RadiusMap,
): RadiusMap {
  const indices = selectTriangles(asset, HEAD_PART.skin, true).concat(
    selectTriangles(asset, HEAD_PART.torso, false),
  );
  const dilatedMap = filterMap(createRadiusMap({ positions, indices }, skullMap), Math.max);
  return filterMap(dilatedMap);
}
