import { EXPRESSIONS, VISEME_WEIGHTS } from '../../../src/data/expressions';
import { createAnimationStore } from '../../../src/stores/animationStore';
import {
  createExpressionTrack,
  createSpeechTrack,
  expectWeights,
  getWeight,
  listTimes,
} from './poseFixtures';

const MOUTH = { regions: ['mouth'] };
const SPEECH_TRACK = createSpeechTrack([
  ['rest', 300],
  ['A', 300],
  ['MBP', 80],
  ['O', 300],
]);

function createTestStore(idleSeed = null) {
  const originMs = 50_000;
  let timeMs = originMs;
  const store = createAnimationStore({ idleSeed, getTimeMs: () => timeMs });
  const sampleAt = (elapsedMs) => {
    timeMs = originMs + elapsedMs;
    return store.getState().samplePose();
  };
  return { store, actions: store.getState(), sampleAt };
}

describe('animation store', () => {
  it('notifies subscribers when a track starts and ends, and on no other frame', () => {
    const { store, actions, sampleAt } = createTestStore();
    const playingKinds = [];
    store.subscribe(({ playingTrack }) => playingKinds.push(playingTrack?.kind));
    actions.playTrack(createExpressionTrack('anger'));
    listTimes(0, 4000, 16).forEach(sampleAt);
    expect(playingKinds).toEqual(['expression', undefined]);
  });

  it('requests frames only while something moves', () => {
    const { actions, sampleAt } = createTestStore();
    expect(sampleAt(0).motion).toBe('settled');
    actions.playWink('left');
    expect([299, 300].map((timeMs) => sampleAt(timeMs).motion)).toEqual(['active', 'settled']);
    actions.playTrack(createExpressionTrack('anger', { isLooping: true }));
    expect(sampleAt(60_000).motion).toBe('active');
    actions.stopTrack();
    expect([60_399, 60_400].map((timeMs) => sampleAt(timeMs).motion)).toEqual([
      'active',
      'settled',
    ]);
  });

  it('never settles with idle motion', () => {
    expect(createTestStore(1).sampleAt(60_000).motion).toBe('idle');
  });

  it.each([
    [1, 1],
    [null, 0],
  ])('with idleSeed=%s, greets and flinches with weight %d', (idleSeed, expectedWeight) => {
    const { actions, sampleAt } = createTestStore(idleSeed);
    actions.playGreeting();
    expect(getWeight(sampleAt(1200).pose, 'mouthSmileLeft')).toBeCloseTo(expectedWeight);
    actions.playFlinch();
    const { pose } = sampleAt(1350);
    expect(getWeight(pose, 'eyeBlinkLeft')).toBeCloseTo(expectedWeight);
    expect(getWeight(pose, 'mouthSmileLeft')).toBeCloseTo(expectedWeight);
  });

  it('does not replace a playing track with the greeting', () => {
    const { store, actions } = createTestStore(1);
    actions.playTrack(SPEECH_TRACK);
    actions.playGreeting();
    expect(store.getState().playingTrack).toBe(SPEECH_TRACK);
  });

  it('turns the eyes, then the head, to a held finger, and back to the camera on release', () => {
    const { actions, sampleAt } = createTestStore();
    actions.followTouch({ x: 1.5, y: 0.5 });
    const [early, late] = [120, 1000].map(sampleAt);
    expect([early.motion, late.motion]).toEqual(['active', 'settled']);
    expect(early.pose.gazeYaw + early.pose.yaw).toBeCloseTo(late.pose.gazeYaw + late.pose.yaw);
    expect(late.pose.yaw).toBeGreaterThan(1.5 * early.pose.yaw);
    expect(late.pose.gazeYaw).toBeGreaterThan(10);
    expect(late.pose.gazePitch).toBeLessThan(0);

    actions.followTouch(null);
    expect(sampleAt(1000).pose.gazeYaw).toBeCloseTo(late.pose.gazeYaw);
    sampleAt(2000);
    expect(actions.samplePose({ yaw: 12, pitch: 0 }).pose).toMatchObject({ yaw: 0, gazeYaw: 12 });
  });

  it('follows the audio position through a late start, a stalled frame and stalled audio', () => {
    const { store, actions, sampleAt } = createTestStore();
    let positionMs = 0;
    store.setState({ getAudioPositionMs: () => positionMs });
    actions.playTrack(SPEECH_TRACK);
    expectWeights(sampleAt(450).pose, VISEME_WEIGHTS.rest, MOUTH);

    positionMs = 450;
    expectWeights(sampleAt(900).pose, VISEME_WEIGHTS.A, MOUTH);

    positionMs = 640;
    expectWeights(sampleAt(5000).pose, VISEME_WEIGHTS.MBP, MOUTH);
    expect(store.getState().playingTrack).toBe(SPEECH_TRACK);
  });

  it('closes the mouth from its last shape when the player stops and rewinds', () => {
    const { store, actions, sampleAt } = createTestStore();
    let positionMs = 450;
    store.setState({ getAudioPositionMs: () => positionMs });
    actions.playTrack(SPEECH_TRACK);
    sampleAt(500);
    positionMs = 0;
    actions.stopTrack('speech');
    expectWeights(sampleAt(625).pose, VISEME_WEIGHTS.A, { ...MOUTH, factor: 0.5 });
    expectWeights(sampleAt(750).pose, {});
  });

  it('ignores the end of speech that another track has replaced', () => {
    const { actions, sampleAt } = createTestStore();
    actions.playTrack(SPEECH_TRACK);
    actions.playTrack(createExpressionTrack('anger'));
    actions.stopTrack('speech');
    expectWeights(sampleAt(1000).pose, EXPRESSIONS.anger.morphWeights);
  });
});
