import {
  DoubleSide,
  Group,
  Mesh,
  MeshBasicMaterial,
  type MeshBasicMaterialParameters,
} from 'three';
import type { HeadAsset } from '../../core/mesh/headAsset';
import type { HeadAccessory } from '../headLoader';
import { fitGlasses } from './glassesFit';
import { createFrameGeometry, createLensGeometry } from './glassesGeometry';

const FRAME_COLOR = 0x0c0b10;
const LENS_COLOR = 0x140d20;

const REFLECTION_VERTEX_CHUNK = /* glsl */ `
  #include <project_vertex>
  vReflection = reflect(normalize(mvPosition.xyz), normalize(normalMatrix * normal));
`;

/** Reflects a studio with a bright ceiling and one slanted strip light. */
const REFLECTION_FRAGMENT_CHUNK = /* glsl */ `
  float ceiling = smoothstep(-0.1, 1.0, vReflection.y);
  float stripDistance = abs(dot(vReflection.xy, vec2(-0.3, 0.95)) - 0.2);
  float stripLight = 1.0 - smoothstep(0.03, 0.11, stripDistance);
  outgoingLight += vec3(0.86, 0.84, 1.0) * (0.13 * ceiling * ceiling + 0.05 * stripLight);
  #include <opaque_fragment>
`;

/** An environment map would cost a texture and a far slower shader for the same gloss. */
function createGlossyMaterial(parameters: MeshBasicMaterialParameters): MeshBasicMaterial {
  const material = new MeshBasicMaterial({ transparent: true, ...parameters });
  material.onBeforeCompile = (shader): void => {
    const declaration = 'varying vec3 vReflection;\n';
    shader.vertexShader =
      declaration +
      shader.vertexShader.replace('#include <project_vertex>', REFLECTION_VERTEX_CHUNK);
    shader.fragmentShader =
      declaration +
      shader.fragmentShader.replace('#include <opaque_fragment>', REFLECTION_FRAGMENT_CHUNK);
  };
  return material;
}

/** Returns sunglasses fitted to the head with the vertices `positions`. They take two draw calls. */
export function createGlasses(asset: HeadAsset, positions: Float32Array): HeadAccessory {
  const fit = fitGlasses(asset, positions);
  const frame = new Mesh(createFrameGeometry(fit), createGlossyMaterial({ color: FRAME_COLOR }));
  const lenses = new Mesh(
    createLensGeometry(fit),
    createGlossyMaterial({
      color: LENS_COLOR,
      vertexColors: true,
      side: DoubleSide,
      forceSinglePass: true,
    }),
  );
  frame.name = 'glassesFrame';
  lenses.name = 'glassesLenses';
  // Blended hair edges are drawn later, over the glasses.
  frame.renderOrder = -2;
  lenses.renderOrder = -1;

  const object = new Group().add(frame, lenses);
  object.name = 'glasses';
  object.position.set(fit.center.x, fit.center.y, 0);
  object.rotation.z = fit.roll;
  return {
    object,
    setOpacity(opacity) {
      for (const { material } of [frame, lenses]) {
        material.opacity = opacity;
        material.visible = opacity > 0;
      }
    },
    dispose() {
      for (const { geometry, material } of [frame, lenses]) {
        geometry.dispose();
        material.dispose();
      }
    },
  };
}
