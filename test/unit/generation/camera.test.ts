import { Euler, PerspectiveCamera, Vector3 } from 'three';
import {
  projectToPhoto,
  projectToView,
  unprojectFromView,
  unprojectToPlane,
} from '../../../src/core/generation/camera/photoCamera';
import { projectMesh } from '../../../src/core/generation/camera/projectMesh';
import { CONTROL, readAnchors } from '../../../src/core/generation/shape/controls';
import { RADIANS_PER_DEGREE } from '../../../src/core/math';
import { asset } from './headFixtures';
import { createCamera, fitPortrait } from './renderedPortrait';

const expectPoint = (actual, expected) =>
  ['x', 'y', 'z'].forEach((axis) => expect(actual[axis]).toBeCloseTo(expected[axis], 5));

describe('projection', () => {
  const camera = {
    ...createCamera({ yaw: 30, pitch: -20, perspective: 0.25 }),
    axisX: { x: 0.3, y: 0.1 },
  };
  const point = { x: 0.3, y: -0.6, z: 0.9 };
  const view = projectToView(camera, point);

  test('agrees with a perspective camera of three.js', () => {
    const distance = 1 / camera.perspective;
    const reference = new PerspectiveCamera((2 * Math.atan(1 / distance)) / RADIANS_PER_DEGREE);
    reference.position.z = distance;
    reference.updateMatrixWorld();
    const turned = new Vector3().copy(point).applyEuler(new Euler(-camera.pitch, camera.yaw, 0));
    expectPoint(view, { ...turned.clone().project(reference), z: turned.z });
  });

  test('is inverted by unprojectFromView and unprojectToPlane', () => {
    expectPoint(unprojectFromView(camera, view), point);
    expectPoint(unprojectToPlane(camera, view, point.z), point);
  });

  test('is the same for a mesh and for a point', () => {
    const positions = Float32Array.of(point.x, point.y, point.z);
    const {
      photoPoints: [x, y],
      depths: [z],
    } = projectMesh(camera, positions, positions);
    expectPoint({ x, y, z }, projectToPhoto(camera, point));
  });
});

describe('fitCamera', () => {
  const measureAspectRatio = (points) =>
    (points[CONTROL.earRootL].x - points[CONTROL.earRootR].x) /
    (points[CONTROL.noseBridge].y - points[CONTROL.chin].y);
  const measureAspectError = (points) =>
    Math.abs(measureAspectRatio(points) / measureAspectRatio(readAnchors(asset)) - 1);

  test.each([
    { yaw: 0, pitch: 0 },
    { yaw: 35, pitch: 0 },
    { yaw: -20, pitch: 20 },
    { yaw: 0, pitch: -25 },
  ])(
    'recovers yaw=$yaw within 5°, over half of pitch=$pitch, and the face width within 10%',
    (pose) => {
      const { camera, shape } = fitPortrait({ pose });
      expect(Math.abs(camera.yaw / RADIANS_PER_DEGREE - pose.yaw)).toBeLessThan(5);
      expect(Math.abs(camera.pitch / RADIANS_PER_DEGREE - pose.pitch)).toBeLessThanOrEqual(
        Math.abs(pose.pitch) / 2,
      );
      expect(camera.perspective).toBe(0);
      expect(measureAspectError(shape.targets)).toBeLessThan(0.1);
    },
  );

  test('takes a slight yaw for the asymmetry of a frontal face', () => {
    expect(fitPortrait({ pose: { yaw: 2 } }).camera.yaw).toBe(0);
  });

  test('removes at least half of the narrowing of a selfie', () => {
    const { shape } = fitPortrait({ pose: { perspective: 0.4 } });
    expect(measureAspectError(shape.targets)).toBeLessThan(
      measureAspectError(shape.viewPoints) / 2,
    );
  });
});
