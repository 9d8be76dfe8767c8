import { SOLID_ALPHA, type HairMesh } from '../../../src/core/hair/hairMesh';
import { clamp, lerp, smoothstep } from '../../../src/core/math';
import { computeVertexNormals } from '../../../src/core/mesh/normals';
import { rasterizeMesh } from '../../../src/core/raster/rasterize';
import type { TriangleMesh } from '../makehuman/triangulate';
import { TEXTURE_SIZE } from './greyTexture';

/** A pass omits a triangle in which it would draw less than this share of the texels. */
const MIN_COVERAGE = 0.01;

/** Returns light from above, with shade where the hair hangs behind the neck. */
function bakeLighting({ positions, indices, sourceIndices }: TriangleMesh): Uint8Array {
  const weldIndices = sourceIndices.map((sourceIndex) => sourceIndices.indexOf(sourceIndex));
  const normals = computeVertexNormals(positions, indices, weldIndices);
  const colors = new Uint8Array(sourceIndices.length * 4).fill(255);
  sourceIndices.forEach((_, index) => {
    const [x, y, z] = positions.subarray(index * 3, index * 3 + 3);
    const [normalX, normalY, normalZ] = normals.subarray(index * 3, index * 3 + 3);
    const outwardSign = Math.sign(x * normalX + Math.max(0, y) * normalY + z * normalZ);
    const skyLight = clamp(0.74 + 0.36 * outwardSign * normalY, 0.4, 1);
    const neckShade = smoothstep(0.1, -0.5, y) * smoothstep(0.95, 0.5, Math.hypot(x, z));
    colors.fill(255 * skyLight * lerp(1, 0.3, neckShade), index * 4, index * 4 + 3);
  });
  return colors;
}

/** Returns the alpha in [0, 1] at the corners of `triangle` and at every texel inside it. */
function sampleAlphas(triangle: Uint16Array, points: Float32Array, texture: Uint8Array): number[] {
  const getTexel = (coordinate: number): number => clamp(Math.round(coordinate), 0, TEXTURE_SIZE - 1);
  const texelIndices = [...triangle].map((index) => getTexel(points[index * 2 + 1]) * TEXTURE_SIZE + getTexel(points[index * 2]));
  rasterizeMesh({ points, indices: triangle, attributes: points }, TEXTURE_SIZE, TEXTURE_SIZE, (start, end) => {
    for (let index = start; index < end; index++) texelIndices.push(index);
  });
  return texelIndices.map((index) => texture[index * 2 + 1] / 255);
}

/** Returns `mesh` with baked lighting, and each triangle in only the passes that draw part of it. */
export function createHairMesh(mesh: TriangleMesh, texture: Uint8Array): HairMesh {
  const { positions, uvs, indices } = mesh;
  const texelPoints = uvs.map((value) => value * TEXTURE_SIZE - 0.5);
  const getRadius = (index: number): number => Math.hypot(positions[index * 3], Math.max(0, positions[index * 3 + 1]), positions[index * 3 + 2]);
  const triangles = Array.from({ length: indices.length / 3 }, (_, index) => {
    const corners = indices.subarray(index * 3, index * 3 + 3);
    // Adding Z puts the front first, as most views see it.
    const priority = [...corners].reduce((sum, corner) => sum + getRadius(corner) + 0.3 * positions[corner * 3 + 2], 0);
    return { corners, priority, alphas: sampleAlphas(corners, texelPoints, texture) };
  }).sort((first, second) => second.priority - first.priority);

  const selectIndices = (source: typeof triangles, isDrawn: (alpha: number) => boolean): Uint16Array =>
    Uint16Array.from(source.filter(({ alphas }) => alphas.filter(isDrawn).length > MIN_COVERAGE * alphas.length).flatMap(({ corners }) => [...corners]));
  return {
    positions,
    uvs,
    vertexColors: bakeLighting(mesh),
    solidIndices: selectIndices(triangles, (alpha) => alpha >= SOLID_ALPHA),
    edgeIndices: selectIndices(triangles.toReversed(), (alpha) => alpha > 0.04 && alpha < 0.97),
  };
}
