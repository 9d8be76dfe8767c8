import type { EncodedImage } from '../types/binary';

export const IMAGE_HEADER_BYTE_COUNT = 12;

/**
 * Returns the format for a decoded copy of the file that starts with `header`: JPEG for the camera
 * formats JPEG and HEIC, and PNG for every other format, which can have alpha.
 */
export function selectDecodedMimeType(header: Uint8Array): EncodedImage['mimeType'] {
  const isJpeg = header[0] === 0xff && header[1] === 0xd8;
  const isHeic = /^ftyp(hei[cx]|mif1)$/.test(String.fromCharCode(...header.subarray(4, 12)));
  return isJpeg || isHeic ? 'image/jpeg' : 'image/png';
}
