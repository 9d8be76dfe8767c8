import type { Point } from '../../../types/layout';
import type { Rgb } from '../../../types/model';
import { computeBounds } from '../../layout/geometry';
import { sampleOutline } from '../../layout/outline';
import { lerp, smoothstep } from '../../math';
import { computeTrimmedMean, type RgbaImage } from '../../raster/image';
import { sampleProfile, smoothProfile } from '../../raster/profile';
import { mapPhotoToView, mapViewToPhoto } from '../camera/photoCamera';
import { getGroupControls } from '../shape/controls';
import type { FaceShape } from '../shape/faceShape';
import {
  createOpening,
  createViewSampler,
  getLowerY,
  getSideRatio,
  getUpperY,
  sampleOpening,
  type Opening,
} from './opening';
import { createMouthOpening } from './photoMouth';

/** Ratios are of a lip's height, from its inner edge. */
const LIP_CLEANING = {
  /** The band in which an imprecise outline can leave teeth, and the band that gives the lip's colour. */
  marginRatio: 0.4,
  colorRatios: [0.3, 0.7] as [number, number],
  /** A pixel's green relative to the lip's, from which it counts as enamel. */
  enamelGreenRange: { min: 1.1, max: 1.3 },
  /** Brightness of the line between the lips relative to the lip, and its half-width in view space. */
  lineShade: 0.5,
  lineWidth: 0.008,
};

function sampleLipOutline({ viewPoints }: FaceShape): Point[] {
  return sampleOutline({ groupId: 'mouth', points: getGroupControls(viewPoints, 'mouth') });
}

/** Returns the regions of the lower and the upper lip. */
function createLips(shape: FaceShape): Opening[] {
  const [inner, outer] = [createMouthOpening(shape), createOpening(sampleLipOutline(shape))];
  return [
    { ...outer, upperEdge: inner.lowerEdge },
    { ...outer, lowerEdge: inner.upperEdge },
  ];
}

export function measureLipColor(photo: RgbaImage, shape: FaceShape): Rgb {
  const columns = sampleOpening(
    createViewSampler(photo, shape.camera),
    createLips(shape)[0],
    LIP_CLEANING.colorRatios,
    3,
  );
  return computeTrimmedMean(
    columns
      .slice(10, -10)
      .flat()
      .map(({ color }) => color),
    0.25,
    0.75,
  );
}

/**
 * Returns a copy of `photo` for the skin's texture. The lips' colour, darkened to the line between
 * them, replaces the mouth's opening and any enamel along it, also between lips outlined as closed.
 */
export function removeTeeth(photo: RgbaImage, shape: FaceShape): RgbaImage {
  const { camera, mouthGap } = shape;
  const { width, height } = photo;
  const { marginRatio, enamelGreenRange, lineShade, lineWidth } = LIP_CLEANING;
  const data = photo.data.slice();
  const lips = createLips(shape);
  const lipProfiles = lips.map((lip) => {
    const colors = sampleOpening(
      createViewSampler(photo, camera),
      lip,
      LIP_CLEANING.colorRatios,
      3,
    ).map((column) =>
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
  const bounds = computeBounds(
    sampleLipOutline(shape).map((point) => mapViewToPhoto(camera, point)),
  );
  for (
    let row = Math.max(0, Math.floor(bounds.minY * height));
    row < Math.min(1, bounds.maxY) * height;
    row++
  ) {
    for (
      let column = Math.max(0, Math.floor(bounds.minX * width));
      column < Math.min(1, bounds.maxX) * width;
      column++
    ) {
      const { x, y } = mapPhotoToView(camera, {
        x: (column + 0.5) / width,
        y: (row + 0.5) / height,
      });
      const sideRatio = getSideRatio(lips[0], x);
      if (Math.abs(sideRatio) >= 1) continue;
      const [lowerY, upperY] = [getUpperY(lips[0], x), getLowerY(lips[1], x)];
      const lipIndex = Number(y > (lowerY + upperY) / 2);
      const distance = lipIndex === 0 ? lowerY - y : y - upperY;
      const margin = marginRatio * (getUpperY(lips[lipIndex], x) - getLowerY(lips[lipIndex], x));
      if (margin <= 0 || distance >= margin) continue;

      const offset = 4 * (row * width + column);
      const position = ((sideRatio + 1) / 2) * (lips[0].lowerEdge.length - 1);
      // The outline of closed lips can put the brighter lower lip on the upper one's side.
      const lipGreen = Math.max(
        sampleProfile(lipProfiles[lipIndex][1], position),
        mouthGap > 0 ? 0 : sampleProfile(lipProfiles[0][1], position),
      );
      const enamelWeight = smoothstep(
        enamelGreenRange.min,
        enamelGreenRange.max,
        data[offset + 1] / (lipGreen + 4),
      );
      const openingWeight =
        mouthGap > 0 ? smoothstep(1.5 * lineWidth, 0.3 * lineWidth, distance) : 0;
      const weight =
        smoothstep(margin, 0.6 * margin, distance) * Math.max(enamelWeight, openingWeight);
      const shade = lerp(lineShade, 1, smoothstep(-0.3 * lineWidth, lineWidth, distance));
      for (let channel = 0; channel < 3; channel++) {
        data[offset + channel] = lerp(
          data[offset + channel],
          shade * sampleProfile(lipProfiles[lipIndex][channel], position),
          weight,
        );
      }
    }
  }
  return { data, width, height };
}
