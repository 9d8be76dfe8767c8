import {
  Float32BufferAttribute,
  InstancedBufferAttribute,
  InstancedBufferGeometry,
  Mesh,
  type RawShaderMaterial,
} from 'three';
import { RADIANS_PER_DEGREE } from '../../core/math';
import type { ImageSize } from '../../types/photo';
import { ENTRANCES, type Sprite } from '../../types/sprite';
import type { ShadedMesh } from '../shaderMaterial';

const SECONDS_PER_MS = 0.001;

/** Returns the instanced attributes of `sprite`, four components each, in seconds and radians. */
function getAttributeValues(sprite: Sprite, map: ImageSize): Record<string, number[]> {
  const { left, top, width, height } = sprite.region;
  const color = parseInt(sprite.color.slice(1), 16);
  return {
    rectangle: [sprite.x, sprite.y, sprite.width, (sprite.width * height) / width],
    region: [left / map.width, top / map.height, width / map.width, height / map.height],
    tint: [(color >> 16) / 255, ((color >> 8) & 255) / 255, (color & 255) / 255, sprite.opacity],
    timing: [
      sprite.startMs * SECONDS_PER_MS,
      sprite.lifetimeMs * SECONDS_PER_MS,
      sprite.periodMs * SECONDS_PER_MS,
      sprite.angle * RADIANS_PER_DEGREE,
    ],
    transition: [
      ENTRANCES.indexOf(sprite.entrance),
      sprite.entranceMs * SECONDS_PER_MS,
      sprite.fadeOutMs * SECONDS_PER_MS,
      sprite.parallax,
    ],
    ballistics: [sprite.velocityX, sprite.velocityY, sprite.drag, sprite.gravity],
    rates: [sprite.spin * RADIANS_PER_DEGREE, sprite.growth, sprite.frequency, sprite.phase],
    oscillation: [sprite.sway, sprite.swing * RADIANS_PER_DEGREE, sprite.pulse, sprite.flutter],
    flags: [Number(sprite.isShape), Number(sprite.isAdditive), Number(sprite.layer === 'face'), 0],
  };
}

/** Returns a mesh that draws `sprites` in their order, in one call. `map` contains their regions. */
export function createSpriteMesh(
  sprites: readonly Sprite[],
  map: ImageSize,
  material: RawShaderMaterial,
): ShadedMesh {
  const arrays: Record<string, Float32Array> = {};
  sprites.forEach((sprite, index) => {
    for (const [name, values] of Object.entries(getAttributeValues(sprite, map))) {
      arrays[name] ??= new Float32Array(4 * sprites.length);
      arrays[name].set(values, 4 * index);
    }
  });
  const geometry = new InstancedBufferGeometry();
  geometry.instanceCount = sprites.length;
  geometry.setIndex([0, 1, 2, 2, 1, 3]);
  geometry.setAttribute(
    'position',
    new Float32BufferAttribute([0, 0, 0, 1, 0, 0, 0, 1, 0, 1, 1, 0], 3),
  );
  for (const [name, array] of Object.entries(arrays)) {
    geometry.setAttribute(name, new InstancedBufferAttribute(array, 4));
  }
  return Object.assign(new Mesh(geometry, material), {
    frustumCulled: false,
    visible: sprites.length > 0,
  });
}
