import { applyRamp, clamp, lerp } from '../../math';
import { blurField } from '../../raster/blur';
import { inpaintFields, sampleField } from '../../raster/field';
import { projectToView } from '../camera/photoCamera';
import type { HairContext } from './hairContext';
import { HAIR } from './hairParameters';
import { CELLS_PER_UNIT, getViewX, getViewY, GRID_SIZE } from './viewGrid';

const { depth: DEPTH, bun: BUN, ponytail: PONYTAIL } = HAIR;
const ANCHOR_GRID_SIZE = 64;
const CELLS_PER_ANCHOR = GRID_SIZE / ANCHOR_GRID_SIZE;

/** Returns how far the cover extends to the side that the face is turned to, in `row` of the grid. */
function measureFarWidth({ camera, regions }: HairContext, row: number): number {
  let width: number = DEPTH.rear.minHalfWidth;
  for (let column = 0; column < GRID_SIZE; column++) {
    if (regions.cover[row * GRID_SIZE + column] > 0.5)
      width = Math.max(width, Math.sign(camera.yaw) * getViewX(column));
  }
  return width;
}

/**
 * Returns the depth of the cover's outline: beside the head, and lower down on the torso. What a
 * turned head has on its near side alone, such as a bun, lies behind it.
 */
export function computeOutlineDepths(context: HairContext): Float32Array {
  const { camera, body, regions, bun, ponytail } = context;
  const bunView = bun && projectToView(camera, bun.center);
  const tailZ = ponytail?.end.z ?? 0;
  const [sine, cosine] = [Math.sin(Math.abs(camera.yaw)), Math.cos(camera.yaw)];
  const rearWeight = regions.hasHeadwear ? 0 : applyRamp(DEPTH.rear.yawRamp, Math.abs(camera.yaw));
  const slope = DEPTH.outlineSkew * Math.sin(2 * camera.yaw);
  const depths = new Float32Array(GRID_SIZE ** 2);
  for (let row = 0, cell = 0; row < GRID_SIZE; row++) {
    const weight = applyRamp(DEPTH.hangingYRamp, getViewY(row));
    const tailWeight = ponytail ? applyRamp(PONYTAIL.outlineYRamp, getViewY(row)) : 0;
    const maxSkew = getViewY(row) > 0 ? Infinity : 0;
    const farWidth = rearWeight > 0 ? measureFarWidth(context, row) : 0;
    for (let column = 0; column < GRID_SIZE; column++, cell++) {
      const x = getViewX(column);
      // The rays of a near camera touch the head in front of its widest section.
      const advance = camera.perspective * DEPTH.perspectiveAdvance;
      let headDepth = DEPTH.outline + advance + Math.min(maxSkew, slope * x);
      if (rearWeight > 0 && body.distances[cell] < 0) {
        const rearDepth =
          (farWidth * DEPTH.rear.widthRatio + Math.sign(camera.yaw) * x * cosine) / sine;
        const maxSetback = Math.min(
          DEPTH.rear.maxSetback,
          -DEPTH.rear.slope * body.distances[cell],
        );
        headDepth -= rearWeight * clamp(headDepth - rearDepth, 0, maxSetback);
      }
      if (bun && bunView) {
        const distance = Math.hypot(x - bunView.x, getViewY(row) - bunView.y) - bun.radius;
        headDepth = lerp(headDepth, bunView.z, applyRamp(BUN.outlineRamp, distance));
      }
      const torsoDepth = Math.max(DEPTH.outline, body.depths[cell] + DEPTH.torsoClearance);
      const tailDepth = (tailZ + sine * Math.sign(camera.yaw) * x) / cosine;
      depths[cell] = lerp(lerp(headDepth, torsoDepth, weight), tailDepth, tailWeight);
    }
  }
  return blurField(depths, DEPTH.outlineBlurRadius, 2);
}

