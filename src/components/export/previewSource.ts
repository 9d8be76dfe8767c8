import type { PreviewScene } from '../../hooks/export/usePreviewScene';
import type { Portrait } from '../../rendering/clip/clipScene';
import type { FrameSource } from '../../rendering/frameSource';
import type { PlaybackStore } from '../../stores/export/playbackStore';

/** Returns the frames of the exported file, at the file's frame rate. */
export function createPreviewSource(
  { scene, clip, output }: PreviewScene,
  portrait: Portrait,
  playbackStore: PlaybackStore,
  isLooping: boolean,
): FrameSource {
  const frameMs = 1000 / output.frameRate;
  let frameTimeMs = clip.posterMs;
  return {
    updateFrame() {
      const timeMs = playbackStore.getState().sampleTime(clip, isLooping);
      frameTimeMs = timeMs === null ? clip.posterMs : timeMs - (timeMs % frameMs);
      return { motion: timeMs === null ? 'settled' : 'active', inputs: [Math.round(frameTimeMs)] };
    },
    drawFrame: (renderer) => scene.drawFrame(renderer, portrait, frameTimeMs),
    subscribe: playbackStore.subscribe,
  };
}
