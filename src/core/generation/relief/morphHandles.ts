import type { FeatureGroupId, Point } from '../../../types/layout';
import { computeCentroid, measureDistance } from '../../layout/geometry';
import { clamp, lerp } from '../../math';
import { getSection, HEAD_PART, type HeadAsset } from '../../mesh/headAsset';
import { ASSET_TARGET_NAMES, getTargetEntries } from '../../mesh/morphEntries';
import { computeCameraRotation } from '../camera/photoCamera';
import { getLowerY, getSideRatio, getUpperY, type Opening } from '../features/opening';
import { getControlIndex, getGroupControls, readAnchors } from '../shape/controls';
import type { ReliefSubject } from './reliefSubject';

/** XY in view space per target. */
type Deltas = number[];

/** A point of the picture that moves as a point of the generic head does. */
export interface MorphHandle extends Point {
  deltas: Deltas;
  /** The side of the lips' line that it moves; both if omitted. */
  side?: 'upper' | 'lower';
}

/** A side ratio runs from -1 at one corner of the mouth to 1 at the other. */
const HANDLES = {
  lipSideRatios: [-0.94, -0.75, -0.42, 0, 0.42, 0.75, 0.94],
  /** The side ratio of the generic lips' inner points. */
  innerSideRatio: 0.385,
  /** 0.5 would part the lips in an ellipse, and 1 in a lens. */
  gapExponent: 0.68,
  /** The shares of a photographed gap by which closing the mouth moves each part. */
  closure: { upperLip: -0.4, lowerLip: 0.6, chin: 0.3 },
  /** Without the lip's volume, a raised lip needs more travel to uncover the teeth. */
  upperLipGain: 1.4,
  /** The share of the brows' and cheeks' motion that a face with spectacles takes. */
  spectaclesGain: 0.3,
  /** The share by which a lip thickens or thins as the generic one does. */
  lipThicknessGain: 0.5,
  /** A character's jaw is a rigid patch under the mouth, this deep in view space units. */
  characterJawDepth: 0.2,
  characterJawShare: 0.8,
  /** The share of the generic drop that the corners of a character's mouth take from its jaw. */
  characterCornerShare: 0.3,
};

/** Each cheek handle is the centroid of three layout points. */
// prettier-ignore
const CHEEK_TRIANGLES: [FeatureGroupId, number][][] = [
  [['eyeL', 5], ['nose', 1], ['contour', 4]], [['eyeR', 7], ['nose', 5], ['contour', 14]],
  [['mouth', 6], ['nose', 1], ['contour', 5]], [['mouth', 0], ['nose', 5], ['contour', 13]],
];

const JAW_OPEN_Y = 2 * ASSET_TARGET_NAMES.indexOf('jawOpen') + 1;

function sumDeltas(...terms: [weight: number, deltas: Deltas][]): Deltas {
  return terms[0][1].map((_, index) =>
    terms.reduce((sum, [weight, deltas]) => sum + weight * deltas[index], 0),
  );
}

/** Returns `deltas` with the last target, which closes the photographed mouth, rising by `y`. */
function setClosure(deltas: Deltas, y: number): Deltas {
  return [...deltas.slice(0, -2), 0, y];
}

function findNearestSkinVertex(asset: HeadAsset, { x, y }: Point): number {
  const { positions, normals, parts } = asset;
  const { vertexStart, vertexEnd } = getSection(asset, 'face');
  let [nearest, minDistance] = [vertexStart, Infinity];
  for (let vertex = vertexStart; vertex < vertexEnd; vertex++) {
    if (parts[vertex] !== HEAD_PART.skin || normals[3 * vertex + 2] < 0.2) continue;
    const distance = (positions[3 * vertex] - x) ** 2 + (positions[3 * vertex + 1] - y) ** 2;
    if (distance < minDistance) [nearest, minDistance] = [vertex, distance];
  }
  return nearest;
}

