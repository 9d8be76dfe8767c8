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
import type { SkinGrid } from './skinGrid';
import { SKIN } from './skinParameters';

const { mask: MASK } = SKIN;

/** Cells per side of the fields over the crop. Each is the mean of 2×2 cells of a portrait's mask. */
const SIZE = MASK_SIZE / FRAME_SCALE / 2;
const CROP_START = (MASK_SIZE / 2 - SIZE) * (MASK_SIZE + 1);

/** Fields of the skin grid. */
export interface SkinMask {
  /** 1 where the photo shows the head's own surface. */
  skin: Float32Array;
  /** 1 where that surface is a face mask or a veil. */
  covering: Float32Array;
  /** 1 near anything else, whose colour can bleed in. */
  edge: Float32Array;
  /** Rises towards hair and accessories, whose strands and edges the segmentation misses. */
  occluder: Float32Array;
  /** 1 where hair or headwear can shade the skin. */
  shadow: Float32Array;
  /** 1 on the hair and on the skin beside it. */
  hairline: Float32Array;
  /** 1 where dark pixels can belong to an object before the mouth, such as a microphone. */
  nearAccessory: Float32Array;
}

function cropMask(mask: Float32Array): Float32Array {
  return createField(SIZE, (_, column, row) => {
    const cell = CROP_START + 2 * (row * MASK_SIZE + column);
    return (mask[cell] + mask[cell + 1] + mask[cell + MASK_SIZE] + mask[cell + MASK_SIZE + 1]) / 4;
  });
}

function fillPhotoPolygon(polygon: Point[]): Float32Array {
  return fillPolygons(SIZE, [
    polygon.map(({ x, y }) => ({ x: x * SIZE - 0.5, y: y * SIZE - 0.5 })),
  ]);
}

/** Returns the part of `face` below the control `control`. */
function selectBelow(
  { camera, shape }: FittedPortrait,
  face: Float32Array,
  control: number,
): Float32Array {
  const row = mapViewToPhoto(camera, shape.viewPoints[control]).y * SIZE;
  return face.slice().fill(0, 0, Math.max(0, Math.round(row)) * SIZE);
}

/** Returns 1 if a hand is at the face. Its pixels have the class of the neck's. */
function detectHand(
  { camera }: FittedPortrait,
  bodySkin: Float32Array,
  face: Float32Array,
): number {
  const { minX, minY, areaRamp } = MASK.hand;
  const innerFace = blurField(face, MASK.nearRadius);
  let cellCount = 0;
  for (let cell = 0; cell < face.length; cell++) {
    if (bodySkin[cell] < 0.5) continue;
    const { x, y } = mapPhotoToView(camera, { x: (cell % SIZE) / SIZE, y: cell / SIZE ** 2 });
    if (innerFace[cell] > 0.99 || (y > minY && y < 0 && Math.abs(x) > minX)) cellCount++;
  }
  return applyRamp(areaRamp, cellCount / (SIZE * Math.hypot(camera.axisX.x, camera.axisX.y)) ** 2);
}

/** Divides the crop into the head's surface and what lies before it. */
function classifyCrop(
  portrait: FittedPortrait,
  face: Float32Array,
): Record<'skin' | 'covering' | 'hair' | 'occluders', Float32Array> {
  const {
    camera,
    shape,
    head,
    parsed: { masks },
  } = portrait;
  if (!isFaceSegmented(masks, shape)) {
    const empty = new Float32Array(face.length);
    return { skin: face, covering: empty, hair: empty, occluders: empty };
  }
  const [faceSkin, bodySkin, hair, accessory, clothes] = [
    masks.faceSkin,
    masks.bodySkin,
    masks.hair,
    masks.accessory,
    masks.clothes,
  ].map(cropMask);
  const spectacles = fillPhotoPolygon(
    MASK.spectacleCorners.map(([x, y, z]) => projectToPhoto(camera, { x, y, z })),
  );
  const lowerFace = selectBelow(portrait, face, CONTROL.noseBase);
  let [lowerFaceArea, coveredArea] = [1, 0];
  for (let cell = 0; cell < face.length; cell++) {
    lowerFaceArea += lowerFace[cell];
    coveredArea += lowerFace[cell] * (accessory[cell] + clothes[cell]);
  }
  const isCovered = coveredArea / lowerFaceArea > MASK.minCoveredRatio;
  const covering = createField(SIZE, (cell) =>
    isCovered ? face[cell] * (accessory[cell] + clothes[cell]) : 0,
  );
  const neckWeight = 1 - detectHand(portrait, bodySkin, face);
  const mouth = blurField(fillPhotoPolygon(samplePhotoOutline(shape, 'mouth')), 1);
  const skin = createField(SIZE, (cell, column, row) => {
    if (Math.min(column, row) === 0 || Math.max(column, row) === SIZE - 1) return 0;
    const beard = hair[cell] * lowerFace[cell] * head.beardWeight;
    const wire =
      isCovered || mouth[cell] > 0
        ? 0
        : lowerFace[cell] * applyRamp(MASK.wireRamp, accessory[cell]);
    return (
      faceSkin[cell] * (1 - wire) +
      bodySkin[cell] * neckWeight +
      beard +
      Math.max(covering[cell], accessory[cell] * spectacles[cell])
    );
  });
  const noseCell = lowerFace.indexOf(1);
  return {
    skin,
    covering,
    hair: createField(SIZE, (cell) => Math.min(1 - skin[cell], hair[cell])),
    occluders: createField(SIZE, (cell) =>
      Math.min(
        1 - skin[cell],
        hair[cell] + accessory[cell] + face[cell] + (cell < noseCell ? clothes[cell] : 0),
      ),
    ),
  };
}

export function createSkinMask(
  portrait: FittedPortrait,
  { coverage, facing, relief, photoX, photoY }: SkinGrid,
): SkinMask {
  const face = fillPhotoPolygon(samplePhotoOutline(portrait.shape, 'contour'));
  const { skin, covering, hair, occluders } = classifyCrop(portrait, face);
  const chin = selectBelow(portrait, face, CONTROL.noseBase);
  const chinOccluders = createField(SIZE, (cell) => chin[cell] * occluders[cell]);
  const mapToGrid = (
    field: Float32Array,
    ramp: readonly [number, number],
    openingValue = 0,
  ): Float32Array => {
    const values = new Float32Array(coverage.length);
    for (let cell = 0; cell < values.length; cell++) {
      if (coverage[cell] === 0) values[cell] = relief[cell] > 0 ? openingValue : 0;
      else if (facing[cell] + relief[cell] > 0) {
        values[cell] = applyRamp(
          ramp,
          sampleField(field, SIZE, photoX[cell] * SIZE - 0.5, photoY[cell] * SIZE - 0.5),
        );
      }
    }
    return values;
  };
  const { nearRadius, shadowRadius } = MASK;
  return {
    // The openings of the eyes and the mouth count as skin, so that feathering spares the lids and lips.
    skin: mapToGrid(blurField(skin, 1), MASK.erosionRamp, 1),
    covering: mapToGrid(covering, [0, 1]),
    edge: mapToGrid(blurField(skin, nearRadius, 2), MASK.edgeRamp),
    occluder: mapToGrid(blurField(occluders, nearRadius, 2), MASK.occluderRamp),
    shadow: mapToGrid(blurField(occluders, shadowRadius, 2), MASK.shadowRamp),
    hairline: mapToGrid(blurField(hair, shadowRadius, 2), MASK.hairlineRamp),
    nearAccessory: mapToGrid(blurField(chinOccluders, shadowRadius, 2), MASK.accessoryRamp),
  };
}
