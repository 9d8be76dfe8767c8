import { fitHeadUnderCover } from '../../../src/core/mesh/coveredHead';
import { asset } from '../generation/headFixtures';
import { buildCover, castRay, VIEWS } from './builtCovers';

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
