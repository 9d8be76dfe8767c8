import { HEAD_UNITS_PER_PHOTO } from '../../../src/constants/headSpace';
import { colors } from '../../../src/constants/theme';
import { computeLuma } from '../../../src/core/raster/image';
import { computeMean } from '../../../src/core/raster/profile';
import { asset, createGenericFit, GENERIC_TEXEL_VALUE } from './headFixtures';
import {
  generatePortraitHead,
  HAIR,
  readSkinColors,
  readSkinLumas,
  sampleAtlas,
  SHAPES,
  SKIN,
} from './portraitFixtures';

const SKIN_LUMA = computeLuma(...SKIN);

function readHairCoordinates({ hairPositions }, axis) {
  return [...hairPositions.filter((_, offset) => offset % 3 === axis)];
}

/** Only the background has more blue than red. */
function countBackgroundColors({ mesh: { hairUvs }, atlas, bareAtlas }) {
  const hairColors = Array.from({ length: hairUvs.length / 2 }, (_, vertex) =>
    sampleAtlas(atlas, hairUvs[vertex * 2] / 65535, hairUvs[vertex * 2 + 1] / 65535),
  );
  return [...readSkinColors(atlas), ...readSkinColors(bareAtlas), ...hairColors].filter(
    ([red, , blue]) => blue > red + 15,
  ).length;
}

describe('own hair', () => {
  test('short hair keeps its outline and colour and takes in no background', async () => {
    const head = await generatePortraitHead({ hair: SHAPES.shortHair });
    expect(Math.abs(Math.max(...readHairCoordinates(head.mesh, 1)) - 1.3)).toBeLessThan(0.07);
    expect(Math.min(...readHairCoordinates(head.mesh, 1))).toBeGreaterThan(-0.9);
    head.mesh.hairColor.forEach((value, channel) => expect(value).toBeCloseTo(HAIR[channel], -1));
    expect(countBackgroundColors(head)).toBe(0);
  });

  test('long hair keeps its width and length', async () => {
    const head = await generatePortraitHead({ hair: SHAPES.longHair });
    expect(Math.abs(Math.max(...readHairCoordinates(head.mesh, 0)) - 1)).toBeLessThan(0.1);
    expect(Math.min(...readHairCoordinates(head.mesh, 1))).toBeLessThan(-1.3);
    expect(countBackgroundColors(head)).toBe(0);
  });

  test('shoulders in the colour of the hair do not become long hair', async () => {
    const { mesh } = await generatePortraitHead({ hair: SHAPES.shortHair, clothing: HAIR });
    expect(Math.min(...readHairCoordinates(mesh, 1))).toBeGreaterThan(-0.9);
  });

  test('hair that the photo cuts off is completed over the crown', async () => {
    const overlay = `<rect x="-2" y="0.85" width="4" height="1" fill="${colors.photoFill}"/>`;
    const { mesh, atlas } = await generatePortraitHead({ hair: SHAPES.shortHair, overlay });
    expect(Math.max(...readHairCoordinates(mesh, 1))).toBeGreaterThan(1.15);
    expect(Math.max(...readSkinLumas(atlas, (_, y) => y > 1))).toBeLessThan(80);
  });

  test('the wall inside a cut-out photo does not become hair', async () => {
    const { mesh } = await generatePortraitHead({
      hair: `<g transform="scale(0.92 0.88)">${SHAPES.shortHair}</g>`,
      background: colors.photoFill,
      underlay: '<ellipse rx="1.3" ry="1.8" fill="#ecdcb4"/>',
    });
    expect(Math.max(...readHairCoordinates(mesh, 0))).toBeLessThan(0.87);
    expect(Math.max(...readHairCoordinates(mesh, 1))).toBeLessThan(1.25);
  });

  test.each([
    ['a bald head', {}],
    ['a photo without a person mask', { hair: SHAPES.shortHair, hasMask: false }],
  ])('%s gets a skin-coloured scalp', async (_, options) => {
    const head = await generatePortraitHead(options);
    expect(head.mesh.hairIndices).toHaveLength(0);
    expect(Math.min(...readSkinLumas(head.atlas, (_, y) => y > 0.6))).toBeGreaterThan(
      0.65 * SKIN_LUMA,
    );
    expect(countBackgroundColors(head)).toBe(0);
  });

  test('a fringe is in the own-hair atlas only', async () => {
    const { atlas, bareAtlas } = await generatePortraitHead({
      hair: SHAPES.shortHair + SHAPES.fringe,
    });
    const isForehead = (_, y, z) => y > 0.38 && z > 0.8;
    expect(Math.max(...readSkinLumas(atlas, isForehead))).toBeLessThan(60);
    expect(Math.min(...readSkinLumas(bareAtlas, isForehead))).toBeGreaterThan(0.85 * SKIN_LUMA);
  });
});

