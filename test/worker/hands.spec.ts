import { expect, test } from '@playwright/test';
import { openMediaWorker } from '../../scripts/support/mediaWorker';
import { openDefaultPhoto } from '../support/photoVariants';

const FRAME_SIZE = 1024;
const WRIST = [600, 900];
/** The knuckle and the tip of each finger, from the thumb on. */
const FINGERS = [
  [560, 860, 475, 770],
  [562, 765, 535, 640],
  [597, 755, 592, 618],
  [630, 762, 645, 635],
  [658, 780, 695, 682],
];

function drawHand() {
  const drawParts = (color, growth) =>
    `<g stroke="${color}" fill="${color}" stroke-linecap="round" stroke-linejoin="round">` +
    FINGERS.map((line) => `<path d="M${line.join(' ')}" stroke-width="${27 + growth}"/>`).join('') +
    `<path d="M562 765 597 755 630 762 658 780 640 885 636 1024 568 1024 565 885Z" stroke-width="${24 + growth}"/></g>`;
  return Buffer.from(
    `<svg width="${FRAME_SIZE}" height="${FRAME_SIZE}"><filter id="blur"><feGaussianBlur stdDeviation="4"/></filter>` +
      `${drawParts('#8A5A42', 5)}<g filter="url(#blur)">${drawParts('#E0AC8E', -6)}</g></svg>`,
  );
}

test('findHands locates a hand before the chest, and none in a portrait without one', async ({
  browser,
}) => {
  const session = await openMediaWorker({
    browser,
    entryPoint: 'test/worker/support/handsPage.ts',
  });
  const findHands = async (overlays) => {
    const frame = await (
      await openDefaultPhoto()
    )
      .resize(FRAME_SIZE)
      .composite(overlays)
      .toBuffer();
    return session.mediaWorker.findHands({ frame: frame.toString('base64') });
  };
  expect(await findHands([])).toEqual([]);
  const hands = await findHands([{ input: drawHand() }]);
  expect(hands).toHaveLength(1);
  const tips = FINGERS.map((line, finger) => [4 * finger + 4, ...line.slice(2)]);
  for (const [index, x, y] of [[0, ...WRIST], ...tips]) {
    const point = hands[0][index];
    expect(Math.hypot(point.x * FRAME_SIZE - x, point.y * FRAME_SIZE - y)).toBeLessThan(35);
  }
  await session.close();
});
