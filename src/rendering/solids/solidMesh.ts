import { DoubleSide, Mesh } from 'three';
import { ACCESSORY_SHADER_CHUNK } from '../accessory';
import { WARP_SHADER_CHUNK } from '../funnyFace';
import { createShaderMaterial, type ShadedMesh } from '../shaderMaterial';
import { mergeSurfaces, type Surface } from './surface';

const VERTEX_SHADER = /* glsl */ `${ACCESSORY_SHADER_CHUNK}${WARP_SHADER_CHUNK}
uniform mat3 normalMatrix;
in vec3 normal;
in vec4 color;
in vec2 finish;
out vec3 vNormal;
out vec3 vView;
out vec4 vColor;
out vec2 vFinish;

void main() {
  vNormal = normalMatrix * normal;
  // The camera is almost orthographic. A nearer viewpoint makes reflections vary over flat faces.
  vView = vec3(0.0, 0.0, 7.0) - normalMatrix * position;
  vColor = color;
  vFinish = finish;
  gl_Position = projectionMatrix * (modelViewMatrix * vec4(applyWarpFields(getAccessoryPosition()), 1.0));
}`;

const FRAGMENT_SHADER = /* glsl */ `
uniform float opacity;
in vec3 vNormal;
in vec3 vView;
in vec4 vColor;
in vec2 vFinish;

const vec3 KEY_LIGHT = vec3(-0.41, 0.56, 0.72);

float computeCoverage(float offset, float halfWidth, float blur) {
  return (1.0 - smoothstep(halfWidth - blur, halfWidth + blur, abs(offset))) * halfWidth / (halfWidth + 0.5 * blur);
}

// A studio in view space: a dark floor, a bright ceiling, a soft box, a strip light and two rim lights.
float sampleStudio(vec3 direction, float roughness) {
  float blur = 0.04 + 0.7 * roughness * roughness;
  float azimuth = atan(direction.x, direction.z);
  return mix(0.1, 0.7, smoothstep(-0.75, 0.7, direction.y)) * (0.75 + 0.25 * direction.z)
    + 3.0 * computeCoverage(azimuth + 0.55, 0.3, blur) * computeCoverage(direction.y - 0.45, 0.28, blur)
    + computeCoverage(direction.y, 0.8, blur) * (
        1.1 * computeCoverage(azimuth + 0.45 * direction.y - 0.6, 0.12, blur)
      + 0.7 * computeCoverage(azimuth + 0.7, 0.3, 2.0 * blur)
      + 1.2 * computeCoverage(abs(azimuth) - 2.0, 0.25, blur));
}

void main() {
  vec3 view = normalize(vView);
  vec3 normal = normalize(vNormal.z < 0.0 ? -vNormal : vNormal);
  float metalness = vFinish.x;
  // Sharp reflections would alias on a thin wire.
  float roughness = clamp(1.5 * length(fwidth(vNormal)), vFinish.y, 1.0);
  float grazing = max(1.0 - normal.z, 0.0);
  vec3 reflectance = mix(vec3(0.045 - 0.04 * roughness), vColor.rgb, metalness);
  reflectance = mix(reflectance, vec3(1.0), 0.3 * pow(1.0 - roughness, 3.0) * pow(grazing, 5.0));
  float radiance = sampleStudio(reflect(-view, normal), roughness);
  // A lens shows only the lights: a reflection of the walls would veil the eyes.
  if (vColor.a < 0.99) radiance = 0.75 * max(radiance - 0.55, 0.0);
  // Light in a metal's dark reflections has bounced off it more than once, which saturates it.
  vec3 specular = radiance * reflectance * mix(vec3(1.0), vColor.rgb, metalness * (1.0 - smoothstep(0.0, 0.9, radiance)));
  float irradiance = 0.3 + 0.1 * normal.y + 0.72 * smoothstep(-0.3, 1.1, dot(normal, KEY_LIGHT));
  vec3 light = vColor.rgb * vColor.a * irradiance * (1.0 - metalness) + specular;
  light += 0.25 * max(max(light.r, light.g) - 1.0, 0.0);
  // A lens reflects as much where it is clear as where it is dark.
  float alpha = clamp(vColor.a + specular.g, 0.01, 1.0);
  fragmentColor = vec4(scaleSrgb(vec3(1.0), encodeFactor(light / alpha)), alpha * opacity);
}`;

/**
 * Returns `surfaces` as one draw call. Its lighting is analytic: an environment map would cost a
 * texture and render targets. The material's `userData` has the finish of the first surface.
 */
export function createSolidMesh(
  name: string,
  surfaces: Surface[],
  renderOrder: number,
): ShadedMesh {
  const { metalness, roughness, getAlpha } = surfaces[0].finish;
  const material = createShaderMaterial({
    side: DoubleSide,
    transparent: true,
    depthWrite: !getAlpha,
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    userData: { finish: { metalness, roughness } },
  });
  return Object.assign(new Mesh(mergeSurfaces(surfaces), material), { name, renderOrder });
}
