import {
  CustomBlending,
  DoubleSide,
  OneFactor,
  type IUniform,
  type Matrix4,
  type RawShaderMaterial,
  type Texture,
  type Vector2,
  type Vector4,
} from 'three';
import { ENTRANCES } from '../../types/sprite';
import { createShaderMaterial } from '../shaderMaterial';

/** Frame space has its origin at the centre, Y pointing down and the frame's width as its unit. */
export type SpriteUniforms = {
  /** Seconds. */
  time: IUniform<number>;
  /** Width over height. */
  aspect: IUniform<number>;
  /** Zoom, roll in radians, and displacement in frame space. */
  cameraMove: IUniform<Vector4>;
  /** The centre of the zoom and the roll, in frame space. */
  focus: IUniform<Vector2>;
  /** From head space to clip space. */
  headMatrix: IUniform<Matrix4>;
};

// spriteMesh.ts defines the attributes' components.
const VERTEX_SHADER = /* glsl */ `
${ENTRANCES.map((name, index) => `const int ${name.toUpperCase()} = ${index};`).join('\n')}
const float FACE_DEPTH = 0.9;
const float TURN = 6.2831853;
uniform float time;
uniform float aspect;
uniform vec4 cameraMove;
uniform vec2 focus;
uniform mat4 headMatrix;
in vec4 rectangle, region, tint, timing, transition, ballistics, rates, oscillation, flags;
out vec2 vUv;
flat out vec4 vTint;
flat out vec2 vFlags;

vec2 rotate(vec2 point, float angle) {
  return mat2(cos(angle), sin(angle), -sin(angle), cos(angle)) * point;
}

// The solution of dv/dt = gravity - drag * v.
vec2 computeDisplacement(float age) {
  vec2 gravity = vec2(0.0, ballistics.w);
  float drag = ballistics.z;
  if (drag == 0.0) return (ballistics.xy + 0.5 * gravity * age) * age;
  return (gravity * age + (ballistics.xy - gravity / drag) * (1.0 - exp(-drag * age))) / drag;
}

void main() {
  float lifetime = timing.y;
  float age = timing.z > 0.0 ? fract((time - timing.x) / timing.z) * lifetime : time - timing.x;
  if (age < 0.0 || age >= lifetime) {
    gl_Position = vec4(2.0, 2.0, 2.0, 1.0);
    return;
  }

  vec2 corner = position.xy;
  float opacity = tint.a * min(1.0, (lifetime - age) / max(transition.z, 1e-6));
  float wave = sin(TURN * (rates.z * age + rates.w));
  vec2 size = rectangle.zw * exp(rates.y * age) * (1.0 + oscillation.z * wave);
  size.y *= mix(1.0, sin(2.3 * TURN * (rates.z * age + rates.w)), oscillation.w);

  int entrance = int(transition.x);
  float progress = min(1.0, age / max(transition.y, 1e-6));
  float remainder = 1.0 - progress;
  if (entrance == FADE) opacity *= progress;
  if (entrance == POP) size *= 1.0 - remainder * remainder * remainder * cos(8.0 * progress);
  if (entrance == SLAM) {
    size *= 3.0 - 2.0 * progress * progress;
    opacity *= progress;
  }
  if (entrance == WIPE) corner.x *= smoothstep(0.0, 1.0, progress);

  vec2 center = rectangle.xy + computeDisplacement(age) + vec2(oscillation.x * wave, 0.0);
  vec2 point = center + rotate((corner - 0.5) * size, timing.w + rates.x * age + oscillation.y * wave);
  if (flags.z > 0.0) {
    gl_Position = headMatrix * vec4(point.x, -point.y, FACE_DEPTH, 1.0);
    gl_Position.z = 0.0;
  } else {
    float parallax = transition.w;
    point = rotate(point - focus, cameraMove.y * parallax) * pow(cameraMove.x, parallax);
    point += focus + cameraMove.zw * parallax;
    gl_Position = vec4(2.0 * point.x, -2.0 * aspect * point.y, 0.0, 1.0);
  }
  vUv = region.xy + corner * region.zw;
  vTint = vec4(tint.rgb, opacity);
  vFlags = flags.xy;
}`;

// expo-gl cannot premultiply a texture, so the atlas is opaque and holds the alpha in its lower half.
const ATLAS_FRAGMENT_SHADER = /* glsl */ `
uniform sampler2D map;
in vec2 vUv;
flat in vec4 vTint;
flat in vec2 vFlags;

void main() {
  vec2 uv = vUv * vec2(1.0, 0.5);
  vec3 texel = sampleMipmaps(map, uv).rgb;
  float alpha = sampleMipmaps(map, uv + vec2(0.0, 0.5)).g;
  vec3 color = mix(texel * vTint.rgb, (texel.r - texel.g) * vTint.rgb + texel.g, vFlags.x);
  fragmentColor = vec4(color, alpha * (1.0 - vFlags.y)) * vTint.a;
}`;

const OPAQUE_FRAGMENT_SHADER = /* glsl */ `
uniform sampler2D map;
in vec2 vUv;

void main() {
  fragmentColor = vec4(textureLod(map, vUv, 0.0).rgb, 1.0);
}`;

interface SpriteMaterialOptions {
  map: Texture;
  /** False for an opaque image. */
  isAtlas: boolean;
  isInFront: boolean;
}

export function createSpriteMaterial(
  uniforms: SpriteUniforms,
  { map, isAtlas, isInFront }: SpriteMaterialOptions,
): RawShaderMaterial {
  return createShaderMaterial({
    uniforms: { ...uniforms, map: { value: map } },
    vertexShader: VERTEX_SHADER,
    fragmentShader: isAtlas ? ATLAS_FRAGMENT_SHADER : OPAQUE_FRAGMENT_SHADER,
    ...(isAtlas && { blending: CustomBlending, blendSrc: OneFactor }),
    // three.js draws every transparent material after the portrait's opaque ones.
    transparent: isInFront,
    depthTest: false,
    depthWrite: false,
    side: DoubleSide,
  });
}
