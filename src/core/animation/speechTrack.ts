import { createWeightArray, mirrorWeights, MORPH_TARGET_INDICES } from '../../data/morphTargets';
import type { SpeechTrack } from '../../types/animation';
import type { VisemeShape } from '../../types/viseme';
import { smoothstep } from '../math';
import { hashToUnit, sampleEnvelope, sampleNoise } from './curves';
import { addMoodPose } from './expressionTrack';
import { applyLipClosures, computeMouthWeights } from './lipSync';
import { addMorphWeights, type TrackPose } from './pose';
import { addFramePose } from './poseFrames';
import { SPEECH_BLEND_MS } from './timing';
import { listNearbyCues } from './visemeCues';

/** Fades the mouth in, so that a clip without leading silence does not start with a jump. */
const MOUTH_ATTACK_MS = 40;

const VOWEL_SHAPES: readonly VisemeShape[] = ['A', 'E', 'O', 'U'];
/** Vowel duration approximates stress: 0 at `min` ms and 1 at `max` ms. */
const STRESS_DURATION_RANGE = { min: 80, max: 200 };
const ACCENT_ATTACK_MS = 200;
const ACCENT_RELEASE_MS = 380;
/** Time by which the start of a nod precedes its vowel. */
const ACCENT_LEAD_MS = 120;

const NOD_DEGREES = 2.6;
const TURN_DEGREES = 2.8;
const TILT_DEGREES = 1.6;
const BROW_ACCENT_WEIGHT = 0.45;

const BROW_RAISE_WEIGHTS = createWeightArray(mirrorWeights({ browOuterUp: 1, browInnerUp: 0.6 }));

/** Adds a nod and a brow raise on each stressed vowel, and a slow drift of the head. */
function addProsody(pose: TrackPose, track: SpeechTrack, positionMs: number, weight: number): void {
  let nodAccent = 0;
  let browAccent = 0;
  const radiusMs = ACCENT_ATTACK_MS + ACCENT_RELEASE_MS;
  for (const { shape, startMs, endMs } of listNearbyCues(track, positionMs, radiusMs)) {
    if (!VOWEL_SHAPES.includes(shape)) continue;
    const accent =
      smoothstep(STRESS_DURATION_RANGE.min, STRESS_DURATION_RANGE.max, endMs - startMs) *
      sampleEnvelope(positionMs - startMs + ACCENT_LEAD_MS, ACCENT_ATTACK_MS, 0, ACCENT_RELEASE_MS);
    nodAccent += accent;
    browAccent += accent * hashToUnit(track.durationMs, startMs);
  }

  // A mood that lowers the brows suppresses the raise.
  const browRange = BROW_ACCENT_WEIGHT * (1 - pose.morphWeights[MORPH_TARGET_INDICES.browDownLeft]);
  addMorphWeights(pose, BROW_RAISE_WEIGHTS, weight * browRange * Math.tanh(browAccent));
  pose.pitch += weight * NOD_DEGREES * (Math.tanh(nodAccent) - 0.4);
  pose.yaw += weight * TURN_DEGREES * sampleNoise(track.durationMs, positionMs / 900);
  pose.roll += weight * TILT_DEGREES * sampleNoise(track.durationMs + 1, positionMs / 1300);
}

/** Adds the pose of `track` at `elapsedMs` since its start. */
export function addSpeechPose(pose: TrackPose, track: SpeechTrack, elapsedMs: number): void {
  const positionMs = elapsedMs - (track.audioDelayMs ?? 0);
  const releaseWeight = 1 - smoothstep(0, SPEECH_BLEND_MS, positionMs - track.durationMs);
  if (releaseWeight === 0) return;

  const weight = smoothstep(0, SPEECH_BLEND_MS, elapsedMs) * releaseWeight;
  // Where a take has no face, its voice alone drives the portrait.
  let absence = 1;
  if (track.poseFrames) {
    absence -= addFramePose(pose, track.poseFrames, positionMs, weight);
    applyLipClosures(pose.morphWeights, track, positionMs);
  }
  if (absence === 0) return;
  if (track.mood) addMoodPose(pose, track.mood, absence * weight);
  addProsody(pose, track, positionMs, absence * weight);
  const mouthWeight = absence * smoothstep(0, MOUTH_ATTACK_MS, elapsedMs);
  addMorphWeights(pose, computeMouthWeights(track, positionMs), mouthWeight);
}
