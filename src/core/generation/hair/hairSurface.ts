import { clamp, lerp, smoothstep } from '../../math';
import { getChartRow } from '../../mesh/headChart';
import { computeVertexNormals } from '../../mesh/normals';
import {
  extractSurface,
  relaxSurface,
  type ImplicitVolume,
  type IndexedSurface,
} from '../../mesh/surfaceNets';
import { computeCameraRotation } from '../camera/photoCamera';
import { drawDepths } from './bodySurface';
import { sampleHairChart, type HairChart } from './hairChart';
import type { HairContext } from './hairContext';
import type { HairGeometry, HairVertex } from './hairGeometry';
import { HAIR } from './hairParameters';
import type { HeadwearShape } from './headwearShape';
import type { CoverBounds } from './photoTile';
import { getViewX, getViewY, sampleGrid } from './viewGrid';

const { surface: SURFACE } = HAIR;

/** Returns the radius of a point in the head chart over that of the skin. */
function measureRadiusRatio({ body }: HairContext, x: number, y: number, z: number): number {
  return Math.sqrt(x * x + Math.max(0, y) ** 2 + z * z) / sampleHairChart(body.skullRadii, x, y, z);
}

function meshVolume(
  context: HairContext,
  volume: ImplicitVolume,
  bounds: CoverBounds,
  cellSize: number,
): IndexedSurface {
  const halfWidth =
    Math.max(SURFACE.minHalfWidth, -getViewX(bounds.left), getViewX(bounds.right)) + 0.2;
  const minY = Math.min(SURFACE.napeY, getViewY(bounds.bottom) - 0.3);
  const maxY = Math.max(SURFACE.minTopY, getViewY(bounds.top) + 0.4);
  const maxZ = context.regions.hasHeadwear ? Math.max(2, halfWidth) : 1.7;
  const box = { min: [-halfWidth, minY, -halfWidth - 0.2], max: [halfWidth, maxY, maxZ] };
  const surface = extractSurface(volume, box, cellSize);
  // Taubin's pair of steps smooths without shrinking.
  for (const weight of [0.55, -0.5, 0.55, -0.5]) relaxSurface(surface, weight);
  const { positions } = surface;
  for (let offset = 0; offset < positions.length; offset += 3) {
    const ratio = measureRadiusRatio(
      context,
      positions[offset],
      positions[offset + 1],
      positions[offset + 2],
    );
    const scale = clamp((1 + HAIR.skinClearance) / ratio, 1, 1.1);
    positions[offset] *= scale;
    if (positions[offset + 1] > 0) positions[offset + 1] *= scale;
    positions[offset + 2] *= scale;
  }
  return surface;
}

interface SurfaceInput {
  volume: ImplicitVolume;
  chart: HairChart;
  headwear: HeadwearShape | null;
  bounds: CoverBounds;
  cellSize: number;
}

