import { computeCentroid, measureDistance } from '../../layout/geometry';
import { clamp, lerp, smoothstep } from '../../math';
import { blurField } from '../../raster/blur';
import { createField } from '../../raster/field';
import { projectToView } from '../camera/photoCamera';
import { locateVisibleAnchors } from '../camera/visibleAnchors';
import { CONTROL } from '../shape/controls';
import type { FaceShape } from '../shape/faceShape';
import { createViewField, measureInsets, resizeField, type ViewField } from './frameFields';
import { inflateMask } from './inflateMask';
import { fitInterpolator } from './interpolator';
import type { ReliefSubject } from './reliefSubject';

/** Lengths are in view space units. */
const HEAD_FIELDS = {
  gridSize: 128,
  /** The distance from the head over which the body, and hanging hair, stop following it. */
  bodyFalloff: 0.6,
  hairFalloff: 1.4,
  /** The depth of the head's outline and of its middle. A shallow outline uncovers little in a turn. */
  outlineDepth: 0.14,
  domeDepth: 0.9,
  featureKernel: { radius: 0.7, rounding: 0.09, smoothing: 0.05 },
  /** A character's muzzle: its height, and its radius relative to the distance from eyes to mouth. */
  muzzleHeight: 0.22,
  muzzleRadiusRatio: 0.85,
};

/** Returns the share of the head's motion that each point takes. It is 0 at the frame's edge. */
export function createHeadWeights({ shape, headMask, hairMask }: ReliefSubject): ViewField {
  const { gridSize: size, bodyFalloff, hairFalloff } = HEAD_FIELDS;
  const insets = measureInsets(shape.camera, resizeField(headMask, size));
  const hairWeights = blurField(resizeField(hairMask, size), 4, 2);
  const weights = createField(size, (cell, column, row) => {
    const falloff = lerp(bodyFalloff, hairFalloff, hairWeights[cell]);
    const edgeDistance = Math.min(column, row, size - 1 - column, size - 1 - row);
    return smoothstep(-falloff, -0.04, insets[cell]) * smoothstep(2, 16, edgeDistance);
  });
  return createViewField(shape.camera, blurField(weights, 1));
}

/** Returns the height of a character's muzzle above its inflated head. */
export function createMuzzleHeights({ viewPoints }: FaceShape): ViewField {
  const [bridge, nose, lips] = [CONTROL.noseBridge, CONTROL.noseTip, CONTROL.lipLine].map(
    (index) => viewPoints[index],
  );
  const center = computeCentroid([nose, nose, lips]);
  const radius = HEAD_FIELDS.muzzleRadiusRatio * clamp(measureDistance(bridge, lips), 0.4, 0.75);
  return (point) =>
    HEAD_FIELDS.muzzleHeight * smoothstep(1, 0, (measureDistance(point, center) / radius) ** 1.5);
}

/** Returns the depth for Photo view: a dome on the head's outline, with the generic face or a muzzle. */
export function createDepths({ asset, shape, headMask, isCharacter }: ReliefSubject): ViewField {
  const { camera, viewPoints } = shape;
  const getHeight = createViewField(camera, blurField(inflateMask(camera, headMask), 2, 2));
  const maxHeight = Math.max(0.1, ...viewPoints.map(getHeight));
  const getDomeDepth: ViewField = (point) =>
    lerp(HEAD_FIELDS.outlineDepth, HEAD_FIELDS.domeDepth, (getHeight(point) / maxHeight) ** 2);
  if (isCharacter) {
    const getMuzzleHeight = createMuzzleHeights(shape);
    return (point) => getDomeDepth(point) + getMuzzleHeight(point);
  }
  const residuals = locateVisibleAnchors(asset, camera).map((anchor, index) => [
    projectToView(camera, anchor).z - getDomeDepth(viewPoints[index]),
  ]);
  const addResidual = fitInterpolator(viewPoints, residuals, HEAD_FIELDS.featureKernel);
  const depth = new Float64Array(1);
  return (point) => {
    addResidual(point, 1, depth.fill(getDomeDepth(point)));
    return depth[0];
  };
}
