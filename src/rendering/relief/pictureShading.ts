import { Matrix3, Vector4, type IUniform, type Texture } from 'three';
import { FRAME_SCALE } from '../../core/generation/parsing/parsedPhoto';
import type { Bounds } from '../../core/layout/geometry';
import { RELIEF_ATLAS_SIZE, RELIEF_TILES, type ReliefModel } from '../../core/mesh/reliefModel';

const TILE_CONSTANTS = Object.entries(RELIEF_TILES).map(
  ([name, { left, top, width, height }]) =>
    `const vec4 ${name}Tile = vec4(${[left, top, width, height].join(', ')});`,
);

/** Samples a relief's atlas. A shader sets `pixelSize`, in view space units, before it calls these. */
export const PICTURE_SHADER_CHUNK = /* glsl */ `
uniform sampler2D map;
uniform mat3 photoMatrix;
// From view space to picture space.
uniform mat3 rollMatrix;
// The least and the greatest XY in picture space.
uniform vec4 pictureBounds;
uniform vec4 visibleBounds;
${TILE_CONSTANTS.join('\n')}
float pixelSize;

// The tile spans 1 / density view space units.
vec3 sampleTile(vec4 tile, vec2 uv, float density) {
  float level = max(0.0, floor(log2(pixelSize * density * tile.z)));
  float margin = 0.5 * exp2(level);
  vec2 texel = tile.xy + clamp(uv * tile.zw, vec2(margin), tile.zw - margin);
  return textureLod(map, texel / vec2(${RELIEF_ATLAS_SIZE.width}, ${RELIEF_ATLAS_SIZE.height}), level).rgb;
}

float measureInset(vec4 bounds, vec2 point) {
  vec2 insets = min(point - bounds.xy, bounds.zw - point);
  return min(insets.x, insets.y);
}

vec2 mapToPicture(vec2 point) { return (rollMatrix * vec3(point, 0.0)).xy; }
vec2 mapToPhoto(vec2 point) { return (photoMatrix * vec3(point, 1.0)).xy; }
vec2 mapToFrame(vec2 point) { return 0.5 + (mapToPhoto(point) - 0.5) / ${FRAME_SCALE}.0; }

vec3 sampleFrameTile(vec4 tile, vec2 point) {
  return sampleTile(tile, mapToFrame(point), length(photoMatrix[0].xy) / ${FRAME_SCALE}.0);
}

// The range is narrowed to drop the noise of JPEG.
float decodeMask(vec3 color) { return clamp(color.g * 1.08 - 0.04, 0.0, 1.0); }

float sampleFillMask(vec2 point) {
  float inset = measureInset(vec4(0.0, 0.0, 1.0, 1.0), mapToFrame(point));
  return decodeMask(sampleFrameTile(fillMaskTile, point)) * smoothstep(0.0, 0.02, inset);
}

// The picture is mirrored past its edges, for a head that they cut.
vec3 samplePicture(vec2 point) {
  vec2 photoUv = mapToPhoto(point);
  vec2 picturePoint = mapToPicture(point);
  bool isInPhoto = measureInset(vec4(0.002, 0.002, 0.998, 0.998), photoUv) > 0.0
    && measureInset(pictureBounds, picturePoint) > 0.03;
  vec2 pictureSize = pictureBounds.zw - pictureBounds.xy;
  vec2 pictureUv = 1.0 - abs(1.0 - abs((picturePoint - pictureBounds.xw) / pictureSize));
  return sampleTile(
    isInPhoto ? photoTile : pictureTile,
    isInPhoto ? photoUv : pictureUv,
    isInPhoto ? length(photoMatrix[0].xy) : 1.0 / max(pictureSize.x, pictureSize.y));
}
`;

export type PictureUniforms = Record<string, IUniform> & { visibleBounds: IUniform<Vector4> };

export function setBoundsVector(vector: Vector4, { minX, minY, maxX, maxY }: Bounds): Vector4 {
  return vector.set(minX, minY, maxX, maxY);
}

export function createPictureUniforms(model: ReliefModel, atlas: Texture): PictureUniforms {
  const [a, b, c, d, e, f] = model.photoMatrix;
  return {
    map: { value: atlas },
    photoMatrix: { value: new Matrix3(a, c, e, b, d, f, 0, 0, 1) },
    rollMatrix: { value: new Matrix3().makeRotation(model.roll) },
    pictureBounds: { value: setBoundsVector(new Vector4(), model.pictureBounds) },
    visibleBounds: { value: new Vector4() },
  };
}
