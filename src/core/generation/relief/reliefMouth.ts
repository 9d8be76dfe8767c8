import type { Rgb } from '../../../types/model';
import { applyRamp, clamp, lerp } from '../../math';
import type { ReliefMouth, ReliefOpening } from '../../mesh/reliefModel';
import { computeLuma, computeTrimmedMean } from '../../raster/image';
import { smoothProfile } from '../../raster/profile';
import { findTeeth } from '../features/findTeeth';
import { rateSmile } from '../features/fitSmile';
import { createEyeOpening, EYE_GROUP_IDS, measureEye } from '../features/measureEye';
import {
  createOpening,
  createViewSampler,
  getLowerY,
  getUpperY,
  sampleOpening,
  type Opening,
  type ViewSampler,
} from '../features/opening';
import { createMouthOpening, measureLipColor } from '../features/photoMouth';
import { CONTROL, getGroupControls } from '../shape/controls';
import type { FaceShape } from '../shape/faceShape';
import type { ReliefSubject } from './reliefSubject';
import { listEdgeColumns } from './sheetGrid';

const MOUTH_COLORS = {
  /** The luma of generic teeth relative to the brighter of the sclera and the face's highlights, and its range. */
  teethGain: 1.3,
  teethLumaRange: [40, 230],
  /** The share of the face's tint that the teeth take. */
  teethTint: 0.3,
  /** A character's tongue in full light. */
  tongue: [226, 106, 120],
  /** The face's luma over which a character's tongue brightens from `minExposure`. */
  exposureRamp: [0, 170],
  minExposure: 0.7,
} as const;

/** `listBitingEdge` returns the height of the upper teeth's edge at each X. */
export function describeOpening(
  opening: Opening,
  listBitingEdge: (columns: number[]) => number[] = (columns) => columns.map(() => 0),
): ReliefOpening {
  const columns = listEdgeColumns(opening);
  const bitingEdge = listBitingEdge(columns);
  return {
    centerX: (opening.minX + opening.maxX) / 2,
    halfWidth: (opening.maxX - opening.minX) / 2,
    edges: columns.flatMap((x, column) => [
      getLowerY(opening, x),
      getUpperY(opening, x),
      bitingEdge[column],
    ]),
  };
}

function measureHighlightColor(sampleView: ViewSampler, { viewPoints }: FaceShape): Rgb {
  const samples = sampleOpening(
    sampleView,
    createOpening(getGroupControls(viewPoints, 'contour')),
    [0.25, 0.8],
  );
  return computeTrimmedMean(
    samples
      .slice(8, -8)
      .flat()
      .map(({ color }) => color),
    0.75,
    0.97,
  );
}

/** Returns the photographed mouth, and the region between its lips. */
export function createReliefMouth({ parsed, shape, isCharacter }: ReliefSubject): {
  mouth: ReliefMouth;
  opening: Opening;
} {
  const sampleView = createViewSampler(parsed.photo, shape.camera);
  const lipColor = measureLipColor(sampleView, shape);
  const midlineX = shape.viewPoints[CONTROL.lipLine].x;
  const outlined = createMouthOpening(shape);
  const teeth =
    shape.mouthGap > 0 && !isCharacter ? findTeeth(sampleView, outlined, midlineX, lipColor) : null;
  const opening = teeth?.opening ?? outlined;
  const listBitingEdge = (columns: number[]): number[] => {
    const insets = smoothProfile(
      columns.map((x) => teeth?.measureEdgeInset(x) ?? 0),
      1,
    );
    return columns.map((x, column) =>
      clamp(
        teeth ? teeth.getEdgeY(x) + insets[column] : 0,
        getLowerY(opening, x),
        getUpperY(opening, x),
      ),
    );
  };

  const faceColor = measureHighlightColor(sampleView, shape);
  const faceLuma = computeLuma(...faceColor) + 1;
  const scleraLumas = EYE_GROUP_IDS.map((groupId) =>
    computeLuma(...measureEye(sampleView, createEyeOpening(shape.viewPoints, groupId)).scleraColor),
  );
  const { teethGain, teethLumaRange, teethTint, tongue, exposureRamp, minExposure } = MOUTH_COLORS;
  const teethLuma = clamp(teethGain * Math.max(faceLuma, ...scleraLumas), ...teethLumaRange);
  const exposure = lerp(minExposure, 1, applyRamp(exposureRamp, faceLuma));
  const mouth: ReliefMouth = {
    ...describeOpening(opening, listBitingEdge),
    midlineX,
    hasOwnTeeth: teeth !== null,
    teethColor: faceColor.map((value) => teethLuma * lerp(1, value / faceLuma, teethTint)) as Rgb,
    tongueColor: isCharacter ? (tongue.map((value) => value * exposure) as Rgb) : lipColor,
    smileWeight: isCharacter
      ? Number(shape.mouthGap > 0)
      : rateSmile(getGroupControls(shape.targets, 'mouth')),
  };
  return { mouth, opening };
}
