import fc from 'fast-check';
import { OUTPUT_FORMATS } from '../../../src/constants/export';
import { mixSoundtrack } from '../../../src/core/export/mixSoundtrack';
import { addOutline } from '../../../src/core/export/stickerOutline';
import { createCaptionSprites } from '../../../src/core/export/textSprites';
import { fitText } from '../../../src/worker/export/artwork/fitText';
import { createTestSpeech } from './exportFixtures';

describe('fitText', () => {
  const box = { width: 600, height: 170, maxFontSize: 130, lineHeight: 1 };
  const listGraphemes = (text) =>
    Array.from(new Intl.Segmenter().segment(text), ({ segment }) => segment);
  const measureText = (text) => 0.6 * listGraphemes(text).length;
  const wrapText = (text) => fitText([text], box, measureText).paragraphs[0];

  it('keeps every grapheme of any text inside the box', () => {
    const unit = fc.constantFrom('a', 'W', ' ', '!', '"', '-', '語', 'ب', 'é', '👨‍👩‍👧‍👦', '🇬🇧', '<b>');
    const property = fc.property(
      fc.string({ unit, minLength: 1, maxLength: 80, size: 'max' }),
      (text) => {
        const {
          fontSize,
          paragraphs: [lines],
        } = fitText([text], box, measureText);
        const isVisible = (grapheme) => grapheme !== ' ';

        expect(lines.flatMap(listGraphemes).filter(isVisible)).toEqual(
          listGraphemes(text).filter(isVisible),
        );
        expect(Math.max(...lines.map(measureText)) * fontSize).toBeLessThanOrEqual(box.width);
        expect(lines.length * fontSize).toBeLessThanOrEqual(box.height);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 15 });
  });

  it('balances its lines and keeps punctuation with its word', () => {
    expect(wrapText('Well done, my "old friend"!')).toEqual(['Well done, my', '"old friend"!']);
  });
});

describe('createCaptionSprites', () => {
  const format = OUTPUT_FORMATS.mp4.story;
  const { words } = createTestSpeech('Hi. This sentence needs more than a single page');
  const atlas = {
    captionWords: words.map(({ text }, index) => [
      {
        advance: 36 * text.length,
        offsetY: 0,
        region: { left: index, top: 0, width: 36 * text.length, height: 70 },
      },
    ]),
  };
  const sprites = createCaptionSprites({ captionWords: words, headline: null }, atlas, format);
  const listVisible = (timeMs) =>
    sprites.filter(({ startMs, lifetimeMs }) => startMs <= timeMs && timeMs < startMs + lifetimeMs);
  const joinText = (visible) => visible.map(({ region }) => words[region.left].text).join(' ');

  it('highlights exactly the word that is being spoken', () => {
    for (const { text, startMs, endMs } of words) {
      for (const timeMs of [startMs, endMs - 1]) {
        expect(joinText(listVisible(timeMs).filter(({ color }) => color !== '#FFFFFF'))).toBe(text);
      }
    }
  });

  it('starts a page at each sentence and clears the last', () => {
    expect([0, 300, 900, 1800, 4000].map((timeMs) => joinText(listVisible(timeMs)))).toEqual([
      'Hi.',
      'This sentence',
      'needs more than',
      'a single page',
      '',
    ]);
  });

  it('stays inside the frame and above the bottom fifth of a Story', () => {
    for (const { x, y, width } of sprites) {
      expect(Math.abs(x) + width / 2).toBeLessThan(0.45);
      expect(640 + 720 * y + 35).toBeLessThan(0.8 * 1280);
    }
  });
});

describe('mixSoundtrack', () => {
  const sampleRate = 1000;
  const music = {
    samples: new Float32Array(20_000).fill(0.4),
    greetingId: 'love',
    outroStartMs: 6000,
  };
  const mixSpeech = (level) =>
    mixSoundtrack({
      durationMs: 9000,
      sampleRate,
      music,
      speech: { samples: new Float32Array(2000).fill(level), startMs: 3000 },
    }).samples;

  it('lowers the music by 12 dB under the speech, and ends it with the clip', () => {
    const samples = mixSpeech(0);

    expect([1000, 4000, 5500, 8000, 8999].map((index) => samples[index])).toEqual(
      [0.4, 0.1, 0.4, 0.4, 0].map((level) => expect.closeTo(level)),
    );
    expect(samples).toHaveLength(9000);
  });

  it('keeps the sum of full-scale speech and music below -1 dBFS', () => {
    expect(Math.max(...mixSpeech(1))).toBeLessThan(0.892);
  });
});

test('addOutline surrounds opaque pixels with a round white border', () => {
  const image = { data: new Uint8ClampedArray(4 * 21 * 21), width: 21, height: 21 };
  const getPixel = (x, y) => [...image.data.subarray(4 * (21 * y + x), 4 * (21 * y + x + 1))];
  image.data.set([200, 0, 0, 255], 4 * (21 * 10 + 10));

  addOutline(image, 5);

  expect(getPixel(10, 10)).toEqual([200, 0, 0, 255]);
  expect([getPixel(15, 10), getPixel(13, 14)]).toEqual(Array(2).fill([255, 255, 255, 255]));
  expect([getPixel(16, 10)[3], getPixel(15, 15)[3]]).toEqual([0, 0]);
});
