import { CustomBlending, OneFactor, type RawShaderMaterial, type Texture } from 'three';
import { HAIR_TILE_COUNT, HAIR_TILES, MAX_HAIR_SHADE } from '../../core/mesh/ownHairMesh';
import { HAIR_FRAGMENT_CHUNK, HAIR_VERTEX_CHUNK } from '../hair/hairShaderChunks';
import { createShaderMaterial } from '../shaderMaterial';

const VERTEX_SHADER = /* glsl */ `${HAIR_VERTEX_CHUNK}
in vec3 normal;
in vec4 tileUvs;
in vec4 blendWeights;
in vec2 materialWeights;
out vec4 vTileUvs;
out vec4 vBlendWeights;
out vec2 vMaterialWeights;
out float vViewFacing;
out float vInnerFacing;
out float vSheen;
out float vInsideWeight;

void main() {
  vec4 viewPosition = modelViewMatrix * getHairPosition();
  gl_Position = projectionMatrix * viewPosition;
  vec3 skinnedNormal = mix(normal, mat3(torsoMatrix) * normal, torsoWeight);
  vec3 viewNormal = normalize(mat3(modelViewMatrix) * skinnedNormal);
  vViewFacing = dot(viewNormal, normalize(-viewPosition.xyz));
  // Shading cannot show the form of black hair, but a faint reflection of a light above does.
  vSheen = mix(0.03, 0.05, materialWeights.y) * pow(max(dot(viewNormal, vec3(0.0, 0.5, 0.866)), 0.001), 6.0);
  // Only the outline of the whole fades. A ridge inside it would reveal the scalp.
  vec3 ray = normalize(vec3(position.x, max(position.y, 0.0), position.z));
  vInnerFacing = (abs((mat3(modelViewMatrix) * ray).z) - 0.15) * blendWeights.y * smoothstep(-0.8, -0.4, max(normal.y, 2.0 * position.y));
  // From the front, the inside of the back shows through the faded outline, and its quilt would draw a dark line.
  vInsideWeight = (1.0 - smoothstep(-0.05, 0.1, vViewFacing)) * smoothstep(0.9, 0.98, modelViewMatrix[2].z);
  vTileUvs = tileUvs;
  vBlendWeights = blendWeights;
  vMaterialWeights = materialWeights;
  // Plain cloth has no texture that shows its form, so it is shaded more, by a light above the viewer.
  float hairShade = 0.86 + (vViewFacing > 0.0 ? 0.2 : 0.35) * vViewFacing;
  float clothShade = 0.7 + 0.4 * dot(viewNormal, vec3(0.0, 0.34, 0.94));
  vMaterialWeights.x *= ${MAX_HAIR_SHADE} * mix(max(clothShade, 0.5), hairShade, materialWeights.y);
}`;

// The photo shows wherever this view does not stretch it, and the quilt elsewhere. The relief, a
// texel's brightness over that of its surroundings, makes hairline and outline follow the strands.
const FRAGMENT_SHADER = /* glsl */ `${HAIR_FRAGMENT_CHUNK}
uniform sampler2D map;
uniform float opacity;
in vec4 vTileUvs;
in vec4 vBlendWeights;
in vec2 vMaterialWeights;
in float vViewFacing;
in float vInnerFacing;
in float vSheen;
in float vInsideWeight;

vec2 getTileUv(vec2 uv, int tile) {
  // The margin keeps a mipmap of the adjacent tile out.
  return vec2((clamp(uv.x, 0.01, 0.99) + float(tile)) / ${HAIR_TILE_COUNT}.0, uv.y);
}

void main() {
  vec2 quiltUv = getTileUv(vTileUvs.xy, ${HAIR_TILES.quilt});
  vec3 quilt = sampleStrands(map, quiltUv, vMaterialWeights.y);
  vec3 photo = sampleStrands(map, getTileUv(vTileUvs.zw, ${HAIR_TILES.photo}), vMaterialWeights.y);
  float matte = sampleMipmaps(map, getTileUv(vTileUvs.zw, ${HAIR_TILES.matte})).g;
  float meanGreen = textureLod(map, quiltUv, 4.0).g;
  float relief = clamp(3.0 * (quilt.g - meanGreen) / (meanGreen + 0.04), -1.0, 1.0) * vMaterialWeights.y;

  float photoWeight = smoothstep(0.35, 0.7, vBlendWeights.x / max(vViewFacing, 0.1));
  float hairlineWidth = mix(0.08, 0.3, vMaterialWeights.y);
  float coverage = smoothstep(-hairlineWidth, hairlineWidth, vBlendWeights.y - 0.5 + 0.19 * relief);
  float alpha = mix(coverage, 1.06 * matte - 0.03, photoWeight * vBlendWeights.z);
  float edge = max(abs(vViewFacing), vInnerFacing) / max(vBlendWeights.w, 0.01) + 0.3 * relief * vBlendWeights.y;
  alpha = min(alpha, 1.0) * mix(1.0, smoothstep(0.35, 1.0, edge), smoothstep(0.06, 0.2, vBlendWeights.w));
  if (alpha < 0.02 + getMinAlpha()) discard;
  // Beside the photo, the quilt takes on the photo's local colour, which hides their seam.
  vec3 tint = (textureLod(map, getTileUv(vTileUvs.zw, ${HAIR_TILES.photo}), 5.0).rgb + 0.03) / (textureLod(map, quiltUv, 5.0).rgb + 0.03);
  quilt *= mix(vec3(1.0), clamp(tint, 0.6, 1.3), 0.85 * smoothstep(0.0, 0.35, vBlendWeights.x) * vMaterialWeights.y);
  vec3 color = mix(quilt * vMaterialWeights.x, photo, max(photoWeight, vInsideWeight * matte));
  float sheen = vSheen * (1.0 + relief) * (1.0 - photoWeight) * (1.0 - smoothstep(0.0, 0.25, meanGreen));
  fragmentColor = vec4(dyeHair(color, vMaterialWeights.y) + sheen, alpha * opacity);
}`;

/** Returns the unlit material of `OwnHairMesh`, whose texture is `map`. */
export function createOwnHairMaterial(
  map: Texture,
  options: Pick<RawShaderMaterial, 'side' | 'depthWrite'>,
): RawShaderMaterial {
  return createShaderMaterial({
    ...options,
    transparent: true,
    blending: CustomBlending,
    blendSrcAlpha: OneFactor,
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: { map: { value: map } },
  });
}
