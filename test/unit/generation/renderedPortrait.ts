import { HEAD_UNITS_PER_PHOTO } from '../../../src/constants/headSpace';
import { FACE_GUIDE } from '../../../src/constants/limits';
import { LANDMARK, LANDMARK_COUNT } from '../../../src/core/detection/landmarks';
import { fitCamera } from '../../../src/core/generation/camera/fitCamera';
import { mapPhotoToView, projectToPhoto } from '../../../src/core/generation/camera/photoCamera';
import { projectMesh } from '../../../src/core/generation/camera/projectMesh';
import {
  CONTROL,
  getGroupControls,
  JAWLINE_INDICES,
  readAnchors,
  readControls,
} from '../../../src/core/generation/shape/controls';
import { estimateFaceShape } from '../../../src/core/generation/shape/faceShape';
import { fitShape } from '../../../src/core/generation/shape/fitShape';
import { createFeatureGroup } from '../../../src/core/layout/featureGroups';
import { RADIANS_PER_DEGREE } from '../../../src/core/math';
import { HEAD_PART } from '../../../src/core/mesh/headAsset';
import { rasterizeMesh } from '../../../src/core/raster/rasterize';
import { FEATURE_GROUP_IDS } from '../../../src/types/layout';
import { createParsedPhoto } from '../../support/parsedPhoto';
import { asset } from './headFixtures';

const SIZE = 256;

export const COLORS = {
  skin: [190, 140, 115],
  hair: [40, 28, 22],
  sclera: [190, 178, 170],
  pupil: [10, 10, 10],
  /** Only the background and the clothes have more blue than red. */
  clothes: [60, 70, 160],
  background: [30, 150, 200],
};

const genericPoints = readControls(asset.positions, [...asset.parts.keys()]);

/** Returns the skin vertices whose generic position satisfies `predicate`. */
export function selectSkin(predicate) {
  const vertices = [...asset.parts.keys()].filter(
    (vertex) => asset.parts[vertex] === HEAD_PART.skin && predicate(genericPoints[vertex], vertex),
  );
  expect(vertices.length).toBeGreaterThan(0);
  return vertices;
}

/** `yaw` and `pitch` are in degrees. The eyes keep the distance of `FACE_GUIDE` at any perspective. */
export function createCamera({ yaw = 0, pitch = 0, perspective = 0 } = {}) {
  const eyeDepth = readAnchors(asset)[CONTROL.lowerEyelidL].z;
  return {
    yaw: yaw * RADIANS_PER_DEGREE,
    pitch: pitch * RADIANS_PER_DEGREE,
    perspective,
    origin: { x: 0.5, y: FACE_GUIDE.eyeLineY },
    axisX: { x: (1 - perspective * eyeDepth) / HEAD_UNITS_PER_PHOTO, y: 0 },
  };
}

/** Returns, per pixel, the `HEAD_PART` (-1 for none) and the generic XYZ of the nearest surface. */
export function renderSurfaces(positions, camera) {
  const { photoPoints, depths } = projectMesh(camera, positions, asset.normals);
  const attributes = Float32Array.from(
    genericPoints.flatMap(({ x, y, z }, vertex) => [x, y, z, depths[vertex], asset.parts[vertex]]),
  );
  const nearestDepths = new Float32Array(SIZE ** 2).fill(-Infinity);
  const parts = new Int8Array(SIZE ** 2).fill(-1);
  const points = new Float32Array(3 * SIZE ** 2);
  const mesh = {
    points: photoPoints.map((value) => value * SIZE - 0.5),
    indices: asset.indices,
    attributes,
  };
  rasterizeMesh(mesh, SIZE, SIZE, (start, end, values, steps) => {
    for (let pixel = start; pixel < end; pixel++) {
      const depth = values[3] + steps[3] * (pixel - start);
      if (depth < nearestDepths[pixel]) continue;
      nearestDepths[pixel] = depth;
      parts[pixel] = values[4];
      for (let axis = 0; axis < 3; axis++)
        points[3 * pixel + axis] = values[axis] + steps[axis] * (pixel - start);
    }
  });
  return { parts, points, size: SIZE };
}

