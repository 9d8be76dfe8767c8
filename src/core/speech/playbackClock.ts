/** A reported position further than this from the extrapolated one causes a direct read. */
const MAX_DEVIATION_MS = 25;

interface PlaybackClock {
  getPositionMs(): number;
  /** Takes the position of a status event, which is stale if the event was queued. */
  reportPosition(positionMs: number): void;
}

/** Extrapolates the position of a player whose `readPositionMs` is too slow for every frame. */
export function createPlaybackClock(
  readPositionMs: () => number,
  getTimeMs: () => number,
): PlaybackClock {
  /** The time of position 0; null until the audio starts. */
  let originMs: number | null = null;

  const synchronizeOrigin = (): number => {
    const positionMs = readPositionMs();
    originMs = positionMs > 0 ? getTimeMs() - positionMs : null;
    return Math.max(0, positionMs);
  };
  const getPositionMs = (): number =>
    originMs === null ? synchronizeOrigin() : getTimeMs() - originMs;

  return {
    getPositionMs,
    reportPosition(positionMs) {
      if (Math.abs(positionMs - getPositionMs()) > MAX_DEVIATION_MS) synchronizeOrigin();
    },
  };
}
