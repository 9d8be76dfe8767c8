import { Vector3 } from 'three';
import { lerp } from '../../../src/core/math';
import { blurField } from '../../../src/core/raster/blur';
import { inpaintFields, sampleField } from '../../../src/core/raster/field';
import { forEachFragment } from './fragments';
import type { GreyTexture } from './greyTexture';
import { tessellateHair, type HairTriangle } from './tessellate';

/** The texture is an azimuthal equidistant projection about +Y. This polar angle reaches its border. */
const MAX_POLAR_ANGLE = 2.25;

/** The centre of the projection is low, so that its rays do not graze the ends of the hair. */
const CENTER = new Vector3(0, -0.45, 0);

/** Side length in texels of a quad, and radius of the blur that joins the cards. */
const QUAD_SIZE = 8;
const BLUR_RADIUS = 5;

export interface TexturedHair {
  triangles: HairTriangle[];
  texture: GreyTexture;
}

/** Composites the cards along rays from `CENTER`. `radii` are those of the outermost hair. */
function projectCards({
  triangles,
  texture: source,
}: TexturedHair): GreyTexture & { radii: Float32Array } {
  const { size } = source;
  const fragments = Array.from({ length: size ** 2 }, (): number[][] => []);
  for (const triangle of triangles) {
    const corners = triangle.map(({ position: point, uv }) => {
      const position = point.clone().sub(CENTER);
      const scale =
        Math.acos(position.y / position.length()) /
        MAX_POLAR_ANGLE /
        Math.hypot(position.x, position.z);
      return [
        (size * (1 + scale * position.x) - 1) / 2,
        (size * (1 + scale * position.z) - 1) / 2,
        position.length(),
        uv.x * size - 0.5,
        uv.y * size - 0.5,
      ];
    });
    forEachFragment(corners, size, (index, [radius, x, y]) =>
      fragments[index].push([
        radius,
        sampleField(source.grey, size, x, y),
        sampleField(source.alpha, size, x, y),
      ]),
    );
  }
  const [grey, alpha, radii] = [0, 1, 2].map(() => new Float32Array(size ** 2));
  fragments.forEach((layers, index) => {
    for (const [radius, value, opacity] of layers.sort((first, second) => first[0] - second[0])) {
      if (opacity === 0) continue;
      alpha[index] = lerp(alpha[index], 1, opacity);
      grey[index] = lerp(grey[index], value, opacity / alpha[index]);
      radii[index] = lerp(radii[index], radius, opacity / alpha[index]);
    }
  });
  return { size, grey, alpha, radii: blurField(inpaintFields([radii], alpha)[0], BLUR_RADIUS, 2) };
}

/** Returns one layer of hair that looks like the stacked `cards`, which cost several times as much to draw. */
export function bakeShell(cards: TexturedHair): TexturedHair {
  const { radii, ...texture } = projectCards(cards);
  const { size, alpha } = texture;
  const columnCount = size / QUAD_SIZE + 1;
  const nearbyAlpha = blurField(alpha, QUAD_SIZE / 2);
  const [uvs, indices]: number[][] = [[], []];
  const points = Array.from({ length: columnCount ** 2 }, (_, index) => {
    const [x, y] = [QUAD_SIZE * (index % columnCount), QUAD_SIZE * Math.floor(index / columnCount)];
    uvs.push(x / size, y / size);
    if (
      x < size &&
      y < size &&
      sampleField(nearbyAlpha, size, x + QUAD_SIZE / 2, y + QUAD_SIZE / 2) > 0.002
    ) {
      indices.push(
        index,
        index + columnCount,
        index + 1,
        index + 1,
        index + columnCount,
        index + columnCount + 1,
      );
    }
    const [offsetX, offsetZ] = [(2 * x) / size - 1, (2 * y) / size - 1];
    return new Vector3()
      .setFromSphericalCoords(
        sampleField(radii, size, x - 0.5, y - 0.5),
        MAX_POLAR_ANGLE * Math.hypot(offsetX, offsetZ),
        Math.atan2(offsetX, offsetZ),
      )
      .add(CENTER);
  });
  return {
    texture,
    triangles: tessellateHair(points, {
      uvs: new Float32Array(uvs),
      indices: new Uint16Array(indices),
      sourceIndices: Uint16Array.from(points.keys()),
    }),
  };
}
