import sharp from 'sharp';
import { nodeAssets } from '../../../scripts/support/nodeAssets';
import { HEAD_UNITS_PER_PHOTO } from '../../../src/constants/headSpace';
import {
  CONTROL,
  getGroupControls,
  readControls,
} from '../../../src/core/generation/shape/controls';
import { sampleMouthOpening, sampleOutline } from '../../../src/core/layout/outline';
import { EYE_SIDES, getEyeballRange, measureEyeball } from '../../../src/core/mesh/eyeballs';
import { FEATURE_TILES, TILE_PADDING } from '../../../src/core/mesh/featureTiles';
import { GENERIC_ATLAS_NAME } from '../../../src/core/mesh/headAsset';
import { blendTargets, resolveCorrectives } from '../../../src/core/mesh/morphEntries';
import { EXPRESSIONS } from '../../../src/data/expressions';
import { createWeightArray } from '../../../src/data/morphTargets';
import { generateHead } from '../../support/generateHead';
import { createParsedPhoto } from '../../support/parsedPhoto';
import { asset, createGenericFit } from './headFixtures';
import { readSkinColors, sampleAtlas } from './portraitFixtures';

const PHOTO_SIZE = 768;
const UNIT = 1 / HEAD_UNITS_PER_PHOTO;
const IRIS = [50, 110, 160];
const ENAMEL = [235, 215, 170];
/** Offsets of a smile's points from the generic mouth, in head space units. */
const SMILE = { widening: 0.07, cornerLift: 0.07, upperRise: 0.045, lowerDrop: 0.045 };

const decodeImage = async (image) => {
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { data: new Uint8ClampedArray(data), width: info.width, height: info.height };
};

function createSmilingFit() {
  const fit = { ...createGenericFit(), hasOpenMouth: true };
  const { points } = fit.featureGroups[5];
  const halfWidth = points[6].x - 0.5;
  points.forEach((point, index) => {
    const isLower = [7, 8, 9, 13, 14, 15].includes(index);
    point.x += (UNIT * SMILE.widening * (point.x - 0.5)) / halfWidth;
    point.y -=
      UNIT *
      ([0, 6].includes(index) ? SMILE.cornerLift : isLower ? -SMILE.lowerDrop : SMILE.upperRise);
  });
  return fit;
}

/** Draws eyes that look `gazeOffset` head space units aside, and a mouth, and generates the head. */
async function generateDrawnHead({
  fit = createGenericFit(),
  gazeOffset = 0,
  lipLineColor = 'none',
  saturation = 1,
  getClass = undefined,
  leftIris = IRIS,
} = {}) {
  const [eyeL, eyeR, , , , mouth] = fit.featureGroups;
  const drawPolygon = (points, style) =>
    `<polygon points="${points.flatMap(({ x, y }) => [x, y])}" ${style}/>`;
  const drawEye = (eye) => {
    const x = (eye.points[0].x + eye.points[4].x) / 2 + UNIT * gazeOffset;
    const drawDisc = (radius, color, offset = 0) =>
      `<circle cx="${x + UNIT * offset}" cy="${eye.centerY}" r="${UNIT * radius}" fill="${color}"/>`;
    return `<clipPath id="${eye.groupId}">${drawPolygon(sampleOutline(eye), '')}</clipPath>
      <g clip-path="url(#${eye.groupId})">${drawDisc(1, '#e0dcd8')}${drawDisc(0.056, `rgb(${eye === eyeL ? leftIris : IRIS})`)}
      ${drawDisc(0.018, '#000')}${drawDisc(0.009, '#fff', 0.03)}</g>`;
  };
  const svg = `<svg width="${PHOTO_SIZE}" height="${PHOTO_SIZE}" viewBox="0 0 1 1">
    <rect width="1" height="1" fill="#be8c73"/>${drawEye(eyeL)}${drawEye(eyeR)}
    ${drawPolygon(sampleOutline(mouth), 'fill="#a04848"')}
    ${drawPolygon(sampleMouthOpening(mouth), `fill="rgb(${ENAMEL})" stroke="${lipLineColor}" stroke-width="${UNIT * 0.018}"`)}
  </svg>`;
  const photo = await decodeImage(sharp(Buffer.from(svg)).modulate({ saturation }));
  const genericAtlas = await decodeImage(
    sharp(await nodeAssets.readAssetBytes(GENERIC_ATLAS_NAME)),
  );
  return generateHead({ asset, genericAtlas }, { parsed: createParsedPhoto(photo, getClass), fit });
}

