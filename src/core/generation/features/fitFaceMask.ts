import { applyRamp, clamp, lerp } from '../../math';
import { HEAD_PART, type HeadAsset } from '../../mesh/headAsset';
import { scaleMorphDeltas } from '../../mesh/morphEntries';
import { computeMean } from '../../raster/profile';
import type { FittedPortrait } from '../fittedPortrait';
import { CONTROL, getGroupControls, readAnchors, readControls } from '../shape/controls';
import { sampleMaskInView } from '../shape/silhouetteRays';

const COVERED_MOUTH = {
  /** The share of the mouth's points under a face mask or a veil. */
  minCoverage: 0.6,
  /** Over the distance from the generic lips' line, in head space units. */
  mobilityRamp: [0.1, 0.45],
  /** The mask stands this far before the chin, curves back by `wrap` times X², and keeps `relief` of the face beneath. */
  chinClearance: 0.07,
  wrap: 1.5,
  relief: 0.08,
  minZ: 0.5,
  /** Distances above the tip of the nose and below the chin over which the mask meets the skin. */
  edgeRamp: [0.22, 0],
} as const;

/** Lifts the skin of `positions` onto a sheet that is stretched from the tip of the nose to the chin. */
function stretchMask(asset: HeadAsset, positions: Float32Array): void {
  const { chinClearance, wrap, relief, minZ, edgeRamp } = COVERED_MOUTH;
  const controls = readControls(positions, asset.controlIndices);
  const [nose, chin] = [controls[CONTROL.noseTip], controls[CONTROL.chin]];
  asset.parts.forEach((part, vertex) => {
    const [x, y, z] = positions.subarray(3 * vertex);
    if (part !== HEAD_PART.skin || z < minZ) return;
    const ratio = clamp((nose.y - y) / (nose.y - chin.y), 0, 1);
    const sheetZ = lerp(nose.z, chin.z + chinClearance, ratio ** 2) - wrap * (x - nose.x) ** 2;
    const weight = (1 - relief) * applyRamp(edgeRamp, Math.max(y - nose.y, chin.y - y));
    positions[3 * vertex + 2] += weight * Math.max(0, sheetZ - z);
  });
}

/** Gives a face mask its own shape, and keeps the lips under it together in the morph targets. The chin still moves it. */
export function fitFaceMask({
  asset,
  parsed: { masks },
  camera,
  shape,
  head,
}: FittedPortrait): void {
  const coverages = getGroupControls(shape.viewPoints, 'mouth').map(
    (point) =>
      sampleMaskInView(masks.accessory, camera, point) +
      sampleMaskInView(masks.clothes, camera, point),
  );
  if (computeMean(coverages) < COVERED_MOUTH.minCoverage) return;
  stretchMask(asset, head.positions);
  const [corner] = getGroupControls(readAnchors(asset), 'mouth');
  const mobilities = Float32Array.from(asset.parts, (part, vertex) => {
    const offsetX = Math.max(0, Math.abs(asset.positions[3 * vertex]) - Math.abs(corner.x));
    const distance = Math.hypot(offsetX, asset.positions[3 * vertex + 1] - corner.y);
    return part === HEAD_PART.mouthInterior ? 0 : applyRamp(COVERED_MOUTH.mobilityRamp, distance);
  });
  scaleMorphDeltas(asset, head.morphDeltas, mobilities);
}
