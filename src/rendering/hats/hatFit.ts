import { Box2, Euler, Matrix4, Vector2, Vector3 } from 'three';
import { clamp, RADIANS_PER_DEGREE } from '../../core/math';
import { convertToCapsule, sampleRadius, type RadiusMap } from '../../core/mesh/radiusMap';
import { sampleCircle, sampleRange, type Surface } from '../solids/surface';

/** Lengths are in head space units. */
const FIT = {
  /** The lowest level of an opening along the hat's axis, which keeps it above the eyebrows. */
  minLevel: 0.5,
  levelStep: 0.02,
  /** The opening's size relative to the hair's section, so that no gap remains around it. */
  hairCompression: 0.9,
  /** Room for pressed hair between the skull and the hat. */
  skullClearance: 0.035,
  minHairHeight: 0.022,
  /** The opening is at most this much longer than it is wide, or the reverse. */
  maxAspect: 1.35,
  /** Pressed hair stays within this fraction of the opening, and widens by `hairFlare` per unit below it. */
  pressedRadius: 0.975,
  hairFlare: 1.3,
};

/** In hat space the opening is an ellipse around the origin in the XZ plane, and +Y is the hat's axis. */
export interface HatFit {
  /** From hat space to head space. */
  matrix: Matrix4;
  radiusX: number;
  radiusZ: number;
  /** Y in hat space of the top of the dome that contains the skull and pressed hair. */
  innerHeight: number;
  /** The fraction by which the inside narrows from the opening to `innerHeight`. Null leaves the hair as it is. */
  taper: number | null;
}

export interface HatDesign extends Pick<HatFit, 'taper'> {
  /** Degrees by which the axis leans backwards, and towards +X. */
  backwardTilt: number;
  sidewaysTilt: number;
  /** The mean radius of the opening, relative to half the width of the skull. */
  relativeRadius: number;
  minInnerHeight: number;
  /** Returns the hat in hat space. */
  createSurfaces(fit: HatFit): Surface[];
}

/** Returns the point at height `y` above the opening scaled by `scale`. `angle` 0 is the front. */
export function getOpeningPoint(fit: HatFit, angle: number, y: number, scale = 1): Vector3 {
  return new Vector3(
    scale * fit.radiusX * Math.sin(angle),
    y,
    scale * fit.radiusZ * Math.cos(angle),
  );
}

function sampleDirection(map: RadiusMap, { x, y, z }: Vector3): number {
  const { column, row } = convertToCapsule(x, y, z);
  return sampleRadius(map, column, row);
}

/** Returns lines of the surface `map` from the hat's axis downwards, before `rotation` is applied. */
function sampleMeridians(map: RadiusMap, rotation: Matrix4): Vector3[][] {
  return sampleCircle(24, (azimuth) =>
    sampleRange(18, (ratio) => {
      const direction = new Vector3().setFromSphericalCoords(1, (ratio * Math.PI) / 2, azimuth);
      return direction.multiplyScalar(
        sampleDirection(map, direction.clone().applyMatrix4(rotation)),
      );
    }),
  );
}

/** Returns the XZ point at which each of `meridians` first falls below `level`. */
function computeSection(meridians: Vector3[][], level: number): Vector2[] {
  return meridians.map((points) => {
    const index = points.findIndex(({ y }) => y < level);
    if (index < 1) return new Vector2();
    const [upper, lower] = [points[index - 1], points[index]];
    const { x, z } = upper.clone().lerp(lower, (upper.y - level) / (upper.y - lower.y));
    return new Vector2(x, z);
  });
}

/** Lowers a hat along its axis until the outer surface of the hair or headwear fills its opening. */
export function fitHat(design: HatDesign, skullMap: RadiusMap, outerMap: RadiusMap): HatFit {
  const rotation = new Matrix4().makeRotationFromEuler(
    new Euler(
      -design.backwardTilt * RADIANS_PER_DEGREE,
      0,
      -design.sidewaysTilt * RADIANS_PER_DEGREE,
    ),
  );
  const skull = sampleMeridians(skullMap, rotation);
  const outer = sampleMeridians(outerMap, rotation);
  const targetRadius = design.relativeRadius * sampleDirection(skullMap, new Vector3(1, 0.3, 0));

  const center = new Vector2();
  const radii = new Vector2();
  let level = outer[0][0].y;
  do {
    level -= FIT.levelStep;
    const bounds = new Box2().setFromPoints(computeSection(outer, level));
    bounds.getCenter(center);
    bounds.getSize(radii).multiplyScalar(FIT.hairCompression / 2);
  } while (level > FIT.minLevel && radii.x + radii.y < 2 * targetRadius);
  radii.clampScalar(0, FIT.maxAspect * Math.min(radii.x, radii.y));
  // A flat top or a brim widens the section abruptly.
  radii.multiplyScalar(Math.min(1, (2 * targetRadius) / (radii.x + radii.y)));

  const skullHeight = Math.max(...skull.flat().map(({ y }) => y)) - level;
  if (skull[0][0].y > level) {
    const section = computeSection(skull, level);
    const bounds = new Box2().setFromPoints(section).expandByScalar(FIT.skullClearance);
    radii.max(bounds.getSize(new Vector2()).divideScalar(2));
    center.clamp(bounds.max.clone().sub(radii), bounds.min.clone().add(radii));
    const innerRadii = radii.clone().subScalar(FIT.skullClearance);
    radii.multiplyScalar(
      Math.max(1, ...section.map((point) => point.sub(center).divide(innerRadii).length())),
    );
  }
  return {
    matrix: rotation.multiply(new Matrix4().makeTranslation(center.x, level, center.y)),
    radiusX: radii.x,
    radiusZ: radii.y,
    innerHeight: Math.max(design.minInnerHeight, skullHeight + FIT.skullClearance),
    taper: design.taper,
  };
}

/** Returns the XYZ `positions` of hair with every vertex that would cross the hat moved inside it. */
export function pressHairUnderHat(
  positions: Float32Array,
  fit: HatFit,
  skullMap: RadiusMap,
): Float32Array {
  const { matrix, radiusX, radiusZ, innerHeight, taper } = fit;
  if (taper === null) return positions;
  const inverse = matrix.clone().invert();
  const pressed = positions.slice();
  const point = new Vector3();
  for (let offset = 0; offset < positions.length; offset += 3) {
    if (positions[offset + 1] < -0.3) continue;
    const { x, y, z } = point.fromArray(positions, offset).applyMatrix4(inverse);
    const radius = Math.sqrt((x / radiusX) ** 2 + (z / radiusZ) ** 2);
    // The flare starts below the opening, so that no triangle cuts across its edge.
    const depth = Math.max(0, -y - 0.05);
    const maxRadius =
      FIT.pressedRadius -
      taper * clamp(y / innerHeight, 0, 1) +
      FIT.hairFlare * depth * (1 + 4 * depth);
    const maxY = innerHeight * (1 - 0.5 * Math.min(1, radius) ** 2);
    if (radius <= maxRadius && y <= maxY) continue;
    const scale = Math.min(1, maxRadius / radius);
    point.set(x * scale, Math.min(y, maxY), z * scale);
    point.applyMatrix4(matrix);
    const minLength = sampleDirection(skullMap, point) + FIT.minHairHeight;
    point.clampLength(minLength, Infinity).toArray(pressed, offset);
  }
  return pressed;
}
