import { blurField } from '../../../src/core/raster/blur';
import { createField, sampleField } from '../../../src/core/raster/field';

const TENSOR_BLUR_RADIUS = 9;

/** Returns the strand angle at each texel: the direction in which `luma` varies least. */
export function estimateStrandAngles(luma: Float32Array, alpha: Float32Array): Float32Array {
  const size = Math.sqrt(luma.length);
  const interior = blurField(alpha, 3).map((value) => value ** 8);
  const computeGradient = (stepX: number, stepY: number): Float32Array =>
    createField(size, (_, x, y) => sampleField(luma, size, x + stepX, y + stepY) - sampleField(luma, size, x - stepX, y - stepY));
  const [gradientX, gradientY] = [computeGradient(1, 0), computeGradient(0, 1)];
  const [cosines, sines] = [
    interior.map((weight, index) => weight * (gradientX[index] ** 2 - gradientY[index] ** 2)),
    interior.map((weight, index) => weight * 2 * gradientX[index] * gradientY[index]),
  ].map((component) => blurField(component, TENSOR_BLUR_RADIUS, 3));
  return sines.map((sine, index) => (Math.atan2(sine, cosines[index]) + Math.PI) / 2);
}

/** Returns the line integral convolution of `field` over `length` texels along `angles`. */
export function convolveAlongStrands(field: Float32Array, angles: Float32Array, length: number): Float32Array {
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