function sampleTile(atlas, tileName, u, v) {
  const { left, top, width, height } = FEATURE_TILES[tileName];
  const x = left + TILE_PADDING + u * (width - 2 * TILE_PADDING);
  const y = top + TILE_PADDING + v * (height - 2 * TILE_PADDING);
  return sampleAtlas(atlas, x / atlas.width, y / atlas.height);
}

function measureMouth({ positions, morphDeltas }, weights = {}) {
  const offsets = blendTargets(asset, morphDeltas, resolveCorrectives(createWeightArray(weights)));
  const posed = positions.map((value, index) => value + offsets[index]);
  const mouth = getGroupControls(readControls(posed, asset.controlIndices), 'mouth');
  return {
    halfWidth: (mouth[6].x - mouth[0].x) / 2,
    cornerLift: mouth[0].y - mouth[11].y,
    gap: mouth[11].y - mouth[14].y,
    thickness: mouth[3].y - mouth[11].y + mouth[14].y - mouth[8].y,
  };
}

function expectWithin(values, expectedValues, tolerance) {
  const deviations = Object.keys(expectedValues).map((key) => [
    key,
    values[key] - expectedValues[key],
  ]);
  expect(deviations.filter(([, deviation]) => !(Math.abs(deviation) < tolerance))).toEqual([]);
}

describe('a smiling photo', () => {
  const generic = measureMouth(asset);
  let head;
  beforeAll(async () => {
    head = await generateDrawnHead({ fit: createSmilingFit() });
  });

  test('has the photographed mouth in happiness', () => {
    expectWithin(
      measureMouth(head.mesh, EXPRESSIONS.happiness.morphWeights),
      {
        halfWidth: generic.halfWidth + SMILE.widening,
        cornerLift: generic.cornerLift + SMILE.cornerLift - SMILE.upperRise,
        gap: SMILE.upperRise + SMILE.lowerDrop,
      },
      0.012,
    );
  });

  test('rests in a slight, closed smile whose lips are narrower and hardly thicker', () => {
    const rest = measureMouth(head.mesh);
    expect(rest.gap).toBeLessThan(0.002);
    expect(rest.halfWidth).toBeLessThan(generic.halfWidth + 0.75 * SMILE.widening);
    expect(rest.halfWidth).toBeGreaterThan(generic.halfWidth);
    expect(rest.cornerLift).toBeGreaterThan(0.02);
    expect(rest.cornerLift).toBeLessThan(0.045);
    expect(rest.thickness).toBeLessThan(1.2 * generic.thickness);
  });

  test('lowers its corners in sadness almost as far as the generic head', () => {
    const [expected, actual] = [asset, head.mesh].map(
      (mesh) => measureMouth(mesh, EXPRESSIONS.sadness.morphWeights).cornerLift,
    );
    expect(expected).toBeLessThan(-0.04);
    expect(actual).toBeLessThan(0.8 * expected);
  });

  test('has the photographed enamel on its upper teeth', () => {
    expect(head.mesh.hasOwnTeeth).toBe(true);
    for (const u of [0.42, 0.5, 0.58])
      expectWithin(sampleTile(head.atlas, 'upperTeeth', u, 0.25), ENAMEL, 14);
  });
});

test.each([
  ['an open mouth', { fit: createSmilingFit() }],
  ['lips outlined as closed', { lipLineColor: '#fff' }],
])('the teeth of %s stay off the lips', async (_, options) => {
  const { atlas } = await generateDrawnHead(options);
  const colors = readSkinColors(
    atlas,
    (x, y, z) => Math.abs(x) < 0.15 && Math.abs(y + 0.675) < 0.05 && z > 0.9,
  );
  expect(Math.max(...colors.map(([, green]) => green))).toBeLessThan(110);
});

test('higher brows drop further in anger', async () => {
  const raisedFit = createGenericFit();
  for (const { points } of raisedFit.featureGroups.slice(2, 4))
    for (const point of points) point.y -= UNIT * 0.07;
  const [genericDrop, raisedDrop] = [asset, (await generateDrawnHead({ fit: raisedFit })).mesh].map(
    ({ morphDeltas }) => {
      const offsets = blendTargets(
        asset,
        morphDeltas,
        createWeightArray(EXPRESSIONS.anger.morphWeights),
      );
      return -getGroupControls(readControls(offsets, asset.controlIndices), 'browL')[0].y;
    },
  );
  expect(genericDrop).toBeGreaterThan(0.05);
  expect(raisedDrop).toBeGreaterThan(1.2 * genericDrop);
});

