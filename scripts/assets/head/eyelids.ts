import { Vector3 } from 'three';
import { EYEBALL } from '../../../src/constants/headSpace';
import { lerp, smoothstep } from '../../../src/core/math';
import { CONTROL_VERTICES } from '../makehuman/controlVertices';
import type { BaseSurface } from './baseSurface';
import { createCurve, evaluateCurve } from './curves';
import { findNeighbors, traceEdgeLoop } from './edgeLoops';
import { interpolateVertices, listEdges, type Face, type Vertex } from './surface';

// A column is an edge loop that runs from inside the socket over the lid margin onto the face.
const MARGIN_ROW = 3;
/** The last row of the band that carries the photographed lashes. */
const LASH_ROW = 6;

/** Each row's share of the margin's rotation. */
const UPPER_ROW_FACTORS = [1, 1, 1, 1, 1, 0.96, 0.9, 0.14, 0.08, 0.03];
const LOWER_ROW_FACTORS = [1, 1, 1, 1, 1, 0.8, 0.6, 0.3, 0.1, 0];

/** The rows inserted above `LASH_ROW`. They have almost no area until the eye closes. */
const FOLD_ROWS = [
  { factor: 0.76, eyelidWeight: 1 },
  { factor: 0.57, eyelidWeight: 1 },
  { factor: 0.38, eyelidWeight: 0.85 },
  { factor: 0.2, eyelidWeight: 0 },
];
const FOLD_ROW_SPACING = 0.02;

/** The share of the eye's opening that the lower lid covers when the eye closes. */
const LOWER_LID_SHARE = 0.12;
const LID_OVERLAP = 0.004;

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
    .map((vertex) => traceEdgeLoop(faces, marginVertex, vertex, UPPER_ROW_FACTORS.length - MARGIN_ROW))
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
 * Writes the `eyeClose` target of one eye. The lash band moves almost rigidly, and a fold with its
 * own texels opens above it, so that a closed lid shows skin instead of stretched lashes.
 */
export function rigEyelid({ vertices, faces }: BaseSurface, side: 'Left' | 'Right'): void {
  const targetName = `eyeClose${side}` as const;
  const controls = CONTROL_VERTICES[side === 'Left' ? 'eyeL' : 'eyeR'].map((index) => vertices[index]);
  const [innerCorner, innerNeighbor] = side === 'Left' ? controls : [controls[4], controls[3]];
  const loop = traceEdgeLoop(faces, innerNeighbor, controls[2]);
  const margin = [...loop.splice(loop.indexOf(innerCorner)), ...loop];
  const outerCornerIndex = 15;
  const upperMargin = margin.slice(0, outerCornerIndex + 1);
  const lowerMargin = [...margin.slice(outerCornerIndex), innerCorner];
  const [upperCurve, lowerCurve] = [upperMargin, lowerMargin].map((row) =>
    createCurve(row.map((vertex) => vertex.position)),
  );
  const computeClosedY = (x: number): number =>
    lerp(evaluateCurve(lowerCurve, x), evaluateCurve(upperCurve, x), LOWER_LID_SHARE);

  for (const marginVertex of lowerMargin.slice(1, -1)) {
    const angle = computeLidAngle(marginVertex.position, computeClosedY(marginVertex.position.x));
    traceColumn(faces, margin, marginVertex).forEach((vertex, row) => {
      vertex.deltas[targetName] = computeRotationDelta(vertex, angle * LOWER_ROW_FACTORS[row]);
    });
  }

  const foldColumns = upperMargin.map((marginVertex, columnIndex) => {
    const column = traceColumn(faces, margin, marginVertex);
    const [lashVertex, creaseVertex] = column.slice(LASH_ROW);
    if (columnIndex === 0 || columnIndex === outerCornerIndex) {
      return [lashVertex, ...FOLD_ROWS.map(() => lashVertex), creaseVertex];
    }
    const { position } = marginVertex;
    const angle = computeLidAngle(position, computeClosedY(position.x) - LID_OVERLAP);
    column.forEach((vertex, row) => {
      vertex.deltas[targetName] = computeRotationDelta(vertex, angle * UPPER_ROW_FACTORS[row]);
    });
    const foldVertices = FOLD_ROWS.map(({ factor, eyelidWeight }, row) => {
      const vertex = interpolateVertices(lashVertex, creaseVertex, (row + 1) * FOLD_ROW_SPACING);
      vertex.deltas[targetName] = computeRotationDelta(vertex, angle * factor);
      vertex.eyelidWeight = eyelidWeight * smoothstep(0, 0.25, angle);
      return vertex;
    });
    return [lashVertex, ...foldVertices, creaseVertex];
  });
  foldColumns.slice(1).forEach((column, index) => insertFoldFaces(faces, foldColumns[index], column));
}
