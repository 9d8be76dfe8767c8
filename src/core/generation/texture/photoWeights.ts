import { applyRamp, lerp } from '../../math';
import { blurField } from '../../raster/blur';
import { createField } from '../../raster/field';
import type { FittedPortrait } from '../fittedPortrait';
import { getMirrorCell, SKIN_GRID_SIZE, type SkinGrid } from './skinGrid';
import { createSkinMask } from './skinMask';
import { SKIN } from './skinParameters';

/** Fields of the skin grid. The fill has the weight that these two leave. */
export interface PhotoWeights {
  /** The share of the photo's pixels at the cell's own position. */
  own: Float32Array;
  /** The share of those at the mirrored position, which the camera sees better. */
  mirror: Float32Array;
}

export function computePhotoWeights(portrait: FittedPortrait, grid: SkinGrid): PhotoWeights {
  const { coverage, photoX, photoY, facing, relief, eye, eyelid, earSurround, beardZone } = grid;
  const { skinRamp, beardRamp, mirrorRamp, blurRadius } = SKIN.facing;
  const { beardWeight } = portrait.head;
  const sampleSkinMask = createSkinMask(portrait);
  const skinProximity = blurField(
    createField(SKIN_GRID_SIZE, (cell) =>
      coverage[cell] > 0 ? sampleSkinMask(photoX[cell], photoY[cell]) : 1,
    ),
    SKIN.mask.featherRadius,
  );
  const smoothFacing = blurField(facing, 1);
  const qualities = createField(SKIN_GRID_SIZE, (cell) => {
    const cosine = Math.min(facing[cell], smoothFacing[cell]);
    const facingWeight = lerp(
      applyRamp(skinRamp, cosine),
      applyRamp(beardRamp, cosine),
      beardZone[cell] * beardWeight,
    );
    return (
      Math.max(relief[cell], facingWeight) *
      applyRamp(SKIN.mask.featherRamp, skinProximity[cell]) *
      (1 - earSurround[cell])
    );
  });
  const meanFacing = blurField(facing, blurRadius, 2);
  const own = createField(SKIN_GRID_SIZE, (cell) => {
    const mirrorCell = getMirrorCell(cell);
    const advantage = applyRamp(mirrorRamp, meanFacing[mirrorCell] - meanFacing[cell]);
    const weight = qualities[cell] * (1 - advantage * qualities[mirrorCell]);
    // An eye cannot be filled in, so it keeps whatever covers it unless the other one is bare.
    return Math.max(weight, eye[cell] * (1 - qualities[mirrorCell])) * (1 - eyelid[cell]);
  });
  const mirror = createField(SKIN_GRID_SIZE, (cell) =>
    Math.max(0, own[getMirrorCell(cell)] - own[cell]),
  );
  return { own, mirror };
}
