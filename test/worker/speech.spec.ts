import { readFileSync } from 'node:fs';
import path from 'node:path';
import { openMediaWorker } from '../../scripts/support/mediaWorker';
import { encodeWav } from '../../src/core/speech/wav';
import { getBundledClip, SPEECH_PHRASES } from '../../src/data/speechPhrases';
import { VOICE_IDS } from '../../src/types/speech';
import {
  createNoiseGenerator,
  createPcm,
  createVowelGenerator,
  decodeWav,
  getShapeAt,
  measureIntervalLevel,
  sampleTone,
} from '../support/audioSignals';
import { expect, test } from './support/fixtures';

const SENTENCE = 'My father moved five boats to the lake.';

const analyzePcm = (mediaWorker, pcm) =>
  mediaWorker.analyzeSpeech({
    audio: Buffer.from(encodeWav(pcm)).toString('base64'),
    maxDurationMs: 15_000,
  });

/** Returns the fraction of `expected`'s duration in which `actual`, `offsetMs` later, has its shape. */
function measureAgreement(expected, actual, offsetMs) {
  const timesMs = Array.from({ length: expected.durationMs }, (_, timeMs) => timeMs);
  const isEqualAt = (timeMs) =>
    getShapeAt(expected.visemes, timeMs) === getShapeAt(actual.visemes, timeMs + offsetMs);
  return timesMs.filter(isEqualAt).length / timesMs.length;
}

const synthesizeText = (mediaWorker, text, { voiceId = 'male', ...options } = {}) =>
  mediaWorker.synthesizeSpeech({ text, voiceId, regionCode: 'GB' }, options);

const decodeAudio = async (mediaWorker, audio) =>
  decodeWav((await mediaWorker.applyVoiceEffect({ ...audio, effect: 'normal' })).data);

/** Expects sound in every word and open vowel, and silence before the first and after the last. */
function expectAlignment(pcm, { visemes, words, durationMs }) {
  const label = words.map(({ text }) => text).join(' ');
  const vowels = visemes.flatMap(({ tMs, shape }, index) =>
    shape === 'A' ? { startMs: tMs, endMs: visemes[index + 1].tMs } : [],
  );
  for (const { startMs, endMs } of [...words, ...vowels]) {
    expect(measureIntervalLevel(pcm, startMs, endMs), label).toBeGreaterThan(-38);
  }
  expect(measureIntervalLevel(pcm, 0, words[0].startMs - 70), label).toBeLessThan(-40);
  expect(measureIntervalLevel(pcm, words.at(-1).endMs + 100, durationMs), label).toBeLessThan(-40);
}

test('each phrase is under 4.5 s in both voices and aligned with its sound', async ({
  mediaWorker,
  assetReader,
}) => {
  expect(SPEECH_PHRASES.length).toBeGreaterThanOrEqual(12);
  for (const clip of VOICE_IDS.flatMap((voiceId) =>
    SPEECH_PHRASES.map(({ id }) => getBundledClip(id, voiceId)),
  )) {
    expect(clip.durationMs).toBeLessThan(4500);
    expectAlignment(
      await decodeAudio(mediaWorker, { data: await assetReader.readAsset(clip.audioFile) }),
      clip,
    );
  }
});

test('both voices read a sentence with its lip closures and word times, as compressed audio', async ({
  mediaWorker,
}) => {
  for (const voiceId of VOICE_IDS) {
    const { speech } = await synthesizeText(mediaWorker, SENTENCE, { voiceId });
    expect(speech.visemes.filter(({ shape }) => shape === 'MBP')).toHaveLength(3);
    expect(speech.words.map(({ text }) => text)).toEqual(SENTENCE.split(' '));
    expect(Buffer.byteLength(speech.audio.data, 'base64') / speech.durationMs).toBeLessThan(10);
    expectAlignment(await decodeAudio(mediaWorker, speech.audio), speech);
  }
});

test('synthesis reports increasing progress, can be cancelled and rejects overlong speech', async ({
  mediaWorker,
}) => {
  const ratios = [];
  await synthesizeText(mediaWorker, 'Hi. Oluwaseun.', {
    onProgress: (ratio) => ratios.push(ratio),
  });
  expect(new Set(ratios).size).toBeGreaterThanOrEqual(4);
  expect(ratios).toEqual([...ratios.slice(0, -1).sort(), 1]);

  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(synthesizeText(mediaWorker, SENTENCE, options)).rejects.toThrow('cancelled');
  expect(await synthesizeText(mediaWorker, '777,777 '.repeat(9))).toEqual({
    rejection: { reason: 'tooLong' },
  });
});