/** Returns a function that reads a generic vertex's deltas, scaled to the face and turned with it. */
function createDeltaReader({
  asset,
  shape,
  isCharacter,
  hasSpectacles,
}: ReliefSubject): (vertex: number) => Deltas {
  const measureRatio = (first: number, second: number): number => {
    const [own, generic] = [shape.targets, readAnchors(asset)].map((points) =>
      measureDistance(points[first], points[second]),
    );
    return own / generic;
  };
  const widthRatio = measureRatio(getControlIndex('mouth', 0), getControlIndex('mouth', 6));
  const mouthGain = { x: Math.min(widthRatio, 1.15), y: Math.min(Math.sqrt(widthRatio), 1.15) };
  const jawGain = isCharacter ? { ...mouthGain, y: clamp(1.3 * widthRatio, 1.4, 2) } : mouthGain;
  const browRatio = measureRatio(getControlIndex('browL', 1), getControlIndex('eyeL', 1));
  const browGain = hasSpectacles ? HANDLES.spectaclesGain : clamp(browRatio, 0.5, 1);
  const rotation = computeCameraRotation(shape.camera);
  const targets = ASSET_TARGET_NAMES.map((name) => {
    const gain = name.startsWith('jaw')
      ? jawGain
      : name.startsWith('mouth')
        ? mouthGain
        : { x: browGain, y: browGain };
    return {
      ...getTargetEntries(asset, asset.morphDeltas, name),
      // The fragment shader draws the lids.
      isLid: name.startsWith('eye'),
      gainX: gain.x,
      gainY: gain.y * (name.startsWith('mouthUpperUp') && !isCharacter ? HANDLES.upperLipGain : 1),
    };
  });
  return (vertex) =>
    targets.flatMap(({ vertices, deltas, isLid, gainX, gainY }) => {
      const offset = isLid ? -1 : 3 * vertices.indexOf(vertex);
      if (offset < 0) return [0, 0];
      const [x, y, z] = [gainX * deltas[offset], gainY * deltas[offset + 1], deltas[offset + 2]];
      return [0, 3].map((row) => rotation[row] * x + rotation[row + 1] * y + rotation[row + 2] * z);
    });
}

/** Returns a function that gives the deltas of both lips' inner edges at any side ratio. */
function createLipProfile(
  mouth: Deltas[],
  opening: Opening,
): (sideRatio: number) => Record<'upper' | 'lower', MorphHandle> {
  const { innerSideRatio, gapExponent, closure } = HANDLES;
  const getChord = (ratio: number): Deltas =>
    sumDeltas([(1 - ratio) / 2, mouth[0]], [(1 + ratio) / 2, mouth[6]]);
  const columns = [-innerSideRatio, 0, innerSideRatio].map((ratio, index) => {
    const [archScale, gapScale] = [1, gapExponent].map((power) => (1 - ratio ** 2) ** -power);
    return {
      arch: sumDeltas([archScale, mouth[10 + index]], [-archScale, getChord(ratio)]),
      gap: sumDeltas([gapScale, mouth[13 + index]], [-gapScale, mouth[10 + index]]),
    };
  });
  return (ratio) => {
    const weight = Math.min(1, Math.abs(ratio) / innerSideRatio);
    const [arch, gap] = (['arch', 'gap'] as const).map((name) =>
      sumDeltas([1 - weight, columns[1][name]], [weight, columns[ratio < 0 ? 0 : 2][name]]),
    );
    const upper = sumDeltas([1, getChord(ratio)], [1 - ratio ** 2, arch]);
    const lower = sumDeltas([1, upper], [(1 - ratio ** 2) ** gapExponent, gap]);
    const x = lerp(opening.minX, opening.maxX, (ratio + 1) / 2);
    const [upperY, lowerY] = [getUpperY(opening, x), getLowerY(opening, x)];
    const photoGap = upperY - lowerY;
    return {
      upper: {
        x,
        y: upperY,
        side: 'upper',
        deltas: setClosure(upper, closure.upperLip * photoGap),
      },
      lower: {
        x,
        y: lowerY,
        side: 'lower',
        deltas: setClosure(lower, closure.lowerLip * photoGap),
      },
    };
  };
}

