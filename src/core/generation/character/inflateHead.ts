import type { Point } from '../../../types/layout';
import { applyRamp, clamp, lerp } from '../../math';
import type { ReliefSheet } from '../../mesh/reliefModel';
import { blurField } from '../../raster/blur';
import { createField, extendFields } from '../../raster/field';
import { measurePatch, type RgbaImage } from '../../raster/image';
import { createFieldImage, readImageFields } from '../../raster/imageFields';
import { computeQuantile } from '../../statistics';
import { mapViewToPhoto } from '../camera/photoCamera';
import type { Opening } from '../features/opening';
import { MASK_SIZE } from '../parsing/parsedPhoto';
import {
  createViewField,
  measureInsets,
  measureMaskBounds,
  resizeField,
  type ViewField,
} from '../relief/frameFields';
import { createMuzzleHeights } from '../relief/headFields';
import { inflateMask } from '../relief/inflateMask';
import type { MorphHandle } from '../relief/morphHandles';
import { packSheet, type SheetVertex } from '../relief/packSheet';
import type { ReliefSubject } from '../relief/reliefSubject';
import { createSheetGrid, listGridTriangles, type SheetGrid } from '../relief/sheetGrid';

/** Lengths are in view space units. */
const HEAD = {
  /** The depth of the front and of the rear, relative to a sphere's. */
  frontDepthRatio: 0.82,
  rearDepthRatio: 0.8,
  /** The solid ends this far inside the mask. A flat fringe with the fur's outline continues it. */
  rimInset: 0.015,
  fringeWidth: 0.07,
  /** The distance from the rim over which the surface turns to meet the other side. */
  rimRadius: 0.14,
  /** The rear's colours come from this band inside the rim, and replace the picture's over `rearRamp`. */
  colorBand: [0.05, 0.24],
  rearRamp: [0.13, 0.02],
  rearSize: 256,
} as const;

export interface InflatedHead {
  sheet: ReliefSheet;
  getDepth: ViewField;
  /** The rear's colour and the head's matte, over the portrait frame. */
  tiles: RgbaImage[];
  furContrast: number;
}

/** Returns the vertices of `grid`, with each one just outside the rim moved onto it. */
function snapToRim(
  { vertices, columnCount }: SheetGrid,
  getInset: ViewField,
): SheetGrid['vertices'] {
  const insets = vertices.map(getInset);
  const neighborOffsets = [-columnCount, 0, columnCount].flatMap((row) => [row - 1, row, row + 1]);
  const stepToRim = (point: Point): Point => {
    const [slopeX, slopeY] = [
      [0.01, 0],
      [0, 0.01],
    ].map(
      ([x, y]) =>
        getInset({ x: point.x + x, y: point.y + y }) - getInset({ x: point.x - x, y: point.y - y }),
    );
    const scale = getInset(point) / (Math.hypot(slopeX, slopeY) + 1e-9);
    return { x: point.x - scale * slopeX, y: point.y - scale * slopeY };
  };
  return vertices.map((vertex, index) =>
    insets[index] <= 0 && neighborOffsets.some((offset) => insets[index + offset] > 0)
      ? { ...vertex, ...stepToRim(stepToRim(vertex)) }
      : vertex,
  );
}

function paintRear({ parsed }: ReliefSubject, insets: Float32Array): RgbaImage {
  const valid = resizeField(blurField(parsed.masks.valid, 2), HEAD.rearSize);
  const weights = resizeField(insets, HEAD.rearSize).map((inset, cell) =>
    Number(inset > HEAD.colorBand[0] && inset < HEAD.colorBand[1] && valid[cell] > 0.99),
  );
  const channels = extendFields(readImageFields(parsed.frameImage, HEAD.rearSize), weights, 4);
  return createFieldImage(channels.map((channel) => resizeField(channel, MASK_SIZE)));
}

/** Returns a closed head, rounded from the outline of `subject.headMask`. */
export function inflateHead(
  subject: ReliefSubject,
  mouth: Opening,
  handles: MorphHandle[],
): InflatedHead {
  const { parsed, shape, headMask, matte } = subject;
  const { camera } = shape;
  const maskInsets = measureInsets(camera, headMask);
  const insets = blurField(
    createField(MASK_SIZE, (cell) => maskInsets[cell] - HEAD.rimInset),
    1,
  );
  const getInset = createViewField(camera, insets);
  const getHeight = createViewField(camera, blurField(inflateMask(camera, headMask), 1));
  const getMuzzleHeight = createMuzzleHeights(shape);
  const getRounding: ViewField = (point) =>
    Math.sqrt(1 - (1 - clamp((getInset(point) - 0.002) / HEAD.rimRadius, 0, 1)) ** 2);
  const getDepth: ViewField = (point) =>
    getRounding(point) * (HEAD.frontDepthRatio * getHeight(point) + getMuzzleHeight(point));

  const bounds = measureMaskBounds(camera, headMask, 2 * HEAD.fringeWidth);
  const grid = createSheetGrid(mouth, bounds, bounds);
  const gridInsets = grid.vertices.map(getInset);
  const front = snapToRim(grid, getInset).map((vertex): SheetVertex => ({
    ...vertex,
    z: getDepth(vertex),
    headWeight: 1,
    rearWeight: applyRamp(HEAD.rearRamp, getInset(vertex)),
  }));
  const rear = front.map((vertex): SheetVertex => ({
    ...vertex,
    z: -HEAD.rearDepthRatio * getRounding(vertex) * getHeight(vertex),
    // The rear shares the front's motion only at the rim, where they meet.
    morphWeight: lerp(1, 0, clamp(getInset(vertex) / HEAD.colorBand[1], 0, 1)),
    rearWeight: 1,
    isRear: true,
  }));
  const indices = [
    ...listGridTriangles(grid, (vertex) => gridInsets[vertex] > 0)
      .map((vertex) => front.length + vertex)
      .reverse(),
    ...listGridTriangles(grid, (vertex) => gridInsets[vertex] > -HEAD.fringeWidth),
  ];

  const contrasts = front
    .filter((_, index) => gridInsets[index] > HEAD.colorBand[0])
    .map((vertex) => mapViewToPhoto(camera, vertex))
    .map(({ x, y }) => measurePatch(parsed.photo, x, y).contrast);
  const headMatte = createField(MASK_SIZE, (cell) =>
    Math.max(
      applyRamp([-0.015, 0], insets[cell]),
      matte[cell] * applyRamp([-0.6 * HEAD.fringeWidth, 0], insets[cell]),
    ),
  );
  return {
    sheet: packSheet([...front, ...rear], indices, handles),
    getDepth,
    tiles: [paintRear(subject, insets), createFieldImage([headMatte])],
    furContrast: computeQuantile([0, ...contrasts], 0.5),
  };
}
