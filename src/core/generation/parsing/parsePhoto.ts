import { smoothstep } from '../../math';
import { sampleField } from '../../raster/field';
import { readImageFields } from '../../raster/imageFields';
import { clearHand, type Hand } from './clearHand';
import { createGuidedFilter } from './guidedFilter';
import { MASK_SIZE, PERSON_CLASSES, type ParsedPhoto, type PortraitMasks } from './parsedPhoto';
import { PARSING } from './parsingParameters';
import { selectSubject } from './selectSubject';

export const SEGMENTATION_SIZE = 256;
const CLASS_COUNT = PERSON_CLASSES.length + 1;

/** A square of the portrait frame, in sides of the frame. */
export interface FrameWindow {
  centerX: number;
  centerY: number;
  size: number;
}

/** Returns the model's logits for `window`: `CLASS_COUNT` per pixel, row-major from the top. */
type SegmentWindow = (window: FrameWindow) => Promise<Float32Array>;

const createMask = (): Float32Array => new Float32Array(MASK_SIZE * MASK_SIZE);

/** Returns the bounding square of `valid` and, if that is much larger, a window on the head. */
function chooseWindows(valid: Float32Array): FrameWindow[] {
  let [left, top, right, bottom] = [0.4, 0.4, 0.6, 0.6];
  for (let cell = 0; cell < valid.length; cell++) {
    if (valid[cell] < 0.5) continue;
    const x = (cell % MASK_SIZE) / MASK_SIZE;
    const y = Math.floor(cell / MASK_SIZE) / MASK_SIZE;
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x + 1 / MASK_SIZE);
    bottom = Math.max(bottom, y + 1 / MASK_SIZE);
  }
  const size = Math.max(right - left, bottom - top);
  const wideWindow = { centerX: (left + right) / 2, centerY: (top + bottom) / 2, size };
  return size <= PARSING.maxSingleWindowSize
    ? [wideWindow]
    : [wideWindow, { centerX: 0.5, centerY: 0.5, size: PARSING.headWindowSize }];
}

/** Blends the model's `output` for `window` into `logits`, over `feather` sides of the window. */
function blendLogits(
  logits: Float32Array[],
  output: Float32Array,
  { centerX, centerY, size }: FrameWindow,
  feather: number,
): void {
  const mapAxis = (center: number): { positions: number[]; weights: number[] } => {
    const ratios = Array.from(
      { length: MASK_SIZE },
      (_, index) => ((index + 0.5) / MASK_SIZE - center) / size + 0.5,
    );
    return {
      positions: ratios.map((ratio) => ratio * SEGMENTATION_SIZE - 0.5),
      weights: ratios.map((ratio) =>
        feather === 0 ? 1 : smoothstep(0, feather, Math.min(ratio, 1 - ratio)),
      ),
    };
  };
  const columns = mapAxis(centerX);
  const rows = mapAxis(centerY);
  const plane = new Float32Array(SEGMENTATION_SIZE ** 2);
  logits.forEach((field, classIndex) => {
    for (let pixel = 0; pixel < plane.length; pixel++) {
      plane[pixel] = output[pixel * CLASS_COUNT + classIndex];
    }
    for (let row = 0, cell = 0; row < MASK_SIZE; row++) {
      const y = rows.positions[row];
      for (let column = 0; column < MASK_SIZE; column++, cell++) {
        const weight = rows.weights[row] * columns.weights[column];
        if (weight === 0) continue;
        const logit = sampleField(plane, SEGMENTATION_SIZE, columns.positions[column], y);
        field[cell] += (logit - field[cell]) * weight;
      }
    }
  });
}

function applySoftmax(logits: Float32Array[]): void {
  const sums = createMask();
  for (const field of logits) {
    for (let cell = 0; cell < sums.length; cell++) {
      field[cell] = Math.exp(field[cell] * PARSING.logitGain);
      sums[cell] += field[cell];
    }
  }
  for (const field of logits) {
    for (let cell = 0; cell < sums.length; cell++) field[cell] /= sums[cell];
  }
}

/** Multiplies the classes of `masks` by `weights` and updates `person`. */
function restrictMasks(masks: PortraitMasks, weights: Float32Array): void {
  const person = masks.person.fill(0);
  for (const name of PERSON_CLASSES) {
    const mask = masks[name];
    for (let cell = 0; cell < mask.length; cell++) {
      mask[cell] *= weights[cell];
      person[cell] = Math.min(1, person[cell] + mask[cell]);
    }
  }
}

/** Classifies the pixels of the portrait frame. The result does not depend on the outlines. */
export async function parsePhoto(
  images: Omit<ParsedPhoto, 'masks'>,
  segmentWindow: SegmentWindow,
  hands: Hand[] = [],
): Promise<ParsedPhoto> {
  const [red, green, blue, valid] = readImageFields(images.frameImage, MASK_SIZE, 4);
  const scores = Array.from({ length: CLASS_COUNT }, createMask);
  for (const [index, window] of chooseWindows(valid).entries()) {
    const feather = index === 0 ? 0 : PARSING.windowFeather;
    blendLogits(scores, await segmentWindow(window), window, feather);
  }
  applySoftmax(scores);

  const { filterRadius, filterEpsilon } = PARSING;
  const refineMask = createGuidedFilter([red, green, blue], filterRadius, filterEpsilon);
  const [hair, bodySkin, faceSkin, clothes, accessory] = scores.slice(1).map(refineMask);
  const masks = { valid, person: createMask(), hair, bodySkin, faceSkin, clothes, accessory };
  restrictMasks(masks, valid);
  restrictMasks(masks, selectSubject(masks));
  for (const hand of hands) clearHand(masks, hand);
  return { ...images, masks };
}
