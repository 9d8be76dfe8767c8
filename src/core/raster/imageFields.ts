import type { RgbaImage } from './image';

/** Returns the first `channelCount` channels of the square `image` in [0, 1], box-filtered to `size`. */
export function readImageFields(
  { data, width }: RgbaImage,
  size: number,
  channelCount = 3,
): Float32Array[] {
  const factor = width / size;
  const scale = 1 / (255 * factor * factor);
  return Array.from({ length: channelCount }, (_, channel) => {
    const field = new Float32Array(size * size);
    for (let row = 0, offset = channel; row < width; row++) {
      const start = Math.floor(row / factor) * size;
      for (let cell = start; cell < start + size; cell++) {
        let sum = 0;
        for (let index = 0; index < factor; index++, offset += 4) sum += data[offset];
        field[cell] += sum * scale;
      }
    }
    return field;
  });
}

/** Returns an opaque image of red, green and blue fields in [0, 1], or a grey one of a single field. */
export function createFieldImage([red, green = red, blue = red]: Float32Array[]): RgbaImage {
  const data = new Uint8ClampedArray(4 * red.length).fill(255);
  for (let cell = 0; cell < red.length; cell++) {
    data[4 * cell] = 255 * red[cell];
    data[4 * cell + 1] = 255 * green[cell];
    data[4 * cell + 2] = 255 * blue[cell];
  }
  const size = Math.sqrt(red.length);
  return { data, width: size, height: size };
}
