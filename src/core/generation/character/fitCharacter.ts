import type { CharacterTaps } from '../../../types/character';
import type { OutlinedFace } from '../../../types/detection';
import type { Point } from '../../../types/layout';
import type { Crop } from '../../../types/photo';
import {
  getCropToPhotoMatrix,
  getPhotoToCropMatrix,
  transformPoint,
} from '../../crop/cropTransform';
import { getEyeFrame, transformOutlines } from '../../detection/outlines';
import { sampleField } from '../../raster/field';
import type { RgbaImage } from '../../raster/image';
import { readImageFields } from '../../raster/imageFields';
import { advanceAlongRay } from '../shape/silhouetteRays';
import { createCharacterOutlines } from './characterOutlines';
import { EYE_PATCH, fitEyeEllipses } from './fitEyeEllipses';
import { estimateHeadCircle, SEGMENT_SIZE, segmentCharacter } from './segmentCharacter';
import { DEFAULT_LIP_LINE, getLipY, MOUTH_PATCH, traceLipLine } from './traceLipLine';

/** The side of the segmented square, in radii of the expected head. */
const SEGMENTED_SIDE = 8;

/** Returns the content of `crop` as `size`×`size` pixels, transparent outside the picture. */
export type CropReader = (crop: Crop, size: number) => RgbaImage;

/** Outlines the pet or drawing with `taps`. Both are in pixels of the picture. */
export function fitCharacter(readCrop: CropReader, taps: CharacterTaps): OutlinedFace {
  const eyeFrame = getEyeFrame({ eyeR: [taps.eyeR], eyeL: [taps.eyeL] });
  const toPicture = getCropToPhotoMatrix(eyeFrame, 1);
  const [eyeR, eyeL, mouth] = [taps.eyeR, taps.eyeL, taps.mouth].map((tap) =>
    transformPoint(getPhotoToCropMatrix(eyeFrame, 1), tap),
  );
  const readSquare = (center: Point, side: number, pixelCount: number): RgbaImage => {
    const { x: centerX, y: centerY } = transformPoint(toPicture, center);
    return readCrop({ ...eyeFrame, centerX, centerY, size: side * eyeFrame.size }, pixelCount);
  };
  const readPatch = (
    center: Point,
    { side, cellCount }: typeof EYE_PATCH,
    unit: number,
  ): Float32Array[] => readImageFields(readSquare(center, side * unit, cellCount), cellCount);

  const head = estimateHeadCircle({ eyeR, eyeL, mouth });
  const cellSize = (SEGMENTED_SIDE * head.radius) / SEGMENT_SIZE;
  const mapToCell = ({ x, y }: Point): Point => ({
    x: (x - head.x) / cellSize + (SEGMENT_SIZE - 1) / 2,
    y: (y - head.y) / cellSize + (SEGMENT_SIZE - 1) / 2,
  });
  const mask = segmentCharacter(readSquare(head, SEGMENTED_SIDE * head.radius, 4 * SEGMENT_SIZE), {
    eyeR: mapToCell(eyeR),
    eyeL: mapToCell(eyeL),
    mouth: mapToCell(mouth),
  });
  const traceSilhouette = (direction: Point): number => {
    let length = 0;
    for (; length < SEGMENT_SIZE / 2; length++) {
      const { x, y } = advanceAlongRay(mapToCell(head), direction, length + 1);
      if (sampleField(mask, SEGMENT_SIZE, x, y) < 0.5) break;
    }
    return length * cellSize;
  };

  const eyeTaps = [eyeR, eyeL];
  const eyes = fitEyeEllipses(eyeTaps.map((tap) => readPatch(tap, EYE_PATCH, 1))).map(
    (ellipse, index) => ({ ...ellipse, ...advanceAlongRay(eyeTaps[index], ellipse, 1) }),
  );
  const traced = traceLipLine(readPatch(mouth, MOUTH_PATCH, head.radius));
  // On a very short face, the search can end on the eyes.
  const isBelowEyes = [-1, 0, 1].every(
    (side) =>
      mouth.y + head.radius * getLipY(traced, side * traced.halfWidth) > (eyeR.y + mouth.y) / 2,
  );
  const lipLine = isBelowEyes ? traced : DEFAULT_LIP_LINE;
  const outlines = createCharacterOutlines({
    eyes,
    lipLine,
    mouthTap: mouth,
    head,
    traceSilhouette,
  });
  return {
    outlines: transformOutlines(outlines, toPicture),
    hasOpenMouth: lipLine.gap > 0,
    isCharacter: true,
  };
}
