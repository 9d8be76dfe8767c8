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

/** The last bytes of a JPEG (the EOI marker) and of a PNG (the IEND chunk's checksum). */
const IMAGE_TRAILERS = [
  [0xff, 0xd9],
  [0xae, 0x42, 0x60, 0x82],
];

/** Returns false for a truncated JPEG or PNG, which decoders and expo-gl accept without an error. */
export function isImageComplete(bytes: Uint8Array): boolean {
  return IMAGE_TRAILERS.some((trailer) =>
    trailer.every((byte, index) => bytes[bytes.length - trailer.length + index] === byte),
  );
}
