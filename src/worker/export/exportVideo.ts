import type { ExportRequest } from '../../types/exportJobs';
import type { JobContext } from '../../types/mediaWorker';
import { sendBytes } from './sendBytes';
import { encode } from './video/encode';
import type { CreateEncoder } from './video/h264Encoder';
import { renderFrames, type RenderClipFrame } from './video/renderFrames';
import { createSoundtrack } from './video/soundtrack';
import { createWasmEncoder } from './video/wasmEncoder';
import { createWebCodecsEncoder, WebCodecsError } from './video/webCodecsEncoder';

/** Sends the clip as an MP4 file. If WebCodecs fails, it restarts with the WebAssembly encoder. */
export async function exportVideo(
  renderClipFrame: RenderClipFrame,
  { clip, output: format, ...request }: ExportRequest,
  context: JobContext,
): Promise<void> {
  const soundtrack = await createSoundtrack(request.soundtrack);

  function encodeClip(createEncoder: CreateEncoder): Promise<void> {
    const frames = renderFrames({ ...context, renderClipFrame, clip, frameRate: format.frameRate });
    return encode(frames, {
      format,
      soundtrack,
      createEncoder,
      writeBytes: (bytes) => sendBytes(bytes, context),
    });
  }

  try {
    await encodeClip(createWebCodecsEncoder);
  } catch (error) {
    if (!(error instanceof WebCodecsError)) throw error;
    // No byte has been sent: `encode` writes only after the video encoder has finished.
    await encodeClip(createWasmEncoder);
  }
}
