import { ATLAS_HEIGHT, ATLAS_SIZE, TORSO_TILE } from '../../../constants/headSpace';
import { lerp, smoothstep } from '../../math';
import type { OwnHairMesh } from '../../mesh/faceMesh';
import { CHART_SIZE, getChartPoint } from '../../mesh/headChart';
import { computeVertexNormals } from '../../mesh/normals';
import { blurField } from '../../raster/blur';
import type { HairShell } from './hairShell';

/** Margin in pixels around the shell in the atlas. */
const ATLAS_PADDING = 10;

/** The shell as triangles, with one vertex per cell of the head chart. */
export interface ShellSurface {
  positions: Float32Array;
  normals: Float32Array;
  uvs: Float32Array;
  opacities: Float32Array;
  indices: Uint16Array;
}

/** Growable vertex data in the layout of `OwnHairMesh`, with UVs and colours in [0, 1]. */
export interface HairGeometry {
  positions: number[];
  uvs: number[];
  colors: number[];
  indices: number[];
}

/**
 * Returns a coordinate in [0, 1] for each column (`stride` 1) or row (`stride` `CHART_SIZE`). Each
 * interval is proportional to its longest visible edge, and doubled where the photo shows it.
 */
function distributeTexels(positions: Float32Array, quadCells: number[], stride: number): number[] {
  const lengths = new Array<number>(CHART_SIZE).fill(0.001);
  for (const cell of quadCells) {
    const [x, y, z] = [0, 1, 2].map(
      (axis) => positions[(cell + stride) * 3 + axis] - positions[cell * 3 + axis],
    );
    const density = lerp(1, 2, smoothstep(-0.8, 0.3, positions[cell * 3 + 2]));
    const index = (Math.floor(cell / stride) % CHART_SIZE) + 1;
    lengths[index] = Math.max(lengths[index], Math.sqrt(x * x + y * y + z * z) * density);
  }
  let total = 0;
  return lengths.map((length) => (total += length)).map((offset) => offset / total);
}

export function triangulateShell({ radii, coverage, thicknesses }: HairShell): ShellSurface {
  const positions = new Float32Array(radii.length * 3);
  // Only the rim that lies on the skin is translucent: elsewhere the background would show through.
  const nearbyThicknesses = blurField(thicknesses, 1);
  const opacities = radii.map((radius, cell) => {
    const opacity = Math.max(
      smoothstep(0.55, 1, coverage[cell]),
      smoothstep(0.004, 0.012, nearbyThicknesses[cell]),
    );
    const { x, y, z } = getChartPoint(cell % CHART_SIZE, Math.floor(cell / CHART_SIZE), radius);
    positions.set([x, y, z], cell * 3);
    return opacity;
  });
  const sumOpacities = (cell: number): number =>
    opacities[cell] +
    opacities[cell + 1] +
    opacities[cell + CHART_SIZE] +
    opacities[cell + CHART_SIZE + 1];
  const quadCells: number[] = [];
  for (let cell = 0; cell < radii.length - CHART_SIZE; cell++) {
    if (cell % CHART_SIZE < CHART_SIZE - 1 && sumOpacities(cell) > 0) quadCells.push(cell);
  }
  // Opaque quads come first, so that the translucent rim blends over the hair behind it.
  quadCells.sort((first, second) => sumOpacities(second) - sumOpacities(first));
  const indices = Uint16Array.from(
    quadCells.flatMap((cell) => {
      const below = cell + CHART_SIZE;
      return [cell, below, cell + 1, cell + 1, below, below + 1];
    }),
  );
  const columnRatios = distributeTexels(positions, quadCells, 1);
  const rowRatios = distributeTexels(positions, quadCells, CHART_SIZE);
  const uvs = new Float32Array(radii.length * 2);
  for (let cell = 0; cell < radii.length; cell++) {
    const [u, v] = [columnRatios[cell % CHART_SIZE], rowRatios[Math.floor(cell / CHART_SIZE)]];
    uvs[cell * 2] = lerp(ATLAS_PADDING, ATLAS_SIZE - ATLAS_PADDING, u) / ATLAS_SIZE;
    uvs[cell * 2 + 1] =
      lerp(TORSO_TILE.top + TORSO_TILE.height + ATLAS_PADDING, ATLAS_HEIGHT - ATLAS_PADDING, v) /
      ATLAS_HEIGHT;
  }
  return { positions, normals: computeVertexNormals(positions, indices), uvs, opacities, indices };
}

/** Returns the vertices of `surface` that its triangles use. */
export function createShellGeometry({
  positions,
  uvs,
  opacities,
  indices,
}: ShellSurface): HairGeometry {
  const geometry: HairGeometry = { positions: [], uvs: [], colors: [], indices: [] };
  const vertexIndices = new Int32Array(opacities.length).fill(-1);
  for (const cell of indices) {
    if (vertexIndices[cell] < 0) {
      vertexIndices[cell] = geometry.positions.length / 3;
      geometry.positions.push(
        positions[cell * 3],
        positions[cell * 3 + 1],
        positions[cell * 3 + 2],
      );
      geometry.uvs.push(uvs[cell * 2], uvs[cell * 2 + 1]);
      geometry.colors.push(1, 1, 1, opacities[cell]);
    }
    geometry.indices.push(vertexIndices[cell]);
  }
  return geometry;
}

export function packHairGeometry({ positions, uvs, colors, indices }: HairGeometry): OwnHairMesh {
  return {
    hairPositions: new Float32Array(positions),
    hairUvs: new Uint16Array(uvs.map((value) => Math.round(value * 65535))),
    hairVertexColors: new Uint8Array(colors.map((value) => Math.round(value * 255))),
    hairIndices: new Uint16Array(indices),
  };
}
