import { fromByteArray, toByteArray } from 'base64-js';
import type { Base64 } from '../../types/binary';

/** Returns bytes that span their whole buffer, so any typed array can view it. */
export function decodeBase64(data: Base64): Uint8Array<ArrayBuffer> {
  return toByteArray(data) as Uint8Array<ArrayBuffer>;
}

export function encodeBase64(view: ArrayBufferView): Base64 {
  return fromByteArray(new Uint8Array(view.buffer, view.byteOffset, view.byteLength));
}