test('the mouth is grey for a monochrome photo and coloured otherwise', async () => {
  const measureChroma = ({ atlas }) =>
    ['upperTeeth', 'tongue', 'cavity'].map((tileName) => {
      const color = sampleTile(atlas, tileName, 0.5, tileName === 'cavity' ? 0.1 : 0.75);
      return Math.max(...color) - Math.min(...color);
    });
  expect(Math.max(...measureChroma(await generateDrawnHead({ saturation: 0 })))).toBeLessThan(3);
  expect(Math.min(...measureChroma(await generateDrawnHead()))).toBeGreaterThan(30);
});

test('a face mask spans the lips and keeps them together, and the chin still moves', async () => {
  const fit = createGenericFit();
  const noseY = fit.featureGroups[4].points[6].y;
  const { mesh } = await generateDrawnHead({
    fit,
    getClass: (_, y) => (y > noseY ? 'accessory' : 'faceSkin'),
  });
  const [noseZ, baseZ, lipZ] = [CONTROL.noseTip, CONTROL.noseBase, CONTROL.upperLip].map(
    (control) => mesh.positions[3 * asset.controlIndices[control] + 2],
  );
  expect(noseZ - baseZ).toBeLessThan(0.03);
  expect(baseZ).toBeGreaterThan(lipZ);
  for (const weights of [{ jawOpen: 1 }, EXPRESSIONS.happiness.morphWeights])
    expect(measureMouth(mesh, weights).gap).toBeLessThan(0.002);
  const offsets = blendTargets(asset, mesh.morphDeltas, createWeightArray({ jawOpen: 1 }));
  expect(offsets[3 * asset.controlIndices[CONTROL.chin] + 1]).toBeLessThan(-0.05);
});

test.each([
  { yaw: 0, expectedIris: [110, 60, 30] },
  { yaw: 32, expectedIris: IRIS },
])(
  "the left iris takes the right one's colour only if a turn hides it: yaw=$yaw",
  async ({ yaw, expectedIris }) => {
    const { atlas } = await generateDrawnHead({
      fit: createGenericFit({ yaw }),
      leftIris: [110, 60, 30],
    });
    expectWithin(sampleTile(atlas, 'leftEyeball', 0.5, 0.62), expectedIris, 40);
  },
);

describe.each([0, 0.05])('eyes photographed with gazeOffset=%d', (gazeOffset) => {
  let head;
  beforeAll(async () => {
    head = await generateDrawnHead({ gazeOffset });
  });

  test.each(EYE_SIDES)('the %s eyeball is a sphere centred between the corners', (side) => {
    const { positions } = head.mesh;
    const { x, y, z, radius } = measureEyeball(asset, positions, side);
    const [start, end] = getEyeballRange(asset, side);
    for (let offset = 3 * start; offset < 3 * end; offset += 3) {
      expect(
        Math.hypot(positions[offset] - x, positions[offset + 1] - y, positions[offset + 2] - z),
      ).toBeCloseTo(radius, 4);
    }
    const eye = getGroupControls(
      readControls(positions, asset.controlIndices),
      side === 'left' ? 'eyeL' : 'eyeR',
    );
    expect(x).toBeCloseTo((eye[0].x + eye[4].x) / 2, 2);
  });

  test('the iris is centred, and whole behind the lids and the catchlight', () => {
    const sampleEyeball = (u, v) => sampleTile(head.atlas, 'leftEyeball', u, v);
    expectWithin(sampleEyeball(0.5, 0.5), [0, 0, 0], 20);
    for (const [u, v] of [
      [0.39, 0.5],
      [0.61, 0.5],
      [0.5, 0.35],
      [0.5, 0.65],
    ])
      expectWithin(sampleEyeball(u, v), IRIS, 30);
    for (const u of [0.2, 0.8]) expect(Math.min(...sampleEyeball(u, 0.5))).toBeGreaterThan(190);
  });

  test('the catchlight is on its own tile, on the photographed side of the pupil', () => {
    expect(sampleTile(head.atlas, 'leftCatchlight', 0.66, 0.5)[1]).toBeGreaterThan(128);
    expect(sampleTile(head.atlas, 'leftCatchlight', 0.34, 0.5)[1]).toBeLessThan(10);
  });
});
