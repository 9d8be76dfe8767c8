import { decodeContainer, encodeContainer } from '../../../src/core/mesh/arrayContainer';
import { HEAD_PART } from '../../../src/core/mesh/headAsset';
import { MORPH_TARGET_NAMES } from '../../../src/data/morphTargets';
import { TEMPLATE_LAYOUT } from '../../../src/data/templateLayout';
import { asset, createGenericFit } from '../generation/headFixtures';

const triangles = Array.from({ length: asset.indices.length / 3 }, (_, index) => [
  ...asset.indices.subarray(3 * index, 3 * index + 3),
]);

function measureUvArea(triangle: number[]) {
  const [a, b, c] = triangle.map((vertex) => asset.uvs.subarray(2 * vertex));
  return (c[0] - a[0]) * (b[1] - a[1]) - (b[0] - a[0]) * (c[1] - a[1]);
}

describe('array container', () => {
  const content = {
    name: 'Zoë',
    sizes: [1, 2],
    bytes: Uint8Array.of(1, 2, 3),
    empty: new Uint16Array(),
    values: Float32Array.of(0.5, -2),
  };

  test('round-trips from an aligned and from an unaligned view', () => {
    const bytes = encodeContainer(content);
    expect(decodeContainer(bytes)).toEqual(content);
    expect(decodeContainer(Uint8Array.of(0, ...bytes).subarray(1))).toEqual(content);
  });

  test('rejects a truncated file and another format', () => {
    expect(() => decodeContainer(encodeContainer(content).subarray(0, -1))).toThrow(/byteLength=/);
    expect(() => decodeContainer(new Uint8Array(64))).toThrow(/magicNumber=0/);
  });
});

describe('head asset', () => {
  test('has only finite values', () => {
    for (const values of [asset.positions, asset.normals, asset.uvs, asset.morphDeltas]) {
      expect(values.every(Number.isFinite)).toBe(true);
    }
  });

  test('has control vertices that project to TEMPLATE_LAYOUT', () => {
    const expectedPoints = createGenericFit()
      .featureGroups.flatMap(({ points }) => points)
      .map(({ x, y }) => ({ x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) }));
    expect(TEMPLATE_LAYOUT.flatMap(({ points }) => points)).toEqual(expectedPoints);
  });

  test('is closed except at the two eye openings and inside the torso', () => {
    const getKey = (vertex) => asset.positions.subarray(3 * vertex, 3 * vertex + 3).join();
    const edges = triangles
      .slice(0, asset.sections.find(({ name }) => name === 'skull').indexEnd / 3)
      .flatMap(([a, b, c]) => [
        [a, b],
        [b, c],
        [c, a],
      ]);
    const edgeKeys = new Set(edges.map((edge) => edge.map(getKey).join()));
    const openEdges = edges.filter(
      ([start, end]) =>
        asset.torsoWeights[start] < 255 && !edgeKeys.has([end, start].map(getKey).join()),
    );
    expect(openEdges).toHaveLength(2 * 28);
    for (const [vertex] of openEdges)
      expect(Math.abs(asset.positions[3 * vertex + 1])).toBeLessThan(0.05);
  });

  test('maps the skin without a flipped triangle and with most texels on the face', () => {
    const skin = triangles.filter(([vertex]) => asset.parts[vertex] === HEAD_PART.skin);
    const face = skin.filter(
      ([vertex]) => asset.positions[3 * vertex + 2] > 0.25 && asset.neckWeights[vertex] < 128,
    );
    const sumAreas = (list) => list.reduce((sum, triangle) => sum + measureUvArea(triangle), 0);
    expect(skin.filter((triangle) => measureUvArea(triangle) <= 0)).toEqual([]);
    expect(sumAreas(face) / sumAreas(skin)).toBeGreaterThan(0.5);
  });

  test.each(MORPH_TARGET_NAMES.filter((name) => /^eye(?!LookIn|LookOut)/.test(name)))(
    '%s moves only its own side',
    (name) => {
      const [start, end] = asset.morphOffsets.subarray(MORPH_TARGET_NAMES.indexOf(name));
      const signs = Array.from(asset.morphVertexIndices.subarray(start, end), (vertex) =>
        Math.sign(asset.positions[3 * vertex]),
      );
      expect([...new Set(signs)]).toEqual([name.endsWith('Left') ? 1 : -1]);
    },
  );
});
