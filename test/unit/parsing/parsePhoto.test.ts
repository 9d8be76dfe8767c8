import {
  mapFrameToCrop,
  MASK_SIZE,
  PERSON_CLASSES,
  sampleMask,
} from '../../../src/core/generation/parsing/parsedPhoto';
import { parsePhoto, SEGMENTATION_SIZE } from '../../../src/core/generation/parsing/parsePhoto';
import { clearPadding } from '../../../src/core/generation/parsing/validArea';

/** In sides of the frame. A later rectangle hides an earlier one. */
const RECTANGLES = [
  { name: 'clothes', box: [0.2, 0.66, 0.95, 1], level: 120 },
  { name: 'hair', box: [0.36, 0.28, 0.64, 0.5], level: 20 },
  { name: 'faceSkin', box: [0.39, 0.38, 0.61, 0.67], level: 170 },
  { name: 'hair', box: [0.64, 0.33, 0.92, 0.5], level: 60 },
  { name: 'faceSkin', box: [0.7, 0.42, 0.89, 0.67], level: 170 },
];
const VALID_TOP = 0.1;

function findRectangle(x, y) {
  return RECTANGLES.filter(({ box }) => x > box[0] && y > box[1] && x < box[2] && y < box[3]).pop();
}

function drawImage(getPixel) {
  const data = new Uint8ClampedArray(4 * MASK_SIZE ** 2);
  for (let pixel = 0; pixel < MASK_SIZE ** 2; pixel++) {
    data.set(
      getPixel(
        ((pixel % MASK_SIZE) + 0.5) / MASK_SIZE,
        (Math.floor(pixel / MASK_SIZE) + 0.5) / MASK_SIZE,
      ),
      4 * pixel,
    );
  }
  return { data, width: MASK_SIZE, height: MASK_SIZE };
}

/** A model whose edges lie 1.5 cells too high, and which takes the padding for hair. */
async function segmentWindow({ centerX, centerY, size }) {
  const logits = new Float32Array(6 * SEGMENTATION_SIZE ** 2);
  for (let pixel = 0; pixel < SEGMENTATION_SIZE ** 2; pixel++) {
    const x = centerX + size * (((pixel % SEGMENTATION_SIZE) + 0.5) / SEGMENTATION_SIZE - 0.5);
    const y =
      centerY + size * ((Math.floor(pixel / SEGMENTATION_SIZE) + 0.5) / SEGMENTATION_SIZE - 0.5);
    const name = y < VALID_TOP ? 'hair' : findRectangle(x, y + 1.5 / MASK_SIZE)?.name;
    logits[6 * pixel + 1 + PERSON_CLASSES.indexOf(name)] = 5;
  }
  return logits;
}

describe('parsePhoto', () => {
  const frameImage = drawImage((x, y) => {
    const level = findRectangle(x, y)?.level ?? 240;
    return y < VALID_TOP ? [0, 0, 0, 0] : [level, level, level, 255];
  });
  const images = { photo: frameImage, frameImage };
  let readMask;
  beforeAll(async () => {
    const { masks } = await parsePhoto(images, segmentWindow);
    readMask = (name, x, y) => sampleMask(masks[name], mapFrameToCrop(x), mapFrameToCrop(y));
  });

  it("labels the central person's hair, face and clothes", () => {
    expect(readMask('hair', 0.5, 0.33)).toBeCloseTo(1, 1);
    expect(readMask('faceSkin', 0.5, 0.5)).toBeCloseTo(1, 1);
    expect(readMask('clothes', 0.3, 0.95)).toBeCloseTo(1, 1);
  });

  it('omits the face and the hair of a person who touches the central one', () => {
    expect([readMask('person', 0.8, 0.55), readMask('person', 0.8, 0.37)]).toEqual([0, 0]);
  });

  it('omits everything outside the picture', () => {
    expect([readMask('valid', 0.5, 0.05), readMask('hair', 0.5, 0.05)]).toEqual([0, 0]);
  });

  it("moves a mask's edge to the photo's", () => {
    expect(readMask('hair', 0.5, 0.28 - 1 / MASK_SIZE)).toBeLessThan(0.5);
    expect(readMask('hair', 0.5, 0.28 + 1 / MASK_SIZE)).toBeGreaterThan(0.9);
  });

  it('gives a hand before the face no class, and keeps it in the person', async () => {
    const fingers = [0, 1, 2, 3, 4].flatMap((finger) =>
      [0, 1, 2, 3].map((joint) => ({ x: 0.51 + 0.02 * finger, y: 0.64 - 0.03 * joint })),
    );
    const { masks } = await parsePhoto(images, segmentWindow, [[{ x: 0.55, y: 0.74 }, ...fingers]]);
    const readClass = (name, x, y) => sampleMask(masks[name], mapFrameToCrop(x), mapFrameToCrop(y));
    expect(readClass('faceSkin', 0.55, 0.58)).toBe(0);
    expect(readClass('person', 0.55, 0.58)).toBeCloseTo(1, 1);
    expect(readClass('faceSkin', 0.45, 0.58)).toBeCloseTo(1, 1);
    expect(readClass('clothes', 0.55, 0.8)).toBeCloseTo(1, 1);
  });

  it("rejects with the model's error", async () => {
    const error = new Error('inference failed');
    await expect(parsePhoto(images, () => Promise.reject(error))).rejects.toBe(error);
  });
});

test('clearPadding clears the fill at the border of a crop, and keeps that colour elsewhere', () => {
  const isFill = (x, y) => x < 0.3 || Math.hypot(x - 0.5, y - 0.5) < 0.05;
  const image = drawImage((x, y) => (isFill(x, y) ? [0xd9, 0xd9, 0xdc, 255] : [90, 90, 90, 255]));
  clearPadding(image);
  const alphas = [0.27, 0.35, 0.5].map(
    (x) => image.data[4 * Math.round((MASK_SIZE / 2 + x) * MASK_SIZE) + 3],
  );
  expect(alphas).toEqual([0, 255, 255]);
});
