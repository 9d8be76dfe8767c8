import { Color, DoubleSide, FrontSide, Mesh, type RawShaderMaterial, type Side } from 'three';
import { createAccessory, type HeadAccessory } from '../accessory';
import { createShaderMaterial } from '../shaderMaterial';
import type { GlassesFit } from './glassesFit';
import { createFrameGeometry, createLensGeometry } from './glassesGeometry';

const FRAME_COLOR = 0x0c0b10;
const LENS_COLOR = 0x140d20;

const VERTEX_SHADER = /* glsl */ `
uniform mat3 normalMatrix;
in vec3 normal;
in vec4 color;
out vec2 vReflection;
out float vAlpha;

void main() {
  vec4 viewPosition = modelViewMatrix * vec4(position, 1.0);
  vReflection = reflect(normalize(viewPosition.xyz), normalize(normalMatrix * normal)).xy;
  vAlpha = color.a;
  gl_Position = projectionMatrix * viewPosition;
}`;

/** Reflects a studio with a bright ceiling and one slanted strip light. */
const FRAGMENT_SHADER = /* glsl */ `
uniform vec3 baseColor;
uniform float opacity;
in vec2 vReflection;
in float vAlpha;

void main() {
  float ceiling = smoothstep(-0.1, 1.0, vReflection.y);
  float stripDistance = abs(dot(vReflection, vec2(-0.3, 0.95)) - 0.2);
  float stripLight = 1.0 - smoothstep(0.03, 0.11, stripDistance);
  vec3 light = baseColor + vec3(0.86, 0.84, 1.0) * (0.13 * ceiling * ceiling + 0.05 * stripLight);
  fragmentColor = vec4(scaleSrgb(vec3(1.0), encodeFactor(light)), vAlpha * opacity);
}`;

/** An environment map would cost a texture and a far slower shader for the same gloss. */
function createGlossyMaterial(color: number, side: Side): RawShaderMaterial {
  return createShaderMaterial({
    side,
    transparent: true,
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: { baseColor: { value: new Color(color) }, opacity: { value: 1 } },
  });
}

/** Returns sunglasses, which take two draw calls. */
export function createGlasses(fit: GlassesFit): HeadAccessory {
  const frame = new Mesh(createFrameGeometry(fit), createGlossyMaterial(FRAME_COLOR, FrontSide));
  const lenses = new Mesh(createLensGeometry(fit), createGlossyMaterial(LENS_COLOR, DoubleSide));
  frame.name = 'glassesFrame';
  lenses.name = 'glassesLenses';
  // The lenses tint own hair, and a style's blended edges are drawn later, over them.
  frame.renderOrder = -1;
  lenses.renderOrder = 1;

  const glasses = createAccessory('glasses', [frame, lenses]);
  glasses.object.position.set(fit.center.x, fit.center.y, 0);
  glasses.object.rotation.z = fit.roll;
  return glasses;
}
