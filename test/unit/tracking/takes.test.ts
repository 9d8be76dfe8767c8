import { computePose } from '../../../src/core/animation/computePose';
import { createClip } from '../../../src/core/export/createClip';
import {
  createInitialOptions,
  findOptionsError,
  findSpeechClip,
  PLAIN_BACKDROP,
} from '../../../src/core/export/exportOptions';
import { DEFAULT_APPEARANCE } from '../../../src/core/projects/appearance';
import { createSpeechTrack } from '../../../src/core/speech/speechTrack';
import { decodeTimingFile, encodeTimingFile } from '../../../src/core/speech/timingFile';
import { assembleTake } from '../../../src/core/tracking/assembleTake';
import { createMirrorEncoder } from '../../../src/core/tracking/mirrorEncoder';
import { createAnimationStore } from '../../../src/stores/animationStore';
import { createTestFrame, decodeFrame, flattenPose } from '../../support/poseFrames';

function createTake(durationMs, channels, weights) {
  return assembleTake(
    [0, durationMs].map((tMs) => createTestFrame(tMs, channels, weights)),
    [],
  );
}

function sampleTake(take, timeMs) {
  const tracks = [{ ...createSpeechTrack(take), startMs: 0 }];
  return flattenPose(computePose({ tracks, winks: [], idleSeed: 1 }, timeMs));
}

test('15 tracked frames a second give an even motion at 60, without idle sway', () => {
  let timeMs = 0;
  const { getState } = createAnimationStore({ idleSeed: 1, getTimeMs: () => timeMs });
  const yaws = Array.from({ length: 80 }, (_, index) => {
    timeMs = (1000 * index) / 60;
    if (index % 4 === 0) getState().followFrame(createTestFrame(9000 + timeMs, { yaw: index / 4 }));
    return getState().samplePose().pose.yaw;
  });
  yaws.slice(5).forEach((yaw, index) => expect(yaw - yaws[index + 4]).toBeCloseTo(0.25));
});

test('a lost face holds its pose briefly, then eases out and gives a hint', () => {
  const encodePose = createMirrorEncoder();
  const angles = { yaw: 0, pitch: -12, neutralPitch: -12, roll: 0, gazeYaw: 0, gazePitch: 0 };
  const events = Array.from({ length: 40 }, (_, index) =>
    encodePose(index <= 10 ? { ...angles, weights: { mouthLeft: 1 } } : null, 50 * index, false),
  );
  const weights = events.map(({ frame }) => decodeFrame(frame).mouthRight);
  expect(decodeFrame(events[14].frame)).toMatchObject({ mouthRight: 1, mouthLeft: 0, pitch: 0 });
  expect([weights[0], weights[39], events[14].hint, events[39].hint]).toEqual([
    0,
    0,
    null,
    'noFace',
  ]);
  weights
    .slice(11)
    .forEach((weight, index) => expect(weights[index + 10] - weight).toBeLessThan(0.15));
});

test.each([-200, 300])(
  'audio that starts %i ms after the first frame keeps its time',
  (delayMs) => {
    const samples = new Int16Array(9000);
    samples[6000] = 1234;
    const chunks = [0, 1, 2].map((index) => ({
      data: Buffer.from(samples.buffer, 6000 * index, 6000).toString('base64'),
      sampleRate: 12_000,
      maxStartMs: 5000 + delayMs + [40, 0, 90][index],
    }));
    const { audio, durationMs } = assembleTake(
      [createTestFrame(5000), createTestFrame(7000)],
      chunks,
    );
    const file = new Uint8Array(Buffer.from(audio.data, 'base64'));
    const output = new Int16Array(file.buffer, 44);
    expect(new DataView(file.buffer).getUint32(40, true)).toBe(output.byteLength);
    expect([durationMs, Math.round(output.length / 12)]).toEqual([2000, 2000]);
    expect(Math.abs(output.indexOf(1234) / 12 - (delayMs + 500))).toBeLessThan(15);
  },
);

test('the stored order of channels is fixed', () => {
  const values = Object.assign(Array(58).fill(0), { 0: 100, 3: -250, 6: 100, 23: 50, 57: 25 });
  const data = encodeTimingFile({ visemes: [], words: [], poseFrames: [{ tMs: 0, values }] });
  const expected = { roll: -2.5, eyeBlinkLeft: 1, jawOpen: 0.5, tongueOut: 0.25 };
  expect(decodeFrame(decodeTimingFile(data).poseFrames[0])).toMatchObject(expected);
});

describe("a take's audio", () => {
  const visemes = [
    { tMs: 0, shape: 'A' },
    { tMs: 1000, shape: 'MBP' },
    { tMs: 1060, shape: 'A' },
  ];
  const sampleJaw = (channels, jawOpen, timeMs) =>
    sampleTake({ ...createTake(2000, channels, { jawOpen }), visemes }, timeMs).jawOpen;

  test('closes the lips where the camera missed it, and changes nothing else', () => {
    expect([800, 1030].map((timeMs) => sampleJaw({}, 0.25, timeMs))).toEqual([0.25, 0]);
  });

  test('does not close a mouth that is wide open', () => {
    expect(sampleJaw({}, 0.75, 1030)).toBe(0.75);
  });

  test('drives the mouth where the face was hidden', () => {
    expect(sampleJaw({ presence: 0 }, 0, 800)).toBeGreaterThan(0.5);
  });
});

test.each(['mp4', 'gif'])('the longest take exports as %s with no motion but its own', (format) => {
  const speech = createTake(15_020, { yaw: 8 }, {});
  const clip = { id: 'take', source: 'take', durationMs: speech.durationMs };
  const options = { ...createInitialOptions(clip), format };
  expect([findSpeechClip(options, [clip]), findOptionsError(options, clip)]).toEqual([clip, null]);

  const result = createClip(options, {
    speech,
    backdrop: PLAIN_BACKDROP,
    accessories: DEFAULT_APPEARANCE,
  });
  expect([result.clip.durationMs, result.soundtrack.speech]).toEqual([15_000, null]);
  for (let timeMs = 300; timeMs < 15_000; timeMs += 100) {
    const expected = { yaw: 8, roll: 0, eyeBlinkLeft: 0, mouthSmileLeft: 0 };
    expect(flattenPose(computePose(result.clip.timeline, timeMs))).toMatchObject(expected);
  }
});
