import { clamp } from '../../math';
import { blurField } from '../../raster/blur';

function multiplyFields(first: Float32Array, second: Float32Array): Float32Array {
  const product = new Float32Array(first.length);
  for (let cell = 0; cell < product.length; cell++) product[cell] = first[cell] * second[cell];
  return product;
}

/**
 * Returns a guided filter (He, Sun and Tang), which moves a mask's edges to those of `guide`: red,
 * green and blue fields in [0, 1]. Colour variance under `epsilon` in a window is no edge.
 */
export function createGuidedFilter(
  guide: Float32Array[],
  radius: number,
  epsilon: number,
): (mask: Float32Array) => Float32Array {
  const means = guide.map((channel) => blurField(channel, radius));
  const computeCovariance = (
    channel: number,
    field: Float32Array,
    fieldMean: Float32Array,
  ): Float32Array => {
    const covariance = blurField(multiplyFields(guide[channel], field), radius);
    const mean = means[channel];
    for (let cell = 0; cell < mean.length; cell++) covariance[cell] -= mean[cell] * fieldMean[cell];
    return covariance;
  };

  // The guide's symmetric covariance matrix per cell, inverted in place.
  const [rr, rg, rb, gg, gb, bb] = [0, 1, 2, 4, 5, 8].map((entry) =>
    computeCovariance(Math.floor(entry / 3), guide[entry % 3], means[entry % 3]),
  );
  for (let cell = 0; cell < rr.length; cell++) {
    const a = rr[cell] + epsilon;
    const d = gg[cell] + epsilon;
    const f = bb[cell] + epsilon;
    const b = rg[cell];
    const c = rb[cell];
    const e = gb[cell];
    const scale = 1 / (a * (d * f - e * e) + b * (c * e - b * f) + c * (b * e - c * d));
    rr[cell] = (d * f - e * e) * scale;
    rg[cell] = (c * e - b * f) * scale;
    rb[cell] = (b * e - c * d) * scale;
    gg[cell] = (a * f - c * c) * scale;
    gb[cell] = (b * c - a * e) * scale;
    bb[cell] = (a * d - b * b) * scale;
  }

  return (mask) => {
    const offset = blurField(mask, radius);
    const slopes = [0, 1, 2].map((channel) => computeCovariance(channel, mask, offset));
    const [red, green, blue] = slopes;
    for (let cell = 0; cell < mask.length; cell++) {
      const r = red[cell];
      const g = green[cell];
      const b = blue[cell];
      red[cell] = rr[cell] * r + rg[cell] * g + rb[cell] * b;
      green[cell] = rg[cell] * r + gg[cell] * g + gb[cell] * b;
      blue[cell] = rb[cell] * r + gb[cell] * g + bb[cell] * b;
      offset[cell] -=
        red[cell] * means[0][cell] + green[cell] * means[1][cell] + blue[cell] * means[2][cell];
    }
    const filtered = blurField(offset, radius);
    slopes.forEach((slope, channel) => {
      const term = multiplyFields(blurField(slope, radius), guide[channel]);
      for (let cell = 0; cell < term.length; cell++) filtered[cell] += term[cell];
    });
    for (let cell = 0; cell < mask.length; cell++) filtered[cell] = clamp(filtered[cell], 0, 1);
    return filtered;
  };
}
