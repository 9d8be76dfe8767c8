import { ATLAS_SIZE } from '../../../constants/headSpace';
import { smoothstep } from '../../math';
import type { FaceShape } from '../shape/faceShape';
import { blendPixels } from '../../raster/packedPixels';
import { rasterizeAtlas, type AtlasMesh, type Atlas } from './atlas';
import type { ProjectedSurface } from './projection';

/**
 * Replaces the skin that a turned head hides from the camera with that of the other side. The
 * skin's UV island is symmetric about the middle of the atlas.
 */
export function mirrorHiddenSide(
  { pixels }: Atlas,
  { uvs, indices }: AtlasMesh,
  { positions, normals, facings }: ProjectedSurface,
  { camera, symmetry }: FaceShape,
): void {
  if (symmetry === 0) return;
  const hiddenSign = Math.sign(camera.yaw);
  const weights = facings.map((facing, vertex) => {
    const x = positions[vertex * 3] * hiddenSign;
    const y = positions[vertex * 3 + 1];
    const viewAzimuth = Math.atan2(x, positions[vertex * 3 + 2] - 0.38) + Math.abs(camera.yaw);
    // The side of the nose and the edge of the chin; the eyelids keep their own texels.
    const isEdgeOn =
      smoothstep(0.55, 0.25, facing) *
      smoothstep(0.25, 0.5, normals[vertex * 3] * hiddenSign) *
      smoothstep(-0.02, -0.12, y);
    return x > 0 ? symmetry * Math.max(smoothstep(0.9, 1.25, viewAzimuth), isEdgeOn) : 0;
  });
  rasterizeAtlas({ uvs, indices, attributes: weights }, (start, end, values, steps) => {
    if (values[0] === 0 && steps[0] === 0) return;
    for (let texel = start; texel < end; texel++) {
      const weight = Math.round((values[0] + steps[0] * (texel - start)) * 256);
      const mirrorTexel = texel + ATLAS_SIZE - 1 - 2 * (texel % ATLAS_SIZE);
      pixels[texel] = blendPixels(pixels[texel], pixels[mirrorTexel], weight);
    }
  });
}
