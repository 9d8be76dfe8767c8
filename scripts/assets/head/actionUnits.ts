import { Vector3 } from 'three';
import { smoothstep } from '../../../src/core/math';
import type { MorphTargetName, TargetPairName } from '../../../src/data/morphTargets';
import { blendExpressionUnits } from '../makehuman/targets';
import { JAW_OPEN_SCALE, setJawSlide } from './jaw';
import * as muscles from './muscleFields';
import type { Vertex } from './surface';

/** The sum of weighted MakeHuman expression `units` and weighted muscle `fields`, on both sides. */
interface ActionUnit {
  units?: Record<string, number>;
  fields?: [field: muscles.MuscleField, weight: number][];
}

/** Half-width of the band about the midline in which a left target blends into its right one. */
const SIDE_BLEND_RADIUS = 0.12;
/** Sideways travel of the lips at weight 1 of `mouthLeft` or `mouthRight`. */
const MOUTH_SHIFT = 0.09;

const PAIRED_UNITS: Partial<Record<TargetPairName, ActionUnit>> = {
  browDown: { fields: [[muscles.lowerBrow, 1]] },
  browOuterUp: { fields: [[muscles.raiseOuterBrow, 1]] },
  cheekSquint: {
    fields: [
      [muscles.raiseCheek, 0.6],
      [muscles.tightenOrbit, 1],
      [muscles.dipOuterBrow, 0.6],
    ],
  },
  noseSneer: {
    units: { 'nose-left-elevation': 1.2, 'nose-right-elevation': 1.2 },
    fields: [
      [muscles.raiseCheek, 0.4],
      [muscles.raiseNasolabialFold, 1],
    ],
  },
  mouthSmile: {
    fields: [
      [muscles.raiseCorner, 1],
      [muscles.raiseCheek, 0.7],
      [muscles.flareAla, 1],
      // Stretched lips are thinner.
      [muscles.pressLips, 0.25],
    ],
  },
  mouthFrown: { fields: [[muscles.lowerCorner, 1]] },
  mouthDimple: { fields: [[muscles.dimpleCorner, 1]] },
  mouthStretch: { fields: [[muscles.stretchCorner, 1]] },
  mouthPress: { fields: [[muscles.pressLips, 1]] },
  mouthUpperUp: { fields: [[muscles.raiseUpperLip, 1]] },
  mouthLowerDown: { fields: [[muscles.dropLowerLip, 1]] },
};

const CENTRAL_UNITS: Partial<Record<MorphTargetName, ActionUnit>> = {
  browInnerUp: { fields: [[muscles.raiseInnerBrow, 1]] },
  cheekPuff: { fields: [[muscles.puffCheek, 1]] },
  mouthFunnel: { units: { 'mouth-pursing': 0.3 }, fields: [[muscles.roundLips, 2]] },
  mouthPucker: { units: { 'mouth-pursing': 0.85 } },
  mouthRollLower: { fields: [[muscles.tuckLowerLip, 1]] },
  mouthRollUpper: { fields: [[muscles.tuckUpperLip, 1]] },
  mouthShrugLower: { fields: [[muscles.raiseChin, 1.6]] },
  mouthShrugUpper: { fields: [[muscles.shrugUpperLip, 1]] },
};

/** Returns one displacement per entry of `vertices`. */
function computeUnitDeltas(
  vertices: readonly Vertex[],
  { units = {}, fields = [] }: ActionUnit,
): Vector3[] {
  const unitDeltas = blendExpressionUnits(units);
  return vertices.map(({ position, jawWeight }, index) => {
    const delta = new Vector3().fromArray(unitDeltas, index * 3);
    const mirror = new Vector3(Math.sign(position.x), 1, 1);
    for (const [field, weight] of fields) {
      delta.addScaledVector(
        field(position.clone().multiply(mirror), jawWeight).multiply(mirror),
        weight,
      );
    }
    return delta;
  });
}

function applyJawAndMouthShifts(vertex: Vertex, openDelta: Vector3): void {
  const { deltas, position } = vertex;
  vertex.jawWeight = smoothstep(0, 0.26, -openDelta.y);
  deltas.jawOpen.copy(openDelta).multiply(JAW_OPEN_SCALE);
  setJawSlide(vertex, vertex.jawWeight);
  const shiftWeight = muscles.computeMouthShiftWeight(position);
  // The lips slide along the dental arch, so the leading corner recedes.
  deltas.mouthLeft.set(1, 0, -1.6 * position.x).multiplyScalar(MOUTH_SHIFT * shiftWeight);
  deltas.mouthRight.copy(deltas.mouthLeft).negate();
  deltas.mouthClose.copy(muscles.sealLips(position, deltas.jawOpen));
}

/** Writes the skin's morph targets and jaw weights. `vertices` is indexed like the base mesh. */
export function applyActionUnits(vertices: readonly Vertex[]): void {
  computeUnitDeltas(vertices, { units: { 'mouth-open': 1 } }).forEach((delta, index) =>
    applyJawAndMouthShifts(vertices[index], delta),
  );
  for (const [name, unit] of Object.entries(CENTRAL_UNITS)) {
    computeUnitDeltas(vertices, unit).forEach((delta, index) => {
      vertices[index].deltas[name as MorphTargetName] = delta;
    });
  }
  for (const [name, unit] of Object.entries(PAIRED_UNITS)) {
    computeUnitDeltas(vertices, unit).forEach((delta, index) => {
      const { deltas, position } = vertices[index];
      const leftWeight = smoothstep(-SIDE_BLEND_RADIUS, SIDE_BLEND_RADIUS, position.x);
      deltas[`${name as TargetPairName}Left`].addScaledVector(delta, leftWeight);
      deltas[`${name as TargetPairName}Right`].addScaledVector(delta, 1 - leftWeight);
    });
  }
}
