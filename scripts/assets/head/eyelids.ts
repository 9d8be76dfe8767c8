import { Vector3 } from 'three';
import { EYEBALL } from '../../../src/constants/headSpace';
import { lerp, smoothstep } from '../../../src/core/math';
import { CONTROL_VERTICES } from '../makehuman/controlVertices';
import type { BaseSurface } from './baseSurface';
import { evaluateCurve } from '../../../src/core/curve';
import { createCurve } from './curves';
import { findNeighbors, traceEdgeLoop } from './edgeLoops';
import { interpolateVertices, listEdges, type Face, type Vertex } from './surface';

// A column is an edge loop that runs from inside the socket over the lid margin onto the face.
const MARGIN_ROW = 2;
/** The last row of the band that carries the photographed lashes. */
const LASH_ROW = 6;

/** Each row's share of the margin's rotation. Only a closing upper lid unfolds. */
const UNFOLDING_ROW_FACTORS = [1, 1, 1, 1, 1, 0.96, 0.9, 0.14, 0.08, 0.03];
const SLIDING_ROW_FACTORS = [1, 1, 1, 1, 0.97, 0.88, 0.76, 0.62, 0.46, 0.24];
const UNFOLDING_WEIGHTS: Partial<Record<string, number>> = {
  Blink: 1,
  Squeeze: 0.3,
  LookDown: 0.7,
};

/** The rows inserted above `LASH_ROW`. They have almost no area until the eye closes. */
const FOLD_ROWS = [
  { factor: 0.76, eyelidWeight: 1 },
  { factor: 0.57, eyelidWeight: 1 },
  { factor: 0.38, eyelidWeight: 0.85 },
  { factor: 0.2, eyelidWeight: 0 },
];
const FOLD_ROW_SPACING = 0.02;

const LASH_WEIGHTS = [1, 1, 1, 1, 0.9, 0.3];
/** Distance by which a closed upper lid moves forwards, so that it covers the lower lid's edge. */
const LASH_OVERHANG = 0.009;

/** Per action, each lid's travel towards the other, as a share of the eye's opening. */
const LID_ACTIONS = [
  { name: 'Blink', upper: 0.87, lower: 0.13, overlap: 0.005 },
  { name: 'Squeeze', upper: 0.44, lower: 0.56, overlap: 0.005 },
  { name: 'Squint', upper: 0.18, lower: 0.42, overlap: 0 },
  { name: 'Wide', upper: -0.27, lower: -0.06, overlap: 0 },
  { name: 'LookUp', upper: -0.3, lower: 0.18, overlap: 0 },
  { name: 'LookDown', upper: 0.56, lower: -0.2, overlap: 0 },
] as const;

/** Index of the outer corner in the margin loop, which starts at the inner corner and runs upwards. */
const OUTER_CORNER_INDEX = 15;

const X_AXIS = new Vector3(1, 0, 0);
const HINGE = new Vector3(0, EYEBALL.centerY, EYEBALL.centerZ);

function computeRotationDelta({ position }: Vertex, angle: number): Vector3 {
  return position.clone().sub(HINGE).applyAxisAngle(X_AXIS, angle).add(HINGE).sub(position);
}

/** Returns the rotation about the eyeball's X axis that moves `position` to `targetY`. */
function computeLidAngle(position: Vector3, targetY: number): number {
  const radius = Math.hypot(position.y - HINGE.y, position.z - HINGE.z);
  return Math.asin((position.y - HINGE.y) / radius) - Math.asin((targetY - HINGE.y) / radius);
}

function traceColumn(faces: readonly Face[], margin: Vertex[], marginVertex: Vertex): Vertex[] {
  const [inward, outward] = findNeighbors(faces, marginVertex)
    .filter((vertex) => !margin.includes(vertex))
    .map((vertex) =>
      traceEdgeLoop(faces, marginVertex, vertex, UNFOLDING_ROW_FACTORS.length - MARGIN_ROW),
    )
    .sort((first, second) => first.length - second.length);
  return [...inward.slice(1).reverse(), ...outward];
}

