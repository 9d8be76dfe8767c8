import { BufferAttribute, BufferGeometry, Mesh, Raycaster, Vector3 } from 'three';
import { buildOwnHair } from '../../../src/core/generation/hair/buildOwnHair';
import { shadeScalp } from '../../../src/core/generation/hair/shadeScalp';
import { fitShape } from '../../../src/core/generation/shape/fitShape';
import { fitHeadUnderCover } from '../../../src/core/mesh/coveredHead';
import { HAIR_TILE_COUNT, HAIR_TILES } from '../../../src/core/mesh/ownHairMesh';
import { NEUTRAL_SKIN_SHADE } from '../../../src/core/mesh/skinShades';
import { sampleImage } from '../../../src/core/raster/image';
import { computeQuantile } from '../../../src/core/statistics';
import { asset, createGenericFit, estimateShape } from '../generation/headFixtures';
import { selectSkin } from '../generation/renderedPortrait';
import { BACKGROUND, COLORS, COVERS, drawCoveredPortrait } from './coveredPortraits';

const results = new Map();

async function buildCover(name, { topY = Infinity, yaw = 0 } = {}) {
  const key = `${name}/${topY}/${yaw}`;
  if (!results.has(key)) {
    const parsed = await drawCoveredPortrait(COVERS[name], topY);
    const shape = estimateShape(createGenericFit({ yaw }));
    const head = fitShape(asset, shape, parsed);
    const portrait = {
      asset,
      parsed,
      camera: shape.camera,
      head,
      colors: { brow: COLORS.hair, skin: COLORS.faceSkin },
    };
    results.set(key, { head, portrait, ...buildOwnHair(portrait) });
  }
  return results.get(key);
}

const VIEWS = {
  front: [0, 0, 1],
  left: [1, 0, 0],
  right: [-1, 0, 0],
  back: [0, 0, -1],
  top: [0, 1, 0],
};

/** Returns the first opaque point of the volume on the ray from `view` to `target`, and its quilt's class. */
function castRay({ mesh, texture }, view, target) {
  const geometry = new BufferGeometry()
    .setAttribute('position', new BufferAttribute(mesh.hairPositions, 3))
    .setIndex(new BufferAttribute(mesh.hairIndices.subarray(mesh.hairCardIndexCount), 1));
  const direction = new Vector3(...VIEWS[view]);
  const origin = new Vector3(...target).addScaledVector(direction, 5);
  const hit = new Raycaster(origin, direction.negate(), 0, 5)
    .intersectObject(new Mesh(geometry))
    .find(({ face }) => mesh.hairBlendWeights[4 * face.a + 1] > 127);
  if (!hit) return null;
  const [u, v] = [0, 1].map((axis) => mesh.hairUvs[4 * hit.face.a + axis] / 65535);
  const color = new Float64Array(3);
  sampleImage(texture, (u + HAIR_TILES.quilt) / HAIR_TILE_COUNT, v, color);
  // Seams and grain darken a material by up to half.
  const material = Object.keys(COLORS).find((name) => {
    const gain = Math.max(...color) / Math.max(...COLORS[name]);
    return (
      gain > 0.5 &&
      gain < 1.5 &&
      COLORS[name].every((value, channel) => Math.abs(gain * value - color[channel]) < 15)
    );
  });
  return { ...hit.point, material };
}

