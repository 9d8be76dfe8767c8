import { VISEME_WEIGHTS } from '../../data/expressions';
import {
  createWeightArray,
  MORPH_TARGET_INDICES,
  MORPH_TARGET_NAMES,
} from '../../data/morphTargets';
import type { SpeechTrack } from '../../types/animation';
import type { VisemeShape } from '../../types/viseme';
import { applyRamp, lerp, smoothstep } from '../math';
import { sampleEnvelope } from './curves';
import { listTargetIndices } from './pose';
import { listNearbyCues, type VisemeCue } from './visemeCues';

/** Half-width of the kernel that blends adjacent cues. A shorter cue undershoots its shape. */
const BLEND_RADIUS_MS = 65;
/** Half-width of the kernel for lip rounding, which spreads further into adjacent cues. */
const ROUNDING_RADIUS_MS = 110;

/** Shapes that require lip contact, in ascending priority. They override the blended shape. */
const CONTACT_SHAPES = ['FV', 'MBP'] as const;
const CONTACT_RAMP_MS = 50;
/** Longer than a frame at 30 fps, so that at least one frame shows the full contact. */
const MIN_CONTACT_MS = 36;

/** Over this tracked `jawOpen`, a closure in the audio is a recognition error, as in a laugh. */
const FALSE_CLOSURE_JAW_RAMP = [0.35, 0.6] as const;

const SHAPE_WEIGHTS = Object.fromEntries(
  Object.entries(VISEME_WEIGHTS).map(([shape, weights]) => [shape, createWeightArray(weights)]),
) as Record<VisemeShape, Float32Array>;

const MOUTH_TARGET_INDICES = listTargetIndices('mouth');
const OPENING_TARGET_INDICES = MOUTH_TARGET_INDICES.filter((index) =>
  /jawOpen|Funnel|UpperUp|LowerDown/.test(MORPH_TARGET_NAMES[index]),
);
const { mouthPucker: PUCKER_INDEX, mouthFunnel: FUNNEL_INDEX } = MORPH_TARGET_INDICES;

/** Returns the fraction of a kernel centred on `positionMs` that `cue` covers. */
function computeCoverage(cue: VisemeCue, positionMs: number, radiusMs: number): number {
  return (
    smoothstep(-radiusMs, radiusMs, cue.endMs - positionMs) -
    smoothstep(-radiusMs, radiusMs, cue.startMs - positionMs)
  );
}

/** Returns 1 throughout `cue`, which is extended about its centre to `MIN_CONTACT_MS`. */
function computeContact({ startMs, endMs }: VisemeCue, positionMs: number): number {
  const holdMs = Math.max(endMs - startMs, MIN_CONTACT_MS);
  const onsetMs = (startMs + endMs - holdMs) / 2 - CONTACT_RAMP_MS;
  return sampleEnvelope(positionMs - onsetMs, CONTACT_RAMP_MS, holdMs, CONTACT_RAMP_MS);
}

function computeShapeContact(cues: VisemeCue[], shape: VisemeShape, positionMs: number): number {
  let contact = 0;
  for (const cue of cues) {
    if (cue.shape === shape) contact = Math.max(contact, computeContact(cue, positionMs));
  }
  return contact;
}

/** Closes the tracked lips in `weights` at each m, b and p, which can fall between two frames. */
export function applyLipClosures(
  weights: Float32Array,
  track: SpeechTrack,
  positionMs: number,
): void {
  const cues = listNearbyCues(track, positionMs, ROUNDING_RADIUS_MS);
  const plausibility = 1 - applyRamp(FALSE_CLOSURE_JAW_RAMP, weights[MORPH_TARGET_INDICES.jawOpen]);
  const contact = plausibility * computeShapeContact(cues, 'MBP', positionMs);
  for (const index of OPENING_TARGET_INDICES) weights[index] *= 1 - contact;
}

/** Returns the coarticulated morph weights of the mouth at audio position `positionMs`. */
export function computeMouthWeights(track: SpeechTrack, positionMs: number): Float32Array {
  const weights = new Float32Array(MORPH_TARGET_NAMES.length);
  const cues = listNearbyCues(track, positionMs, ROUNDING_RADIUS_MS);

  for (const cue of cues) {
    const shapeWeights = SHAPE_WEIGHTS[cue.shape];
    const coverage = computeCoverage(cue, positionMs, BLEND_RADIUS_MS);
    const roundingCoverage = computeCoverage(cue, positionMs, ROUNDING_RADIUS_MS);
    for (const index of MOUTH_TARGET_INDICES) {
      const isRounding = index === PUCKER_INDEX || index === FUNNEL_INDEX;
      weights[index] += shapeWeights[index] * (isRounding ? roundingCoverage : coverage);
    }
  }

  for (const shape of CONTACT_SHAPES) {
    const contact = computeShapeContact(cues, shape, positionMs);
    for (const index of MOUTH_TARGET_INDICES) {
      weights[index] = lerp(weights[index], SHAPE_WEIGHTS[shape][index], contact);
    }
  }
  return weights;
}
