import { createFrameScheduler } from '../../../src/core/animation/frameScheduler';

const RESOLUTION_RANGE = { min: 0.5, max: 1.5 };

/** Simulates a display on which a draw delays the next animation frame by `getDrawMs(resolution)`. */
function createDisplay(refreshRate = 60) {
  const resolutions = [RESOLUTION_RANGE.max];
  const scheduler = createFrameScheduler({
    resolutionRange: RESOLUTION_RANGE,
    onResolutionChange: (resolution) => resolutions.push(resolution),
  });
  let frameIndex = 0;
  function runFrames(durationS, motion, getDrawMs = (_resolution) => 1) {
    const counts = { drawCount: 0, skipCount: 0 };
    for (const endIndex = frameIndex + durationS * refreshRate; frameIndex < endIndex;) {
      const timeMs = (frameIndex * 1000) / refreshRate;
      const isDue = scheduler.isFrameDue(timeMs, motion);
      if (isDue) scheduler.recordDraw(timeMs);
      counts[isDue ? 'drawCount' : 'skipCount']++;
      frameIndex += isDue ? Math.ceil((getDrawMs(resolutions.at(-1)) * refreshRate) / 1000) : 1;
    }
    return counts;
  }
  return { runFrames, resolutions };
}

describe.each([60, 90, 120])('at refreshRate=%d', (refreshRate) => {
  test.each([
    ['active', 60],
    ['idle', 30],
  ])('motion=%s draws %d frames a second', (motion, expectedRate) => {
    const { runFrames, resolutions } = createDisplay(refreshRate);
    expect(runFrames(10, motion).drawCount / 10).toBeCloseTo(expectedRate, 0);
    expect(resolutions).toEqual([RESOLUTION_RANGE.max]);
  });
});

test('every slow draw is followed by a free frame, and the resolution stops at its minimum', () => {
  const { runFrames, resolutions } = createDisplay();
  const { drawCount, skipCount } = runFrames(20, 'active', () => 100);
  expect(skipCount).toBeGreaterThanOrEqual(drawCount - 1);
  expect(resolutions.at(-1)).toBe(RESOLUTION_RANGE.min);
});

test('the resolution falls only until draws are no longer slow, and recovers with the GPU', () => {
  const { runFrames, resolutions } = createDisplay();
  const getDrawMs = (resolution) => 30 * resolution ** 2;
  runFrames(20, 'active', getDrawMs);
  expect(getDrawMs(resolutions.at(-1))).toBeLessThan(1000 / 30);
  expect(getDrawMs(resolutions.at(-2))).toBeGreaterThan(1000 / 30);

  runFrames(20, 'active');
  expect(resolutions.at(-1)).toBe(RESOLUTION_RANGE.max);
});
