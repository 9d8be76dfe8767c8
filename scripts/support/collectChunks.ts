import type { JobOptions } from '../../src/types/mediaWorker';

/** Runs a media worker job that sends chunks, and returns their concatenation. */
export async function collectChunks<Request>(
  runJob: (request: Request, options: JobOptions) => Promise<unknown>,
  request: Request,
  options: JobOptions = {},
): Promise<Buffer> {
  const chunks: Buffer[] = [];
  await runJob(request, {
    ...options,
    onChunk: async (data) => void chunks.push(Buffer.from(data, 'base64')),
  });
  return Buffer.concat(chunks);
}
