import { applyRamp } from '../../math';
import { ROWS_PER_RADIAN } from '../../mesh/headChart';
import { HAIR_TILE_SIZE } from '../../mesh/ownHairMesh';
import { scalePixel } from '../../raster/packedPixels';
import { HAIR } from './hairParameters';
import type { QuiltLayout } from './quiltLayout';

const { seams: SEAMS } = HAIR.quilt;
const CENTER = HAIR_TILE_SIZE / 2;

/** Draws the seams between the panels of a cap into the cloth's `quilt`. The photo shows too little of them. */
export function drawCapSeams(quilt: Int32Array, { rowCount }: QuiltLayout): void {
  const anglePerTexel = rowCount / CENTER / ROWS_PER_RADIAN;
  const panelAngle = (2 * Math.PI) / SEAMS.panelCount;
  for (let offsetY = 0.5 - CENTER, texel = 0; offsetY < CENTER; offsetY++) {
    for (let offsetX = 0.5 - CENTER; offsetX < CENTER; offsetX++, texel++) {
      const polarAngle = Math.sqrt(offsetX * offsetX + offsetY * offsetY) * anglePerTexel;
      const phase = Math.atan2(offsetX, offsetY) / panelAngle;
      const distance = Math.abs(phase - Math.round(phase)) * panelAngle * Math.min(1, polarAngle);
      const shade =
        SEAMS.grooveShade * applyRamp(SEAMS.grooveRamp, distance) +
        SEAMS.panelShade * applyRamp(SEAMS.panelRamp, distance);
      quilt[texel] = scalePixel(
        quilt[texel],
        1 - shade * applyRamp(SEAMS.polarAngleRamp, polarAngle),
      );
    }
  }
}
