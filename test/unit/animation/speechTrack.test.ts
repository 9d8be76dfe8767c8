import { createNeutralPose } from '../../../src/core/animation/pose';
import { EXPRESSIONS, VISEME_WEIGHTS } from '../../../src/data/expressions';
import { EXPRESSION_IDS } from '../../../src/types/animation';
import { VISEME_SHAPES } from '../../../src/types/viseme';
import {
  createSpeechTrack,
  expectWeights,
  getWeight,
  listTimes,
  measurePoseDistance,
  sampleTracks,
  UPPER_FACE_REGIONS,
} from './poseFixtures';

const MOUTH = { regions: ['mouth'] };

/** Returns a track list in which `shape` starts at 500 ms, between two cues of `outerShape`. */
function surroundCue(shape, durationMs, outerShape = 'rest', overrides = {}) {
  const outerCue = [outerShape, 500];
  return [createSpeechTrack([outerCue, [shape, durationMs], outerCue], overrides)];
}

describe('speech track', () => {
  it.each(VISEME_SHAPES)('reaches the shape %s in a long cue', (shape) => {
    expectWeights(sampleTracks(surroundCue(shape, 300), 650), VISEME_WEIGHTS[shape], MOUTH);
  });

  it('centres each transition on the cue boundary', () => {
    for (const boundaryMs of [500, 800]) {
      const pose = sampleTracks(surroundCue('A', 300), boundaryMs);
      expectWeights(pose, VISEME_WEIGHTS.A, { ...MOUTH, factor: 0.5 });
    }
  });

  it('undershoots a short vowel', () => {
    const jawRatio =
      getWeight(sampleTracks(surroundCue('A', 40), 520), 'jawOpen') / VISEME_WEIGHTS.A.jawOpen;
    expect(jawRatio).toBeGreaterThan(0.3);
    expect(jawRatio).toBeLessThan(0.7);
  });

  it('rounds the lips before the jaw moves', () => {
    const pose = sampleTracks(surroundCue('O', 300), 430);
    expect(getWeight(pose, 'mouthPucker')).toBeGreaterThan(0.02);
    expect(getWeight(pose, 'jawOpen')).toBe(0);
  });

  it.each([5, 20, 40, 120])('closes the lips in a frame at 30 fps for a %d ms MBP', (duration) => {
    const tracks = surroundCue('MBP', duration, 'A');
    for (const phaseMs of listTimes(0, 33, 1)) {
      const [mostClosedPose] = listTimes(400 + phaseMs, 700, 1000 / 30)
        .map((timeMs) => sampleTracks(tracks, timeMs))
        .sort((first, second) => getWeight(first, 'jawOpen') - getWeight(second, 'jawOpen'));
      expectWeights(mostClosedPose, VISEME_WEIGHTS.MBP, MOUTH);
    }
  });

  it('closes the lips for MBP next to FV, and opens them between two MBP cues', () => {
    expectWeights(sampleTracks(surroundCue('MBP', 20, 'FV'), 510), VISEME_WEIGHTS.MBP, MOUTH);
    const vowelPose = sampleTracks(surroundCue('A', 90, 'MBP'), 545);
    expect(getWeight(vowelPose, 'jawOpen')).toBeGreaterThan(0.75 * VISEME_WEIGHTS.A.jawOpen);
  });

  it('shifts the mouth by audioDelayMs', () => {
    const tracks = surroundCue('A', 300, 'rest', { audioDelayMs: 400 });
    expectWeights(sampleTracks(tracks, 650), VISEME_WEIGHTS.rest, MOUTH);
    expectWeights(sampleTracks(tracks, 1050), VISEME_WEIGHTS.A, MOUTH);
  });

  it.each(EXPRESSION_IDS)('holds the mood %s on the upper face only', (mood) => {
    const pose = sampleTracks(surroundCue('MBP', 100, 'rest', { mood }), 550);
    expectWeights(pose, EXPRESSIONS[mood].morphWeights, { regions: UPPER_FACE_REGIONS });
    expectWeights(pose, VISEME_WEIGHTS.MBP, MOUTH);
  });

  it('nods and raises the brows on a stressed vowel', () => {
    const stressedPose = sampleTracks(surroundCue('A', 250), 580);
    const silentPose = sampleTracks(surroundCue('rest', 250), 580);
    expect(stressedPose.pitch - silentPose.pitch).toBeGreaterThan(1);
    expect(stressedPose.pitch - silentPose.pitch).toBeLessThan(4);
    expect(getWeight(stressedPose, 'browOuterUpLeft')).toBeGreaterThan(0);
    expect(getWeight(silentPose, 'browOuterUpLeft')).toBe(0);
  });

  it('is neutral 0.25 s after a clip that ends with an open mouth', () => {
    const pose = sampleTracks([createSpeechTrack([['A', 500]], { mood: 'anger' })], 750);
    expect(measurePoseDistance(pose, createNeutralPose())).toBe(0);
  });
});
