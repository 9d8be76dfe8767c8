import { shadeScalp } from '../../../src/core/generation/hair/shadeScalp';
import { HAIR_TILE_COUNT, HAIR_TILES } from '../../../src/core/mesh/ownHairMesh';
import { NEUTRAL_SKIN_SHADE } from '../../../src/core/mesh/skinShades';
import { sampleImage } from '../../../src/core/raster/image';
import { computeQuantile } from '../../../src/core/statistics';
import { asset } from '../generation/headFixtures';
import { selectSkin } from '../generation/renderedPortrait';
import { BACKGROUND, COLORS } from './coveredPortraits';
import { buildCover, castRay } from './builtCovers';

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

it.each(['afro', 'long', 'brimmedHat', 'headscarf'])(
  'stays within 12,000 triangles: %s',
  async (name) => {
    const { mesh } = await buildCover(name);
    expect(mesh.hairIndices.length / 3).toBeLessThanOrEqual(9900);
    expect(mesh.hairPositions.every(Number.isFinite)).toBe(true);
  },
);
