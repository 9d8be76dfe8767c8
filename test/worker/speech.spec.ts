import { readFileSync } from 'node:fs';
import path from 'node:path';
import { encodeWav } from '../../src/core/speech/wav';
import { SPEECH_PHRASES } from '../../src/data/speechPhrases';
import {
  createNoiseGenerator,
  createPcm,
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

test('each of at least 12 phrases is under 4.5 s and sounds where its mouth is open', async ({
  mediaWorker,
  assetReader,
}) => {
  expect(SPEECH_PHRASES.length).toBeGreaterThanOrEqual(12);
  for (const { audioFile, durationMs, visemes } of SPEECH_PHRASES) {
    const data = await assetReader.readAsset(audioFile);
    const pcm = decodeWav(
      (await mediaWorker.applyVoiceEffect({ data, format: 'mp3', effect: 'normal' })).data,
    );
    expect(durationMs).toBeLessThan(4500);
    expect(pcm.samples.length / pcm.sampleRate).toBeCloseTo(durationMs / 1000, 1);
    expect(measureIntervalLevel(pcm, 0, visemes[1].tMs - 45), audioFile).toBeLessThan(-40);
    visemes.forEach(({ tMs, shape }, index) => {
      if (shape === 'A')
        expect(measureIntervalLevel(pcm, tMs, visemes[index + 1].tMs), audioFile).toBeGreaterThan(
          -35,
        );
    });
  }
});

test('three distinct voices read a sentence with its lip closures', async ({ mediaWorker }) => {
  const files = new Set();
  for (const voiceId of ['slt', 'rms', 'awb']) {
    const { speech } = await mediaWorker.synthesizeSpeech({ text: SENTENCE, voiceId });
    expect(speech.visemes.filter(({ shape }) => shape === 'MBP')).toHaveLength(3);
    files.add(speech.audio);
  }
  expect(files.size).toBe(3);
});

test('text is never read as an option, and overlong speech is rejected', async ({
  mediaWorker,
}) => {
  const synthesizeText = (text) => mediaWorker.synthesizeSpeech({ text, voiceId: 'slt' });
  expect(await synthesizeText('--help')).toEqual(await synthesizeText('help'));
  expect(await synthesizeText('-5')).toEqual(await synthesizeText('minus five'));
  expect(await synthesizeText('777,777 '.repeat(6))).toEqual({ rejection: 'tooLong' });
});

// The fixture is the phrase `love` at -20 dB between two 500 ms pauses, in a phone's format.
test('a quiet AAC recording is trimmed, normalised and lip-synced', async ({ mediaWorker }) => {
  const phrase = SPEECH_PHRASES.find(({ id }) => id === 'love')!;
  const audio = readFileSync(path.join(__dirname, '../fixtures/speech/recording.m4a'), 'base64');
  const { speech } = await mediaWorker.analyzeSpeech({ audio, maxDurationMs: 15_000 });
  expect(Math.abs(speech.trimStartMs - 500)).toBeLessThan(100);
  expect(Math.abs(speech.durationMs - phrase.durationMs)).toBeLessThan(200);
  expect(measureIntervalLevel(decodeWav(speech.audio), 0, speech.durationMs)).toBeGreaterThan(-20);
  expect(measureAgreement(phrase, speech, 500 - speech.trimStartMs)).toBeGreaterThan(0.55);
});

test('steady noise leaves a pause closed, and is silent on its own', async ({ mediaWorker }) => {
  const { speech: spoken } = await mediaWorker.synthesizeSpeech({ text: SENTENCE, voiceId: 'rms' });
  const { samples, sampleRate } = decodeWav(spoken.audio);
  const sampleHiss = createNoiseGenerator();
  const sampleNoise = (time) => 0.05 * sampleHiss() + 0.03 * sampleTone(100, time);
  const periodMs = spoken.durationMs + 1000;
  const sampleSpeech = (time) => samples[Math.round((time % (periodMs / 1000)) * sampleRate)] ?? 0;
  const { speech } = await analyzePcm(
    mediaWorker,
    createPcm(2 * periodMs, (time) => sampleSpeech(time) + sampleNoise(time)),
  );

  const pause = { durationMs: 1000, visemes: [] };
  expect(measureAgreement(pause, speech, spoken.durationMs - speech.trimStartMs)).toBe(1);
  expect(measureAgreement(pause, speech, periodMs - speech.trimStartMs)).toBeLessThan(0.25);
  expect(await analyzePcm(mediaWorker, createPcm(3000, sampleNoise))).toEqual({
    rejection: 'silent',
  });
  expect(
    await analyzePcm(
      mediaWorker,
      createPcm(20, () => 0),
    ),
  ).toEqual({ rejection: 'silent' });
});
