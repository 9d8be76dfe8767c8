import { clamp } from '../../math';
import { HAIR_TILE_SIZE } from '../../mesh/ownHairMesh';
import { blendPixels, packPixel } from '../../raster/packedPixels';
import type { Exemplar } from './exemplars';
import { HAIR } from './hairParameters';

/** An ellipse of the quilt whose long axis points at the tile's centre. */
export interface Patch {
  exemplar: Exemplar;
  azimuth: number;
  /** From the tile's centre, in texels. */
  distance: number;
  /** In texels of the quilt, and of the photo tile. A negative width mirrors the exemplar. */
  halfLength: number;
  halfWidth: number;
  sourceHalfLength: number;
  sourceHalfWidth: number;
  /** The share of the area that is translucent. */
  feather: number;
  /** Replaces the exemplar's mean colour. */
  color: number[];
  /** Scales the exemplar's deviations from its mean colour. */
  detailGain: number;
  highlightCompression: number;
}

/** Blends `patch` over `quilt`. Its bright strands reach further than its dark ones. */
export function drawPatch(quilt: Int32Array, sourceColors: Int32Array, patch: Patch): void {
  const { exemplar, halfLength, halfWidth, detailGain, highlightCompression } = patch;
  const size = HAIR_TILE_SIZE;
  const [sine, cosine] = [Math.sin(patch.azimuth), Math.cos(patch.azimuth)];
  const [centerX, centerY] = [size / 2 + sine * patch.distance, size / 2 + cosine * patch.distance];
  // These map an offset in the quilt to the unit disc, and that to texels of the source.
  const [alongX, alongY] = [sine / halfLength, cosine / halfLength];
  const [acrossX, acrossY] = [cosine / halfWidth, -sine / halfWidth];
  const [axisX, axisY] = [Math.cos(exemplar.angle), Math.sin(exemplar.angle)];
  const [lengthX, lengthY] = [patch.sourceHalfLength * axisX, patch.sourceHalfLength * axisY];
  const [widthX, widthY] = [patch.sourceHalfWidth * axisY, -patch.sourceHalfWidth * axisX];
  const [sourceX, sourceY] = [exemplar.texelX, exemplar.texelY];
  const [redOffset, greenOffset, blueOffset] = patch.color.map(
    (value, channel) => value - detailGain * exemplar.color[channel],
  );
  const reliefScale =
    HAIR.quilt.reliefWeight / (exemplar.contrast + HAIR.quilt.noiseLevel) / patch.feather;
  const reliefOffset = 1 / patch.feather - reliefScale * exemplar.color[1];

  const highlightLevel = exemplar.color[1] + exemplar.contrast;

  const extentY = Math.hypot(cosine * halfLength, sine * halfWidth);
  const squaredStep = alongX * alongX + acrossX * acrossX;
  const shear = (alongX * alongY + acrossX * acrossY) / squaredStep;
  const bottom = Math.min(size, centerY + extentY);
  for (let row = Math.max(0, Math.ceil(centerY - extentY)); row < bottom; row++) {
    const offsetY = row - centerY;
    const halfSpan = Math.sqrt((1 - (offsetY / extentY) ** 2) / squaredStep);
    const left = Math.max(0, Math.ceil(centerX - shear * offsetY - halfSpan));
    const end = row * size + Math.min(size, Math.ceil(centerX - shear * offsetY + halfSpan));
    let along = (left - centerX) * alongX + offsetY * alongY;
    let across = (left - centerX) * acrossX + offsetY * acrossY;
    for (let texel = row * size + left; texel < end; texel++, along += alongX, across += acrossX) {
      const x = (sourceX + along * lengthX + across * widthX) | 0;
      const y = (sourceY + along * lengthY + across * widthY) | 0;
      const pixel = sourceColors[clamp(y * size + x, 0, size * size - 1)];
      const green = (pixel >> 8) & 255;
      const margin = 1 - along * along - across * across;
      const opacity = clamp(margin * (reliefOffset + green * reliefScale), margin, 1);
      const gain =
        green > highlightLevel
          ? detailGain * (1 - highlightCompression * (1 - highlightLevel / green))
          : detailGain;
      const color = packPixel(
        redOffset + gain * (pixel & 255),
        greenOffset + gain * green,
        blueOffset + gain * ((pixel >> 16) & 255),
      );
      quilt[texel] = blendPixels(quilt[texel], color, (256 * opacity) | 0);
    }
  }
}
