import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ATLAS_HEIGHT, ATLAS_SIZE, HEAD_UNITS_PER_PHOTO } from '../../../src/constants/headSpace';
import { FACE_GUIDE } from '../../../src/constants/limits';
import { createFeatureGroup } from '../../../src/core/layout/featureGroups';
import { RADIANS_PER_DEGREE } from '../../../src/core/math';
import { getGroupControls, readControls } from '../../../src/core/generation/shape/controls';
import { parseHeadAsset } from '../../../src/core/mesh/headAsset';
import { projectToView } from '../../../src/core/generation/camera/photoCamera';
import { fitCamera } from '../../../src/core/generation/camera/fitCamera';
import { estimateFaceShape } from '../../../src/core/generation/shape/faceShape';
import { createSolidImage } from '../../../src/core/raster/image';
import { createParsedPhoto } from '../../support/parsedPhoto';
import { FEATURE_GROUP_IDS } from '../../../src/types/layout';

export const asset = parseHeadAsset(
  new Uint8Array(readFileSync(path.join(__dirname, '../../../assets/head/head_mesh.bin'))),
);

export const genericControls = readControls(asset.positions, asset.controlIndices);

export const genericHead = {
  asset,
  genericAtlas: {
    data: new Uint8ClampedArray(ATLAS_SIZE * ATLAS_HEIGHT * 4),
    width: ATLAS_SIZE,
    height: ATLAS_HEIGHT,
  },
};

/** Returns the fit of the generic head, turned by `yaw` degrees, with its lips `mouthGap` apart. */
export function createGenericFit({ yaw = 0, mouthGap = 0 } = {}) {
  const points = genericControls.map((control) =>
    projectToView({ yaw: yaw * RADIANS_PER_DEGREE, pitch: 0, perspective: 0 }, control),
  );
  const mouth = getGroupControls(points, 'mouth');
  for (const index of [7, 8, 9, 13, 14, 15]) mouth[index].y -= mouthGap;
  const photoPoints = points.map(({ x, y }) => ({
    x: 0.5 + x / HEAD_UNITS_PER_PHOTO,
    y: FACE_GUIDE.eyeLineY - y / HEAD_UNITS_PER_PHOTO,
  }));
  return {
    featureGroups: FEATURE_GROUP_IDS.map((id) =>
      createFeatureGroup(id, getGroupControls(photoPoints, id)),
    ),
    hasOpenMouth: mouthGap > 0,
  };
}

const EMPTY_MASKS = createParsedPhoto(createSolidImage([0, 0, 0]), () => null).masks;

/** Returns the shape that the outlines of `fit` give without landmarks or masks. */
export function estimateShape(fit) {
  return estimateFaceShape(asset, fit, fitCamera(asset, fit, null, EMPTY_MASKS));
}
