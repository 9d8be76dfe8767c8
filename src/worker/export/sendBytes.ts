import type { JobContext } from '../../types/mediaWorker';
import { encodeBase64 } from '../support/base64';

/** In base64, with its RPC envelope, a chunk of this size fits one frame. */
export const CHUNK_BYTE_COUNT = 143 * 1024;

/** Appends `bytes` to the job's output file, waiting for the host to write each chunk. */
export async function sendBytes(
  bytes: Uint8Array,
  { signal, sendChunk }: JobContext,
): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    signal.throwIfAborted();
    await sendChunk(encodeBase64(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT)));
  }
}
