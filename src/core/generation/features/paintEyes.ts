import { getLidRange, measureEye, type EyeAppearance } from './measureEye';
import { lerp, smoothstep } from '../../math';
import { mapViewToPhoto, type PhotoCamera } from '../camera/photoCamera';
import { sampleImage, type RgbaImage } from '../../raster/image';
import { packPixel } from '../../raster/packedPixels';
import type { SpanShader } from '../../raster/rasterize';
import { HEAD_PART } from '../../mesh/headAsset';
import type { FittedPortrait } from '../fittedPortrait';
import { paintLayers, selectPartIndices, type Atlas } from '../texture/atlas';

/** Width in head space units of the blend from the photo to the completed eyeball. */
const LID_BLEND_WIDTH = 0.008;

/**
 * Paints the eyeballs with the photo between the lids, and completes the iris and the sclera under
 * them, which a glance or a wide eye uncovers.
 */
function createEyeLayer(
  { pixels }: Atlas,
  photo: RgbaImage,
  camera: PhotoCamera,
  eyes: EyeAppearance[],
): SpanShader {
  const color = new Float64Array(3);
  // Lashes or shadow can darken the estimate of one eye.
  const scleraColor = eyes[0].scleraColor.map((value, channel) =>
    Math.max(value, eyes[1].scleraColor[channel]),
  );
  const middleX = (eyes[0].irisCenter.x + eyes[1].irisCenter.x) / 2;
  return (start, end, values, steps) => {
    for (let texel = start; texel < end; texel++) {
      const x = values[0] + steps[0] * (texel - start);
      const y = values[1] + steps[1] * (texel - start);
      const eye = eyes[Number(x < middleX)];
      const { minY, maxY } = getLidRange(eye, x);
      const photoWeight = smoothstep(-LID_BLEND_WIDTH, 0, Math.min(y - minY, maxY - y));
      if (photoWeight > 0) {
        const photoPoint = mapViewToPhoto(camera, { x, y });
        sampleImage(photo, photoPoint.x, photoPoint.y, color);
      }
      const irisRatio =
        Math.sqrt((x - eye.irisCenter.x) ** 2 + (y - eye.irisCenter.y) ** 2) / eye.irisRadius;
      const ringCount = eye.irisColors.length;
      const irisColor = eye.irisColors[Math.min(ringCount - 1, Math.floor(irisRatio * ringCount))];
      const scleraWeight = smoothstep(0.92, 1.1, irisRatio);
      for (let channel = 0; channel < 3; channel++) {
        const completed = lerp(irisColor[channel], scleraColor[channel], scleraWeight);
        color[channel] = lerp(completed, color[channel], photoWeight);
      }
      pixels[texel] = packPixel(color[0], color[1], color[2]);
    }
  };
}

export function paintEyes(atlas: Atlas, { asset, photo, shape, head }: FittedPortrait): void {
  const eyes = [measureEye(photo, shape, 'eyeL'), measureEye(photo, shape, 'eyeR')];
  const indices = selectPartIndices(asset, HEAD_PART.eyeball);
  paintLayers(atlas, { uvs: asset.uvs, indices, attributes: head.viewPoints }, [
    createEyeLayer(atlas, photo, shape.camera, eyes),
  ]);
}
