import { EXPRESSIONS } from '../../../data/expressions';
import {
  createWeightArray,
  MORPH_TARGET_NAMES,
  MORPH_TARGET_REGIONS,
  type MorphTargetName,
} from '../../../data/morphTargets';
import type { Point } from '../../../types/layout';
import { applyRamp, clamp, lerp } from '../../math';
import { blendTargets, getTargetEntries, type AssetTargetName } from '../../mesh/morphEntries';
import type { FittedPortrait } from '../fittedPortrait';
import { getControlIndex, getGroupControls, readControls } from '../shape/controls';
import type { FaceShape } from '../shape/faceShape';
import { computeMouthOpening, createSmileProfile, type GapProfile } from './closeMouth';
import type { Opening } from './opening';
import { measureGapProfile } from './photoMouth';

/** Lengths are in head space units. A lift is the height of a corner above the middle of the lips. */
const SMILE = {
  /** The mean neutral mouth. */
  neutralHalfWidth: 0.262,
  /** A smile's excess of half-width plus `liftGain` × lift, from which it counts as one and as a full one. */
  excessRamp: [0.015, 0.085],
  liftGain: 0.6,
  /** The lift of the generic head's `mouthSmile`. */
  genericLift: 0.075,
  /** The rest of a smiling photo keeps this lift, because its texture keeps the smile's folds. */
  restLift: 0.038,
  /** The share of the excess width that relaxing removes, and the most that it removes. */
  narrowingRatio: 0.3,
  maxNarrowing: 0.028,
  /** Limits of the weight of `mouthSmile` that relaxing subtracts. Below 0, it lifts low corners. */
  restWeightLimits: [-0.5, 1.3],
  /** A smile with closed lips is a fine rest as it is, and is relaxed only by this share. */
  closedRelaxRatio: 0.3,
  /** The share of the photo's raised cheeks that relaxing removes. */
  cheekRatio: 0.3,
  /** The `eyeSquint` that relaxing subtracts. It grows to 1 as the eye's height falls along the ramp. */
  squintWeight: 0.08,
  narrowEyeRamp: [0.075, 0.038],
  /** The gap between the lips in happiness, unless the photo's smile weight and gap pass these ramps. */
  defaultGap: 0.1,
  ownSmileRamp: [0.2, 0.6],
  ownGapRamp: [0.025, 0.05],
  /** The photographed opening's share of the shape; the typical one smooths the outline's noise. */
  ownProfileRatio: 0.7,
} as const;

const HAPPINESS = EXPRESSIONS.happiness.morphWeights;

const SIDES = [
  { suffix: 'Left', cornerIndex: 6, eyeGroupId: 'eyeL' },
  { suffix: 'Right', cornerIndex: 0, eyeGroupId: 'eyeR' },
] as const;

export interface FittedSmile {
  /** 0 for a neutral photo and 1 for a full smile. */
  photoSmileWeight: number;
  /** The degree to which happiness parts the lips as the photo does. */
  ownOpeningWeight: number;
}

/**
 * Subtracts the target `name`, weighted per axis by `restWeights`, from the head, and rescales the
 * target so that happiness restores the photo and adds only what the photo's smile lacks.
 */
function relaxTarget(
  { asset, head }: FittedPortrait,
  name: MorphTargetName,
  restWeights: number[],
  smileWeight: number,
  minGain = 0,
): void {
  const { vertices, deltas } = getTargetEntries(asset, head.morphDeltas, name);
  restWeights.forEach((restWeight, axis) => {
    const gain = Math.max(minGain, restWeight / (HAPPINESS[name] ?? 1) + 1 - smileWeight);
    for (let entry = 0; entry < vertices.length; entry++) {
      head.positions[3 * vertices[entry] + axis] -= restWeight * deltas[3 * entry + axis];
      deltas[3 * entry + axis] *= gain;
    }
  });
}

/** Adds `getOffset(offset)` to the target `name`; `offset` indexes XYZ per vertex. */
function addToTarget(
  { asset, head }: FittedPortrait,
  name: AssetTargetName,
  getOffset: (offset: number) => number,
): void {
  const { vertices, deltas } = getTargetEntries(asset, head.morphDeltas, name);
  for (let entry = 0; entry < vertices.length; entry++) {
    for (let axis = 0; axis < 3; axis++)
      deltas[3 * entry + axis] += getOffset(3 * vertices[entry] + axis);
  }
}

/** Lengthens the smile of a mouth whose corners rest low, or the frown of one whose corners rest high. */
function compensateRestLift({ asset, head }: FittedPortrait): void {
  const mouth = getGroupControls(readControls(head.positions, asset.controlIndices), 'mouth');
  for (const { suffix, cornerIndex } of SIDES) {
    const lift = mouth[cornerIndex].y - mouth[11].y;
    const gain = 1 + Math.min(0.7, Math.abs(lift) / SMILE.genericLift);
    const { deltas } = getTargetEntries(
      asset,
      head.morphDeltas,
      `mouth${lift < 0 ? 'Smile' : 'Frown'}${suffix}`,
    );
    for (let offset = 1; offset < deltas.length; offset += 3) deltas[offset] *= gain;
  }
}

