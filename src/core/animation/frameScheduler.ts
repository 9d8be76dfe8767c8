/** `idle` has only blinks, breathing and sway; `settled` needs no further frame. */
export type FrameMotion = 'active' | 'idle' | 'settled';

const SCHEDULE = {
  activeIntervalMs: 1000 / 60,
  idleIntervalMs: 1000 / 30,
  /** Absorbs the jitter of animation frame times. */
  toleranceMs: 2,
  /** Over two display frames at 60 Hz. */
  slowDrawMs: 36,
  /** One display frame at 60 Hz, with jitter. */
  fastDrawMs: 20,
  /** A slow draw blocks the JavaScript thread, so this ratio of its duration is left for touches. */
  yieldRatio: 0.5,
  /** Consecutive slow draws that lower the resolution. Shader compilation slows the first two. */
  slowDrawCount: 5,
  /** Consecutive fast draws that raise it. Each fall doubles this, so that it does not oscillate. */
  fastDrawCount: 90,
  /** Factor of one step in resolution. */
  resolutionStep: 0.8,
};

export interface FrameScheduler {
  /** Call it on every animation frame, with that frame's time. */
  isFrameDue(timeMs: number, motion: FrameMotion): boolean;
  /** Records that the current animation frame has drawn and has requested the next one. */
  recordDraw(timeMs: number): void;
}

interface FrameSchedulerOptions {
  /** The resolution starts at `max`. */
  resolutionRange: { min: number; max: number };
  onResolutionChange(resolution: number): void;
}

/** Limits the frame rate, and adapts the resolution to the time from a draw to the next frame. */
export function createFrameScheduler({
  resolutionRange,
  onResolutionChange,
}: FrameSchedulerOptions): FrameScheduler {
  let scheduledTimeMs = -Infinity;
  let yieldEndMs = -Infinity;
  let drawTimeMs: number | null = null;
  let stepCount = 0;
  let slowCount = 0;
  let fastCount = 0;
  let requiredFastCount = SCHEDULE.fastDrawCount;

  const getResolution = (): number =>
    Math.max(resolutionRange.min, resolutionRange.max * SCHEDULE.resolutionStep ** stepCount);

  function adaptResolution(durationMs: number): void {
    slowCount = durationMs > SCHEDULE.slowDrawMs ? slowCount + 1 : 0;
    fastCount = durationMs < SCHEDULE.fastDrawMs ? fastCount + 1 : 0;
    const shouldLower =
      slowCount >= SCHEDULE.slowDrawCount && getResolution() > resolutionRange.min;
    if (!shouldLower && (fastCount < requiredFastCount || stepCount === 0)) return;
    stepCount += shouldLower ? 1 : -1;
    if (shouldLower) requiredFastCount *= 2;
    slowCount = fastCount = 0;
    onResolutionChange(getResolution());
  }

  return {
    isFrameDue(timeMs, motion) {
      if (drawTimeMs !== null) {
        const durationMs = timeMs - drawTimeMs;
        drawTimeMs = null;
        adaptResolution(durationMs);
        if (durationMs > SCHEDULE.slowDrawMs) {
          yieldEndMs = timeMs + Math.min(durationMs * SCHEDULE.yieldRatio, SCHEDULE.slowDrawMs);
        }
      }
      const intervalMs = motion === 'idle' ? SCHEDULE.idleIntervalMs : SCHEDULE.activeIntervalMs;
      const dueTimeMs = scheduledTimeMs + intervalMs;
      if (timeMs + SCHEDULE.toleranceMs < Math.max(dueTimeMs, yieldEndMs)) return false;
      // Keeping the schedule's phase yields the same mean rate on 60, 90 and 120 Hz displays.
      scheduledTimeMs = timeMs - dueTimeMs < intervalMs ? dueTimeMs : timeMs;
      return true;
    },

    recordDraw(timeMs) {
      drawTimeMs = timeMs;
    },
  };
}
