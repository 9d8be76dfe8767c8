import { Mesh, PlaneGeometry } from 'three';
import { createShaderMaterial, type ShadedMesh } from '../shaderMaterial';
import { PICTURE_SHADER_CHUNK, type PictureUniforms } from './pictureShading';

/** A clip's backdrop is drawn before it, and its rear sprites after it. */
const RENDER_ORDER = -1000.5;

/** The blurred copy is computed per vertex, since it has no detail between them. */
const BLUR = {
  segmentCount: 32,
  tapCount: 32,
  /** Relative to the visible part's shorter side. */
  radius: 0.09,
  brightness: 0.62,
};

const VERTEX_SHADER = /* glsl */ `${PICTURE_SHADER_CHUNK}
out vec2 vPicturePoint;
out vec3 vBlurredColor;

void main() {
  gl_Position = vec4(position.xy, 0.0, 1.0);
  mat4 toClip = projectionMatrix * modelViewMatrix;
  mat2 fromClip = inverse(mat2(toClip[0].xy, toClip[1].xy) / toClip[3].w);
  vPicturePoint = fromClip * (position.xy - toClip[3].xy / toClip[3].w);

  // No tap reaches outside the visible part.
  vec2 halfSize = 0.5 * (visibleBounds.zw - visibleBounds.xy);
  float radius = ${2 * BLUR.radius} * min(halfSize.x, halfSize.y);
  vec2 halfFrame = vec2(length(fromClip[0]), length(fromClip[1]));
  vec2 ratios = (halfSize - 1.7 * radius) / halfFrame;
  vec2 center = visibleBounds.xy + halfSize + position.xy * halfFrame * min(ratios.x, ratios.y);
  pixelSize = 0.4 * radius;
  vec4 sum = vec4(0.0);
  for (int tap = 0; tap < ${BLUR.tapCount}; tap++) {
    float ratio = (float(tap) + 0.5) / ${BLUR.tapCount}.0;
    float angle = 2.39996 * float(tap);
    vec2 point = center + radius * sqrt(ratio) * vec2(cos(angle), sin(angle));
    sum += (1.0 - ratio) * vec4(samplePicture((vec3(point, 0.0) * rollMatrix).xy), 1.0);
  }
  vBlurredColor = ${BLUR.brightness} * sum.rgb / sum.a;
}`;

const FRAGMENT_SHADER = /* glsl */ `${PICTURE_SHADER_CHUNK}
in vec2 vPicturePoint;
in vec3 vBlurredColor;

void main() {
  pixelSize = length(dFdx(vPicturePoint));
  fragmentColor = vec4(vBlurredColor, 1.0);
  if (measureInset(visibleBounds, vPicturePoint) < 0.0) return;
  vec2 point = (vec3(vPicturePoint, 0.0) * rollMatrix).xy;
  fragmentColor.rgb = mix(samplePicture(point), sampleFrameTile(fillTile, point), sampleFillMask(point));
}`;

/** Fills the whole frame with the picture behind its subject, and a blurred copy around the visible part. */
export function createBackgroundMesh(uniforms: PictureUniforms): ShadedMesh {
  const material = createShaderMaterial({
    uniforms: { ...uniforms, isPictureOnly: { value: false } },
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    depthTest: false,
    depthWrite: false,
  });
  const mesh = new Mesh(new PlaneGeometry(2, 2, BLUR.segmentCount, BLUR.segmentCount), material);
  return Object.assign(mesh, {
    name: 'background',
    renderOrder: RENDER_ORDER,
    frustumCulled: false,
  });
}
