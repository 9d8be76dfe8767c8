import type { FaceFit, Point } from '../../../types/layout';
import { getFeatureGroup } from '../../layout/featureGroups';
import { computeBounds, computeCentroid, measureDistance } from '../../layout/geometry';
import { applyRamp } from '../../math';
import { blurField } from '../../raster/blur';
import { createField, selectConnectedCells } from '../../raster/field';
import { readImageFields } from '../../raster/imageFields';
import type { PhotoCamera } from '../camera/photoCamera';
import { EYE_GROUP_IDS } from '../features/measureEye';
import { createGuidedFilter } from '../parsing/guidedFilter';
import { MASK_SIZE, type ParsedPhoto } from '../parsing/parsedPhoto';
import {
  createFrameField,
  createViewField,
  extendMasks,
  fillContour,
  mapViewToCell,
  measureInsets,
  resizeField,
} from '../relief/frameFields';
import type { SubjectMasks } from '../relief/reliefSubject';
import { CONTROL, getGroupControls } from '../shape/controls';
import type { FaceShape } from '../shape/faceShape';
import { isFaceSegmented, traceMask } from '../shape/silhouetteRays';
import { fillHoles, SEGMENT_SIZE, segmentCharacter } from './segmentCharacter';

/** Lengths are in view space units. */
const CHARACTER = {
  /** The geometric mean of the contour's width and height. */
  headSize: 1.95,
  /** The contour is known to be the subject from this far inside it. */
  knownInset: 0.16,
  /** The body is measured this far under the chin. */
  bodyDepth: 0.2,
  /** Above this height the head extends beyond its contour, by `flare` times the squared rise. */
  flareY: -0.65,
  flare: 0.6,
  bodyColumnWidth: 0.02,
  /** In cells of the masks. */
  filterRadius: 4,
  filterEpsilon: 0.0015,
  matteRamp: [0.15, 0.85],
} as const;

/** Returns a frontal camera whose origin is between the eyes. */
export function fitCharacterCamera({ featureGroups }: FaceFit): PhotoCamera {
  const [left, right] = EYE_GROUP_IDS.map((id) =>
    computeCentroid(getFeatureGroup(featureGroups, id).points),
  );
  const { minX, minY, maxX, maxY } = computeBounds(
    getFeatureGroup(featureGroups, 'contour').points,
  );
  const eyeDistance = measureDistance(left, right);
  const scale =
    Math.max(Math.sqrt((maxX - minX) * (maxY - minY)) / eyeDistance, 1) / CHARACTER.headSize;
  return {
    yaw: 0,
    pitch: 0,
    perspective: 0,
    origin: computeCentroid([left, right]),
    axisX: { x: scale * (left.x - right.x), y: scale * (left.y - right.y) },
  };
}

function computeMatte(parsed: ParsedPhoto, shape: FaceShape, contour: Float32Array): Float32Array {
  const { camera, viewPoints } = shape;
  const { frameImage, masks } = parsed;
  const locateTap = (points: Point[]): Point =>
    mapViewToCell(camera, SEGMENT_SIZE, computeCentroid(points));
  const taps = {
    eyeR: locateTap(getGroupControls(viewPoints, 'eyeR')),
    eyeL: locateTap(getGroupControls(viewPoints, 'eyeL')),
    mouth: locateTap([viewPoints[CONTROL.lipLine]]),
  };
  // The portrait model recognises a painted person, whose hair a colour model loses in a dark background.
  const hair = isFaceSegmented(masks, shape) ? resizeField(masks.hair, SEGMENT_SIZE) : null;
  const knownMask = measureInsets(camera, resizeField(contour, SEGMENT_SIZE)).map((inset, cell) =>
    Number(inset > CHARACTER.knownInset || (hair?.[cell] ?? 0) > 0.8),
  );
  const [mask] = extendMasks(
    [resizeField(segmentCharacter(frameImage, taps, knownMask), MASK_SIZE)],
    blurField(masks.valid, 2),
  );
  const refineMask = createGuidedFilter(
    readImageFields(frameImage, MASK_SIZE),
    CHARACTER.filterRadius,
    CHARACTER.filterEpsilon,
  );
  const refined = refineMask(mask);
  return createField(MASK_SIZE, (cell) => applyRamp(CHARACTER.matteRamp, refined[cell]));
}

/** Returns 1 for the columns of `matte` that stand on the body. Ears overhang it or lie above it. */
function createBodyMask({ camera, viewPoints }: FaceShape, matte: Float32Array): Float32Array {
  const { bodyDepth, bodyColumnWidth } = CHARACTER;
  const baseY = computeBounds(viewPoints).minY - bodyDepth;
  const center = { x: viewPoints[CONTROL.chin].x, y: baseY };
  if (createViewField(camera, matte)(center) < 0.5)
    return createFrameField(camera, (_, __, y) => Number(y < baseY));
  const [left, right] = [-1, 1].map(
    (x) => center.x + x * traceMask(matte, camera, center, { x, y: 0 }),
  );
  const topYs = Array.from(
    { length: Math.ceil((right - left) / bodyColumnWidth) },
    (_, column) =>
      baseY +
      traceMask(matte, camera, { x: left + column * bodyColumnWidth, y: baseY }, { x: 0, y: 1 }),
  );
  return createFrameField(camera, (_, x, y) => {
    const topY = topYs[Math.floor((x - left) / bodyColumnWidth)];
    // Under its base, the body widens at 45 degrees.
    return Number(
      y < (topY === undefined ? baseY + 0.1 - Math.max(left - x, x - right) : topY + 0.05),
    );
  });
}

export function createCharacterMasks(parsed: ParsedPhoto, shape: FaceShape): SubjectMasks {
  const contour = fillContour(shape);
  const matte = computeMatte(parsed, shape, contour);
  const body = createBodyMask(shape, matte);
  const insets = measureInsets(shape.camera, contour);
  const head = createFrameField(shape.camera, (cell, _, y) => {
    const isNearContour = insets[cell] > -CHARACTER.flare * Math.max(0, y - CHARACTER.flareY) ** 2;
    return (
      matte[cell] *
      Math.max(contour[cell], parsed.masks.valid[cell] * (isNearContour ? 1 : 1 - body[cell]))
    );
  });
  const solidHead = fillHoles(
    selectConnectedCells(blurField(head, 3, 2), contour),
    MASK_SIZE ** 2 / 64,
  );
  return {
    matte,
    headMask: blurField(solidHead, 1, 2),
    skullMask: createField(MASK_SIZE, (cell) => matte[cell] * contour[cell]),
    hairMask: createField(MASK_SIZE, (cell) => matte[cell] / 2),
  };
}
