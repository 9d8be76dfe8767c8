import { ATLAS_HEIGHT, ATLAS_SIZE } from '../../constants/headSpace';
import type { EyeAppearance } from '../analysis/eyes';
import { getLidRange } from '../analysis/eyes';
import { lerp, smoothstep } from '../math';
import { mapViewToPhoto } from '../mesh/photoCamera';
import { sampleImage } from '../raster/image';
import { rasterizeMesh } from '../raster/rasterize';
import {
  ATTRIBUTE,
  mapUvsToTexels,
  type AtlasMesh,
  type AtlasPair,
  type PaintSources,
} from './paintSurface';

/** Width in head space units of the blend from the photo to the completed eyeball. */
const LID_BLEND_WIDTH = 0.008;

/**
 * Paints the eyeballs with the photo between the lids, and completes the iris and the sclera under
 * them, which a glance or a wide eye uncovers.
 */
export function paintEyes(
  { ownHair, bare, isPainted }: AtlasPair,
  { photo, camera }: PaintSources,
  mesh: AtlasMesh,
  eyes: EyeAppearance[],
): void {
  const color = new Float64Array(3);
  const middleX = (eyes[0].irisCenter.x + eyes[1].irisCenter.x) / 2;
  const points = mapUvsToTexels(mesh.uvs);
  rasterizeMesh({ ...mesh, points }, ATLAS_SIZE, ATLAS_HEIGHT, (start, end, values, steps) => {
    for (let texel = start; texel < end; texel++) {
      const x = values[ATTRIBUTE.viewX] + steps[ATTRIBUTE.viewX] * (texel - start);
      const y = values[ATTRIBUTE.viewY] + steps[ATTRIBUTE.viewY] * (texel - start);
      const eye = eyes[Number(x < middleX)];
      const { minY, maxY } = getLidRange(eye, x);
      const photoWeight = smoothstep(-LID_BLEND_WIDTH, 0, Math.min(y - minY, maxY - y));
      const photoPoint = mapViewToPhoto(camera, { x, y });
      sampleImage(photo, photoPoint.x, photoPoint.y, color);
      const irisRatio = Math.hypot(x - eye.irisCenter.x, y - eye.irisCenter.y) / eye.irisRadius;
      const ringCount = eye.irisColors.length;
      const irisColor = eye.irisColors[Math.min(ringCount - 1, Math.floor(irisRatio * ringCount))];
      const scleraWeight = smoothstep(0.92, 1.1, irisRatio);
      for (let channel = 0; channel < 3; channel++) {
        const completed = lerp(irisColor[channel], eye.scleraColor[channel], scleraWeight);
        const value = lerp(completed, color[channel], photoWeight) * values[ATTRIBUTE.gain];
        ownHair[texel * 4 + channel] = bare[texel * 4 + channel] = value;
      }
      isPainted[texel] = 1;
    }
  });
}
