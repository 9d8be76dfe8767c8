import { Vector3 } from 'three';
import { lerp, smoothstep } from '../../../src/core/math';
import { getRadialDirection, measureScalpDepth, projectToSkull } from './referenceHead';
import {
  createRandomVector,
  measureDistances,
  selectLayerTile,
  type RandomRange,
  type Strand,
} from './strand';

const MIN_HEIGHT = 0.016;
const MAX_SHORT_LENGTH = 0.55;
const CLUMP_COUNT = 130;

/** Hair that grows all over the scalp and follows a direction field. Lengths are in head space units. */
export interface CombedHair {
  count: number;
  segmentCount: number;
  width: number;
  getDirection(point: Vector3): Vector3;
  getLength(root: Vector3): number;
  /** Returns the height of the outermost layer above `point`. */
  getThickness(point: Vector3): number;
  /** Radians by which a clump can deviate from the field. */
  maxDeviation: number;
  /** How far beyond the hairline a strand may reach. */
  overhang: number;
  /** Restricts roots to this distance from the hairline. */
  maxRootDepth?: number;
}

/** Returns a random point of the scalp. The back, which no view shows whole, is sampled less. */
function sampleScalp(getBetween: RandomRange, maxDepth = Infinity): Vector3 {
  for (;;) {
    const y = getBetween(-0.8, 1);
    const radius = Math.sqrt(1 - Math.max(y, 0) ** 2);
    const point = projectToSkull(
      new Vector3().setFromCylindricalCoords(radius, getBetween(0, 2 * Math.PI), y),
    );
    const depth = measureScalpDepth(point);
    if (depth > 0 && depth < maxDepth && getBetween(-2.2, 1.2) < point.z + 0.6 * point.y)
      return point;
  }
}

/** Returns the path on the skull from `root`, which ends early where it leaves the scalp. */
function tracePath(hair: CombedHair, root: Vector3, length: number, deviation: number): Vector3[] {
  const path = [root];
  for (let segment = 0; segment < hair.segmentCount; segment++) {
    const point = path[segment];
    const normal = getRadialDirection(point);
    const step = hair
      .getDirection(point)
      .projectOnPlane(normal)
      .setLength(length / hair.segmentCount);
    step.applyAxisAngle(normal, deviation * (0.5 + segment / hair.segmentCount));
    path.push(projectToSkull(step.add(point)));
  }
  const isInside = path.every((point) => measureScalpDepth(point) > -hair.overhang);
  return isInside || length < 0.12 ? path : tracePath(hair, root, 0.8 * length, deviation);
}

export function createCombedStrands(hair: CombedHair, getBetween: RandomRange): Strand[] {
  const { count, segmentCount, maxDeviation } = hair;
  const clumps = Array.from({ length: CLUMP_COUNT }, () => ({
    center: sampleScalp(getBetween),
    deviation: getBetween(-maxDeviation, maxDeviation),
    heightScale: 1 + Math.min(0.5, maxDeviation) * getBetween(-1, 1),
    brightness: getBetween(0.8, 1.2),
  }));
  return Array.from({ length: count }, (_, index) => {
    const layer = hair.maxRootDepth ? lerp(0.3, 0.9, index / count) : index / count;
    const root = sampleScalp(getBetween, hair.maxRootDepth);
    const clump = clumps.reduce((nearest, other) =>
      other.center.distanceTo(root) < nearest.center.distanceTo(root) ? other : nearest,
    );
    const deviation = clump.deviation + 0.3 * getBetween(-maxDeviation, maxDeviation);
    const path = tracePath(hair, root, hair.getLength(root) * getBetween(0.8, 1.2), deviation);
    const points = path.map((point, segment) => {
      const rootWeight = 1 - (1 - segment / segmentCount) ** (segmentCount - 0.5);
      const height = hair.getThickness(point) * clump.heightScale * lerp(0.15, 1, layer);
      return projectToSkull(point, MIN_HEIGHT + rootWeight * height);
    });
    const interiorWeight = smoothstep(0, 0.12, Math.min(...path.map(measureScalpDepth)));
    const { tile, widthScale } = selectLayerTile(Math.max(layer, 0.3));
    return {
      points,
      normals: points.map(getRadialDirection),
      width: hair.width * widthScale * lerp(0.7, 1, interiorWeight),
      tile: measureDistances(path)[segmentCount] < MAX_SHORT_LENGTH ? 'short' : tile,
      hasSoftRoot: true,
      layer,
      brightness: clump.brightness * getBetween(0.8, 1.2),
      isLoose: false,
      twist: getBetween(-1, 1) * Math.min(0.7, 4 * hair.getThickness(root)),
    };
  });
}

/** Returns `count` tufts of coils, at random angles, around the surface that `getHeight` describes. */
export function createCoilTufts(
  count: number,
  getHeight: (root: Vector3) => number,
  getBetween: RandomRange,
): Strand[] {
  return Array.from({ length: count }, (_, index) => {
    const layer = index / count;
    // The steep side above the hairline has more area than the scalp under it.
    const root = sampleScalp(getBetween, index % 3 === 0 ? 0.25 : Infinity);
    const height = getHeight(root);
    const width = lerp(0.13, 0.3, smoothstep(0, 0.25, height));
    const center = projectToSkull(root, MIN_HEIGHT + height * lerp(1, 1.16, layer));
    const normal = getRadialDirection(center).add(createRandomVector(getBetween, 0.25)).normalize();
    const facing = normal
      .clone()
      .add(createRandomVector(getBetween, Math.min(1, 4 * height) * layer));
    const axis = createRandomVector(getBetween, 1)
      .cross(facing)
      .setLength(width / 2);
    return {
      points: [center.clone().sub(axis), center.clone().add(axis)],
      normals: [normal, normal],
      width,
      tile: 'coils',
      layer,
      brightness: getBetween(0.65, 1.3),
      isLoose: false,
      twist: getBetween(-1, 1) * Math.min(1, 4 * height) * layer,
    };
  });
}
