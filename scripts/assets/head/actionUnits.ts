import { Vector3 } from 'three';
import { smoothstep } from '../../../src/core/math';
import { MORPH_TARGET_NAMES, type MorphTargetName } from '../../../src/data/morphTargets';
import { blendExpressionUnits } from '../makehuman/targets';
import { computeFalloff } from './curves';
import { JAW_OPEN_SCALE } from './jaw';
import type { Vertex } from './surface';

/** The sum of weighted MakeHuman expression `units` and a displacement `field`. */
interface ActionUnit {
  units?: Record<string, number>;
  field?: (vertex: Vertex) => Vector3;
}

const ACTION_UNITS: Partial<Record<MorphTargetName, ActionUnit>> = {
  eyeSquintLeft: { units: { 'eye-left-slit': 0.7 } },
  eyeSquintRight: { units: { 'eye-right-slit': 0.7 } },
  eyeWideLeft: { units: { 'eye-left-opened-up': 0.7 } },
  eyeWideRight: { units: { 'eye-right-opened-up': 0.7 } },
  browRaise: { units: { 'eyebrows-left-up': 0.9, 'eyebrows-right-up': 0.9, 'eyebrows-left-inner-up': 0.5, 'eyebrows-right-inner-up': 0.5 } },
  browInnerRaise: { units: { 'eyebrows-left-inner-up': 1, 'eyebrows-right-inner-up': 1 } },
  browLower: { units: { 'eyebrows-left-down': 1, 'eyebrows-right-down': 1 } },
  noseWrinkle: { units: { 'nose-left-elevation': 1, 'nose-right-elevation': 1 } },
  cheekRaiseLeft: { units: { 'eyebrows-left-down': 0.3 } },
  cheekRaiseRight: { units: { 'eyebrows-right-down': 0.3 } },
  mouthSmile: { units: { 'mouth-corner-puller': 0.8 } },
  mouthFrown: { units: { 'mouth-depression': 0.8 } },
  mouthStretch: { units: { 'mouth-retraction': 0.8 } },
  mouthPucker: { units: { 'mouth-pursing': 0.9 } },
  mouthPress: { units: { 'mouth-compression': 0.4 } },
  upperLipRaise: { field: ({ position: { x, y, z }, jawWeight }) => new Vector3(0, 0.05, 0).multiplyScalar((1 - jawWeight) * computeFalloff(x / 0.22, (y + 0.66) / 0.14, (z - 1) / 0.3)) },
  lowerLipDrop: { field: ({ position: { x, y, z }, jawWeight }) => new Vector3(0, -0.06, 0).multiplyScalar(jawWeight * computeFalloff(x / 0.22, (y + 0.7) / 0.2, (z - 1) / 0.3)) },
  lowerLipTuck: { units: { 'mouth-eversion': 0.3 } },
};

/** Writes the skin's morph targets and jaw weights. `vertices` is indexed like the base mesh. */
export function applyActionUnits(vertices: readonly Vertex[]): void {
  const openDeltas = blendExpressionUnits({ 'mouth-open': 1 });
  vertices.forEach((vertex, index) => {
    vertex.jawWeight = smoothstep(0, 0.26, -openDeltas[index * 3 + 1]);
    vertex.deltas.jawOpen.fromArray(openDeltas, index * 3).multiply(JAW_OPEN_SCALE);
  });
  for (const name of MORPH_TARGET_NAMES) {
    const { units = {}, field } = ACTION_UNITS[name] ?? {};
    const unitDeltas = blendExpressionUnits(units);
    vertices.forEach((vertex, index) => {
      vertex.deltas[name].add(new Vector3().fromArray(unitDeltas, index * 3));
      if (field) vertex.deltas[name].add(field(vertex));
    });
  }
}
