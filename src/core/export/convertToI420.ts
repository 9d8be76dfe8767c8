import type { ImageSize } from '../../types/photo';

const RED_BLUE_MASK = 0x00ff00ff;
const GREEN_MASK = 0x0000ff00;

// BT.709 limited-range luma is (47 R + 157 G + 16 B) / 256 + 16. The factors are shifted so that
// two multiplications of a little-endian RGBA word leave that value in the top byte.
const RED_BLUE_FACTORS = (47 << 16) | 16;
const GREEN_FACTOR = 157 << 8;
const LUMA_BIAS = (16.5 * 256) << 16;
/** The offset of 128 and the rounding term, for sums of four pixels with 14-bit factors. */
const CHROMA_BIAS = 128.5 * 65536;

function computeLumaByte(pixel: number): number {
  const redBlue = Math.imul(pixel & RED_BLUE_MASK, RED_BLUE_FACTORS);
  return (redBlue + Math.imul(pixel & GREEN_MASK, GREEN_FACTOR) + LUMA_BIAS) >>> 24;
}

export function getI420ByteCount({ width, height }: ImageSize): number {
  return 1.5 * width * height;
}

/**
 * Converts `rgba`, whose rows run bottom-up as WebGL reads them, to top-down I420 (BT.709, limited
 * range) in `output`. `width` and `height` are even.
 */
export function convertToI420(
  rgba: Uint8Array,
  { width, height }: ImageSize,
  output: Uint8Array,
): void {
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, width * height);
  const lumaPairs = new Uint16Array(output.buffer, output.byteOffset, pixels.length >> 1);
  const blocksPerRow = width >> 1;
  const chromaPlaneLength = pixels.length >> 2;
  let chromaIndex = pixels.length;

  for (let blockRow = 0; blockRow < height >> 1; blockRow++) {
    let pixelIndex = (height - 1 - 2 * blockRow) * width;
    let pairIndex = blockRow * width;
    // A 2×2 block that equals its predecessor, as on the plain background, reuses these values.
    let topLeft = ~pixels[pixelIndex];
    let topRight = 0;
    let bottomLeft = 0;
    let bottomRight = 0;
    let topPair = 0;
    let bottomPair = 0;
    let blueChroma = 0;
    let redChroma = 0;

    for (let column = 0; column < blocksPerRow; column++, pixelIndex += 2) {
      if (
        pixels[pixelIndex] !== topLeft ||
        pixels[pixelIndex + 1] !== topRight ||
        pixels[pixelIndex - width] !== bottomLeft ||
        pixels[pixelIndex - width + 1] !== bottomRight
      ) {
        topLeft = pixels[pixelIndex];
        topRight = pixels[pixelIndex + 1];
        bottomLeft = pixels[pixelIndex - width];
        bottomRight = pixels[pixelIndex - width + 1];
        topPair = computeLumaByte(topLeft) | (computeLumaByte(topRight) << 8);
        bottomPair = computeLumaByte(bottomLeft) | (computeLumaByte(bottomRight) << 8);
        const redBlue =
          (topLeft & RED_BLUE_MASK) +
          (topRight & RED_BLUE_MASK) +
          (bottomLeft & RED_BLUE_MASK) +
          (bottomRight & RED_BLUE_MASK);
        const green =
          ((topLeft & GREEN_MASK) +
            (topRight & GREEN_MASK) +
            (bottomLeft & GREEN_MASK) +
            (bottomRight & GREEN_MASK)) >>
          8;
        const red = redBlue & 0xffff;
        const blue = redBlue >> 16;
        blueChroma = (7196 * blue - 1649 * red - 5547 * green + CHROMA_BIAS) >> 16;
        redChroma = (7196 * red - 6536 * green - 660 * blue + CHROMA_BIAS) >> 16;
      }
      lumaPairs[pairIndex + blocksPerRow] = bottomPair;
      lumaPairs[pairIndex++] = topPair;
      output[chromaIndex + chromaPlaneLength] = redChroma;
      output[chromaIndex++] = blueChroma;
    }
  }
}
