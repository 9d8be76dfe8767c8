import { applyRamp } from '../../math';
import { blurField } from '../../raster/blur';
import { createField, extendFields } from '../../raster/field';
import { computeLuma, measurePatch, NOISE_LUMA, sampleImage } from '../../raster/image';
import type { FittedPortrait } from '../fittedPortrait';
import { getMirrorCell, SKIN_GRID_SIZE, type SkinGrid } from './skinGrid';
import { createSkinMask, type SkinMask } from './skinMask';
import { SKIN } from './skinParameters';

/** What the photo shows of the skin, as fields of the skin grid. */
export interface SkinSamples {
  /** Red, green and blue, divided by the grid's `shade`. */
  colors: Float32Array[];
  contrasts: Float32Array;
  /** 1 where the sample is facial hair, or a covering that is continued in the same way. */
  beardWeights: Float32Array;
  /** 1 where nothing lies before the skin. */
  clearWeights: Float32Array;
  /** 1 where the sample is plain skin or beard, and no feature. */
  plainWeights: Float32Array;
  /** 1 where hair or headwear shades the skin. */
  shadowWeights: Float32Array;
  /** 1 where the sample is skin that the hair darkens or covers. */
  hairlineWeights: Float32Array;
  /** 1 where the light holds for this view alone: sheen, rim light, shadows and the background's bleed. */
  edgeWeights: Float32Array;
  /** 1 on the sides of the neck next to the jaw, where the photo can show the jaw's own edge. */
  jawMargins: Float32Array;
}

function findJawMargins({ visibility, neck }: SkinGrid): Float32Array {
  const { radius, shareRamp, sideRamp } = SKIN.facing.jawMargin;
  const visibleShares = blurField(visibility, radius, 2);
  return createField(
    SKIN_GRID_SIZE,
    (cell, column) =>
      neck[cell] *
      applyRamp(shareRamp, visibleShares[cell]) *
      applyRamp(sideRamp, Math.abs((2 * column + 1) / SKIN_GRID_SIZE - 1)),
  );
}

/** Narrows `mask` by the occluders' edges. `lumaRatios` are relative to the skin nearby. */
function computeClearWeights(
  grid: SkinGrid,
  mask: SkinMask,
  lumaRatios: Float32Array,
  beardWeights: Float32Array,
): Float32Array {
  const { feature, ear } = grid;
  const { skin, occluder, shadow, nearAccessory } = mask;
  const darknesses = createField(SKIN_GRID_SIZE, (cell) =>
    feature[cell] < 1 ? applyRamp(SKIN.mask.darknessRamp, lumaRatios[cell]) : 0,
  );
  const meanDarknesses = blurField(darknesses, SKIN.fill.blurRadius);
  const darkProximity = blurField(
    createField(SKIN_GRID_SIZE, (cell) => {
      // Darkness on both sides of the chin is facial hair or shadow.
      const asymmetry = applyRamp(
        SKIN.mask.mirrorDarknessRamp,
        meanDarknesses[getMirrorCell(cell)],
      );
      return (
        darknesses[cell] *
        Math.max(nearAccessory[cell] * asymmetry, shadow[cell] * grid.forehead[cell])
      );
    }),
    1,
  );
  const rawClearWeights = createField(SKIN_GRID_SIZE, (cell) => {
    const occlusion = Math.min(
      1,
      Math.max(SKIN.mask.darkDilation * darkProximity[cell], occluder[cell]),
    );
    return (
      skin[cell] *
      (1 - occlusion * (1 - Math.max(2 * feature[cell] - 1, beardWeights[cell], ear[cell])))
    );
  });
  const clearProximity = blurField(rawClearWeights, 1);
  return createField(SKIN_GRID_SIZE, (cell) =>
    Math.min(
      rawClearWeights[cell],
      Math.max(ear[cell], applyRamp(SKIN.mask.featherRamp, clearProximity[cell])),
    ),
  );
}