/** Removes `relaxWeight` of a full smile from a head that was photographed with `smileWeight` of one. */
function relaxHead(portrait: FittedPortrait, smileWeight: number, relaxWeight: number): void {
  const { asset, head } = portrait;
  const controls = readControls(head.positions, asset.controlIndices);
  const mouth = getGroupControls(controls, 'mouth');
  const narrowing = clamp(
    SMILE.narrowingRatio * ((mouth[6].x - mouth[0].x) / 2 - SMILE.neutralHalfWidth),
    0,
    SMILE.maxNarrowing,
  );
  for (const { suffix, cornerIndex, eyeGroupId } of SIDES) {
    const { vertices, deltas } = getTargetEntries(asset, head.morphDeltas, `mouthSmile${suffix}`);
    const cornerEntry = vertices.indexOf(
      asset.controlIndices[getControlIndex('mouth', cornerIndex)],
    );
    const drop = mouth[cornerIndex].y - mouth[11].y - SMILE.restLift;
    const restWeights = [narrowing, drop].map(
      (travel, axis) =>
        relaxWeight *
        clamp(
          travel / (Math.abs(deltas[3 * cornerEntry + axis]) + 1e-6),
          ...SMILE.restWeightLimits,
        ),
    );
    relaxTarget(portrait, `mouthSmile${suffix}`, restWeights, smileWeight, 0.6);

    const cheekWeight = relaxWeight * SMILE.cheekRatio * (HAPPINESS[`cheekSquint${suffix}`] ?? 0);
    relaxTarget(portrait, `cheekSquint${suffix}`, [cheekWeight, cheekWeight], smileWeight);

    const eye = getGroupControls(controls, eyeGroupId);
    const narrowWeight = applyRamp(SMILE.narrowEyeRamp, eye[2].y - eye[6].y);
    const squintWeight = relaxWeight * lerp(SMILE.squintWeight, 1, narrowWeight);
    const squint = blendTargets(
      asset,
      head.morphDeltas,
      createWeightArray({ [`eyeSquint${suffix}`]: squintWeight }),
    );
    for (const action of ['Blink', 'Squeeze'] as const) {
      addToTarget(portrait, `eye${action}${suffix}`, (offset) => squint[offset]);
    }
    relaxTarget(
      portrait,
      `eyeSquint${suffix}`,
      [squintWeight, squintWeight, squintWeight],
      smileWeight,
      0.5,
    );
  }
}

function createHappinessProfile(
  shape: FaceShape,
  photoOpening: Opening,
  ownWeight: number,
): GapProfile {
  const getPhotoGap = measureGapProfile(shape, photoOpening);
  const getTypicalGap = createSmileProfile(lerp(SMILE.defaultGap, getPhotoGap(0), ownWeight));
  return (sideRatio) => {
    const photoGap = lerp(getPhotoGap(sideRatio), getPhotoGap(-sideRatio), shape.symmetry / 2);
    return lerp(getTypicalGap(sideRatio), photoGap, ownWeight * SMILE.ownProfileRatio);
  };
}

/** Returns 0 for a neutral mouth and 1 for a full smile. `mouth` is closed and in head space. */
export function rateSmile(mouth: Point[]): number {
  const lift = Math.max(0, (mouth[0].y + mouth[6].y) / 2 - mouth[11].y);
  const excess = (mouth[6].x - mouth[0].x) / 2 - SMILE.neutralHalfWidth + SMILE.liftGain * lift;
  return applyRamp(SMILE.excessRamp, excess);
}

/**
 * Relaxes `portrait.head`, which has the photo's smile with closed lips, to its rest. The smile
 * moves into the head's targets, so that happiness is the photographed shape.
 */
export function fitSmile(portrait: FittedPortrait, photoOpening: Opening): FittedSmile {
  const { asset, shape, head } = portrait;
  const mouth = getGroupControls(readControls(head.positions, asset.controlIndices), 'mouth');
  const photoSmileWeight = rateSmile(mouth);
  const gapWeight = applyRamp(SMILE.ownGapRamp, shape.mouthGap);
  const ownOpeningWeight = applyRamp(SMILE.ownSmileRamp, photoSmileWeight) * gapWeight;
  const relaxWeight = photoSmileWeight * lerp(SMILE.closedRelaxRatio, 1, gapWeight);

  const photographed = head.positions.slice();
  if (photoSmileWeight > 0) relaxHead(portrait, photoSmileWeight, relaxWeight);
  compensateRestLift(portrait);

  const blendRegion = (region: string): Float32Array =>
    blendTargets(
      asset,
      head.morphDeltas,
      createWeightArray(HAPPINESS).map((weight, index) =>
        MORPH_TARGET_REGIONS[MORPH_TARGET_NAMES[index]] === region ? weight : 0,
      ),
    );
  const [cornerOffsets, lipOffsets] = [blendRegion('mouthCorners'), blendRegion('mouth')];
  const closedSmile = head.positions.map((value, offset) =>
    // The photo gives no depth, so the corners recede as they do in the generic smile.
    lerp(
      value + cornerOffsets[offset],
      photographed[offset],
      offset % 3 === 2 ? 0 : ownOpeningWeight * Math.min(1, Math.abs(cornerOffsets[offset]) / 0.01),
    ),
  );
  const opening = computeMouthOpening(
    asset,
    closedSmile,
    createHappinessProfile(shape, photoOpening, ownOpeningWeight),
  );
  addToTarget(
    portrait,
    'openSmile',
    (offset) =>
      closedSmile[offset] +
      opening[offset] -
      head.positions[offset] -
      cornerOffsets[offset] -
      lipOffsets[offset],
  );
  return { photoSmileWeight: Math.max(photoSmileWeight, ownOpeningWeight), ownOpeningWeight };
}
