// A packed pixel is the little-endian 32-bit view of opaque RGBA bytes. Integer arithmetic handles
// red and blue in one operation, which makes per-texel loops several times faster.

const OPAQUE = 0xff << 24;

export function viewPackedPixels({ buffer, byteOffset, length }: Uint8ClampedArray): Int32Array {
  return new Int32Array(buffer, byteOffset, length / 4);
}

function clampByte(value: number): number {
  const integer = (value + 0.5) | 0;
  return integer < 0 ? 0 : integer > 255 ? 255 : integer;
}

export function packPixel(red: number, green: number, blue: number): number {
  return OPAQUE | clampByte(red) | (clampByte(green) << 8) | (clampByte(blue) << 16);
}

export function scalePixel(pixel: number, gain: number): number {
  return packPixel((pixel & 255) * gain, ((pixel >> 8) & 255) * gain, ((pixel >> 16) & 255) * gain);
}

/** Returns `first` at the integer `weight` 0 and `second` at 256. */
export function blendPixels(first: number, second: number, weight: number): number {
  const redBlue = Math.imul(first & 0xff00ff, 256 - weight) + Math.imul(second & 0xff00ff, weight);
  const green = Math.imul(first & 0xff00, 256 - weight) + Math.imul(second & 0xff00, weight);
  return OPAQUE | (((redBlue + 0x800080) >> 8) & 0xff00ff) | (((green + 0x8000) >> 8) & 0xff00);
}

/** Returns the bilinear sample of the square `pixels`; `x` and `y` are in 1/256 of a pixel. */
export function samplePixels(pixels: Int32Array, size: number, x: number, y: number): number {
  const column = Math.max(0, Math.min(size - 2, x >> 8));
  const index = Math.max(0, Math.min(size - 2, y >> 8)) * size + column;
  return blendPixels(
    blendPixels(pixels[index], pixels[index + 1], x & 255),
    blendPixels(pixels[index + size], pixels[index + size + 1], x & 255),
    y & 255,
  );
}
