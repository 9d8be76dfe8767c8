import { Vector3 } from 'three';
import { lerp } from '../../../src/core/math';
import type { TileKind } from './textures';

/** Returns a uniform random number in [`min`, `max`). */
export type RandomRange = (min: number, max: number) => number;

/** A group of hairs, which becomes a textured strip or tube. Lengths are in head space units. */
export interface Strand {
  /** From the root to the tip. */
  points: Vector3[];
  /** The outward direction of the body of hair at each point. */
  normals: Vector3[];
  width: number;
  tile: TileKind;
  /** 0 for the innermost hair and 1 for the outermost. */
  layer: number;
  /** A factor for the colour. */
  brightness: number;
  /** Loose hair hangs; other hair follows the skull below the ears too. */
  isLoose: boolean;
  /** Radians by which a strip is rotated about its path. */
  twist?: number;
  /** The length over which straight hair thins out. */
  tipLength?: number;
  /** Fades the strand in over its first segment, which hides a root that lies on other hair. */
  hasSoftRoot?: boolean;
  /** Makes a tube with this many sides. */
  sideCount?: number;
}

/** Returns the tile and the relative width of straight hair: wide and dense inside, thin outside. */
export function selectLayerTile(layer: number): { tile: TileKind; widthScale: number } {
  return {
    tile: layer < 0.3 ? 'dense' : layer < 0.86 ? 'medium' : 'sparse',
    widthScale: lerp(1.35, 0.75, layer),
  };
}

export function createRandomVector(getBetween: RandomRange, extent: number): Vector3 {
  return new Vector3(getBetween(-1, 1), getBetween(-1, 1), getBetween(-1, 1)).multiplyScalar(
    extent,
  );
}

/** Returns the distance along `points` of each of them. */
export function measureDistances(points: Vector3[]): number[] {
  let distance = 0;
  return points.map((point, index) => (distance += point.distanceTo(points[index - 1] ?? point)));
}

export function getTangent(points: Vector3[], index: number): Vector3 {
  const point = points[index];
  return (points[index + 1] ?? point)
    .clone()
    .sub(points[index - 1] ?? point)
    .normalize();
}

/** Returns the points of the flat XYZ list `coordinates`. */
export function parsePoints(coordinates: number[]): Vector3[] {
  return Array.from({ length: coordinates.length / 3 }, (_, index) =>
    new Vector3().fromArray(coordinates, 3 * index),
  );
}