/** Returns the local mean of `hairWeights`. In a frontal photo, darkness whose mirror image is bare skin is a shadow. */
function smoothBeardWeights(
  hairWeights: Float32Array,
  sampleWeights: Float32Array,
  symmetry: number,
): Float32Array {
  const { blurRadius, bareMirrorRamp } = SKIN.fill;
  const [means] = extendFields([hairWeights], sampleWeights, blurRadius);
  return createField(
    SKIN_GRID_SIZE,
    (cell) =>
      means[cell] *
      Math.max(
        symmetry,
        applyRamp(bareMirrorRamp, means[getMirrorCell(cell)] / (means[cell] + Number.EPSILON)),
      ),
  );
}

export function sampleSkin(portrait: FittedPortrait, grid: SkinGrid): SkinSamples {
  const { photo, head } = portrait;
  const { coverage, photoX, photoY, facing, feature, relief, shade, beardZone, ear, earSurround } =
    grid;
  const { beardDarknessRamp, beardContrastRamp, smoothingRadius } = SKIN.fill;
  const mask = createSkinMask(portrait, grid);
  const { skin, covering, edge, shadow, hairline, nearAccessory } = mask;
  const [lumas, contrasts, hairWeights, ...colors] = Array.from(
    { length: 6 },
    () => new Float32Array(skin.length),
  );
  const cheekLuma = computeLuma(...portrait.colors.skin) + 1;
  const color = new Float64Array(3);
  const getPlainWeight = (cell: number): number =>
    coverage[cell] *
    grid.visibility[cell] *
    applyRamp(SKIN.facing.visibleRamp, facing[cell]) *
    (1 - Math.max(feature[cell], earSurround[cell], ear[cell]));
  const unshadedWeights = createField(SKIN_GRID_SIZE, (cell) => {
    if (facing[cell] <= 0) return 0;
    sampleImage(photo, photoX[cell], photoY[cell], color);
    const { luma, contrast } = measurePatch(photo, photoX[cell], photoY[cell]);
    for (let channel = 0; channel < 3; channel++)
      colors[channel][cell] = color[channel] / shade[cell];
    lumas[cell] = luma + NOISE_LUMA;
    contrasts[cell] = contrast;
    hairWeights[cell] =
      covering[cell] +
      (1 - covering[cell]) *
        head.beardWeight *
        beardZone[cell] *
        Math.max(
          applyRamp(beardDarknessRamp, luma / cheekLuma),
          applyRamp(beardContrastRamp, contrast),
        );
    return getPlainWeight(cell) * skin[cell] * Math.max(0, 1 - 2 * shadow[cell]);
  });
  const beardWeights = smoothBeardWeights(hairWeights, unshadedWeights, portrait.shape.symmetry);
  const [expectedLumas] = extendFields([lumas], unshadedWeights, smoothingRadius);
  const lumaRatios = createField(SKIN_GRID_SIZE, (cell) =>
    lumas[cell] > 0 ? lumas[cell] / expectedLumas[cell] : 1,
  );
  const clearWeights = computeClearWeights(grid, mask, lumaRatios, beardWeights);
  const meanFacing = blurField(facing, 1, 2);
  const shadowWeights = createField(
    SKIN_GRID_SIZE,
    (cell) => shadow[cell] * (1 - Math.max(relief[cell], ear[cell])),
  );
  const jawMargins = findJawMargins(grid);
  return {
    jawMargins,
    colors,
    contrasts,
    beardWeights,
    clearWeights,
    plainWeights: createField(SKIN_GRID_SIZE, (cell) => getPlainWeight(cell) * clearWeights[cell]),
    shadowWeights,
    hairlineWeights: createField(
      SKIN_GRID_SIZE,
      (cell) =>
        getPlainWeight(cell) *
        hairline[cell] *
        (1 - nearAccessory[cell]) *
        Number(lumaRatios[cell] < 1),
    ),
    edgeWeights: createField(SKIN_GRID_SIZE, (cell) => {
      const rimWeight = Math.max(
        applyRamp(
          SKIN.facing.rimRamp,
          meanFacing[cell] - SKIN.facing.neckRimOffset * grid.neck[cell],
        ),
        edge[cell] * beardWeights[cell],
      );
      return Math.max(
        shadowWeights[cell],
        jawMargins[cell],
        rimWeight * (1 - Math.max(relief[cell], ear[cell])),
      );
    }),
  };
}
