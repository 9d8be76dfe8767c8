import type { Locator, Page } from '@playwright/test';
import { lerp, RADIANS_PER_DEGREE } from '../../../src/core/math';
import type { Point } from '../../../src/types/layout';

/** A touch released in motion starts a fling, during which Chromium suppresses the next tap. */
const HOLD_MS = 150;
const DOUBLE_TAP_INTERVAL_MS = 150;

interface TouchOptions {
  stepCount?: number;
  /** Runs after the last move, while the touches are still down. */
  beforeRelease?: () => Promise<unknown>;
}

/** Returns the page position of `point`, which is normalised to the bounding box of `locator`. */
export async function getPagePoint(locator: Locator, point: Point = { x: 0.5, y: 0.5 }) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + point.x * box.width, y: box.y + point.y * box.height };
}

/** Dispatches real touch events at `getPoints(progress)`, for `progress` from 0 to 1. */
async function dispatchTouches(
  page: Page,
  getPoints: (progress: number) => Point[],
  { stepCount = 12, beforeRelease }: TouchOptions,
) {
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= stepCount; stepIndex++) {
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getPoints(stepIndex / stepCount).map((point, id) => ({ ...point, id })),
    });
  }
  await beforeRelease?.();
  await page.waitForTimeout(HOLD_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/**
 * Dispatches two taps whose timestamps are `DOUBLE_TAP_INTERVAL_MS` apart, however slow the page is.
 * The second is queued at once, or after `beforeSecondTap`.
 */
export async function doubleTapPoint(
  page: Page,
  point: Point,
  beforeSecondTap?: () => Promise<unknown>,
) {
  const session = await page.context().newCDPSession(page);
  const startMs = Date.now();
  const dispatchTap = (timeMs: number) =>
    Promise.all([
      session.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [point],
        timestamp: timeMs / 1000,
      }),
      session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
        timestamp: timeMs / 1000,
      }),
    ]);
  const firstTap = dispatchTap(startMs - DOUBLE_TAP_INTERVAL_MS);
  await beforeSecondTap?.();
  await Promise.all([firstTap, dispatchTap(startMs)]);
  await session.detach();
}

/** Drags one touch between two page positions. */
export function dragTouch(page: Page, start: Point, end: Point, options: TouchOptions = {}) {
  return dispatchTouches(
    page,
    (progress) => [{ x: lerp(start.x, end.x, progress), y: lerp(start.y, end.y, progress) }],
    options,
  );
}

/** Moves two touches that start `radius` from `center`; `rotation` is in clockwise degrees. */
export function pinchTouches(
  page: Page,
  center: Point,
  {
    radius = 30,
    scale = 1,
    rotation = 0,
    ...options
  }: TouchOptions & { radius?: number; scale?: number; rotation?: number },
) {
  const getPoints = (progress: number) => {
    const distance = radius * lerp(1, scale, progress);
    const angle = rotation * progress * RADIANS_PER_DEGREE;
    return [-distance, distance].map((offset) => ({
      x: center.x + offset * Math.cos(angle),
      y: center.y + offset * Math.sin(angle),
    }));
  };
  return dispatchTouches(page, getPoints, options);
}
