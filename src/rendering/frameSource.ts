import type { WebGLRenderer } from 'three';
import type { FrameMotion } from '../core/animation/frameScheduler';

export interface FrameUpdate {
  motion: FrameMotion;
  /** Everything that the picture depends on. A frame with the same inputs is not drawn again. */
  inputs: readonly unknown[];
}

/** What an on-screen canvas draws. */
export interface FrameSource {
  /** Updates the objects and the camera for the current time. `size` is in points. */
  updateFrame(size: { width: number; height: number }): FrameUpdate;
  drawFrame(renderer: WebGLRenderer): void;
  /** Calls `requestFrame` whenever the picture starts to change. Returns the unsubscribe function. */
  subscribe(requestFrame: () => void): () => void;
}