/** Transfers the generic head's targets to points of the picture. `opening` is the mouth's. */
export function listMorphHandles(subject: ReliefSubject, opening: Opening): MorphHandle[] {
  const { asset, shape, isCharacter } = subject;
  const readDeltas = createDeltaReader(subject);
  const controls = shape.viewPoints.map((point, index): MorphHandle => ({
    ...point,
    deltas: setClosure(readDeltas(asset.controlIndices[index]), 0),
  }));
  const selectControls = (
    groupId: FeatureGroupId,
    side: MorphHandle['side'],
    indices: number[],
  ): MorphHandle[] =>
    indices.map((index) => ({ ...controls[getControlIndex(groupId, index)], side }));
  const mouth = getGroupControls(controls, 'mouth');
  if (isCharacter) {
    for (const index of [0, 6]) mouth[index].deltas[JAW_OPEN_Y] *= HANDLES.characterCornerShare;
  }
  const getLips = createLipProfile(
    mouth.map(({ deltas }) => deltas),
    opening,
  );
  const handles = [
    ...[-1, 1].map((ratio) => ({ ...getLips(ratio).upper, side: undefined })),
    ...HANDLES.lipSideRatios.flatMap((ratio) => Object.values(getLips(ratio))),
    ...(['eyeL', 'eyeR'] as const).flatMap((id) => selectControls(id, 'upper', [0, 2, 4, 6])),
    ...(['browL', 'browR'] as const).flatMap((id) => selectControls(id, 'upper', [0, 1, 2, 3, 4])),
    ...selectControls('nose', 'upper', [0, 1, 3, 5, 6]),
  ];

  if (isCharacter) {
    const jaw = [-0.75, 0, 0.75].map((ratio) => {
      const { lower } = getLips(ratio);
      const deltas = sumDeltas([HANDLES.characterJawShare, lower.deltas]);
      return { ...lower, y: lower.y - HANDLES.characterJawDepth, deltas };
    });
    return [...handles, ...jaw];
  }

  const anchors = readAnchors(asset);
  const genericMouth = getGroupControls(anchors, 'mouth');
  const outerLips = [1, 3, 5, 7, 8, 9].map((index): MorphHandle => {
    const side = index < 6 ? 'upper' : 'lower';
    const own = getLips(clamp(getSideRatio(opening, mouth[index].x), -1, 1))[side];
    const generic = getLips(genericMouth[index].x / genericMouth[6].x)[side];
    // A thin lip has less to compress or to roll.
    const gain =
      HANDLES.lipThicknessGain *
      clamp((mouth[index].y - own.y) / (genericMouth[index].y - genericMouth[11].y), 0, 1);
    const deltas = sumDeltas([1, own.deltas], [gain, mouth[index].deltas], [-gain, generic.deltas]);
    return {
      ...mouth[index],
      side,
      deltas: setClosure(deltas, 0.95 * own.deltas[deltas.length - 1]),
    };
  });
  const cheeks = CHEEK_TRIANGLES.map((corners): MorphHandle => {
    const [own, generic] = [shape.viewPoints, anchors].map((points) =>
      computeCentroid(corners.map((corner) => points[getControlIndex(...corner)])),
    );
    const deltas = setClosure(readDeltas(findNearestSkinVertex(asset, generic)), 0);
    return { ...own, side: 'upper', deltas };
  });
  const chin = selectControls('contour', 'lower', [8, 9, 10]).map((handle) => ({
    ...handle,
    deltas: setClosure(handle.deltas, HANDLES.closure.chin * shape.mouthGap),
  }));
  return [
    ...handles,
    ...outerLips,
    ...cheeks,
    ...chin,
    ...selectControls('contour', undefined, [0, 1, 2, 3, 4, 5, 6, 7, 11, 12, 13, 14, 15, 16, 17]),
  ];
}
