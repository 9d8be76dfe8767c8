import { gateVisemes } from '../../../src/core/speech/intervals';
import { normalizeLoudness } from '../../../src/core/speech/loudness';
import { applyHighPass, getDurationMs, measureLevel } from '../../../src/core/speech/pcm';
import { convertPhonesToVisemes } from '../../../src/core/speech/phonemes';
import { trimSilence } from '../../../src/core/speech/trimSilence';
import { detectVoiceActivity } from '../../../src/core/speech/recognition/voiceActivity';
import { shiftPitch } from '../../../src/core/speech/voiceEffects';
import { createNoiseGenerator, createPcm, sampleTone } from '../../support/audioSignals';

const formatVisemes = (visemes) => visemes.map(({ tMs, shape }) => `${tMs}:${shape}`).join(' ');
const createVisemes = (phones: string, phoneMs: number) =>
  convertPhonesToVisemes(
    phones.split(' ').map((phone, index) => ({ phone, endMs: (index + 1) * phoneMs })),
  );

test.each([
  ['SIL M AA1 B', '0:rest 100:MBP 200:A 300:MBP 400:rest'],
  ['TH IH1 N SH S F', '0:TH 100:E 200:DD 300:CH 400:SS 500:FV 600:rest'],
  ['K OW1 R', '0:O 200:U 300:rest'],
  ['AW1', '0:A 65:U 100:rest'],
])('the phones %s have the visemes %s', (phones, expected) => {
  expect(formatVisemes(createVisemes(phones, 100))).toBe(expected);
});

test('an unknown phone is an error', () => {
  expect(() => createVisemes('M QQ', 100)).toThrow('phone=QQ');
});

test('trimSilence keeps margins, shifts the visemes and truncates to maxDurationMs', () => {
  const pcm = createPcm(4000, () => 0.5);
  const visemes = createVisemes('SIL AA M SIL', 1000);
  const trimmed = trimSilence(pcm, visemes)!;
  expect([trimmed.startMs, getDurationMs(trimmed.pcm)]).toEqual([880, 2300]);
  expect(formatVisemes(trimmed.visemes)).toBe('0:rest 120:A 1120:MBP 2120:rest');
  expect([trimmed.pcm.samples[0], trimmed.pcm.samples.at(-1)]).toEqual([0, 0]);
  expect(formatVisemes(trimSilence(pcm, visemes, 500)!.visemes)).toBe('0:rest 120:A 500:rest');
  expect(trimSilence(pcm, createVisemes('SIL', 4000))).toBeNull();
});

test.each([0.003, 1])(
  'normalizeLoudness scales a tone of amplitude %d to -17 dBFS',
  (amplitude) => {
    const { samples } = normalizeLoudness(
      createPcm(3000, (time) => (time < 1 ? amplitude * sampleTone(200, time) : 0)),
    );
    expect(measureLevel(samples.subarray(0, 16_000))).toBeCloseTo(-17, 0);
  },
);

test('normalizeLoudness limits a click without attenuating the rest', () => {
  const pcm = createPcm(2000, (time) => 0.05 * sampleTone(200, time));
  pcm.samples[100] = 1;
  const { samples } = normalizeLoudness(pcm);
  expect(Math.max(...samples)).toBeLessThan(0.9);
  expect(measureLevel(samples.subarray(8000))).toBeCloseTo(-17, 0);
});

test('applyHighPass removes a DC offset from the first sample on', () => {
  expect(
    measureLevel(
      applyHighPass(
        createPcm(100, () => 0.3),
        70,
      ).samples,
    ),
  ).toBe(-120);
});

test.each([
  ['high', 300],
  ['deep', 150],
])('the effect %s shifts 200 Hz to %d Hz and keeps the timing', (effect, expectedFrequency) => {
  const pcm = createPcm(4000, (time) =>
    time >= 2.5 && time < 3.5 ? 0.2 * sampleTone(200, time) : 0,
  );
  const { samples } = shiftPitch(pcm, effect);
  const isLoud = (sample) => sample > 0.05;
  const cycleCount = samples.filter(
    (sample, index) => isLoud(sample) && !isLoud(samples[index - 1]),
  ).length;
  expect(samples).toHaveLength(pcm.samples.length);
  expect(Math.abs(cycleCount - expectedFrequency)).toBeLessThanOrEqual(4);
  expect(Math.abs(samples.findIndex(isLoud) / 16 - 2500)).toBeLessThan(20);
  expect(Math.abs(samples.findLastIndex(isLoud) / 16 - 3500)).toBeLessThan(20);
});

test('detectVoiceActivity ignores hiss, hum and a click, and bridges a short gap', () => {
  const sampleNoise = createNoiseGenerator();
  const isSounding = (time) =>
    (time > 0.3 && time < 0.31) || (time > 1 && time < 1.4) || (time > 1.5 && time < 2);
  const pcm = createPcm(
    3000,
    (time) =>
      0.05 * sampleNoise() +
      0.3 * sampleTone(50, time) +
      (isSounding(time) ? 0.2 * sampleTone(500, time) : 0),
  );
  const { intervals } = detectVoiceActivity(pcm, new Float32Array(100).fill(1));
  expect(intervals).toEqual([{ startMs: 950, endMs: 2050 }]);
  expect(formatVisemes(gateVisemes(createVisemes('F AA IY M', 750), intervals))).toBe(
    '0:rest 950:A 1500:E 2050:rest',
  );
});

test.each([
  ['in a quiet room is', 0.001, 1],
  ['barely above the background is not', 0.06, 0],
])('a wordless sound %s voice activity', (_, backgroundAmplitude, expectedCount) => {
  const sampleNoise = createNoiseGenerator();
  const pcm = createPcm(
    2000,
    (time) => (time > 1 && time < 1.5 ? 0.2 : backgroundAmplitude) * sampleNoise(),
  );
  expect(detectVoiceActivity(pcm, new Float32Array(100)).intervals).toHaveLength(expectedCount);
});
