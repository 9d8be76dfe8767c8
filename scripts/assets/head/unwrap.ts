import { Vector2, Vector3 } from 'three';
import { EYEBALL } from '../../../src/constants/headSpace';
import { RADIANS_PER_DEGREE } from '../../../src/core/math';
import type { MorphWeights } from '../../../src/data/morphTargets';
import { ATLAS_TILES, mapToAtlas } from './atlasLayout';
import { findRim } from './bust';
import { evaluateCurve, type Curve } from '../../../src/core/curve';
import { computeNeckWeight } from './regions';
import {
  computeMeanPosition,
  computePosedPosition,
  findBoundaryLoops,
  listEdges,
  listVertices,
  type Face,
  type TexturedFace,
  type Vertex,
} from './surface';

/** The skin is unwrapped in this pose, which gives the eyelid folds and the inner lips their texels. */
const UNWRAP_POSE: MorphWeights = { eyeBlinkLeft: 0.6, eyeBlinkRight: 0.6, jawOpen: 0.25 };

const PROJECTION_CENTER_Y = -0.1;
const ITERATION_COUNT = 2000;
const MAX_PASS_COUNT = 12;

/** From degrees to tile coordinates. The face has about the texel density of a photo. */
const U_BY_AZIMUTH: Curve = {
  inputs: [0, 30, 60, 100, 180],
  outputs: [0, 0.185, 0.305, 0.405, 0.5],
};
const V_BY_POLAR_ANGLE: Curve = {
  inputs: [0, 40, 65, 122, 150],
  outputs: [0, 0.11, 0.25, 0.68, 0.86],
};

interface Node {
  position: Vector3;
  /** U is signed and measured from the tile's centre line. */
  uv: Vector2;
  isFreeU: boolean;
  isFreeV: boolean;
  links: { node: Node; weight: number }[];
}

/** True where a spherical projection overlaps itself: ears, eyelids, nose, lips, jaw and neck. */
function needsRelaxation(position: Vector3): boolean {
  const { x, y, z } = position;
  const isEar = x > 0.5 && Math.hypot((y + 0.18) / 0.44, z / 0.33) < 1;
  const isEye = Math.hypot((x - EYEBALL.centerX) / 0.23, y / 0.19) < 1;
  const isJaw = y < -1.03;
  const isNoseOrMouth = Math.hypot(x / 0.38, (y + 0.58) / 0.4) < 1;
  return isEar || (z > 0.6 && (isEye || isNoseOrMouth)) || isJaw || computeNeckWeight(position) > 0;
}

function projectAzimuth({ x, z }: Vector3, axisZ: number): number {
  return evaluateCurve(U_BY_AZIMUTH, Math.atan2(Math.abs(x), z - axisZ) / RADIANS_PER_DEGREE);
}

function projectSpherically(position: Vector3, axisZ: number): Vector2 {
  const { x, y, z } = position;
  const polarAngle = Math.atan2(Math.hypot(x, z - axisZ), y - PROJECTION_CENTER_Y);
  const taper = Math.sqrt(Math.sin(Math.min(1.6 * polarAngle, Math.PI / 2)));
  return new Vector2(
    projectAzimuth(position, axisZ) * taper,
    evaluateCurve(V_BY_POLAR_ANGLE, polarAngle / RADIANS_PER_DEGREE),
  );
}

/** Adds the triangle's mean value weights (Floater, 2003), which are positive and so prevent overlaps. */
function linkTriangle(nodes: Node[]): void {
  nodes.forEach((node, index) => {
    const others = [nodes[(index + 1) % 3], nodes[(index + 2) % 3]];
    const edges = others.map((other) => other.position.clone().sub(node.position));
    const tangent = Math.tan(edges[0].angleTo(edges[1]) / 2);
    others.forEach((other, side) =>
      node.links.push({ node: other, weight: tangent / edges[side].length() }),
    );
  });
}

function isFlipped([a, b, c]: Node[]): boolean {
  return b.uv.clone().sub(a.uv).cross(c.uv.clone().sub(a.uv)) >= 0;
}

