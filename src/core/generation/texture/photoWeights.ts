import { applyRamp, lerp } from '../../math';
import { blurField } from '../../raster/blur';
import { createField } from '../../raster/field';
import { getMirrorCell, SKIN_GRID_SIZE, type SkinGrid } from './skinGrid';
import type { SkinSamples } from './skinSamples';
import { SKIN } from './skinParameters';

/** Fields of the skin grid. The fill has the weight that these two leave. */
export interface PhotoWeights {
  /** The share of the photo's pixels at the cell's own position. */
  own: Float32Array;
  /** The share of those at the mirrored position, which the camera sees better. */
  mirror: Float32Array;
}

export function computePhotoWeights(
  grid: SkinGrid,
  { clearWeights, beardWeights, jawMargins }: SkinSamples,
): PhotoWeights {
  const { relief, feature, eye, ear, earSurround } = grid;
  const { skinRamp, beardRamp, mirrorRamp, obliqueRamp, blurRadius } = SKIN.facing;
  const facing = createField(SKIN_GRID_SIZE, (cell) => grid.facing[cell] * grid.visibility[cell]);
  const qualities = createField(SKIN_GRID_SIZE, (cell) => {
    const cosine = facing[cell];
    const facingWeight = lerp(
      applyRamp(skinRamp, cosine),
      applyRamp(beardRamp, cosine),
      beardWeights[cell],
    );
    return (
      Math.max(relief[cell], feature[cell], facingWeight) *
      clearWeights[cell] *
      (1 - jawMargins[cell]) *
      lerp(1 - earSurround[cell], SKIN.ears.photoWeight, ear[cell] ** 2)
    );
  });
  const meanFacing = blurField(facing, blurRadius, 2);
  const own = createField(SKIN_GRID_SIZE, (cell) => {
    const mirrorCell = getMirrorCell(cell);
    const advantage =
      applyRamp(mirrorRamp, meanFacing[mirrorCell] - meanFacing[cell]) *
      applyRamp(obliqueRamp, meanFacing[cell]);
    const weight = qualities[cell] * (1 - advantage * qualities[mirrorCell]);
    // An eye cannot be filled in, so it keeps whatever covers it unless the other one is bare.
    return Math.max(weight, eye[cell] * (1 - qualities[mirrorCell]));
  });
  const mirror = createField(SKIN_GRID_SIZE, (cell) =>
    Math.max(0, own[getMirrorCell(cell)] - own[cell]),
  );
  return { own, mirror };
}
