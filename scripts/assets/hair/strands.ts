import { smoothstep } from '../../../src/core/math';
import { createRandom } from '../../../src/core/random';
import { blurField } from '../../../src/core/raster/blur';
import { createField, sampleField } from '../../../src/core/raster/field';

const TENSOR_BLUR_RADIUS = 9;

/** Shares of the source's painted detail, of single strands and of clumps in the result. */
const DETAIL_WEIGHTS = {
  painted: { source: 0.72, strands: 0.58, clumps: 0.36 },
  vertical: { source: 0, strands: 0.85, clumps: 0.65 },
  coiled: { source: 0.5, strands: 0.9, clumps: 1 },
};

/** Lengths are in texels. */
export interface StrandOptions {
  length: number;
  /** Radius of the blur that softens the hairline and the tips. */
  feather: number;
  /** Defaults to `painted`, which follows the strands in the source image. */
  direction?: keyof typeof DETAIL_WEIGHTS;
}

/** Returns the strand angle at each texel: the direction in which `luma` varies least. */
function estimateStrandAngles(luma: Float32Array, alpha: Float32Array): Float32Array {
  const size = Math.sqrt(luma.length);
  const interior = blurField(alpha, 3).map((value) => value ** 8);
  const computeGradient = (stepX: number, stepY: number): Float32Array =>
    createField(
      size,
      (_, x, y) =>
        sampleField(luma, size, x + stepX, y + stepY) -
        sampleField(luma, size, x - stepX, y - stepY),
    );
  const [gradientX, gradientY] = [computeGradient(1, 0), computeGradient(0, 1)];
  const [cosines, sines] = [
    interior.map((weight, index) => weight * (gradientX[index] ** 2 - gradientY[index] ** 2)),
    interior.map((weight, index) => weight * 2 * gradientX[index] * gradientY[index]),
  ].map((component) => blurField(component, TENSOR_BLUR_RADIUS, 3));
  return sines.map((sine, index) => (Math.atan2(sine, cosines[index]) + Math.PI) / 2);
}

/** Returns the line integral convolution of `field` over `length` texels along `angles`. */
function convolveAlongStrands(
  field: Float32Array,
  angles: Float32Array,
  length: number,
): Float32Array {
  const size = Math.sqrt(field.length);
  const [directionsX, directionsY] = [angles.map(Math.cos), angles.map(Math.sin)];
  const stepCount = Math.round(length / 2);
  return field.map((value, startIndex) => {
    let sum = value;
    for (const sign of [-1, 1]) {
      let [x, y] = [startIndex % size, Math.floor(startIndex / size)];
      let [stepX, stepY] = [sign * directionsX[startIndex], sign * directionsY[startIndex]];
      for (let step = 0; step < stepCount; step++) {
        x += stepX;
        y += stepY;
        sum += sampleField(field, size, x, y);
        if (x < 0 || y < 0 || x > size - 1 || y > size - 1) continue;
        const index = Math.round(y) * size + Math.round(x);
        const orientation = stepX * directionsX[index] + stepY * directionsY[index] < 0 ? -1 : 1;
        stepX = orientation * directionsX[index];
        stepY = orientation * directionsY[index];
      }
    }
    return sum / (2 * stepCount + 1);
  });
}

/** Returns `field` with a mean of 0 and a standard deviation of 1 over the opaque texels. */
export function standardizeField(field: Float32Array, alpha: Float32Array): Float32Array {
  const values = field.filter((_, index) => alpha[index] > 0.8);
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  const variance = values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / values.length;
  return field.map((value) => (value - mean) / Math.sqrt(variance));
}

/** Adds strands to the standardised log luma `detail` and frays the edges of `alpha`, in place. */
export function addStrands(
  detail: Float32Array,
  alpha: Float32Array,
  { length, feather, direction = 'painted' }: StrandOptions,
): void {
  const noise = detail.map(createRandom(1));
  const clumpNoise = standardizeField(blurField(noise, 2, 2), alpha);
  const angles =
    direction === 'painted'
      ? estimateStrandAngles(detail, alpha)
      : clumpNoise.map((value) => (direction === 'coiled' ? 2 * value : Math.PI / 2));
  const [strands, clumps] = [noise, clumpNoise].map((field) =>
    standardizeField(convolveAlongStrands(field, angles, length), alpha),
  );
  const source = convolveAlongStrands(detail, angles, length / 6);
  const coverage = convolveAlongStrands(
    blurField(alpha, feather, 2),
    angles,
    Math.min(length / 3, 20),
  );
  const weights = DETAIL_WEIGHTS[direction];
  detail.forEach((_, index) => {
    detail[index] =
      weights.source * source[index] +
      weights.strands * strands[index] +
      weights.clumps * clumps[index];

    const edgeWeight = 4 * coverage[index] * (1 - coverage[index]);
    // Vertical strands fill the image and end at varying distances from its bottom row.
    alpha[index] =
      direction === 'vertical'
        ? smoothstep(
            0.97,
            0.94,
            index / detail.length + 0.009 * strands[index] + 0.008 * clumps[index],
          )
        : smoothstep(0.05, 0.95, coverage[index] - 0.17 * edgeWeight * strands[index]);
  });
}