describe('hair', () => {
  it.each(['bald', 'headphones'])('is absent on a bald head: %s', async (name) => {
    const { mesh, hairColor } = await buildCover(name);
    expect([mesh.hairIndices.length, mesh.hasHeadwear, hairColor]).toEqual([0, false, null]);
  });

  it('covers the crown and the back when short, and leaves the face, the ears and the neck', async () => {
    const cover = await buildCover('short');
    expect(castRay(cover, 'top', [0, 0, 0]).y).toBeCloseTo(1.25, 1);
    expect(castRay(cover, 'back', [0, -0.3, 0]).material).toBe('hair');
    expect(castRay(cover, 'left', [0, 0.25, 0.2]).material).toBe('hair');
    expect(castRay(cover, 'front', [0, 0.4, 0])).toBeNull();
    expect(castRay(cover, 'left', [0, -0.3, 0.05])).toBeNull();
    expect(castRay(cover, 'back', [0, -1, 0])).toBeNull();
    expect(cover.mesh.coveredEars).toEqual([false, false]);
    cover.hairColor.forEach((value, channel) =>
      expect(value).toBeCloseTo(COLORS.hair[channel], -1),
    );
  });

  it('leaves a bald crown bare above a fringe that runs round the back', async () => {
    const cover = await buildCover('sidesOnly');
    expect(castRay(cover, 'top', [0, 0, 0])).toBeNull();
    expect(castRay(cover, 'back', [0, 0.1, 0]).material).toBe('hair');
  });

  it('leaves the sides and the nape of a fade shorn, below a full crown', async () => {
    const fade = await buildCover('fade');
    expect(castRay(fade, 'left', [0, 0.95, -0.2]).material).toBe('hair');
    expect(castRay(fade, 'left', [0, 0.1, 0.2])).toBeNull();
    expect(castRay(fade, 'back', [0, -0.3, 0])).toBeNull();
  });

  it('is a fade where thin hair on the sides has nearly the colour of the skin', async () => {
    const fade = await buildCover('paleSides');
    expect(castRay(fade, 'left', [0, 0.95, -0.2]).material).toBe('hair');
    expect(castRay(fade, 'left', [0, 0.15, 0.1])).toBeNull();
  });

  it('is no fade where the sides are grey', async () => {
    expect(castRay(await buildCover('greySides'), 'left', [0, 0.25, 0.1])).not.toBeNull();
  });

  it('has a sideburn before the ear', async () => {
    expect(castRay(await buildCover('short'), 'left', [0, -0.05, 0.28]).material).toBe('hair');
  });

  it('colours the scalp beneath it, and leaves the face', async () => {
    const { portrait, scalpCover, hairColor } = await buildCover('short');
    const shades = new Uint8Array(4 * asset.parts.length).fill(NEUTRAL_SKIN_SHADE);
    shadeScalp(shades, portrait, scalpCover, hairColor);
    const readGreens = (predicate) =>
      selectSkin(predicate).map((vertex) => shades[4 * vertex + 1] / NEUTRAL_SKIN_SHADE);
    expect(Math.max(...readGreens(({ y, z }) => y > 0.5 && z < 0))).toBeLessThan(0.3);
    expect(Math.min(...readGreens(({ y, z }) => z > 0.5 || y < -0.5))).toBe(1);
  });

  it('puts a bun that shows on the near side of a turned head behind it', async () => {
    const cover = await buildCover('rearBun', { yaw: 32 });
    expect(castRay(cover, 'left', [0, 0.6, -0.3]).x).toBeLessThan(1.1);
    expect(castRay(cover, 'back', [0.5, 0.6, 0]).z).toBeLessThan(-1.2);
  });

  it('mirrors the near side onto the side that a turn hides', async () => {
    const cover = await buildCover('afro', { yaw: 28 });
    for (const y of [0.3, 0.9]) {
      const [left, right] = ['left', 'right'].map((view) => castRay(cover, view, [0, y, -0.2]).x);
      expect(left).toBeGreaterThan(0.9);
      expect(left).toBeCloseTo(-right, 1);
    }
  });

  it('is as deep as it is wide in an afro', async () => {
    const cover = await buildCover('afro');
    expect(castRay(cover, 'left', [0, 0.5, -0.1]).x).toBeCloseTo(1.35, 1);
    expect(castRay(cover, 'back', [0, 0.5, 0]).z).toBeLessThan(-1.25);
  });

  it('makes a ball of a bun, behind the crown', async () => {
    const cover = await buildCover('bun');
    const [frontZ, backZ] = ['front', 'back'].map(
      (view) => castRay(cover, view, [0, 1.55, -0.4]).z,
    );
    const centerZ = (frontZ + backZ) / 2;
    expect(centerZ).toBeLessThan(-0.3);
    expect((frontZ - backZ) / (2 * 0.38)).toBeCloseTo(1, 0);
    expect(castRay(cover, 'top', [0, 0, centerZ]).y).toBeCloseTo(1.55 + 0.38, 1);
    expect(castRay(cover, 'top', [0, 0, 0.4]).y).toBeLessThan(1.3);
  });

  it('hangs a ponytail from the back of the head, clear of the neck', async () => {
    const cover = await buildCover('ponytail');
    for (const y of [0, -0.5, -1])
      expect(castRay(cover, 'left', [0, y, -1.15]).material).toBe('hair');
    for (const z of [-0.1, -0.5]) expect(castRay(cover, 'left', [0, -1, z])).toBeNull();
    expect(castRay(await buildCover('short'), 'left', [0, -0.5, -1.15])).toBeNull();
  });

  it.each([
    ['short', true],
    ['ponytail', true],
    ['long', false],
  ])('has strands that meet behind the head: %s, %s', async (name, isCombed) => {
    const { hairPositions, hairUvs } = (await buildCover(name)).mesh;
    const poleVertex = [...Array(hairPositions.length / 3).keys()]
      .map((vertex) => [
        vertex,
        Math.hypot(hairUvs[4 * vertex] - 32768, hairUvs[4 * vertex + 1] - 32768),
      ])
      .sort((first, second) => first[1] - second[1])[0][0];
    const [, y, z] = hairPositions.subarray(3 * poleVertex);
    expect([z < -0.7, y > 1]).toEqual([isCombed, !isCombed]);
  });

  it('leaves an ear free when it is tucked behind it', async () => {
    const cover = await buildCover('tucked');
    expect(cover.mesh.coveredEars).toEqual([false, false]);
    expect(castRay(cover, 'left', [0.7, -0.2, -0.05])).toBeNull();
    expect(castRay(cover, 'left', [0.7, -0.2, -0.45]).material).toBe('hair');
  });

  it('keeps the far side of a turned head if that has the fuller hair', async () => {
    const cover = await buildCover('sweptAside', { yaw: 18 });
    const [left, right] = ['left', 'right'].map((view) => castRay(cover, view, [0, -0.2, -0.3]).x);
    expect(left).toBeGreaterThan(0.3 - right);
    expect(cover.mesh.coveredEars[1]).toBe(true);
  });

  it('shortens a single tuft, and hair that is swept far to one side', async () => {
    const measureExtent = async (name, axis) =>
      Math.max(
        ...(await buildCover(name)).mesh.hairPositions.filter((_, offset) => offset % 3 === axis),
      );
    expect(await measureExtent('tuft', 1)).toBeLessThan(1.7);
    expect(await measureExtent('windblown', 0)).toBeLessThan(2.2);
  });

  it('keeps two puffs apart', async () => {
    const cover = await buildCover('puffs');
    for (const x of [-1, 1]) expect(castRay(cover, 'top', [x, 0, -0.1]).y).toBeCloseTo(1.55, 1);
    expect(castRay(cover, 'back', [0, 1.4, 1])).toBeNull();
  });

  it('lies on the chest and the back when long, over both ears', async () => {
    const cover = await buildCover('long');
    for (const x of [-0.8, 0.8])
      expect(castRay(cover, 'front', [x, -2.3, 0]).z).toBeGreaterThan(0.6);
    expect(castRay(cover, 'back', [0, -2.2, 0]).z).toBeLessThan(-1.1);
    expect(castRay(cover, 'front', [0, -1.3, 0])).toBeNull();
    expect(cover.mesh.coveredEars).toEqual([true, true]);
  });

  it('closes a crown that the picture cuts off', async () => {
    const crown = castRay(await buildCover('short', { topY: 0.9 }), 'top', [0, 0, 0]);
    expect(crown.material).toBe('hair');
    expect(Math.abs(crown.y - 1.25)).toBeLessThan(0.15);
  });

  it('completes an afro that the picture cuts off with a round outline', async () => {
    const [cropped, whole] = [await buildCover('afro', { topY: 1.2 }), await buildCover('afro')];
    for (const x of [-0.8, 0, 0.8]) {
      const [actual, expected] = [cropped, whole].map(
        (cover) => castRay(cover, 'top', [x, 0, 0]).y,
      );
      expect(Math.abs(actual - expected)).toBeLessThan(0.12);
    }
  });

  it("shows no reflection above a crown that is near the picture's edge", async () => {
    const { mesh, texture } = await buildCover('short', { topY: 1.27 });
    const matte = new Float64Array(3);
    const opaqueHeights = [...mesh.hairIndices].flatMap((vertex) => {
      const [u, v] = [2, 3].map((axis) => mesh.hairUvs[4 * vertex + axis] / 65535);
      sampleImage(texture, (u + HAIR_TILES.matte) / HAIR_TILE_COUNT, v, matte);
      return matte[1] > 127 ? [mesh.hairPositions[3 * vertex + 1]] : [];
    });
    expect(computeQuantile(opaqueHeights, 1)).toBeCloseTo(1.25, 1);
  });

  it.each(['neighbour', 'closeNeighbour'])(
    "omits another person's hair that touches the shoulder: %s",
    async (name) => {
      const { hairPositions } = (await buildCover(name)).mesh;
      expect(Math.max(...hairPositions.filter((_, offset) => offset % 3 === 0))).toBeLessThan(1.2);
    },
  );

  it('takes no colour from the background', async () => {
    const { data, width } = (await buildCover('puffs')).texture;
    // Unlike the background, the hair and the skin along the hairline have more red than blue.
    let maxBlueExcess = -Infinity;
    for (let texel = 0; texel < data.length / 4; texel++) {
      const tile = Math.floor(((texel % width) * HAIR_TILE_COUNT) / width);
      if (tile !== HAIR_TILES.matte)
        maxBlueExcess = Math.max(maxBlueExcess, data[4 * texel + 2] - data[4 * texel]);
    }
    expect(maxBlueExcess).toBeLessThan(BACKGROUND[2] / 16);
  });
});

