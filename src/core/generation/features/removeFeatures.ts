import type { Point } from '../../../types/layout';
import { computeBounds } from '../../layout/geometry';
import { applyRamp, lerp, smoothstep } from '../../math';
import { computeTrimmedMean, type RgbaImage } from '../../raster/image';
import { sampleProfile, smoothProfile } from '../../raster/profile';
import { mapPhotoToView, mapViewToPhoto, type PhotoCamera } from '../camera/photoCamera';
import type { FaceShape } from '../shape/faceShape';
import { createEyeOpening, EYE_GROUP_IDS } from './measureEye';
import {
  createViewSampler,
  getLowerY,
  getSideRatio,
  getUpperY,
  sampleOpening,
  type Opening,
  type ViewSampler,
} from './opening';
import { createLips, LIP_COLOR_BAND } from './photoMouth';
import { mixColor } from './tilePainter';

/** Lengths are in view space units. */
const REMOVAL = {
  /** The share of a lip's height, from its inner edge, in which an imprecise outline can leave teeth. */
  lipMarginRatio: 0.4,
  /** A pixel's green relative to the lip's, over which it comes to count as enamel. */
  enamelGreenRamp: [1.1, 1.3],
  /** Brightness of the inner edge of the lower and the upper lip, and the reach of that shadow. */
  edgeShades: [0.9, 0.52],
  edgeShadowReach: 0.024,
  /** The band along parted lips that is repainted whatever its colour. */
  edgeWidth: 0.012,
  /** Distance outside an eye's outline at which the lid's colour is taken. */
  lidMargin: 0.004,
} as const;

/** Modifies `color`, the RGB of the pixel at a point of view space. */
type PixelShader = (point: Point, color: Float64Array) => void;

/** Applies `shadePixel` to the pixels of `image` in the columns of `region` and near its rows. */
function paintRegion(
  { data, width, height }: RgbaImage,
  camera: PhotoCamera,
  region: Opening,
  shadePixel: PixelShader,
): void {
  const rows = [region.minY - REMOVAL.lidMargin, region.maxY + REMOVAL.lidMargin];
  const corners = rows.flatMap((y) =>
    [region.minX, region.maxX].map((x) => mapViewToPhoto(camera, { x, y })),
  );
  const { minX, minY, maxX, maxY } = computeBounds(corners);
  const color = new Float64Array(3);
  for (let row = Math.max(0, Math.floor(minY * height)); row < Math.min(1, maxY) * height; row++) {
    for (
      let column = Math.max(0, Math.floor(minX * width));
      column < Math.min(1, maxX) * width;
      column++
    ) {
      const point = mapPhotoToView(camera, { x: (column + 0.5) / width, y: (row + 0.5) / height });
      if (point.x <= region.minX || point.x >= region.maxX) continue;
      const offset = 4 * (row * width + column);
      for (let channel = 0; channel < 3; channel++) color[channel] = data[offset + channel];
      shadePixel(point, color);
      for (let channel = 0; channel < 3; channel++) data[offset + channel] = color[channel];
    }
  }
}

/** Extends each lid to the middle of the eye. */
function createLidShader(sampleView: ViewSampler, opening: Opening): PixelShader {
  return ({ x, y }, color) => {
    const [lowerY, upperY] = [getLowerY(opening, x), getUpperY(opening, x)];
    const margin = Math.min(REMOVAL.lidMargin, (upperY - lowerY) / 4);
    if (y <= lowerY - margin || y >= upperY + margin) return;
    sampleView(x, y > (lowerY + upperY) / 2 ? upperY + margin : lowerY - margin, color);
  };
}

/** Extends each lip to the middle of the mouth, and over any enamel along lips outlined as closed. */
function createLipShader(sampleView: ViewSampler, lips: Opening[], isOpen: boolean): PixelShader {
  const profiles = lips.map((lip) => {
    const colors = sampleOpening(sampleView, lip, LIP_COLOR_BAND, 3).map((column) =>
      computeTrimmedMean(
        column.map(({ color }) => color),
        0,
        0.5,
      ),
    );
    return [0, 1, 2].map((channel) =>
      smoothProfile(
        colors.map((color) => color[channel]),
        4,
      ),
    );
  });
  const lipColor = new Float64Array(3);
  return ({ x, y }, color) => {
    const [lowerY, upperY] = [getUpperY(lips[0], x), getLowerY(lips[1], x)];
    const lipIndex = Number(y > (lowerY + upperY) / 2);
    const distance = lipIndex === 0 ? lowerY - y : y - upperY;
    const margin =
      REMOVAL.lipMarginRatio * (getUpperY(lips[lipIndex], x) - getLowerY(lips[lipIndex], x));
    if (margin <= 0 || distance >= margin) return;

    const position = ((getSideRatio(lips[0], x) + 1) / 2) * (profiles[0][0].length - 1);
    for (let channel = 0; channel < 3; channel++)
      lipColor[channel] = sampleProfile(profiles[lipIndex][channel], position);
    // The outline of closed lips can put the brighter lower lip on the upper one's side.
    const lipGreen = Math.max(lipColor[1], isOpen ? 0 : sampleProfile(profiles[0][1], position));
    const enamelWeight = applyRamp(REMOVAL.enamelGreenRamp, color[1] / (lipGreen + 4));
    const edgeWeight = isOpen ? smoothstep(REMOVAL.edgeWidth, 0, distance) : 0;
    const weight = smoothstep(margin, 0.6 * margin, distance) * Math.max(enamelWeight, edgeWeight);
    mixColor(color, lipColor, weight);

    const shadowWeight =
      (isOpen ? 1 : weight) *
      smoothstep(Math.min(margin, REMOVAL.edgeShadowReach), -0.004, distance);
    const shade = lerp(1, REMOVAL.edgeShades[isOpen ? lipIndex : 1], shadowWeight);
    // Light that the lips scatter into their shadow is red.
    for (let channel = 0; channel < 3; channel++)
      color[channel] *= channel === 0 ? shade : shade ** 1.3;
  };
}

/** Returns a copy of `photo` without eyeballs and teeth, which must not end up on the lids and the lips. */
export function removeFeatures(photo: RgbaImage, shape: FaceShape): RgbaImage {
  const image = { ...photo, data: photo.data.slice() };
  const sampleView = createViewSampler(photo, shape.camera);
  for (const groupId of EYE_GROUP_IDS) {
    const opening = createEyeOpening(shape.viewPoints, groupId);
    paintRegion(image, shape.camera, opening, createLidShader(sampleView, opening));
  }
  const lips = createLips(shape);
  paintRegion(image, shape.camera, lips[0], createLipShader(sampleView, lips, shape.mouthGap > 0));
  return image;
}