function relaxNodes(nodes: readonly Node[]): void {
  const freeNodes = nodes.filter((node) => node.isFreeU || node.isFreeV);
  const sum = new Vector2();
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    for (const { uv, links, isFreeU, isFreeV } of freeNodes) {
      let totalWeight = 0;
      sum.set(0, 0);
      for (const { node, weight } of links) {
        sum.addScaledVector(node.uv, weight);
        totalWeight += weight;
      }
      if (isFreeU) uv.x = sum.x / totalWeight;
      if (isFreeV) uv.y = sum.y / totalWeight;
    }
  }
}

/** Maps `triangles` to one upright island whose only seam runs from the crown down the nape. */
export function unwrapSkin(triangles: readonly Face[]): TexturedFace[] {
  const vertices = listVertices(triangles);
  const isOnMidline = ({ position }: Vertex): boolean => Math.abs(position.x) < 1e-4;
  const crown = vertices
    .filter(isOnMidline)
    .reduce((top, vertex) => (vertex.position.y > top.position.y ? vertex : top));
  const axisZ = crown.position.z;
  const rim = new Set(findRim(triangles));
  const isOnSeam = (vertex: Vertex): boolean => isOnMidline(vertex) && vertex.position.z <= axisZ;

  function createNode(vertex: Vertex, sign: number): Node {
    const position = computePosedPosition(vertex, UNWRAP_POSE);
    const uv = rim.has(vertex)
      ? new Vector2(projectAzimuth(position, axisZ), 1)
      : projectSpherically(position, axisZ);
    const isFreeV =
      !rim.has(vertex) &&
      needsRelaxation(vertex.position.clone().setX(Math.abs(vertex.position.x)));
    return {
      position,
      uv: uv.setX(sign * uv.x),
      isFreeU: isFreeV && !isOnSeam(vertex),
      isFreeV,
      links: [],
    };
  }

  const nodes = new Map(
    vertices.map((vertex) => [
      vertex,
      createNode(vertex, isOnSeam(vertex) ? 1 : Math.sign(vertex.position.x)),
    ]),
  );
  const mirroredSeamNodes = new Map(
    vertices.filter(isOnSeam).map((vertex) => [vertex, createNode(vertex, -1)]),
  );
  const triangleNodes = triangles.map((triangle) => {
    const isMirrored = triangle.vertices.some(({ position }) => position.x < -1e-4);
    return triangle.vertices.map(
      (vertex) => (isMirrored && mirroredSeamNodes.get(vertex)) || nodes.get(vertex)!,
    );
  });
  triangleNodes.forEach(linkTriangle);

  // Temporary triangle fans keep the eye and mouth openings from collapsing.
  const holes = findBoundaryLoops(triangles).filter((loop) => !rim.has(loop[0]));
  const holeCenters = holes.map((loop) => {
    const loopNodes = loop.map((vertex) => nodes.get(vertex)!);
    const position = computeMeanPosition(loopNodes.map((node) => node.position));
    const center: Node = {
      position,
      uv: loopNodes[0].uv.clone(),
      isFreeU: true,
      isFreeV: true,
      links: [],
    };
    listEdges(loopNodes).forEach((edge) => linkTriangle([...edge, center]));
    return center;
  });
  const allNodes = [...nodes.values(), ...mirroredSeamNodes.values(), ...holeCenters];
  const interiorNodes = new Set(
    vertices
      .filter((vertex) => !rim.has(vertex) && !isOnSeam(vertex))
      .map((vertex) => nodes.get(vertex)),
  );
  for (let pass = 0; ; pass++) {
    relaxNodes(allNodes);
    const flippedTriangles = triangleNodes.filter(isFlipped);
    if (flippedTriangles.length === 0) break;
    if (pass === MAX_PASS_COUNT)
      throw new Error(`Unwrapping left flippedCount=${flippedTriangles.length} after pass=${pass}`);
    for (const { node } of flippedTriangles.flat().flatMap(({ links }) => links)) {
      if (interiorNodes.has(node)) node.isFreeU = node.isFreeV = true;
    }
  }

  return triangles.map((triangle, index) => ({
    ...triangle,
    texels: triangleNodes[index].map(({ uv }) => mapToAtlas(ATLAS_TILES.skin, 0.5 + uv.x, uv.y)),
  }));
}
