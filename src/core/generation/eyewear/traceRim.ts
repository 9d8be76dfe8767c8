import type { Point } from '../../../types/layout';
import type { Rgb } from '../../../types/model';
import { clamp } from '../../math';
import { computeMean, smoothProfile } from '../../raster/profile';
import { EYEWEAR } from './eyewearParameters';

const { rayCount, radii } = EYEWEAR;

/** The photo and the accessory mask on the frame's front. */
export interface FrontSampler {
  sampleColor(point: Point): Rgb;
  sampleAccessory(point: Point): number;
}

/** Where a line crosses a bar of the frame, in steps along the line. */
interface Crossing {
  center: number;
  halfWidth: number;
  color: Rgb;
}

/** One value per ray, counter-clockwise from the temple. */
export interface TracedRim {
  /** Returns the rim's centre line, moved outwards by `widthRatio` half-widths plus `margin`. */
  listPoints(widthRatio?: number, margin?: number): Point[];
  halfWidths: number[];
  colors: Rgb[];
  /** The share of the rim that the accessory mask confirms. */
  confirmedShare: number;
}

function measureColorDifference(first: Rgb, second: Rgb): number {
  return Math.sqrt(
    (first[0] - second[0]) ** 2 + (first[1] - second[1]) ** 2 + (first[2] - second[2]) ** 2,
  );
}

const readClamped = <Value>(values: Value[], index: number): Value =>
  values[clamp(index, 0, values.length - 1)];

/** Returns the colours along `line`, and how much each point looks like the middle of a bar. */
function scanLine(
  { sampleColor, sampleAccessory }: FrontSampler,
  line: Point[],
): { colors: Rgb[]; scores: number[] } {
  const colors = line.map(sampleColor);
  const masks = line.map((point) => Math.sqrt(Math.max(0, sampleAccessory(point))));
  const scores = colors.map((color, index) => {
    let ridge = 0;
    for (const offset of EYEWEAR.ridgeOffsets) {
      const before = measureColorDifference(color, readClamped(colors, index - offset));
      const after = measureColorDifference(color, readClamped(colors, index + offset));
      ridge = Math.max(ridge, Math.min(before, after, EYEWEAR.ridgeContrast));
    }
    // The mask fills a dark lens, whose rim is where the mask ends.
    const outside = readClamped(masks, index + EYEWEAR.ridgeOffsets[1]);
    return masks[index] * (1 + ridge / EYEWEAR.ridgeContrast) - outside / 2;
  });
  return { colors, scores };
}

/** Returns the bar at `index` of `colors`. Its edges are halfway to the colours beside it. */
function measureCrossing(colors: Rgb[], index: number): Crossing {
  const reach = Math.round((1.5 * EYEWEAR.halfWidth.max) / radii.step);
  const [before, after] = [-1, 1].map((direction) => {
    const differences = Array.from({ length: reach }, (_, step) =>
      measureColorDifference(colors[index], readClamped(colors, index + direction * (step + 1))),
    );
    const threshold = Math.min(Math.max(...differences) / 2, EYEWEAR.ridgeContrast);
    return differences.findIndex((difference) => difference >= threshold) + 0.5;
  });
  return {
    center: index + (after - before) / 2,
    halfWidth: (before + after) / 2,
    color: colors[index],
  };
}

/** Returns the step on each ray of the smoothest closed path through high `scores` (Viterbi). */
function findClosedPath(scores: number[][]): number[] {
  const { maxJump, smoothness } = EYEWEAR;
  let totals = new Float64Array(radii.count);
  const predecessors: Uint8Array[] = [];
  // Of two turns, the middle one is independent of where the path starts and ends.
  for (let ray = 0; ray < 2 * rayCount; ray++) {
    const links = new Uint8Array(radii.count);
    totals = totals.map((_, step, previous) => {
      let best = -Infinity;
      for (
        let from = Math.max(0, step - maxJump);
        from <= step + maxJump && from < radii.count;
        from++
      ) {
        const total = previous[from] - smoothness * (from - step) ** 2;
        if (total <= best) continue;
        best = total;
        links[step] = from;
      }
      return best + scores[ray % rayCount][step];
    });
    predecessors.push(links);
  }
  const path: number[] = Array(rayCount);
  for (
    let ray = 2 * rayCount - 1, step = totals.indexOf(Math.max(...totals));
    ray >= rayCount / 2;
    ray--
  ) {
    path[ray % rayCount] = step;
    step = predecessors[ray][step];
  }
  return path;
}

/** Returns the periodic `values` without their harmonics above `harmonicCount`. */
function keepHarmonics(values: number[], harmonicCount: number): number[] {
  const kernel = values.map((_, offset) => {
    const angle = (Math.PI * offset) / values.length;
    return offset === 0
      ? 2 * harmonicCount + 1
      : Math.sin((2 * harmonicCount + 1) * angle) / Math.sin(angle);
  });
  return values.map((_, index) =>
    computeMean(values.map((value, other) => value * kernel[Math.abs(index - other)])),
  );
}

/** Traces the rim around `center`. */
export function traceRim(sampler: FrontSampler, center: Point): TracedRim {
  const directions = Array.from({ length: rayCount }, (_, ray) => {
    const angle = (2 * Math.PI * ray) / rayCount;
    return { x: Math.cos(angle), y: EYEWEAR.lensAspect * Math.sin(angle) };
  });
  const locateStep = ({ x, y }: Point, step: number, offset = 0): Point => {
    const radius = radii.min + step * radii.step + offset / Math.sqrt(x * x + y * y);
    return { x: center.x + x * radius, y: center.y + y * radius };
  };
  const scans = directions.map((direction) =>
    scanLine(
      sampler,
      Array.from({ length: radii.count }, (_, step) => locateStep(direction, step)),
    ),
  );
  const path = findClosedPath(scans.map(({ scores }) => scores));
  const crossings = scans.map(({ colors }, ray) => measureCrossing(colors, path[ray]));
  const steps = keepHarmonics(
    crossings.map((crossing, ray) => (crossing.center + path[ray]) / 2),
    EYEWEAR.harmonicCount,
  );
  const widths = crossings.map(
    ({ halfWidth }, ray) =>
      halfWidth * radii.step * Math.hypot(directions[ray].x, directions[ray].y),
  );
  const halfWidths = smoothProfile(widths, 3).map((value) =>
    clamp(value, EYEWEAR.halfWidth.min, EYEWEAR.halfWidth.max),
  );
  return {
    listPoints: (widthRatio = 0, margin = 0) =>
      directions.map((direction, ray) =>
        locateStep(direction, steps[ray], widthRatio * halfWidths[ray] + margin),
      ),
    halfWidths,
    colors: crossings.map(({ color }) => color),
    confirmedShare: computeMean(
      directions.map((direction, ray) =>
        Number(
          sampler.sampleAccessory(locateStep(direction, path[ray])) > EYEWEAR.detection.minMask,
        ),
      ),
    ),
  };
}
