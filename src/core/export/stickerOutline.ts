import { clamp } from '../math';

/** Pixels with less alpha, such as loose strands of hair, get no outline of their own. */
const MIN_SOLID_ALPHA = 96;

/** Composites straight-alpha RGBA `image` over its own silhouette in white, dilated by `radius` pixels. */
export function addOutline(
  image: { data: Uint8ClampedArray; width: number; height: number },
  radius: number,
): void {
  const { data, width, height } = image;
  const isSolid = (index: number): boolean => data[4 * index + 3] >= MIN_SOLID_ALPHA;
  const kernelSize = 2 * radius + 1;
  const kernel = Float32Array.from(
    { length: kernelSize ** 2 },
    (_, index) =>
      radius - Math.hypot((index % kernelSize) - radius, Math.floor(index / kernelSize) - radius),
  );
  const coverage = new Float32Array(width * height);

  // A disc whose radius grows with the pixel's alpha keeps the antialiasing of the edge.
  function addDisc(centerX: number, centerY: number, alpha: number): void {
    for (let y = Math.max(0, centerY - radius); y <= Math.min(height - 1, centerY + radius); y++) {
      const kernelOffset = (y - centerY + radius) * kernelSize + radius - centerX;
      for (let x = Math.max(0, centerX - radius); x <= Math.min(width - 1, centerX + radius); x++) {
        const value = kernel[kernelOffset + x] + alpha;
        if (value > coverage[y * width + x]) coverage[y * width + x] = value;
      }
    }
  }

  for (let index = 0; index < coverage.length; index++) {
    if (!isSolid(index)) continue;
    if (
      isSolid(index - 1) &&
      isSolid(index + 1) &&
      isSolid(index - width) &&
      isSolid(index + width)
    )
      coverage[index] = 1;
    else addDisc(index % width, Math.floor(index / width), data[4 * index + 3] / 255);
  }

  for (let index = 0, offset = 0; index < coverage.length; index++, offset += 4) {
    const alpha = data[offset + 3] / 255;
    const whiteAlpha = (1 - alpha) * clamp(coverage[index], 0, 1);
    if (whiteAlpha === 0) continue;
    for (let channel = offset; channel < offset + 3; channel++) {
      data[channel] = (alpha * data[channel] + whiteAlpha * 255) / (alpha + whiteAlpha);
    }
    data[offset + 3] = 255 * (alpha + whiteAlpha);
  }
}
