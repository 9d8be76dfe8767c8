import type { Point } from '../../../types/layout';
import type { Rgb } from '../../../types/model';
import { computeBounds, computeCentroid } from '../../layout/geometry';
import { lerp } from '../../math';
import type { HeadAsset } from '../../mesh/headAsset';
import type { Spectacles } from '../../mesh/spectacles';
import { computeTrimmedMean, sampleImage } from '../../raster/image';
import { computeMean } from '../../raster/profile';
import { computeQuantile } from '../../statistics';
import { projectToPhoto } from '../camera/photoCamera';
import { sampleMask, type ParsedPhoto } from '../parsing/parsedPhoto';
import { CONTROL, getGroupControls, readControls } from '../shape/controls';
import type { FaceShape } from '../shape/faceShape';
import { EYEWEAR } from './eyewearParameters';
import { removeFrame } from './removeFrame';
import { traceRim, type FrontSampler, type TracedRim } from './traceRim';

/** One half of the frame's front. Its X runs outwards from the midpoint of the eyes. */
interface FrontHalf extends FrontSampler {
  mapToPhoto(point: Point): Point;
}

function createFrontHalf(
  { photo, masks }: ParsedPhoto,
  { camera }: FaceShape,
  origin: Point,
  frontZ: number,
  side: number,
): FrontHalf {
  const color = new Float64Array(3);
  const mapToPhoto = ({ x, y }: Point): Point =>
    projectToPhoto(camera, {
      x: origin.x + side * x,
      y: origin.y + y,
      z: frontZ - EYEWEAR.front.wrap * x * x,
    });
  return {
    mapToPhoto,
    sampleColor(point) {
      const { x, y } = mapToPhoto(point);
      sampleImage(photo, x, y, color);
      return [color[0], color[1], color[2]];
    },
    sampleAccessory(point) {
      const { x, y } = mapToPhoto(point);
      return sampleMask(masks.accessory, x, y);
    },
  };
}

/** Returns the height of the bar across the nose, or null if the accessory mask shows none. */
function findBridgeY(front: FrontHalf): number | null {
  const [minY, maxY] = EYEWEAR.bridgeYRange;
  let [moment, totalWeight, maxMask] = [0, 0, 0];
  for (let y: number = minY; y < maxY; y += EYEWEAR.radii.step) {
    const mask = front.sampleAccessory({ x: 0, y });
    moment += y * mask ** 2;
    totalWeight += mask ** 2;
    maxMask = Math.max(maxMask, mask);
  }
  return maxMask < EYEWEAR.detection.minBridgeMask ? null : moment / totalWeight;
}

function measureLensColor(front: FrontHalf, rim: Point[]): Rgb | null {
  const center = computeCentroid(rim);
  const points = rim.map((point) => computeCentroid([center, point]));
  const isDark = computeMean(points.map(front.sampleAccessory)) > EYEWEAR.minDarkLensMask;
  return isDark ? computeTrimmedMean(points.map(front.sampleColor), 0.2, 0.7) : null;
}

/** Returns the counter-clockwise `rim` without the dents that reflections and brows cause. Lenses are convex. */
function removeDents(rim: Point[]): Point[] {
  let points = rim;
  for (let iteration = 0; iteration < EYEWEAR.dentIterationCount; iteration++) {
    points = points.map((point, index, previousPoints) => {
      const [before, after] = [-1, 1].map(
        (offset) => previousPoints[(index + offset + rim.length) % rim.length],
      );
      const turn =
        (point.x - before.x) * (after.y - point.y) - (point.y - before.y) * (after.x - point.x);
      return turn < 0 ? computeCentroid([before, after]) : point;
    });
  }
  return points;
}

/** Returns one symmetric rim: the mean of `trustedRims`, at the distance that all `rims` keep. */
function mergeRims(
  rims: TracedRim[],
  trustedRims: TracedRim[],
): Omit<Spectacles, 'bridge' | 'lensColor'> {
  const outlines = trustedRims.map((rim) => rim.listPoints());
  const mean = outlines[0].map((_, ray) => computeCentroid(outlines.map((points) => points[ray])));
  const { minX, minY, maxY } = computeBounds(mean);
  const shift = computeMean(rims.map((rim) => computeBounds(rim.listPoints()).minX)) - minX;
  // The rays of the upper half come first.
  const splitHalves = <Value>(lists: Value[][]): Value[][] =>
    [1, 0].map((half) =>
      lists.flatMap((values) =>
        values.filter((_, ray) => Math.floor((2 * ray) / values.length) === half),
      ),
    );
  const [bottomWidth, topWidth] = splitHalves(trustedRims.map(({ halfWidths }) => halfWidths)).map(
    (values) => EYEWEAR.widthGain * computeQuantile(values, 0.5),
  );
  const [bottomColor, topColor] = splitHalves(trustedRims.map(({ colors }) => colors)).map(
    (values) => computeTrimmedMean(values, 0.2, 0.75),
  );
  return {
    rim: removeDents(mean.filter((_, ray) => ray % 2 === 0)).map(({ x, y }) => ({
      x: x + shift,
      y,
    })),
    rimHalfWidths: [bottomWidth, Math.max(bottomWidth, topWidth)],
    rimColors: [bottomColor, topColor],
    hingeY: lerp(minY, maxY, EYEWEAR.hingeHeightRatio),
  };
}

/** Measures the person's spectacles, and returns them with a photo that lacks their frame. */
export function liftSpectacles(
  asset: HeadAsset,
  parsed: ParsedPhoto,
  shape: FaceShape,
  positions: Float32Array,
): { spectacles: Spectacles | null; parsed: ParsedPhoto } {
  const controls = readControls(positions, asset.controlIndices);
  const eyes = (['eyeL', 'eyeR'] as const).map((groupId) =>
    computeCentroid(getGroupControls(controls, groupId)),
  );
  const origin = computeCentroid(eyes);
  const frontZ = controls[CONTROL.noseBridge].z + EYEWEAR.front.clearance;
  const halves = [1, -1].map((side) => createFrontHalf(parsed, shape, origin, frontZ, side));
  const bridgeY = findBridgeY(halves[0]);
  if (bridgeY === null) return { spectacles: null, parsed };

  const { lensOffset, detection, removal } = EYEWEAR;
  const center = { x: Math.abs(eyes[0].x - origin.x) + lensOffset.x, y: lensOffset.y };
  const rims = halves.map((half) => traceRim(half, center));
  const { yaw } = shape.camera;
  const nearSide = Number(yaw > 0);
  const trustedRims = (Math.abs(yaw) > EYEWEAR.maxFrontalYaw ? [rims[nearSide]] : rims).filter(
    ({ confirmedShare }) => confirmedShare > detection.minShare,
  );
  if (trustedRims.length === 0) return { spectacles: null, parsed };

  const [outer, inner] = [1, -1].map((sign) =>
    rims.map((rim, side) =>
      rim.listPoints(sign, sign * removal.margin).map(halves[side].mapToPhoto),
    ),
  );
  const frame = mergeRims(rims, trustedRims);
  const bridge = { y: bridgeY, halfHeight: EYEWEAR.bridgeRatio * frame.rimHalfWidths[1] };
  return {
    spectacles: { ...frame, bridge, lensColor: measureLensColor(halves[nearSide], frame.rim) },
    parsed: { ...parsed, photo: removeFrame(parsed, shape, { outer, inner }) },
  };
}
