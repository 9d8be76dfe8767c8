import { Box3, CatmullRomCurve3, Vector3 } from 'three';
import { lerp, smoothstep } from '../../core/math';
import { createRing, createTube, sampleRange, type Surface } from '../solids/surface';
import type { FrameDesign } from './frameDesigns';
import { computeSetback, EAR_DEPTH, HINGE_Y, TEMPLE_DEPTHS, type GlassesFit } from './glassesFit';

/** A multiple of the number of knots of the hearts, so that both of their corners are sampled. */
const RIM_SEGMENT_COUNT = 42;
const BAR_SIDE_COUNT = 6;
const LENS_RING_RADII = [1, 0.75, 0.4, 0.001];
/** A lens and its rim recede by this factor times the squared distance from the lens's centre. */
const LENS_CURVATURE = 0.14;
const LENS_BULGE = 0.026;
/** The reach of `FrameDesign.hingeFlare` along the rim, in units of `GlassesFit.halfWidth`. */
const FLARE_RADIUS = 0.24;

function projectToFront({ halfWidth, frontZ }: GlassesFit, x: number, y: number): Vector3 {
  const point = new Vector3(x * halfWidth, y * halfWidth);
  return point.setZ(frontZ - computeSetback(point.x, point.y));
}

/** Returns the centre line of the left temple from behind `hinge` to its tip behind the ear. */
export function createTemplePath(
  { templeHalfWidths, earTopY }: GlassesFit,
  hinge: Vector3,
): Vector3[] {
  const earHalfWidth = templeHalfWidths[templeHalfWidths.length - 1];
  return [
    ...TEMPLE_DEPTHS.map((depth, index) => {
      const ratio = (hinge.z - depth) / (hinge.z - EAR_DEPTH);
      return new Vector3(
        templeHalfWidths[index],
        lerp(hinge.y, earTopY, ratio),
        Math.min(depth, hinge.z - 0.1),
      );
    }),
    new Vector3(earHalfWidth - 0.015, earTopY - 0.05, -0.18),
    new Vector3(earHalfWidth - 0.06, earTopY - 0.17, -0.29),
    new Vector3(earHalfWidth - 0.07, earTopY - 0.2, -0.31),
  ];
}

function createTemple(
  fit: GlassesFit,
  { templeHalfHeight, finish }: FrameDesign,
  start: Vector3,
): Surface {
  const hinge = projectToFront(fit, 1.03, HINGE_Y);
  const path = [
    start,
    start.clone().lerp(hinge, 0.1),
    start.clone().lerp(hinge, 0.85),
    hinge.clone().add(new Vector3(0.01, 0, -0.015)),
    hinge.clone().add(new Vector3(0.016, 0, -0.05)),
    ...createTemplePath(fit, hinge),
  ];
  const rows = path.map((center, index) => {
    const tangent = (path[index + 1] ?? center).clone().sub(path[index - 1] ?? center);
    const scale = index === 0 || index === path.length - 1 ? 0.05 : 1;
    const halfHeight = templeHalfHeight * lerp(0.6, 1, smoothstep(EAR_DEPTH, hinge.z, center.z));
    return createRing(
      center,
      new Vector3(0, scale * halfHeight, 0),
      new Vector3(-tangent.z, 0, tangent.x).setLength(scale * Math.min(0.017, halfHeight)),
      BAR_SIDE_COUNT,
    );
  });
  return { rows, finish };
}

/** Returns the left half of a pair of glasses with rims. */
export function createRimmedFrame(
  fit: GlassesFit,
  design: FrameDesign,
): { frame: Surface[]; lens: Surface } {
  const { rimKnots, rimHalfWidths, rimHalfDepth, hingeFlare = 0, finish, lens } = design;
  const flareCenter = new Vector3(design.hingeStartX, HINGE_Y + FLARE_RADIUS / 4);
  const knots = Array.from(
    { length: rimKnots.length / 2 },
    (_, index) => new Vector3(rimKnots[2 * index], rimKnots[2 * index + 1]),
  );
  const lensCenter = new Box3().setFromPoints(knots).getCenter(new Vector3());
  const projectToLens = (point: Vector3): Vector3 => {
    const projected = projectToFront(fit, point.x, point.y);
    projected.z += LENS_BULGE - LENS_CURVATURE * point.distanceToSquared(lensCenter);
    return projected;
  };

  const outline = new CatmullRomCurve3(knots, true).getPoints(RIM_SEGMENT_COUNT).slice(1);
  const rimRows = outline.map((point, index) => {
    const previous = outline[(index + outline.length - 1) % outline.length];
    const tangent = outline[(index + 1) % outline.length].clone().sub(previous);
    const halfWidth = lerp(...rimHalfWidths, smoothstep(-0.1, 0.26, point.y));
    const flare = hingeFlare * smoothstep(FLARE_RADIUS, 0, point.distanceTo(flareCenter));
    const outward = new Vector3(tangent.y, -tangent.x).setLength(halfWidth + flare);
    return createRing(
      projectToLens(point).add(outward.clone().setLength(flare)),
      new Vector3(0, 0, rimHalfDepth),
      outward,
      BAR_SIDE_COUNT,
    );
  });
  const bridges = design.bridges.map(({ centerY, endX, endY, radius }) => {
    const end = projectToLens(new Vector3(endX, endY));
    const center = projectToFront(fit, 0, centerY);
    const path = sampleRange(5, (ratio) => {
      // The first point lies beyond the midline, so the two halves overlap.
      const position = 1.25 * ratio - 0.25;
      return center
        .clone()
        .lerp(end, position ** 2)
        .setX(position * end.x);
    });
    return createTube(path, radius, finish, BAR_SIDE_COUNT);
  });
  return {
    frame: [
      { rows: [...rimRows, rimRows[0]], finish },
      ...bridges,
      createTemple(fit, design, projectToLens(new Vector3(design.hingeStartX, HINGE_Y))),
    ],
    lens: {
      rows: LENS_RING_RADII.map((radius) =>
        outline.map((point) => projectToLens(lensCenter.clone().lerp(point, radius))),
      ),
      finish: { ...lens, getAlpha: ({ y }) => lerp(...lens.alphas, smoothstep(-0.2, 0.22, y)) },
    },
  };
}
