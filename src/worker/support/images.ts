import type { Base64, EncodedImage } from '../../types/binary';
import { decodeBase64 } from './base64';

const DEFAULT_JPEG_QUALITY = 0.92;

/** RGBA bytes, row-major from the top. `ImageData` satisfies it. */
interface Pixels {
  data: Uint8ClampedArray | Uint8Array;
  width: number;
  height: number;
}

/** Returns the context of a new canvas in CPU memory, where reading pixels is cheap. */
export function createCanvasContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`no 2D context for width=${width} height=${height}`);
  context.imageSmoothingQuality = 'high';
  return context;
}

/** Decodes an image file. The caller closes the bitmap. */
export function decodeBitmap(
  file: Base64 | Uint8Array<ArrayBuffer>,
  options: ImageBitmapOptions = {},
): Promise<ImageBitmap> {
  const bytes = typeof file === 'string' ? decodeBase64(file) : file;
  return createImageBitmap(new Blob([bytes]), options);
}

/** Decodes an image file to RGBA, stretched to `size` if that is given. */
export async function decodePixels(
  file: Base64 | Uint8Array<ArrayBuffer>,
  size?: { width: number; height: number },
): Promise<ImageData> {
  const bitmap = await decodeBitmap(file);
  const { width, height } = size ?? bitmap;
  const context = createCanvasContext(width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return context.getImageData(0, 0, width, height);
}

/** Uses `toDataURL` because `toBlob` waits for idle time, which a hidden page is rarely given. */
export function encodeCanvas(
  canvas: HTMLCanvasElement,
  mimeType: EncodedImage['mimeType'],
  quality = DEFAULT_JPEG_QUALITY,
): EncodedImage {
  const dataUrl = canvas.toDataURL(mimeType, quality);
  const { width, height } = canvas;
  return { data: dataUrl.slice(dataUrl.indexOf(',') + 1), mimeType, width, height };
}

export function encodePixels(
  { data, width, height }: Pixels,
  mimeType: EncodedImage['mimeType'],
  quality?: number,
): EncodedImage {
  const context = createCanvasContext(width, height);
  const bytes = new Uint8ClampedArray(data.buffer as ArrayBuffer, data.byteOffset, data.length);
  context.putImageData(new ImageData(bytes, width, height), 0, 0);
  return encodeCanvas(context.canvas, mimeType, quality);
}
