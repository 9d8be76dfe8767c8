import { CatmullRomCurve3, Vector3 } from 'three';
import { lerp, smoothstep } from '../../../src/core/math';
import { sampleRange } from '../../../src/rendering/solids/surface';
import { BODY_MAP, getRadialDirection, measureHeight } from './referenceHead';
import {
  createRandomVector,
  getTangent,
  measureDistances,
  parsePoints,
  selectLayerTile,
  type RandomRange,
  type Strand,
} from './strand';

const SAMPLE_COUNT = 60;
const MIN_HEIGHT = 0.018;
/** Below this height, hair clears the torso by moving forwards or backwards. */
const SHOULDER_Y = -1.5;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** Hair that fills the surface between guide curves. Lengths are in head space units. */
export interface GuidedHair {
  /** Flat XYZ lists of equal length. Points above the ears are projected onto the skull. */
  guides: number[][];
  count: number;
  segmentCount: number;
  width: number;
  /** The distance from the innermost layer to the outermost. */
  thickness: number;
  clumpCount: number;
  /** The range of positions along the guides, from 0 to 1, at which strands end. */
  endRange: [min: number, max: number];
  /** Strands start this far before their end. By default they start with the guides. */
  length?: number;
  /** Inner strands start up to this position along the guides. */
  maxStart?: number;
  wave?: { amplitude: number; length: number };
  /** The random displacement of tips. */
  tipJitter: number;
  /** The amplitude of each strand's own slow wave. */
  drift?: number;
  maxTwist?: number;
  overrides?: Partial<Strand>;
}

/** Returns `segmentCount + 1` of `points`, more of them where the path bends. */
function resamplePath(points: Vector3[], segmentCount: number): Vector3[] {
  let cost = 0;
  const costs = points.map((point, index) => {
    if (index === 0) return 0;
    const angle = getTangent(points, index).angleTo(getTangent(points, index - 1));
    const length = point.distanceTo(points[index - 1]);
    return (cost += Math.sqrt(length * (angle + 0.3 * length)));
  });
  return sampleRange(segmentCount, (ratio) => {
    const index = Math.max(
      1,
      costs.findIndex((value) => value >= ratio * cost),
    );
    const fraction = (ratio * cost - costs[index - 1]) / (costs[index] - costs[index - 1]);
    return points[index - 1].clone().lerp(points[index], fraction);
  });
}

function smoothPath(points: Vector3[], passCount: number): Vector3[] {
  const smoothed = points.map((point, index) =>
    points[index - 1] && points[index + 1]
      ? points[index - 1]
          .clone()
          .add(points[index + 1])
          .add(point)
          .divideScalar(3)
      : point,
  );
  return passCount > 1 ? smoothPath(smoothed, passCount - 1) : smoothed;
}

/** Returns `point` on the skull or, where loose hair hangs, outside the ears, neck and torso. */
function supportPoint(point: Vector3, isLoose: boolean): Vector3 {
  while (isLoose && point.y < SHOULDER_Y && measureHeight(point, BODY_MAP) < 0) {
    point.z += 0.01 * Math.sign(point.z);
  }
  const hangingLift = Math.max(0, MIN_HEIGHT - measureHeight(point, BODY_MAP));
  const hangingWeight = isLoose ? smoothstep(0.6, 0.1, point.y) : 0;
  const lift = lerp(MIN_HEIGHT - measureHeight(point), hangingLift, hangingWeight);
  return point.addScaledVector(getRadialDirection(point), lift);
}

export function createGuidedStrands(hair: GuidedHair, getBetween: RandomRange): Strand[] {
  const { count, thickness, clumpCount, endRange, wave, tipJitter, maxTwist = 0.4 } = hair;
  const isLoose = hair.overrides?.isLoose ?? true;
  const guides = hair.guides.map(parsePoints);
  const crossCurves = guides[0].map(
    (_, index) =>
      new CatmullRomCurve3(
        guides.map((guide) => guide[index]),
        false,
        'catmullrom',
      ),
  );
  const clumps = sampleRange(clumpCount - 1, (position) => ({
    position,
    end: getBetween(...endRange),
    phase: 4 * position + getBetween(-0.9, 0.9),
    heightScale: getBetween(0.78, 1.15),
    brightness: getBetween(0.78, 1.2),
    tipOffset: createRandomVector(getBetween, tipJitter),
  }));

  return Array.from({ length: count }, (_, index) => {
    const layer = index / (count - 1);
    const { tile, widthScale } = { ...selectLayerTile(layer), ...hair.overrides };
    // Dense strips keep away from the first guide, so that the edge at the face is soft.
    const position = lerp(
      tile === 'dense' ? 0.4 * hair.width : 0,
      1,
      ((index * GOLDEN_RATIO) % 1) ** 1.2,
    );
    const clump = clumps[Math.round(position * (clumpCount - 1))];
    const curve = new CatmullRomCurve3(
      crossCurves.map((crossCurve, knot) =>
        crossCurve.getPoint(
          lerp(position, clump.position, (0.9 * layer * knot) / crossCurves.length),
        ),
      ),
    );
    const end = lerp(getBetween(...endRange), clump.end, hair.length ? 0 : 0.5);
    const start = hair.length
      ? Math.max(0, end - hair.length / curve.getLength())
      : (hair.maxStart ?? 0.01) * (1 - layer) * getBetween(0.5, 1);
    const basePath = smoothPath(
      sampleRange(SAMPLE_COUNT, (ratio) =>
        supportPoint(curve.getPointAt(lerp(start, end, ratio)), isLoose),
      ),
      3,
    );

    const strayScale = tile === 'sparse' ? 2.2 : 1;
    const distances = measureDistances(basePath);
    const tipOffset = createRandomVector(getBetween, 0.6 * tipJitter * strayScale).add(
      clump.tipOffset,
    );
    const [driftPhase, driftFrequency] = [getBetween(0, 7), getBetween(1.5, 4)];
    const path = basePath.map((point, sample) => {
      const distance = distances[sample];
      const normal = getRadialDirection(point);
      const side = getTangent(basePath, sample).cross(normal);
      const rootWeight = 1 - Math.exp(-distance / 0.17 - (hair.length ?? 0));
      const drift =
        (hair.drift ?? 0.025) * strayScale * Math.sin(driftPhase + driftFrequency * distance);
      const waveAngle = wave ? clump.phase + (2 * Math.PI * point.y) / wave.length : 0;
      const waveAmplitude = (wave?.amplitude ?? 0) * smoothstep(0.7, -0.7, point.y);
      const height =
        layer * (thickness * clump.heightScale + 0.6 * drift) +
        0.6 * waveAmplitude * (1 + Math.cos(waveAngle));
      return point
        .clone()
        .addScaledVector(normal, rootWeight * height)
        .addScaledVector(side, rootWeight * (drift + waveAmplitude * Math.sin(waveAngle)))
        .addScaledVector(tipOffset, layer * (sample / SAMPLE_COUNT) ** 3);
    });
    const points = resamplePath(path, hair.segmentCount);
    return {
      points,
      normals: points.map(getRadialDirection),
      width: hair.width * (hair.overrides?.tile ? getBetween(0.85, 1.15) : widthScale),
      tile,
      layer,
      brightness: clump.brightness * getBetween(0.84, 1.16),
      isLoose,
      twist: getBetween(-maxTwist, maxTwist),
      ...hair.overrides,
    };
  });
}