describe('headwear', () => {
  it('is as bright at the back of a hood as its hem, not as its shaded inside', async () => {
    expect(castRay(await buildCover('shadedHood'), 'back', [0, 0.3, 0]).material).toBe('clothes');
  });

  it.each(['beanie', 'beanieWithLogo', 'cap', 'brimmedHat', 'turban'])(
    'has cloth all round: %s',
    async (name) => {
      const cover = await buildCover(name);
      expect(cover.mesh.hasHeadwear).toBe(true);
      for (const view of Object.keys(VIEWS))
        expect(castRay(cover, view, [0, 0.85, 0]).material).toBe('accessory');
    },
  );

  it('has a peak only if it shades the forehead', async () => {
    const findPeak = async (name) => castRay(await buildCover(name), 'top', [0, 0, 1.55]);
    expect((await findPeak('cap')).material).toBe('accessory');
    expect([await findPeak('beanie'), await findPeak('turban')]).toEqual([null, null]);
  });

  it('has hair below it only if the photo shows some', async () => {
    expect(castRay(await buildCover('cap'), 'back', [0, -0.35, 0]).material).toBe('hair');
    expect(castRay(await buildCover('turban'), 'back', [0, -0.35, 0]).material).toBe('accessory');
  });

  it('continues every colour of a print round the back', async () => {
    const cover = await buildCover('printedWrap');
    const materials = [0.5, 0.7, 0.9].flatMap((y) =>
      [-0.4, -0.2, 0, 0.2, 0.4].map((x) => castRay(cover, 'back', [x, y, 0]).material),
    );
    expect(materials).toEqual(expect.arrayContaining(['accessory', 'clothes']));
  });

  it('has a brim in front and behind if it has one at the sides', async () => {
    const cover = await buildCover('brimmedHat');
    for (const target of [
      [1.4, 0, 0],
      [-1.4, 0, 0],
      [0, 0, 1.4],
      [0, 0, -1.4],
    ]) {
      expect(Math.abs(castRay(cover, 'top', target).y - 0.58)).toBeLessThan(0.2);
    }
  });

  it('covers the ears and the neck from every side as a headscarf, without hair', async () => {
    const cover = await buildCover('headscarf');
    for (const view of ['left', 'right', 'back']) {
      for (const y of [0.6, -0.2, -0.7, -1.1])
        expect(castRay(cover, view, [0, y, 0]).material).toBe('clothes');
    }
    expect(castRay(cover, 'front', [0, -1.4, 0]).material).toBe('clothes');
    expect(castRay(cover, 'front', [0.3, -0.3, 0])).toBeNull();
    expect(cover.hairColor).toBeNull();
  });

  it('keeps the ears inside a headscarf on both heads of Switch', async () => {
    const cover = await buildCover('headscarf');
    const drawn = fitHeadUnderCover(asset, { ...cover.head, ...cover.mesh });
    const clothX = castRay(cover, 'left', [0, -0.1, 0]).x;
    for (const { positions } of [drawn.asset, drawn.faceMesh]) {
      const earXs = positions.filter(
        (_, offset) => offset % 3 === 0 && asset.earWeights[offset / 3] > 0,
      );
      expect(Math.max(...earXs)).toBeLessThan(clothX);
    }
  });
});

it.each(['afro', 'long', 'brimmedHat', 'headscarf'])(
  'stays within 12,000 triangles: %s',
  async (name) => {
    const { mesh } = await buildCover(name);
    expect(mesh.hairIndices.length / 3).toBeLessThanOrEqual(9900);
    expect(mesh.hairPositions.every(Number.isFinite)).toBe(true);
  },
);
