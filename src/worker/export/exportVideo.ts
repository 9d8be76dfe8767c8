import { VIDEO_FORMAT } from '../../constants/export';
import type { HeadScene } from '../../rendering/headScene';
import type { VideoRequest } from '../../types/exportJobs';
import type { JobContext } from '../../types/mediaWorker';
import { sendBytes } from './sendBytes';
import { encode } from './video/encode';
import type { H264Encoder } from './video/h264Encoder';
import { renderFrames } from './video/renderFrames';
import { createSoundtrack } from './video/soundtrack';
import { createWasmEncoder } from './video/wasmEncoder';
import { createWebCodecsEncoder, WebCodecsError } from './video/webCodecsEncoder';

/** Sends the clip as an MP4 file. If WebCodecs fails, it restarts with the WebAssembly encoder. */
export async function exportVideo(
  headScene: HeadScene,
  request: VideoRequest,
  context: JobContext,
): Promise<void> {
  const soundtrack = await createSoundtrack(request.speech, request.durationS);

  function encodeClip(createEncoder: () => Promise<H264Encoder>): Promise<void> {
    const frames = renderFrames({ ...request, ...VIDEO_FORMAT, ...context, headScene });
    return encode(frames, {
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