describe('skin', () => {
  test('the sides blend to the hue of the cheeks', async () => {
    const { atlas } = await generatePortraitHead();
    for (const [red, , blue] of readSkinColors(atlas, (_x, _y, z) => z < -0.3)) {
      expect(blue / red).toBeCloseTo(SKIN[2] / SKIN[0], 1);
    }
  });

  test('a beard continues under the chin', async () => {
    const overlay = `<path d="M-0.5 -0.8 H0.5 L0.3 -1.2 H-0.3Z" fill="rgb(${HAIR})"/>`;
    const { atlas } = await generatePortraitHead({ overlay });
    const lumas = readSkinLumas(atlas, (x, y, z) => Math.abs(x) < 0.25 && y < -1 && z > 0.55);
    expect(computeMean(lumas)).toBeLessThan(0.45 * SKIN_LUMA);
  });

  test('the closed eyelids are skin-coloured', async () => {
    const { atlas } = await generatePortraitHead();
    const lumas = [...asset.eyelidWeights.keys()]
      .filter((vertex) => asset.eyelidWeights[vertex] > 200)
      .map((vertex) =>
        computeLuma(...sampleAtlas(atlas, asset.uvs[vertex * 2], asset.uvs[vertex * 2 + 1])),
      );
    expect(computeMean(lumas) / SKIN_LUMA).toBeCloseTo(0.92, 1);
  });

  test('photographed teeth stay off the lips, and the modelled teeth keep their texels', async () => {
    const { atlas } = await generatePortraitHead({ fit: createGenericFit({ mouthGap: 0.1 }) });
    const lipColors = readSkinColors(
      atlas,
      (x, y, z) => Math.abs(x) < 0.3 && Math.abs(y + 0.68) < 0.12 && z > 0.8,
    );
    expect(Math.max(...lipColors.map(([, , blue]) => blue))).toBeLessThan(1.2 * SKIN[2]);
    const { vertexStart } = asset.sections.find(({ name }) => name === 'teeth');
    expect(sampleAtlas(atlas, ...asset.uvs.subarray(vertexStart * 2, vertexStart * 2 + 2))).toEqual(
      Array(3).fill(GENERIC_TEXEL_VALUE),
    );
  });

  test('a turned head gets no background on its far side', async () => {
    const head = await generatePortraitHead({
      fit: createGenericFit({ yaw: 15 }),
      hair: SHAPES.shortHair,
    });
    expect(countBackgroundColors(head)).toBe(0);
  });
});

describe('light', () => {
  const measureCheek = (atlas, sign) =>
    computeMean(
      readSkinLumas(
        atlas,
        (x, y, z) => Math.abs(x * sign - 0.42) < 0.1 && Math.abs(y + 0.35) < 0.15 && z > 0,
      ),
    );

  test('one-sided light is evened out around its mean', async () => {
    const { atlas } = await generatePortraitHead({
      getGain: (x) => 1 + 0.3 * Math.tanh(12 * (x - 0.5)),
    });
    const [bright, dark] = [measureCheek(atlas, 1), measureCheek(atlas, -1)];
    expect(bright / dark).toBeLessThan(1.2);
    expect((bright + dark) / 2 / SKIN_LUMA).toBeCloseTo(1, 1);
  });

  test('the shading at the edge of the face is in rimShades, not in the atlas', async () => {
    const { atlas, mesh } = await generatePortraitHead({
      getGain: (x) => (Math.abs(x - 0.5) * HEAD_UNITS_PER_PHOTO > 0.58 ? 0.55 : 1),
    });
    const isRim = (x, y, z) => Math.abs(x) > 0.63 && Math.abs(y + 0.3) < 0.15 && z > 0.3;
    const readShades = (predicate) =>
      [...mesh.rimShades]
        .filter((_, vertex) => predicate(...asset.positions.subarray(vertex * 3, vertex * 3 + 3)))
        .map((shade) => shade / 255);
    const atlasRatio = computeMean(readSkinLumas(atlas, isRim)) / SKIN_LUMA;
    expect(atlasRatio).toBeGreaterThan(0.72);
    expect(atlasRatio * computeMean(readShades(isRim))).toBeCloseTo(0.55, 1);
    expect(Math.min(...readShades((x, _, z) => Math.abs(x) < 0.3 && z > 0.9))).toBe(1);
  });

  test('a dim photo is brightened, but not beyond the skin tone', async () => {
    const { atlas } = await generatePortraitHead({ getGain: () => 0.3 });
    expect(measureCheek(atlas, 1) / SKIN_LUMA).toBeGreaterThan(0.6);
    expect(measureCheek(atlas, 1) / SKIN_LUMA).toBeLessThan(1);
  });

  test('dark skin in a well-exposed photo is not lightened', async () => {
    const skin = [62, 42, 34];
    const { atlas } = await generatePortraitHead({ skin });
    expect(measureCheek(atlas, 1) / computeLuma(...skin)).toBeCloseTo(1, 1);
  });
});
