import { createKeyframe } from '../../data/reactions';
import type { Keyframe, PoseLayer, ScheduledTrack } from '../../types/animation';
import type { Speech } from '../../types/speech';
import { hashToUnit } from '../animation/curves';
import { EXPRESSION_BLEND_MS, getTrackDuration, KEYFRAME_RELEASE_MS } from '../animation/timing';
import { lerp } from '../math';

/** Times in ms and angles in degrees. */
const GESTURE = {
  /** A closed mouth for this long ends a phrase. */
  minPauseMs: 160,
  phraseDuration: { min: 600, max: 1700 },
  turnMs: 300,
  speechYaw: { min: 3, max: 9 },
  expressionYaw: 11,
  glanceYaw: 13,
  /** In time without content, the head turns aside and back once in each such interval. */
  lookAroundMs: 2600,
  lookAroundYaw: 18,
  posterSmileMs: 600,
};

type TimedSpeech = Pick<Speech, 'visemes' | 'words' | 'durationMs' | 'poseFrames'>;

/** Returns the times at which phrases start, and the end of the last: at pauses and between sentences. */
function findPhraseBoundaries({ visemes, words, durationMs }: TimedSpeech): number[] {
  const { min, max } = GESTURE.phraseDuration;
  const pauseEnds = visemes.filter(
    ({ tMs }, index) =>
      visemes[index - 1]?.shape === 'rest' && tMs - visemes[index - 1].tMs >= GESTURE.minPauseMs,
  );
  const clauseStarts = words.filter((_, index) => /[.,!?]$/.test(words[index - 1]?.text ?? ''));
  const candidates = [
    ...pauseEnds.map(({ tMs }) => tMs),
    ...clauseStarts.map(({ startMs }) => startMs),
  ];
  const boundaries = [0];
  for (;;) {
    const previousMs = boundaries[boundaries.length - 1];
    const nextMs = Math.min(
      previousMs + max,
      ...candidates.filter((tMs) => tMs >= previousMs + min),
    );
    if (nextMs > durationMs - min) return [...boundaries, Math.max(durationMs, min)];
    boundaries.push(nextMs);
  }
}

/**
 * Returns a layer in which the head turns at each phrase, the eyes glance aside between some, and the
 * brows mark questions and exclamations. `smileWeight` accompanies the whole speech.
 * A take has its own gestures.
 */
export function createSpeechGestures(
  speech: TimedSpeech,
  startMs: number,
  smileWeight: number,
): PoseLayer {
  if (speech.poseFrames) return { startMs, keyframes: [] };
  const boundaries = findPhraseBoundaries(speech);
  const smile = { mouthSmile: smileWeight, cheekSquint: smileWeight };
  const keyframes = boundaries.slice(1).flatMap((endMs, index): Keyframe[] => {
    const side = (index + speech.visemes.length) % 2 ? 1 : -1;
    const { min, max } = GESTURE.speechYaw;
    const yaw = side * lerp(min, max, hashToUnit(speech.durationMs, index));
    const lastWord = speech.words.filter((word) => word.startMs < endMs).at(-1)?.text ?? '';
    const questionWeight = Number(lastWord.includes('?'));
    const exclamationWeight = Number(lastWord.includes('!'));
    const hasGlance = index % 2 === 0 && index < boundaries.length - 2;
    const endWeights = {
      ...smile,
      browOuterUp: 0.5 * questionWeight,
      browInnerUp: 0.4 * questionWeight,
    };
    const endRotation = { yaw: 0.7 * yaw, roll: -side * (2 + 3 * questionWeight), pitch: 1 };
    return [
      createKeyframe(
        boundaries[index] + GESTURE.turnMs,
        { ...smile, browOuterUp: 0.4 * exclamationWeight, eyeWide: 0.25 * exclamationWeight },
        { yaw, roll: -side, pitch: -1 - 2 * exclamationWeight, breath: 0.5 },
      ),
      createKeyframe(endMs - 200, endWeights, endRotation),
      createKeyframe(endMs - 120, endWeights, {
        ...endRotation,
        gazeYaw: hasGlance ? -side * GESTURE.glanceYaw : 0,
      }),
    ];
  });
  return { startMs, keyframes };
}

/** Returns a layer that shows each expression from another side, and looks around in spare time. */
export function createHeadTurns(tracks: readonly ScheduledTrack[], durationMs: number): PoseLayer {
  const keyframes = tracks.flatMap((track, index): Keyframe[] => {
    if (track.kind !== 'expression') return [];
    const yaw = (index % 2 ? -1 : 1) * GESTURE.expressionYaw;
    const peakMs = track.startMs + EXPRESSION_BLEND_MS;
    return [
      ...(tracks[index - 1]?.kind === 'expression' ? [] : [{ tMs: track.startMs }]),
      { tMs: peakMs, yaw: 0.7 * yaw },
      { tMs: peakMs + track.holdMs, yaw },
    ];
  });

  const lastTrack = tracks.at(-1);
  const spareStartMs = lastTrack ? lastTrack.startMs + getTrackDuration(lastTrack) : 0;
  const spareMs = durationMs - KEYFRAME_RELEASE_MS - spareStartMs;
  const turnCount = Math.floor(spareMs / GESTURE.lookAroundMs);
  for (let index = 0; index < turnCount; index++) {
    const getTime = (ratio: number): number =>
      spareStartMs + (spareMs * (index + ratio)) / turnCount;
    const side = index % 2 ? -1 : 1;
    const yaw = side * GESTURE.lookAroundYaw * lerp(0.6, 1, hashToUnit(durationMs, index));
    const smile = { mouthSmile: 0.55, cheekSquint: 0.35 };
    keyframes.push(
      createKeyframe(getTime(0.05), {}, { gazeYaw: yaw }),
      createKeyframe(getTime(0.3), { browOuterUp: 0.3 }, { yaw, gazeYaw: 1.6 * yaw, pitch: -2 }),
      createKeyframe(getTime(0.45), { browOuterUp: 0.3 }, { yaw, gazeYaw: 1.6 * yaw, pitch: -2 }),
      createKeyframe(getTime(0.5), { browOuterUp: 0.4 }, { yaw, pitch: -2 }),
      createKeyframe(getTime(0.75), smile, { yaw: 0.2 * yaw, roll: 3 * side }),
      createKeyframe(getTime(1), {}),
    );
  }
  return { startMs: 0, keyframes };
}

/** Returns a layer that smiles where a clip loops, since that frame is its thumbnail. */
export function createPosterSmile(durationMs: number): PoseLayer {
  const smile = { mouthSmile: 0.6, cheekSquint: 0.4, eyeSquint: 0.2 };
  const keyframes = [
    createKeyframe(0, smile),
    { tMs: GESTURE.posterSmileMs },
    { tMs: durationMs - GESTURE.posterSmileMs },
    createKeyframe(durationMs, smile),
  ];
  return { startMs: 0, keyframes };
}
