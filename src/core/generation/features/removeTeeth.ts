import type { Point } from '../../../types/layout';
import { measureVerticalRange, type VerticalRange } from '../parsing/faceRegions';
import { computeBounds } from '../../layout/geometry';
import { sampleMouthOpening, sampleOutline } from '../../layout/outline';
import { clamp, lerp } from '../../math';
import { getGroupControls } from '../shape/controls';
import type { FaceShape } from '../shape/faceShape';
import { mapViewToPhoto } from '../camera/photoCamera';
import type { RgbaImage } from '../../raster/image';

/** Fraction of each lip's height, from its inner edge, where an imprecise outline can leave teeth. */
const LIP_MARGIN = 0.3;

/** Brightness of the line between the lips relative to the lip. */
const LIP_LINE_SHADE = 0.55;

/** Paints over the photographed teeth with the colour of the nearer lip. */
function paintOverTeeth({ data, width, height }: RgbaImage, mouthPoints: Point[]): void {
  const mouth = {
    groupId: 'mouth' as const,
    points: mouthPoints.map(({ x, y }) => ({ x: x * width - 0.5, y: y * height - 0.5 })),
  };
  const opening = sampleMouthOpening(mouth);
  const outline = sampleOutline(mouth);
  const { minX, maxX } = computeBounds(opening);
  // Running means along the lips keep a highlight from becoming a vertical streak.
  const lipColors: Record<keyof VerticalRange, number[]> = { minY: [], maxY: [] };
  for (let x = Math.max(0, Math.ceil(minX)); x < Math.min(width, maxX); x++) {
    const inner = measureVerticalRange(opening, x);
    const outer = measureVerticalRange(outline, x);
    const middleY = clamp(Math.round((inner.minY + inner.maxY) / 2), 0, height - 1);
    for (const edge of ['minY', 'maxY'] as const) {
      const lipY = clamp(Math.round(lerp(inner[edge], outer[edge], LIP_MARGIN)), 0, height - 1);
      const source = [...data.subarray((lipY * width + x) * 4, (lipY * width + x) * 4 + 3)];
      const lipColor = source.map((value, channel) =>
        lerp(lipColors[edge][channel] ?? value, value, 0.08),
      );
      lipColors[edge] = lipColor;
      const step = Math.sign(middleY - lipY);
      for (let y = middleY; y !== lipY; y -= step) {
        const depth = Math.min(1, Math.abs(y - lipY) / (Math.abs(inner[edge] - lipY) + 1));
        for (let channel = 0; channel < 3; channel++) {
          data[(y * width + x) * 4 + channel] =
            lerp(source[channel], lipColor[channel], Math.min(1, 2.5 * depth)) *
            lerp(1, LIP_LINE_SHADE, depth * depth);
        }
      }
    }
  }
}

/** Returns `photo`, or a copy of it that shows no teeth. */
export function removeTeeth(photo: RgbaImage, shape: FaceShape): RgbaImage {
  if (shape.mouthGap === 0) return photo;
  const copy = { ...photo, data: photo.data.slice() };
  const mouth = getGroupControls(shape.viewPoints, 'mouth');
  paintOverTeeth(
    copy,
    mouth.map((point) => mapViewToPhoto(shape.camera, point)),
  );
  return copy;
}