/**
 * Renders the generic head as a photo with its masks, outlines and landmarks. `deform` moves a point
 * of the head. `paintSkin` takes a generic point and `paintOverlay` a point of view space; each can
 * return a colour and a class.
 */
function renderPortrait({
  pose = {},
  skin = COLORS.skin,
  deform = (point) => point,
  paintSkin = (_point) => null,
  paintOverlay = (_point) => null,
  applyLight = (color, _point) => color,
} = {}) {
  const camera = createCamera(pose);
  const positions = Float32Array.from(
    genericPoints.map(deform).flatMap(({ x, y, z }) => [x, y, z]),
  );
  const { parts, points } = renderSurfaces(positions, camera);
  const describePixel = (pixel) => {
    const [x, y, z] = points.subarray(3 * pixel, 3 * pixel + 3);
    if (parts[pixel] < 0) return [COLORS.background, null];
    if (parts[pixel] === HEAD_PART.torso && Math.hypot(x, y + 1) > 0.8)
      return [COLORS.clothes, 'clothes'];
    if (parts[pixel] === HEAD_PART.eyeball)
      return [Math.abs(Math.abs(x) - 0.31) < 0.055 ? COLORS.pupil : COLORS.sclera, 'faceSkin'];
    return (
      paintSkin({ x, y, z }) || [skin, y < -0.62 - 0.8 * Math.max(0, z) ? 'bodySkin' : 'faceSkin']
    );
  };
  const data = new Uint8ClampedArray(4 * SIZE ** 2).fill(255);
  const classes = Array.from(parts, (_, pixel) => {
    const view = mapPhotoToView(camera, {
      x: ((pixel % SIZE) + 0.5) / SIZE,
      y: (Math.floor(pixel / SIZE) + 0.5) / SIZE,
    });
    const [color, className] = paintOverlay(view) || describePixel(pixel);
    data.set(applyLight(color, view), 4 * pixel);
    return className;
  });
  const getPixel = (x, y) => Math.floor(y * SIZE) * SIZE + Math.floor(x * SIZE);

  const anchors = readAnchors(asset).map((anchor) => projectToPhoto(camera, deform(anchor)));
  const landmarks = new Float32Array(3 * LANDMARK_COUNT);
  for (const [index, y] of [
    [LANDMARK.forehead, 0.5],
    [LANDMARK.chin, -1.1],
  ]) {
    const point = projectToPhoto(camera, { x: 0, y, z: 0.97 + 0.025 * y });
    landmarks.set([point.x, point.y, -point.z * camera.axisX.x], 3 * index);
  }
  // Detection puts the far side of the contour on the face's silhouette.
  const contour = getGroupControls(anchors, 'contour');
  const step = Math.sign(camera.yaw) / SIZE;
  for (const index of step === 0
    ? []
    : step > 0
      ? JAWLINE_INDICES.slice(0, 5)
      : JAWLINE_INDICES.slice(-5)) {
    while (describePixel(getPixel(contour[index].x + step, contour[index].y))[1] === 'faceSkin')
      contour[index].x += step;
  }
  const featureGroups = FEATURE_GROUP_IDS.map((id) =>
    createFeatureGroup(id, getGroupControls(anchors, id)),
  );
  return {
    positions,
    landmarks,
    fit: { featureGroups, hasOpenMouth: false },
    parsed: createParsedPhoto(
      { data, width: SIZE, height: SIZE },
      (x, y) => classes[getPixel(x, y)],
    ),
  };
}

/** Runs the stages up to `fitShape` on a rendered portrait. */
export function fitPortrait(options) {
  const { positions, parsed, fit, landmarks } = renderPortrait(options);
  const camera = fitCamera(asset, fit, landmarks, parsed.masks);
  const shape = estimateFaceShape(asset, fit, camera);
  return { truePositions: positions, parsed, camera, shape, head: fitShape(asset, shape, parsed) };
}
