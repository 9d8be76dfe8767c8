import { Vector3 } from 'three';
import { smoothstep } from '../../../src/core/math';
import { MORPH_TARGET_NAMES, type MorphTargetName } from '../../../src/data/morphTargets';
import { blendExpressionUnits } from '../makehuman/targets';
import { JAW_OPEN_SCALE } from './jaw';
import {
  dipOuterBrow,
  dropLowerLip,
  lowerBrow,
  lowerCorner,
  pressLips,
  raiseBrow,
  raiseCheek,
  raiseChin,
  raiseCorner,
  raiseInnerBrow,
  raiseUpperLip,
  roundLips,
  stretchCorner,
  tuckLowerLip,
  type MuscleField,
} from './muscleFields';
import type { Vertex } from './surface';

/** The sum of weighted MakeHuman expression `units` and weighted muscle `fields`. */
interface ActionUnit {
  units?: Record<string, number>;
  fields?: [field: MuscleField, weight: number][];
  /** Restricts `fields` to the half of the face with this sign of X. */
  side?: 1 | -1;
}

const WINK_FIELDS: ActionUnit['fields'] = [
  [raiseCheek, 1],
  [raiseCorner, 0.6],
  [dipOuterBrow, 1],
  // The lips touch at different depths, so a sloping lip line would otherwise gape from the side.
  [dropLowerLip, -0.1],
];

const ACTION_UNITS: Partial<Record<MorphTargetName, ActionUnit>> = {
  browRaise: { fields: [[raiseBrow, 1]] },
  browInnerRaise: { fields: [[raiseInnerBrow, 1]] },
  browLower: { fields: [[lowerBrow, 1]] },
  noseWrinkle: {
    units: { 'nose-left-elevation': 1.1, 'nose-right-elevation': 1.1 },
    fields: [[raiseCheek, 0.4]],
  },
  cheekRaiseLeft: { fields: WINK_FIELDS, side: 1 },
  cheekRaiseRight: { fields: WINK_FIELDS, side: -1 },
  mouthSmile: {
    fields: [
      [raiseCorner, 1],
      [raiseCheek, 1],
    ],
  },
  mouthFrown: {
    fields: [
      [lowerCorner, 1],
      [raiseChin, 1],
    ],
  },
  mouthStretch: { fields: [[stretchCorner, 1]] },
  mouthPucker: { units: { 'mouth-pursing': 0.72 }, fields: [[roundLips, 1]] },
  mouthPress: { fields: [[pressLips, 1]] },
  upperLipRaise: { fields: [[raiseUpperLip, 1]] },
  lowerLipDrop: { fields: [[dropLowerLip, 1]] },
  lowerLipTuck: { fields: [[tuckLowerLip, 1]] },
};

function addFields(
  delta: Vector3,
  { position, jawWeight }: Vertex,
  { fields = [], side }: ActionUnit,
): void {
  const sign = Math.sign(position.x);
  if (side && side !== sign) return;
  const mirror = new Vector3(sign, 1, 1);
  for (const [field, weight] of fields) {
    delta.addScaledVector(
      field(position.clone().multiply(mirror), jawWeight).multiply(mirror),
      weight,
    );
  }
}

/** Writes the skin's morph targets and jaw weights. `vertices` is indexed like the base mesh. */
export function applyActionUnits(vertices: readonly Vertex[]): void {
  const openDeltas = blendExpressionUnits({ 'mouth-open': 1 });
  vertices.forEach((vertex, index) => {
    vertex.jawWeight = smoothstep(0, 0.26, -openDeltas[index * 3 + 1]);
    vertex.deltas.jawOpen.fromArray(openDeltas, index * 3).multiply(JAW_OPEN_SCALE);
  });
  for (const name of MORPH_TARGET_NAMES) {
    const actionUnit = ACTION_UNITS[name] ?? {};
    const unitDeltas = blendExpressionUnits(actionUnit.units ?? {});
    vertices.forEach((vertex, index) => {
      vertex.deltas[name].add(new Vector3().fromArray(unitDeltas, index * 3));
      addFields(vertex.deltas[name], vertex, actionUnit);
    });
  }
}
