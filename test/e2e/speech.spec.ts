import { SPEECH_PHRASES } from '../../src/data/speechPhrases';
import { findLongestVisemeTime } from '../support/audioSignals';
import { expect, test } from './support/fixtures';
import { getButton, tapButton } from './support/flows';
import { getChangedPixelRatio } from './support/pixels';
import { captureHead, openDefaultFaceScene } from './support/scene';

const MOUTH_REGION = { left: 0.43, top: 0.58, right: 0.57, bottom: 0.72 };

test('Acceptance check 9: a phrase plays and the mouth follows the audio position', async ({
  page,
}) => {
  const { label, visemes } = SPEECH_PHRASES.find(({ id }) => id === 'birthday')!;
  await openDefaultFaceScene(page);
  await tapButton(page, 'Speech');
  const sheetBox = await page.getByRole('group', { name: 'Speech' }).boundingBox();
  expect(sheetBox!.height).toBeLessThanOrEqual(0.35 * page.viewportSize()!.height);

  // The audio starts at rate 0, so that the test controls its position while wall time advances.
  const elements = await page.evaluateHandle(() => {
    const playedElements: HTMLMediaElement[] = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      playedElements.push(Object.assign(this, { playbackRate: 0 }));
      return play.call(this);
    };
    return playedElements;
  });
  await tapButton(page, label);
  await expect
    .poll(() => elements.evaluate(([audio]) => audio?.readyState >= 3 && !audio.paused))
    .toBe(true);

  const captureShape = async (shape) => {
    await elements.evaluate(
      ([audio], timeMs) => (audio.currentTime = timeMs / 1000),
      findLongestVisemeTime(visemes, shape),
    );
    return captureHead(page);
  };
  const restImage = await captureHead(page);
  const measureChange = (image: Buffer) =>
    getChangedPixelRatio(restImage, image, { region: MOUTH_REGION, threshold: 60 });
  await expect.poll(async () => measureChange(await captureShape('A'))).toBeGreaterThan(0.08);
  const openChange = await measureChange(await captureShape('A'));
  expect(await measureChange(await captureShape('MBP'))).toBeLessThan(openChange / 2);

  await elements.evaluate(([audio]) => (audio.playbackRate = 1));
  await expect(getButton(page, label)).toHaveAttribute('aria-pressed', 'false');
  expect(await elements.evaluate((audios) => audios.map(({ ended }) => ended))).toEqual([true]);
  await expect
    .poll(async () => measureChange(await captureHead(page)))
    .toBeLessThan(openChange / 2);
});
