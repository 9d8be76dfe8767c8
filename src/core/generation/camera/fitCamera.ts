import type { FaceFit, Point } from '../../../types/layout';
import { estimateHeadRotation, type Landmarks } from '../../detection/landmarks';
import { applySimilarity, fitSimilarity } from '../../layout/geometry';
import { applyRamp, clamp, RADIANS_PER_DEGREE } from '../../math';
import type { HeadAsset } from '../../mesh/headAsset';
import { computeMean } from '../../raster/profile';
import { shrinkEstimate } from '../../statistics';
import type { PortraitMasks } from '../parsing/parsedPhoto';
import { MIRROR_CONTROL_INDICES, type Point3 } from '../shape/controls';
import { sampleMaskInView, traceMask } from '../shape/silhouetteRays';
import { CAMERA } from './cameraParameters';
import { locateVisibleAnchors } from './visibleAnchors';
import { mapPhotoToView, projectToView, type CameraPose, type PhotoCamera } from './photoCamera';

function fitPlacement(anchors: Point3[], photoPoints: Point[], pose: CameraPose): PhotoCamera {
  const projected = anchors.map((anchor) => {
    const { x, y } = projectToView(pose, anchor);
    return { x, y: -y };
  });
  const similarity = fitSimilarity(projected, photoPoints);
  similarity.scale = Math.max(similarity.scale, CAMERA.minScale);
  const origin = applySimilarity(similarity, { x: 0, y: 0 });
  const unitPoint = applySimilarity(similarity, { x: 1, y: 0 });
  return { ...pose, origin, axisX: { x: unitPoint.x - origin.x, y: unitPoint.y - origin.y } };
}

/** The yaw is the slope of the mirror pairs' midpoints against their depth, at any face width. */
function estimateYaw(asset: HeadAsset, photoPoints: Point[], pitch: number): number {
  const maxYaw = CAMERA.maxYaw * RADIANS_PER_DEGREE;
  let yaw = 0;
  for (let iteration = 0; iteration < CAMERA.iterationCount; iteration++) {
    const pose = { yaw, pitch, perspective: 0 };
    const anchors = locateVisibleAnchors(asset, pose);
    const meanDepth = computeMean(anchors.map(({ z }) => z));
    const camera = fitPlacement(anchors, photoPoints, pose);
    const residuals = photoPoints.map(
      (point, index) => mapPhotoToView(camera, point).x - projectToView(camera, anchors[index]).x,
    );
    let covariance = 0;
    let variance = 0;
    anchors.forEach(({ z }, index) => {
      const midpoint = (residuals[index] + residuals[MIRROR_CONTROL_INDICES[index]]) / 2;
      covariance += midpoint * (z - meanDepth);
      variance += (z - meanDepth) ** 2;
    });
    yaw = clamp(yaw + covariance / variance, -maxYaw, maxYaw);
  }
  return yaw * applyRamp(CAMERA.yawRamp, Math.abs(yaw) / RADIANS_PER_DEGREE) || 0;
}

/** The outlines cannot tell a lowered head from a long nose, so the pitch is the landmark model's. */
function estimatePitch(landmarks: Landmarks): number {
  const degrees = CAMERA.levelPitch - estimateHeadRotation(landmarks).pitch;
  return (
    clamp(
      shrinkEstimate(degrees, CAMERA.pitchTolerance) * CAMERA.pitchGain,
      -CAMERA.maxPitch,
      CAMERA.maxPitch,
    ) * RADIANS_PER_DEGREE
  );
}

/** A near camera enlarges the features relative to the head's silhouette, which is further away. */
function estimatePerspective(
  camera: PhotoCamera,
  { person, valid, faceSkin }: PortraitMasks,
): number {
  const { minHeadWidth, featureDepth, widthRows, frontalRamp, maxPerspective } = CAMERA;
  const isMeasurable =
    sampleMaskInView(faceSkin, camera, { x: 0, y: widthRows[0] }) > 0.5 &&
    [-1, 1].every(
      (sign) => sampleMaskInView(valid, camera, { x: (sign * minHeadWidth) / 2, y: 0 }) > 0.5,
    );
  if (!isMeasurable) return 0;
  const widths = widthRows.map(
    (y) =>
      traceMask(person, camera, { x: 0, y }, { x: -1, y: 0 }) +
      traceMask(person, camera, { x: 0, y }, { x: 1, y: 0 }),
  );
  const perspective = (1 - Math.max(...widths) / minHeadWidth) / featureDepth;
  return (
    clamp(shrinkEstimate(perspective, CAMERA.perspectiveTolerance), 0, maxPerspective) *
    applyRamp(frontalRamp, Math.abs(camera.yaw) / RADIANS_PER_DEGREE)
  );
}

/** Returns the camera through which the generic head best matches the outlines of `fit`. */
export function fitCamera(
  asset: HeadAsset,
  fit: FaceFit,
  landmarks: Landmarks | null,
  masks: PortraitMasks,
): PhotoCamera {
  const photoPoints = fit.featureGroups.flatMap((group) => group.points);
  const pitch = landmarks ? estimatePitch(landmarks) : 0;
  const yaw = estimateYaw(asset, photoPoints, pitch);
  const fitAtPerspective = (perspective: number): PhotoCamera => {
    const pose = { yaw, pitch, perspective };
    return fitPlacement(locateVisibleAnchors(asset, pose), photoPoints, pose);
  };
  return fitAtPerspective(estimatePerspective(fitAtPerspective(0), masks));
}
