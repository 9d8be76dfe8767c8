import { CatmullRomCurve3, Vector3 } from 'three';
import { lerp, smoothstep } from '../../../src/core/math';
import { sampleRange } from '../../../src/rendering/solids/surface';
import {
  createRandomVector,
  parsePoints,
  selectLayerTile,
  type RandomRange,
  type Strand,
} from './strand';

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const PLAIT = { repeatCount: 4.5, halfWidth: 0.115, halfDepth: 0.055, strandWidth: 0.2 };

/** Returns the unit vector at `angle` around `axis` at `position`; 0 is nearest to +X. */
function getAxisNormal(axis: CatmullRomCurve3, position: number, angle: number): Vector3 {
  const tangent = axis.getTangentAt(position);
  return new Vector3(1, 0, 0).projectOnPlane(tangent).normalize().applyAxisAngle(tangent, angle);
}

/** Returns a tail of loose hair around the flat XYZ list `axisPoints`, tied at its start. */
export function createTail(
  {
    axisPoints,
    radius,
    count,
    segmentCount,
  }: { axisPoints: number[]; radius: number; count: number; segmentCount: number },
  getBetween: RandomRange,
): Strand[] {
  const axis = new CatmullRomCurve3(parsePoints(axisPoints));
  return Array.from({ length: count }, (_, index) => {
    const layer = index / count;
    const end = getBetween(0.75, 1);
    const tipOffset = createRandomVector(getBetween, 0.45 * radius * layer);
    const positions = sampleRange(segmentCount, (ratio) => end * ratio ** 1.3);
    const normals = positions.map((position) =>
      getAxisNormal(axis, position, index * GOLDEN_ANGLE + position),
    );
    const points = positions.map((position, segment) => {
      const profile =
        lerp(0.35, 1, smoothstep(0, 0.3, position)) * lerp(1, 0.4, smoothstep(0.45, 1, position));
      return axis
        .getPointAt(position)
        .addScaledVector(normals[segment], radius * profile * lerp(0.55, 1, layer))
        .addScaledVector(tipOffset, position ** 2);
    });
    const { tile, widthScale } = selectLayerTile(layer);
    const brightness = getBetween(0.82, 1.18);
    return {
      points,
      normals,
      width: 0.55 * radius * widthScale,
      tile,
      layer,
      brightness,
      isLoose: true,
      twist: getBetween(-0.5, 0.5),
    };
  });
}

/** Returns three interwoven tubes along the flat XYZ list `axisPoints`. */
export function createPlait(axisPoints: number[]): Strand[] {
  const axis = new CatmullRomCurve3(parsePoints(axisPoints));
  const positions = sampleRange(54, (ratio) => ratio);
  const normals = positions.map((position) => getAxisNormal(axis, position, Math.PI / 2));
  return [0, 1, 2].map((index) => ({
    points: positions.map((position, segment) => {
      const angle = 2 * Math.PI * (PLAIT.repeatCount * position + index / 3);
      const scale = lerp(1.1, 0.75, position) * smoothstep(1.06, 0.92, position);
      return axis
        .getPointAt(position)
        .addScaledVector(
          getAxisNormal(axis, position, 0),
          scale * PLAIT.halfWidth * Math.sin(angle),
        )
        .addScaledVector(normals[segment], scale * PLAIT.halfDepth * Math.sin(2 * angle));
    }),
    normals,
    width: PLAIT.strandWidth,
    tile: 'dense',
    layer: 0.8,
    brightness: 0.95 + 0.08 * index,
    isLoose: true,
    sideCount: 7,
  }));
}