/** Meshes `volume`, decides what each vertex shows, and drops the triangles that show nothing. */
export function buildHairSurface(
  context: HairContext,
  { volume, chart, headwear, bounds, cellSize }: SurfaceInput,
): HairGeometry {
  const { camera, project, body, regions } = context;
  const surface = meshVolume(context, volume, bounds, cellSize);
  const positions = new Float32Array(surface.positions);
  const vertexIndices = new Uint16Array(positions.length / 3).map((_, index) => index);
  const normals = computeVertexNormals(positions, new Uint16Array(surface.indices), vertexIndices);
  const depths = body.depths.slice();
  drawDepths(project, { positions, indices: new Uint16Array(surface.indices) }, depths);
  const cameraAxis = computeCameraRotation(camera).slice(6);

  /** Returns the cosine at which the photo sees a point; 0 if it is hidden or outside the picture. */
  function measureFacing([x, y, z]: number[], normal: number[]): number {
    const point = project(x, y, z);
    const rayX = cameraAxis[0] - camera.perspective * x;
    const rayY = cameraAxis[1] - camera.perspective * y;
    const rayZ = cameraAxis[2] - camera.perspective * z;
    const cosine =
      (normal[0] * rayX + normal[1] * rayY + normal[2] * rayZ) /
      Math.sqrt(rayX * rayX + rayY * rayY + rayZ * rayZ);
    if (cosine <= 0 || sampleGrid(regions.valid, point) < 0.99) return 0;
    return (
      cosine * smoothstep(...SURFACE.occlusionDepthRange, sampleGrid(depths, point) - point.depth)
    );
  }

  function describeVertex(index: number): HairVertex {
    const position = [positions[3 * index], positions[3 * index + 1], positions[3 * index + 2]];
    const normal = [normals[3 * index], normals[3 * index + 1], normals[3 * index + 2]];
    const [x, y, z] = position;
    const height =
      (measureRadiusRatio(context, x, y, z) - 1) * sampleHairChart(body.skullRadii, x, y, z);
    const facing = measureFacing(position, normal);
    const seenWeight = smoothstep(...SURFACE.seenFacingRange, facing);
    const mirrorFacing = measureFacing([-x, y, z], [-normal[0], normal[1], normal[2]]);
    const mirrorCover = sampleGrid(regions.cover, project(-x, y, z));
    const point = project(x, y, z);
    const exposure = sampleGrid(regions.exposed, point);
    const cover = sampleGrid(regions.cover, point);
    const skinGap = point.depth - sampleGrid(body.depths, point);

    let coverage = sampleHairChart(chart.coverages, x, y, z);
    coverage = lerp(
      coverage,
      mirrorCover,
      smoothstep(...SURFACE.seenFacingRange, mirrorFacing - 0.15),
    );
    coverage = lerp(coverage, cover, seenWeight * Math.min(1, cover + exposure));
    // The chart cannot describe the underside of the nose and the chin, whose height is spurious.
    const isOnFace = z > HAIR.faceMinZ && sampleGrid(regions.exposedDistances, point) > 0.08;
    const thickWeight = isOnFace ? 0 : smoothstep(...SURFACE.opaqueHeightRange, height);
    const isInTorso =
      skinGap < -0.2 &&
      y < SURFACE.torsoY &&
      Math.abs(x) < 0.7 &&
      -z < body.backRadii[getChartRow(1, y) | 0] - 0.25;

    const clothWeight = headwear ? smoothstep(-0.05, 0.05, headwear.measureHeight(y, z)) : 0;
    const seenClothWeight = sampleGrid(regions.headwear, point) / (cover + 0.001);
    const hairWeight = 1 - lerp(clothWeight, seenClothWeight, seenWeight * cover);
    const probe = SURFACE.occlusionProbeDistance;
    const openness =
      volume(x + probe * normal[0], y + probe * normal[1], z + probe * normal[2]) / probe;
    const matteWeight =
      smoothstep(...SURFACE.matteGapRange, skinGap) *
      smoothstep(-0.03, -0.1, sampleGrid(regions.backgroundDistances, point));
    // Away from the cover, the photo tile has only a blur of its colours.
    const detailWeight = smoothstep(-0.08, -0.02, sampleGrid(regions.coverDistances, point));
    return {
      position,
      normal,
      photoFacing: facing * Math.max(detailWeight, matteWeight),
      coverage: isInTorso ? 0 : lerp(coverage, 1, thickWeight),
      matteWeight,
      edgeSoftness: lerp(
        SURFACE.clothSoftness,
        Math.min(SURFACE.hairSoftness, Math.sqrt(1.3 * Math.max(0, height))),
        hairWeight,
      ),
      shade:
        (1 - SURFACE.undersideShade * smoothstep(0.3, -1, normal[1])) *
        (1 - SURFACE.occlusionShade * smoothstep(0.6, -0.2, openness)),
      hairWeight,
    };
  }

  const vertices = Array.from(vertexIndices, describeVertex);
  const triangles: { corners: number[]; radius: number }[] = [];
  for (let start = 0; start < surface.indices.length; start += 3) {
    const corners = surface.indices.slice(start, start + 3);
    if (corners.every((corner) => vertices[corner].coverage < SURFACE.minCoverage)) continue;
    const [x, y, z] = vertices[corners[0]].position;
    triangles.push({ corners, radius: x * x + Math.max(0, y) ** 2 + (z + 1) ** 2 });
  }
  // From the inside out and from the back forwards, so that soft edges blend over what they hide.
  triangles.sort((first, second) => first.radius - second.radius);
  return { vertices, indices: triangles.flatMap(({ corners }) => corners) };
}
