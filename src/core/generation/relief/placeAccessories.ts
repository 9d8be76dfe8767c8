import { computeCentroid, measureDistance } from '../../layout/geometry';
import { clamp } from '../../math';
import type { HeadPlacement } from '../../mesh/reliefModel';
import { computeMean } from '../../raster/profile';
import { EYE_GROUP_IDS } from '../features/measureEye';
import { CONTROL, getGroupControls, readAnchors } from '../shape/controls';
import { traceMask } from '../shape/silhouetteRays';
import type { ViewField } from './frameFields';
import type { ReliefSubject } from './reliefSubject';

/** Lengths are in view space units. */
const SKULL = {
  /** The generic crown's height, and its half-width and half-length at `widthDepth` below that. */
  genericTopY: 1.08,
  genericHalfWidth: 0.74,
  genericHalfLength: 1.05,
  widthDepth: 0.62,
  /** A hat presses hair down by this much. */
  compression: 0.13,
  /** Anything higher is a bun or a hat of its own. */
  maxTopY: 1.55,
  personScaleRange: [0.95, 1.12],
  characterScaleRange: [0.6, 1.25],
} as const;

/** A character's eyes are far apart for the width of its head. */
const CHARACTER_GLASSES_SCALE = 0.88;

/** Returns the placement that puts the generic head's eyes on the subject's. */
export function placeFace(
  { asset, shape, isCharacter }: ReliefSubject,
  getDepth: ViewField,
): HeadPlacement {
  const anchors = readAnchors(asset);
  const [ownEyes, genericEyes] = [shape.viewPoints, anchors].map((points) =>
    EYE_GROUP_IDS.map((groupId) => computeCentroid(getGroupControls(points, groupId))),
  );
  const [own, generic] = [ownEyes, genericEyes].map(computeCentroid);
  const genericZ = computeMean(getGroupControls(anchors, 'eyeL').map(({ z }) => z));
  const scale =
    ((isCharacter ? CHARACTER_GLASSES_SCALE : 1) * measureDistance(ownEyes[0], ownEyes[1])) /
    (measureDistance(genericEyes[0], genericEyes[1]) * Math.cos(shape.camera.yaw));
  const bridgeZ = getDepth(own) - scale * (anchors[CONTROL.noseBridge].z - genericZ);
  return {
    scale,
    origin: [generic.x, generic.y, genericZ],
    target: [own.x, own.y, Math.max(bridgeZ, computeMean(ownEyes.map(getDepth)))],
  };
}

/** Returns the placement that puts the generic head's crown just inside the subject's. */
export function placeSkull({
  shape: { camera },
  skullMask,
  isCharacter,
}: ReliefSubject): HeadPlacement {
  const outlineY = traceMask(skullMask, camera, { x: 0, y: 0 }, { x: 0, y: 1 });
  const topY = clamp(outlineY - SKULL.compression, isCharacter ? 0 : 0.9, SKULL.maxTopY);
  const [left, right] = [-1, 1].map((x) =>
    traceMask(skullMask, camera, { x: 0, y: topY - SKULL.widthDepth }, { x, y: 0 }),
  );
  const [minScale, maxScale] = isCharacter ? SKULL.characterScaleRange : SKULL.personScaleRange;
  const halfWidth = Math.hypot(
    SKULL.genericHalfWidth * Math.cos(camera.yaw),
    SKULL.genericHalfLength * Math.sin(camera.yaw),
  );
  const scale = clamp((left + right) / 2 / halfWidth, minScale, maxScale);
  // The generic eye level stays near the subject's, so that no brim covers the eyes of a flat head.
  const y = Math.max(topY - scale * SKULL.genericTopY, -0.3 * scale);
  return { scale, origin: [0, 0, 0], target: [clamp((right - left) / 2, -0.15, 0.15), y, 0] };
}
