import { DEFAULT_HAIR_PLACEMENT, MAX_HAIR_OFFSET } from '../../../src/constants/hair';
import {
  computeOverlayTransform,
  scalePlacement,
  translatePlacement,
} from '../../../src/core/hair/placement';

test('hairScale is clamped to [0.5, 2]', () => {
  expect(
    [0.1, 1.5, 9].map((factor) => scalePlacement(DEFAULT_HAIR_PLACEMENT, factor).hairScale),
  ).toEqual([0.5, 1.5, 2]);
});

test('each offset is clamped independently', () => {
  expect(translatePlacement(DEFAULT_HAIR_PLACEMENT, -9000, 12)).toEqual({
    hairOffsetX: -MAX_HAIR_OFFSET,
    hairOffsetY: 12,
    hairScale: 1,
  });
});

test('an overlay that was rendered at the target placement is not transformed', () => {
  const placement = { hairOffsetX: 40, hairOffsetY: -20, hairScale: 1.3 };
  expect(computeOverlayTransform(placement, placement, 0.25)).toEqual({
    translateX: 0,
    translateY: 0,
    scale: 1,
  });
});

test('an overlay scales about its offset anchor', () => {
  const source = { hairOffsetX: 128, hairOffsetY: 0, hairScale: 1 };
  const { translateX, translateY, scale } = computeOverlayTransform(
    source,
    { ...source, hairScale: 2 },
    0.25,
  );
  const anchor = { x: 128 / 1024, y: 0.25 - 0.5 };
  expect(scale).toBeGreaterThan(1);
  expect(scale * anchor.x + translateX).toBeCloseTo(anchor.x);
  expect(scale * anchor.y + translateY).toBeCloseTo(anchor.y);
});