/** Returns the depth of the skin along the cover's edge, interpolated over a coarse grid. */
function interpolateEdgeDepths({ body, regions }: HairContext): Float32Array {
  const sums = new Float32Array(ANCHOR_GRID_SIZE ** 2);
  const counts = new Float32Array(sums.length);
  for (let cell = 0; cell < body.depths.length; cell++) {
    if (Math.min(regions.coverDistances[cell], regions.exposedDistances[cell]) < -DEPTH.edgeWidth)
      continue;
    const row = Math.floor(cell / GRID_SIZE / CELLS_PER_ANCHOR);
    const anchor = row * ANCHOR_GRID_SIZE + Math.floor((cell % GRID_SIZE) / CELLS_PER_ANCHOR);
    sums[anchor] += Math.max(body.depths[cell], DEPTH.outline);
    counts[anchor]++;
  }
  const means = sums.map((sum, anchor) => sum / Math.max(1, counts[anchor]));
  return blurField(inpaintFields([means], counts.map(Math.sign))[0], 1);
}

/** Returns the greatest depth of the cover. It rises from exposed skin, and recedes behind it. */
export function computeFrontDepths(context: HairContext): Float32Array {
  const { body, regions, coveredEars, project } = context;
  const edgeDepths = interpolateEdgeDepths(context);
  const { ear } = DEPTH;
  const earDepths = [-1, 1].map((side, index) =>
    coveredEars[index] ? Infinity : project(side * ear.x, ear.y, ear.z).depth,
  );
  const depths = new Float32Array(GRID_SIZE ** 2);
  for (let row = 0, cell = 0; row < GRID_SIZE; row++) {
    // Hair passes behind an exposed ear, and comes forwards above and below it.
    const earOffset = getViewY(row) - ear.y;
    const advance = (earOffset > 0 ? ear.upperAdvance : ear.lowerAdvance) * earOffset ** 2;
    const flattening = regions.isDraped
      ? DEPTH.drapeFlattening * applyRamp(HAIR.bodyYRamp, getViewY(row))
      : 0;
    const maxRise = DEPTH.maxRise * (1 - flattening);
    const isBesideNeck = earOffset < 0 && getViewY(row) > DEPTH.hangingYRamp[0];
    const anchorRow = (row + 0.5) / CELLS_PER_ANCHOR - 0.5;
    for (let column = 0; column < GRID_SIZE; column++, cell++) {
      const distance = -regions.exposedDistances[cell];
      const skinDepth = Math.max(body.depths[cell], DEPTH.outline);
      if (distance < 0) {
        depths[cell] = Math.max(DEPTH.hidden, skinDepth + DEPTH.recessSlope * distance);
        continue;
      }
      const anchorColumn = (column + 0.5) / CELLS_PER_ANCHOR - 0.5;
      const edgeDepth = sampleField(edgeDepths, ANCHOR_GRID_SIZE, anchorColumn, anchorRow);
      const earLimit = earDepths[Number(column >= GRID_SIZE / 2)] + advance;
      const rise = (maxRise * distance) / (distance + DEPTH.halfRiseDistance);
      depths[cell] = Math.max(
        Math.min(Math.max(edgeDepth, skinDepth) + rise, earLimit),
        isBesideNeck ? DEPTH.hidden : body.depths[cell] + rise,
      );
    }
  }
  return blurField(depths, 1);
}

/** Returns the factors that turn a difference from the height field `depths` into a distance. */
export function computeSlopeFactors(depths: Float32Array): Float32Array {
  const factors = new Float32Array(depths.length).fill(1);
  const scale = CELLS_PER_UNIT / 2;
  for (let cell = GRID_SIZE; cell < depths.length - GRID_SIZE; cell++) {
    const slopeX = (depths[cell + 1] - depths[cell - 1]) * scale;
    const slopeY = (depths[cell + GRID_SIZE] - depths[cell - GRID_SIZE]) * scale;
    factors[cell] = 1 / Math.sqrt(1 + slopeX * slopeX + slopeY * slopeY);
  }
  return blurField(factors, 2);
}
