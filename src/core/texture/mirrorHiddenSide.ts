import { ATLAS_HEIGHT, ATLAS_SIZE } from '../../constants/headSpace';
import { smoothstep } from '../math';
import type { FaceShape } from '../mesh/faceShape';
import { rasterizeMesh } from '../raster/rasterize';
import { mapUvsToTexels, type AtlasMesh, type AtlasPair } from './paintSurface';
import type { ProjectedSurface } from './projection';

/**
 * Replaces the skin that a turned head hides from the camera with that of the other side. The
 * skin's UV island is symmetric about the middle of the atlas.
 */
export function mirrorHiddenSide(
  { ownHair, bare }: AtlasPair,
  { uvs, indices }: AtlasMesh,
  { positions, normals, facings }: ProjectedSurface,
  { camera, symmetry }: FaceShape,
): void {
  if (symmetry === 0) return;
  const hiddenSign = Math.sign(camera.yaw);
  const weights = facings.map((facing, vertex) => {
    const x = positions[vertex * 3] * hiddenSign;
    const y = positions[vertex * 3 + 1];
    const viewAzimuth = Math.atan2(x, positions[vertex * 3 + 2] - 0.3) + Math.abs(camera.yaw);
    const isBesideNose =
      smoothstep(0.55, 0.25, facing) *
      smoothstep(0.3, 0.6, normals[vertex * 3] * hiddenSign) *
      smoothstep(0.25, 0.15, Math.abs(y + 0.27));
    return x > 0 ? symmetry * Math.max(smoothstep(0.9, 1.25, viewAzimuth), isBesideNose) : 0;
  });
  const mesh = { points: mapUvsToTexels(uvs), indices, attributes: weights };
  rasterizeMesh(mesh, ATLAS_SIZE, ATLAS_HEIGHT, (start, end, values, steps) => {
    if (values[0] === 0 && steps[0] === 0) return;
    for (let texel = start; texel < end; texel++) {
      const weight = values[0] + steps[0] * (texel - start);
      const mirrorOffset = (ATLAS_SIZE - 1 - 2 * (texel % ATLAS_SIZE)) * 4;
      for (let offset = texel * 4; offset < texel * 4 + 3; offset++) {
        ownHair[offset] += (ownHair[offset + mirrorOffset] - ownHair[offset]) * weight;
        bare[offset] += (bare[offset + mirrorOffset] - bare[offset]) * weight;
      }
    }
  });
}
