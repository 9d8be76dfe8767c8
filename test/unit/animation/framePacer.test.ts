import { createFramePacer } from '../../../src/core/animation/framePacer';

test.each([
  [17, false],
  [34, false],
  [50, true],
])('after a draw of %i ms, skipping one frame is %s', (durationMs, isSkipped) => {
  const pacer = createFramePacer();
  expect(pacer.shouldSkipFrame(1000)).toBe(false);
  pacer.recordDraw(1000);
  expect(pacer.shouldSkipFrame(1000 + durationMs)).toBe(isSkipped);
  expect(pacer.shouldSkipFrame(2000)).toBe(false);
});
