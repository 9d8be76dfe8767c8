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
import { SKIN_GRID_SIZE, type SkinGrid } from './skinGrid';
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
  const innerFace = blurField(face, SKIN.mask.nearRadius);
  let cellCount = 0;
  for (let cell = 0; cell < face.length; cell++) {
    const [column, row] = [cell % SIZE, Math.floor(cell / SIZE)];
    if (masks.bodySkin[getMaskCell(column, row)] < 0.5) continue;
    const { x, y } = mapPhotoToView(camera, { x: column / SIZE, y: row / SIZE });
    if (innerFace[cell] > 0.99 || (y > minY && y < 0 && Math.abs(x) > minX)) cellCount++;
  }
  return applyRamp(areaRamp, cellCount / (SIZE * Math.hypot(camera.axisX.x, camera.axisX.y)) ** 2);
}

function selectSkin(
  portrait: FittedPortrait,
  face: Float32Array,
  spectacles: Float32Array,
): Float32Array {
  const { camera, shape, head } = portrait;
  const { faceSkin, bodySkin, hair, accessory, clothes } = portrait.parsed.masks;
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

/** Fields of the skin grid. */
export interface SkinMask {
  /** 1 where the photo shows the head's own surface. */
  skin: Float32Array;
  /** 1 near anything else, whose colour can bleed in. */
  edge: Float32Array;
  /** The share of hair and accessories nearby, whose strands and edges the segmentation misses. */
  occluder: Float32Array;
  /** 1 where hair or headwear can shade the skin. */
  shadow: Float32Array;
  /** 1 on the hairline and on the hair and skin beside it. */
  hairline: Float32Array;
  /** 1 where dark pixels can belong to an accessory, such as a microphone. */
  nearAccessory: Float32Array;
}

export function createSkinMask(
  portrait: FittedPortrait,
  { coverage, photoX, photoY }: SkinGrid,
): SkinMask {
  const { parsed, camera, shape } = portrait;
  const {
    erosionRadius,
    erosionRamp,
    nearRadius,
    edgeRamp,
    occluderRamp,
    shadowRadius,
    shadowRamp,
    proximityRamp,
    accessoryRamp,
  } = SKIN.mask;
  const face = fillPhotoPolygon(samplePhotoOutline(shape, 'contour'));
  const { halfWidth, minY, maxY, z } = SKIN.mask.spectacles;
  const spectacles = fillPhotoPolygon(
    [
      [-halfWidth, minY],
      [halfWidth, minY],
      [halfWidth, maxY],
      [-halfWidth, maxY],
    ].map(([x, y]) => projectToPhoto(camera, { x, y, z })),
  );
  const skin = isFaceSegmented(parsed.masks, shape) ? selectSkin(portrait, face, spectacles) : face;
  const hair = createField(SIZE, (cell, column, row) =>
    Math.min(1 - skin[cell], parsed.masks.hair[getMaskCell(column, row)]),
  );
  const occluders = createField(SIZE, (cell, column, row) =>
    Math.min(
      1 - skin[cell],
      hair[cell] + parsed.masks.accessory[getMaskCell(column, row)] + face[cell],
    ),
  );
  const mouthRow = mapViewToPhoto(camera, shape.viewPoints[CONTROL.upperLip]).y * SIZE;
  const accessories = createField(SIZE, (cell, _, row) =>
    row > mouthRow ? face[cell] * occluders[cell] : 0,
  );
  const mapToGrid = (
    field: Float32Array,
    radius: number,
    ramp: readonly [number, number],
    outsideValue: number,
  ): Float32Array => {
    const proximity = blurField(field, radius, 2);
    return createField(SKIN_GRID_SIZE, (cell) =>
      coverage[cell] > 0
        ? applyRamp(
            ramp,
            sampleField(proximity, SIZE, photoX[cell] * SIZE - 0.5, photoY[cell] * SIZE - 0.5),
          )
        : outsideValue,
    );
  };
  return {
    skin: mapToGrid(skin, erosionRadius, erosionRamp, 1),
    edge: mapToGrid(skin, nearRadius, edgeRamp, 0),
    occluder: mapToGrid(occluders, nearRadius, occluderRamp, 0),
    shadow: mapToGrid(occluders, shadowRadius, shadowRamp, 0),
    hairline: mapToGrid(hair, nearRadius, proximityRamp, 0),
    nearAccessory: mapToGrid(accessories, shadowRadius, accessoryRamp, 0),
  };
}
