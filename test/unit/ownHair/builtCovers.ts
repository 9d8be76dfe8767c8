import { BufferAttribute, BufferGeometry, Mesh, Raycaster, Vector3 } from 'three';
import { buildOwnHair } from '../../../src/core/generation/hair/buildOwnHair';
import { fitShape } from '../../../src/core/generation/shape/fitShape';
import { HAIR_TILE_COUNT, HAIR_TILES } from '../../../src/core/mesh/ownHairMesh';
import { sampleImage } from '../../../src/core/raster/image';
import { asset, createGenericFit, estimateShape } from '../generation/headFixtures';
import { COLORS, COVERS, drawCoveredPortrait } from './coveredPortraits';

const results = new Map();

export async function buildCover(name, { topY = Infinity, yaw = 0 } = {}) {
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

export const VIEWS = {
  front: [0, 0, 1],
  left: [1, 0, 0],
  right: [-1, 0, 0],
  back: [0, 0, -1],
  top: [0, 1, 0],
};

/** Returns the first opaque point of the volume on the ray from `view` to `target`, and its quilt's class. */
export function castRay({ mesh, texture }, view, target) {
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
