/** Over two display frames at 60 Hz. */
const SLOW_DRAW_MS = 36;

interface FramePacer {
  /** Records the start of a draw that another animation frame follows. */
  recordDraw(timeMs: number): void;
  /** Returns true for the one animation frame after a draw that exceeded `SLOW_DRAW_MS`. */
  shouldSkipFrame(timeMs: number): boolean;
}

/** A slow draw blocks the JavaScript thread. Skipping a frame lets it handle pending touches. */
export function createFramePacer(): FramePacer {
  let drawTimeMs = Infinity;
  return {
    recordDraw(timeMs) {
      drawTimeMs = timeMs;
    },
    shouldSkipFrame(timeMs) {
      const durationMs = timeMs - drawTimeMs;
      drawTimeMs = Infinity;
      return durationMs > SLOW_DRAW_MS;
    },
  };
}