/** Replaces the quad between the ends of `first` and `second` with one polygon per row. */
function insertFoldFaces(faces: Face[], first: Vertex[], second: Vertex[]): void {
  const faceIndex = faces.findIndex(
    ({ vertices }) => vertices.includes(first[0]) && vertices.includes(second.at(-1)!),
  );
  const isForward = listEdges(faces[faceIndex].vertices).some(
    ([start, end]) => start === first[0] && end === second[0],
  );
  const [left, right] = isForward ? [first, second] : [second, first];
  const foldFaces = left.slice(1).map((_, row): Face => ({
    vertices: [...new Set([left[row], right[row], right[row + 1], left[row + 1]])],
    part: 'skin',
  }));
  faces.splice(faceIndex, 1, ...foldFaces);
}

/**
 * Writes the eyelid targets of one eye. The lash band moves almost rigidly, and a fold with its
 * own texels opens above it, so that a closed lid shows skin instead of stretched lashes.
 */
export function rigEyelid({ vertices, faces }: BaseSurface, side: 'Left' | 'Right'): void {
  const controls = CONTROL_VERTICES[side === 'Left' ? 'eyeL' : 'eyeR'].map(
    (index) => vertices[index],
  );
  const [innerCorner, innerNeighbor] = side === 'Left' ? controls : [controls[4], controls[3]];
  const loop = traceEdgeLoop(faces, innerNeighbor, controls[2]);
  const margin = [...loop.splice(loop.indexOf(innerCorner)), ...loop];
  const upperMargin = margin.slice(0, OUTER_CORNER_INDEX + 1);
  const lowerMargin = [...margin.slice(OUTER_CORNER_INDEX), innerCorner];
  const [upperCurve, lowerCurve] = [upperMargin, lowerMargin].map((row) =>
    createCurve(row.map((vertex) => vertex.position)),
  );

  function rigVertex(
    vertex: Vertex,
    { position }: Vertex,
    lid: 'upper' | 'lower',
    getFactor: (actionName: string) => number,
  ): void {
    const oppositeY = evaluateCurve(lid === 'upper' ? lowerCurve : upperCurve, position.x);
    for (const action of LID_ACTIONS) {
      const travel =
        action[lid] * (oppositeY - position.y) - (lid === 'upper' ? action.overlap : 0);
      const angle = computeLidAngle(position, position.y + travel);
      vertex.deltas[`eye${action.name}${side}`] = computeRotationDelta(
        vertex,
        angle * getFactor(action.name),
      );
    }
  }

  for (const marginVertex of lowerMargin.slice(1, -1)) {
    traceColumn(faces, margin, marginVertex).forEach((vertex, row) => {
      rigVertex(vertex, marginVertex, 'lower', () => SLIDING_ROW_FACTORS[row]);
    });
  }

  const foldColumns = upperMargin.map((marginVertex, columnIndex) => {
    const column = traceColumn(faces, margin, marginVertex);
    const [lashVertex, creaseVertex] = column.slice(LASH_ROW);
    if (columnIndex === 0 || columnIndex === OUTER_CORNER_INDEX) {
      return [lashVertex, ...FOLD_ROWS.map(() => lashVertex), creaseVertex];
    }
    const rigUpperVertex = (vertex: Vertex, row: number, unfoldingFactor: number): void =>
      rigVertex(vertex, marginVertex, 'upper', (actionName) =>
        lerp(SLIDING_ROW_FACTORS[row], unfoldingFactor, UNFOLDING_WEIGHTS[actionName] ?? 0),
      );
    column.forEach((vertex, row) => rigUpperVertex(vertex, row, UNFOLDING_ROW_FACTORS[row]));
    LASH_WEIGHTS.forEach((weight, row) => {
      const closeDelta = column[row].deltas[`eyeBlink${side}`];
      const lashWeight = weight * smoothstep(0, 0.05, closeDelta.length());
      column[row].lashWeight = lashWeight;
      closeDelta.z += LASH_OVERHANG * lashWeight;
      column[row].deltas[`eyeSqueeze${side}`].z += LASH_OVERHANG * lashWeight;
    });
    const foldVertices = FOLD_ROWS.map(({ factor, eyelidWeight }, row) => {
      const vertex = interpolateVertices(lashVertex, creaseVertex, (row + 1) * FOLD_ROW_SPACING);
      rigUpperVertex(vertex, LASH_ROW, factor);
      vertex.eyelidWeight =
        eyelidWeight * smoothstep(0, 0.06, marginVertex.deltas[`eyeBlink${side}`].length());
      return vertex;
    });
    return [lashVertex, ...foldVertices, creaseVertex];
  });
  foldColumns
    .slice(1)
    .forEach((column, index) => insertFoldFaces(faces, foldColumns[index], column));
}
