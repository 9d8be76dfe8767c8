import type { Point } from '../../../types/layout';
import { applyRamp } from '../../math';
import { blurField } from '../../raster/blur';
import { createField, fillPolygons, sampleField } from '../../raster/field';
import { mapPhotoToView, mapViewToPhoto, projectToPhoto } from '../camera/photoCamera';
import type { FittedPortrait } from '../fittedPortrait';
import { samplePhotoOutline } from '../light/faceColors';
import { FRAME_SCALE, MASK_SIZE } from '../parsing/parsedPhoto';
import { CONTROL } from '../shape/controls';
import { isFaceSegmented } from '../shape/silhouetteRays';
import { SKIN } from './skinParameters';

/** Cells per side of the skin mask: those of the portrait's masks that lie in the crop. */
const SIZE = MASK_SIZE / FRAME_SCALE;
const MARGIN = (MASK_SIZE - SIZE) / 2;

function fillPhotoPolygon(polygon: Point[]): Float32Array {
  return fillPolygons(SIZE, [
    polygon.map(({ x, y }) => ({ x: x * SIZE - 0.5, y: y * SIZE - 0.5 })),
  ]);
}

function getMaskCell(column: number, row: number): number {
  return (row + MARGIN) * MASK_SIZE + column + MARGIN;
}

/** Returns 1 if a hand is at the face. Its pixels have the class of the neck's. */
function detectHand({ parsed: { masks }, camera }: FittedPortrait, face: Float32Array): number {
  const { minX, minY, areaRamp } = SKIN.mask.hand;
  const innerFace = blurField(face, SKIN.facing.blurRadius);
  let cellCount = 0;
  for (let cell = 0; cell < face.length; cell++) {
    const [column, row] = [cell % SIZE, Math.floor(cell / SIZE)];
    if (masks.bodySkin[getMaskCell(column, row)] < 0.5) continue;
    const { x, y } = mapPhotoToView(camera, { x: column / SIZE, y: row / SIZE });
    if (innerFace[cell] > 0.99 || (y > minY && y < 0 && Math.abs(x) > minX)) cellCount++;
  }
  return applyRamp(areaRamp, cellCount / (SIZE * Math.hypot(camera.axisX.x, camera.axisX.y)) ** 2);
}

function selectSkin(portrait: FittedPortrait, face: Float32Array): Float32Array {
  const { camera, shape, head } = portrait;
  const { faceSkin, bodySkin, hair, accessory, clothes } = portrait.parsed.masks;
  const { halfWidth, minY, maxY, z } = SKIN.mask.spectacles;
  const spectacles = fillPhotoPolygon(
    [
      [-halfWidth, minY],
      [halfWidth, minY],
      [halfWidth, maxY],
      [-halfWidth, maxY],
    ].map(([x, y]) => projectToPhoto(camera, { x, y, z })),
  );
  const noseRow = mapViewToPhoto(camera, shape.viewPoints[CONTROL.noseBase]).y * SIZE;
  let [lowerFaceArea, coveredArea] = [1, 0];
  const lowerFace = createField(SIZE, (cell, column, row) => {
    if (row < noseRow || face[cell] === 0) return 0;
    lowerFaceArea++;
    coveredArea += accessory[getMaskCell(column, row)] + clothes[getMaskCell(column, row)];
    return 1;
  });
  const coveringWeight = applyRamp(SKIN.mask.faceCoveringRamp, coveredArea / lowerFaceArea);
  const neckWeight = 1 - detectHand(portrait, face);
  return createField(SIZE, (cell, column, row) => {
    if (Math.min(column, row) === 0 || Math.max(column, row) === SIZE - 1) return 0;
    const maskCell = getMaskCell(column, row);
    return (
      faceSkin[maskCell] +
      bodySkin[maskCell] * neckWeight +
      hair[maskCell] * lowerFace[cell] * head.beardWeight +
      clothes[maskCell] * face[cell] * coveringWeight +
      accessory[maskCell] * Math.max(spectacles[cell], face[cell] * coveringWeight)
    );
  });
}

/** Returns a function of photo coordinates that is 1 where the photo shows the head's own surface. */
export function createSkinMask(portrait: FittedPortrait): (x: number, y: number) => number {
  const { parsed, shape } = portrait;
  const face = fillPhotoPolygon(samplePhotoOutline(shape, 'contour'));
  const skin = isFaceSegmented(parsed.masks, shape) ? selectSkin(portrait, face) : face;
  const proximity = blurField(skin, SKIN.mask.erosionRadius, 2);
  return (x, y) =>
    applyRamp(SKIN.mask.erosionRamp, sampleField(proximity, SIZE, x * SIZE - 0.5, y * SIZE - 0.5));
}
