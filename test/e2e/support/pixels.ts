import sharp from 'sharp';

/** Decodes `image` to RGB, resized to a square of `size` pixels if given. */
export async function decodePixels(image: Buffer, size?: number) {
  const { data, info } = await sharp(image)
    .resize(size, size, { fit: 'fill' })
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/**
 * Returns the fraction of pixels inside the normalised `region` in which a channel of two encoded
 * images differs by more than `threshold`.
 */
export async function getChangedPixelRatio(
  firstImage: Buffer,
  secondImage: Buffer,
  {
    region = { left: 0, top: 0, right: 1, bottom: 1 },
    threshold = 24,
    size = undefined as number | undefined,
  } = {},
) {
  const [first, second] = await Promise.all([
    decodePixels(firstImage, size),
    decodePixels(secondImage, size),
  ]);
  const { width, height } = first;
  let pixelCount = 0;
  let changedCount = 0;
  for (let y = Math.floor(region.top * height); y < region.bottom * height; y++) {
    for (let x = Math.floor(region.left * width); x < region.right * width; x++) {
      const offset = 3 * (y * width + x);
      pixelCount += 1;
      if (
        [offset, offset + 1, offset + 2].some(
          (index) => Math.abs(first.data[index] - second.data[index]) > threshold,
        )
      ) {
        changedCount += 1;
      }
    }
  }
  return changedCount / pixelCount;
}