// The fixture is "I love you. Even more than pizza." at -20 dB between two 500 ms pauses.
test('the ONNX runtime loads where a large shared memory cannot be reserved, as on iOS', async ({
  browser,
}) => {
  const { mediaWorker, page, close } = await openMediaWorker({ browser });
  await page.evaluate(() => {
    WebAssembly.Memory = new Proxy(WebAssembly.Memory, {
      construct(Memory, [descriptor]) {
        if (descriptor.shared && descriptor.maximum > 8192) throw new RangeError('Out of memory');
        return new Memory(descriptor);
      },
    });
  });
  const silence = { samples: new Float32Array(8000), sampleRate: 16_000 };
  expect(await analyzePcm(mediaWorker, silence)).toEqual({ rejection: { reason: 'silent' } });
  await close();
});

test('a quiet AAC recording is trimmed, normalised and lip-synced', async ({ mediaWorker }) => {
  const audio = readFileSync(path.join(__dirname, '../fixtures/speech/recording.m4a'), 'base64');
  const { speech, trimStartMs } = await mediaWorker.analyzeSpeech({ audio, maxDurationMs: 15_000 });
  expect(Math.abs(trimStartMs - 500)).toBeLessThan(100);
  expect(
    measureIntervalLevel(await decodeAudio(mediaWorker, speech.audio), 0, speech.durationMs),
  ).toBeGreaterThan(-20);
  expect(speech.visemes.map(({ shape }) => shape).join(' ')).toMatch(
    /^rest A FV .*U .*E FV .*MBP E A rest$/,
  );
});

test('steady noise leaves a pause closed, and is silent on its own', async ({ mediaWorker }) => {
  const { speech: spoken } = await synthesizeText(mediaWorker, SENTENCE);
  const { samples, sampleRate } = await decodeAudio(mediaWorker, spoken.audio);
  const sampleHiss = createNoiseGenerator();
  const sampleNoise = (time) => 0.05 * sampleHiss() + 0.03 * sampleTone(100, time);
  const periodMs = spoken.durationMs + 1000;
  const sampleSpeech = (time) => samples[Math.round((time % (periodMs / 1000)) * sampleRate)] ?? 0;
  const { speech, trimStartMs } = await analyzePcm(
    mediaWorker,
    createPcm(2 * periodMs, (time) => sampleSpeech(time) + sampleNoise(time)),
  );

  const pause = { durationMs: 1000, visemes: [] };
  expect(measureAgreement(pause, speech, spoken.durationMs - trimStartMs)).toBe(1);
  expect(measureAgreement(pause, speech, periodMs - trimStartMs)).toBeLessThan(0.25);
  expect(await analyzePcm(mediaWorker, createPcm(3000, sampleNoise))).toEqual({
    rejection: { reason: 'silent' },
  });
  expect(
    await analyzePcm(
      mediaWorker,
      createPcm(20, () => 0),
    ),
  ).toEqual({ rejection: { reason: 'silent' } });
});

test('a held, sung vowel keeps its shape from start to end', async ({ mediaWorker }) => {
  for (const [shape, formantsHz] of Object.entries({
    A: [750, 1200, 2600],
    O: [480, 820, 2600],
  })) {
    const { speech } = await analyzePcm(
      mediaWorker,
      createPcm(2000, createVowelGenerator(196, formantsHz)),
    );
    expect(speech.visemes).toEqual([
      { tMs: 0, shape },
      { tMs: 2000, shape: 'rest' },
    ]);
  }
});

test('background music does not move the mouth', async ({ mediaWorker, assetReader }) => {
  const phrase = getBundledClip('thanks', 'male');
  const { samples, sampleRate } = await decodeAudio(mediaWorker, {
    data: await assetReader.readAsset(phrase.audioFile),
  });
  // A chord that is struck twice a second.
  const sampleMusic = (time) =>
    0.05 *
    Math.exp(-4 * (time % 0.5)) *
    [262, 330, 392, 587, 784].reduce((sum, frequency) => sum + sampleTone(frequency, time), 0);
  const { speech, trimStartMs } = await analyzePcm(
    mediaWorker,
    createPcm(
      7000,
      (time) => sampleMusic(time) + (samples[Math.round((time - 2) * sampleRate)] ?? 0),
    ),
  );
  expect(Math.abs(trimStartMs - 2000)).toBeLessThan(200);
  expect(Math.abs(speech.durationMs - phrase.durationMs)).toBeLessThan(400);
});
