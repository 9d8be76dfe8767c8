/** Returns an in-place radix-2 Fourier transform of `size` points, a power of two. */
export function createFft(size: number): (real: Float64Array, imaginary: Float64Array) => void {
  const angles = Float64Array.from(
    { length: size / 2 },
    (_, index) => (-2 * Math.PI * index) / size,
  );
  const cosines = angles.map(Math.cos);
  const sines = angles.map(Math.sin);
  const reversedIndices = new Uint32Array(size);
  for (let index = 1; index < size; index++) {
    reversedIndices[index] = (reversedIndices[index >> 1] >> 1) | (index & 1 ? size >> 1 : 0);
  }

  const reorderValues = (values: Float64Array): void => {
    for (let index = 0; index < size; index++) {
      const reversedIndex = reversedIndices[index];
      if (reversedIndex <= index) continue;
      const value = values[index];
      values[index] = values[reversedIndex];
      values[reversedIndex] = value;
    }
  };

  return (real, imaginary) => {
    reorderValues(real);
    reorderValues(imaginary);
    for (let span = 1, angleStep = size / 2; span < size; span *= 2, angleStep >>= 1) {
      for (let start = 0; start < size; start += 2 * span) {
        for (let offset = 0; offset < span; offset++) {
          const even = start + offset;
          const odd = even + span;
          const cosine = cosines[offset * angleStep];
          const sine = sines[offset * angleStep];
          const productReal = real[odd] * cosine - imaginary[odd] * sine;
          const productImaginary = real[odd] * sine + imaginary[odd] * cosine;
          real[odd] = real[even] - productReal;
          imaginary[odd] = imaginary[even] - productImaginary;
          real[even] += productReal;
          imaginary[even] += productImaginary;
        }
      }
    }
  };
}
